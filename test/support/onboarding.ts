import type {Page} from '@playwright/test';
import {TEST_PASSWORD} from '../../dev/support/accounts';
import {receiveCode} from './codes';

function clickButton(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true}).click();
}

function fillField(page: Page, label: string, value: string) {
  return page.getByLabel(label, {exact: true}).filter({visible: true}).fill(value);
}

async function signUpInApp(page: Page, server, {email, name = 'Lin Wei'}) {
  await clickButton(page, 'Create account');
  await fillField(page, 'Your name', name);
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', TEST_PASSWORD);
  const code = await receiveCode(server, email, () => clickButton(page, 'Send code'));
  await fillField(page, 'Code', code);
}

export async function signAgreementInApp(page: Page, signerName: string) {
  await page.getByRole('checkbox', {name: 'I accept this agreement'}).click();
  await fillField(page, 'Signature', signerName);
  await clickButton(page, 'Submit for review');
}

/** Goes from the app's Sign in screen to a submitted application. `server` needs only `listMailTo`. */
export async function signUpAndApply(page: Page, server, {email, businessName, name = 'Lin Wei'}) {
  await signUpInApp(page, server, {email, name});
  await page.getByRole('checkbox', {name: 'Garment factory'}).click();
  await clickButton(page, 'Next');

  await fillField(page, 'Legal name', businessName);
  await page.getByRole('button', {name: 'Country or region'}).click();
  await page.getByRole('radio', {name: 'China', exact: true}).click();
  await fillField(page, 'City', 'Ningbo');
  await page.getByRole('radio', {name: 'General manager'}).click();
  await clickButton(page, 'Next');

  await signAgreementInApp(page, name);
}

/** Goes from the back office's set-password form to a signed-in session with `TEST_PASSWORD`. */
export async function setPasswordInOffice(page: Page, server, email: string) {
  await fillField(page, 'E-mail', email);
  const code = await receiveCode(server, email, () => clickButton(page, 'Send code'));
  await fillField(page, 'Code', code);
  await fillField(page, 'New password', TEST_PASSWORD);
  await clickButton(page, 'Save and sign in');
}

export async function approveInOffice(page: Page, businessName: string) {
  // The link's name gains a count once that has loaded.
  await page.getByRole('link', {name: /^Applications/}).click();
  await page.getByRole('link', {name: businessName, exact: true}).click();
  await clickButton(page, 'Approve');
  await page.getByRole('dialog').getByRole('button', {name: 'Approve'}).click();
}
