import {integrationRoutes} from '@seamlane/contract/integrations';
import {createStaff} from '../../dev/support/accounts';
import {createApiClient} from '../../dev/support/apiClient';
import {expect, test} from '../support/browserFixtures';

test('api keys: a key works from its creation until it is revoked', async ({
  server,
  openOffice,
}) => {
  const page = await openOffice(await createStaff(server), '/api-keys');

  await page.getByRole('button', {name: 'Create key'}).click();
  await page.getByLabel('Name').pressSequentially('ERP\n');
  const token = await page.getByRole('textbox', {name: 'API key'}).inputValue();
  const readFeed = () => createApiClient(server.url, token).send(integrationRoutes.listEvents);
  expect((await readFeed()).status).toBe(200);

  await page.getByRole('button', {name: 'Revoke'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Revoke'}).click();
  await expect(page.getByText('No keys yet')).toBeVisible();
  expect((await readFeed()).status).toBe(401);
});
