import {existsSync} from 'node:fs';
import {resolve} from 'node:path';
import {difference, pick} from 'es-toolkit';
import {ApiError} from '../../server/src/platform/errors';
import {translateError} from '../../server/src/platform/translator';
import {readSheets} from '../../server/src/stock-sheets/formats/readSheets';
import {selectDefaultTables} from '../../server/src/stock-sheets/reader/defaultTables';
import {readTables} from '../../server/src/stock-sheets/reader/readTables';
import {findTables} from '../../server/src/stock-sheets/reader/tables';

const PRINTED_FIELDS = [
  'style',
  'colour',
  'size',
  'qty',
  'name',
  'category',
  'unit',
  'price',
  'currency',
] as const;

function reportError(message: string) {
  console.error(message);
  process.exitCode = 1;
}

function formatLocation(sheetName: string, rowNumber: number) {
  return sheetName ? `Row ${rowNumber} of ${sheetName}` : `Row ${rowNumber}`;
}

/** Prints the readable quantities to stdout, and each faulty row to stderr. */
async function printEntries(path: string) {
  const tables = findTables(await readSheets(path));
  const defaultTables = selectDefaultTables(tables);
  for (const {sheet, rows} of difference(tables, defaultTables)) {
    console.warn(
      `${formatLocation(sheet.name, rows[0].rowNumber)}: skipped a table that is hidden, a summary or not stock.`,
    );
  }
  const entries = readTables(defaultTables);
  const quantities = entries
    .filter(entry => !entry.fault)
    .map(entry => pick(entry, PRINTED_FIELDS));
  console.log(JSON.stringify(quantities, null, 2));
  for (const {sheetName, rowNumber, fault} of entries) {
    if (fault) {
      reportError(`${formatLocation(sheetName, rowNumber)}: ${translateError('en', fault)}`);
    }
  }
}

const [fileName] = process.argv.slice(2);
// npm runs scripts in the package root, and keeps the caller's directory in INIT_CWD.
const path = fileName && resolve(process.env.INIT_CWD ?? '.', fileName);

if (!path) {
  reportError('Usage: npm run -s read:sheet -- FILE');
} else if (!existsSync(path)) {
  reportError(`File not found: ${path}`);
} else {
  await printEntries(path).catch(error => {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    reportError(translateError('en', error));
  });
}
