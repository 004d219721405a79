import {accountRoutes} from '@seamlane/contract/accounts';
import {chatRoutes} from '@seamlane/contract/chat';
import {fileRoutes} from '@seamlane/contract/files';
import {notificationRoutes} from '@seamlane/contract/notifications';
import {offerRoutes} from '@seamlane/contract/offers';
import {orderRoutes} from '@seamlane/contract/orders';
import {sessionRoutes} from '@seamlane/contract/sessions';
import {teamRoutes} from '@seamlane/contract/team';
import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {createMember, createOwner, createStaff, TEST_PASSWORD} from '../../../dev/support/accounts';
import {getMessagePage, sendMessage} from '../../support/chat';
import {requestCode, requestConfirmationCode} from '../../support/codes';
import {createAcceptedThread, createOrder, offerOrder} from '../../support/orders';
import {updateProfile} from '../../support/profiles';
import {setUpTestServer} from '../../support/serverFixture';
import {uploadPhoto} from '../../support/uploads';

const server = setUpTestServer();

function sendDeletion(user, overrides = {}) {
  return user.send(accountRoutes.deleteAccount, {
    body: {proofKind: 'password', proof: TEST_PASSWORD, ...overrides},
  });
}

function closeBusiness(owner) {
  return sendDeletion(owner, {businessOutcome: {kind: 'close'}});
}

