import {saveBlob} from '@seamlane/client';
import type {Route, RouteInput} from '@seamlane/contract';
import {useMutation} from '@tanstack/react-query';
import {useShowFailure} from '../components/toasts';
import {callRoute} from './callRoute';

/** Saves the response of a binary route to the browser's downloads. A failure shows a toast. */
export function useRouteDownload<R extends Route & {response: 'binary'}>(
  route: R,
  fileName: string,
) {
  return useMutation({
    mutationFn: async (input: RouteInput<R>) => saveBlob(await callRoute(route, input), fileName),
    onError: useShowFailure(),
  });
}
