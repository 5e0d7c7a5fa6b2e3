import { readSetting, writeSetting } from '../../database/settingRepository';
import { INSTALLATION_ID_SETTING } from '../../database/writeTransaction';
import type { Services } from '../../services/services';

/**
 * Assigns a new `installationId` if the database was copied from another iPhone or from an earlier state of this one.
 * Two databases that count edits under one id would overwrite each other's edits unseen. Must run before any write.
 */
export async function verifyInstallationId({
  database,
  idGenerator,
  installationMarker,
}: Pick<Services, 'database' | 'idGenerator' | 'installationMarker'>): Promise<void> {
  const storedId = await readSetting(database, INSTALLATION_ID_SETTING);
  // A needless new id only costs an upload of the shards, so a failing marker must not stop the launch.
  const markedId = await installationMarker.readMarker().catch(console.warn);
  if (storedId !== null && storedId === markedId) return;

  const installationId = idGenerator.generateId();
  await installationMarker.writeMarker(installationId).catch(console.warn);
  await writeSetting(database, INSTALLATION_ID_SETTING, installationId);
}
