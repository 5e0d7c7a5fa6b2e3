import type { BusinessRange } from '../../database/checklistRepository';
import { listChangedRecords, type VersionPair } from '../../database/exportRepository';
import { findLiveRecord } from '../../database/recordStore';
import type { Business } from '../../domain/businesses/business';
import { type CalendarDate, formatDate } from '../../domain/dates/calendarDate';
import { isInRange } from '../../domain/dates/periods';
import { getItemTitle, type Item } from '../../domain/items/item';
import { formatDistance } from '../../domain/mileage/miles';
import { formatCents } from '../../domain/money/amounts';
import { getRecordBusinessIds } from '../../domain/records/recordBusinessIds';
import { sumBusinessParts } from '../../domain/reports/businessParts';
import { buildRecordHref } from '../../domain/reports/hrefs';
import type { Report } from '../../domain/reports/report';
import { type ExportRecord, getBusinessYearId } from '../../domain/reports/reportRecords';
import { joinCaption } from '../../domain/text/formatting';
import { getTripTitle, type Trip } from '../../domain/trips/trip';
import type { Services } from '../../services/services';
import { type AccessServices, listVisibleBusinesses } from '../businesses/businessAccess';
import { buildReport } from '../reports/buildReport';
import type { YearRequest } from '../reports/loadJournals';

/** `href` is null when there is no record left to open. */
type LaterChange = { key: string; title: string; caption: string; value: string; href: string | null };

export type ExportStatus = { business: Business; exportDate: CalendarDate; changes: LaterChange[] };

const EXPORTED_FIGURES = [
  { field: 'incomeCents', title: 'Total income' },
  { field: 'estimatedDeductionCents', title: 'Estimated deduction' },
] as const;

function listFigureChanges(exported: ExportRecord, report: Report): LaterChange[] {
  return EXPORTED_FIGURES.filter(({ field }) => exported[field] !== report[field]).map(({ field, title }) => ({
    key: field,
    title,
    caption: `Was ${formatCents(exported[field])}`,
    value: formatCents(report[field]),
    href: null,
  }));
}

function formatValue(record: Item | Trip, businessId: string): string {
  return 'allocations' in record
    ? formatCents(sumBusinessParts(record, businessId))
    : formatDistance(record.distanceTenths);
}

/** Describes only versions that are in `scope`, because any other may belong to a locked business. */
function describeChange({ businessId, range }: BusinessRange, pair: VersionPair<'item' | 'trip'>): LaterChange | null {
  const [previous, current] = [pair.previous, pair.current].map((record) =>
    record?.deletedAt === null && isInRange(record.date, range) && getRecordBusinessIds(record).includes(businessId)
      ? record
      : null,
  );
  const record = current ?? previous;
  if (!record) return null;

  const isItem = 'allocations' in record;
  const value = formatValue(record, businessId);
  const previousValue = previous ? formatValue(previous, businessId) : value;
  const action = (!previous && 'Added') || (!current && 'Removed') || 'Edited';
  return {
    key: record.id,
    title: isItem ? getItemTitle(record) : getTripTitle(record),
    caption: joinCaption(formatDate(record.date), action, previousValue !== value && `Was ${previousValue}`),
    value,
    href: current ? buildRecordHref(isItem ? 'item' : 'trip', record.id) : null,
  };
}

/** Returns the last export of each unlocked business that has one for the year, with the changes since. */
export async function loadExportStatuses(
  services: AccessServices & Pick<Services, 'clock'>,
  { businessIds, year }: YearRequest,
): Promise<ExportStatus[]> {
  const { clock, database } = services;
  const statuses: ExportStatus[] = [];
  for (const business of (await listVisibleBusinesses(services)).filter(({ id }) => businessIds.includes(id))) {
    const exported = await findLiveRecord(database, 'export_record', getBusinessYearId(business.id, year));
    if (exported === null) continue;
    const report = await buildReport(services, { businessIds: [business.id], year });
    const scope = { businessId: business.id, range: report.range };
    const pairs = [
      ...(await listChangedRecords(database, 'item', scope, exported.exportedAt)),
      ...(await listChangedRecords(database, 'trip', scope, exported.exportedAt)),
    ].sort((first, second) => second.current.updatedAt - first.current.updatedAt);
    statuses.push({
      business,
      exportDate: clock.getLocalDate(exported.exportedAt),
      changes: [...listFigureChanges(exported, report), ...pairs.flatMap((pair) => describeChange(scope, pair) ?? [])],
    });
  }
  return statuses;
}
