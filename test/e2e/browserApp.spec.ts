import {createOwner} from '../../dev/support/accounts';
import {expect, test} from '../support/browserFixtures';
import {createChat, listUserMessages, sendMessage} from '../support/chat';

const TAKEOVER_NOTICE = 'Seamlane is open in another tab.';

async function openSecondTab(firstTab) {
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/');
  await expect(firstTab.getByText(TAKEOVER_NOTICE)).toBeVisible();
  return secondTab;
}

test("the page declares the app's language", async ({openApp}) => {
  const page = await openApp(null, '/', {locale: 'zh-CN'});

  await expect(page.locator('html')).toHaveAttribute('lang', 'zh-Hans');
});

test('a screen opens for the first time after the network drops', async ({server, openApp}) => {
  const page = await openApp(await createOwner(server));
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({name}) => name.includes('deferredScreens')),
  );
  await page.context().setOffline(true);

  await page.getByRole('tab', {name: 'Settings'}).click();

  await expect(page.getByRole('heading', {name: 'Settings', exact: true})).toBeVisible();
});

test('Back returns from a screen that the menu opened', async ({server, openApp}) => {
  const page = await openApp(await createOwner(server), '/stock');
  await page.getByRole('button', {name: 'Open menu'}).click();
  await page.getByRole('button', {name: 'Performance'}).click();
  await expect(page).toHaveURL('/performance');

  await page.goBack();

  await expect(page.getByRole('heading', {name: 'Stock', exact: true})).toBeVisible();
});

test('the browser asks before it closes an editor with unsaved changes', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createOwner(server), '/stock/new');
  await page.getByRole('textbox', {name: 'Style number'}).click();
  await page.keyboard.type('HL-110');
  const dialog = page.waitForEvent('dialog');

  await page.close({runBeforeUnload: true});

  expect((await dialog).type()).toBe('beforeunload');
});

test('a replaced tab can take the app back', async ({server, openApp}) => {
  const firstTab = await openApp(await createOwner(server));
  const secondTab = await openSecondTab(firstTab);

  await firstTab.getByRole('button', {name: 'Use it here'}).click();

  await expect(firstTab.getByRole('heading', {name: 'Orders', exact: true})).toBeVisible();
  await expect(secondTab.getByText(TAKEOVER_NOTICE)).toBeVisible();
});

test('a message queued in one tab is delivered once by the next', async ({server, openApp}) => {
  const {owner, staff, threadId} = await createChat(server);
  const firstTab = await openApp(owner, `/orders/${threadId}/chat`);
  await firstTab.routeWebSocket(/.*/, socket => socket.close());
  await firstTab.reload();
  await firstTab.getByRole('textbox', {name: 'Message', exact: true}).fill('Queued');
  await firstTab.getByRole('button', {name: 'Send', exact: true}).click();
  await firstTab.waitForFunction(() => localStorage.getItem('persist:outbox')?.includes('Queued'));

  await openSecondTab(firstTab);

  await expect.poll(() => listUserMessages(staff, threadId)).toMatchObject([{body: 'Queued'}]);
});

test('lists refresh while the notification prompt is unanswered', async ({server, openApp}) => {
  const {owner, staff, threadId} = await createChat(server);
  const page = await openApp(owner);
  await page.addInitScript('Notification.requestPermission = () => new Promise(() => {})');
  await page.reload();
  await page.getByRole('tab', {name: 'Active'}).click();
  await expect(page.getByRole('progressbar', {name: 'Steps done'})).toBeVisible();

  await sendMessage(staff, threadId, 'Any news?');

  await expect(page.getByRole('img', {name: '1 unread'})).toBeVisible();
});
