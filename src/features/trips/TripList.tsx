import { type ReactElement, type ReactNode, useMemo } from 'react';
import { getMonth, getMonthName } from '../../domain/dates/calendarDate';
import { formatDistance } from '../../domain/mileage/miles';
import { formatCents } from '../../domain/money/amounts';
import { joinCaption } from '../../domain/text/formatting';
import type { Trip } from '../../domain/trips/trip';
import type { TripTotals } from '../../domain/trips/tripTotals';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/ListSection';
import { Text } from '../../ui/Text';
import { QueryView } from '../shell/QueryView';
import { TripRow } from './TripRow';
import { useReviewTripsQuery, useTripListQuery } from './queries';

type Row = Trip | 'rounding';

type TripListProps = { year: number; yearLabel: string; totals: TripTotals | undefined; header: ReactElement };

function getSectionTitle(row: Row): string {
  if (row === 'rounding') return 'Whole year';
  return row.status === 'review' ? 'To review' : getMonthName(getMonth(row.date));
}

function describeSectionTotal(firstRow: Row, totals: TripTotals | undefined): string {
  if (firstRow !== 'rounding' && firstRow.status === 'review') return 'Not counted yet';
  const subtotal = firstRow === 'rounding' ? totals : totals?.subtotalsByMonth[getMonth(firstRow.date)];
  if (!subtotal) return '';
  return joinCaption(
    formatDistance(subtotal.distanceTenths),
    subtotal.valueCents > 0 && formatCents(subtotal.valueCents),
  );
}

/** Lists the unreviewed trips, then the trips of `year` by month, then the row that makes them add up to `totals`. */
export function TripList({ year, yearLabel, totals, header }: TripListProps): ReactNode {
  const { data: reviewTrips } = useReviewTripsQuery();
  const listQuery = useTripListQuery(year);
  const { data: trips, hasNextPage, isFetching, fetchNextPage } = listQuery;
  const roundingCents = totals?.roundingCents ?? 0;
  const rows = useMemo((): Row[] => {
    if (trips === undefined) return [];
    const tripRows = [...(reviewTrips ?? []), ...trips];
    return roundingCents === 0 || hasNextPage ? tripRows : [...tripRows, 'rounding'];
  }, [reviewTrips, trips, roundingCents, hasNextPage]);

  return (
    <GroupedList
      rows={rows}
      header={header}
      getRowKey={(row) => (row === 'rounding' ? row : row.id)}
      getSectionKey={getSectionTitle}
      renderSectionHeader={(row) => (
        <SectionHeader
          title={getSectionTitle(row)}
          detail={
            <Text variant="secondary" isNumeric>
              {describeSectionTotal(row, totals)}
            </Text>
          }
        />
      )}
      renderRow={(row) =>
        row === 'rounding' ? (
          <ListRow
            title="Rounding"
            subtitle="The year’s miles are added up first, then valued."
            value={formatCents(roundingCents)}
          />
        ) : (
          <TripRow trip={row} hasYear={row.status === 'review'} />
        )
      }
      onEndReached={() => {
        if (hasNextPage && !isFetching) void fetchNextPage();
      }}
      // Until `totals` has loaded, the header shows the loading or error state.
      emptyState={
        totals && (
          <QueryView query={listQuery}>
            {() => (
              <EmptyState
                symbol="car"
                title={`No trips in ${yearLabel}`}
                message="Tap Start trip when you leave, or enter the miles afterward."
              />
            )}
          </QueryView>
        )
      }
    />
  );
}
