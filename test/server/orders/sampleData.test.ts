import {ORDER_STATUSES} from '@seamlane/contract';
import {orderRoutes} from '@seamlane/contract/orders';
import {expect, test} from 'vitest';
import {loadSampleDataOnce} from '../../../dev/sampleData';
import {createStaff} from '../../../dev/support/accounts';
import {setUpTestServer} from '../../support/serverFixture';

const server = setUpTestServer();

test('the sample data has an order in every status', {timeout: 120_000}, async () => {
  await loadSampleDataOnce(server);

  const staff = await createStaff(server);
  const {items} = await staff.call(orderRoutes.listOfficeOrders, {query: {}});
  expect(new Set(items.map(order => order.status))).toEqual(new Set(ORDER_STATUSES));
});
