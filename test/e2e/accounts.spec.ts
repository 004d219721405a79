import {accountRoutes} from '@seamlane/contract/accounts';
import {sessionRoutes} from '@seamlane/contract/sessions';
import {createMember, createOwner, createStaff, TEST_PASSWORD} from '../../dev/support/accounts';
import {expect, test} from '../support/browserFixtures';
import {receiveCode} from '../support/codes';
import {setPasswordInOffice} from '../support/onboarding';
import {waitForSocket} from '../support/pageTraffic';

async function confirmDeletion(page) {
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByLabel('Current password').fill(TEST_PASSWORD);
  await page.getByRole('button', {name: 'Delete for good'}).click();
}

test('a forgotten password is reset with a mailed code', async ({server, openApp}) => {
  const {email} = await createOwner(server);
  const page = await openApp(null);
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', {name: 'Forgot password?'}).click();

  const code = await receiveCode(server, email, () =>
    page.getByRole('button', {name: 'Send code'}).click(),
  );
  await page.getByLabel('Code', {exact: true}).fill(code);
  await page.getByLabel('New password').fill('another-password');
  await page.getByRole('button', {name: 'Save and sign in'}).click();

  await expect(page.getByRole('heading', {name: 'Orders', exact: true})).toBeVisible();
});

test('the language chosen in Settings is saved on the server', async ({server, openApp}) => {
  const owner = await createOwner(server);
  const page = await openApp(owner, '/settings');

  await page.getByRole('button', {name: 'Language'}).click();
  await page.getByRole('radio', {name: '中文'}).click();

  await expect(page.getByRole('heading', {name: '设置', exact: true})).toBeVisible();
  await expect
    .poll(() => owner.call(sessionRoutes.getSession))
    .toMatchObject({user: {language: 'zh'}});
});

test('an owner hands the business to a member and deletes their account', async ({
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const memberPage = await openApp(await createMember(server, owner, {name: 'Leo Huang'}));
  const page = await openApp(owner, '/settings');

  await page.getByRole('button', {name: 'Delete account'}).click();
  await page.getByRole('radio', {name: 'Hand it to Leo Huang'}).click();
  await confirmDeletion(page);

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Sign in', exact: true})).toBeVisible();
  await expect(memberPage.getByRole('tab', {name: 'Team'})).toBeVisible();
});

test('a deletion is confirmed when the session ends before its response arrives', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createMember(server, await createOwner(server)), '/settings');
  await waitForSocket(page);
  await page.route(`**${accountRoutes.deleteAccount.path}`, async route => {
    const response = await route.fetch();
    await page.getByRole('button', {name: 'Sign in', exact: true}).waitFor();
    await route.fulfill({response});
  });

  await page.getByRole('button', {name: 'Delete account'}).click();
  await confirmDeletion(page);

  await expect(page.getByText('Your account was deleted')).toBeVisible();
});

test('an invited colleague sets a password and enters the back office', async ({
  server,
  openOffice,
}) => {
  const email = 'sam@seamlane.example';
  const inviterPage = await openOffice(await createStaff(server), '/staff');
  await inviterPage.getByRole('button', {name: 'Invite staff'}).click();
  await inviterPage.getByLabel('Name').fill('Sam Ortiz');
  await inviterPage.getByLabel('E-mail').fill(email);
  await inviterPage.getByRole('button', {name: 'Send invitation'}).click();
  const [, invitationPath] = (await server.waitForMail(email)).text.match(/\/office(\S+)/);

  const page = await openOffice(null, invitationPath);
  await setPasswordInOffice(page, server, email);

  await expect(page.getByRole('button', {name: 'Sam Ortiz'})).toBeVisible();
});
