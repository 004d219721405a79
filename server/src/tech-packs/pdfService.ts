import {hash, randomUUID} from 'node:crypto';
import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {getCalendarDate} from '@seamlane/contract';
import {
  getTechPackFileName,
  type TechPackPdfQuery,
  type TechPackVersion,
} from '@seamlane/contract/tech-packs';
import {subDays} from 'date-fns';
import {omit, uniqBy} from 'es-toolkit';
import {readFileVariant} from '../files/service';
import type {Actor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {requireFound} from '../platform/errors';
import type {Download} from '../platform/http/download';
import type {Task} from '../platform/tasks/taskRunner';
import {runInTemporaryDirectory} from '../platform/temporaryDirectory';
import type {PdfJob, PdfSource} from './pdf/source';
import {WARM_UP_JOB} from './pdf/warmUpJob';
import {deletePdfsBefore, insertPdf, selectPdfKey} from './pdfQueries';
import {selectOrder, selectVersion} from './queries';
import {getThreadTechPack, requireTechPackThread} from './readService';

const REUSE_DAYS = 7;
/** Longer than `REUSE_DAYS`, so that cleanup never removes a PDF during its download. */
const RETENTION_DAYS = REUSE_DAYS + 1;

const renderPdfTask: Task<PdfJob, void> = {
  script: 'tech-packs/pdf/renderPdf',
  timeoutMs: 120_000,
  maxProcesses: 2,
};

/**
 * Prepares a child process while the user reads a tech pack, because a new process takes several
 * times as long over its first PDF. It returns at once.
 */
export function warmUpPdfRenderer({tasks, logger}: Context): void {
  tasks
    .warmUp(renderPdfTask, WARM_UP_JOB)
    .catch((error: unknown) => logger.warn({err: error}, 'PDF renderer warm-up failed'));
}

/** Copies the images that the PDF shows from storage to `directory`, and returns their paths by file id. */
async function copyImages(context: Context, {order, content}: PdfSource, directory: string) {
  const artworkFiles = content.artwork.map(({file}) => file);
  const files = [...artworkFiles, ...content.logos.map(({file}) => file), order.picture]
    .filter(file => file !== null)
    .filter(file => file.hasPreview);
  const entries = await Promise.all(
    uniqBy(files, file => file.id).map(async file => {
      // Only artwork is printed large enough to need more pixels than a thumbnail has.
      const variant = artworkFiles.includes(file) ? 'preview' : 'thumbnail';
      const path = join(directory, file.id);
      await writeFile(path, await readFileVariant(context, file, variant));
      return [file.id, path] as const;
    }),
  );
  return new Map(entries);
}

function renderToStorage(
  context: Context,
  source: PdfSource,
  contentHash: string,
): Promise<string> {
  return runInTemporaryDirectory(async directory => {
    const outputPath = join(directory, 'output.pdf');
    const storageKey = `tech-packs/${randomUUID()}.pdf`;
    const imagePaths = await copyImages(context, source, directory);
    await context.tasks.run(renderPdfTask, {source, imagePaths, outputPath});
    await context.storage.write(storageKey, outputPath);
    await insertPdf(context.database, storageKey, contentHash, context.clock.now());
    return storageKey;
  });
}

/** Marks the changes since `baseline`, or since the previous version when there is none. */
async function downloadPdf(
  context: Context,
  orderId: string,
  {
    version,
    note,
    content,
    publishedAt,
    baseline,
  }: TechPackVersion & {baseline?: TechPackVersion | null},
  {timeZone, ...format}: Required<TechPackPdfQuery> & {timeZone: string},
): Promise<Download> {
  const {database, clock, storage} = context;
  const source: PdfSource = {
    ...format,
    order: omit(requireFound(await selectOrder(database, orderId)), ['status']),
    version,
    note,
    content,
    publishedDate: getCalendarDate(publishedAt, timeZone),
    baseline: baseline ?? (await selectVersion(database, orderId, version - 1)),
  };
  const contentHash = hash('sha256', JSON.stringify(source));
  const storageKey =
    (await selectPdfKey(database, contentHash, subDays(clock.now(), REUSE_DAYS))) ??
    (await renderToStorage(context, source, contentHash));
  return {
    fileName: getTechPackFileName(source.order.reference, version),
    mediaType: 'application/pdf',
    content: await storage.read(storageKey),
  };
}

export async function downloadThreadPdf(
  context: Context,
  actor: Actor,
  threadId: string,
  {language = actor.language, unit}: TechPackPdfQuery,
): Promise<Download> {
  const thread = await requireTechPackThread(context, actor, threadId);
  const techPack = requireFound(await getThreadTechPack(context, thread));
  return downloadPdf(context, thread.orderId, techPack, {
    language,
    unit,
    timeZone: thread.timeZone,
  });
}

export async function downloadVersionPdf(
  context: Context,
  actor: Actor,
  {orderId, version}: {orderId: string; version: number},
  {language = actor.language, unit}: TechPackPdfQuery,
): Promise<Download> {
  const techPack = requireFound(await selectVersion(context.database, orderId, version));
  return downloadPdf(context, orderId, techPack, {
    language,
    unit,
    timeZone: context.settings.OFFICE_TIME_ZONE,
  });
}

export function deleteExpiredPdfs(context: Context): Promise<void> {
  return runTransaction(context, async ({database, clock, storage}) => {
    for (const {storageKey} of await deletePdfsBefore(
      database,
      subDays(clock.now(), RETENTION_DAYS),
    )) {
      await storage.remove(storageKey);
    }
  });
}
