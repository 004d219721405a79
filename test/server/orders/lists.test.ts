import {addCalendarDays} from '@seamlane/contract';
import {orderRoutes} from '@seamlane/contract/orders';
import {zipObject} from 'es-toolkit';
import ExcelJS from 'exceljs';
import {beforeAll, describe, expect, test} from 'vitest';
import {createMember, createOwner, createStaff} from '../../../dev/support/accounts';
import {buildOrderFields, createAcceptedThread, offerOrder} from '../../support/orders';
import {setUpTestServer} from '../../support/serverFixture';

const FIRST_DUE_DATE = buildOrderFields().dueDate;

const server = setUpTestServer();
let staff;
let colleague;
let owner;

beforeAll(async () => {
  staff = await createStaff(server);
  colleague = await createStaff(server);
  owner = await createOwner(server, {businessName: 'Harbour Loop'});
  const dueDate = addCalendarDays(FIRST_DUE_DATE, 5);
  await offerOrder(staff, [owner], {title: '100% wool', quantity: 300, dueDate});
  await offerOrder(staff, [owner], {
    title: '织唛',
    quantity: 200_000,
    targetPrice: '3.50',
    priceBasis: 1000,
    dueDate: FIRST_DUE_DATE,
  });
  await offerOrder(staff, [owner], {title: 'Tote', kind: 'catalog', quantity: 300, dueDate});
  const {orderId} = await createAcceptedThread(staff, owner, {
    title: 'Cap',
    category: 'headwear',
    quantity: 50,
    dueDate,
  });
  await staff.call(orderRoutes.setStaffOwner, {
    params: {orderId},
    body: {staffOwnerId: colleague.userId},
  });
});

/** Follows the cursor one row at a time. */
async function listTitles(user, route, query) {
  const {items, nextCursor} = await user.call(route, {query: {...query, limit: 1}});
  const laterTitles = nextCursor
    ? await listTitles(user, route, {...query, cursor: nextCursor})
    : [];
  return [...items.map(item => item.title), ...laterTitles];
}

describe("a supplier's list", () => {
  test.each([
    [{section: 'offered'}, ['Tote', '织唛', '100% wool']],
    [{section: 'active'}, ['Cap']],
    [{section: 'closed'}, []],
    [{search: '唛'}, ['织唛']],
    [{search: '%'}, ['100% wool']],
    [{search: 'sl-1003'}, ['Tote']],
  ])('%j gives %j', async (query, expectedTitles) => {
    expect(await listTitles(owner, orderRoutes.listThreads, query)).toEqual(expectedTitles);
  });

  test('counts each section', async () => {
    expect(await owner.call(orderRoutes.countThreads, {query: {}})).toEqual({
      offered: 3,
      active: 1,
      closed: 0,
    });
  });

  test('is empty for a member without assignments', async () => {
    const member = await createMember(server, owner);

    expect(await listTitles(member, orderRoutes.listThreads, {})).toEqual([]);
  });
});

describe("head office's list", () => {
  test.each([
    [{}, ['Cap', 'Tote', '织唛', '100% wool']],
    [{sort: 'dueDate', direction: 'asc'}, ['织唛', '100% wool', 'Tote', 'Cap']],
    [{sort: 'quantity', direction: 'desc'}, ['织唛', 'Tote', '100% wool', 'Cap']],
    [{status: 'accepted'}, ['Cap']],
    [{kind: 'catalog'}, ['Tote']],
    [{category: 'headwear'}, ['Cap']],
    [{search: 'WOOL'}, ['100% wool']],
    [{search: 'harbour'}, ['Cap']],
    [{mine: true}, ['Cap']],
  ])('%j gives %j', async (query, expectedTitles) => {
    expect(await listTitles(colleague, orderRoutes.listOfficeOrders, query)).toEqual(
      expectedTitles,
    );
  });

  test('refuses the cursor of another sort order', async () => {
    const {nextCursor} = await staff.call(orderRoutes.listOfficeOrders, {query: {limit: 1}});

    const failure = await staff.callExpectingFailure(orderRoutes.listOfficeOrders, {
      query: {sort: 'dueDate', cursor: nextCursor},
    });

    expect(failure.fields).toMatchObject([{path: 'cursor'}]);
  });

  test('exports the matching orders with typed cells', async () => {
    const content = await staff.call(orderRoutes.exportOrders, {
      query: {search: '织唛', language: 'zh'},
    });

    const [sheet] = (await new ExcelJS.Workbook().xlsx.load(content)).worksheets;
    expect(sheet.rowCount).toBe(2);
    expect(zipObject(sheet.getRow(1).values, sheet.getRow(2).values)).toMatchObject({
      名称: '织唛',
      状态: '待接单',
      数量: 200_000,
      交货期: new Date(FIRST_DUE_DATE),
      目标总额: 700,
    });
  });
});
