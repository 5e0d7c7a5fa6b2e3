import { type ReactNode, useState } from 'react';
import { formatDate } from '../../domain/dates/calendarDate';
import { formatCount, groupThousands } from '../../domain/text/formatting';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { SwitchRow } from '../../ui/SwitchRow';
import type { BackupSummary } from '../../workflows/backup/summarizeBackup';
import { useServices } from '../shell/servicesContext';

const PAGE_SIZE = 50;

export function BackupContentsSection({
  createdAt,
  summary,
}: {
  createdAt: number;
  summary: BackupSummary;
}): ReactNode {
  const { clock } = useServices();
  const { businesses, itemCount, tripCount, captureCount } = summary;
  return (
    <ListSection
      title={`Backup from ${formatDate(clock.getLocalDate(createdAt))}`}
      footer="The whole backup passed its check. Missing records come back, and newer edits on this iPhone stay."
    >
      <ListRow
        symbol="briefcase"
        title="Businesses"
        subtitle={businesses.map(({ name }) => name).join(', ')}
        value={String(businesses.length)}
      />
      <ListRow symbol="list.bullet" title="Expenses and income" value={groupThousands(itemCount)} />
      <ListRow symbol="car" title="Trips" value={groupThousands(tripCount)} />
      <ListRow symbol="paperclip" title="Receipts and memos" value={groupThousands(captureCount)} />
    </ListSection>
  );
}

type DeletedSinceSectionProps = { summary: BackupSummary; isIncluded: boolean; onChange(isIncluded: boolean): void };

export function DeletedSinceSection({
  summary: { deletedSince },
  isIncluded,
  onChange,
}: DeletedSinceSectionProps): ReactNode {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  if (deletedSince.length === 0) return null;
  return (
    <ListSection title="Deleted since this backup">
      <SwitchRow
        title={`Bring back ${formatCount(deletedSince.length, 'deleted record')}`}
        isOn={isIncluded}
        onChange={onChange}
      />
      {deletedSince.slice(0, rowCount).map(({ key, title, caption }) => (
        <ListRow key={key} title={title} subtitle={caption} />
      ))}
      {deletedSince.length > rowCount && (
        <ListRow title="Show more" titleColor="accent" onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
      )}
    </ListSection>
  );
}
