import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatDate } from '../../domain/dates/calendarDate';
import { findNextDueDate, type Settlement } from '../../domain/recurring/dueDates';
import { buildDueDateHref, type RecurringTemplate } from '../../domain/recurring/recurringTemplate';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { useServices } from '../shell/servicesContext';

const MAX_SETTLEMENT_COUNT = 12;

type DueDateSectionProps = { template: RecurringTemplate; settlements: Settlement[] };

/** The next due date, for a bill paid early, and the latest dates that were recorded or skipped. */
export function DueDateSection({ template, settlements }: DueDateSectionProps): ReactNode {
  const nextDueDate = findNextDueDate(template, settlements, useServices().clock.getToday());
  if (nextDueDate === null && settlements.length === 0) return null;
  return (
    <ListSection title="Due dates">
      {nextDueDate && (
        <ListRow
          title={formatDate(nextDueDate)}
          value="Record now"
          valueColor="accent"
          hasChevron
          onPress={() => router.push(buildDueDateHref(template.id, nextDueDate))}
        />
      )}
      {settlements
        .slice(-MAX_SETTLEMENT_COUNT)
        .reverse()
        .map(({ dueDate, itemId }) => (
          <ListRow
            key={dueDate}
            title={formatDate(dueDate)}
            value={itemId ? 'Recorded' : 'Skipped'}
            valueColor="textSecondary"
            hasChevron
            onPress={() =>
              router.push(
                itemId ? { pathname: '/item', params: { id: itemId } } : buildDueDateHref(template.id, dueDate),
              )
            }
          />
        ))}
    </ListSection>
  );
}
