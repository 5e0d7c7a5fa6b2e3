import { formatCents } from '../../domain/money/amounts';
import { formatCount } from '../../domain/text/formatting';
import type { AttentionRow } from '../home/attentionRow';
import { useToday } from '../shell/useToday';
import { describeDueDate } from './describeDueDate';
import { useRecurringOverviewQuery } from './queries';

const MAX_NAMED_BILL_COUNT = 1;

function summarizeTitles(titles: string[]): string {
  const distinctTitles = [...new Set(titles)];
  const otherCount = distinctTitles.length - MAX_NAMED_BILL_COUNT;
  return distinctTitles.slice(0, MAX_NAMED_BILL_COUNT).join(', ') + (otherCount > 0 ? ` and ${otherCount} more` : '');
}

/** One due bill leads straight to its editor. Several share a row that leads to the list. */
export function useRecurringAttentionRows(): AttentionRow[] {
  const today = useToday();
  const dueBills = useRecurringOverviewQuery().data?.dueBills ?? [];
  if (dueBills.length <= 1) {
    return dueBills.map(({ title, dueDate, amountCents, href }) => ({
      key: 'recurring',
      symbol: 'repeat',
      title,
      subtitle: describeDueDate(dueDate, today),
      value: formatCents(amountCents),
      href,
    }));
  }
  return [
    {
      key: 'recurring',
      symbol: 'repeat',
      title: `${formatCount(dueBills.length, 'bill')} to record`,
      subtitle: summarizeTitles(dueBills.map(({ title }) => title)),
      href: '/recurring',
    },
  ];
}
