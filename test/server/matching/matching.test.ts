import {randomUUID} from 'node:crypto';
import {addCalendarDays, getCalendarDate} from '@seamlane/contract';
import {matchingRoutes, MAX_MATCHES} from '@seamlane/contract/matching';
import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {createOwner, createStaff} from '../../../dev/support/accounts';
import {createAcceptedThread, createOrder} from '../../support/orders';
import {updateProfile, uploadCertificate} from '../../support/profiles';
import {setUpTestServer} from '../../support/serverFixture';
import {completeStepsThrough} from '../../support/steps';

const server = setUpTestServer();

/** Creates an order for 1,200 custom T-shirts due in 60 days. A unique city isolates its suppliers. */
async function setUpOrder() {
  const staff = await createStaff(server);
  const {orderId} = await createOrder(staff);
  const city = randomUUID();

  async function createSupplier(businessName, {category = 't_shirts', ...workMode} = {}) {
    const owner = await createOwner(server, {businessName, city});
    await updateProfile(owner, {
      categories: [category],
      workModes: [{kind: 'custom', moq: 1200, dispatchDays: 30, ...workMode}],
    });
    return owner;
  }

  async function listMatches() {
    const input = {params: {orderId}, query: {search: city}};
    return (await staff.call(matchingRoutes.listMatches, input)).items;
  }

  return {staff, city, createSupplier, listMatches};
}

const getName = match => match.name;

test('suppliers are ranked by category, work mode, MOQ and dispatch days', async () => {
  const {createSupplier, listMatches} = await setUpOrder();
  await createSupplier('A: other category', {category: 'socks'});
  await createSupplier('B: other work mode', {kind: 'ready_stock'});
  await createSupplier('C: high MOQ and slow', {moq: 1201, dispatchDays: 90});
  await createSupplier('D: high MOQ', {moq: 1201});
  await createSupplier('E: fits');

  expect((await listMatches()).map(getName)).toEqual([
    'E: fits',
    'D: high MOQ',
    'C: high MOQ and slow',
    'B: other work mode',
    'A: other category',
  ]);
});

test('the best match is found among more suppliers than the list holds', async () => {
  const {createSupplier, listMatches} = await setUpOrder();
  await Promise.all(range(MAX_MATCHES + 1).map(() => createSupplier('A: high MOQ', {moq: 1201})));
  await createSupplier('Z: fits');

  const matches = await listMatches();

  expect(matches).toHaveLength(MAX_MATCHES);
  expect(matches[0].name).toBe('Z: fits');
});

test('a match gives the reasons for and against', async () => {
  const {createSupplier, listMatches} = await setUpOrder();
  const owner = await createSupplier('Factory', {moq: 5000});
  const certificates = [
    await uploadCertificate(owner),
    await uploadCertificate(owner, {name: 'GOTS', expiresOn: '2020-01-01'}),
  ];
  await updateProfile(owner, {certificates});

  const [{reasons}] = await listMatches();

  expect(reasons).toMatchObject([
    {code: 'category_listed'},
    {code: 'work_mode_listed'},
    {code: 'moq_unmet', values: {moq: 5000}},
    {code: 'dispatch_in_time', values: {dispatchDays: 30}},
    {code: 'certificates_valid', values: {names: 'BSCI'}},
    {code: 'certificates_expired', values: {names: 'GOTS'}},
    {code: 'record_empty'},
  ]);
});

test('a supplier without a record ranks between a good and a poor record', async () => {
  const {staff, createSupplier, listMatches} = await setUpOrder();
  const lateOwner = await createSupplier('Late');
  await createSupplier('New');
  const punctualOwner = await createSupplier('Punctual');
  const lateThread = await createAcceptedThread(staff, lateOwner, {
    dueDate: addCalendarDays(getCalendarDate(Date.now()), 5),
  });
  const punctualThread = await createAcceptedThread(staff, punctualOwner);

  server.clock.advance({days: 10});
  await completeStepsThrough(lateOwner, lateThread.threadId);
  await completeStepsThrough(punctualOwner, punctualThread.threadId);

  expect((await listMatches()).map(getName)).toEqual(['Punctual', 'New', 'Late']);
});

test('a supplier that is not approved is not a match', async () => {
  const {city, listMatches} = await setUpOrder();

  await createOwner(server, {city, status: 'pending_review'});

  expect(await listMatches()).toEqual([]);
});
