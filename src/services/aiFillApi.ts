import {aiFillRoutes} from '@seamlane/contract/ai-fill';
import {api} from './api';
import {createQueryFn} from './callRoute';

const aiFillApi = api.injectEndpoints({
  endpoints: build => ({
    getAiDraft: build.query({
      queryFn: createQueryFn(aiFillRoutes.getAiDraft),
      providesTags: ['AiDraft'],
    }),
    startAiDraft: build.mutation({
      queryFn: createQueryFn(aiFillRoutes.startAiDraft),
      invalidatesTags: ['AiDraft'],
    }),
    discardAiDraft: build.mutation({
      queryFn: createQueryFn(aiFillRoutes.discardAiDraft),
      invalidatesTags: ['AiDraft'],
    }),
  }),
});

export const {useGetAiDraftQuery, useStartAiDraftMutation, useDiscardAiDraftMutation} = aiFillApi;
