import {accountRoutes} from '@seamlane/contract/accounts';
import {api} from './api';
import {defineMutation, defineQuery} from './routeEndpoints';

const accountsApi = api.injectEndpoints({
  endpoints: build => ({
    requestCode: defineMutation(build, accountRoutes.requestCode),
    signUp: defineMutation(build, accountRoutes.signUp),
    signInWithCode: defineMutation(build, accountRoutes.signInWithCode),
    resetPassword: defineMutation(build, accountRoutes.resetPassword),
    getAccount: defineQuery(build, accountRoutes.getAccount, {providesTags: ['Account']}),
    updateAccount: defineMutation(build, accountRoutes.updateAccount, {
      invalidatesTags: ['Session'],
    }),
    requestConfirmationCode: defineMutation(build, accountRoutes.requestConfirmationCode),
    changePassword: defineMutation(build, accountRoutes.changePassword, {
      invalidatesTags: ['Account'],
    }),
    deleteAccount: defineMutation(build, accountRoutes.deleteAccount),
    updateTimeZone: defineMutation(build, accountRoutes.updateTimeZone, {
      invalidatesTags: ['Session'],
    }),
    listCountries: defineQuery(build, accountRoutes.listCountries, {providesTags: ['Account']}),
    listTimeZones: defineQuery(build, accountRoutes.listTimeZones, {providesTags: ['Account']}),
  }),
});

export const {
  useRequestCodeMutation,
  useSignUpMutation,
  useSignInWithCodeMutation,
  useResetPasswordMutation,
  useGetAccountQuery,
  useUpdateAccountMutation,
  useRequestConfirmationCodeMutation,
  useChangePasswordMutation,
  useDeleteAccountMutation,
  useUpdateTimeZoneMutation,
  useListCountriesQuery,
  useListTimeZonesQuery,
} = accountsApi;
