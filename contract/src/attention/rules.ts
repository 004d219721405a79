import {hasPermission, type Permission, type Role} from '../api/permissions';
import type {TodoKind} from './schemas';

export const MAX_TODOS = 30;
/** An open offer becomes a to-do when it has this many hours left. */
export const OFFER_TODO_HOURS = 6;
/** The current step becomes a to-do this many days before its expected date. */
export const STEP_TODO_DAYS = 2;

/** In display order, each with the permission that completing it requires. */
const TODO_KINDS: {kind: TodoKind; permission: Permission}[] = [
  {kind: 'offer', permission: 'offers.respond'},
  {kind: 'stock_requests', permission: 'stock.answer'},
  {kind: 'price_request', permission: 'quotes.send'},
  {kind: 'tech_pack', permission: 'techPack.acknowledge'},
  {kind: 'step', permission: 'steps.update'},
  {kind: 'profile', permission: 'profile.edit'},
];

export function listTodoKinds(role: Role): TodoKind[] {
  return TODO_KINDS.filter(({permission}) => hasPermission(role, permission)).map(({kind}) => kind);
}
