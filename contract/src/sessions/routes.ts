import {defineRoutes} from '../api/route';
import {
  credentialsSchema,
  sessionSchema,
  signInResultSchema,
  staffSignInResultSchema,
  userSchema,
} from './schemas';

export const sessionRoutes = defineRoutes({
  signIn: {
    method: 'POST',
    path: '/session',
    summary: 'Sign in with a password',
    permission: 'public',
    body: credentialsSchema,
    response: signInResultSchema,
  },
  getSession: {
    method: 'GET',
    path: '/session',
    summary: 'Read the signed-in user, role and business',
    permission: 'account.manage',
    response: sessionSchema,
  },
  signOut: {
    method: 'DELETE',
    path: '/session',
    summary: 'Revoke the calling token',
    permission: 'account.manage',
  },
  signInStaff: {
    method: 'POST',
    path: '/office/session',
    summary: 'Sign in as head-office staff',
    permission: 'public',
    body: credentialsSchema,
    response: staffSignInResultSchema,
  },
  getStaffSession: {
    method: 'GET',
    path: '/office/session',
    summary: 'Read the signed-in staff user',
    permission: 'office.administer',
    response: userSchema,
  },
  signOutStaff: {
    method: 'DELETE',
    path: '/office/session',
    summary: 'Revoke the calling staff token',
    permission: 'office.administer',
  },
});
