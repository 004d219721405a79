import {useSocketEvent} from '../hooks/useSocketEvent';
import {useAppDispatch} from '../hooks/useStore';
import {api, TAG_TYPES} from '../services/api';

/** Refetches what a socket event changed, and everything on screen after a reconnection. */
export function useCacheInvalidation(): void {
  const dispatch = useAppDispatch();
  const invalidateTags = (...tags: Parameters<typeof api.util.invalidateTags>[0]) =>
    dispatch(api.util.invalidateTags(tags));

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
    invalidateTags('Orders', 'Todo', 'Scorecard', {type: 'Order', id}, {type: 'Steps', id}),
  );
  useSocketEvent('quote.updated', ({threadId: id}) =>
    invalidateTags('Orders', 'Todo', 'Scorecard', {type: 'Order', id}, {type: 'Quotes', id}),
  );
  useSocketEvent('techPack.updated', ({threadId: id}) =>
    invalidateTags('Todo', {type: 'Order', id}, {type: 'TechPack', id}),
  );
  useSocketEvent('message.created', ({threadId: id}) =>
    invalidateTags('Orders', {type: 'Order', id}),
  );
  useSocketEvent('thread.read', ({threadId: id}) => invalidateTags('Orders', {type: 'Order', id}));
  useSocketEvent('stock.updated', () => invalidateTags('Stock', 'Scorecard'));
  useSocketEvent('stockRequest.updated', () => invalidateTags('StockRequests', 'Stock', 'Todo'));
}
