import {readFile} from 'node:fs/promises';
import {techPackRoutes} from '@seamlane/contract/tech-packs';
import sharp from 'sharp';
import {createOwner, createStaff} from '../../dev/support/accounts';
import {expect, test} from '../support/browserFixtures';
import {createAcceptedThread, createOrder} from '../support/orders';
import {readPdfPages} from '../support/readPdf';
import {publishTechPack, saveTechPackDraft} from '../support/techPacks';
import {createImage, uploadFile} from '../support/uploads';

async function createActiveOrder(server) {
  const staff = await createStaff(server);
  const owner = await createOwner(server);
  return {staff, owner, ...(await createAcceptedThread(staff, owner))};
}

async function uploadLogo(staff, colour, placement) {
  const file = await uploadFile(
    staff,
    'document',
    'logo.png',
    await createImage(300, 200, colour).png().toBuffer(),
  );
  return {fileId: file.id, method: 'embroidery', placement, widthMm: 60};
}

async function getDominantChannel({data}) {
  const {dominant} = await sharp(data).stats();
  return Object.keys(dominant).find(channel => dominant[channel] > 200);
}

async function saveAndReadDraft(page, staff, orderId, buttonName = 'Save draft') {
  await page.getByRole('button', {name: buttonName}).click();
  await expect(page.getByText('Draft saved.')).toBeVisible();
  const {content} = await staff.call(techPackRoutes.getTechPackDraft, {params: {orderId}});
  return content;
}

test('check 9: Download PDF gives a PDF with the measurements and logos', async ({
  server,
  openApp,
}) => {
  const {staff, owner, orderId, threadId} = await createActiveOrder(server);
  const logos = [
    await uploadLogo(staff, 'red', 'Left chest'),
    await uploadLogo(staff, 'blue', 'Centre back'),
  ];
  await publishTechPack(staff, orderId, {logos});
  const page = await openApp(owner, `/orders/${threadId}/tech-pack`);

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', {name: 'Download PDF'}).click();
  const download = await downloadEvent;

  const [{text, images}] = await readPdfPages(await readFile(await download.path()));
  expect(text).toContain('Point Tol. S M L Chest ±1 50 52 56 Body length ±1 70 72 74');
  expect(text).toContain('Left chest Embroidery 60 mm wide');
  expect(await Promise.all(images.map(getDominantChannel))).toEqual(['r', 'b']);
});

test('tech pack change: a published change is marked until the supplier acknowledges it', async ({
  server,
  openApp,
  openOffice,
}) => {
  const {staff, owner, orderId, threadId} = await createActiveOrder(server);
  await publishTechPack(staff, orderId);
  const app = await openApp(owner, `/orders/${threadId}/tech-pack`);
  await app.getByRole('button', {name: 'Acknowledge version 1'}).click();
  const office = await openOffice(staff, `/orders/${orderId}/tech-pack`);

  await office.getByLabel('Chest, M').fill('54');
  await office.getByRole('button', {name: 'Review and publish'}).click();
  await expect(office.getByRole('dialog').getByText('Chest, M: 52 → 54')).toBeVisible();
  await office.getByRole('button', {name: 'Publish', exact: true}).click();

  await expect(office.getByText('Not acknowledged')).toBeVisible();
  await expect(app.getByText('Chest, M: 52 → 54')).toBeVisible();

  await app.getByRole('button', {name: 'Acknowledge version 2'}).click();

  await expect(app.getByText('Chest, M: 52 → 54')).toBeHidden();
  await expect(office.getByText('Acknowledged', {exact: true})).toBeVisible();
});

test('a table pasted from Excel saves once its marked cell is fixed', async ({
  server,
  openOffice,
}) => {
  const {staff, orderId} = await createActiveOrder(server);
  const page = await openOffice(staff, `/orders/${orderId}/tech-pack`);

  await page.getByRole('button', {name: 'Paste from Excel'}).click();
  await page.getByLabel('Copied cells').fill('Point\tTol\tS\tM\nChest\t+/- 1/4\t21½\t2-Jan\n');
  await page.getByRole('button', {name: 'Use this table'}).click();
  await expect(page.getByLabel('Chest, M')).toHaveAttribute('aria-invalid', 'true');
  await page.getByLabel('Chest, M').fill('22 1/2');

  const {measurements} = await saveAndReadDraft(page, staff, orderId);
  expect(measurements).toEqual([
    {point: 'Chest', size: 'S', valueCm: 54.61, tolCm: 0.635},
    {point: 'Chest', size: 'M', valueCm: 57.15, tolCm: 0.635},
  ]);
});

test("the second of two editors reviews the first one's changes and keeps their own", async ({
  server,
  openOffice,
}) => {
  const {staff, orderId} = await createActiveOrder(server);
  const colleague = await createStaff(server, {name: 'Priya'});
  await saveTechPackDraft(staff, orderId);
  const page = await openOffice(staff, `/orders/${orderId}/tech-pack`);
  await page.getByRole('textbox', {name: 'Fit'}).fill('Slim fit');

  await saveTechPackDraft(colleague, orderId, {fit: 'Boxy fit', construction: 'Flatlock seams'});
  await page.getByRole('button', {name: 'Save draft'}).click();
  await expect(page.getByRole('dialog', {name: 'Priya saved first'})).toContainText(
    'New: Boxy fit',
  );
  await page.getByRole('radio', {name: 'Keep mine'}).check();

  expect(await saveAndReadDraft(page, staff, orderId, 'Merge and save')).toMatchObject({
    fit: 'Slim fit',
    construction: 'Flatlock seams',
  });
});

test("a tech pack can start from another order's", async ({server, openOffice}) => {
  const {staff, orderId} = await createActiveOrder(server);
  const source = await createOrder(staff, {title: 'Last winter hoodie'});
  const {content} = await saveTechPackDraft(staff, source.orderId, {
    trims: [{name: 'Drawcord'}],
    logos: [await uploadLogo(staff, 'red', 'Left chest')],
  });
  const page = await openOffice(staff, `/orders/${orderId}/tech-pack`);

  await page.getByRole('button', {name: 'Start from another order'}).click();
  await page.getByRole('radio', {name: 'Last winter hoodie'}).check();
  await page.getByRole('button', {name: 'Use its tech pack'}).click();

  expect(await saveAndReadDraft(page, staff, orderId)).toEqual(content);
});

test('an uploaded logo is saved with its placement and size', async ({server, openOffice}) => {
  const {staff, orderId} = await createActiveOrder(server);
  const page = await openOffice(staff, `/orders/${orderId}/tech-pack`);
  const branding = page.getByRole('region', {name: 'Branding'});

  await branding.locator('input[type=file]').setInputFiles({
    name: '商标.png',
    mimeType: 'image/png',
    buffer: await createImage().png().toBuffer(),
  });
  await branding.getByLabel('Placement').fill('Left chest');
  await branding.getByLabel('Width (mm)').fill('６０');

  const {logos} = await saveAndReadDraft(page, staff, orderId);
  expect(logos).toMatchObject([
    {placement: 'Left chest', widthMm: 60, heightMm: null, file: {name: '商标.png'}},
  ]);
});

test('Discard brings back a removed point', async ({server, openOffice}) => {
  const {staff, orderId} = await createActiveOrder(server);
  await saveTechPackDraft(staff, orderId);
  const page = await openOffice(staff, `/orders/${orderId}/tech-pack`);
  await page.getByRole('button', {name: 'Remove row 1'}).click();

  await page.getByRole('button', {name: 'Discard'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Discard'}).click();

  await expect(page.getByLabel('Chest, M')).toHaveValue('52');
});
