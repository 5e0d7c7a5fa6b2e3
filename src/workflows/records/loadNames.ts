import { loadCategoryCatalog } from '../../database/categoryRepository';
import { listLiveRecords } from '../../database/recordStore';
import type { Database } from '../../database/schema';
import { listVehicles } from '../../database/vehicleRepository';
import type { NamesById } from '../../domain/records/describeDifferences';

export async function loadNames(database: Database): Promise<NamesById> {
  const namedRecords = [
    ...(await loadCategoryCatalog(database)).values(),
    ...(await listVehicles(database)),
    ...(await listLiveRecords(database, 'business')),
    ...(await listLiveRecords(database, 'event')),
    ...(await listLiveRecords(database, 'payment_label')),
    ...(await listLiveRecords(database, 'contact')),
  ];
  return new Map(namedRecords.map(({ id, name }) => [id, name]));
}
