import {sessionRoutes} from '@seamlane/contract/sessions';
import {createOwner, createStaff, TEST_PASSWORD} from '../../dev/support/accounts';
import {expect, test} from '../support/browserFixtures';
import {waitForSocket} from '../support/pageTraffic';

async function submitSignIn(page, user) {
  await page.getByLabel('E-mail').fill(user.email);
  await page.getByLabel('Password', {exact: true}).fill(TEST_PASSWORD);
  await page.getByRole('button', {name: 'Sign in', exact: true}).click();
}

test('an app link survives sign-in', async ({server, openApp}) => {
  const page = await openApp(null, '/performance');

  await submitSignIn(page, await createOwner(server));

  await expect(page.getByRole('heading', {name: 'Performance', exact: true})).toBeVisible();
  await expect(page).toHaveURL('/performance');
});

test('Back from a linked screen leads to Orders', async ({server, openApp}) => {
  const page = await openApp(await createOwner(server), '/performance');

  await page.getByRole('button', {name: 'Back'}).click();

  await expect(page.getByRole('heading', {name: 'Orders', exact: true})).toBeVisible();
});

test('signing out from the drawer revokes the token', async ({server, openApp}) => {
  const owner = await createOwner(server);
  const page = await openApp(owner);

  await page.getByRole('button', {name: 'Open menu'}).click();
  await page.getByRole('button', {name: 'Sign out'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();

  await expect(page.getByRole('button', {name: 'Sign in', exact: true})).toBeVisible();
  await expect.poll(async () => (await owner.send(sessionRoutes.getSession)).status).toBe(401);
});

test('a revoked token returns the open app to Sign in', async ({server, openApp}) => {
  const owner = await createOwner(server);
  const page = await openApp(owner);
  await waitForSocket(page);

  await owner.call(sessionRoutes.signOut);

  await expect(page.getByRole('button', {name: 'Sign in', exact: true})).toBeVisible();
});

test('the app follows a Chinese device from the first screen', async ({openApp}) => {
  const page = await openApp(null, '/', {locale: 'zh-CN'});

  await expect(page.getByRole('button', {name: '登录', exact: true})).toBeVisible();
});

test('the header follows the connection', async ({server, openApp}) => {
  const page = await openApp(await createOwner(server));
  await expect(page.getByRole('img', {name: 'Online'})).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByRole('img', {name: 'Offline'})).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByRole('img', {name: 'Online'})).toBeVisible();
});

test('a back-office link survives sign-in', async ({server, openOffice}) => {
  const page = await openOffice(null, '/suppliers');

  await submitSignIn(page, await createStaff(server));

  await expect(page.getByRole('heading', {name: 'Suppliers'})).toBeVisible();
});
