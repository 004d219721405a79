import {MAX_DRAFT_FILE_BYTES, type AiDraft, type DraftFile} from '@seamlane/contract/ai-fill';
import {checkFileSize} from '@seamlane/contract/files';
import {omit} from 'es-toolkit';
import {linkFiles} from '../files/linkService';
import type {SupplierActor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {ApiError, requireFound} from '../platform/errors';
import type {RateLimit} from '../platform/rateLimiter';
import {selectProfile} from '../profiles/queries';
import {lockProfile} from '../profiles/service';
import {buildProposals} from './proposals';
import {deleteDraft, insertDraft, selectDraft} from './queries';
import {enqueueReading, getQueueDeadline} from './readingJob';

const DRAFT_RATE_LIMIT: RateLimit = {name: 'ai_draft', maxCount: 10, windowSeconds: 3600};

function getDraftStatus(files: DraftFile[]): AiDraft['status'] {
  if (files.some(({status}) => status === 'waiting' || status === 'reading')) {
    return 'running';
  }
  return files.some(({status}) => status === 'read') ? 'ready' : 'failed';
}

export async function getDraft({database}: Context, businessId: string): Promise<AiDraft | null> {
  const draft = await selectDraft(database, businessId);
  if (!draft) {
    return null;
  }
  const status = getDraftStatus(draft.files);
  return {
    id: draft.id,
    status,
    files: draft.files.map(file => omit(file, ['reading'])),
    proposals:
      status === 'ready'
        ? buildProposals(draft.files, await selectProfile(database, businessId))
        : [],
  };
}

/** Deletes the current draft, and gives only the owner access to `fileIds` in place of its files. */
async function replaceDraftFiles(transaction: Context, actor: SupplierActor, fileIds: string[]) {
  const {businessId} = actor;
  await lockProfile(transaction, businessId);
  await deleteDraft(transaction.database, businessId);
  return linkFiles(
    transaction,
    actor,
    {recordId: businessId, audience: 'owner', audienceId: businessId},
    fileIds,
  );
}

export async function startDraft(
  context: Context,
  actor: SupplierActor,
  fileIds: string[],
): Promise<AiDraft> {
  const {businessId} = actor;
  await context.rateLimiter.consume(DRAFT_RATE_LIMIT, businessId);
  return runTransaction(context, async transaction => {
    const files = await replaceDraftFiles(transaction, actor, fileIds);
    const sizeFailure = checkFileSize(
      Math.max(...files.map(file => file.byteCount)),
      MAX_DRAFT_FILE_BYTES,
    );
    if (sizeFailure) {
      throw new ApiError(sizeFailure.code, sizeFailure.values);
    }
    const {draftId} = await insertDraft(transaction.database, {
      businessId,
      fileIds,
      deadline: getQueueDeadline(context),
    });
    await enqueueReading(transaction, {draftId, position: 1});
    return requireFound(await getDraft(transaction, businessId));
  });
}

export async function discardDraft(context: Context, actor: SupplierActor): Promise<void> {
  await runTransaction(context, transaction => replaceDraftFiles(transaction, actor, []));
}
