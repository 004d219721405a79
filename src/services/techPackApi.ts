import {techPackRoutes} from '@seamlane/contract/tech-packs';
import {api} from './api';
import {defineMutation, defineQuery} from './routeEndpoints';

export const ACTIVE_TECH_PACKS_TAG = {type: 'TechPack', id: 'active'} as const;

export const techPackApi = api.injectEndpoints({
  endpoints: build => ({
    listActiveTechPacks: defineQuery(build, techPackRoutes.listActiveTechPacks, {
      providesTags: [ACTIVE_TECH_PACKS_TAG],
    }),
    getTechPack: defineQuery(build, techPackRoutes.getTechPack, {
      providesTags: (_result, _error, {params}) => [{type: 'TechPack', id: params.threadId}],
    }),
    acknowledgeTechPack: defineMutation(build, techPackRoutes.acknowledgeTechPack, {
      invalidatesTags: (_result, _error, {params}) => [
        'Todo',
        {type: 'Order', id: params.threadId},
        {type: 'TechPack', id: params.threadId},
      ],
    }),
  }),
});

export const {useListActiveTechPacksQuery, useGetTechPackQuery, useAcknowledgeTechPackMutation} =
  techPackApi;
