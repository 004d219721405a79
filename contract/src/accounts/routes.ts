import * as z from 'zod';
import {defineRoutes} from '../api/route';
import {languageSchema} from '../i18n/texts';
import {signInResultSchema, staffSignInResultSchema} from '../sessions/schemas';
import {timeZoneSchema} from '../values/dates';
import {
  accountChangesSchema,
  accountDeletionSchema,
  codeRequestSchema,
  codeSignInSchema,
  optionListSchema,
  passwordChangeSchema,
  passwordResetSchema,
  signUpSchema,
} from './schemas';

const languageQuerySchema = z.object({language: languageSchema});

const updateAccount = {
  method: 'PATCH',
  path: '/account',
  summary: 'Change the caller’s name or mail language',
  permission: 'account.manage',
  body: accountChangesSchema,
} as const;

const changePassword = {
  method: 'PUT',
  path: '/account/password',
  summary: 'Change the password and revoke the caller’s other tokens',
  permission: 'account.manage',
  body: passwordChangeSchema,
} as const;

export const accountRoutes = defineRoutes({
  requestCode: {
    method: 'POST',
    path: '/codes',
    summary: 'Mail a one-time code. The reply is the same for every address',
    permission: 'public',
    body: codeRequestSchema,
  },
  signUp: {
    method: 'POST',
    path: '/account',
    summary: 'Create an account with a mailed code, or open the one that the address has',
    permission: 'public',
    body: signUpSchema,
    response: signInResultSchema,
  },
  signInWithCode: {
    method: 'POST',
    path: '/session/code',
    summary: 'Sign in with a mailed code',
    permission: 'public',
    body: codeSignInSchema,
    response: signInResultSchema,
  },
  resetPassword: {
    method: 'POST',
    path: '/password-reset',
    summary: 'Set a password with a mailed code, revoke all tokens and sign in',
    permission: 'public',
    body: passwordResetSchema,
    response: signInResultSchema,
  },
  getAccount: {
    method: 'GET',
    path: '/account',
    summary: 'Read how the caller can prove their identity',
    permission: 'account.manage',
    response: z.object({hasPassword: z.boolean()}),
  },
  updateAccount,
  requestConfirmationCode: {
    method: 'POST',
    path: '/account/codes',
    summary: 'Mail the caller a code that confirms a password change or a deletion',
    permission: 'account.manage',
  },
  changePassword,
  deleteAccount: {
    method: 'POST',
    path: '/account/deletion',
    summary: 'Erase the caller’s login, contact details and devices',
    permission: 'account.manage',
    body: accountDeletionSchema,
  },
  updateTimeZone: {
    method: 'PUT',
    path: '/business/time-zone',
    summary: 'Set the time zone that defines the business’s day',
    permission: 'profile.edit',
    body: z.object({timeZone: timeZoneSchema}),
  },
  listCountries: {
    method: 'GET',
    path: '/countries',
    summary: 'List countries and regions with their names',
    permission: 'account.manage',
    query: languageQuerySchema,
    response: optionListSchema,
  },
  listTimeZones: {
    method: 'GET',
    path: '/time-zones',
    summary: 'List time zones with their names',
    permission: 'account.manage',
    query: languageQuerySchema,
    response: optionListSchema,
  },
  requestStaffCode: {
    method: 'POST',
    path: '/office/codes',
    summary: 'Mail a code that sets a staff password. The reply is the same for every address',
    permission: 'public',
    body: codeRequestSchema.omit({purpose: true}),
  },
  resetStaffPassword: {
    method: 'POST',
    path: '/office/password-reset',
    summary: 'Set a staff password with a mailed code, revoke all tokens and sign in',
    permission: 'public',
    body: passwordResetSchema,
    response: staffSignInResultSchema,
  },
  updateStaffAccount: {...updateAccount, path: '/office/account', permission: 'office.administer'},
  changeStaffPassword: {
    ...changePassword,
    path: '/office/account/password',
    permission: 'office.administer',
  },
});
