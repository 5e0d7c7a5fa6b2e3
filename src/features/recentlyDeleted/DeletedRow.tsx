import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { ListedRecordType } from '../../domain/records/recordSummary';
import { getStoredFileUri } from '../../workflows/files/storedFiles';
import type { DeletedEntry } from '../../workflows/recentlyDeleted/listRecentlyDeleted';
import { purgeDeletedRecord } from '../../workflows/recentlyDeleted/purgeDeletedRecords';
import { restoreDeletedRecord } from '../../workflows/recentlyDeleted/restoreDeletedRecord';
import { RecordSummaryRow } from '../records/RecordSummaryRow';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';

const PURGE_WARNINGS: Partial<Record<ListedRecordType, string>> = {
  item: 'Any receipts and refunds go with it.',
  business:
    'All its records, trips and receipts go with it. Tax records must usually be kept for at least three years.',
};

export function DeletedRow({ entry }: { entry: DeletedEntry }): ReactNode {
  const services = useServices();
  const { dialogs, fileStorage } = services;
  // The list can recycle this row while a dialog is open, so each mutation takes the entry as its argument.
  const restoreMutation = useMutation({
    mutationFn: ({ recordType, id }: DeletedEntry) => restoreDeletedRecord(services, recordType, id),
    onSuccess: useConfirmWithUndo(),
    meta: { errorTitle: 'Couldn’t restore this' },
  });
  const purgeMutation = useMutation({
    mutationFn: ({ recordType, id }: DeletedEntry) => purgeDeletedRecord(services, recordType, id),
    meta: { errorTitle: 'Couldn’t delete this' },
  });

  async function confirmAndPurge(): Promise<void> {
    const isConfirmed = await dialogs.showAlert({
      title: 'Delete for good?',
      message: `${PURGE_WARNINGS[entry.recordType] ?? ''} This can’t be undone.`.trim(),
      actions: [{ label: 'Delete', value: true, isDestructive: true }],
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) purgeMutation.mutate(entry);
  }

  async function showActions(): Promise<void> {
    const runAction = await dialogs.showActionSheet<() => unknown>({
      title: entry.title,
      actions: [
        { label: 'Restore', value: () => restoreMutation.mutate(entry) },
        { label: 'Delete now', value: confirmAndPurge, isDestructive: true },
      ],
      cancelLabel: 'Cancel',
    });
    await runAction?.();
  }

  const thumbnailUri = entry.thumbnailPath && getStoredFileUri(fileStorage, entry.thumbnailPath);
  return <RecordSummaryRow summary={entry} thumbnailUri={thumbnailUri} onPress={showActions} />;
}
