import type {AccountChanges, PasswordChange} from '@seamlane/contract/accounts';
import type {Actor, SupplierActor} from '../platform/auth/actor';
import type {Context} from '../platform/context';
import {createFieldError, requireFound} from '../platform/errors';
import {hashPassword} from '../sessions/passwords';
import {revokeUserSessions} from '../sessions/service';
import {emitToBusiness} from '../threads/events';
import {runWithConfirmedIdentity, type ConfirmedRequest} from './identityService';
import * as queries from './queries';
import {canonicalizeTimeZone} from './regions';

export async function getAccount({database}: Context, actor: Actor) {
  const {passwordHash} = requireFound(await queries.selectAccount(database, actor.userId));
  return {hasPassword: passwordHash !== null};
}

export async function updateAccount(
  context: Context,
  {userId, businessId}: Actor,
  changes: AccountChanges,
): Promise<void> {
  await queries.updateUser(context.database, userId, changes);
  if (businessId !== null && changes.name !== undefined) {
    await emitToBusiness(context, businessId, 'business.updated', {businessId});
  }
}

/** Stores `password`, and ends the user's tokens and sockets except those of `keptSessionId`. */
export async function replacePassword(
  transaction: Context,
  userId: string,
  password: string,
  keptSessionId?: string,
): Promise<void> {
  await queries.updatePasswordHash(transaction.database, userId, await hashPassword(password));
  await revokeUserSessions(transaction, userId, keptSessionId);
}

export function changePassword(
  context: Context,
  request: ConfirmedRequest<PasswordChange>,
): Promise<void> {
  const {actor, body} = request;
  return runWithConfirmedIdentity(context, request, transaction =>
    replacePassword(transaction, actor.userId, body.newPassword, actor.sessionId),
  );
}

/** Returns the name to store. Node accepts zones that PostgreSQL lacks, which would fail shared queries. */
export async function resolveTimeZone({database}: Context, input: string): Promise<string> {
  const timeZone = canonicalizeTimeZone(input);
  if (!(await queries.isDatabaseTimeZone(database, timeZone))) {
    throw createFieldError('timeZone', 'invalid_time_zone');
  }
  return timeZone;
}

export async function updateTimeZone(
  context: Context,
  {businessId}: SupplierActor,
  timeZone: string,
): Promise<void> {
  await queries.updateBusinessTimeZone(
    context.database,
    businessId,
    await resolveTimeZone(context, timeZone),
  );
  await emitToBusiness(context, businessId, 'business.updated', {businessId});
}
