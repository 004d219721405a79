import {hasPermission, type Route} from '@seamlane/contract';
import {accountInputs} from './accounts';
import {orderInputs} from './orders';
import {CALLER_ROLES, PARAMETER_FACTORIES, type CallerName, type RouteRecords} from './records';
import {stockInputs} from './stock';

export {CALLER_ROLES, createRouteRecords} from './records';

const INPUT_FACTORIES = {...accountInputs, ...orderInputs, ...stockInputs};

/** Returns a valid input for a route of the catalog. It throws when the route has no fixture. */
export async function buildRouteInput(records: RouteRecords, name: string, route: Route) {
  if ((route.body || route.upload) && !INPUT_FACTORIES[name]) {
    throw new Error(`Route ${name} has no input factory in test/support/routeInputs`);
  }
  const input = {params: {}, query: {}, ...(await INPUT_FACTORIES[name]?.(records))};
  for (const parameter of Object.keys(route.params?.shape ?? {})) {
    if (!PARAMETER_FACTORIES[parameter]) {
      throw new Error(`Path parameter ${parameter} of ${name} is not in PARAMETER_FACTORIES`);
    }
    input.params[parameter] ??= await PARAMETER_FACTORIES[parameter](records);
  }
  return input;
}

/** The routes whose body, and not their path, refers to a record of the owner's business. */
const BODY_REFERENCE_ROUTES = ['addProfilePhoto', 'startAiDraft'];

/** Returns whether the input of `buildRouteInput` refers to a record that the caller cannot see. */
function isRecordHidden(callerName: CallerName, name: string, {path}: Route): boolean {
  if (path.startsWith('/invitations/:')) {
    return callerName !== 'applicant';
  }
  if (/^\/(threads|files)\/:/.test(path)) {
    return callerName === 'rivalOwner' || callerName === 'unassignedMember';
  }
  return (
    callerName === 'rivalOwner' && (path.includes('/:') || BODY_REFERENCE_ROUTES.includes(name))
  );
}

export function listAuthorizedCallers(name: string, route: Route): CallerName[] {
  return (Object.keys(CALLER_ROLES) as CallerName[]).filter(
    callerName =>
      hasPermission(CALLER_ROLES[callerName], route.permission) &&
      !isRecordHidden(callerName, name, route),
  );
}
