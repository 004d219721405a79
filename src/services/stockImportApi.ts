import type {Page} from '@seamlane/contract';
import {
  stockSheetRoutes,
  type ImportEntry,
  type ImportOutcome,
  type StockImport,
} from '@seamlane/contract/stock-sheets';
import type {ApiResult} from '@seamlane/client';
import type {LocalFile} from '../../models/services';
import type {AppThunk} from '../../store';
import {api} from './api';
import {callRoute} from './callRoute';
import {defineMutation, infiniteQueryOptions} from './routeEndpoints';

interface EntryListArgument {
  importId: string;
  outcome: ImportOutcome;
  /** Only a cache key: each preview of an import has its own entries. */
  previewId: string;
}

const stockImportApi = api.injectEndpoints({
  endpoints: build => ({
    previewStockImport: defineMutation(build, stockSheetRoutes.previewStockImport),
    listStockImportEntries: build.infiniteQuery<
      Page<ImportEntry>,
      EntryListArgument,
      string | null
    >({
      infiniteQueryOptions,
      queryFn: ({queryArg: {importId, outcome}, pageParam}, storeApi) =>
        callRoute(storeApi, stockSheetRoutes.listStockImportEntries, {
          params: {importId},
          query: {outcome, cursor: pageParam ?? undefined},
        }),
    }),
    applyStockImport: defineMutation(build, stockSheetRoutes.applyStockImport, {
      invalidatesTags: ['Stock', 'Todo'],
    }),
  }),
});

export const {
  usePreviewStockImportMutation,
  useListStockImportEntriesInfiniteQuery,
  useApplyStockImportMutation,
} = stockImportApi;

export function uploadStockSheet(
  file: LocalFile,
  onProgress: (fraction: number) => void,
): AppThunk<Promise<ApiResult<StockImport>>> {
  return (dispatch, getState, extra) =>
    callRoute(
      {dispatch, getState, extra},
      stockSheetRoutes.createStockImport,
      {query: {name: file.name}},
      {file, onProgress},
    );
}
