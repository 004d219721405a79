import {addCalendarDays, getCalendarDate} from '@seamlane/contract';
import {notificationRoutes} from '@seamlane/contract/notifications';
import {beforeEach, expect, test} from 'vitest';
import {createMember, createOwner} from '../../../dev/support/accounts';
import {updateProfile, uploadCertificate} from '../../support/profiles';
import {setUpTestServer} from '../../support/serverFixture';

const server = setUpTestServer();
const TODAY = getCalendarDate(Date.now());

beforeEach(() => server.clock.setTime(`${TODAY}T10:00+08:00`));

async function createCertifiedOwner(remainingDays) {
  const owner = await createOwner(server, {timeZone: 'Asia/Shanghai'});
  const certificate = await uploadCertificate(owner, {
    expiresOn: addCalendarDays(TODAY, remainingDays),
  });
  await updateProfile(owner, {certificates: [certificate]});
  return {owner, certificate};
}

async function listNotificationsAfterJob(user) {
  await server.runJob('notify_expiring_certificates');
  const {items} = await user.call(notificationRoutes.listNotifications, {query: {}});
  return items;
}

test('the owner is notified 30 days before a certificate expires', async () => {
  const {owner, certificate} = await createCertifiedOwner(30);

  expect(await listNotificationsAfterJob(owner)).toMatchObject([
    {
      code: 'certificate_expiring',
      values: {name: 'BSCI', expiresOn: certificate.expiresOn},
      path: '/profile',
    },
  ]);
});

test('nobody is notified 31 days before', async () => {
  const {owner} = await createCertifiedOwner(31);

  expect(await listNotificationsAfterJob(owner)).toEqual([]);
});

test('nobody is notified during the local night', async () => {
  server.clock.setTime(`${TODAY}T00:10+08:00`);
  const {owner} = await createCertifiedOwner(30);

  expect(await listNotificationsAfterJob(owner)).toEqual([]);
});

test('members are not notified', async () => {
  const {owner} = await createCertifiedOwner(30);

  expect(await listNotificationsAfterJob(await createMember(server, owner))).toEqual([]);
});

test('saving the profile again does not repeat the notification', async () => {
  const {owner, certificate} = await createCertifiedOwner(30);
  await server.runJob('notify_expiring_certificates');

  await updateProfile(owner, {certificates: [certificate]});

  expect(await listNotificationsAfterJob(owner)).toHaveLength(1);
});
