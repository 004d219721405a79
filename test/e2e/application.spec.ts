import {applicationRoutes} from '@seamlane/contract/applications';
import {createApplicant, createStaff} from '../../dev/support/accounts';
import {buildApplicationInput} from '../../dev/support/applications';
import {expect, test} from '../support/browserFixtures';
import {approveInOffice, signAgreementInApp, signUpAndApply} from '../support/onboarding';

const BUSINESS_NAME = 'Tidewater Knits';

async function openPendingApp(server, openApp) {
  const owner = await createApplicant(server);
  const {business} = await owner.call(applicationRoutes.submitApplication, {
    body: buildApplicationInput({name: BUSINESS_NAME}),
  });
  const page = await openApp(owner);
  await expect(page.getByText('pending review')).toBeVisible();
  return {page, businessId: business.id};
}

test('check 1: a new account submits an application and sees it pending review', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null);

  await signUpAndApply(page, server, {email: 'lin@tidewater.example', businessName: BUSINESS_NAME});

  await expect(page.getByText('pending review')).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Orders', exact: true})).toBeVisible();
  await expect(
    page.getByText('No orders yet. Offers arrive here once your business is approved.'),
  ).toBeVisible();
});

test('an approval changes the open app’s banner', async ({server, openApp, openOffice}) => {
  const {page} = await openPendingApp(server, openApp);

  await approveInOffice(await openOffice(await createStaff(server)), BUSINESS_NAME);

  await expect(page.getByText('Your business is approved')).toBeVisible();
});

test('a rejected application shows its reason, and is edited and resubmitted', async ({
  server,
  openApp,
  openOffice,
}) => {
  const {page, businessId} = await openPendingApp(server, openApp);
  const office = await openOffice(await createStaff(server), `/applications/${businessId}`);

  await office.getByRole('button', {name: 'Reject'}).click();
  await office.getByLabel('Reason').fill('Use the full legal name.');
  await office.getByRole('dialog').getByRole('button', {name: 'Reject'}).click();
  await expect(page.getByText('Head office wrote: Use the full legal name.')).toBeVisible();

  await page.getByRole('button', {name: 'Edit and resubmit'}).click();
  await page.getByRole('button', {name: 'Next'}).click();
  await page.getByLabel('Legal name').fill('Tidewater Knits Co., Ltd');
  await page.getByRole('button', {name: 'Next'}).click();
  await signAgreementInApp(page, 'Lin Wei');

  await expect(page.getByText('pending review')).toBeVisible();
  await expect(office.getByRole('heading', {name: 'Tidewater Knits Co., Ltd'})).toBeVisible();
});

test('a draft survives a restart', async ({server, openApp}) => {
  const page = await openApp(await createApplicant(server));
  await page.getByRole('checkbox', {name: 'Mill'}).click();
  await page.getByRole('button', {name: 'Next'}).click();
  await page.getByLabel('Legal name').fill(BUSINESS_NAME);
  await expect
    .poll(() => page.evaluate(`localStorage.getItem('persist:drafts')`))
    .toContain(BUSINESS_NAME);

  await page.reload();

  await expect(page.getByLabel('Legal name')).toHaveValue(BUSINESS_NAME);
});

test('head office publishes a new version of the agreement', async ({server, openOffice}) => {
  const page = await openOffice(await createStaff(server), '/agreement');

  await page.getByLabel('English').fill('Payment is due 30 days after shipping.');
  await page.getByLabel('中文').fill('发货后 30 天内付款。');
  await page.getByRole('button', {name: 'Publish as version 2'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Publish'}).click();

  await expect(page.getByText('New applicants sign version 2')).toBeVisible();
});
