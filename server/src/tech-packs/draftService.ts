import {randomUUID} from 'node:crypto';
import {
  EMPTY_TECH_PACK,
  type TechPackDraft,
  type TechPackInput,
} from '@seamlane/contract/tech-packs';
import {hasOrderEnded} from '@seamlane/contract';
import {linkFiles} from '../files/linkService';
import {lockOrder} from '../orders/statusService';
import type {Actor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {ApiError, requireFound} from '../platform/errors';
import * as queries from './queries';

const INITIAL_DRAFT: TechPackDraft = {
  revision: 0,
  content: EMPTY_TECH_PACK,
  updatedByName: null,
  updatedAt: null,
};

export function listFileIds({logos, artwork}: TechPackInput): string[] {
  return [...logos, ...artwork].map(entry => entry.fileId);
}

export async function getDraft({database}: Context, orderId: string): Promise<TechPackDraft> {
  requireFound(await queries.selectOrder(database, orderId));
  return (await queries.selectDraft(database, orderId)) ?? INITIAL_DRAFT;
}

/** Locks the order. Throws a 409 error when it has ended or its draft is not at `expectedRevision`. */
export async function lockDraft(transaction: Context, orderId: string, expectedRevision: number) {
  const order = await lockOrder(transaction, orderId);
  if (hasOrderEnded(order.status)) {
    throw new ApiError('thread_read_only');
  }
  const draft = (await queries.selectDraft(transaction.database, orderId)) ?? INITIAL_DRAFT;
  if (draft.revision !== expectedRevision) {
    throw new ApiError('tech_pack_conflict');
  }
  return draft;
}

/** Writes the next revision. Its files stay visible to head office only until it is published. */
async function writeDraft(
  transaction: Context,
  actor: Actor,
  orderId: string,
  input: TechPackInput,
): Promise<void> {
  const {database, clock} = transaction;
  const id = (await queries.selectDraftId(database, orderId)) ?? randomUUID();
  const files = await linkFiles(
    transaction,
    actor,
    {recordId: id, audience: 'office'},
    listFileIds(input),
  );
  const attachFile = <Entry extends {fileId: string}>(entry: Entry) => ({
    ...entry,
    file: requireFound(files.find(file => file.id === entry.fileId)),
  });
  const content = {
    ...input,
    logos: input.logos.map(attachFile),
    artwork: input.artwork.map(attachFile),
  };
  await queries.upsertDraft(database, {id, orderId, content, userId: actor.userId}, clock.now());
}

export function saveDraft(
  context: Context,
  actor: Actor,
  orderId: string,
  {revision, content}: {revision: number; content: TechPackInput},
): Promise<TechPackDraft> {
  return runTransaction(context, async transaction => {
    await lockDraft(transaction, orderId, revision);
    await writeDraft(transaction, actor, orderId, content);
    transaction.realtime.emit({staff: true}, 'order.updated', {orderId});
    return requireFound(await queries.selectDraft(transaction.database, orderId));
  });
}

/** Starts the target order's draft from the source order's, if it has one. Nothing is published. */
export async function copyTechPack(
  transaction: Context,
  actor: Actor,
  sourceOrderId: string,
  targetOrderId: string,
): Promise<void> {
  const source = await queries.selectDraft(transaction.database, sourceOrderId);
  if (source) {
    await writeDraft(transaction, actor, targetOrderId, source.content);
  }
}
