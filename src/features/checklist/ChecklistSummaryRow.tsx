import type { ReactNode } from 'react';
import { formatCount } from '../../domain/text/formatting';
import { ListRow } from '../../ui/ListRow';
import type { YearRequest } from '../../workflows/reports/loadJournals';
import { openYearScreen } from '../reports/reportRoutes';
import { useChecklistQuery } from './queries';

function describeOpenRows(openRowCount: number | undefined): string {
  if (openRowCount === undefined) return 'See the checklist';
  return openRowCount === 0 ? 'Nothing to check' : `${formatCount(openRowCount, 'thing')} to check`;
}

export function ChecklistSummaryRow({ request }: { request: YearRequest }): ReactNode {
  const openRowCount = useChecklistQuery(request).data?.filter(({ reason }) => reason === null).length;
  const isReady = openRowCount === 0;
  return (
    <ListRow
      symbol={isReady ? 'checkmark.circle' : 'checklist'}
      symbolColor={isReady ? 'income' : 'warning'}
      title={`Ready for your accountant${isReady ? '' : '?'}`}
      subtitle={describeOpenRows(openRowCount)}
      hasChevron
      onPress={() => openYearScreen('/checklist', request)}
    />
  );
}
