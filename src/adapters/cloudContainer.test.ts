import { requireNativeModule } from 'expo';
import { cloudContainer } from './cloudContainer';

jest.mock('expo', () => {
  const nativeModule = { getAccountToken: jest.fn(), listFiles: jest.fn() };
  return { requireNativeModule: () => nativeModule };
});

const nativeModule = requireNativeModule('ICloudContainer');

test.each([
  [{ isUploaded: true }, 'uploaded'],
  [{ isUploaded: false }, 'uploading'],
  [{ isUploaded: false, uploadErrorCode: 4354 }, 'quotaExceeded'],
  [{ isUploaded: false, uploadErrorCode: 4355 }, 'unreachable'],
])('translates %o to %s', async (attributes, uploadStatus) => {
  nativeModule.listFiles.mockResolvedValue([{ path: 'phone/shard.json', ...attributes }]);

  expect(await cloudContainer.listFiles(['shard.'])).toEqual([{ path: 'phone/shard.json', uploadStatus }]);
});

test('translates an undefined account token to null', async () => {
  nativeModule.getAccountToken.mockResolvedValue(undefined);

  expect(await cloudContainer.getAccountToken()).toBeNull();
});
