import {sampleRoutes} from '@seamlane/contract/samples';
import {stepRoutes, type Timeline} from '@seamlane/contract/steps';
import type {AppStore} from '../../store';
import {api} from './api';
import {defineMutation, defineQuery} from './routeEndpoints';

interface ThreadInput {
  params: {threadId: string};
}

const timelineApi = api.injectEndpoints({
  endpoints: build => ({
    getTimeline: defineQuery(build, stepRoutes.getTimeline, {
      providesTags: (_result, _error, {params}) => [{type: 'Steps', id: params.threadId}],
    }),
  }),
});

/** Every change answers with the new timeline, which is shown without waiting for the refetch. */
const timelineChange = {
  async onQueryStarted(
    {params: {threadId}}: ThreadInput,
    lifecycle: {dispatch: AppStore['dispatch']; queryFulfilled: Promise<{data: Timeline}>},
  ) {
    const result = await lifecycle.queryFulfilled.catch(() => undefined);
    if (result) {
      lifecycle.dispatch(
        timelineApi.util.upsertQueryEntries(
          [{endpointName: 'getTimeline', arg: {params: {threadId}}, value: result.data}],
          // The refetch after the previous change can still be in flight, with an older timeline.
          {ignoreEarlierFetches: true, keepRequestState: true},
        ),
      );
    }
    // A refetch from `invalidatesTags` would start before the upsert, and be ignored too.
    lifecycle.dispatch(api.util.invalidateTags([{type: 'Steps', id: threadId}]));
  },
  invalidatesTags: (_result: unknown, _error: unknown, {params: {threadId: id}}: ThreadInput) =>
    ['Todo', {type: 'Order', id}] as const,
};

export const usePrefetchTimeline = () => timelineApi.usePrefetch('getTimeline');

export const {
  useGetTimelineQuery,
  useCompleteStepMutation,
  useSubmitSampleMutation,
  useShipOrderMutation,
  useUndoStepMutation,
  useDelayStepMutation,
  useAddStepPhotosMutation,
} = timelineApi.injectEndpoints({
  endpoints: build => ({
    completeStep: defineMutation(build, stepRoutes.completeStep, timelineChange),
    submitSample: defineMutation(build, sampleRoutes.submitSample, timelineChange),
    shipOrder: defineMutation(build, stepRoutes.shipOrder, timelineChange),
    undoStep: defineMutation(build, stepRoutes.undoStep, timelineChange),
    delayStep: defineMutation(build, stepRoutes.delayStep, timelineChange),
    addStepPhotos: defineMutation(build, stepRoutes.addStepPhotos, timelineChange),
  }),
});
