import {chatRoutes} from '@seamlane/contract/chat';
import {createMember, createOwner, createStaff} from '../../dev/support/accounts';
import {expect, test} from '../support/browserFixtures';
import {receiveCode} from '../support/codes';
import {offerOrder} from '../support/orders';
import {waitForSocket} from '../support/pageTraffic';

const ORDER_TITLE = 'Ribbed tank top';

async function createTeamWithOffer(server) {
  const owner = await createOwner(server);
  const member = await createMember(server, owner, {name: 'Leo Huang'});
  const {threadIds} = await offerOrder(await createStaff(server), [owner], {title: ORDER_TITLE});
  return {owner, member, threadId: threadIds[0]};
}

test('check 12: a member has no Accept on an offered order, but uses chat and steps', async ({
  server,
  openApp,
}) => {
  const {owner, member, threadId} = await createTeamWithOffer(server);
  const ownerPage = await openApp(owner, `/offers/${threadId}`);
  await ownerPage.getByRole('button', {name: 'Assign members'}).click();
  await ownerPage.getByRole('checkbox', {name: member.name}).click();
  const page = await openApp(member);

  await page.getByRole('button', {name: ORDER_TITLE}).last().click();
  await expect(page.getByRole('heading', {name: 'Brief'})).toBeVisible();
  await expect(page.getByRole('button', {name: /^(Accept|Decline|Ask)$/})).toHaveCount(0);

  await page.getByRole('button', {name: /^Chat/}).click();
  await page.getByRole('textbox', {name: 'Message', exact: true}).fill('We have this rib in stock');
  await page.getByRole('button', {name: 'Send', exact: true}).click();
  await expect
    .poll(
      async () =>
        (await owner.call(chatRoutes.listMessages, {params: {threadId}, query: {}})).items,
    )
    .toContainEqual(
      expect.objectContaining({senderName: member.name, body: 'We have this rib in stock'}),
    );

  await page.getByRole('tab', {name: 'Steps'}).click();
  await page.getByRole('button', {name: 'Mark done'}).first().click();
  await page.getByRole('dialog').getByRole('button', {name: 'Mark done'}).click();
  await expect(page.getByText('1 of 5 steps done')).toBeVisible();
});

test('an invited person joins from the mail with a code', async ({server, openApp}) => {
  const email = 'leo@harbour.example';
  const ownerPage = await openApp(await createOwner(server), '/team');
  await ownerPage.getByRole('button', {name: 'Invite a member'}).click();
  await ownerPage.getByLabel('E-mail').fill(email);
  await ownerPage.getByRole('button', {name: 'Send invitation'}).click();
  const [invitationUrl] = (await server.waitForMail(email)).text.match(/http\S+/);

  const page = await openApp(null, invitationUrl);
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  const code = await receiveCode(server, email, () =>
    page.getByRole('button', {name: 'Send code'}).click(),
  );
  await page.getByLabel('Code', {exact: true}).fill(code);
  await page.getByLabel('Your name').fill('Leo Huang');
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('button', {name: 'Join', exact: true}).click();

  await expect(page.getByRole('heading', {name: 'Orders', exact: true})).toBeVisible();
  await expect(ownerPage.getByRole('button', {name: 'Leo Huang'})).toBeVisible();
});

test('a removed member’s open app returns to Sign in', async ({server, openApp}) => {
  const {owner, member} = await createTeamWithOffer(server);
  const page = await openApp(member);
  await waitForSocket(page);
  const ownerPage = await openApp(owner, `/team/${member.memberId}`);

  await ownerPage.getByRole('button', {name: 'Remove'}).click();
  await ownerPage.getByRole('dialog').getByRole('button', {name: 'Remove'}).click();

  await expect(page.getByText('You were signed out')).toBeVisible();
  await expect(ownerPage.getByRole('heading', {name: 'People'})).toBeVisible();
});
