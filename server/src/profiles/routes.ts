import {profileRoutes} from '@seamlane/contract/profiles';
import type {Area} from '../platform/area';
import {defineEndpoint} from '../platform/http/endpoint';
import {defineScheduledJob} from '../platform/jobs/jobs';
import {notifyExpiringCertificates} from './certificateExpiryJob';
import {getSupplier, listSuppliers} from './directoryService';
import {selectProfile} from './queries';
import {addProfilePhoto, updateProfile} from './service';

export const profileArea: Area = {
  endpoints: [
    defineEndpoint(profileRoutes.getProfile, ({database}, {actor}) =>
      selectProfile(database, actor.businessId),
    ),
    defineEndpoint(profileRoutes.updateProfile, (context, {actor, body}) =>
      updateProfile(context, actor, body),
    ),
    defineEndpoint(profileRoutes.addProfilePhoto, (context, {actor, body}) =>
      addProfilePhoto(context, actor, body),
    ),
    defineEndpoint(profileRoutes.listSuppliers, (context, {query}) =>
      listSuppliers(context, query),
    ),
    defineEndpoint(profileRoutes.getSupplier, (context, {params}) =>
      getSupplier(context, params.businessId),
    ),
  ],
  jobHandlers: [
    defineScheduledJob('notify_expiring_certificates', '10 * * * *', notifyExpiringCertificates),
  ],
};
