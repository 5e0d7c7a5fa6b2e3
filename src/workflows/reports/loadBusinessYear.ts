import { findLiveRecord } from '../../database/recordStore';
import type { Business } from '../../domain/businesses/business';
import { type BusinessYear, getBusinessYearId } from '../../domain/reports/reportRecords';
import type { AccessServices } from '../businesses/businessAccess';
import { loadRecord } from '../records/loadRecord';

export type LoadedBusinessYear = {
  business: Business;
  year: number;
  /** Null until the owner enters a figure. */
  record: BusinessYear | null;
  previousClosingInventoryCents: number | null;
};

export async function loadBusinessYear(
  services: AccessServices,
  businessId: string,
  year: number,
): Promise<LoadedBusinessYear> {
  const { database } = services;
  const business = await loadRecord(services, 'business', businessId);
  const record = await findLiveRecord(database, 'business_year', getBusinessYearId(businessId, year));
  const previous = await findLiveRecord(database, 'business_year', getBusinessYearId(businessId, year - 1));
  return { business, year, record, previousClosingInventoryCents: previous?.closingInventoryCents ?? null };
}
