import { launchImageLibraryAsync } from 'expo-image-picker';
import { describeError } from '../domain/errors/userFacingError';
import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

test.each([
  ['ERR_FAILED_TO_READ_IMAGE', 'Failed to read picked image', /iCloud/],
  ['ERR_FAILED_TO_WRITE_IMAGE', 'There isn’t enough space', /out of storage/],
])('names the cause of %s', async (code, message, expectedMessage) => {
  launchImageLibraryAsync.mockRejectedValue(Object.assign(new Error(message), { code }));

  expect(await photoPicker.pickPhotos().catch(describeError)).toMatch(expectedMessage);
});
