import type {Scorecard} from '@seamlane/contract/scorecards';
import type {Context} from '../platform/context';
import {requireFound} from '../platform/errors';
import {selectScorecard} from './queries';

export async function getScorecard(
  {database, clock}: Context,
  businessId: string,
): Promise<Scorecard> {
  return requireFound(await selectScorecard(database, businessId, clock.now()));
}
