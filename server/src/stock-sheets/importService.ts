import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {Page, PageQuery} from '@seamlane/contract';
import {MAX_ITEM_VARIANTS} from '@seamlane/contract/stock';
import type {
  ImportEntry,
  ImportMapping,
  ImportOutcome,
  ImportSummary,
  StockImport,
} from '@seamlane/contract/stock-sheets';
import {chunk} from 'es-toolkit';
import * as z from 'zod';
import {readFileVariant, storeUpload} from '../files/service';
import type {SupplierActor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {buildPage, parseCursor} from '../platform/database/cursor';
import type {Database} from '../platform/database/database';
import {ApiError, requireFound} from '../platform/errors';
import type {Upload} from '../platform/http/upload';
import type {Task} from '../platform/tasks/taskRunner';
import {runInTemporaryDirectory} from '../platform/temporaryDirectory';
import {lockBusinessItems} from '../stock/itemQueries';
import {buildLedgerOrigin, recordCounts} from '../stock/ledgerService';
import * as queries from './importQueries';
import type {ReadRequest, ReadResult} from './readImportFile';

const ITEMS_PER_BATCH = 100;
const entryCursorSchema = z.tuple([z.int32()]);

const readImportFileTask: Task<ReadRequest, ReadResult> = {
  script: 'stock-sheets/readImportFile',
  timeoutMs: 60_000,
  maxProcesses: 2,
  // A smaller heap is collected sooner, which lowers an import's peak memory by a quarter.
  execArgv: ['--max-old-space-size=512', '--max-semi-space-size=4'],
};

export async function createImport(
  context: Context,
  actor: SupplierActor,
  upload: Upload,
): Promise<StockImport> {
  const {tables} = await context.tasks.run(readImportFileTask, {path: upload.path});
  const file = await storeUpload(context, actor.userId, upload, 'document');
  const {id} = await queries.insertImport(context.database, actor.businessId, file.id);
  return {id, fileName: file.name, tables};
}

async function requireImport(database: Database, actor: SupplierActor, importId: string) {
  return requireFound(await queries.selectImport(database, actor.businessId, importId));
}

async function lockImport(database: Database, actor: SupplierActor, importId: string) {
  await queries.lockBusinessImports(database, actor.businessId);
  return requireImport(database, actor, importId);
}

function readStoredFile(context: Context, fileId: string, mapping: ImportMapping) {
  return runInTemporaryDirectory(async directory => {
    const path = join(directory, 'sheet');
    await writeFile(
      path,
      await readFileVariant(context, {id: fileId, kind: 'document'}, 'original'),
    );
    return context.tasks.run(readImportFileTask, {path, mapping});
  });
}

async function compareWithStock(
  database: Database,
  stockImport: queries.ImportRow,
  {overwriteConflicts = false} = {},
) {
  await queries.updateOutcomes(database, stockImport, overwriteConflicts);
  await queries.rejectOversizedStyles(database, stockImport, MAX_ITEM_VARIANTS, {
    code: 'sheet_too_many_variants',
    values: {maximum: MAX_ITEM_VARIANTS},
  });
}

export async function previewImport(
  context: Context,
  actor: SupplierActor,
  importId: string,
  mapping: ImportMapping,
): Promise<ImportSummary> {
  const {fileId} = await requireImport(context.database, actor, importId);
  const {entryBatches} = await readStoredFile(context, fileId, mapping);
  return runTransaction(context, async ({database, clock}) => {
    const stockImport = await lockImport(database, actor, importId);
    if (stockImport.appliedAt) {
      throw new ApiError('stock_import_applied');
    }
    await queries.deleteEntries(database, importId);
    for (const batch of entryBatches) {
      await queries.insertEntries(database, importId, batch, mapping.currency);
    }
    await queries.updatePreviewedAt(database, importId, clock.now());
    await compareWithStock(database, stockImport);
    return queries.selectSummary(database, importId);
  });
}

export async function listImportEntries(
  {database}: Context,
  actor: SupplierActor,
  importId: string,
  {outcome, cursor, limit}: PageQuery & {outcome: ImportOutcome},
): Promise<Page<ImportEntry>> {
  await requireImport(database, actor, importId);
  const [afterPosition] = parseCursor(entryCursorSchema, cursor) ?? [];
  const entries = await queries.selectEntries(database, importId, {
    outcome,
    afterPosition,
    limit: limit + 1,
  });
  return buildPage(entries, limit, entry => [entry.position]);
}

async function writeCounts(
  transaction: Context,
  actor: SupplierActor,
  stockImport: queries.ImportRow,
  reportProgress: (fraction: number) => void,
) {
  const origin = buildLedgerOrigin(actor, 'import');
  const countsByItem = await queries.selectCountsByItem(transaction.database, stockImport);
  const batches = chunk(countsByItem, ITEMS_PER_BATCH);
  for (const [index, batch] of batches.entries()) {
    await recordCounts(transaction, origin, batch.flat());
    reportProgress((index + 1) / batches.length);
  }
}

export function applyImport(
  context: Context,
  actor: SupplierActor,
  importId: string,
  options: {overwriteConflicts: boolean},
): Promise<ImportSummary> {
  // A transaction's events wait for its commit, so progress goes through the outer context.
  const reportProgress = (fraction: number) =>
    context.realtime.emit({userIds: [actor.userId]}, 'stockImport.progressed', {
      importId,
      fraction,
    });

  return runTransaction(context, async transaction => {
    const {database, clock} = transaction;
    const stockImport = await lockImport(database, actor, importId);
    if (!stockImport.previewedAt) {
      throw new ApiError('stock_import_not_previewed');
    }
    if (!stockImport.appliedAt) {
      await lockBusinessItems(database, actor.businessId);
      await compareWithStock(database, stockImport, options);
      await queries.insertNewItems(database, stockImport, clock.now());
      await writeCounts(transaction, actor, stockImport, reportProgress);
      await queries.updateAppliedAt(database, importId, clock.now());
    }
    return queries.selectSummary(database, importId);
  });
}
