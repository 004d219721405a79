import {stockRoutes} from '@seamlane/contract/stock';
import {generatePath} from 'react-router';
import {STYLES} from '../../dev/sampleData/styles';
import {PAGE_PATHS} from '../../office/src/paths';
import {listSeriousViolations} from '../support/accessibility';
import {expect, test} from '../support/browserFixtures';
import {loadSampleData} from '../support/sampleData';

const CONTEXT_OPTIONS = {reducedMotion: 'reduce'};

/** The tabs whose content differs in kind from their page's first tab. */
const OTHER_TABS = {[PAGE_PATHS.order]: ['Steps'], [PAGE_PATHS.stock]: ['Awaiting answer']};

/** The buttons that open each page's main dialogs. */
const DIALOG_BUTTONS = {
  [PAGE_PATHS.order]: ['Ask for a price'],
  [PAGE_PATHS.techPack]: ['Paste from Excel', 'Start from another order'],
  [PAGE_PATHS.stockItem]: ['Ask for a check', 'Ask for a hold'],
  [PAGE_PATHS.application]: ['Agreement version 1'],
  [PAGE_PATHS.staff]: ['Invite staff'],
  [PAGE_PATHS.apiKeys]: ['Create key'],
};

/** Waits for the page's data, then runs axe in both themes. */
async function expectNoViolations(page, viewName) {
  await expect(page.locator('h1')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({colorScheme});
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    expect.soft(await listSeriousViolations(page), `${viewName}, ${colorScheme}`).toEqual([]);
  }
}

async function expectAccessibleDialog(page, buttonName) {
  await page.getByRole('button', {name: buttonName}).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectNoViolations(page, buttonName);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function expectAccessiblePage(page, pattern) {
  await expectNoViolations(page, pattern);
  for (const buttonName of DIALOG_BUTTONS[pattern] ?? []) {
    await expectAccessibleDialog(page, buttonName);
  }
  for (const tabName of OTHER_TABS[pattern] ?? []) {
    await page.getByRole('tab', {name: tabName}).click();
    await expect(page.getByRole('tabpanel', {name: tabName})).toBeVisible();
    await expectNoViolations(page, tabName);
  }
}

test('accessibility: every page and main dialog of the back office', async ({
  server,
  openOffice,
}) => {
  test.slow();
  const sample = await loadSampleData(server);
  const staff = await sample.signIn('staff@seamlane.example');
  const activeThread = await sample.findThread(STYLES.fleeceHoodie, 'owner@harbour.example');
  const askedThread = await sample.findThread(STYLES.piquePolo, 'owner@harbour.example');
  const {items} = await staff.call(stockRoutes.searchOfficeStock, {query: {}});
  const pathParams = {...activeThread, itemId: items[0].id};

  const page = await openOffice(staff, `/orders/${askedThread.orderId}`, CONTEXT_OPTIONS);
  await expectNoViolations(page, 'An order with an open question');
  await expectAccessibleDialog(page, 'Add suppliers');
  for (const pattern of Object.values(PAGE_PATHS)) {
    await page.goto(`/office${generatePath(pattern, pathParams)}`);
    await expectAccessiblePage(page, pattern);
  }
});

test('accessibility: back-office sign-in', async ({openOffice}) => {
  const page = await openOffice(null, '/', CONTEXT_OPTIONS);
  await expectNoViolations(page, 'Sign in');

  await page.getByRole('button', {name: 'Set or reset password'}).click();
  await expect(page.getByRole('heading', {name: 'Set your password'})).toBeVisible();
  await page.getByLabel('E-mail').fill('new@office.example');
  await page.keyboard.press('Enter');

  await expect(page.getByLabel('New password')).toBeVisible();
  await expectNoViolations(page, 'Set your password');
});
