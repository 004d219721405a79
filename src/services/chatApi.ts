import {current} from '@reduxjs/toolkit';
import {mergeRecentPage} from '@seamlane/client/chat';
import type {Page} from '@seamlane/contract';
import {chatRoutes, type Message, type MessagePage} from '@seamlane/contract/chat';
import type {AppThunk} from '../../store';
import {messageDequeued} from '../features/outboxSlice';
import {api} from './api';
import {callRoute} from './callRoute';
import {defineMutation, defineQuery, infiniteQueryOptions} from './routeEndpoints';

const chatApi = api.injectEndpoints({
  endpoints: build => ({
    getRecentMessages: build.query<MessagePage, string>({
      queryFn: (threadId, storeApi) =>
        callRoute(storeApi, chatRoutes.listMessages, {params: {threadId}, query: {}}),
      merge: (page, fetchedPage) => mergeRecentPage(current(page), fetchedPage),
      providesTags: (_page, _error, threadId) => [{type: 'Messages', id: threadId}],
    }),
    listMessages: defineQuery(build, chatRoutes.listMessages),
    searchMessages: build.infiniteQuery<
      Page<Message>,
      {threadId: string; search: string},
      string | null
    >({
      infiniteQueryOptions,
      queryFn: ({queryArg: {threadId, search}, pageParam}, storeApi) =>
        callRoute(storeApi, chatRoutes.searchMessages, {
          params: {threadId},
          query: {search, cursor: pageParam ?? undefined},
        }),
    }),
    markThreadRead: defineMutation(build, chatRoutes.markThreadRead),
  }),
});

export const {
  useGetRecentMessagesQuery,
  useListMessagesQuery,
  useSearchMessagesInfiniteQuery,
  useMarkThreadReadMutation,
} = chatApi;

/** Bypasses the cache, so that scrolling through a long chat evicts nothing from the offline copy. */
export function fetchMessagePage(
  threadId: string,
  query: {before?: number; after?: number},
): AppThunk<Promise<MessagePage>> {
  return async (dispatch, getState, extra) => {
    const input = {params: {threadId}, query};
    const {data, error} = await callRoute(
      {dispatch, getState, extra},
      chatRoutes.listMessages,
      input,
    );
    if (error) {
      throw new Error(`listMessages failed with ${error.code}`);
    }
    return data;
  };
}

export function updateRecentMessages(threadId: string, update: Partial<MessagePage>): AppThunk {
  return (dispatch, getState) => {
    const {data: page} = chatApi.endpoints.getRecentMessages.select(threadId)(getState());
    if (page) {
      const mergedPage = mergeRecentPage(page, update);
      dispatch(chatApi.util.updateQueryData('getRecentMessages', threadId, () => mergedPage));
    } else {
      // A first request that is still in flight can predate the update.
      dispatch(chatApi.util.invalidateTags([{type: 'Messages', id: threadId}]));
    }
  };
}

/** Shows a message that the server has stored, in place of its queued copy if it has one. */
export function receiveMessage(threadId: string, message: Message): AppThunk {
  return (dispatch, getState) => {
    const {data: page} = chatApi.endpoints.getRecentMessages.select(threadId)(getState());
    // The sender receives a message twice: as the acknowledgement and as an event.
    if (!page?.items.some(({seq}) => seq === message.seq)) {
      dispatch(updateRecentMessages(threadId, {items: [message]}));
    }
    if (message.clientId !== null) {
      dispatch(messageDequeued(message.clientId));
    }
  };
}
