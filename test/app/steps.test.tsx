import {randomUUID} from 'node:crypto';
import {STEP_KINDS} from '@seamlane/contract';
import {sampleRoutes} from '@seamlane/contract/samples';
import {stepRoutes} from '@seamlane/contract/steps';
import {techPackRoutes} from '@seamlane/contract/tech-packs';
import {act, screen, userEvent, within} from '@testing-library/react-native';
import {settingsChanged} from '../../src/features/settingsSlice';
import {StepsPanel} from '../../src/screens/steps/StepsPanel';
import {createFakeServices} from '../support/fakeServices';
import {renderScreen} from '../support/renderScreen';
import {buildTechPackContent} from '../support/techPacks';

const threadId = randomUUID();

function buildTimeline(overrides = {}) {
  return {
    offerState: 'accepted',
    orderStatus: 'accepted',
    quantity: 1200,
    unit: 'pcs',
    today: '2030-03-01',
    dueDate: '2030-03-15',
    projectedShipDate: '2030-03-15',
    lateDays: 0,
    sampleRounds: [],
    shipment: null,
    steps: STEP_KINDS.map(kind => ({
      kind,
      status: 'pending',
      firstPlannedDate: '2030-03-15',
      expectedDate: '2030-03-15',
      doneDate: null,
      entries: [],
    })),
    ...overrides,
  };
}

function buildTimelineWithDoneSteps(doneCount) {
  const steps = buildTimeline().steps.map((step, index) =>
    index < doneCount ? {...step, status: 'done', doneDate: '2030-03-01'} : step,
  );
  return buildTimeline({steps});
}

async function renderPanel(timeline = buildTimeline()) {
  const services = createFakeServices();
  services.apiClient.respondWith(stepRoutes.getTimeline, timeline);
  services.apiClient.respondWith(techPackRoutes.getTechPack, {
    techPack: {
      version: 1,
      note: '',
      publishedAt: '2030-03-01T00:00:00Z',
      content: buildTechPackContent(),
      reference: 'SL-1001',
      acknowledgement: null,
      needsAcknowledgement: false,
      baseline: null,
    },
  });
  const {store} = await renderScreen(() => <StepsPanel threadId={threadId} />, services);
  const sampleStep = within(await screen.findByTestId('step-sample'));
  return {services, store, sampleStep};
}

/** A sheet renders after the timeline, so its button is the last with that name. */
function pressSheetButton(name) {
  return userEvent.press(screen.getAllByRole('button', {name}).at(-1));
}

async function typeChestMeasurement(sampleStep, text) {
  await userEvent.press(sampleStep.getByRole('button', {name: 'Mark done'}));
  await userEvent.press(await screen.findByRole('button', {name: 'Add measurements'}));
  await userEvent.paste(screen.getByLabelText('Chest, size M'), text);
}

test('step actions are disabled with a notice while offline', async () => {
  const {services, sampleStep} = await renderPanel();

  await act(async () => services.setHasNetwork(false));

  expect(sampleStep.getByRole('button', {name: 'Mark done'})).toBeDisabled();
  expect(screen.getByText('Updating steps needs a connection.')).toBeOnTheScreen();
});

test('a lost offer shows its steps without actions', async () => {
  await renderPanel(buildTimeline({offerState: 'lost'}));

  expect(screen.queryAllByRole('button')).toEqual([]);
});

test('a step stays done when an earlier refetch answers late', async () => {
  const {services} = await renderPanel(buildTimelineWithDoneSteps(1));
  const {apiClient} = services;
  const releaseEarlierRefetch = apiClient.delayResponses(stepRoutes.getTimeline);
  apiClient.respondWith(stepRoutes.getTimeline, buildTimelineWithDoneSteps(2));
  for (const doneCount of [2, 3]) {
    apiClient.respondWith(stepRoutes.completeStep, buildTimelineWithDoneSteps(doneCount));
    await userEvent.press(screen.getAllByRole('button', {name: 'Mark done'})[0]);
  }
  // The next refetch would correct the screen.
  apiClient.delayResponses(stepRoutes.getTimeline);

  releaseEarlierRefetch();
  await act(() => jest.runOnlyPendingTimersAsync());

  expect(within(screen.getByTestId('step-bulk_production')).getByText('Done')).toBeOnTheScreen();
});

test("a colleague's change is shown although an older response arrives after it", async () => {
  const {services} = await renderPanel(buildTimelineWithDoneSteps(1));
  services.apiClient.respondWith(stepRoutes.completeStep, buildTimelineWithDoneSteps(2));
  services.apiClient.respondWith(stepRoutes.getTimeline, buildTimelineWithDoneSteps(3));

  await userEvent.press(screen.getAllByRole('button', {name: 'Mark done'})[0]);

  expect(await screen.findByText('3 of 5 steps done')).toBeOnTheScreen();
});

test('a delay that the server refuses keeps its reason', async () => {
  const {services, sampleStep} = await renderPanel();
  services.apiClient.failWith(stepRoutes.delayStep, 'step_already_done', {
    values: {step: 'step.sample'},
  });
  await userEvent.press(sampleStep.getByRole('button', {name: 'Report delay'}));
  await userEvent.paste(screen.getByLabelText('Reason'), 'The fabric is late');

  await pressSheetButton('Report delay');

  expect(await screen.findByText('Sample is already done.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('The fabric is late');
});

test('a measurement typed in inches is sent in centimetres, without the blank ones', async () => {
  const {services, store, sampleStep} = await renderPanel();
  services.apiClient.respondWith(sampleRoutes.submitSample, buildTimeline());
  await act(async () => store.dispatch(settingsChanged({lengthUnit: 'in'})));
  await typeChestMeasurement(sampleStep, '20 1/2');

  await pressSheetButton('Mark done');

  expect(services.apiClient.listInputs(sampleRoutes.submitSample)).toMatchObject([
    {body: {measurements: [{point: 'Chest', size: 'M', measuredCm: 52.07}]}},
  ]);
});

test('an invalid measurement in a size that is not shown names that size', async () => {
  const {sampleStep} = await renderPanel();
  await typeChestMeasurement(sampleStep, 'wide');
  await userEvent.press(screen.getByRole('tab', {name: 'L'}));

  await pressSheetButton('Mark done');

  expect(await screen.findByText('Check the values of size M.')).toBeOnTheScreen();
});
