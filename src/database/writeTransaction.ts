import type { RecordOf, RecordType } from '../domain/records/recordTypes';
import type { IdGenerator } from '../services/idGenerator';
import type { Services } from '../services/services';
import type { Database } from './schema';
import { readSetting, type Setting, writeSetting } from './settingRepository';

export type WriteServices = Pick<Services, 'database' | 'clock' | 'idGenerator'>;

/** `previous` is null when the write created the record. */
export type RecordChange = {
  recordType: RecordType;
  previous: RecordOf<RecordType> | null;
  current: RecordOf<RecordType>;
};

export type WriteTransaction = {
  database: Database;
  nowMs: number;
  installationId: string;
  /** The writes so far, in order. A workflow returns them so that its screen can offer Undo. */
  changes: RecordChange[];
};

export const INSTALLATION_ID_SETTING: Setting<string | null> = { key: 'installationId', defaultValue: null };

async function getOrCreateInstallationId(database: Database, idGenerator: IdGenerator): Promise<string> {
  const storedId = await readSetting(database, INSTALLATION_ID_SETTING);
  if (storedId !== null) return storedId;
  const installationId = idGenerator.generateId();
  await writeSetting(database, INSTALLATION_ID_SETTING, installationId);
  return installationId;
}

/** Runs one user action atomically. `operation` must use `transaction.database` and await no device service. */
export function runWriteTransaction<Result>(
  services: WriteServices,
  operation: (transaction: WriteTransaction) => Promise<Result>,
): Promise<Result> {
  return services.database.transaction().execute(async (database) => {
    const installationId = await getOrCreateInstallationId(database, services.idGenerator);
    return operation({ database, nowMs: services.clock.getNowMs(), installationId, changes: [] });
  });
}
