import type {Page, RouteInput} from '@seamlane/contract';
import {
  stockRoutes,
  type LedgerEntry,
  type StockFilter,
  type StockListItem,
} from '@seamlane/contract/stock';
import {stockRequestRoutes, type StockRequest} from '@seamlane/contract/stock-requests';
import {api} from './api';
import {callRoute} from './callRoute';
import {defineMutation, defineQuery, infiniteQueryOptions} from './routeEndpoints';

const HISTORY_PAGE_SIZE = 10;

type RequestFilter = RouteInput<typeof stockRequestRoutes.listStockRequests>['query'];

const stockApi = api.injectEndpoints({
  endpoints: build => ({
    getStockSummary: defineQuery(build, stockRoutes.getStockSummary, {providesTags: ['Stock']}),
    listStockItems: build.infiniteQuery<
      Page<StockListItem>,
      {search: string; filter: StockFilter},
      string | null
    >({
      infiniteQueryOptions,
      queryFn: ({queryArg, pageParam}, storeApi) =>
        callRoute(storeApi, stockRoutes.listStockItems, {
          query: {...queryArg, cursor: pageParam ?? undefined},
        }),
      providesTags: ['Stock'],
    }),
    getStockItem: defineQuery(build, stockRoutes.getStockItem, {providesTags: ['Stock']}),
    listStockHistory: build.infiniteQuery<Page<LedgerEntry>, {itemId: string}, string | null>({
      infiniteQueryOptions,
      queryFn: ({queryArg, pageParam}, storeApi) =>
        callRoute(storeApi, stockRoutes.listStockHistory, {
          params: queryArg,
          query: {cursor: pageParam ?? undefined, limit: HISTORY_PAGE_SIZE},
        }),
      providesTags: ['Stock'],
    }),
    createStockItem: defineMutation(build, stockRoutes.createStockItem, {
      invalidatesTags: ['Stock'],
    }),
    updateStockItem: defineMutation(build, stockRoutes.updateStockItem, {
      invalidatesTags: ['Stock'],
    }),
    archiveStockItem: defineMutation(build, stockRoutes.archiveStockItem, {
      invalidatesTags: ['Stock'],
    }),
    restoreStockItem: defineMutation(build, stockRoutes.restoreStockItem, {
      invalidatesTags: ['Stock'],
    }),
    recountStockItem: defineMutation(build, stockRoutes.recountStockItem, {
      invalidatesTags: ['Stock'],
    }),
    confirmStockItems: defineMutation(build, stockRoutes.confirmStockItems, {
      invalidatesTags: ['Stock'],
    }),
    listStockRequests: build.infiniteQuery<Page<StockRequest>, RequestFilter, string | null>({
      infiniteQueryOptions,
      queryFn: ({queryArg, pageParam}, storeApi) =>
        callRoute(storeApi, stockRequestRoutes.listStockRequests, {
          query: {...queryArg, cursor: pageParam ?? undefined},
        }),
      // A request shows its variants' current quantities.
      providesTags: ['StockRequests', 'Stock'],
    }),
    answerStockRequest: defineMutation(build, stockRequestRoutes.answerStockRequest, {
      invalidatesTags: ['Stock', 'Todo'],
    }),
    createWarehouseLink: defineMutation(build, stockRequestRoutes.createWarehouseLink, {
      invalidatesTags: ['StockRequests'],
    }),
  }),
});

export const {
  useGetStockSummaryQuery,
  useListStockItemsInfiniteQuery,
  useGetStockItemQuery,
  useListStockHistoryInfiniteQuery,
  useCreateStockItemMutation,
  useUpdateStockItemMutation,
  useArchiveStockItemMutation,
  useRestoreStockItemMutation,
  useRecountStockItemMutation,
  useConfirmStockItemsMutation,
  useListStockRequestsInfiniteQuery,
  useAnswerStockRequestMutation,
  useCreateWarehouseLinkMutation,
} = stockApi;
