import {NOTIFICATION_TOGGLES, notificationRoutes} from '@seamlane/contract/notifications';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {LOCAL_PUSH_TOKEN} from '../../dev/support/localPushService';
import {NotificationSettings} from '../../src/screens/notifications/components/NotificationSettings';
import {useNotificationSync} from '../../src/sync/useNotificationSync';
import {createFakeServices} from '../support/fakeServices';
import {renderScreen} from '../support/renderScreen';

function SettingsWithSync() {
  useNotificationSync();
  return <NotificationSettings />;
}

async function renderSettings(services = createFakeServices()) {
  services.apiClient.respondWith(
    notificationRoutes.getNotificationSettings,
    Object.fromEntries(NOTIFICATION_TOGGLES.map(toggle => [toggle, true])),
  );
  await renderScreen(SettingsWithSync, services);
  await waitFor(() => expect(screen.getByLabelText('Stock')).toBeChecked());
  return services;
}

test("the push service's token is registered at launch", async () => {
  const {apiClient} = await renderSettings();

  expect(apiClient.listInputs(notificationRoutes.registerDevice)).toEqual([
    {body: {pushToken: LOCAL_PUSH_TOKEN}},
  ]);
});

test('a failed registration is repeated when the socket connects', async () => {
  const services = createFakeServices();
  services.apiClient.failWith(notificationRoutes.registerDevice, 'internal_error');
  await renderSettings(services);

  await act(async () => services.socket.emitEvent('connect'));

  expect(services.apiClient.listInputs(notificationRoutes.registerDevice)).toHaveLength(2);
});

test('Settings offers to ask again when the device has no permission', async () => {
  const services = createFakeServices();
  services.push.register = async () => null;

  await renderSettings(services);

  expect(screen.getByText('Allow on this device')).toBeOnTheScreen();
});

test('a push in the foreground shows as a toast', async () => {
  const {push} = await renderSettings();

  await act(async () => push.emitMessage({body: 'You have a new offer.'}));

  expect(await screen.findByText('You have a new offer.')).toBeOnTheScreen();
});

test('a toggle changes at once, and changes back when saving fails', async () => {
  const {apiClient} = await renderSettings();
  apiClient.failWith(notificationRoutes.setNotificationToggle, 'internal_error');
  const releaseResponses = apiClient.delayResponses(notificationRoutes.setNotificationToggle);

  fireEvent(screen.getByLabelText('Stock'), 'valueChange', false);
  await waitFor(() => expect(screen.getByLabelText('Stock')).not.toBeChecked());

  releaseResponses();
  await waitFor(() => expect(screen.getByLabelText('Stock')).toBeChecked());
});
