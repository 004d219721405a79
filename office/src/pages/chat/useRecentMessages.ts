import {EMPTY_MESSAGE_PAGE, getReadMarkUpdate, mergeRecentPage} from '@seamlane/client/chat';
import {chatRoutes, type MessagePage} from '@seamlane/contract/chat';
import {queryOptions, useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {callRoute} from '../../api/callRoute';
import {LIVE_QUERY_KEY, queryClient} from '../../api/queryClient';
import {socket} from '../../api/socket';

function getQueryOptions(threadId: string) {
  const queryKey = [LIVE_QUERY_KEY, 'recentMessages', threadId];
  return queryOptions({
    queryKey,
    async queryFn({signal}) {
      const input = {params: {threadId}, query: {}};
      const page = await callRoute(chatRoutes.listOfficeMessages, input, {signal});
      const cachedPage = queryClient.getQueryData<MessagePage>(queryKey);
      return mergeRecentPage(cachedPage ?? EMPTY_MESSAGE_PAGE, page);
    },
  });
}

function updateRecentMessages(threadId: string, update: Partial<MessagePage>) {
  const {queryKey} = getQueryOptions(threadId);
  queryClient.setQueryData(queryKey, page => page && mergeRecentPage(page, update));
}

/** Reads the newest messages of a thread, and applies socket events ahead of the next refresh. */
export function useRecentMessages(threadId: string) {
  useEffect(() => {
    const unsubscribers = [
      socket.subscribe('message.created', event =>
        updateRecentMessages(event.threadId, {items: [event.message]}),
      ),
      socket.subscribe('thread.read', event =>
        updateRecentMessages(event.threadId, getReadMarkUpdate(event, {side: 'hq'})),
      ),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, []);

  return useQuery({...getQueryOptions(threadId), structuralSharing: false});
}
