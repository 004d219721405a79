import {accountRoutes} from '@seamlane/contract/accounts';
import type {Area} from '../platform/area';
import {defineEndpoint} from '../platform/http/endpoint';
import {defineScheduledJob} from '../platform/jobs/jobs';
import {deleteExpiredCodes} from './codeQueries';
import {requestCode, sendCodeJobHandler} from './codeService';
import {deleteAccount} from './deletionService';
import {requestConfirmationCode} from './identityService';
import {listCountries, listTimeZones} from './regions';
import {changePassword, getAccount, updateAccount, updateTimeZone} from './service';
import {resetPassword, signInWithCode, signUp} from './signInService';

export const accountArea: Area = {
  endpoints: [
    defineEndpoint(accountRoutes.requestCode, (context, {body, ipAddress}) =>
      requestCode(context, {...body, realm: 'supplier'}, ipAddress),
    ),
    defineEndpoint(accountRoutes.signUp, (context, {body, ipAddress}) =>
      signUp(context, body, ipAddress),
    ),
    defineEndpoint(accountRoutes.signInWithCode, (context, {body, ipAddress}) =>
      signInWithCode(context, body, ipAddress),
    ),
    defineEndpoint(accountRoutes.resetPassword, (context, {body, ipAddress}) =>
      resetPassword(context, 'supplier', body, ipAddress),
    ),
    defineEndpoint(accountRoutes.getAccount, (context, {actor}) => getAccount(context, actor)),
    defineEndpoint(accountRoutes.updateAccount, (context, {actor, body}) =>
      updateAccount(context, actor, body),
    ),
    defineEndpoint(accountRoutes.requestConfirmationCode, (context, {actor, ipAddress}) =>
      requestConfirmationCode(context, actor, ipAddress),
    ),
    defineEndpoint(accountRoutes.changePassword, changePassword),
    defineEndpoint(accountRoutes.deleteAccount, deleteAccount),
    defineEndpoint(accountRoutes.updateTimeZone, (context, {actor, body}) =>
      updateTimeZone(context, actor, body.timeZone),
    ),
    defineEndpoint(accountRoutes.listCountries, (_context, {query}) =>
      Promise.resolve(listCountries(query.language)),
    ),
    defineEndpoint(accountRoutes.listTimeZones, (_context, {query}) =>
      Promise.resolve(listTimeZones(query.language)),
    ),

    defineEndpoint(accountRoutes.requestStaffCode, (context, {body, ipAddress}) =>
      requestCode(context, {...body, realm: 'staff', purpose: 'reset_password'}, ipAddress),
    ),
    defineEndpoint(accountRoutes.resetStaffPassword, async (context, {body, ipAddress}) => {
      const {token, session} = await resetPassword(context, 'staff', body, ipAddress);
      return {token, user: session.user};
    }),
    defineEndpoint(accountRoutes.updateStaffAccount, (context, {actor, body}) =>
      updateAccount(context, actor, body),
    ),
    defineEndpoint(accountRoutes.changeStaffPassword, changePassword),
  ],
  jobHandlers: [
    sendCodeJobHandler,
    defineScheduledJob('delete_expired_codes', '25 * * * *', ({database, clock}) =>
      deleteExpiredCodes(database, clock.now()),
    ),
  ],
};
