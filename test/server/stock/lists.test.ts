import {stockRoutes} from '@seamlane/contract/stock';
import {beforeAll, describe, expect, test} from 'vitest';
import {createOwner, createStaff} from '../../../dev/support/accounts';
import {setUpTestServer} from '../../support/serverFixture';
import {buildVariants, createActiveHold, createStockItem} from '../../support/stock';

const server = setUpTestServer();
let owner;
let staff;

beforeAll(async () => {
  owner = await createOwner(server);
  staff = await createStaff(server);
  server.clock.advance({days: -8});
  await createStockItem(owner, {styleNumber: 'a-stale', name: '加绒卫衣', category: 'hoodies'});
  server.clock.reset();
  const heldItem = await createStockItem(owner, {styleNumber: 'B-held', name: '100% cotton tee'});
  await createActiveHold(staff, owner, heldItem, 30);
  await createStockItem(owner, {styleNumber: 'c-out', variants: buildVariants({M: 0})});
  const archivedItem = await createStockItem(owner, {styleNumber: 'd-archived'});
  await owner.call(stockRoutes.archiveStockItem, {params: {itemId: archivedItem.id}});
  await createStockItem(await createOwner(server), {styleNumber: 'e-rival'});
  await createStockItem(await createOwner(server, {status: 'pending_review'}), {
    styleNumber: 'f-unapproved',
  });
});

const listStyleNumbers = page => page.items.map(item => item.styleNumber);

describe("a supplier's list", () => {
  test.each([
    [{filter: 'all'}, ['a-stale', 'B-held', 'c-out']],
    [{filter: 'stale'}, ['a-stale']],
    [{filter: 'held'}, ['B-held']],
    [{filter: 'out'}, ['c-out']],
    [{filter: 'archived'}, ['d-archived']],
    [{search: '卫衣'}, ['a-stale']],
    [{search: 'ｂ－ＨＥＬＤ'}, ['B-held']],
    [{search: 'navy cotton'}, ['B-held']],
    [{search: '%'}, ['B-held']],
  ])('%j matches %j', async (query, expectedStyleNumbers) => {
    const page = await owner.call(stockRoutes.listStockItems, {query});

    expect(listStyleNumbers(page)).toEqual(expectedStyleNumbers);
  });

  test('continues from its cursor', async () => {
    const {nextCursor} = await owner.call(stockRoutes.listStockItems, {query: {limit: 2}});

    const page = await owner.call(stockRoutes.listStockItems, {
      query: {limit: 2, cursor: nextCursor},
    });

    expect(page).toMatchObject({items: [{styleNumber: 'c-out'}], nextCursor: null});
  });

  test('counts the items of each filter', async () => {
    const {itemCounts} = await owner.call(stockRoutes.getStockSummary);

    expect(itemCounts).toEqual({all: 3, stale: 1, held: 1, out: 1, archived: 1});
  });
});

describe("head office's search", () => {
  test.each([
    [{}, ['a-stale', 'B-held', 'c-out', 'e-rival']],
    [{search: 'tee rival'}, ['e-rival']],
    [{category: 'hoodies'}, ['a-stale']],
    [{minAvailable: 71}, ['a-stale', 'e-rival']],
  ])('%j matches %j', async (query, expectedStyleNumbers) => {
    const page = await staff.call(stockRoutes.searchOfficeStock, {query});

    expect(listStyleNumbers(page)).toEqual(expectedStyleNumbers);
  });

  test('narrows to one supplier', async () => {
    const page = await staff.call(stockRoutes.searchOfficeStock, {
      query: {businessId: owner.businessId},
    });

    expect(listStyleNumbers(page)).toEqual(['a-stale', 'B-held', 'c-out']);
  });
});
