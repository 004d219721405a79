import {act, screen, userEvent, within} from '@testing-library/react-native';
import {useState} from 'react';
import {Modal} from 'react-native';
import {Sheet} from '../../src/components/Sheet';
import {showToast} from '../../src/components/Toast';
import {createFakeServices} from '../support/fakeServices';
import {renderScreen} from '../support/renderScreen';

function ClosableSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return isOpen && <Sheet title="Outer" onClose={() => setIsOpen(false)} />;
}

function NestedSheets() {
  return (
    <Sheet title="Outer" onClose={jest.fn()}>
      <Sheet title="Inner" onClose={jest.fn()} />
    </Sheet>
  );
}

test('on iOS, a sheet inside a sheet shares one native modal', async () => {
  await renderScreen(NestedSheets, createFakeServices());

  expect(screen.getByText('Inner')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('a toast shows above an open sheet', async () => {
  await renderScreen(ClosableSheet, createFakeServices());

  await act(async () => showToast('success', 'Copied'));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Copied')).toBeOnTheScreen();
});

test('a toast stays visible after its sheet closes', async () => {
  await renderScreen(ClosableSheet, createFakeServices());
  await act(async () => showToast('success', 'Copied'));

  await userEvent.press(screen.getByRole('button', {name: 'Close'}));

  expect(screen.getByText('Copied')).toBeOnTheScreen();
});
