import {randomUUID} from 'node:crypto';
import {buffer} from 'node:stream/consumers';
import {isTransientFailure, readFailureSchema} from '@seamlane/contract/ai-fill';
import type {StoredFile} from '@seamlane/contract/files';
import {addMinutes, minutesToMilliseconds} from 'date-fns';
import {readFileVariant} from '../files/service';
import {runTransaction, type Context} from '../platform/context';
import {ApiError} from '../platform/errors';
import {defineJob} from '../platform/jobs/jobs';
import type {Task} from '../platform/tasks/taskRunner';
import * as queries from './queries';
import type {ReadRequest, ReadResult} from './reader/readDocument';

const READ_TIMEOUT_MINUTES = 5;
const QUEUE_TIMEOUT_MINUTES = 20;
const VISION_MODEL_TIMEOUT_MINUTES = 3;

/**
 * A queue runs one job at a time, which leaves the other workers free for mail. Each process has
 * its own, because the queue of a crashed worker stays locked for hours.
 */
const QUEUE_NAME = `ai_fill:${randomUUID()}`;

const readingJob = defineJob<queries.DraftFileKey>('read_ai_draft_file', 1);

const readDocumentTask: Task<ReadRequest, ReadResult> = {
  script: 'ai-fill/reader/readDocument',
  timeoutMs: minutesToMilliseconds(READ_TIMEOUT_MINUTES),
  maxProcesses: 1,
};

export function getQueueDeadline({clock}: Context): Date {
  return addMinutes(clock.now(), QUEUE_TIMEOUT_MINUTES);
}

export function enqueueReading(transaction: Context, key: queries.DraftFileKey): Promise<void> {
  return readingJob.enqueue(transaction, key, {queueName: QUEUE_NAME});
}

function getVisionModel({settings}: Context): ReadRequest['visionModel'] {
  if (!settings.VISION_MODEL_URL || !settings.VISION_MODEL_NAME) {
    return undefined;
  }
  return {
    baseUrl: settings.VISION_MODEL_URL,
    name: settings.VISION_MODEL_NAME,
    apiKey: settings.VISION_MODEL_API_KEY,
    timeoutMs: minutesToMilliseconds(VISION_MODEL_TIMEOUT_MINUTES),
  };
}

async function readStoredFile(context: Context, file: StoredFile): Promise<queries.ReadOutcome> {
  try {
    const bytes = await buffer(await readFileVariant(context, file, 'original'));
    return await context.tasks.run(readDocumentTask, {bytes, visionModel: getVisionModel(context)});
  } catch (error) {
    const failureCode =
      readFailureSchema.safeParse(error instanceof ApiError && error.code).data ??
      'reading_interrupted';
    if (isTransientFailure(failureCode)) {
      context.logger.error({err: error, fileId: file.id}, 'Document reading failed');
    }
    return {failureCode};
  }
}

/** Reads one file and queues the next, so that the drafts of several businesses take turns. */
export const readingJobHandler = readingJob.createHandler(async (context, key) => {
  const {database, clock} = context;
  const claimed = await queries.claimFile(database, key);
  if (!claimed) {
    return;
  }
  await queries.updateDeadline(
    database,
    key.draftId,
    addMinutes(clock.now(), READ_TIMEOUT_MINUTES + 1),
  );
  const outcome = await readStoredFile(context, claimed.file);
  await runTransaction(context, async transaction => {
    await queries.updateDeadline(transaction.database, key.draftId, getQueueDeadline(context));
    await queries.updateFileOutcome(transaction.database, key, outcome);
    await enqueueReading(transaction, {...key, position: key.position + 1});
  });
});
