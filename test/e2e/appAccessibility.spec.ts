import {APP_PATHS, buildAppPath} from '@seamlane/contract';
import {stockRequestRoutes} from '@seamlane/contract/stock-requests';
import {teamRoutes} from '@seamlane/contract/team';
import {STYLES} from '../../dev/sampleData/styles';
import {listSeriousViolations} from '../support/accessibility';
import {expect, test} from '../support/browserFixtures';
import {loadSampleData} from '../support/sampleData';
import {createWarehouseUrl} from '../support/stock';

const OWNER_EMAIL = 'owner@harbour.example';
const APPLICANT_EMAIL = 'owner@meghdoot.example';

/** The user of each screen that the owner cannot open. Null is signed out. */
const EMAILS_BY_SCREEN = {
  SignIn: null,
  SignUp: null,
  CodeSignIn: null,
  ResetPassword: null,
  Application: APPLICANT_EMAIL,
};

/** The buttons that open a sheet or a menu, by screen or by order tab. */
const OVERLAY_BUTTONS = {
  Orders: ['Open menu'],
  OfferDetail: ['Decline', 'Ask'],
  chat: ['New quote', 'Attach', 'Assign'],
  steps: ['Report delay', 'Add photos'],
  Stock: ['Add stock'],
  StockItem: ['Recount', 'More actions'],
  StockRequests: ['Out', 'Share link'],
  Team: ['Invite a member'],
  Settings: ['Change password', 'Language'],
  Profile: ['View photo 1'],
};

/** Axe skips the contrast of text that is scrolled out of view. */
const TALL_VIEWPORT = {width: 390, height: 1800};

/** Returns `{email, path, buttonNames}` for each of `APP_PATHS` and each kind of warehouse page. */
async function listTargets(sample) {
  const owner = await sample.signIn(OWNER_EMAIL);
  const order = await sample.findThread(STYLES.fleeceHoodie, OWNER_EMAIL);
  const members = await owner.call(teamRoutes.listMembers);
  const requests = await owner.call(stockRequestRoutes.listStockRequests, {query: {isOpen: true}});
  const itemParams = {itemId: requests.items[0].item.id};
  const paramsByScreen = {
    OfferDetail: [await sample.findThread(STYLES.crewTee, OWNER_EMAIL)],
    OrderDetail: ['chat', 'steps', 'tech-pack'].map(tab => ({...order, tab})),
    StockItem: [itemParams],
    EditStockItem: [itemParams],
    TeamMember: [{memberId: members.items.find(member => member.role === 'member').id}],
  };
  const screens = Object.keys(APP_PATHS).flatMap(screen =>
    (paramsByScreen[screen] ?? [{}]).map(params => ({
      email: screen in EMAILS_BY_SCREEN ? EMAILS_BY_SCREEN[screen] : OWNER_EMAIL,
      path: buildAppPath(screen, params),
      buttonNames: OVERLAY_BUTTONS[params.tab ?? screen],
    })),
  );
  const links = await Promise.all(
    requests.items.map(request => createWarehouseUrl(owner, request)),
  );
  return [...screens, ...[...links, '/confirm/unknown'].map(path => ({email: null, path}))];
}

async function expectNoViolations(page, description) {
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
  expect.soft(await listSeriousViolations(page), description).toEqual([]);
}

async function checkPage(page, {path, buttonNames = []}, colorScheme) {
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expectNoViolations(page, `${colorScheme} ${path}`);
  await expect(page).toHaveURL(path);
  for (const name of buttonNames) {
    await page
      .getByRole('button', {name: new RegExp(`^${name}`)})
      .first()
      .click();
    await expectNoViolations(page, `${colorScheme} ${path}, after "${name}"`);
    await page.keyboard.press('Escape');
  }
}

test('accessibility: no screen of the app or warehouse page has a serious violation in either theme', async ({
  server,
  openApp,
}) => {
  test.slow();
  const sample = await loadSampleData(server);
  const targets = await listTargets(sample);

  for (const colorScheme of ['light', 'dark']) {
    for (const email of new Set(targets.map(target => target.email))) {
      const user = email && (await sample.signIn(email));
      const page = await openApp(user, 'about:blank', {colorScheme, viewport: TALL_VIEWPORT});
      for (const target of targets.filter(candidate => candidate.email === email)) {
        await checkPage(page, target, colorScheme);
      }
      await page.close();
    }
  }
});
