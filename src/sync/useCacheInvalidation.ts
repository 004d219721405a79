import {useRef} from 'react';
import {useSocketEvent} from '../hooks/useSocketEvent';
import {useAppDispatch} from '../hooks/useStore';
import {api, TAG_TYPES} from '../services/api';

type Tags = Parameters<typeof api.util.invalidateTags>[0];

const BATCH_WINDOW_MS = 300;

/** The tags of a change that leaves a thread in its section. Lists without that thread stay cached. */
function listOrderTags(threadId: string): Tags {
  return [{type: 'Order', id: threadId}, 'FailedOrderList'];
}

/** Refetches what a socket event changed, and everything on screen after a reconnection. */
export function useCacheInvalidation(): void {
  const dispatch = useAppDispatch();
  const invalidateTags = (...tags: Tags) => dispatch(api.util.invalidateTags(tags));
  const batchedTags = useRef<Tags>([]);

  /** A burst of chat events causes one refetch, which starts after the message is on screen. */
  function batchInvalidation(...tags: Tags) {
    if (batchedTags.current.length === 0) {
      setTimeout(() => invalidateTags(...batchedTags.current.splice(0)), BATCH_WINDOW_MS);
    }
    batchedTags.current.push(...tags);
  }

  useSocketEvent('connect', () => invalidateTags(...TAG_TYPES));
  useSocketEvent('access.updated', () => invalidateTags(...TAG_TYPES));
  useSocketEvent('business.updated', () =>
    invalidateTags('Session', 'Application', 'Profile', 'Team'),
  );
  useSocketEvent('offer.updated', ({threadId: id}) =>
    invalidateTags(
      'Orders',
      'Todo',
      'Scorecard',
      {type: 'Order', id},
      {type: 'Quotes', id},
      {type: 'Steps', id},
      {type: 'TechPack', id},
    ),
  );
  useSocketEvent('step.updated', ({threadId: id}) =>
    invalidateTags(...listOrderTags(id), 'Todo', 'Scorecard', {type: 'Steps', id}),
  );
  useSocketEvent('quote.updated', ({threadId: id}) =>
    invalidateTags(...listOrderTags(id), 'Todo', 'Scorecard', {type: 'Quotes', id}),
  );
  useSocketEvent('techPack.updated', ({threadId: id}) =>
    invalidateTags('Todo', {type: 'Order', id}, {type: 'TechPack', id}),
  );
  useSocketEvent('message.created', ({threadId: id}) => batchInvalidation(...listOrderTags(id)));
  useSocketEvent('thread.read', ({threadId: id}) => batchInvalidation(...listOrderTags(id)));
  useSocketEvent('stock.updated', () => invalidateTags('Stock', 'Scorecard'));
  useSocketEvent('stockRequest.updated', () => invalidateTags('StockRequests', 'Stock', 'Todo'));
}
