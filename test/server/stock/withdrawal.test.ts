import {stockRoutes} from '@seamlane/contract/stock';
import {beforeEach, expect, test} from 'vitest';
import {createOwner, createStaff} from '../../../dev/support/accounts';
import {runTransaction} from '../../../server/src/platform/context';
import {withdrawBusinessStock} from '../../../server/src/stock/archiveService';
import {setUpTestServer} from '../../support/serverFixture';
import {
  createActiveHold,
  createStockItem,
  getStockItem,
  requestCheck,
  sendAnswer,
} from '../../support/stock';
import {uploadPhoto} from '../../support/uploads';

const server = setUpTestServer();
let owner;
let item;
let params;

beforeEach(async () => {
  owner = await createOwner(server);
  item = await createStockItem(owner);
  params = {itemId: item.id};
});

test('a restored item has the quantities that it was archived with', async () => {
  await owner.call(stockRoutes.archiveStockItem, {params});

  await owner.call(stockRoutes.restoreStockItem, {params});

  expect(await getStockItem(owner, item)).toEqual(item);
});

test('an item cannot be restored once its style number is reused', async () => {
  await owner.call(stockRoutes.archiveStockItem, {params});
  await createStockItem(owner, {styleNumber: item.styleNumber});

  const error = await owner.callExpectingFailure(stockRoutes.restoreStockItem, {params});

  expect(error.code).toBe('style_number_taken');
});

test('archiving expires the open requests', async () => {
  const check = await requestCheck(await createStaff(server), item);

  await owner.call(stockRoutes.archiveStockItem, {params});

  const {body} = await sendAnswer(owner, check, {answer: 'same'});
  expect(body.error.code).toBe('stock_request_expired');
});

test('a held item cannot be archived', async () => {
  await createActiveHold(await createStaff(server), owner, item, 5);

  const error = await owner.callExpectingFailure(stockRoutes.archiveStockItem, {params});

  expect(error.code).toBe('item_held');
});

test("withdrawing a business's stock archives it without holds or photos", async () => {
  const photo = await uploadPhoto(owner);
  const heldItem = await createStockItem(owner, {photoFileIds: [photo.id]});
  await createActiveHold(await createStaff(server), owner, heldItem, 5);

  await runTransaction(server.context, transaction =>
    withdrawBusinessStock(transaction, owner.businessId),
  );

  expect(await getStockItem(owner, heldItem)).toMatchObject({
    isArchived: true,
    held: 0,
    photos: [],
  });
});
