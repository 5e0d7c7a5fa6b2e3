import { listLedgerEntries } from '../../database/ledgerRepository';
import { type FiscalQuarter, getFiscalQuarter } from '../../domain/dates/periods';
import type { LedgerEntry } from '../../domain/items/ledger';
import type { Report } from '../../domain/reports/report';
import type { Services } from '../../services/services';
import type { AccessServices } from '../businesses/businessAccess';
import { loadBusinessScope } from '../businesses/businessScope';
import { buildReport } from '../reports/buildReport';
import { findYearToFile } from '../reports/findYearToFile';

const RECENT_ENTRY_COUNT = 5;

export type HomeSummary = {
  fiscalQuarter: FiscalQuarter;
  report: Report;
  recentEntries: LedgerEntry[];
  /** The previous fiscal year, until its return is due. Null when it has no records. */
  yearToFile: number | null;
};

export async function loadHomeSummary(services: AccessServices & Pick<Services, 'clock'>): Promise<HomeSummary> {
  const { businessIds, fiscalStartMonth } = await loadBusinessScope(services);
  const fiscalQuarter = getFiscalQuarter(services.clock.getToday(), fiscalStartMonth);
  return {
    fiscalQuarter,
    report: await buildReport(services, { businessIds, ...fiscalQuarter }),
    recentEntries: await listLedgerEntries(
      services.database,
      businessIds,
      {},
      { cursor: null, size: RECENT_ENTRY_COUNT },
    ),
    yearToFile: await findYearToFile(services, { businessIds, fiscalStartMonth }),
  };
}
