import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { RecordType } from '../../domain/records/recordTypes';
import { Button } from '../../ui/Button';
import { deleteRecord } from '../../workflows/records/deleteRecord';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';

type DeleteButtonProps = {
  label: string;
  recordType: RecordType;
  id: string;
  /** When set, an alert shows it and asks first. */
  warning?: string;
  onDeleted(): void;
};

/** Moves a record to Recently Deleted, and offers Undo. */
export function DeleteButton({ label, recordType, id, warning, onDeleted }: DeleteButtonProps): ReactNode {
  const services = useServices();
  const confirmWithUndo = useConfirmWithUndo();
  const { mutate, isPending } = useMutation({
    mutationFn: () => deleteRecord(services, recordType, id),
    onSuccess(result) {
      confirmWithUndo(result);
      onDeleted();
    },
    meta: { errorTitle: 'Couldn’t delete this' },
  });

  async function confirmAndDelete(): Promise<void> {
    const actions = [{ label: 'Delete', value: true, isDestructive: true }];
    if (
      !warning ||
      (await services.dialogs.showAlert({ title: `${label}?`, message: warning, actions, cancelLabel: 'Cancel' }))
    )
      mutate();
  }
  return <Button variant="destructive" label={label} isBusy={isPending} onPress={confirmAndDelete} />;
}
