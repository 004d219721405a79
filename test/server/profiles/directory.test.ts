import {profileRoutes} from '@seamlane/contract/profiles';
import {beforeAll, expect, test} from 'vitest';
import {createOwner, createStaff} from '../../../dev/support/accounts';
import {updateProfile, uploadCertificate} from '../../support/profiles';
import {setUpTestServer} from '../../support/serverFixture';

const server = setUpTestServer();
let staff;
let owner;

beforeAll(async () => {
  staff = await createStaff(server);
  owner = await createOwner(server, {businessName: 'birch Knits', city: 'Dongguan'});
  await createOwner(server, {businessName: 'Cedar Trims'});
  await createOwner(server, {businessName: 'Alder Denim'});
  await createOwner(server, {businessName: 'Pending Mill', status: 'pending_review'});
  await updateProfile(owner, {
    description: {en: '100% organic fleece', zh: '有机棉抓绒'},
    categories: ['hoodies'],
    services: ['embroidery'],
    qualityLevel: 'premium',
    workModes: [{kind: 'custom', moq: 300, dispatchDays: 25}],
    sites: [{name: 'Plant 2', city: 'Ganzhou'}],
    certificates: [await uploadCertificate(owner, {name: 'GOTS'})],
  });
});

async function listNames(query) {
  const {items} = await staff.call(profileRoutes.listSuppliers, {query});
  return items.map(supplier => supplier.name);
}

test('the directory lists approved suppliers in case-insensitive name order', async () => {
  expect(await listNames({})).toEqual(['Alder Denim', 'birch Knits', 'Cedar Trims']);
});

test('the next page starts after the cursor', async () => {
  const {nextCursor} = await staff.call(profileRoutes.listSuppliers, {query: {limit: 2}});

  expect(await listNames({cursor: nextCursor})).toEqual(['Cedar Trims']);
});

test.each(['BIRCH', 'dongguan', 'Ganzhou', 'gots', 'fleece', '抓绒', 'hoodie', '绣花', '%'])(
  'a search for %s finds the one supplier that has it',
  async search => {
    expect(await listNames({search})).toEqual(['birch Knits']);
  },
);

test.each([
  {category: 'hoodies'},
  {service: 'embroidery'},
  {workMode: 'custom'},
  {qualityLevel: 'premium'},
])('the filter %o keeps the one supplier that has it', async filter => {
  expect(await listNames(filter)).toEqual(['birch Knits']);
});

test('the status filter lists businesses under review', async () => {
  expect(await listNames({status: 'pending_review'})).toEqual(['Pending Mill']);
});

test('a supplier comes with its owner and profile', async () => {
  const supplier = await staff.call(profileRoutes.getSupplier, {
    params: {businessId: owner.businessId},
  });

  expect(supplier.owner).toEqual({name: owner.name, email: owner.email});
  expect(supplier.profile).toEqual(await owner.call(profileRoutes.getProfile));
});

test('a business that has not applied is not found', async () => {
  const {businessId} = await createOwner(server, {status: 'draft'});

  const failure = await staff.callExpectingFailure(profileRoutes.getSupplier, {
    params: {businessId},
  });

  expect(failure.status).toBe(404);
});
