import {randomUUID} from 'node:crypto';
import {teamRoutes} from '@seamlane/contract/team';
import {fireEventAsync, screen} from '@testing-library/react-native';
import {AssigneesSheet} from '../../src/screens/team/components/AssigneesSheet';
import {TeamScreen} from '../../src/screens/team/team.screen';
import {createFakeServices} from '../support/fakeServices';
import {renderScreen} from '../support/renderScreen';

const THREAD_ID = randomUUID();
const UNASSIGNED_MEMBER = {
  id: randomUUID(),
  role: 'member',
  inviteStatus: 'active',
  email: 'leo@example.com',
  name: 'Leo Huang',
  seesAllOrders: false,
  isAssigned: false,
} as const;

async function renderFailingTeamScreen(errorCode) {
  const services = createFakeServices();
  services.apiClient.failWith(teamRoutes.listMembers, errorCode);
  await renderScreen(TeamScreen, services);
}

async function renderAssigneesSheet() {
  const services = createFakeServices();
  services.apiClient.respondWith(teamRoutes.listAssignees, {items: [UNASSIGNED_MEMBER]});
  await renderScreen(() => <AssigneesSheet threadId={THREAD_ID} onClose={jest.fn()} />, services);
  return services.apiClient;
}

test('a 401 returns to Sign in with an explanation', async () => {
  await renderFailingTeamScreen('unauthenticated');

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

test('a 403 hides Invite', async () => {
  await renderFailingTeamScreen('forbidden');

  expect(await screen.findByText(/not allowed/)).toBeOnTheScreen();
  expect(screen.queryByText('Invite a member')).not.toBeOnTheScreen();
});

test('a slow assignment is ticked before its response', async () => {
  const apiClient = await renderAssigneesSheet();
  apiClient.delayResponses(teamRoutes.setAssignment);

  await fireEventAsync.press(await screen.findByRole('checkbox'));

  expect(await screen.findByRole('checkbox', {checked: true})).toBeOnTheScreen();
});

test('a failed assignment is unticked and explained', async () => {
  const apiClient = await renderAssigneesSheet();
  apiClient.failWith(teamRoutes.setAssignment, 'internal_error');

  await fireEventAsync.press(await screen.findByRole('checkbox'));

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});
