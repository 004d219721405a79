import {sessionRoutes} from '@seamlane/contract/sessions';
import {api} from './api';
import {createQueryFn} from './callRoute';

export const sessionApi = api.injectEndpoints({
  endpoints: build => ({
    signIn: build.mutation({queryFn: createQueryFn(sessionRoutes.signIn)}),
    getSession: build.query({
      queryFn: createQueryFn(sessionRoutes.getSession),
      providesTags: ['Session'],
    }),
  }),
});

export const {useSignInMutation, useGetSessionQuery} = sessionApi;
