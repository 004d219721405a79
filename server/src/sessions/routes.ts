import {sessionRoutes} from '@seamlane/contract/sessions';
import type {Area} from '../platform/area';
import {defineEndpoint} from '../platform/http/endpoint';
import {defineScheduledJob} from '../platform/jobs/jobs';
import {deleteExpiredSessions} from './queries';
import {renewSession, revokeSession, signInWithPassword} from './service';

export const sessionArea: Area = {
  endpoints: [
    defineEndpoint(sessionRoutes.signIn, (context, {body, ipAddress}) =>
      signInWithPassword(context, 'supplier', body, ipAddress),
    ),
    defineEndpoint(sessionRoutes.getSession, (context, {actor}) => renewSession(context, actor)),
    defineEndpoint(sessionRoutes.signOut, (context, {actor}) =>
      revokeSession(context, actor.sessionId),
    ),
    defineEndpoint(sessionRoutes.signInStaff, async (context, {body, ipAddress}) => {
      const {token, session} = await signInWithPassword(context, 'staff', body, ipAddress);
      return {token, user: session.user};
    }),
    defineEndpoint(sessionRoutes.getStaffSession, async (context, {actor}) => {
      const {user} = await renewSession(context, actor);
      return user;
    }),
    defineEndpoint(sessionRoutes.signOutStaff, (context, {actor}) =>
      revokeSession(context, actor.sessionId),
    ),
  ],
  jobHandlers: [
    defineScheduledJob('delete_expired_sessions', '20 * * * *', ({database, clock}) =>
      deleteExpiredSessions(database, clock.now()),
    ),
  ],
};
