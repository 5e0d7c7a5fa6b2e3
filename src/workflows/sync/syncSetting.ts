import type { Setting } from '../../database/settingRepository';

export const SYNC_ENABLED_SETTING: Setting<boolean> = { key: 'isSyncEnabled', defaultValue: false };

/** The iCloud account that this phone syncs with. Null until the first sync, which adopts the current account. */
export const SYNC_ACCOUNT_SETTING: Setting<string | null> = { key: 'syncAccountToken', defaultValue: null };
