import {sessionRoutes} from '@seamlane/contract/sessions';
import {teamRoutes} from '@seamlane/contract/team';
import {act, screen} from '@testing-library/react-native';
import {Text} from '../../src/components/Text';
import {useSession} from '../../src/context/sessionContext';
import {signedIn} from '../../src/features/authSlice';
import {signOut} from '../../src/features/signOut';
import {callRoute} from '../../src/services/callRoute';
import {useGetSessionQuery} from '../../src/services/sessionApi';
import {useServerConnection} from '../../src/sync/useServerConnection';
import {createFakeServices} from '../support/fakeServices';
import {buildSession, renderScreen} from '../support/renderScreen';

function RoleName() {
  useGetSessionQuery();
  return <Text>{useSession().role}</Text>;
}

function ConnectedScreen() {
  useServerConnection();
  return null;
}

const listMembers = (dispatch, getState, extra) =>
  callRoute({dispatch, getState, extra}, teamRoutes.listMembers, {});

async function renderSignedIn() {
  const services = createFakeServices();
  const session = buildSession();
  services.apiClient.respondWith(sessionRoutes.getSession, session);
  const {store} = await renderScreen(RoleName, services, {session});
  await act(() => jest.advanceTimersByTimeAsync(100));
  return {services, session, store};
}

/** The server is reachable again when this resolves, and records the tokens that it revokes. */
async function signOutOffline() {
  const {services, store} = await renderSignedIn();
  services.apiClient.failWith(sessionRoutes.signOut, 'server_unreachable');
  await act(async () => store.dispatch(signOut()));
  const revokedTokens = [];
  services.apiClient.respondWith(sessionRoutes.signOut, (_input, {token}) => {
    revokedTokens.push(token);
  });
  return {services, revokedTokens};
}

test('a token signed out offline is revoked when the network returns', async () => {
  const {services, revokedTokens} = await signOutOffline();

  await act(async () => services.setHasNetwork(true));

  expect(revokedTokens).toEqual(['test-token']);
  expect(await services.signedOutTokenStore.read()).toBeNull();
});

test('a token signed out offline is revoked after a restart', async () => {
  const {services, revokedTokens} = await signOutOffline();
  await screen.unmountAsync();

  await renderScreen(RoleName, services);

  expect(revokedTokens).toContain('test-token');
});

test("signing out deletes the user's images, downloads and notifications", async () => {
  const {services, store} = await renderSignedIn();

  await act(async () => store.dispatch(signOut()));

  expect(services.clearUserData).toHaveBeenCalled();
});

test('a token that the socket refuses returns the app to Sign in', async () => {
  const services = createFakeServices();
  const session = buildSession();
  services.apiClient.respondWith(sessionRoutes.getSession, session);
  await renderScreen(ConnectedScreen, services, {session});
  services.apiClient.failWith(sessionRoutes.getSession, 'unauthenticated');

  await act(async () => services.socket.emitEvent('connect_error'));

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});

test('a 403 refetches the session', async () => {
  const {services, session, store} = await renderSignedIn();
  services.apiClient.respondWith(sessionRoutes.getSession, {...session, role: 'member'});
  services.apiClient.failWith(teamRoutes.listMembers, 'forbidden');

  await act(() => store.dispatch(listMembers));

  expect(await screen.findByText('member')).toBeOnTheScreen();
});

test('a response that arrives after another user has signed in is discarded', async () => {
  const {services, store} = await renderSignedIn();
  services.apiClient.respondWith(sessionRoutes.getSession, buildSession());
  const releaseResponses = services.apiClient.delayResponses(sessionRoutes.getSession);
  const request = store.dispatch((dispatch, getState, extra) =>
    callRoute({dispatch, getState, extra}, sessionRoutes.getSession, {}),
  );

  await act(async () => {
    store.dispatch(signedIn({token: 'next-token', session: buildSession()}));
    releaseResponses();
  });

  expect((await request).data).toBeUndefined();
});
