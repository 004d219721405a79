import {expect, type Page} from '@playwright/test';
import {buildOrderFields} from './orders';
import {SHIPMENT} from './steps';

const {title, dueDate} = buildOrderFields();

export function clickButton(scope, name: string) {
  return scope.getByRole('button', {name, exact: true}).click();
}

/** Goes from the back office's order list to a sent offer of 1,200 pieces at 4.20 USD. */
export async function offerNewOrderInOffice(office: Page, businessNames: string[]) {
  await office.getByRole('link', {name: 'New order'}).click();
  await office.getByLabel('Title', {exact: true}).fill(title);
  await office.getByLabel('Due date').fill(dueDate);
  await office.getByLabel('Target price').fill('4,20');
  await office.getByRole('combobox', {name: 'Sizes'}).pressSequentially('M,L,');
  await office.getByRole('combobox', {name: 'Colours'}).pressSequentially('Navy,');
  await office.getByLabel('Navy M').fill('700');
  await office.getByLabel('Navy L').fill('500');
  await clickButton(office, 'Create order');
  await clickButton(office, 'Offer to suppliers');
  for (const name of businessNames) {
    await office.getByRole('checkbox', {name}).check();
  }
  await clickButton(office, 'Send offer');
}

/** Goes from the app's order list to the chat of the order that `offerNewOrderInOffice` offered. */
export async function acceptOfferInApp(app: Page) {
  await app.getByRole('button', {name: title}).click();
  await expect(app.getByText('5,040.00 USD')).toBeVisible();
  await clickButton(app, 'Accept');
  await clickButton(app, 'Open order');
}

/** Marks every step of the open order done. */
export async function shipOrderInApp(app: Page) {
  await app.getByRole('tab', {name: 'Steps'}).click();
  await expect(app).toHaveURL(/\/steps$/);
  await clickButton(app.getByTestId('step-sample'), 'Mark done');
  await clickButton(app.getByRole('dialog'), 'Mark done');
  for (const kind of ['sample_approval', 'bulk_production', 'qc', 'shipping']) {
    await expect(app.getByTestId(`step-${kind}`)).not.toContainText('Pending');
    await clickButton(app.getByTestId(`step-${kind}`), 'Mark done');
  }
  await app.getByLabel('Carrier').fill(SHIPMENT.carrier);
  await app.getByLabel('Tracking number').fill(SHIPMENT.trackingNumber);
  await clickButton(app.getByRole('dialog'), 'Mark done');
}
