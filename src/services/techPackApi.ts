import type {RouteInput, RouteOutput} from '@seamlane/contract';
import {techPackRoutes} from '@seamlane/contract/tech-packs';
import {api} from './api';
import {createQueryFn} from './callRoute';

type GetRoute = typeof techPackRoutes.getTechPack;
type AcknowledgeRoute = typeof techPackRoutes.acknowledgeTechPack;

export const ACTIVE_TECH_PACKS_TAG = {type: 'TechPack', id: 'active'} as const;

export const techPackApi = api.injectEndpoints({
  endpoints: build => ({
    listActiveTechPacks: build.query({
      queryFn: createQueryFn(techPackRoutes.listActiveTechPacks),
      providesTags: [ACTIVE_TECH_PACKS_TAG],
    }),
    getTechPack: build.query<RouteOutput<GetRoute>, RouteInput<GetRoute>>({
      queryFn: createQueryFn(techPackRoutes.getTechPack),
      providesTags: (_result, _error, {params}) => [{type: 'TechPack', id: params.threadId}],
    }),
    acknowledgeTechPack: build.mutation<void, RouteInput<AcknowledgeRoute>>({
      queryFn: createQueryFn(techPackRoutes.acknowledgeTechPack),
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
