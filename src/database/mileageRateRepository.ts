import { buildRateTable, type MileageRate } from '../domain/mileage/rates';
import { listLiveRecords } from './recordStore';
import type { Database } from './schema';

export async function loadRateTable(database: Database): Promise<MileageRate[]> {
  return buildRateTable(await listLiveRecords(database, 'mileage_rate'));
}
