import {profileRoutes} from '@seamlane/contract/profiles';
import {screen, userEvent} from '@testing-library/react-native';
import {EditProfileScreen} from '../../src/screens/profile/editProfile.screen';
import {ProfileScreen} from '../../src/screens/profile/profile.screen';
import {createFakeServices} from '../support/fakeServices';
import {buildProfile} from '../support/profileFixtures';
import {buildSession, renderScreen} from '../support/renderScreen';

function createServices() {
  const services = createFakeServices();
  services.apiClient.respondWith(profileRoutes.getProfile, buildProfile());
  return services;
}

async function saveCityWithFailure(errorCode) {
  const services = createServices();
  services.apiClient.failWith(profileRoutes.updateProfile, errorCode);
  await renderScreen(EditProfileScreen, services);
  await userEvent.paste(await screen.findByLabelText('City'), 'Shaoxing');
  await userEvent.press(screen.getByText('Save'));
  return services;
}

test('a slow profile shows a loading state', async () => {
  const services = createServices();
  services.apiClient.delayResponses(profileRoutes.getProfile);

  await renderScreen(ProfileScreen, services);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a member sees the profile without its editing controls', async () => {
  await renderScreen(ProfileScreen, createServices(), {session: buildSession('member')});

  await screen.findByText('Birch Knits');
  expect(screen.queryByText(/Edit profile|Fill with AI|Add photos/)).toBeNull();
});

test('the editor sends only the edited fields', async () => {
  const {apiClient} = await saveCityWithFailure('internal_error');

  expect(apiClient.listInputs(profileRoutes.updateProfile)).toEqual([{body: {city: 'Shaoxing'}}]);
});

test('a failed save shows why and keeps the input', async () => {
  await saveCityWithFailure('internal_error');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('City')).toHaveDisplayValue('Shaoxing');
});

test('a 401 on save returns to Sign in', async () => {
  await saveCityWithFailure('unauthenticated');

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});
