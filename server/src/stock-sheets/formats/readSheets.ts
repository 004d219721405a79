import {fileTypeFromFile} from 'file-type';
import {ApiError} from '../../platform/errors';
import {readCsv} from './csv';
import type {Sheet} from './sheet';
import {readXlsx} from './xlsx';

/** Reads a file by its content, because its extension is often wrong. */
export async function readSheets(path: string): Promise<Sheet[]> {
  const fileType = await fileTypeFromFile(path);
  switch (fileType?.ext) {
    case 'xlsx':
    case 'xlsm':
    case 'xltx':
    case 'zip':
      return readXlsx(path);
    // A compound file is either an .xls workbook or an encrypted .xlsx.
    case 'cfb':
      throw new ApiError('sheet_format_legacy');
    // Text has no signature, and a UTF-16 byte-order mark resembles an MPEG frame.
    case undefined:
    case 'mp1':
    case 'xml':
      return [await readCsv(path)];
    default:
      throw new ApiError('sheet_format_unsupported');
  }
}
