import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { buildItemFields, type ItemFormOutput, type ItemFormValues } from '../../domain/items/itemForm';
import { attachCaptures, saveItem, type WriteLinkedRecords } from '../../workflows/items/saveItem';
import type { UndoableResult } from '../../workflows/records/undoChanges';
import type { Editor } from '../editors/useEditor';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';
import { DuplicateWarning } from './DuplicateWarning';

type SaveOptions = { isNewItem: boolean; writeLinkedRecords?: WriteLinkedRecords; onDone?(): void };

/** `duplicateWarning` replaces the Save button until the owner answers it or edits the form. */
type ItemSaving = { isSaving: boolean; submitForm(): void; duplicateWarning: ReactNode };

export function useSaveItem(
  { form, recordId, closeEditor }: Editor<ItemFormValues, ItemFormOutput>,
  { isNewItem, writeLinkedRecords, onDone }: SaveOptions,
): ItemSaving {
  const services = useServices();
  const confirmWithUndo = useConfirmWithUndo();

  function finishSave(result: UndoableResult): void {
    confirmWithUndo(result);
    closeEditor(onDone);
  }

  const {
    mutate,
    reset,
    data: result,
    isPending,
  } = useMutation({
    mutationFn: ({ output, allowsDuplicate }: { output: ItemFormOutput; allowsDuplicate: boolean }) =>
      saveItem(services, buildItemFields(recordId, output), {
        captureIds: output.captureIds,
        allowsDuplicate,
        writeLinkedRecords,
      }),
    onSuccess: (outcome) => (outcome.status === 'saved' ? finishSave(outcome) : Keyboard.dismiss()),
    meta: { errorTitle: 'Couldn’t save' },
  });
  const attachMutation = useMutation({
    mutationFn: ({ output, itemId }: { output: ItemFormOutput; itemId: string }) =>
      attachCaptures(services, output.captureIds, itemId, buildItemFields(recordId, output)),
    onSuccess: finishSave,
    meta: { errorTitle: 'Couldn’t add the receipt' },
  });
  const duplicate = result?.status === 'duplicate' ? result.duplicate : null;

  // The warning can name an item of another business, so it is withdrawn before that business locks again.
  useEffect(() => {
    if (duplicate === null) return;
    const removeListeners = [
      form.subscribe({ formState: { values: true }, callback: reset }),
      services.appState.addListener(reset),
    ];
    return () => removeListeners.forEach((removeListener) => removeListener());
  }, [duplicate, form, reset, services]);

  function submitForm(allowsDuplicate: boolean): void {
    void form.handleSubmit((output) => mutate({ output, allowsDuplicate }))();
  }

  function attachToExisting(itemId: string): void {
    void form.handleSubmit((output) => attachMutation.mutate({ output, itemId }))();
  }

  const canAttach = isNewItem && duplicate?.reason !== 'sameFile' && form.getValues('captureIds').length > 0;
  return {
    isSaving: isPending,
    submitForm: () => submitForm(false),
    duplicateWarning: duplicate && (
      <DuplicateWarning
        duplicate={duplicate}
        onAttach={canAttach ? () => attachToExisting(duplicate.item.id) : undefined}
        onOpenExisting={() => router.push({ pathname: '/item', params: { id: duplicate.item.id } })}
        onSaveAnyway={() => submitForm(true)}
      />
    ),
  };
}
