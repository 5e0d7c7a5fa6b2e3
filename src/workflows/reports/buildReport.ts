import { loadCategoryCatalog } from '../../database/categoryRepository';
import { loadRateTable } from '../../database/mileageRateRepository';
import { sumBusinessDistanceByDate, sumByCategory } from '../../database/reportRepository';
import { getCommonFiscalStartMonth } from '../../domain/businesses/business';
import { getQuarterRange, getYearRange, type Quarter } from '../../domain/dates/periods';
import { computeMileageTotal } from '../../domain/mileage/valuation';
import { computeReport, type Report } from '../../domain/reports/report';
import { type AccessServices, listVisibleBusinesses } from '../businesses/businessAccess';

/** Without `quarter`, the report covers the whole fiscal year. */
export type ReportRequest = { businessIds: string[]; year: number; quarter?: Quarter | null };

/** The one source of figures for screens and exports. It leaves out locked businesses. */
export async function buildReport(
  services: AccessServices,
  { businessIds, year, quarter }: ReportRequest,
): Promise<Report> {
  const { database } = services;
  const businesses = (await listVisibleBusinesses(services)).filter((business) => businessIds.includes(business.id));
  const visibleBusinessIds = businesses.map((business) => business.id);
  const fiscalStartMonth = getCommonFiscalStartMonth(businesses);
  const range = quarter ? getQuarterRange({ year, quarter }, fiscalStartMonth) : getYearRange(year, fiscalStartMonth);
  const distances = await sumBusinessDistanceByDate(database, visibleBusinessIds, range);
  return computeReport({
    taxYear: year,
    range,
    catalog: await loadCategoryCatalog(database),
    sums: await sumByCategory(database, visibleBusinessIds, range),
    mileage: computeMileageTotal(await loadRateTable(database), distances),
  });
}
