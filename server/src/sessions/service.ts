import type {Credentials, Session, SignInResult} from '@seamlane/contract/sessions';
import {addDays} from 'date-fns';
import type {Actor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {ApiError} from '../platform/errors';
import type {RateLimit} from '../platform/rateLimiter';
import {generateToken, hashToken} from '../platform/tokens';
import {verifyPassword} from './passwords';
import * as queries from './queries';

const SESSION_IDLE_DAYS = 60;

const ACCOUNT_FAILURE_LIMIT: RateLimit = {
  name: 'sign_in_account',
  maxCount: 10,
  windowSeconds: 900,
};
/** A whole factory can share one IP address, so this limit is high and counts only failures. */
const IP_FAILURE_LIMIT: RateLimit = {name: 'sign_in_ip', maxCount: 500, windowSeconds: 900};

/** Issues a bearer token to a user whose identity the caller has verified. */
export async function createSession(
  {database, clock}: Context,
  userId: string,
): Promise<SignInResult> {
  const token = generateToken();
  const now = clock.now();
  await queries.insertSession(database, {
    userId,
    tokenHash: hashToken(token),
    now,
    expiresAt: addDays(now, SESSION_IDLE_DAYS),
  });
  return {token, session: await queries.selectSession(database, userId)};
}

export async function signInWithPassword(
  context: Context,
  realm: queries.Realm,
  {email, password}: Credentials,
  ipAddress: string,
): Promise<SignInResult> {
  const {database, rateLimiter} = context;
  const accountKey = `${realm}:${email}`;
  await rateLimiter.consume(ACCOUNT_FAILURE_LIMIT, accountKey);
  await rateLimiter.consume(IP_FAILURE_LIMIT, ipAddress);

  const login = await queries.selectLogin(database, realm, email);
  const isPasswordCorrect = await verifyPassword(login?.passwordHash, password);
  if (!login || !isPasswordCorrect) {
    throw new ApiError('invalid_credentials');
  }
  await rateLimiter.refund(ACCOUNT_FAILURE_LIMIT, accountKey);
  await rateLimiter.refund(IP_FAILURE_LIMIT, ipAddress);

  return runTransaction(context, async transaction => {
    if (!(await queries.lockUnchangedLogin(transaction.database, login))) {
      throw new ApiError('invalid_credentials');
    }
    return createSession(transaction, login.id);
  });
}

/** Returns the caller's session and extends its expiry. */
export async function renewSession({database, clock}: Context, actor: Actor): Promise<Session> {
  await queries.updateSessionExpiry(
    database,
    actor.sessionId,
    addDays(clock.now(), SESSION_IDLE_DAYS),
  );
  return queries.selectSession(database, actor.userId);
}

export async function revokeSession(
  {database, realtime}: Context,
  sessionId: string,
): Promise<void> {
  await queries.deleteSession(database, sessionId);
  realtime.disconnectSessions([sessionId]);
}

/** Ends a user's sign-in tokens and sockets, except those of `keptSessionId`. API keys stay. */
export async function revokeUserSessions(
  {database, realtime}: Context,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  const sessions = await queries.deleteUserSessions(database, userId, keptSessionId);
  realtime.disconnectSessions(sessions.map(session => session.id));
}
