import {isThreadWritable} from '@seamlane/contract';
import {isOfficeActor, type Actor} from '../platform/auth/actor';
import type {Context} from '../platform/context';
import {ApiError, requireFound} from '../platform/errors';
import {lockThreadOrder, selectThread, type Thread} from './queries';

/** Returns a thread that `actor` can read. Any other thread answers 404. */
export async function requireThread(
  context: Context,
  actor: Actor,
  threadId: string,
): Promise<Thread> {
  const viewerId = isOfficeActor(actor) ? null : actor.userId;
  return requireFound(await selectThread(context.database, threadId, viewerId));
}

/**
 * Locks the thread's order until the transaction ends, then returns the thread's current state.
 * Every transaction that changes offers, steps or quotes takes this lock first, which rules out deadlocks.
 */
export async function lockThread(
  transaction: Context,
  actor: Actor,
  threadId: string,
): Promise<Thread> {
  await lockThreadOrder(transaction.database, threadId);
  return requireThread(transaction, actor, threadId);
}

/** Like `lockThread`, but throws a 409 error when the offer or the order has ended. */
export async function lockWritableThread(
  transaction: Context,
  actor: Actor,
  threadId: string,
): Promise<Thread> {
  const thread = await lockThread(transaction, actor, threadId);
  if (!isThreadWritable(thread)) {
    throw new ApiError('thread_read_only');
  }
  return thread;
}
