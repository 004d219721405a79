import {fileRoutes} from '@seamlane/contract/files';
import {stockRoutes} from '@seamlane/contract/stock';
import {beforeEach, describe, expect, test} from 'vitest';
import {createMember, createOwner} from '../../../dev/support/accounts';
import {setUpTestServer} from '../../support/serverFixture';
import {
  buildVariants,
  createStockItem,
  getStockItem,
  listHistory,
  listQuantities,
  recountFirstVariant,
} from '../../support/stock';
import {uploadPhoto} from '../../support/uploads';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

function sendNewItem(overrides) {
  return owner.send(stockRoutes.createStockItem, {
    body: {styleNumber: 'A1', variants: buildVariants({M: 1}), ...overrides},
  });
}

function sendUpdate(item, variantChanges, user = owner) {
  return user.send(stockRoutes.updateStockItem, {
    params: {itemId: item.id},
    body: {
      styleNumber: item.styleNumber,
      name: 'Renamed',
      variantChanges: variantChanges.map(change => ({colour: 'Navy', ...change})),
    },
  });
}

describe('creating an item', () => {
  test('needs only a style number and a quantity', async () => {
    const {body} = await sendNewItem({
      styleNumber: '007',
      variants: [{colour: '', size: '', qty: '１,２００'}],
    });

    expect(body).toMatchObject({
      styleNumber: '007',
      category: null,
      onHand: 1200,
      available: 1200,
      isStale: false,
    });
  });

  test('refuses an item without a quantity', async () => {
    const {body} = await sendNewItem({variants: []});

    expect(body.error.code).toBe('stock_quantity_required');
  });

  test('refuses a style number that differs only in letter case', async () => {
    await sendNewItem({styleNumber: 'ab-1'});

    const {body} = await sendNewItem({styleNumber: 'AB-1'});

    expect(body.error.fields).toMatchObject([{path: 'styleNumber', code: 'style_number_taken'}]);
  });

  test('refuses price tiers whose minimums do not strictly increase', async () => {
    const {body} = await sendNewItem({
      priceTiers: [
        {minQty: 100, unitPrice: '4.20'},
        {minQty: 100, unitPrice: '3.90'},
      ],
    });

    expect(body.error.fields).toMatchObject([
      {path: 'priceTiers.1.minQty', code: 'price_tiers_not_increasing'},
    ]);
  });

  test('refuses a repeated variant', async () => {
    const {body} = await sendNewItem({variants: buildVariants({M: 1, m: 2})});

    expect(body.error.fields).toMatchObject([{path: 'variants.1', code: 'duplicate_value'}]);
  });

  test('treats a Turkish dotted capital I as a difference of letter case', async () => {
    const variants = ['İndigo', 'indigo'].map(colour => ({colour, size: '', qty: 1}));

    const {body} = await sendNewItem({variants});

    expect(body.error.fields).toMatchObject([{code: 'duplicate_value'}]);
  });

  test('opens its photos to the team', async () => {
    const photo = await uploadPhoto(owner);
    await createStockItem(owner, {photoFileIds: [photo.id]});
    const member = await createMember(server, owner);

    const {status} = await member.send(fileRoutes.downloadFile, {
      params: {fileId: photo.id, variant: 'thumbnail'},
    });

    expect(status).toBe(200);
  });
});

