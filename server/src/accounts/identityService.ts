import {normalizeCode, type IdentityProof} from '@seamlane/contract/accounts';
import type {Actor} from '../platform/auth/actor';
import {runTransaction, type Context} from '../platform/context';
import {createFieldError, requireFound} from '../platform/errors';
import type {RateLimit} from '../platform/rateLimiter';
import {verifyPassword} from '../sessions/passwords';
import {redeemCode, requestCode} from './codeService';
import {selectAccount} from './queries';

const PASSWORD_FAILURE_LIMIT: RateLimit = {
  name: 'identity_password',
  maxCount: 10,
  windowSeconds: 900,
};

/** A signed-in request whose body proves the caller's identity again. */
export interface ConfirmedRequest<Body extends IdentityProof> {
  actor: Actor;
  body: Body;
  ipAddress: string;
}

export async function requestConfirmationCode(
  context: Context,
  {userId, language}: Actor,
  ipAddress: string,
): Promise<void> {
  const {realm, email} = requireFound(await selectAccount(context.database, userId));
  await requestCode(context, {realm, email, purpose: 'confirm_identity', language}, ipAddress);
}

/** Verifies the request's password or code, then runs `operation` in a transaction. */
export async function runWithConfirmedIdentity(
  context: Context,
  {actor, body: {proofKind, proof}, ipAddress}: ConfirmedRequest<IdentityProof>,
  operation: (transaction: Context) => Promise<void>,
): Promise<void> {
  const {database, rateLimiter} = context;
  const {realm, email, passwordHash} = requireFound(await selectAccount(database, actor.userId));
  if (proofKind === 'code') {
    const code = normalizeCode(proof);
    return redeemCode(
      context,
      {realm, email, purpose: 'confirm_identity', code, ipAddress},
      operation,
    );
  }

  await rateLimiter.consume(PASSWORD_FAILURE_LIMIT, actor.userId);
  if (!(await verifyPassword(passwordHash, proof))) {
    throw createFieldError('proof', 'incorrect_password');
  }
  await rateLimiter.refund(PASSWORD_FAILURE_LIMIT, actor.userId);
  return runTransaction(context, operation);
}
