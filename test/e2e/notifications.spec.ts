import {notificationRoutes} from '@seamlane/contract/notifications';
import {createOwner, createStaff} from '../../dev/support/accounts';
import {expect, test} from '../support/browserFixtures';
import {offerOrder} from '../support/orders';
import {waitForSocket} from '../support/pageTraffic';
import {waitUntil} from '../support/waitUntil';

const countUnread = async user =>
  (await user.call(notificationRoutes.getUnreadNotifications)).unreadCount;

test('the bell counts a new offer, and its notification opens the offer', async ({
  server,
  openApp,
}) => {
  const [staff, owner] = await Promise.all([createStaff(server), createOwner(server)]);
  const page = await openApp(owner);
  await expect(page.getByLabel('Notifications', {exact: true})).toBeVisible();

  const {threadIds, reference} = await offerOrder(staff, [owner]);
  await page.getByRole('button', {name: 'Notifications, 1 unread'}).click();
  await page.getByRole('button', {name: `${reference} · Organic`}).click();

  await expect(page).toHaveURL(`/offers/${threadIds[0]}`);
});

test('opening an offer by its link reads its notification', async ({server, openApp}) => {
  const [staff, owner] = await Promise.all([createStaff(server), createOwner(server)]);
  const {threadIds} = await offerOrder(staff, [owner]);
  expect(await countUnread(owner)).toBe(1);

  await openApp(owner, `/offers/${threadIds[0]}`);

  await expect.poll(() => countUnread(owner)).toBe(0);
});

/** Runs in the page. Headless Chromium has no notification tray and never hides a tab. */
function simulateHiddenTab() {
  const {document} = globalThis;
  Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
  globalThis.Notification = class extends EventTarget {
    static requestPermission = async () => 'granted';
    close = () => undefined;
    constructor() {
      super();
      globalThis.lastNotification = this;
    }
  };
}

test('a hidden tab raises a system notification that opens its screen', async ({
  server,
  openApp,
}) => {
  const [staff, owner] = await Promise.all([createStaff(server), createOwner(server)]);
  const page = await openApp(owner, 'about:blank');
  await page.addInitScript(simulateHiddenTab);
  await page.goto('/');
  await waitForSocket(page);
  await waitUntil(() => server.context.database.execute('SELECT FROM devices'));

  const {threadIds} = await offerOrder(staff, [owner]);
  await page.waitForFunction(() => globalThis.lastNotification);
  await page.evaluate(() => globalThis.lastNotification.dispatchEvent(new Event('click')));

  await expect(page).toHaveURL(`/offers/${threadIds[0]}`);
});
