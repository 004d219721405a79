import {accountRoutes, type AccountDeletion} from '@seamlane/contract/accounts';
import type {AppThunk} from '../../store';
import {api} from './api';
import {callRoute} from './callRoute';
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
  useUpdateTimeZoneMutation,
  useListCountriesQuery,
  useListTimeZonesQuery,
} = accountsApi;

/** Not a mutation: another request's 401 can arrive before the response, and it aborts every mutation. */
export function deleteAccount(body: AccountDeletion): AppThunk<Promise<void>> {
  return async (dispatch, getState, extra) => {
    const {error} = await callRoute({dispatch, getState, extra}, accountRoutes.deleteAccount, {
      body,
    });
    if (error) {
      throw Object.assign(new Error(error.code), error);
    }
  };
}
