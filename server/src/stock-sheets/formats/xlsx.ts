import {posix} from 'node:path';
import {findKey} from 'es-toolkit';
import {ApiError} from '../../platform/errors';
import {enforceLimit, listFilledRows, type Cells, type Sheet} from './sheet';
import {createStringCell, getBuiltInFormat, isStringContent} from './xlsxCells';
import {readGrid, type Workbook} from './xlsxGrid';
import {readXmlArchive, type XmlArchive} from './xmlArchive';

/** Returns the archive entry of each relationship id of the workbook. */
async function readRelationships(archive: XmlArchive) {
  const entryNames = new Map<string | undefined, string>();
  await archive.parseEntry('xl/_rels/workbook.xml.rels', {
    onOpen(name, {Id, Target = ''}) {
      if (name === 'Relationship') {
        entryNames.set(Id, posix.resolve('/xl', Target).slice(1));
      }
    },
  });
  return entryNames;
}

async function listWorksheets(archive: XmlArchive) {
  const entryNames = await readRelationships(archive);
  const worksheets: {name: string; isHidden: boolean; entryName: string}[] = [];
  await archive.parseEntry('xl/workbook.xml', {
    onOpen(name, attributes) {
      if (name !== 'sheet') {
        return;
      }
      const idAttribute = findKey(attributes, (_, key) => key.endsWith(':id')) ?? '';
      worksheets.push({
        name: attributes.name ?? '',
        isHidden: (attributes.state ?? 'visible') !== 'visible',
        entryName: entryNames.get(attributes[idAttribute]) ?? '',
      });
      enforceLimit('tables', worksheets.length);
    },
  });
  return worksheets;
}

async function readSharedStrings(archive: XmlArchive): Promise<Cells> {
  const cells: Cells = [];
  let content = '';
  await archive.parseEntry('xl/sharedStrings.xml', {
    onText(text, path) {
      content += isStringContent(path) ? text : '';
    },
    onClose(name) {
      if (name === 'si') {
        cells.push(createStringCell(content));
        content = '';
        enforceLimit('cells', cells.length);
      }
    },
  });
  return cells;
}

/** Returns the number format of each cell style. */
async function readNumberFormats(archive: XmlArchive) {
  const customFormats = new Map<string | undefined, string | undefined>();
  const formats: (string | undefined)[] = [];
  await archive.parseEntry('xl/styles.xml', {
    onOpen(name, {numFmtId, formatCode}, path) {
      if (name === 'numFmt' && path.includes('numFmts')) {
        customFormats.set(numFmtId, formatCode);
      } else if (name === 'xf' && path.includes('cellXfs')) {
        formats.push(customFormats.get(numFmtId) ?? getBuiltInFormat(Number(numFmtId)));
      }
    },
  });
  return formats;
}

async function readWorkbook(archive: XmlArchive): Promise<Sheet[]> {
  const worksheets = await listWorksheets(archive);
  if (worksheets.length === 0) {
    throw new ApiError('sheet_format_unsupported');
  }
  const workbook: Workbook = {
    archive,
    sharedStrings: await readSharedStrings(archive),
    numberFormats: await readNumberFormats(archive),
    cellCount: 0,
  };
  const sheets: Sheet[] = [];
  for (const {entryName, ...worksheet} of worksheets) {
    const grid = await readGrid(workbook, entryName);
    sheets.push({...worksheet, format: 'xlsx', rows: listFilledRows(grid)});
  }
  return sheets;
}

/**
 * Streams a workbook's XML. ExcelJS does not fit here: its streaming reader omits merged ranges,
 * and its document reader inflates and models the whole file before any limit can apply.
 */
export async function readXlsx(path: string): Promise<Sheet[]> {
  try {
    return await readXmlArchive(path, readWorkbook);
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('sheet_damaged');
  }
}
