import {accountRoutes} from '@seamlane/contract/accounts';
import {api} from './api';
import {createQueryFn} from './callRoute';

const accountsApi = api.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation({queryFn: createQueryFn(accountRoutes.requestCode)}),
    signUp: build.mutation({queryFn: createQueryFn(accountRoutes.signUp)}),
    signInWithCode: build.mutation({queryFn: createQueryFn(accountRoutes.signInWithCode)}),
    resetPassword: build.mutation({queryFn: createQueryFn(accountRoutes.resetPassword)}),
    getAccount: build.query({
      queryFn: createQueryFn(accountRoutes.getAccount),
      providesTags: ['Account'],
    }),
    updateAccount: build.mutation({
      queryFn: createQueryFn(accountRoutes.updateAccount),
      invalidatesTags: ['Session'],
    }),
    requestConfirmationCode: build.mutation({
      queryFn: createQueryFn(accountRoutes.requestConfirmationCode),
    }),
    changePassword: build.mutation({
      queryFn: createQueryFn(accountRoutes.changePassword),
      invalidatesTags: ['Account'],
    }),
    deleteAccount: build.mutation({queryFn: createQueryFn(accountRoutes.deleteAccount)}),
    updateTimeZone: build.mutation({
      queryFn: createQueryFn(accountRoutes.updateTimeZone),
      invalidatesTags: ['Session'],
    }),
    listCountries: build.query({
      queryFn: createQueryFn(accountRoutes.listCountries),
      providesTags: ['Account'],
    }),
    listTimeZones: build.query({
      queryFn: createQueryFn(accountRoutes.listTimeZones),
      providesTags: ['Account'],
    }),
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
