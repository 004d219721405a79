import {profileRoutes} from '@seamlane/contract/profiles';
import {api} from './api';
import {defineMutation, defineQuery} from './routeEndpoints';

const profileApi = api.injectEndpoints({
  endpoints: build => ({
    getProfile: defineQuery(build, profileRoutes.getProfile, {providesTags: ['Profile']}),
    updateProfile: defineMutation(build, profileRoutes.updateProfile, {
      invalidatesTags: ['Profile', 'Session'],
    }),
    addProfilePhoto: defineMutation(build, profileRoutes.addProfilePhoto, {
      invalidatesTags: ['Profile'],
    }),
  }),
});

export const {useGetProfileQuery, useUpdateProfileMutation, useAddProfilePhotoMutation} =
  profileApi;
