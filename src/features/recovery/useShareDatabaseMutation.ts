import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { shareDatabaseFiles } from '../../workflows/recovery/shareDatabaseFiles';
import { useServices } from '../shell/servicesContext';

export function useShareDatabaseMutation(databaseDirectory: string): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({
    async mutationFn() {
      const includesReceipts = await services.dialogs.showActionSheet({
        title: 'Share the records file',
        message: 'It holds every business, locked ones too. Share it only with someone you trust.',
        actions: [
          { label: 'Records and receipts', value: true },
          { label: 'Records only', value: false },
        ],
        cancelLabel: 'Cancel',
      });
      if (includesReceipts !== null) await shareDatabaseFiles(services, { databaseDirectory, includesReceipts });
    },
    meta: { errorTitle: 'Couldn’t share the file' },
  });
}
