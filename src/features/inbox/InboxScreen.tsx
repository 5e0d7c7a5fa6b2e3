import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import type { InboxCapture } from '../../domain/attachments/attachment';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Chip, ChipGroup } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { Screen } from '../../ui/Screen';
import { CaptureProgress } from '../capture/CaptureProgress';
import { useOpenStatementMutation, usePendingStatementsQuery } from '../capture/statementQueries';
import { useCaptureMutation } from '../capture/useCaptureMutation';
import { OmittedBusinessesBanner } from '../lock/OmittedBusinessesBanner';
import { QueryView } from '../shell/QueryView';
import { InboxRow } from './InboxRow';
import { useInboxQuery } from './queries';

function openCapture(captureId: string): void {
  router.push({ pathname: '/item', params: { captureId } });
}

function SourceChips(): ReactNode {
  const captureMutation = useCaptureMutation(openCapture);
  const { mutate, progress } = captureMutation;
  if (progress !== null) return <CaptureProgress mutation={captureMutation} />;
  return (
    <ChipGroup>
      <Chip label="Scan" accessibilityLabel="Scan receipts" symbol="doc.viewfinder" onPress={() => mutate('camera')} />
      <Chip label="Photos" accessibilityLabel="Add from Photos" symbol="photo" onPress={() => mutate('photos')} />
      <Chip label="Files" accessibilityLabel="Add from Files" symbol="folder" onPress={() => mutate('files')} />
    </ChipGroup>
  );
}

function StatementBanners(): ReactNode {
  const statements = usePendingStatementsQuery().data ?? [];
  const { mutate: openStatement, isPending } = useOpenStatementMutation();
  return statements.map((statement) => (
    <Banner
      key={statement.id}
      symbol="tablecells"
      message={`${statement.fileName} is ready to import.`}
      action={isPending ? undefined : { label: 'Import', onPress: () => openStatement(statement) }}
    />
  ));
}

export function InboxScreen(): ReactNode {
  const query = useInboxQuery();
  const [isEditing, setIsEditing] = useState(false);
  const captureCount = query.data?.captures.length ?? 0;
  const reviewLabel = captureCount > 1 ? `Review all ${captureCount}` : 'Review';
  return (
    <Screen
      title="Inbox"
      isScrollable={false}
      headerRight={
        (captureCount > 0 || isEditing) && (
          <Button variant="plain" label={isEditing ? 'Done' : 'Edit'} onPress={() => setIsEditing(!isEditing)} />
        )
      }
      footer={
        captureCount > 0 && <Button variant="filled" label={reviewLabel} onPress={() => router.push('/inbox-review')} />
      }
    >
      <QueryView query={query}>
        {({ captures, lockedBusinesses }) => (
          <GroupedList<InboxCapture>
            rows={captures}
            getRowKey={(capture) => capture.captureId}
            renderRow={(capture) => (
              <InboxRow
                key={capture.captureId}
                capture={capture}
                isEditing={isEditing}
                onPress={() => openCapture(capture.captureId)}
              />
            )}
            header={
              <>
                <SourceChips />
                <StatementBanners />
                <OmittedBusinessesBanner scope={{ lockedBusinesses, selectedBusiness: null }} />
              </>
            }
            emptyState={
              <EmptyState symbol="tray" title="No receipts to file" message="Files shared to the app appear here." />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
