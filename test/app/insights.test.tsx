import {randomUUID} from 'node:crypto';
import {addCalendarDays, getCalendarDate} from '@seamlane/contract';
import {attentionRoutes} from '@seamlane/contract/attention';
import {scorecardRoutes} from '@seamlane/contract/scorecards';
import {fireEvent, screen} from '@testing-library/react-native';
import {PerformanceScreen} from '../../src/screens/performance/performance.screen';
import {TodoStrip} from '../../src/screens/todos/TodoStrip';
import {createFakeServices} from '../support/fakeServices';
import {renderScreen} from '../support/renderScreen';

const SCORECARD = {
  responseTime: {medianSeconds: 1800, total: 4},
  acceptance: {count: 3, total: 4},
  onTimeShipping: {count: 0, total: 2},
  firstRoundApproval: {count: 0, total: 0},
  stockFreshness: {count: 0, total: 0},
  months: [{month: '2027-01', orderCount: 3, unpricedCount: 0, amounts: {USD: '900.00'}}],
};

test('Performance loads on retry after a failure', async () => {
  const services = createFakeServices();
  services.apiClient.failWith(scorecardRoutes.getScorecard, 'internal_error');
  await renderScreen(PerformanceScreen, services);
  const retryButton = await screen.findByRole('button', {name: 'Try again'});

  services.apiClient.respondWith(scorecardRoutes.getScorecard, SCORECARD);
  fireEvent.press(retryButton);

  expect(await screen.findByText('75%')).toBeOnTheScreen();
});

test('Performance shows 0% when every shipment was late', async () => {
  const services = createFakeServices();
  services.apiClient.respondWith(scorecardRoutes.getScorecard, SCORECARD);

  await renderScreen(PerformanceScreen, services);

  expect(await screen.findByTestId('figure-onTimeShipping')).toHaveTextContent(/0%.*0 of 2 orders/);
});

test.each([
  [-3, 'QC is 3 days late'],
  [0, 'QC due today'],
  [1, 'QC due tomorrow'],
])('a step %i days from today reads "%s"', async (dayOffset, expectedText) => {
  const services = createFakeServices();
  const date = addCalendarDays(getCalendarDate(Date.now(), 'Asia/Shanghai'), dayOffset);
  services.apiClient.respondWith(attentionRoutes.listTodos, {
    items: [
      {kind: 'step', step: 'qc', date, threadId: randomUUID(), reference: 'SL-1001', title: 'Tee'},
    ],
  });

  await renderScreen(TodoStrip, services);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