describe('saving the editor', () => {
  let item;

  beforeEach(async () => {
    item = await createStockItem(owner, {variants: buildVariants({S: 50, M: 60})});
  });

  test('keeps a recount of a variant that the editor did not change', async () => {
    await recountFirstVariant(owner, item, 20);

    await sendUpdate(item, [
      {size: 'S', previousQty: 50, qty: 50},
      {size: 'M', previousQty: 60, qty: 65},
    ]);

    expect(await listQuantities(owner, item)).toEqual([20, 65]);
  });

  test.each([80, null])('refuses to replace a recounted quantity with %s', async qty => {
    await recountFirstVariant(owner, item, 20);

    const {body} = await sendUpdate(item, [{size: 'S', previousQty: 50, qty}]);

    expect(body.error).toMatchObject({
      code: 'variant_recounted',
      values: {variant: 'Navy / S', qty: 20},
    });
    expect(await getStockItem(owner, item)).toMatchObject({name: item.name, onHand: 80});
  });

  test('accounts for added and removed variants in the ledger', async () => {
    const {body} = await sendUpdate(item, [
      {size: 'S', previousQty: 50, qty: null},
      {size: 'L', previousQty: null, qty: 5},
    ]);

    expect(body.sizes).toEqual(['L', 'M']);
    expect((await listHistory(owner, item))[0]).toMatchObject({
      onHandBefore: 110,
      onHandAfter: 65,
      changes: [
        {size: 'S', before: 50, after: 0},
        {size: 'L', before: 0, after: 5},
      ],
    });
  });

  test('does not renew the confirmation date when no quantity changed', async () => {
    server.clock.advance({days: 8});

    const {body} = await sendUpdate(item, []);

    expect(body).toMatchObject({name: 'Renamed', isStale: true});
  });

  test('is forbidden to a member', async () => {
    const {status} = await sendUpdate(item, [], await createMember(server, owner));

    expect(status).toBe(403);
  });

  test('answers 404 to another business', async () => {
    const {status} = await sendUpdate(item, [], await createOwner(server));

    expect(status).toBe(404);
  });
});

describe('counting', () => {
  test('a recount records before, after, who and how', async () => {
    const item = await createStockItem(owner);

    await recountFirstVariant(owner, item, 70);

    expect((await listHistory(owner, item))[0]).toMatchObject({
      reason: 'recount',
      actorName: owner.name,
      onHandBefore: 100,
      onHandAfter: 70,
    });
  });

  test('concurrent recounts leave an unbroken ledger', async () => {
    const item = await createStockItem(owner);

    await Promise.all([1, 2, 3, 4, 5, 6].map(qty => recountFirstVariant(owner, item, qty)));

    const history = await listHistory(owner, item);
    const {onHand} = await getStockItem(owner, item);
    expect([onHand, ...history.map(entry => entry.onHandBefore)]).toEqual([
      ...history.map(entry => entry.onHandAfter),
      0,
    ]);
  });

  test('confirming all stale items leaves the fresh ones alone', async () => {
    const staleItem = await createStockItem(owner);
    server.clock.advance({days: 8});
    await createStockItem(owner);

    const result = await owner.call(stockRoutes.confirmStockItems, {body: {itemIds: 'stale'}});

    expect(result).toEqual({confirmedCount: 1});
    expect(await getStockItem(owner, staleItem)).toMatchObject({isStale: false, onHand: 100});
  });

  test('a confirmation writes a ledger row for each item', async () => {
    const items = [await createStockItem(owner), await createStockItem(owner)];
    const member = await createMember(server, owner);

    await member.call(stockRoutes.confirmStockItems, {body: {itemIds: items.map(item => item.id)}});

    for (const item of items) {
      expect((await listHistory(owner, item))[0]).toMatchObject({
        reason: 'confirmation',
        actorName: member.name,
        onHandAfter: 100,
      });
    }
  });

  test("a confirmation skips another business's item", async () => {
    const rivalItem = await createStockItem(await createOwner(server));

    const result = await owner.call(stockRoutes.confirmStockItems, {
      body: {itemIds: [rivalItem.id]},
    });

    expect(result).toEqual({confirmedCount: 0});
  });
});

test.each(['getStockItem', 'listStockHistory', 'archiveStockItem', 'restoreStockItem'])(
  '%s answers 404 to another business',
  async routeName => {
    const rivalItem = await createStockItem(await createOwner(server));

    const {status} = await owner.send(stockRoutes[routeName], {params: {itemId: rivalItem.id}});

    expect(status).toBe(404);
  },
);
