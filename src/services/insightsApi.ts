import {attentionRoutes} from '@seamlane/contract/attention';
import {scorecardRoutes} from '@seamlane/contract/scorecards';
import {api} from './api';
import {defineQuery} from './routeEndpoints';

export const {useListTodosQuery, useGetScorecardQuery} = api.injectEndpoints({
  endpoints: build => ({
    listTodos: defineQuery(build, attentionRoutes.listTodos, {providesTags: ['Todo', 'Profile']}),
    getScorecard: defineQuery(build, scorecardRoutes.getScorecard, {providesTags: ['Scorecard']}),
  }),
});
