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

export function refreshLiveQueries(): Promise<void> {
  return queryClient.invalidateQueries({queryKey: [LIVE_QUERY_KEY]});
}
