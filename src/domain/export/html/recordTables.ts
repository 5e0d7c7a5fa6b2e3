import { groupBy } from '../../collections/groupBy';
import { type CalendarDate, formatDate } from '../../dates/calendarDate';
import { formatMiles } from '../../mileage/miles';
import { formatRate } from '../../mileage/rates';
import { type Amounts, sumAmounts } from '../../reports/amounts';
import { COMPUTED_CATEGORIES } from '../../reports/reportCategories';
import { ROUNDING_DESCRIPTION } from '../../reports/reportRows';
import { buildWorksheet, getGroupKey } from '../../reports/worksheet';
import { joinCaption } from '../../text/formatting';
import { getTripTitle } from '../../trips/trip';
import { AMOUNT_HEADERS } from '../businessText';
import {
  type BusinessContent,
  FILE_PROBLEMS,
  type FileProblems,
  getEventName,
  isFileIncluded,
  type LedgerRow,
  type LoggedTrip,
} from '../packageContent';
import { describeTripSource } from '../tripSource';
import {
  buildTableViews,
  type Cell,
  type Column,
  createMoneyCell,
  createOptionalMoneyCell,
  type RowInput,
  type TableView,
} from './tableView';

export const AMOUNT_COLUMNS = AMOUNT_HEADERS.map((header): Column => [header, 'number']);

/** A safe name holds no underscore, so the ids of two businesses cannot collide. */
export function getSectionId({ safeName }: BusinessContent, sectionKey: string): string {
  return `${safeName}_${sectionKey}`;
}

export function createDateCell(date: CalendarDate | undefined): Cell {
  return date ? { text: formatDate(date), sortKey: date } : '';
}

export function createAmountCells(amounts: Partial<Amounts>, cents: number, href?: string): Cell[] {
  return [
    ...[amounts.grossCents, amounts.refundedCents, amounts.excludedCents].map(createOptionalMoneyCell),
    createMoneyCell(cents, href),
  ];
}

function listCaptions(row: LedgerRow): string[] {
  const { category, description, evidence, exclusionReason } = row;
  return [
    joinCaption(
      category.name !== description && category.name,
      getEventName(row),
      evidence?.paidWith,
      evidence?.splitNote,
      evidence?.reference,
    ),
    joinCaption(evidence?.attendees, evidence?.contacts, evidence?.businessPurpose),
    evidence?.note ?? '',
    exclusionReason ? `Excluded: ${exclusionReason}` : '',
  ].filter(Boolean);
}

function createFilesCell(content: BusinessContent, { category, evidence }: LedgerRow, problems: FileProblems): Cell {
  if (category.id === COMPUTED_CATEGORIES.standardMileage.id)
    return { text: 'Mileage log', href: `#${getSectionId(content, 'mileage')}` };
  const fileLinks = (evidence?.files ?? []).map(({ label, packagePath, hasPreview }) => {
    const problem = problems.get(packagePath);
    return {
      label,
      path: isFileIncluded(problem) ? packagePath : null,
      hasPreview: hasPreview && !problem,
      problem: problem ? FILE_PROBLEMS[problem] : null,
    };
  });
  return { text: '', fileLinks };
}

/** Builds one table of records per line of the worksheet, in the worksheet's order. */
export function buildRecordTables(content: BusinessContent, problems: FileProblems): TableView[] {
  const rowsByGroup = groupBy(content.ledger, ({ category }) => getGroupKey(content.report, category));
  const lines = buildWorksheet(content.report).flatMap(({ rows }) => rows.filter(({ type }) => type === 'line'));
  return lines.flatMap(({ groupKey, lineNumber, label }) => {
    const rows = rowsByGroup.get(groupKey ?? '') ?? [];
    const total = sumAmounts(rows);
    return buildTableViews({
      id: getSectionId(content, groupKey ?? ''),
      title: lineNumber ? `Line ${lineNumber}. ${label}` : label,
      isSortable: true,
      columns: [['Date', 'short'], ['Description', 'main'], ['Receipts', 'text'], ...AMOUNT_COLUMNS],
      rows: rows.map((row) => ({
        cells: [
          createDateCell(row.item?.date),
          { text: row.description, captions: listCaptions(row) },
          createFilesCell(content, row, problems),
          ...createAmountCells(row, row.deductibleCents),
        ],
      })),
      totalCells: ['', 'Total', '', ...createAmountCells(total, total.deductibleCents)],
    });
  });
}

function createTripRow({
  trip,
  vehicleName,
  entryDate,
  millsPerMile,
  valueCents,
  missingValueReason,
}: LoggedTrip): RowInput {
  return {
    cells: [
      createDateCell(trip.date),
      {
        text: joinCaption(getTripTitle(trip), trip.isRoundTrip && 'Round trip'),
        captions: [joinCaption(vehicleName, describeTripSource(trip), `Entered ${formatDate(entryDate)}`)],
      },
      trip.purpose,
      { text: formatMiles(trip.distanceTenths), sortKey: trip.distanceTenths },
      millsPerMile === null ? '' : { text: formatRate(millsPerMile), sortKey: millsPerMile },
      valueCents === null ? (missingValueReason ?? '') : createMoneyCell(valueCents),
    ],
  };
}

export function buildMileageLogTables(content: BusinessContent): TableView[] {
  const { trips, roundingCents, total } = content.mileageLog;
  const roundingRows =
    roundingCents === 0 ? [] : [{ cells: ['', ROUNDING_DESCRIPTION, '', '', '', createMoneyCell(roundingCents)] }];
  return buildTableViews({
    id: getSectionId(content, 'mileage'),
    title: 'Mileage log',
    note: 'Business trips only. The total is rounded once per rate, not per trip.',
    isSortable: true,
    columns: [
      ['Date', 'short'],
      ['Route', 'main'],
      ['Purpose', 'text'],
      ['Miles', 'number'],
      ['Rate', 'number'],
      ['Value', 'number'],
    ],
    rows: [...trips.map(createTripRow), ...roundingRows],
    totalCells: ['', 'Total', '', formatMiles(total.distanceTenths), '', createMoneyCell(total.valueCents)],
  });
}
