import type {StepKind} from '@seamlane/contract';
import type {Context} from '../platform/context';
import {updateCurrentRounds} from '../samples/queries';
import * as queries from './planningQueries';

/** How much of the time from the offer to the due date has passed when each step is planned to end. */
const PLAN_PERCENTAGES: Record<StepKind, number> = {
  sample: 20,
  sample_approval: 30,
  bulk_production: 80,
  qc: 90,
  shipping: 100,
};

/** Plans each thread's five steps from today to the order's due date. */
export async function spreadSteps({database, clock}: Context, threadIds: string[]): Promise<void> {
  await queries.upsertSteps(database, threadIds, PLAN_PERCENTAGES, clock.now());
  await queries.upsertProgress(database, threadIds);
}

/** Reopens the steps of threads that are offered again. Their history, photos and sample rounds stay. */
export async function restartSteps(
  {database, clock}: Context,
  threadIds: string[],
  actorId: string,
): Promise<void> {
  await queries.resetSteps(database, threadIds, actorId, clock.now());
  await updateCurrentRounds(database, threadIds, 'withdrawn', null);
}

/** Fits the plan to the order's new due date, in the threads whose steps have not started. */
export async function respreadSteps(transaction: Context, orderId: string): Promise<void> {
  const threadIds = await queries.selectUnstartedThreadIds(transaction.database, orderId);
  await spreadSteps(transaction, threadIds);
}
