import {MAX_FILE_BYTES} from '@seamlane/contract/files';
import {fireEventAsync, screen} from '@testing-library/react-native';
import {PickerSheet} from '../../src/components/files/PickerSheet';
import {createFakeServices} from '../support/fakeServices';
import {renderScreen} from '../support/renderScreen';

async function renderPicker() {
  const services = createFakeServices();
  const onPick = jest.fn();
  await renderScreen(
    () => <PickerSheet title="Attach" maxCount={2} onPick={onPick} onClose={jest.fn()} />,
    services,
  );
  return {pickers: services.pickers, onPick};
}

test('denied camera access is explained and the file picker is offered', async () => {
  const {pickers} = await renderPicker();
  pickers.takePhoto.mockResolvedValue({status: 'denied'});

  await fireEventAsync.press(screen.getByText('Take a photo'));

  expect(screen.getByText(/cannot use the camera/)).toBeOnTheScreen();
  expect(screen.getByText('Choose files')).toBeOnTheScreen();
});

test('a file over the size limit is refused by name', async () => {
  const {pickers, onPick} = await renderPicker();
  const file = {uri: 'file:///marker.zip', name: 'marker.zip', byteCount: MAX_FILE_BYTES + 1};
  pickers.pickDocuments.mockResolvedValue({status: 'picked', files: [file]});

  await fireEventAsync.press(screen.getByText('Choose files'));

  expect(screen.getByText('marker.zip: This file is larger than 50 MB.')).toBeOnTheScreen();
  expect(onPick).not.toHaveBeenCalled();
});
