import {profileRoutes} from '@seamlane/contract/profiles';
import {createOwner, createStaff} from '../../dev/support/accounts';
import {expect, test} from '../support/browserFixtures';
import {updateProfile, uploadPhotos} from '../support/profiles';

test('check 2: a seventh profile photo is blocked with the limit message', async ({
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  await updateProfile(owner, {photos: await uploadPhotos(owner, 6)});
  const page = await openApp(owner, '/profile/edit');

  await page.getByRole('button', {name: 'Add photos'}).click();

  await expect(page.getByText('You can have at most 6 photos.')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await owner.call(profileRoutes.getProfile)).photos).toHaveLength(6);
});

test('profile: head office finds what the owner entered by hand', async ({
  server,
  openApp,
  openOffice,
}) => {
  await createOwner(server, {businessName: 'Cedar Trims'});
  const page = await openApp(
    await createOwner(server, {businessName: 'Birch Knits'}),
    '/profile/edit',
  );
  const sheet = page.getByRole('dialog');

  await page.getByLabel('Description in English').fill('Heavyweight fleece.');
  await page.getByRole('radio', {name: '中文'}).click();
  await page.getByLabel('Description in Chinese').fill('重磅卫衣。');
  await page.getByRole('checkbox', {name: 'Hoodies and sweatshirts'}).click();
  await page.getByRole('checkbox', {name: 'Custom production'}).click();
  await page.getByLabel('MOQ').fill('1,200');
  await page.getByLabel('Dispatch time').fill('25');
  await page.getByRole('button', {name: 'Add a certificate'}).click();
  await sheet.getByLabel('Certificate name').fill('GOTS');
  await sheet.getByRole('button', {name: 'Attach a photo or PDF'}).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose files'}).click();
  await (
    await fileChooser
  ).setFiles({name: '有机证书.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4')});
  await expect(sheet.getByText('有机证书.pdf')).toBeVisible();
  await sheet.getByRole('button', {name: 'Done'}).click();
  await page.getByRole('button', {name: 'Save', exact: true}).click();
  await expect(page.getByText('MOQ 1,200 · Ships in 25 days')).toBeVisible();

  const office = await openOffice(await createStaff(server), '/suppliers');
  await expect(office.getByRole('link', {name: 'Cedar Trims'})).toBeVisible();
  await office.getByRole('searchbox').fill('hoodie');
  await expect(office.getByRole('link', {name: 'Cedar Trims'})).toBeHidden();
  await office.getByRole('link', {name: 'Birch Knits'}).click();
  await expect(office.getByText('Heavyweight fleece.')).toBeVisible();
  await expect(office.getByText('重磅卫衣。')).toBeVisible();
  await expect(office.getByRole('button', {name: '有机证书.pdf'})).toBeVisible();
});

test('profile: leaving the editor with unsaved edits asks first', async ({server, openApp}) => {
  const page = await openApp(await createOwner(server), '/profile/edit');
  await page.getByLabel('City', {exact: true}).fill('Shaoxing');

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Cancel'}).click();

  await expect(page.getByLabel('City', {exact: true})).toHaveValue('Shaoxing');
});
