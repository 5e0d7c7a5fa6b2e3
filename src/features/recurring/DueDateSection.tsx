import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatDate } from '../../domain/dates/calendarDate';
import { findNextDueDate, listOpenDueDates, type Settlement } from '../../domain/recurring/dueDates';
import { buildDueDateHref, type RecurringTemplate } from '../../domain/recurring/recurringTemplate';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { useToday } from '../shell/useToday';

const MAX_ROW_COUNT = 13;

type DueDateSectionProps = { template: RecurringTemplate; settlements: Settlement[] };

/** The next due date, for a bill paid early, and the latest dates before it. */
export function DueDateSection({ template, settlements }: DueDateSectionProps): ReactNode {
  const today = useToday();
  const endDate = findNextDueDate(template, settlements, today) ?? today;
  const openRows = listOpenDueDates(template, settlements, { endDate }).map((dueDate) => ({
    dueDate,
    itemId: null,
    status: null,
  }));
  const settledRows = settlements.map(({ dueDate, itemId }) => ({
    dueDate,
    itemId,
    status: itemId ? 'Recorded' : 'Skipped',
  }));
  const rows = [...openRows, ...settledRows].sort((first, second) => (first.dueDate < second.dueDate ? 1 : -1));
  if (rows.length === 0) return null;

  return (
    <ListSection title="Due dates">
      {rows.slice(0, MAX_ROW_COUNT).map(({ dueDate, itemId, status }) => (
        <ListRow
          key={`${dueDate}/${status}`}
          title={formatDate(dueDate)}
          value={status ?? 'Record'}
          valueColor={status ? 'textSecondary' : 'accent'}
          hasChevron
          onPress={() =>
            router.push(itemId ? { pathname: '/item', params: { id: itemId } } : buildDueDateHref(template.id, dueDate))
          }
        />
      ))}
    </ListSection>
  );
}
