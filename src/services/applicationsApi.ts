import {applicationRoutes} from '@seamlane/contract/applications';
import {api} from './api';
import {defineMutation, defineQuery} from './routeEndpoints';

const applicationsApi = api.injectEndpoints({
  endpoints: build => ({
    getApplicationForm: defineQuery(build, applicationRoutes.getApplicationForm, {
      providesTags: ['Application'],
    }),
    submitApplication: defineMutation(build, applicationRoutes.submitApplication, {
      invalidatesTags: ['Application', 'Session'],
    }),
  }),
});

export const {useGetApplicationFormQuery, useSubmitApplicationMutation} = applicationsApi;
