import {screen} from '@testing-library/react-native';
import {ConfirmSheet, DiscardSheet} from '../../src/components/ConfirmSheet';
import {ConnectivityContext} from '../../src/context/connectivityContext';
import {createFakeServices} from '../support/fakeServices';
import {renderScreen} from '../support/renderScreen';

function renderOffline(sheet) {
  return renderScreen(
    () => <ConnectivityContext value="offline">{sheet}</ConnectivityContext>,
    createFakeServices(),
  );
}

test('a confirmation that calls the server is disabled offline with a notice', async () => {
  await renderOffline(
    <ConfirmSheet
      title="Archive this item?"
      message="You can restore it."
      confirmLabel="Archive"
      onConfirm={jest.fn()}
      onClose={jest.fn()}
    />,
  );

  expect(screen.getByRole('button', {name: 'Archive'})).toBeDisabled();
  expect(screen.getByText('This needs a connection.')).toBeOnTheScreen();
});

test('changes can be discarded offline', async () => {
  await renderOffline(<DiscardSheet onDiscard={jest.fn()} onClose={jest.fn()} />);

  expect(screen.getByRole('button', {name: 'Discard'})).toBeEnabled();
});
