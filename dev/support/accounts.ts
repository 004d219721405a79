import {randomUUID} from 'node:crypto';
import {once} from 'es-toolkit';
import type {Context} from '../../server/src/platform/context';
import {hashPassword} from '../../server/src/sessions/passwords';
import {createSession} from '../../server/src/sessions/service';
import {createApiClient} from './apiClient';

export const TEST_PASSWORD = 'seamlane-dev';

const getTestPasswordHash = once(() => hashPassword(TEST_PASSWORD));

interface RunningServer {
  url: string;
  context: Context;
}

/** Inserts a user and returns a signed-in API client with the user's details. */
async function createUser(
  {url, context}: RunningServer,
  realm: string,
  {email = `${randomUUID()}@example.com`, name = 'Test User', language = 'en'},
) {
  const {id: userId} = await context.database.queryRow<{id: string}>(
    `INSERT INTO users (realm, email, name, password_hash, language, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
    [realm, email, name, await getTestPasswordHash(), language, context.clock.now()],
  );
  const {token} = await createSession(context, userId);
  return {...createApiClient(url, token), userId, email, name, token};
}

async function createMembership(
  server: RunningServer,
  businessId: string,
  role: string,
  {seesAllOrders = false, ...userOptions},
) {
  const user = await createUser(server, 'supplier', userOptions);
  const {database, clock} = server.context;
  const {id: memberId} = await database.queryRow<{id: string}>(
    `INSERT INTO members (business_id, user_id, role, email, invite_status, sees_all_orders, created_at)
     VALUES ($1, $2, $3, $4, 'active', $5, $6) RETURNING id`,
    [businessId, user.userId, role, user.email, seesAllOrders, clock.now()],
  );
  return {...user, memberId, businessId};
}

export function createStaff(server: RunningServer, options = {}) {
  return createUser(server, 'staff', {name: 'Test Merchandiser', ...options});
}

/** Creates a supplier user who has no business. */
export function createApplicant(server: RunningServer, options = {}) {
  return createUser(server, 'supplier', options);
}

/** Creates a business, approved by default, and returns its owner. */
export async function createOwner(
  server: RunningServer,
  {
    businessName = `Factory ${randomUUID().slice(0, 8)}`,
    status = 'approved',
    types = ['factory'],
    country = 'CN',
    city = 'Ningbo',
    timeZone = 'Asia/Shanghai',
    ...userOptions
  } = {},
) {
  const {database, clock} = server.context;
  const business = await database.queryRow<{id: string}>(
    `INSERT INTO businesses (name, status, types, country, city, time_zone, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
    [businessName, status, types, country, city, timeZone, clock.now()],
  );
  const owner = await createMembership(server, business.id, 'owner', {
    name: 'Test Owner',
    ...userOptions,
  });
  return {...owner, businessName};
}

export function createMember(server: RunningServer, owner: {businessId: string}, options = {}) {
  return createMembership(server, owner.businessId, 'member', {name: 'Test Member', ...options});
}
