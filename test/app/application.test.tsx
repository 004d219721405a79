import {accountRoutes} from '@seamlane/contract/accounts';
import {applicationRoutes} from '@seamlane/contract/applications';
import {fireEventAsync, screen} from '@testing-library/react-native';
import {ApplicationScreen} from '../../src/screens/application/application.screen';
import {createFakeServices} from '../support/fakeServices';
import {buildSession, renderScreen} from '../support/renderScreen';

function respondWithAgreement(apiClient, version) {
  apiClient.respondWith(applicationRoutes.getApplicationForm, {
    agreement: {
      version,
      text: {en: `Terms ${version}`, zh: '条款'},
      publishedAt: '2026-01-01T00:00:00Z',
    },
    submitted: {
      types: ['mill'],
      name: 'Test Mill',
      country: 'CN',
      city: 'Ningbo',
      contactRole: 'sales',
    },
  });
}

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', {name}));
}

async function renderAgreementStep() {
  const services = createFakeServices();
  respondWithAgreement(services.apiClient, 1);
  services.apiClient.respondWith(accountRoutes.listCountries, {
    items: [{value: 'CN', label: 'China'}],
  });
  await renderScreen(ApplicationScreen, services, {session: buildSession('owner', 'rejected')});
  await pressButton('Next');
  await pressButton('Next');
  await fireEventAsync.changeText(await screen.findByLabelText('Signature'), 'Mei Chan');
  return services.apiClient;
}

async function acceptAndSubmit() {
  await fireEventAsync.press(screen.getByRole('checkbox'));
  await pressButton('Submit for review');
}

test('an application is not sent until the agreement is accepted', async () => {
  const apiClient = await renderAgreementStep();

  await pressButton('Submit for review');

  expect(await screen.findByText('Tick the box to accept the agreement.')).toBeOnTheScreen();
  expect(apiClient.listInputs(applicationRoutes.submitApplication)).toEqual([]);
});

test('a failed submission shows why and keeps the signature', async () => {
  const apiClient = await renderAgreementStep();
  apiClient.failWith(applicationRoutes.submitApplication, 'server_unreachable');

  await acceptAndSubmit();

  expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Signature')).toHaveDisplayValue('Mei Chan');
});

test('a 409 for a replaced agreement shows the new text unaccepted', async () => {
  const apiClient = await renderAgreementStep();
  respondWithAgreement(apiClient, 2);
  apiClient.failWith(applicationRoutes.submitApplication, 'agreement_changed');

  await acceptAndSubmit();

  expect(await screen.findByText('Terms 2')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});