async function listTablesContaining(text) {
  const {database} = server.context;
  const tables = await database.queryRows(
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`,
  );
  const rowCounts = await Promise.all(
    tables.map(({name}) =>
      database.execute(`SELECT FROM ${name} entry WHERE strpos(entry::text, $1) > 0`, [text]),
    ),
  );
  return tables.filter((_table, index) => rowCounts[index] > 0).map(table => table.name);
}

test('deletion needs the right password', async () => {
  const member = await createMember(server, await createOwner(server));

  const {status} = await sendDeletion(member, {proof: 'wrong-password'});

  expect(status).toBe(422);
  expect((await member.send(sessionRoutes.getSession)).status).toBe(200);
});

test('deletion accepts a mailed code', async () => {
  const member = await createMember(server, await createOwner(server));

  await sendDeletion(member, {
    proofKind: 'code',
    proof: await requestConfirmationCode(server, member),
  });

  expect((await member.send(sessionRoutes.getSession)).status).toBe(401);
});

test('deletion leaves the name, address and push token in no table', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner, {name: 'Erased Person', seesAllOrders: true});
  const {threadId} = await createAcceptedThread(await createStaff(server), owner);
  const rival = await createOwner(server);
  await sendMessage(member, threadId, 'Cutting starts tomorrow');
  await member.call(notificationRoutes.registerDevice, {body: {pushToken: 'erased-push-token'}});
  await rival.call(teamRoutes.inviteMember, {
    body: {email: member.email, seesAllOrders: false, language: 'en'},
  });
  await requestCode(server, member.email, 'sign_in');

  await sendDeletion(member);

  expect(await listTablesContaining(member.name)).toEqual([]);
  expect(await listTablesContaining(member.email)).toEqual([]);
  expect(await listTablesContaining('erased-push-token')).toEqual([]);
});

test('a deleted member’s messages stay without a sender name', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner, {seesAllOrders: true});
  const {threadId} = await createAcceptedThread(await createStaff(server), owner);
  await sendMessage(member, threadId, 'Cutting starts tomorrow');

  await sendDeletion(member);

  const {items} = await owner.call(chatRoutes.listMessages, {params: {threadId}, query: {}});
  expect(items).toContainEqual(
    expect.objectContaining({body: 'Cutting starts tomorrow', senderName: null}),
  );
});

test('an owner must transfer or close the business', async () => {
  const owner = await createOwner(server);

  const {body} = await sendDeletion(owner);

  expect(body.error.code).toBe('business_outcome_required');
  expect((await owner.call(sessionRoutes.getSession)).role).toBe('owner');
});

test('an owner transfers the business to a member', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);

  await sendDeletion(owner, {businessOutcome: {kind: 'transfer', memberId: member.memberId}});

  expect(await member.call(sessionRoutes.getSession)).toMatchObject({
    role: 'owner',
    business: {id: owner.businessId, status: 'approved'},
  });
});

test('a business cannot be transferred to a rival’s member', async () => {
  const owner = await createOwner(server);
  const {memberId} = await createMember(server, await createOwner(server));

  const {body} = await sendDeletion(owner, {businessOutcome: {kind: 'transfer', memberId}});

  expect(body.error.code).toBe('successor_unavailable');
});

test('a transfer racing the successor’s deletion leaves one owner', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);

  await Promise.all([
    sendDeletion(owner, {businessOutcome: {kind: 'transfer', memberId: member.memberId}}),
    sendDeletion(member),
  ]);

  const sessions = await Promise.all(
    [owner, member].map(user => user.send(sessionRoutes.getSession)),
  );
  expect(sessions.filter(({body}) => body.role === 'owner')).toHaveLength(1);
});

test('closing a business signs its members out', async () => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);

  await closeBusiness(owner);

  expect((await member.send(sessionRoutes.getSession)).status).toBe(401);
});

test('closing a business withdraws its offers', async () => {
  const owner = await createOwner(server);
  const staff = await createStaff(server);
  const {orderId} = await offerOrder(staff, [owner]);

  await closeBusiness(owner);

  const {threads} = await staff.call(orderRoutes.getOfficeOrder, {params: {orderId}});
  expect(threads).toMatchObject([{offerState: 'withdrawn'}]);
});

test('closing a business flags its live orders to head office', async () => {
  const owner = await createOwner(server);
  const {orderId} = await createAcceptedThread(await createStaff(server), owner);

  await closeBusiness(owner);

  const events = await server.context.database.queryRows(
    'SELECT type FROM order_events WHERE order_id = $1',
    [orderId],
  );
  expect(events).toContainEqual({type: 'order.supplier_closed'});
});

test('closing a business says so in the chat of its live order', async () => {
  const owner = await createOwner(server);
  const staff = await createStaff(server);
  const {threadId} = await createAcceptedThread(staff, owner);

  await closeBusiness(owner);

  const {items} = await getMessagePage(staff, threadId);
  expect(items.at(-1).payload.code).toBe('supplier_closed');
});

test('closing a business during an Accept and a new offer leaves no live offer', async () => {
  const owner = await createOwner(server);
  const staff = await createStaff(server);
  const {threadIds} = await offerOrder(staff, [owner]);
  const drafts = await Promise.all(range(8).map(() => createOrder(staff)));

  const closing = closeBusiness(owner);
  const responses = await Promise.all([
    owner.send(offerRoutes.acceptOffer, {params: {threadId: threadIds[0]}}),
    ...drafts.map(({orderId}) =>
      staff.send(offerRoutes.offerOrder, {
        params: {orderId},
        body: {businessIds: [owner.businessId], responseHours: 24},
      }),
    ),
  ]);

  expect((await closing).status).toBe(204);
  expect(responses.map(response => response.status)).not.toContain(500);
  const liveOfferCount = await server.context.database.execute(
    `SELECT FROM threads WHERE business_id = $1 AND section = 'offered'`,
    [owner.businessId],
  );
  expect(liveOfferCount).toBe(0);
});

test('closing a business withdraws its profile files', async () => {
  const owner = await createOwner(server);
  const staff = await createStaff(server);
  const photo = await uploadPhoto(owner);
  const params = {fileId: photo.id, variant: 'original'};
  await updateProfile(owner, {photos: [photo]});
  await staff.call(fileRoutes.downloadOfficeFile, {params});

  await closeBusiness(owner);

  expect((await staff.send(fileRoutes.downloadOfficeFile, {params})).status).toBe(404);
});
