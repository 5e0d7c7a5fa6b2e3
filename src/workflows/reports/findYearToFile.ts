import { hasRecordsInRange } from '../../database/reportRepository';
import { getFilingYear, getFiscalYear, getYearRange } from '../../domain/dates/periods';
import type { Services } from '../../services/services';
import type { BusinessScope } from '../businesses/businessScope';

/** Returns the previous fiscal year until its return is due, provided that it has records. */
export async function findYearToFile(
  { clock, database }: Pick<Services, 'clock' | 'database'>,
  { businessIds, fiscalStartMonth }: Pick<BusinessScope, 'businessIds' | 'fiscalStartMonth'>,
): Promise<number | null> {
  const today = clock.getToday();
  const filingYear = getFilingYear(today, fiscalStartMonth);
  if (filingYear === getFiscalYear(today, fiscalStartMonth)) return null;
  return (await hasRecordsInRange(database, businessIds, getYearRange(filingYear, fiscalStartMonth)))
    ? filingYear
    : null;
}
