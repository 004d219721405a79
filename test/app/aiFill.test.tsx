import {randomUUID} from 'node:crypto';
import {aiFillRoutes} from '@seamlane/contract/ai-fill';
import {profileRoutes} from '@seamlane/contract/profiles';
import {act, screen, userEvent} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import {AiFillScreen} from '../../src/screens/aiFill/aiFill.screen';
import {createFakeServices} from '../support/fakeServices';
import {buildPhoto, buildProfile} from '../support/profileFixtures';
import {renderScreen} from '../support/renderScreen';

const SOURCE = buildPhoto('licence.jpg');
const CITY_PROPOSAL = {field: 'city', value: 'Jiaxing'};

async function renderDraft(draft, profile = buildProfile()) {
  const services = createFakeServices();
  services.apiClient.respondWith(profileRoutes.getProfile, profile);
  services.apiClient.respondWith(aiFillRoutes.getAiDraft, {
    draft: {id: randomUUID(), files: [], proposals: [], ...draft},
  });
  await renderScreen(AiFillScreen, services);
  return services;
}

async function renderReview(proposals, profile?) {
  const evidence = [{quote: 'Address: Jiaxing', source: SOURCE}];
  const services = await renderDraft(
    {status: 'ready', proposals: proposals.map((proposal, id) => ({id, evidence, ...proposal}))},
    profile,
  );
  await screen.findByText(/\d suggestion/);
  return services;
}

test('a proposal shows the current value, the proposed one and its source', async () => {
  await renderReview([CITY_PROPOSAL]);

  expect(screen.getByLabelText('City')).toHaveTextContent(
    /Ningbo.*Jiaxing.*“Address: Jiaxing”.*licence\.jpg/,
  );
});

test('nothing is accepted in advance', async () => {
  await renderReview([CITY_PROPOSAL]);

  expect(screen.getByRole('button', {name: 'Save to profile'})).toBeDisabled();
});

test('decisions survive a restart', async () => {
  const services = await renderReview([CITY_PROPOSAL]);
  await userEvent.press(screen.getByText('Accept'));
  await act(() => jest.advanceTimersByTimeAsync(2000));
  await screen.unmountAsync();

  await renderScreen(AiFillScreen, services);

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
});

test('a photo past the cap of six cannot be accepted', async () => {
  const profile = buildProfile({photos: range(5).map(() => buildPhoto())});
  await renderReview(
    range(2).map(() => ({field: 'photos', value: buildPhoto()})),
    profile,
  );
  await userEvent.press(screen.getAllByText('Accept')[0]);

  await userEvent.press(screen.getByText('Accept'));

  expect(screen.getByText(/at most 6 photos/)).toBeOnTheScreen();
  expect(screen.getByText('Save 1 to profile')).toBeOnTheScreen();
});

test('the owner chooses between the readings of an ambiguous date', async () => {
  const ambiguousDates = ['2027-05-06', '2027-06-05'];
  await renderReview([
    {field: 'certificates', value: {name: 'GRS', file: SOURCE, expiresOn: null, ambiguousDates}},
  ]);

  await userEvent.press(screen.getByText('Accept'));
  await userEvent.press(screen.getByRole('radio', {name: '5 Jun 2027'}));
  await userEvent.press(screen.getByText('Done'));

  expect(screen.getByLabelText('Certificates')).toHaveTextContent(/GRS.*5 Jun 2027.*Accepted/);
});

test('a save that breaks a profile rule names the field', async () => {
  const {apiClient} = await renderReview([
    {field: 'sites', value: {name: 'Plant 21', city: 'Fuyang'}},
  ]);
  apiClient.failWith(profileRoutes.updateProfile, 'validation_failed', {
    fields: [{path: 'sites', code: 'too_many_items', values: {maximum: 20}}],
  });
  await userEvent.press(screen.getByText('Accept'));

  await userEvent.press(screen.getByText('Save 1 to profile'));

  expect(await screen.findByText('Sites: At most 20 are allowed.')).toBeOnTheScreen();
});

test('a failed draft names its files and offers both ways forward', async () => {
  await renderDraft({
    status: 'failed',
    files: [{file: SOURCE, status: 'failed', failureCode: 'document_damaged', pageCount: null}],
  });

  expect(await screen.findByText('Try again or fill by hand')).toBeOnTheScreen();
  expect(screen.getByText('licence.jpg')).toBeOnTheScreen();
});
