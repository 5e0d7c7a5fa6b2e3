import { installationMarker } from './installationMarker';

const mockStorage = {};

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: async () => ('keychain' in mockStorage ? { password: mockStorage.keychain } : false),
  setGenericPassword: async (_username, password) => (mockStorage.keychain = password),
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: class {
    exists = 'cache' in mockStorage;
    text = async () => mockStorage.cache;
    write = async (text) => (mockStorage.cache = text);
  },
}));

test('reads the value that was written', async () => {
  await installationMarker.writeMarker('installation-1');

  expect(await installationMarker.readMarker()).toBe('installation-1');
});

test.each(['keychain', 'cache'])('reads null after the %s copy is lost', async (location) => {
  await installationMarker.writeMarker('installation-1');
  delete mockStorage[location];

  expect(await installationMarker.readMarker()).toBeNull();
});
