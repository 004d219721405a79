import {
  calculateMatchScore,
  listMatchReasons,
  MAX_MATCHES,
  type MatchList,
} from '@seamlane/contract/matching';
import {orderBy} from 'es-toolkit';
import type {Context} from '../platform/context';
import {requireFound} from '../platform/errors';
import {selectCandidates, selectOrderRequirements} from './queries';

export async function listMatches(
  {database, clock}: Context,
  orderId: string,
  search: string,
): Promise<MatchList> {
  const order = requireFound(await selectOrderRequirements(database, orderId));
  const candidates = await selectCandidates(database, order, search, clock.now());
  const matches = candidates.map(({facts, ...supplier}) => ({
    ...supplier,
    reasons: listMatchReasons(order, facts),
  }));
  const rankedMatches = orderBy(matches, [match => calculateMatchScore(match.reasons)], ['desc']);
  return {items: rankedMatches.slice(0, MAX_MATCHES), hasMore: matches.length > MAX_MATCHES};
}
