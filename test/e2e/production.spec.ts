import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {test as base, expect} from '../support/browserFixtures';
import {approveInOffice, setPasswordInOffice, signUpAndApply} from '../support/onboarding';
import {acceptOfferInApp, offerNewOrderInOffice, shipOrderInApp} from '../support/orderScreens';
import {createDeployment} from '../support/productionServer';
import {SHIPMENT} from '../support/steps';

const STAFF_EMAIL = 'noor@office.example';
const SUPPLIER = {email: 'lin@tidewater.example', businessName: 'Tidewater Knits'};

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  async server({}, use) {
    const deployment = await createDeployment();
    await use(await deployment.startServer());
    await deployment.destroy();
  },
});

/** Runs the manual's command, and returns the address that it prints. */
async function createFirstStaff(server) {
  const {stdout} = await promisify(execFile)(
    'npm',
    ['run', 'create:staff', '--', '--email', STAFF_EMAIL, '--name', 'Noor Haddad'],
    {
      env: {
        PATH: process.env.PATH,
        npm_config_update_notifier: 'false',
        ...server.environment,
        PUBLIC_URL: server.url,
      },
    },
  );
  return stdout.match(/http:\S+/)[0];
}

test('production: a new supplier goes from sign-up to a shipped order on an empty database', async ({
  server,
  openApp,
  openOffice,
}) => {
  const office = await openOffice(null);
  const app = await openApp(null);

  await test.step('the first staff member sets a password', async () => {
    await office.goto(await createFirstStaff(server));
    await setPasswordInOffice(office, server, STAFF_EMAIL);
  });

  await test.step('a supplier applies and is approved', async () => {
    await signUpAndApply(app, server, SUPPLIER);
    await approveInOffice(office, SUPPLIER.businessName);
    await expect(app.getByText('Your business is approved').first()).toBeVisible();
  });

  await test.step('the supplier wins an order and ships it', async () => {
    await office.goto('/office/orders');
    await offerNewOrderInOffice(office, [SUPPLIER.businessName]);
    await acceptOfferInApp(app);
    await shipOrderInApp(app);
  });

  await office.getByRole('tab', {name: 'Steps'}).click();
  await expect(office.getByRole('tabpanel', {name: 'Steps'})).toContainText(
    SHIPMENT.trackingNumber,
  );
  expect(server.getOutput()).not.toMatch(/Request failed|Job failed/);
});
