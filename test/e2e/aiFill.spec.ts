import {profileRoutes} from '@seamlane/contract/profiles';
import {createOwner} from '../../dev/support/accounts';
import {READING_TIMEOUT_MS} from '../support/aiDrafts';
import {expect, test} from '../support/browserFixtures';
import {
  BROCHURE_LINES,
  createDocumentPhoto,
  createTextPdf,
  LICENCE_LINES,
} from '../support/documents';

function pressButton(scope, name) {
  return scope.getByRole('button', {name, exact: true}).click();
}

test('ai fill: a photographed licence and a brochure become a saved profile', async ({
  server,
  openApp,
}) => {
  test.setTimeout(READING_TIMEOUT_MS);
  const owner = await createOwner(server, {businessName: 'Hexu', city: 'Ningbo'});
  const page = await openApp(owner, '/profile');
  const getProposal = name => page.getByRole('group', {name, exact: true});

  await pressButton(page, 'Fill with AI');
  await page.getByRole('button', {name: 'Choose documents or photos'}).click();
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose files');
  await (
    await fileChooser
  ).setFiles([
    {
      name: '营业执照.jpg',
      mimeType: 'image/jpeg',
      buffer: await createDocumentPhoto(LICENCE_LINES, 3),
    },
    {
      name: '宣传册.pdf',
      mimeType: 'application/pdf',
      buffer: await createTextPdf([BROCHURE_LINES]),
    },
  ]);
  await expect(page.getByText('宣传册.pdf')).toBeVisible();
  await pressButton(page, 'Read documents');
  await expect(page.getByText('Reading your documents')).toBeVisible();
  await page.reload();

  await expect(getProposal('Legal name')).toContainText('营业执照.jpg', {
    timeout: READING_TIMEOUT_MS,
  });
  for (const name of ['Legal name', 'City', 'Product categories', 'Custom production']) {
    await pressButton(getProposal(name), 'Accept');
  }
  await pressButton(getProposal('Services'), 'Reject');
  await pressButton(getProposal('Ready stock'), 'Edit');
  await page.getByLabel('Dispatch time').fill('3');
  await pressButton(page.getByRole('dialog'), 'Accept');
  await pressButton(page, 'Save 5 to profile');
  await pressButton(page.getByRole('dialog'), 'Save');

  await expect(page).toHaveURL('/profile');
  await expect(page.getByText('MOQ 300 · Ships in 25 days')).toBeVisible();
  expect(await owner.call(profileRoutes.getProfile)).toMatchObject({
    legalName: '嘉兴禾序制衣有限公司',
    city: '嘉兴',
    categories: ['t_shirts', 'hoodies'],
    services: [],
    certificates: [],
    workModes: [
      {kind: 'custom', moq: 300, dispatchDays: 25},
      {kind: 'ready_stock', moq: 50, dispatchDays: 3},
    ],
  });
});
