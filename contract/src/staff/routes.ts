import * as z from 'zod';
import {defineRoutes} from '../api/route';
import {idSchema} from '../values/strings';
import {staffInvitationSchema, staffUserSchema} from './schemas';

const staffParamsSchema = z.object({staffId: idSchema});

export const staffRoutes = defineRoutes({
  listStaff: {
    method: 'GET',
    path: '/office/staff',
    summary: 'List head-office staff by name',
    permission: 'office.operate',
    response: z.object({items: z.array(staffUserSchema)}),
  },
  inviteStaff: {
    method: 'POST',
    path: '/office/staff',
    summary: 'Add a staff user, who sets a password with a mailed code',
    permission: 'office.administer',
    creates: true,
    body: staffInvitationSchema,
    response: staffUserSchema,
  },
  resendStaffInvitation: {
    method: 'POST',
    path: '/office/staff/:staffId/invitation',
    summary: 'Mail a staff invitation again',
    permission: 'office.administer',
    params: staffParamsSchema,
  },
  removeStaff: {
    method: 'DELETE',
    path: '/office/staff/:staffId',
    summary: 'Erase a staff login with its API keys, and pass its live orders to the caller',
    permission: 'office.administer',
    params: staffParamsSchema,
  },
});
