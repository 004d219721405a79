import {attentionRoutes} from '@seamlane/contract/attention';
import {scorecardRoutes} from '@seamlane/contract/scorecards';
import {api} from './api';
import {createQueryFn} from './callRoute';

export const {useListTodosQuery, useGetScorecardQuery} = api.injectEndpoints({
  endpoints: build => ({
    listTodos: build.query({
      queryFn: createQueryFn(attentionRoutes.listTodos),
      providesTags: ['Todo', 'Profile'],
    }),
    getScorecard: build.query({
      queryFn: createQueryFn(scorecardRoutes.getScorecard),
      providesTags: ['Scorecard'],
    }),
  }),
});
