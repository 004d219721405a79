import {aiFillRoutes} from '@seamlane/contract/ai-fill';
import {api} from './api';
import {defineMutation, defineQuery} from './routeEndpoints';

const aiFillApi = api.injectEndpoints({
  endpoints: build => ({
    getAiDraft: defineQuery(build, aiFillRoutes.getAiDraft, {providesTags: ['AiDraft']}),
    startAiDraft: defineMutation(build, aiFillRoutes.startAiDraft, {invalidatesTags: ['AiDraft']}),
    discardAiDraft: defineMutation(build, aiFillRoutes.discardAiDraft, {
      invalidatesTags: ['AiDraft'],
    }),
  }),
});

export const {useGetAiDraftQuery, useStartAiDraftMutation, useDiscardAiDraftMutation} = aiFillApi;
