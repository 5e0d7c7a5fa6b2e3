import { listSavedTrips } from '../../database/tripRepository';
import { type DateRange, formatDate } from '../../domain/dates/calendarDate';
import { formatMiles } from '../../domain/mileage/miles';
import { formatCents } from '../../domain/money/amounts';
import { sumBy } from '../../domain/money/arithmetic';
import { type Figure, FIGURE_NAMES, getFigureCents } from '../../domain/reports/amounts';
import { buildRecordHref } from '../../domain/reports/hrefs';
import type { Journal } from '../../domain/reports/journal';
import { buildMileageLog } from '../../domain/reports/journalMileage';
import { listReportRows, type ReportRow, ROUNDING_DESCRIPTION } from '../../domain/reports/reportRows';
import { joinCaption } from '../../domain/text/formatting';
import { getTripTitle } from '../../domain/trips/trip';
import type { AccessServices } from '../businesses/businessAccess';
import { loadJournals, type ReportRequest } from './loadJournals';

/** A main figure, the total of a category or, with `reason`, what the estimate leaves out of that category. */
export type FigureSelector = { figure: Figure } | { categoryId: string; reason?: string };

type FigureEntry = {
  title: string;
  caption: string;
  cents: number;
  /** Opens the record. Null for a computed amount. */
  href: string | null;
};

export type FigureRow = FigureEntry & { key: string; businessId: string; businessName: string };

export type FigureDetail = { title: string; range: DateRange; totalCents: number; rows: FigureRow[] };

/** Returns null when `row` has no part in the selected figure. */
function getSelectedCents(selector: FigureSelector, row: ReportRow): number | null {
  if ('figure' in selector) return getFigureCents(selector.figure, row) || null;
  if (row.category.id !== selector.categoryId) return null;
  if (selector.reason) return row.exclusionReason === selector.reason ? row.excludedCents : null;
  return row.item ? row.netCents : row.netCents || null;
}

function describeRow(row: ReportRow, cents: number): FigureEntry {
  const { item } = row;
  const paidCents = Math.abs(row.grossCents - row.refundedCents);
  return {
    title: row.description,
    caption: joinCaption(
      item && formatDate(item.date),
      item?.kind === 'refund' && 'Refund',
      row.category.name !== row.description && row.category.name,
      item && paidCents !== Math.abs(cents) && `Part of ${formatCents(paidCents)}`,
    ),
    cents,
    href: item && buildRecordHref('item', item.itemId),
  };
}

async function listTripEntries(
  { database }: AccessServices,
  journal: Journal,
  range: DateRange,
): Promise<FigureEntry[]> {
  const savedTrips = (await listSavedTrips(database, [journal.business.id], range)).reverse();
  const { trips, roundingCents } = buildMileageLog(journal, range, savedTrips);
  const entries = trips.map(({ trip, valueCents, missingValueReason }): FigureEntry => ({
    title: getTripTitle(trip),
    caption: joinCaption(formatDate(trip.date), `${formatMiles(trip.distanceTenths)} miles`, missingValueReason),
    cents: valueCents ?? 0,
    href: buildRecordHref('trip', trip.id),
  }));
  const rounding = {
    title: ROUNDING_DESCRIPTION,
    caption: 'The total is rounded once, not per trip',
    cents: roundingCents,
    href: null,
  };
  return roundingCents === 0 ? entries : [...entries, rounding];
}

/** Lists the records that sum to one figure of a report, by business and then by date. */
export async function loadFigureDetail(
  services: AccessServices,
  request: ReportRequest,
  selector: FigureSelector,
): Promise<FigureDetail> {
  const { journals, range } = await loadJournals(services, request, 'item');
  const figure = 'figure' in selector ? selector.figure : null;
  let title = figure ? FIGURE_NAMES[figure] : 'Records';
  const rows: FigureRow[] = [];
  for (const journal of journals) {
    const { id: businessId, name: businessName } = journal.business;
    const addRow = (entry: FigureEntry): number =>
      rows.push({ key: String(rows.length), businessId, businessName, ...entry });
    if (figure === 'mileage') {
      (await listTripEntries(services, journal, range)).forEach(addRow);
      continue;
    }
    for (const row of listReportRows(journal, range)) {
      const cents = getSelectedCents(selector, row);
      if (cents === null) continue;
      addRow(describeRow(row, cents));
      if (figure === null) title = row.category.name;
    }
  }
  return { title, range, totalCents: sumBy(rows, (row) => row.cents), rows };
}
