import {staffRoutes} from '@seamlane/contract/staff';
import type {Area} from '../platform/area';
import {defineEndpoint} from '../platform/http/endpoint';
import {inviteStaff, listStaff, removeStaff, resendStaffInvitation} from './service';

export const staffArea: Area = {
  endpoints: [
    defineEndpoint(staffRoutes.listStaff, listStaff),
    defineEndpoint(staffRoutes.inviteStaff, (context, {actor, body}) =>
      inviteStaff(context, actor, body),
    ),
    defineEndpoint(staffRoutes.resendStaffInvitation, (context, {actor, params}) =>
      resendStaffInvitation(context, actor, params.staffId),
    ),
    defineEndpoint(staffRoutes.removeStaff, (context, {actor, params}) =>
      removeStaff(context, actor, params.staffId),
    ),
  ],
};
