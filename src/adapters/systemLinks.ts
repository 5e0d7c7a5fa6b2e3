import { Linking } from 'react-native';
import type { SystemLinks } from '../services/systemLinks';

export const systemLinks: SystemLinks = {
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
};
