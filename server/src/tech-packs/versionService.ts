import {EMPTY_TECH_PACK} from '@seamlane/contract/tech-packs';
import {isEqual} from 'es-toolkit';
import {postSystemMessages} from '../chat/postingService';
import {linkFiles} from '../files/linkService';
import {notifyThreads} from '../notifications/notifyService';
import {refreshProductionOrder} from '../orders/productionQueries';
import type {Actor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {ApiError, requireFound} from '../platform/errors';
import {lockWritableThread} from '../threads/access';
import {emitToThread, recordOrderEvents} from '../threads/events';
import {listFileIds, lockDraft} from './draftService';
import * as queries from './queries';

async function announceVersion(transaction: Context, orderId: string, version: number) {
  const threads = await queries.selectReaderThreads(transaction.database, orderId);
  const threadIds = threads.map(thread => thread.threadId);
  await postSystemMessages(transaction, threadIds, 'tech_pack_published', {version});
  await notifyThreads(transaction, threadIds, {
    code: 'tech_pack_published',
    values: {version},
    destination: 'tech-pack',
  });
  for (const {threadId, userIds} of threads) {
    transaction.realtime.emit({userIds}, 'techPack.updated', {threadId, orderId});
  }
  transaction.realtime.emit({staff: true}, 'order.updated', {orderId});
}

export function publishDraft(
  context: Context,
  actor: Actor,
  orderId: string,
  {revision, note}: {revision: number; note: string},
): Promise<{version: number}> {
  return runTransaction(context, async transaction => {
    const {database, clock} = transaction;
    const draft = await lockDraft(transaction, orderId, revision);
    const latest = await queries.selectLatestVersion(database, orderId);
    if (isEqual(draft.content, latest?.content ?? EMPTY_TECH_PACK)) {
      throw new ApiError('tech_pack_unchanged');
    }
    const version = (latest?.version ?? 0) + 1;
    const {id} = await queries.insertVersion(
      database,
      {orderId, version, content: draft.content, note, userId: actor.userId},
      clock.now(),
    );
    await linkFiles(
      transaction,
      actor,
      {recordId: id, audience: 'tech_pack', audienceId: orderId},
      listFileIds(draft.content),
    );
    await refreshProductionOrder(database, orderId);
    await recordOrderEvents(transaction, [
      {type: 'tech_pack.published', orderId, actorId: actor.userId, values: {version}},
    ]);
    await announceVersion(transaction, orderId, version);
    return {version};
  });
}

/** Only the latest version can be acknowledged, so nobody confirms changes that they have not seen. */
export function acknowledgeVersion(
  context: Context,
  actor: Actor,
  threadId: string,
  version: number,
): Promise<void> {
  return runTransaction(context, async transaction => {
    const {database, clock} = transaction;
    const {orderId} = await lockWritableThread(transaction, actor, threadId);
    const latest = requireFound(await queries.selectLatestVersion(database, orderId));
    if (version !== latest.version) {
      throw new ApiError('tech_pack_outdated');
    }
    const wasInserted = await queries.insertAcknowledgement(
      database,
      {threadId, version, userId: actor.userId},
      clock.now(),
    );
    if (!wasInserted) {
      return;
    }
    await refreshProductionOrder(database, orderId);
    await recordOrderEvents(transaction, [
      {type: 'tech_pack.acknowledged', orderId, threadId, actorId: actor.userId, values: {version}},
    ]);
    await postSystemMessages(transaction, [threadId], 'tech_pack_acknowledged', {version});
    await emitToThread(transaction, threadId, 'techPack.updated', {threadId, orderId});
  });
}
