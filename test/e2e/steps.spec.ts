import {addCalendarDays, formatCalendarDate} from '@seamlane/contract';
import {stepRoutes} from '@seamlane/contract/steps';
import {createMember, createOwner, createStaff} from '../../dev/support/accounts';
import {expect, test} from '../support/browserFixtures';
import {createAcceptedThread, offerOrder} from '../support/orders';
import {publishTechPack} from '../support/techPacks';
import {createImage} from '../support/uploads';

async function setUpOrder(server) {
  const [staff, owner] = await Promise.all([createStaff(server), createOwner(server)]);
  const {orderId, threadId} = await createAcceptedThread(staff, owner);
  const getTimeline = () => owner.call(stepRoutes.getTimeline, {params: {threadId}});
  return {
    staff,
    owner,
    orderId,
    getTimeline,
    sampleDate: (await getTimeline()).steps[0].expectedDate,
    appPath: `/orders/${threadId}/steps`,
    officePath: `/orders/${orderId}?thread=${threadId}&tab=steps`,
  };
}

function pressButton(container, name) {
  return container.getByRole('button', {name, exact: true}).click();
}

async function reportSampleDelay(page, newDate) {
  await pressButton(page.getByTestId('step-sample'), 'Report delay');
  await page.getByLabel('New date').fill(newDate);
  await page.getByLabel('Reason').fill('The fabric is late');
  await pressButton(page.getByRole('dialog'), 'Report delay');
}

test('check 8: a step out of order and a delay to an earlier date are refused', async ({
  server,
  openApp,
}) => {
  const {owner, appPath, sampleDate, getTimeline} = await setUpOrder(server);
  const {steps: initialSteps} = await getTimeline();
  const page = await openApp(owner, appPath);

  const bulkStep = page.getByTestId('step-bulk_production');
  await pressButton(bulkStep, 'Mark done');
  await expect(bulkStep.getByRole('alert')).toContainText('Finish Sample first');

  await reportSampleDelay(page, addCalendarDays(sampleDate, -1));
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(
    `The new date must be later than ${formatCalendarDate(sampleDate, 'en')}.`,
  );

  expect((await getTimeline()).steps).toEqual(initialSteps);
});

test('a delayed sample warns both sides that the order ships late', async ({
  server,
  openApp,
  openOffice,
}) => {
  const {staff, owner, appPath, officePath, sampleDate} = await setUpOrder(server);
  const office = await openOffice(staff, officePath);
  await expect(office.getByText('On track')).toBeVisible();
  const app = await openApp(owner, appPath);

  await reportSampleDelay(app, addCalendarDays(sampleDate, 6));

  for (const page of [app, office]) {
    await expect(page.getByText('Ships 6 days late').last()).toBeVisible();
  }
});

test('a sample out of tolerance goes back for a second round', async ({
  server,
  openApp,
  openOffice,
}) => {
  const {staff, owner, orderId, appPath, officePath} = await setUpOrder(server);
  await publishTechPack(staff, orderId);
  const app = await openApp(owner, appPath);
  const office = await openOffice(staff, officePath);
  const sampleStep = app.getByTestId('step-sample');

  await pressButton(sampleStep, 'Mark done');
  await pressButton(app, 'Add measurements');
  await app.getByLabel('Chest, size M').fill('53,5');
  await expect(app.getByText('Out of tolerance +1.5')).toBeVisible();
  await pressButton(app.getByRole('dialog'), 'Mark done');

  await expect(office.getByText('Out of tolerance +1.5')).toBeVisible();
  await pressButton(office, 'Ask for changes');
  await office.getByLabel('What should change').fill('Take the chest in');
  await pressButton(office.getByRole('dialog'), 'Ask for changes');

  await expect(sampleStep.getByText('Take the chest in')).toBeVisible();
  await pressButton(sampleStep, 'Mark done');
  await expect(app.getByRole('dialog')).toContainText('Round 2');
});

test('a member adds a sample photo to an offered order', async ({server, openApp}) => {
  const [staff, owner] = await Promise.all([createStaff(server), createOwner(server)]);
  const member = await createMember(server, owner, {seesAllOrders: true});
  const {threadIds} = await offerOrder(staff, [owner]);
  const page = await openApp(member, `/orders/${threadIds[0]}/steps`);
  const sampleStep = page.getByTestId('step-sample');
  const buffer = await createImage().jpeg().toBuffer();
  page.once('filechooser', chooser =>
    chooser.setFiles({name: 'sample.jpg', mimeType: 'image/jpeg', buffer}),
  );

  await pressButton(sampleStep, 'Add photos');
  await pressButton(page.getByRole('dialog'), 'Add photos');
  await pressButton(page, 'Choose photos');
  await pressButton(page, 'Share photos');

  await expect(sampleStep.getByRole('button', {name: 'View photo 1'})).toBeVisible();
});
