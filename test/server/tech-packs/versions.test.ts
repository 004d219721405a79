import {chatRoutes} from '@seamlane/contract/chat';
import {fileRoutes} from '@seamlane/contract/files';
import {notificationRoutes} from '@seamlane/contract/notifications';
import {offerRoutes} from '@seamlane/contract/offers';
import {orderRoutes} from '@seamlane/contract/orders';
import {techPackRoutes} from '@seamlane/contract/tech-packs';
import {beforeAll, beforeEach, expect, test} from 'vitest';
import {createMember, createOwner, createStaff} from '../../../dev/support/accounts';
import {createAcceptedThread, createOrder, offerOrder, sendOffers} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';
import {
  buildMeasurements,
  buildTechPackContent,
  publishTechPack,
  saveTechPackDraft,
} from '../../support/techPacks';
import {uploadFile} from '../../support/uploads';

const server = setUpTestServer();
let staff, owner, orderId, threadId, reference;

beforeAll(async () => {
  staff = await createStaff(server);
});

beforeEach(async () => {
  owner = await createOwner(server);
  ({orderId, threadId, reference} = await createAcceptedThread(staff, owner));
});

async function getTechPack(params = {threadId}) {
  const {techPack} = await owner.call(techPackRoutes.getTechPack, {params});
  return techPack;
}

function acknowledgeVersion(version) {
  return owner.send(techPackRoutes.acknowledgeTechPack, {params: {threadId}, body: {version}});
}

function publishChest(chestMediumCm, targetOrderId = orderId) {
  return publishTechPack(staff, targetOrderId, {measurements: buildMeasurements(chestMediumCm)});
}

function saveFirstDraft(overrides) {
  return staff.send(techPackRoutes.saveTechPackDraft, {
    params: {orderId},
    body: {revision: 0, content: buildTechPackContent(overrides)},
  });
}

test('a draft is hidden from the supplier', async () => {
  await saveTechPackDraft(staff, orderId);

  expect(await getTechPack()).toBeNull();
});

test('editing the draft leaves the published version as it was', async () => {
  await publishTechPack(staff, orderId, {fit: 'Slim'});

  await saveTechPackDraft(staff, orderId, {fit: 'Boxy'});

  expect(await getTechPack()).toMatchObject({version: 1, content: {fit: 'Slim'}});
});

test('the database refuses to change a published version', async () => {
  await publishChest(52);

  await expect(
    server.context.database.execute(`UPDATE tech_pack_versions SET note = 'x'`),
  ).rejects.toThrow('immutable');
});

test('of two concurrent saves of one revision, one is refused', async () => {
  const responses = await Promise.all([
    saveFirstDraft({fit: 'Slim'}),
    saveFirstDraft({fit: 'Boxy'}),
  ]);

  expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
});

test('a repeated measurement is refused at its index', async () => {
  const [measurement] = buildMeasurements();

  const {body} = await saveFirstDraft({measurements: [measurement, measurement]});

  expect(body.error.fields).toMatchObject([
    {path: 'content.measurements.1.size', code: 'duplicate_value'},
  ]);
});

test('a revision that someone has since replaced cannot be published', async () => {
  const {revision} = await saveTechPackDraft(staff, orderId, {fit: 'Slim'});
  await saveTechPackDraft(staff, orderId, {fit: 'Boxy'});

  const failure = await staff.callExpectingFailure(techPackRoutes.publishTechPack, {
    params: {orderId},
    body: {revision},
  });

  expect(failure.code).toBe('tech_pack_conflict');
});

test('unchanged content makes no new version', async () => {
  await publishChest(52);

  await expect(publishChest(52)).rejects.toThrow('tech_pack_unchanged');
});

test("a cancelled order's draft is read-only", async () => {
  await staff.call(orderRoutes.cancelOrder, {params: {orderId}, body: {reason: 'Dropped'}});

  await expect(saveTechPackDraft(staff, orderId)).rejects.toThrow('thread_read_only');
});

test('publishing adds a line to the chat', async () => {
  await publishChest(52);

  const {items} = await owner.call(chatRoutes.listMessages, {params: {threadId}, query: {}});

  expect(JSON.stringify(items)).toContain('tech_pack_published');
});

