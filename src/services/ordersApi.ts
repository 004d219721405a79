import type {Page} from '@seamlane/contract';
import {offerRoutes} from '@seamlane/contract/offers';
import {
  orderRoutes,
  type ThreadDetail,
  type ThreadSection,
  type ThreadSummary,
} from '@seamlane/contract/orders';
import type {Dispatch} from '@reduxjs/toolkit';
import {noop} from 'es-toolkit';
import {api} from './api';
import {callRoute} from './callRoute';
import {defineMutation, defineQuery, infiniteQueryOptions} from './routeEndpoints';

function listRowTags(pages: Page<ThreadSummary>[]) {
  return pages
    .flatMap(page => page.items)
    .map(thread => ({type: 'Order', id: thread.threadId}) as const);
}

const threadsApi = api.injectEndpoints({
  endpoints: build => ({
    listThreads: build.infiniteQuery<
      Page<ThreadSummary>,
      {section: ThreadSection; search: string},
      string | null
    >({
      infiniteQueryOptions,
      queryFn: ({queryArg, pageParam}, storeApi) =>
        callRoute(storeApi, orderRoutes.listThreads, {
          query: {...queryArg, cursor: pageParam ?? undefined},
        }),
      providesTags: data =>
        data ? ['Orders', ...listRowTags(data.pages)] : ['Orders', 'FailedOrderList'],
    }),
    countThreads: defineQuery(build, orderRoutes.countThreads, {providesTags: ['Orders']}),
    getThread: defineQuery(build, orderRoutes.getThread, {
      providesTags: (_thread, _error, {params}) => [{type: 'Order', id: params.threadId}],
    }),
  }),
});

/** Shows the thread of a successful response without waiting for the refetch. */
function cacheResponseThread(
  dispatch: Dispatch,
  response: Promise<{data: ThreadDetail}>,
): Promise<void> {
  return response.then(({data: value}) => {
    const arg = {params: {threadId: value.threadId}};
    dispatch(threadsApi.util.upsertQueryEntries([{endpointName: 'getThread', arg, value}]));
  }, noop);
}

/** RTK Query also invalidates these after a 409, which means that the offer has changed. */
const RESPONSE_TAGS = ['Orders', 'Order', 'Todo'] as const;

const offersApi = api.injectEndpoints({
  endpoints: build => ({
    acceptOffer: defineMutation(build, offerRoutes.acceptOffer, {
      onQueryStarted: (_input, {dispatch, queryFulfilled}) =>
        cacheResponseThread(dispatch, queryFulfilled),
      invalidatesTags: RESPONSE_TAGS,
    }),
    declineOffer: defineMutation(build, offerRoutes.declineOffer, {
      onQueryStarted: (_input, {dispatch, queryFulfilled}) =>
        cacheResponseThread(dispatch, queryFulfilled),
      invalidatesTags: RESPONSE_TAGS,
    }),
    askQuestion: defineMutation(build, offerRoutes.askQuestion, {
      onQueryStarted: (_input, {dispatch, queryFulfilled}) =>
        cacheResponseThread(dispatch, queryFulfilled),
      invalidatesTags: RESPONSE_TAGS,
    }),
  }),
});

export const {useListThreadsInfiniteQuery, useCountThreadsQuery, useGetThreadQuery} = threadsApi;
export const {useAcceptOfferMutation, useDeclineOfferMutation, useAskQuestionMutation} = offersApi;
export const usePrefetchThread = () => threadsApi.usePrefetch('getThread');
