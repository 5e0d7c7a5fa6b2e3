import { File, Paths } from 'expo-file-system';
import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain';
import type { InstallationMarker } from '../services/installationMarker';

const MARKER_NAME = 'installation-marker';

// The value is stored twice. A this-device-only keychain item never reaches another iPhone, but it returns when the same
// iPhone is restored to an earlier state. The caches directory is in no device backup.
export const installationMarker: InstallationMarker = {
  async readMarker() {
    const file = new File(Paths.cache, MARKER_NAME);
    const credentials = await getGenericPassword({ service: MARKER_NAME });
    return credentials && file.exists && credentials.password === (await file.text()) ? credentials.password : null;
  },

  async writeMarker(value) {
    await setGenericPassword('installation', value, {
      service: MARKER_NAME,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await new File(Paths.cache, MARKER_NAME).write(value);
  },
};
