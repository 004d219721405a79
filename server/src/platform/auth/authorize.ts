import {hasPermission, type Permission, type Role} from '@seamlane/contract';
import DataLoader from 'dataloader';
import {memoize} from 'es-toolkit';
import type {Context} from '../context';
import {ApiError} from '../errors';
import {hashToken} from '../tokens';
import type {Actor} from './actor';
import {selectActors} from './queries';

const MAX_TOKENS_PER_QUERY = 500;

/** Looks up the tokens of one event loop iteration in one query. It caches nothing, so a revoked token fails at once. */
const getActorLoader = memoize(
  ({database, clock}: Context) =>
    new DataLoader<string, Actor | null>(
      tokens => selectActors(database, tokens.map(hashToken), clock.now()),
      {
        cache: false,
        maxBatchSize: MAX_TOKENS_PER_QUERY,
        batchScheduleFn: dispatch => setImmediate(dispatch),
      },
    ),
);

/** Returns `caller`, or throws a 401 error when it is absent and a 403 error when it lacks `permission`. */
export function requirePermission<Caller extends {role: Role}>(
  caller: Caller | null | undefined,
  permission: Permission,
): Caller {
  if (!caller) {
    throw new ApiError('unauthenticated');
  }
  if (!hasPermission(caller.role, permission)) {
    throw new ApiError('forbidden');
  }
  return caller;
}

export async function authorizeToken(
  context: Context,
  token: string,
  permission: Permission,
): Promise<Actor> {
  const actor = await getActorLoader(context).load(token);
  return requirePermission(actor, permission);
}
