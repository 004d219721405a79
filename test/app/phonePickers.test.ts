import {pick} from '@react-native-documents/picker';
import {launchCamera} from 'react-native-image-picker';
import {request, RESULTS} from 'react-native-permissions';
import {pickers} from '../../src/services/phone/pickers.service';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {allFiles: 'public.item'},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));

test('on iOS, a blocked camera permission is reported as denied', async () => {
  request.mockResolvedValueOnce(RESULTS.BLOCKED);

  expect(await pickers.takePhoto()).toEqual({status: 'denied'});
});

test('a cancelled camera returns no files', async () => {
  launchCamera.mockResolvedValueOnce({didCancel: true});

  expect(await pickers.takePhoto()).toEqual({status: 'picked', files: []});
});

test('a cancelled document picker returns no files', async () => {
  pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});

  expect(await pickers.pickDocuments(1)).toEqual({status: 'picked', files: []});
});
