import {hasPermission, type Permission, type Role} from '@seamlane/contract';
import type {Context} from '../context';
import {ApiError} from '../errors';
import {hashToken} from '../tokens';
import type {Actor} from './actor';
import {selectActor} from './queries';

/** Returns `caller`, or throws a 401 error when it is absent and a 403 error when it lacks `permission`. */
export function requirePermission<Caller extends {role: Role}>(
  caller: Caller | undefined,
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
  const actor = await selectActor(context.database, hashToken(token), context.clock.now());
  return requirePermission(actor, permission);
}
