/**
 * `applicant` is a signed-in supplier user without a business.
 * `integration` is a head-office API key.
 */
export type Role = 'anonymous' | 'applicant' | 'owner' | 'member' | 'staff' | 'integration';

/** The roles that hold each permission. The server enforces it and the app hides controls by it. */
export const PERMISSIONS = {
  public: ['anonymous', 'applicant', 'owner', 'member', 'staff', 'integration'],
  'events.receive': ['applicant', 'owner', 'member', 'staff'],
  'account.manage': ['applicant', 'owner', 'member'],
  'application.edit': ['applicant', 'owner'],
  'profile.read': ['owner', 'member'],
  'profile.edit': ['owner'],
  'team.manage': ['owner'],
  'performance.read': ['owner'],
  'orders.read': ['owner', 'member'],
  'offers.respond': ['owner'],
  'chat.post': ['owner', 'member'],
  'quotes.send': ['owner'],
  'steps.update': ['owner', 'member'],
  'techPack.acknowledge': ['owner', 'member'],
  'stock.read': ['owner', 'member'],
  'stock.answer': ['owner', 'member'],
  'stock.edit': ['owner'],
  'files.transfer': ['owner', 'member'],
  'office.operate': ['staff', 'integration'],
  'office.administer': ['staff'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof PERMISSIONS;

export function hasPermission(role: Role, permission: Permission): boolean {
  const permittedRoles: readonly Role[] = PERMISSIONS[permission];
  return permittedRoles.includes(role);
}
