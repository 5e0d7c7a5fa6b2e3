import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  setGenericPassword,
} from 'react-native-keychain';
import { getErrorCode } from '../domain/errors/errorCode';
import type { Authenticator } from '../services/authenticator';

// Reading this disposable keychain item is what makes iOS authenticate the owner.
const SERVICE = 'business-lock';
const REFUSAL_CODES = ['E_AUTH_CANCELED', 'E_AUTH_ERROR', 'E_AUTH_INTERACTION_NOT_ALLOWED'];

async function readGuardedItem(title: string): Promise<boolean> {
  return (await getGenericPassword({ service: SERVICE, authenticationPrompt: { title } })) !== false;
}

export const authenticator: Authenticator = {
  async authenticate(reason) {
    if (!(await isPasscodeAuthAvailable())) return 'noPasscode';
    try {
      if (await readGuardedItem(reason)) return 'authenticated';
      // A missing item, as on a new phone, resolves false without a prompt. Writing it does not authenticate either.
      await setGenericPassword('owner', 'unused', {
        service: SERVICE,
        accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
        accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      });
      return (await readGuardedItem(reason)) ? 'authenticated' : 'cancelled';
    } catch (error) {
      if (REFUSAL_CODES.includes(getErrorCode(error) ?? '')) return 'cancelled';
      throw error;
    }
  },
};
