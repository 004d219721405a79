import {hash} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import type {ImportMapping, ImportTable} from '@seamlane/contract/stock-sheets';
import {chunk, compact, uniq} from 'es-toolkit';
import {createFieldError} from '../platform/errors';
import {readSheets} from './formats/readSheets';
import {abbreviateText} from './reader/cellValues';
import {selectDefaultTables} from './reader/defaultTables';
import type {SheetEntry} from './reader/entries';
import {readTables} from './reader/readTables';
import {findTables, type Table} from './reader/tables';

export interface ReadRequest {
  path: string;
  /** Without a mapping, only the tables are read. */
  mapping?: ImportMapping;
}

export interface ReadResult {
  tables: ImportTable[];
  /** JSON arrays of entries. The server passes them to PostgreSQL without parsing them. */
  entryBatches: string[];
}

const SAMPLED_ROW_COUNT = 30;
const SAMPLES_PER_COLUMN = 3;
const ENTRIES_PER_BATCH = 2000;

function describeTable({sheet, columns, roles, rows}: Table, isIncluded: boolean): ImportTable {
  const sampledRows = rows.slice(0, SAMPLED_ROW_COUNT);
  return {
    sheetName: sheet.name,
    isHidden: sheet.isHidden,
    firstRowNumber: rows[0]?.rowNumber ?? 0,
    lastRowNumber: rows.at(-1)?.rowNumber ?? 0,
    isIncluded,
    columns: columns.map(({header}, index) => ({
      header: abbreviateText(header),
      role: roles[index] ?? 'ignored',
      samples: uniq(compact(sampledRows.map(row => row.cells[index]?.text)))
        .slice(0, SAMPLES_PER_COLUMN)
        .map(abbreviateText),
    })),
  };
}

function applyMapping(tables: Table[], mapping: ImportMapping): Table[] {
  return tables.flatMap((table, index) => {
    const {isIncluded, roles} = mapping.tables[index] ?? {};
    if (roles?.length !== table.columns.length) {
      throw createFieldError(`tables.${index}.roles`, 'invalid_value');
    }
    return isIncluded ? {...table, roles} : [];
  });
}

function serializeBatch(entries: SheetEntry[], batchIndex: number): string {
  const firstPosition = batchIndex * ENTRIES_PER_BATCH;
  return JSON.stringify(
    entries.map((entry, index) => ({...entry, source: undefined, position: firstPosition + index})),
  );
}

/** Holds only the latest file, whose preview follows its upload. */
const tablesByFileHash = new Map<string, Table[]>();

async function loadTables(path: string): Promise<Table[]> {
  const fileHash = hash('sha256', await readFile(path));
  let tables = tablesByFileHash.get(fileHash);
  if (!tables) {
    tablesByFileHash.clear();
    tables = findTables(await readSheets(path));
    tablesByFileHash.set(fileHash, tables);
  }
  return tables;
}

export async function readImportFile({path, mapping}: ReadRequest): Promise<ReadResult> {
  const tables = await loadTables(path);
  const defaultTables = selectDefaultTables(tables);
  const entries = mapping ? readTables(applyMapping(tables, mapping)) : [];
  return {
    tables: tables.map(table => describeTable(table, defaultTables.includes(table))),
    entryBatches: chunk(entries, ENTRIES_PER_BATCH).map(serializeBatch),
  };
}
