import { listReplacedVersions } from '../../database/historyRepository';
import { describeDifferences, type FieldDifference } from '../../domain/records/describeDifferences';
import { getRecordBusinessIds } from '../../domain/records/recordBusinessIds';
import type { RecordOf, RecordType } from '../../domain/records/recordTypes';
import { type AccessServices, listVisibleBusinessIds } from '../businesses/businessAccess';
import { loadNames } from './loadNames';
import { loadRecord } from './loadRecord';

/** In `differences`, the first value is this version's and the second is the current one. */
export type EarlierVersion<Type extends RecordType> = { version: RecordOf<Type>; differences: FieldDifference[] };

/** Lists the versions that differ from the current one, newest first, except those filed under a hidden business. */
export async function listEarlierVersions<Type extends RecordType>(
  services: AccessServices,
  recordType: Type,
  id: string,
): Promise<EarlierVersion<Type>[]> {
  const current = await loadRecord(services, recordType, id);
  const allowedBusinessIds = [...(await listVisibleBusinessIds(services)), ...getRecordBusinessIds(current)];
  const names = await loadNames(services.database);
  return (await listReplacedVersions(services.database, recordType, id))
    .filter((version) => version.deletedAt === null)
    .filter((version) => getRecordBusinessIds(version).every((businessId) => allowedBusinessIds.includes(businessId)))
    .map((version) => ({ version, differences: describeDifferences(version, current, names) }))
    .filter(({ differences }) => differences.length > 0);
}
