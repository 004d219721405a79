import {canReadTechPack, hasOrderEnded, isThreadWritable} from '@seamlane/contract';
import {
  EMPTY_TECH_PACK,
  type Measurement,
  type TechPackStatus,
  type ThreadTechPack,
} from '@seamlane/contract/tech-packs';
import {isEqual} from 'es-toolkit';
import type {Actor} from '../platform/auth/actor';
import type {Context} from '../platform/context';
import {ApiError, requireFound} from '../platform/errors';
import {requireThread} from '../threads/access';
import type {Thread} from '../threads/queries';
import * as queries from './queries';

/** Like `requireThread`, but throws a 403 error once the business has lost the tech pack. */
export async function requireTechPackThread(
  context: Context,
  actor: Actor,
  threadId: string,
): Promise<Thread> {
  const thread = await requireThread(context, actor, threadId);
  if (!canReadTechPack(thread.offerState)) {
    throw new ApiError('tech_pack_unavailable');
  }
  return thread;
}

export async function getThreadTechPack(
  {database}: Context,
  thread: Thread,
): Promise<ThreadTechPack | null> {
  const {threadId, orderId} = thread;
  const latest = await queries.selectLatestVersion(database, orderId);
  if (!latest) {
    return null;
  }
  const acknowledgement = await queries.selectAcknowledgement(database, threadId);
  const baselineVersion =
    acknowledgement?.version ?? (await queries.selectOfferedVersionNumber(database, threadId));
  const baseline =
    baselineVersion < latest.version
      ? await queries.selectVersion(database, orderId, baselineVersion)
      : undefined;
  return {
    ...latest,
    reference: thread.reference,
    acknowledgement: acknowledgement ?? null,
    needsAcknowledgement: isThreadWritable(thread) && acknowledgement?.version !== latest.version,
    baseline: baseline ?? null,
  };
}

/** Returns the measurements of the order's latest published version, or undefined when it has none. */
export async function getPublishedMeasurements(
  {database}: Context,
  orderId: string,
): Promise<{version: number; measurements: Measurement[]} | undefined> {
  const latest = await queries.selectLatestVersion(database, orderId);
  return latest && {version: latest.version, measurements: latest.content.measurements};
}

export async function getTechPackStatus(
  {database}: Context,
  orderId: string,
): Promise<TechPackStatus> {
  const {reference, title, status} = requireFound(await queries.selectOrder(database, orderId));
  const [draft, latest, versions, suppliers] = await Promise.all([
    queries.selectDraft(database, orderId),
    queries.selectLatestVersion(database, orderId),
    queries.selectVersionSummaries(database, orderId),
    queries.selectSupplierStatuses(database, orderId),
  ]);
  return {
    reference,
    title,
    isEditable: !hasOrderEnded(status),
    hasUnpublishedChanges: !isEqual(
      draft?.content ?? EMPTY_TECH_PACK,
      latest?.content ?? EMPTY_TECH_PACK,
    ),
    versions,
    suppliers,
  };
}
