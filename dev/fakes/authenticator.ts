import type { Authenticator } from '../../src/services/authenticator';
import type { Dialogs } from '../../src/services/dialogs';

export function createFakeAuthenticator(dialogs: Dialogs): Authenticator {
  return {
    async authenticate(reason) {
      const result = await dialogs.showAlert({
        title: 'Sample Face ID',
        message: reason,
        actions: [
          { label: 'Match face', value: 'authenticated' },
          { label: 'No passcode is set', value: 'noPasscode' },
        ],
        cancelLabel: 'Cancel',
      });
      return result ?? 'cancelled';
    },
  };
}
