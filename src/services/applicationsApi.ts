import {applicationRoutes} from '@seamlane/contract/applications';
import {api} from './api';
import {createQueryFn} from './callRoute';

const applicationsApi = api.injectEndpoints({
  endpoints: build => ({
    getApplicationForm: build.query({
      queryFn: createQueryFn(applicationRoutes.getApplicationForm),
      providesTags: ['Application'],
    }),
    submitApplication: build.mutation({
      queryFn: createQueryFn(applicationRoutes.submitApplication),
      invalidatesTags: ['Application', 'Session'],
    }),
  }),
});

export const {useGetApplicationFormQuery, useSubmitApplicationMutation} = applicationsApi;
