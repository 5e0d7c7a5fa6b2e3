import { readSetting } from '../../database/settingRepository';
import type { Services } from '../../services/services';
import { getStoredFileUri } from '../files/storedFiles';
import { SYNC_ENABLED_SETTING } from './syncSetting';

export type StoredFileStatus = 'present' | 'downloading' | 'missing';

/**
 * `relativePath` is the `filePath` or `thumbnailPath` of an attachment. A record can arrive before its file, which sync
 * keeps requesting. A query whose key starts with 'sync_state' is refetched after each sync.
 */
export async function getStoredFileStatus(
  { database, fileStorage }: Pick<Services, 'database' | 'fileStorage'>,
  relativePath: string,
): Promise<StoredFileStatus> {
  if ((await fileStorage.getSizeBytes(getStoredFileUri(fileStorage, relativePath))) !== null) return 'present';
  return (await readSetting(database, SYNC_ENABLED_SETTING)) ? 'downloading' : 'missing';
}
