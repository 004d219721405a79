import {sessionRoutes} from '@seamlane/contract/sessions';
import {act, screen} from '@testing-library/react-native';
import {QueryView} from '../../src/components/QueryView';
import {Text} from '../../src/components/Text';
import {signOut} from '../../src/features/signOut';
import {useGetSessionQuery} from '../../src/services/sessionApi';
import {createFakeServices} from '../support/fakeServices';
import {buildSession, renderScreen} from '../support/renderScreen';

function BusinessName() {
  return (
    <QueryView query={useGetSessionQuery()}>
      {({business}) => <Text>{business.name}</Text>}
    </QueryView>
  );
}

async function renderLoadedScreen() {
  const services = createFakeServices();
  services.apiClient.respondWith(sessionRoutes.getSession, buildSession());
  const {store} = await renderScreen(BusinessName, services);
  await screen.findByText('Test Factory');
  return {services, store};
}

async function restartWithFailure(services, errorCode) {
  await act(() => jest.advanceTimersByTimeAsync(2000));
  await screen.unmountAsync();
  services.apiClient.failWith(sessionRoutes.getSession, errorCode);
  await renderScreen(BusinessName, services);
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test('cached data opens after a restart without the server', async () => {
  const {services} = await renderLoadedScreen();

  await restartWithFailure(services, 'server_unreachable');

  expect(screen.getByText('Test Factory')).toBeOnTheScreen();
});

test('cached data is hidden once the server refuses it', async () => {
  const {services} = await renderLoadedScreen();

  await restartWithFailure(services, 'not_found');

  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
});

test("the next user never sees the previous user's cache", async () => {
  const {services, store} = await renderLoadedScreen();

  await act(async () => store.dispatch(signOut()));
  await restartWithFailure(services, 'server_unreachable');

  expect(screen.queryByText('Test Factory')).toBeNull();
  expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});

test('a 401 returns to Sign in and clears the stored token', async () => {
  const {services} = await renderLoadedScreen();

  await restartWithFailure(services, 'unauthenticated');

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
  expect(await services.tokenStore.read()).toBeNull();
});
