import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {Readable} from 'node:stream';
import {XLSX_MEDIA_TYPE} from '@seamlane/contract/stock-sheets';
import type {SupplierActor} from '../platform/auth/actor';
import type {Context} from '../platform/context';
import type {Download} from '../platform/http/download';
import type {Task} from '../platform/tasks/taskRunner';
import {runInTemporaryDirectory} from '../platform/temporaryDirectory';
import {translateLabel} from '../platform/translator';
import {selectItemJsons} from './exportQueries';
import type {WorkbookRequest} from './writeWorkbook';

const writeWorkbookTask: Task<WorkbookRequest, void> = {
  script: 'stock-sheets/writeWorkbook',
  timeoutMs: 120_000,
  maxProcesses: 1,
};

export async function exportStock(
  context: Context,
  {businessId, language}: SupplierActor,
): Promise<Download> {
  // The time precedes the read, so that a recount during the read counts as later than the export.
  const exportedAt = context.clock.now().toISOString();
  const itemJsons = await selectItemJsons(context.database, businessId);
  const workbook = await runInTemporaryDirectory(async directory => {
    const outputPath = join(directory, 'stock.xlsx');
    await context.tasks.run(writeWorkbookTask, {outputPath, language, exportedAt, itemJsons});
    return readFile(outputPath);
  });
  return {
    fileName: `${translateLabel(language, 'stockSheet.title')}.xlsx`,
    mediaType: XLSX_MEDIA_TYPE,
    content: Readable.from(workbook),
  };
}
