import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatDate } from '../../domain/dates/calendarDate';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import type { BusinessScope } from '../../workflows/businesses/businessScope';
import type { ExportStatus } from '../../workflows/export/loadExportStatuses';
import { BusinessGate } from '../lock/BusinessGate';
import { ScopeLoader } from '../reports/ScopeLoader';
import { openYearScreen, useYearRequest } from '../reports/reportRoutes';
import { QueryView } from '../shell/QueryView';
import { useExportStatusesQuery } from './queries';

/** Lists what changed in one business's year after its last export. */
export function ExportChangesScreen(): ReactNode {
  return <ScopeLoader>{(scope) => <ExportChanges scope={scope} />}</ScopeLoader>;
}

function ExportChanges({ scope }: { scope: BusinessScope }): ReactNode {
  const request = useYearRequest(scope);
  const query = useExportStatusesQuery(request);
  const sendButton = (
    <Button
      variant="filled"
      label="Send again"
      symbol="square.and.arrow.up"
      onPress={() => openYearScreen('/export', request)}
    />
  );
  return (
    <Screen title="Changed since export" isScrollable={false} footer={sendButton}>
      <BusinessGate businessIds={request.businessIds}>
        <QueryView query={query}>{([status]) => <ChangeList status={status} />}</QueryView>
      </BusinessGate>
    </Screen>
  );
}

function ChangeList({ status }: { status: ExportStatus | undefined }): ReactNode {
  if (!status?.changes.length) {
    return (
      <EmptyState
        symbol="checkmark.circle"
        title="No changes"
        message="What you change after an export is listed here."
      />
    );
  }
  return (
    <GroupedList
      rows={status.changes}
      getRowKey={(change) => change.key}
      renderRow={({ title, caption, value, href }) => (
        <ListRow title={title} subtitle={caption} value={value} onPress={href ? () => router.push(href) : undefined} />
      )}
      header={
        <Banner
          message={`The export of ${status.business.name} from ${formatDate(status.exportDate)} doesn’t have these changes.`}
        />
      }
    />
  );
}
