import {createOwner} from '../../dev/support/accounts';
import {expect, test} from '../support/browserFixtures';
import {createChat, sendMessage, sendQuote} from '../support/chat';
import {askQuestion, declineOffer, delaySample, submitSample} from '../support/insights';
import {offerOrder} from '../support/orders';
import {updateProfile} from '../support/profiles';
import {publishTechPack} from '../support/techPacks';

const getRows = page => page.getByRole('main').getByRole('listitem').getByRole('link');

test('attention: rows arrive live, ordered by urgency', async ({server, openOffice}) => {
  const {staff, owner, threadId} = await createChat(server);
  const page = await openOffice(staff);
  await expect(page.getByText('Nothing needs attention.')).toBeVisible();

  await delaySample(owner, threadId, 6);
  await sendQuote(owner, threadId);
  await sendMessage(owner, threadId, 'The dye lot is wrong', {urgent: true});

  await expect(getRows(page)).toHaveText([
    /The dye lot is wrong.*Urgent message/,
    /4\.20 USD, 30-day lead time.*Quote to decide/,
    /Ships 6 days late.*Projected late/,
  ]);
});

test('attention: a row is settled by keyboard, and focus moves to the next', async ({
  server,
  openOffice,
}) => {
  const {staff, owner} = await createChat(server);
  for (const question of ['Which navy?', 'Which label?', 'Which carton?']) {
    server.clock.advance({minutes: 1});
    await askQuestion(owner, (await offerOrder(staff, [owner])).threadIds[0], question);
  }
  const page = await openOffice(staff);
  await expect(getRows(page)).toHaveCount(3);

  await page.keyboard.type('jj\n');
  await page.getByRole('textbox', {name: /answer/i}).pressSequentially('The woven one.');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', {name: /answer/i})).toBeHidden();
  await page.goBack();

  await expect(getRows(page)).toHaveText([/Which navy/, /Which carton/]);
  await expect(getRows(page).last()).toBeFocused();
});

test('attention: a message row focuses the composer', async ({server, openOffice}) => {
  const {staff, owner, threadId} = await createChat(server);
  await sendMessage(owner, threadId, 'The dye lot is wrong', {urgent: true});
  const page = await openOffice(staff);

  await getRows(page).press('Enter');

  await expect(page.getByRole('textbox', {name: 'Message'})).toBeFocused();
});

test('attention: a sample row puts focus one Tab before its decision', async ({
  server,
  openOffice,
}) => {
  const {staff, owner, threadId} = await createChat(server);
  await submitSample(owner, threadId);
  const page = await openOffice(staff);

  await getRows(page).filter({hasText: 'Sample to decide'}).press('Enter');
  await expect(page.getByRole('group', {name: 'Sample to decide'})).toBeFocused();
  await page.keyboard.press('Tab');

  await expect(page.getByRole('button', {name: 'Approve sample'})).toBeFocused();
});

test('attention: a quote row focuses its decision, but a later quote does not', async ({
  server,
  openOffice,
}) => {
  const {staff, owner, threadId} = await createChat(server);
  await sendQuote(owner, threadId);
  const page = await openOffice(staff);
  const decision = page.getByRole('group', {name: 'Quote to decide'});
  await getRows(page).press('Enter');
  await expect(decision).toBeFocused();

  await sendQuote(owner, threadId, {unitPrice: '4.40'});

  await expect(page.getByRole('log')).toContainText(/Superseded.*4\.40 USD.*Approve/);
  await expect(decision).not.toBeFocused();
});

test("attention: Mine hides a colleague's orders, also after a reload", async ({
  server,
  openOffice,
}) => {
  const ownChat = await createChat(server, {title: 'Own tee'});
  const colleagueChat = await createChat(server);
  await sendQuote(ownChat.owner, ownChat.threadId);
  await sendQuote(colleagueChat.owner, colleagueChat.threadId);
  const page = await openOffice(ownChat.staff);
  await expect(getRows(page)).toHaveCount(2);

  await page.getByLabel('Mine').click();
  await expect(getRows(page)).toHaveCount(1);
  await page.reload();

  await expect(getRows(page)).toHaveText([/Own tee/]);
});

test('attention: an order that nobody took is offered to its best match', async ({
  server,
  openOffice,
}) => {
  const {staff, owner} = await createChat(server);
  await updateProfile(await createOwner(server, {businessName: 'Zenith Knits'}), {
    categories: ['t_shirts'],
    workModes: [{kind: 'custom', moq: 2000, dispatchDays: 30}],
  });
  await declineOffer(owner, (await offerOrder(staff, [owner])).threadIds[0]);
  const page = await openOffice(staff);

  await getRows(page).filter({hasText: 'Nobody took it'}).click();
  await page.getByRole('button', {name: 'Offer again'}).click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText(
    new RegExp(`Zenith Knits.*local time.*MOQ 2,000 is too high.*${owner.businessName}`),
  );
  await dialog.getByLabel('Zenith Knits').check();
  await dialog.getByRole('button', {name: 'Send offer'}).click();
  await expect(dialog).toBeHidden();
  await page.getByRole('link', {name: 'Needs attention'}).click();

  await expect(page.getByText('Nothing needs attention.')).toBeVisible();
});

test("attention: a published tech pack opens from the supplier's to-do strip", async ({
  server,
  openApp,
}) => {
  const {staff, owner, orderId, threadId} = await createChat(server);
  const page = await openApp(owner);

  await publishTechPack(staff, orderId);
  await page.getByRole('region', {name: 'To do'}).getByText('Check tech pack v1').click();

  await expect(page).toHaveURL(`/orders/${threadId}/tech-pack`);
});
