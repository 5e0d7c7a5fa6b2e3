import { getGenericPassword, isPasscodeAuthAvailable } from 'react-native-keychain';
import { authenticator } from './authenticator';

jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: {},
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  isPasscodeAuthAvailable: jest.fn(),
  setGenericPassword: async () => ({ service: 'business-lock' }),
}));

const CANCEL_ERROR = Object.assign(new Error('User canceled the operation.'), { code: 'E_AUTH_CANCELED' });

beforeEach(() => isPasscodeAuthAvailable.mockResolvedValue(true));

test('authenticates on a new phone by writing the missing item and reading it', async () => {
  getGenericPassword.mockResolvedValueOnce(false).mockResolvedValueOnce({ username: 'owner' });

  expect(await authenticator.authenticate('Unlock')).toBe('authenticated');
});

test('does not take a successful write for authentication', async () => {
  getGenericPassword.mockResolvedValueOnce(false).mockRejectedValueOnce(CANCEL_ERROR);

  expect(await authenticator.authenticate('Unlock')).toBe('cancelled');
});

test('reports a phone without a passcode', async () => {
  isPasscodeAuthAvailable.mockResolvedValue(false);

  expect(await authenticator.authenticate('Unlock')).toBe('noPasscode');
});
