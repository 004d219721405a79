import type {StepKind} from '@seamlane/contract';
import {unlinkRecords} from '../files/links';
import type {Context} from '../platform/context';
import * as queries from './planningQueries';

/** How much of the time from the offer to the due date has passed when each step is planned to end. */
const PLAN_PERCENTAGES: Record<StepKind, number> = {
  sample: 20,
  sample_approval: 30,
  bulk_production: 80,
  qc: 90,
  shipping: 100,
};

async function spreadSteps({database, clock}: Context, threadIds: string[]) {
  await queries.upsertSteps(database, threadIds, PLAN_PERCENTAGES, clock.now());
  await queries.upsertProgress(database, threadIds);
}

/** Gives each thread its five steps. A thread that is offered again starts with a new plan. */
export async function createSteps(transaction: Context, threadIds: string[]): Promise<void> {
  const entryIds = await queries.deleteSteps(transaction.database, threadIds);
  await unlinkRecords(transaction, entryIds);
  await spreadSteps(transaction, threadIds);
}

/** Fits the plan to the order's new due date, in the threads whose steps have not started. */
export async function respreadSteps(transaction: Context, orderId: string): Promise<void> {
  const threadIds = await queries.selectUnstartedThreadIds(transaction.database, orderId);
  await spreadSteps(transaction, threadIds);
}
