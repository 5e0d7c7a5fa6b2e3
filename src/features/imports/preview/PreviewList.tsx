import { type ReactElement, type ReactNode, useMemo } from 'react';
import { formatDate, formatDateRange } from '../../../domain/dates/calendarDate';
import { getDateRange } from '../../../domain/imports/dateRanges';
import type { ImportRows, MoneyRow, OmittedRow, TripRow } from '../../../domain/imports/reading/importRows';
import type { TableRow } from '../../../domain/imports/reading/table';
import { formatMiles } from '../../../domain/mileage/miles';
import { formatCents } from '../../../domain/money/amounts';
import { sumBy } from '../../../domain/money/arithmetic';
import { redactCardNumbers } from '../../../domain/text/cardNumbers';
import { formatCount, joinCaption } from '../../../domain/text/formatting';
import { getTripTitle } from '../../../domain/trips/trip';
import { Card, type Statistic, StatisticRow } from '../../../ui/Card';
import { GroupedList } from '../../../ui/GroupedList';
import { ListRow } from '../../../ui/ListRow';
import { SectionHeader } from '../../../ui/ListSection';
import { Text } from '../../../ui/Text';
import type { ImportPreview } from '../../../workflows/imports/importPreview';
import { AmountRow } from '../AmountRow';

type PreviewRow = MoneyRow | TripRow | OmittedRow | TableRow;

function listStatistics({ moneyRows, tripRows }: ImportRows): Statistic[] {
  if (tripRows.length > 0)
    return [{ label: 'Miles', value: formatMiles(sumBy(tripRows, (row) => row.distanceTenths)) }];
  return [
    { label: 'Money out', value: formatCents(sumBy(moneyRows, (row) => Math.max(-row.amountCents, 0))) },
    { label: 'Money in', value: formatCents(sumBy(moneyRows, (row) => Math.max(row.amountCents, 0))), color: 'income' },
  ];
}

/** `rows` must hold at least one readable row. */
export function PreviewSummary({ rows, layoutName }: { rows: ImportRows; layoutName?: string }): ReactNode {
  const readableRows = [...rows.moneyRows, ...rows.tripRows];
  const omittedCount = rows.omittedRows.length;
  return (
    <Card>
      <Text variant="heading">{formatDateRange(getDateRange(readableRows))}</Text>
      <Text variant="secondary">
        {joinCaption(
          layoutName,
          formatCount(readableRows.length, 'row'),
          omittedCount > 0 && `${omittedCount} left out`,
        )}
      </Text>
      <StatisticRow statistics={listStatistics(rows)} />
    </Card>
  );
}

/** Unreadable rows come first, so that they are seen. While a question is open, the rows are shown as they are written. */
function listPreviewRows({ file, rows }: ImportPreview): PreviewRow[] {
  if (!rows) return file.rows;
  return [
    ...rows.omittedRows.filter(({ isUnreadable }) => isUnreadable),
    ...rows.moneyRows,
    ...rows.tripRows,
    ...rows.omittedRows.filter(({ isUnreadable }) => !isUnreadable),
  ];
}

function getSectionTitle(row: PreviewRow): string {
  if (!('reason' in row)) return 'In this file';
  return row.isUnreadable ? 'Can’t be read' : 'Left out';
}

function renderPreviewRow(row: PreviewRow): ReactNode {
  if ('reason' in row) return <ListRow title={`Line ${row.lineNumber}`} subtitle={row.reason} />;
  if ('cells' in row) return <ListRow title={redactCardNumbers(joinCaption(...row.cells))} />;
  if ('distanceTenths' in row) {
    const subtitle = joinCaption(formatDate(row.date), row.category, row.purpose);
    return <ListRow title={getTripTitle(row)} subtitle={subtitle} value={`${formatMiles(row.distanceTenths)} mi`} />;
  }
  const subtitle = joinCaption(formatDate(row.date), row.amountCents < 0 ? 'Money out' : 'Money in');
  return <AmountRow title={row.description} subtitle={subtitle} signedCents={row.amountCents} />;
}

/** Lists every row of the file beneath `children`. */
export function PreviewList({ preview, children }: { preview: ImportPreview; children: ReactElement }): ReactNode {
  // An OFX file can have all its rows on one line, so a line number is no key.
  const rowIndexes = useMemo(() => new Map(listPreviewRows(preview).map((row, index) => [row, index])), [preview]);
  const rows = useMemo(() => [...rowIndexes.keys()], [rowIndexes]);
  return (
    <GroupedList
      rows={rows}
      getRowKey={(row) => String(rowIndexes.get(row))}
      getSectionKey={getSectionTitle}
      renderSectionHeader={(row) => <SectionHeader title={getSectionTitle(row)} />}
      renderRow={renderPreviewRow}
      header={children}
    />
  );
}
