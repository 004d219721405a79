import {hasPermission, type Permission} from '@seamlane/contract';
import type {Session} from '@seamlane/contract/sessions';
import {createRequiredContext} from '../utils/createRequiredContext';

/** Available to the screens behind Sign in. */
export const [SessionContext, useSession] = createRequiredContext<Session & {token: string}>(
  'SessionContext',
);

export function usePermission(permission: Permission): boolean {
  return hasPermission(useSession().role, permission);
}
