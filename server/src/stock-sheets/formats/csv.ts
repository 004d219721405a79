import {readFile} from 'node:fs/promises';
import {SHEET_LIMITS} from '@seamlane/contract/stock-sheets';
import {maxBy} from 'es-toolkit';
import iconv from 'iconv-lite';
import {chardet} from 'jschardet';
import Papa from 'papaparse';
import {ApiError} from '../../platform/errors';
import {matchHeader} from '../reader/headerTerms';
import {createTextCell, enforceLimit, listFilledRows, type Cells, type Sheet} from './sheet';

/**
 * What Excel and WPS write on Chinese, Turkish and Western European systems. cp1254 also reads
 * cp1252, from which it differs only in Ð Ý Þ Ž, so a short Turkish file needs no guess between them.
 */
const ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'gb18030', 'big5hkscs', 'cp1254'];
/** The empty delimiter, which wins a tie, makes Papa Parse guess. */
const DELIMITERS = ['', ',', ';', '\t', '|', '，'];
const HEADER_SEARCH_LENGTH = 10_000;
/** Older inventory systems export HTML or XML under an .xls name. */
const MARKUP_START = /^\s*<[!?a-z]/i;
const SEPARATOR_DIRECTIVE = /^"?sep=(.)"?[^\n]*\n/i;
/** `="0073"` and `'0073` both keep Excel from dropping leading zeros. Papa Parse keeps quotes that follow a space. */
const TEXT_GUARD = /^[= ]"(.*)"$|^'(.*)$/;

function decodeText(bytes: Buffer): string {
  const {encoding} = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: SHEET_LIMITS.fileBytes,
  });
  if (encoding === null || !iconv.encodingExists(encoding)) {
    throw new ApiError('sheet_format_unsupported');
  }
  return iconv.decode(bytes, encoding);
}

/** Titles and decimal commas mislead a guess from field counts, so known headers decide. */
function selectDelimiter(text: string): string | undefined {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  return maxBy(
    DELIMITERS,
    delimiter => Papa.parse<string[]>(sample, {delimiter}).data.flat().filter(matchHeader).length,
  );
}

export async function readCsv(path: string): Promise<Sheet> {
  const text = decodeText(await readFile(path)).replace(/\r*\n|\r/g, '\n');
  if (MARKUP_START.test(text)) {
    throw new ApiError('sheet_format_legacy');
  }
  const grid: Cells[] = [];
  let cellCount = 0;
  Papa.parse<string[]>(text.replace(SEPARATOR_DIRECTIVE, ''), {
    delimiter: SEPARATOR_DIRECTIVE.exec(text)?.[1] ?? selectDelimiter(text),
    step({data: fields, errors}) {
      if (errors.some(error => error.type === 'Quotes')) {
        throw new ApiError('sheet_quote_unclosed', {row: grid.length + 1});
      }
      const cells = fields.map(field => createTextCell(field.replace(TEXT_GUARD, '$1$2')));
      grid.push(cells.slice(0, SHEET_LIMITS.columns));
      cellCount += cells.filter(Boolean).length;
      enforceLimit('rows', grid.length);
      enforceLimit('columns', cells.findLastIndex(Boolean) + 1);
      enforceLimit('cells', cellCount);
    },
  });
  return {format: 'csv', name: '', isHidden: false, rows: listFilledRows(grid)};
}
