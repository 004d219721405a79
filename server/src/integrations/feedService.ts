import type {FeedPage, FeedQuery} from '@seamlane/contract/integrations';
import type {Context} from '../platform/context';
import {createFieldError} from '../platform/errors';
import {selectFeedEvents, selectFeedPosition, type FeedPosition} from './queries';

const FEED_START: FeedPosition = {transactionId: '0', id: 0};

export async function listEvents(
  {database}: Context,
  {after, limit}: FeedQuery,
): Promise<FeedPage> {
  const position = after === undefined ? FEED_START : await selectFeedPosition(database, after);
  if (!position) {
    throw createFieldError('after', 'invalid_value');
  }
  const events = await selectFeedEvents(database, position, limit);
  return {items: events.slice(0, limit), hasMore: events.length > limit};
}
