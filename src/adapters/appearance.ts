import { Appearance as NativeAppearance } from 'react-native';
import type { Appearance } from '../services/appearance';

export const appearance: Appearance = {
  applyTheme: (preference) => NativeAppearance.setColorScheme(preference === 'system' ? 'auto' : preference),
};
