import {hasPermission, PERMISSIONS} from '@seamlane/contract';
import {routeCatalog} from '@seamlane/contract/catalog';
import {chatRoutes, sendMessageEvent} from '@seamlane/contract/chat';
import {stockRoutes} from '@seamlane/contract/stock';
import {difference} from 'es-toolkit';
import {expect, test} from 'vitest';
import {
  buildRouteInput,
  CALLER_ROLES,
  createRouteRecords,
  listAuthorizedCallers,
} from '../../support/routeInputs';
import {setUpTestServer} from '../../support/serverFixture';
import {connectSocket} from '../../support/socketClient';

const server = setUpTestServer();

const HIDDEN_RECORD_STATUSES = {
  // A file that a body refers to is a field of a form, so a hidden one is invalid input.
  addProfilePhoto: 422,
  startAiDraft: 422,
  // A member of a business is refused before the invitation is looked up.
  acceptInvitation: 409,
};
/** An approved business has no application left to submit. */
const EXPECTED_CONFLICTS = {submitApplication: ['owner', 'rivalOwner']};

function listRouteNames(isMatch) {
  return routeCatalog.filter(({route}) => isMatch(route)).map(({name}) => name);
}

function getRefusalStatus(callerName, name, route) {
  if (callerName === 'anonymous') {
    return 401;
  }
  if (!hasPermission(CALLER_ROLES[callerName], route.permission)) {
    return 403;
  }
  return HIDDEN_RECORD_STATUSES[name] ?? 404;
}

test('every route declares a permission', () => {
  expect(listRouteNames(route => !(route.permission in PERMISSIONS))).toEqual([]);
});

test('only the sign-in routes are public', () => {
  expect(listRouteNames(route => route.permission === 'public').sort()).toEqual([
    'requestCode',
    'requestStaffCode',
    'resetPassword',
    'resetStaffPassword',
    'signIn',
    'signInStaff',
    'signInWithCode',
    'signUp',
  ]);
});

test.each(['applicant', 'owner', 'member'])('role %s opens no head-office route', role => {
  const openedRoutes = listRouteNames(
    ({path, permission}) =>
      path.startsWith('/office/') && permission !== 'public' && hasPermission(role, permission),
  );

  expect(openedRoutes).toEqual([]);
});

test.each(routeCatalog.filter(({route}) => route.permission !== 'public'))(
  '$name refuses every unauthorized caller',
  async ({name, route}) => {
    const records = await createRouteRecords(server);
    const input = await buildRouteInput(records, name, route);
    const callerNames = difference(Object.keys(CALLER_ROLES), listAuthorizedCallers(name, route));

    for (const callerName of callerNames) {
      const caller = await records.getCaller(callerName);
      const {status} = await caller.send(route, input);

      expect.soft(status, callerName).toBe(getRefusalStatus(callerName, name, route));
    }
  },
);

test.each(routeCatalog)('$name serves every authorized caller', async ({name, route}) => {
  const sharedRecords = route.method === 'GET' ? await createRouteRecords(server) : undefined;

  for (const callerName of listAuthorizedCallers(name, route)) {
    const records = sharedRecords ?? (await createRouteRecords(server));
    const input = await buildRouteInput(records, name, route);
    const caller = await records.getCaller(callerName);
    const {status, body} = await caller.send(route, input);

    const expectedStatuses = EXPECTED_CONFLICTS[name]?.includes(callerName)
      ? [409]
      : [200, 201, 204];
    expect
      .soft(status, `${callerName}: ${JSON.stringify(body?.error)}`)
      .toBeOneOf(expectedStatuses);
  }
});

test.each([
  ['owner', undefined],
  ['assignedMember', undefined],
  ['unassignedMember', 404],
  ['rivalOwner', 404],
  ['applicant', 403],
  ['staff', 403],
])('the message event gives %s the error status %s', async (callerName, expectedStatus) => {
  const records = await createRouteRecords(server);
  const {params, body} = await buildRouteInput(records, 'sendMessage', chatRoutes.sendMessage);
  const {socket} = await connectSocket(server, await records.getCaller(callerName));

  const {error} = await socket.emitWithAck(sendMessageEvent.name, {...params, ...body});

  expect(error?.status).toBe(expectedStatus);
});

test("a rival's bulk confirmation skips the owner's stock", async () => {
  const records = await createRouteRecords(server);
  const input = await buildRouteInput(records, 'confirmStockItems', stockRoutes.confirmStockItems);
  const rival = await records.getCaller('rivalOwner');

  expect(await rival.call(stockRoutes.confirmStockItems, input)).toEqual({confirmedCount: 0});
});

test('an API key opens no socket', async () => {
  const records = await createRouteRecords(server);

  await expect(connectSocket(server, await records.getCaller('apiKey'))).rejects.toThrow(
    'forbidden',
  );
});
