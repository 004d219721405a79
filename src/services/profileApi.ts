import {profileRoutes} from '@seamlane/contract/profiles';
import {api} from './api';
import {createQueryFn} from './callRoute';

const profileApi = api.injectEndpoints({
  endpoints: build => ({
    getProfile: build.query({
      queryFn: createQueryFn(profileRoutes.getProfile),
      providesTags: ['Profile'],
    }),
    updateProfile: build.mutation({
      queryFn: createQueryFn(profileRoutes.updateProfile),
      invalidatesTags: ['Profile', 'Session'],
    }),
    addProfilePhoto: build.mutation({
      queryFn: createQueryFn(profileRoutes.addProfilePhoto),
      invalidatesTags: ['Profile'],
    }),
  }),
});

export const {useGetProfileQuery, useUpdateProfileMutation, useAddProfilePhotoMutation} =
  profileApi;
