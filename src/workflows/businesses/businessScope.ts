import { listBoundaryDates } from '../../database/recordDateRepository';
import { listLiveRecords } from '../../database/recordStore';
import { readSetting, type Setting, writeSetting } from '../../database/settingRepository';
import { type Business, type BusinessName, getCommonFiscalStartMonth } from '../../domain/businesses/business';
import { getFilingYear, getFiscalYear } from '../../domain/dates/periods';
import type { Services } from '../../services/services';
import { type AccessServices, isBusinessVisible } from './businessAccess';

/** What the business switcher currently selects. */
export type BusinessScope = {
  visibleBusinesses: Business[];
  lockedBusinesses: BusinessName[];
  /** Null means "All businesses". */
  selectedBusiness: Business | null;
  /** The selected business, or every visible one. */
  businessIds: string[];
  /** The business that a new record starts with. */
  defaultBusinessId: string | null;
  fiscalStartMonth: number;
};

const SELECTED_BUSINESS_SETTING: Setting<string | null> = { key: 'selectedBusinessId', defaultValue: null };

export async function loadBusinessScope({ database, unlockedBusinessIds }: AccessServices): Promise<BusinessScope> {
  const businesses = await listLiveRecords(database, 'business');
  const selectedId =
    businesses.length === 1 ? businesses[0]?.id : await readSetting(database, SELECTED_BUSINESS_SETTING);
  const visibleBusinesses = businesses.filter((business) => isBusinessVisible(business, unlockedBusinessIds));
  const selectedBusiness = visibleBusinesses.find((business) => business.id === selectedId) ?? null;
  const scopedBusinesses = selectedBusiness ? [selectedBusiness] : visibleBusinesses;
  return {
    visibleBusinesses,
    lockedBusinesses: businesses
      .filter((business) => !visibleBusinesses.includes(business))
      .map(({ id, name }) => ({ id, name })),
    selectedBusiness,
    businessIds: scopedBusinesses.map((business) => business.id),
    defaultBusinessId: scopedBusinesses[0]?.id ?? null,
    fiscalStartMonth: getCommonFiscalStartMonth(scopedBusinesses),
  };
}

/** A null `businessId` selects "All businesses". */
export function selectBusiness({ database }: Pick<Services, 'database'>, businessId: string | null): Promise<void> {
  return writeSetting(database, SELECTED_BUSINESS_SETTING, businessId);
}

/** Lists the fiscal years that a year picker offers, newest first: from the first record to today or the last record. */
export async function listScopeYears(services: AccessServices & Pick<Services, 'clock'>): Promise<number[]> {
  const { businessIds, fiscalStartMonth } = await loadBusinessScope(services);
  const today = services.clock.getToday();
  const boundaryDates = await Promise.all(businessIds.map((id) => listBoundaryDates(services.database, id)));
  const years = [today, ...boundaryDates.flat()].map((date) => getFiscalYear(date, fiscalStartMonth));
  const firstYear = Math.min(...years, getFilingYear(today, fiscalStartMonth));
  const lastYear = Math.max(...years);
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => lastYear - index);
}
