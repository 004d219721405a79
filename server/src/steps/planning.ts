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

/** Gives each thread its five steps. A thread that is offered again starts with a new plan. */
export async function createSteps(transaction: Context, threadIds: string[]): Promise<void> {
  const {database, clock} = transaction;
  const entryIds = await queries.deleteSteps(database, threadIds);
  await unlinkRecords(transaction, entryIds);
  await queries.insertSteps(database, threadIds, PLAN_PERCENTAGES, clock.now());
  await queries.upsertProgress(database, threadIds);
}
