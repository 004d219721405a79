import {sessionRoutes} from '@seamlane/contract/sessions';
import {api} from './api';
import {defineMutation, defineQuery} from './routeEndpoints';

export const sessionApi = api.injectEndpoints({
  endpoints: build => ({
    signIn: defineMutation(build, sessionRoutes.signIn),
    getSession: defineQuery(build, sessionRoutes.getSession, {providesTags: ['Session']}),
  }),
});

export const {useSignInMutation, useGetSessionQuery} = sessionApi;
