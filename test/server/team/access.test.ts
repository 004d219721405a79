import {offerRoutes} from '@seamlane/contract/offers';
import {orderRoutes} from '@seamlane/contract/orders';
import {sessionRoutes} from '@seamlane/contract/sessions';
import {teamRoutes} from '@seamlane/contract/team';
import {expect, test} from 'vitest';
import {createMember, createOwner, createStaff, TEST_PASSWORD} from '../../../dev/support/accounts';
import {offerOrder} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';
import {connectSocket} from '../../support/socketClient';

const server = setUpTestServer();

async function createTeamWithOffer(memberOptions = {}) {
  const staff = await createStaff(server);
  const owner = await createOwner(server);
  const member = await createMember(server, owner, memberOptions);
  const {threadIds} = await offerOrder(staff, [owner]);
  return {staff, owner, member, threadId: threadIds[0], memberId: member.memberId};
}

function sendAssignment(owner, threadId, memberId, isAssigned) {
  return owner.send(teamRoutes.setAssignment, {params: {threadId, memberId}, body: {isAssigned}});
}

async function getThreadStatus(user, threadId) {
  return (await user.send(orderRoutes.getThread, {params: {threadId}})).status;
}

test('a member reads an order only while assigned to it', async () => {
  const {owner, member, threadId, memberId} = await createTeamWithOffer();
  expect(await getThreadStatus(member, threadId)).toBe(404);

  await sendAssignment(owner, threadId, memberId, true);
  expect(await getThreadStatus(member, threadId)).toBe(200);

  await sendAssignment(owner, threadId, memberId, false);
  expect(await getThreadStatus(member, threadId)).toBe(404);
});

test('an assignment reaches the member’s socket', async () => {
  const {owner, member, threadId, memberId} = await createTeamWithOffer();
  const {waitForEvent} = await connectSocket(server, member);

  await sendAssignment(owner, threadId, memberId, true);

  expect(await waitForEvent('access.updated')).toEqual({userId: member.userId});
});

test('“All orders” opens an order without an assignment', async () => {
  const {owner, member, threadId, memberId} = await createTeamWithOffer();

  await owner.call(teamRoutes.updateMember, {params: {memberId}, body: {seesAllOrders: true}});

  expect(await getThreadStatus(member, threadId)).toBe(200);
});

test('a member’s assignable orders are paged newest first with their assignment', async () => {
  const {staff, owner, threadId, memberId} = await createTeamWithOffer();
  await sendAssignment(owner, threadId, memberId, true);
  const {threadIds} = await offerOrder(staff, [owner]);
  const getPage = (cursor?) =>
    owner.call(teamRoutes.listAssignableThreads, {params: {memberId}, query: {limit: 1, cursor}});

  const firstPage = await getPage();
  const secondPage = await getPage(firstPage.nextCursor);

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    {threadId: threadIds[0], isAssigned: false},
    {threadId, isAssigned: true},
  ]);
});

test('an assignment across two businesses answers 404', async () => {
  const {owner, threadId, memberId} = await createTeamWithOffer();
  const rival = await createTeamWithOffer();

  expect((await sendAssignment(owner, threadId, rival.memberId, true)).status).toBe(404);
  expect((await sendAssignment(owner, rival.threadId, memberId, true)).status).toBe(404);
});

test('a removed member’s open socket goes silent at once', async () => {
  const {owner, member, threadId, memberId} = await createTeamWithOffer({seesAllOrders: true});
  const ownerClient = await connectSocket(server, owner);
  const memberClient = await connectSocket(server, member);

  await owner.call(teamRoutes.removeMember, {params: {memberId}});
  await owner.call(offerRoutes.acceptOffer, {params: {threadId}});

  await ownerClient.waitForEvent('offer.updated');
  await expect.poll(() => memberClient.socket.connected).toBe(false);
  expect(memberClient.events).toEqual([]);
});

test('a removed member’s token is revoked', async () => {
  const {owner, member, threadId, memberId} = await createTeamWithOffer({seesAllOrders: true});

  await owner.call(teamRoutes.removeMember, {params: {memberId}});

  expect(await getThreadStatus(member, threadId)).toBe(401);
});

test('a removed member signs in again without a business', async () => {
  const {owner, member, memberId} = await createTeamWithOffer();
  await owner.call(teamRoutes.removeMember, {params: {memberId}});

  const {session} = await server.anonymous.call(sessionRoutes.signIn, {
    body: {email: member.email, password: TEST_PASSWORD},
  });

  expect(session).toMatchObject({role: 'applicant', business: null});
});

test('the owner cannot be removed', async () => {
  const owner = await createOwner(server);

  const {status} = await owner.send(teamRoutes.removeMember, {params: {memberId: owner.memberId}});

  expect(status).toBe(404);
});
