import type { ReactNode } from 'react';
import { formatDate } from '../../domain/dates/calendarDate';
import { joinCaption } from '../../domain/text/formatting';
import { ListRow } from '../../ui/ListRow';
import type { YearRequest } from '../../workflows/reports/loadJournals';
import { openYearScreen } from '../reports/reportRoutes';
import { useExportStatusesQuery } from './queries';

/** One row per business whose year has been exported. */
export function ExportStatusRows({ request }: { request: YearRequest }): ReactNode {
  return useExportStatusesQuery(request).data?.map(({ business, exportDate, changes }) => {
    const hasChanges = changes.length > 0;
    const openChanges = (): void =>
      openYearScreen('/export-changes', { year: request.year, businessIds: [business.id] });
    return (
      <ListRow
        key={business.id}
        symbol={hasChanges ? 'exclamationmark.triangle' : 'square.and.arrow.up'}
        symbolColor={hasChanges ? 'warning' : 'income'}
        title={`Exported ${formatDate(exportDate)}`}
        subtitle={joinCaption(
          request.businessIds.length > 1 && business.name,
          hasChanges ? 'Changed since then' : 'No changes since',
        )}
        hasChevron={hasChanges}
        onPress={hasChanges ? openChanges : undefined}
      />
    );
  });
}
