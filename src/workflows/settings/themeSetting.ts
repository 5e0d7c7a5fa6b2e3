import type { Setting } from '../../database/settingRepository';
import type { ThemePreference } from '../../services/appearance';

export const THEME_SETTING: Setting<ThemePreference> = { key: 'theme', defaultValue: 'dark' };
