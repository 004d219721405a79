import type {FeedPage, FeedQuery} from '@seamlane/contract/integrations';
import {runTransaction, type Context} from '../platform/context';
import {createFieldError} from '../platform/errors';
import {assignFeedPositions, lockFeed, selectFeedEvents, selectFeedPosition} from './queries';

/** Positions commit in ascending order under the lock, so no event appears behind a consumer. */
function extendFeed(context: Context, maxCount: number) {
  return runTransaction(context, async ({database}) => {
    await lockFeed(database);
    await assignFeedPositions(database, maxCount);
  });
}

export async function listEvents(context: Context, {after, limit}: FeedQuery): Promise<FeedPage> {
  const {database} = context;
  const position = after === undefined ? 0 : await selectFeedPosition(database, after);
  if (position === undefined) {
    throw createFieldError('after', 'invalid_value');
  }
  await extendFeed(context, limit + 1);
  const events = await selectFeedEvents(database, position, limit + 1);
  return {items: events.slice(0, limit), hasMore: events.length > limit};
}
