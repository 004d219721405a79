import {isApiFailure} from '@seamlane/client';
import {isRetryable} from '@seamlane/contract';
import {QueryClient} from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (failureCount, error) => failureCount < 1 && isApiFailure(error) && isRetryable(error),
    },
    mutations: {networkMode: 'always'},
  },
});

/** The first element of the key of every query that refreshes after a change. */
export const LIVE_QUERY_KEY = 'live';

export async function refreshLiveQueries(): Promise<void> {
  const queryKey = [LIVE_QUERY_KEY];
  const loadingQueries = queryClient.getQueryCache().findAll({
    queryKey,
    fetchStatus: 'fetching',
    predicate: query => query.state.data === undefined,
  });
  await queryClient.invalidateQueries({queryKey});
  // Invalidation does not restart a query's first request, whose response can predate the change.
  await queryClient.invalidateQueries({predicate: query => loadingQueries.includes(query)});
}