test('publishing notifies the supplier', async () => {
  await publishChest(52);

  const {items} = await owner.call(notificationRoutes.listNotifications, {query: {}});

  expect(items[0]).toMatchObject({
    code: 'tech_pack_published',
    path: `/orders/${threadId}/tech-pack`,
  });
});

test('the baseline is the last acknowledged version, however many follow it', async () => {
  await publishChest(52);
  await publishChest(53);
  await acknowledgeVersion(2);
  await publishChest(54);
  await publishChest(55);

  expect(await getTechPack()).toMatchObject({version: 4, baseline: {version: 2}});
});

test('without an acknowledgement the baseline is the version that was offered', async () => {
  const order = await createOrder(staff);
  await publishChest(52, order.orderId);
  await publishChest(53, order.orderId);
  const [offeredThreadId] = await sendOffers(staff, order.orderId, [owner]);
  server.clock.advance({minutes: 1});
  await publishChest(54, order.orderId);

  expect(await getTechPack({threadId: offeredThreadId})).toMatchObject({
    version: 3,
    baseline: {version: 2},
  });
});

test('an outdated version cannot be acknowledged', async () => {
  await publishChest(52);
  await publishChest(54);

  expect(await acknowledgeVersion(1)).toMatchObject({
    status: 409,
    body: {error: {code: 'tech_pack_outdated'}},
  });
});

test('acknowledging twice writes one history entry', async () => {
  await publishChest(52);

  await Promise.all([acknowledgeVersion(1), acknowledgeVersion(1)]);

  const eventCount = await server.context.database.execute(
    `SELECT FROM order_events WHERE order_id = $1 AND type = 'tech_pack.acknowledged'`,
    [orderId],
  );
  expect(eventCount).toBe(1);
});

test('head office sees which version a supplier last acknowledged', async () => {
  await publishChest(52);
  await acknowledgeVersion(1);
  await publishChest(54);

  const status = await staff.call(techPackRoutes.getTechPackStatus, {params: {orderId}});

  expect(status.suppliers).toMatchObject([
    {businessName: owner.businessName, acknowledgement: {version: 1}},
  ]);
});

test.each([
  ['another business', () => createOwner(server)],
  ['an unassigned member', () => createMember(server, owner)],
])('%s gets 404', async (_caller, createCaller) => {
  await publishChest(52);
  const caller = await createCaller();

  expect(await caller.send(techPackRoutes.getTechPack, {params: {threadId}})).toMatchObject({
    status: 404,
  });
});

test.each(['getTechPack', 'downloadTechPack'])(
  '%s is closed to a business that lost the order',
  async routeName => {
    const winner = await createOwner(server);
    const offer = await offerOrder(staff, [owner, winner]);
    await publishChest(52, offer.orderId);
    await winner.call(offerRoutes.acceptOffer, {params: {threadId: offer.threadIds[1]}});

    const failure = await owner.callExpectingFailure(techPackRoutes[routeName], {
      params: {threadId: offer.threadIds[0]},
    });

    expect(failure.code).toBe('tech_pack_unavailable');
  },
);

test.each([
  ['a draft', saveTechPackDraft, 404],
  ['a published version', publishTechPack, 200],
])("the supplier's download of a file in %s", async (_state, storeContent, expectedStatus) => {
  const {id: fileId} = await uploadFile(staff, 'document', 'logo.ai', 'vector data');
  await storeContent(staff, orderId, {artwork: [{fileId, source: 'original'}]});

  const {status} = await owner.send(fileRoutes.downloadFile, {
    params: {fileId, variant: 'original'},
  });

  expect(status).toBe(expectedStatus);
});

test('the offline list holds only active orders with a published pack', async () => {
  await createAcceptedThread(staff, owner);
  await publishChest(52, (await offerOrder(staff, [owner])).orderId);
  await publishChest(52);

  expect(await owner.call(techPackRoutes.listActiveTechPacks)).toEqual({
    items: [{threadId, version: 1}],
  });
});

test('an order with a tech pack is found by its reference', async () => {
  await saveTechPackDraft(staff, orderId);

  const {items} = await staff.call(techPackRoutes.searchTechPacks, {query: {search: reference}});

  expect(items).toMatchObject([{orderId}]);
});
