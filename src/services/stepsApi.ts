import type {ApiFailure} from '@seamlane/contract';
import {sampleRoutes} from '@seamlane/contract/samples';
import {stepRoutes, type Timeline} from '@seamlane/contract/steps';
import type {AppStore} from '../../store';
import {api} from './api';
import {createQueryFn} from './callRoute';

interface ThreadInput {
  params: {threadId: string};
}

const timelineApi = api.injectEndpoints({
  endpoints: build => ({
    getTimeline: build.query<Timeline, ThreadInput>({
      queryFn: createQueryFn(stepRoutes.getTimeline),
      providesTags: (_result, _error, {params}) => [{type: 'Steps', id: params.threadId}],
    }),
  }),
});

/** Every change answers with the new timeline, which is shown without waiting for the refetch. */
function defineTimelineChange<Input extends ThreadInput, StoreApi>(
  queryFn: (input: Input, storeApi: StoreApi) => Promise<{data: Timeline} | {error: ApiFailure}>,
) {
  return {
    queryFn,
    async onQueryStarted(
      {params: {threadId}}: Input,
      lifecycle: {dispatch: AppStore['dispatch']; queryFulfilled: Promise<{data: Timeline}>},
    ) {
      const result = await lifecycle.queryFulfilled.catch(() => undefined);
      if (result) {
        const {updateQueryData} = timelineApi.util;
        lifecycle.dispatch(updateQueryData('getTimeline', {params: {threadId}}, () => result.data));
      }
    },
    invalidatesTags: (_result: unknown, _error: unknown, {params: {threadId: id}}: Input) =>
      ['Orders', 'Todo', {type: 'Order', id}, {type: 'Steps', id}] as const,
  };
}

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
    completeStep: build.mutation(defineTimelineChange(createQueryFn(stepRoutes.completeStep))),
    submitSample: build.mutation(defineTimelineChange(createQueryFn(sampleRoutes.submitSample))),
    shipOrder: build.mutation(defineTimelineChange(createQueryFn(stepRoutes.shipOrder))),
    undoStep: build.mutation(defineTimelineChange(createQueryFn(stepRoutes.undoStep))),
    delayStep: build.mutation(defineTimelineChange(createQueryFn(stepRoutes.delayStep))),
    addStepPhotos: build.mutation(defineTimelineChange(createQueryFn(stepRoutes.addStepPhotos))),
  }),
});
