import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { formatDate } from '../../domain/dates/calendarDate';
import { getItemTitle } from '../../domain/items/item';
import { buildItemFields, type ItemFormOutput, type ItemFormValues } from '../../domain/items/itemForm';
import { formatCents } from '../../domain/money/amounts';
import { joinCaption } from '../../domain/text/formatting';
import type { Duplicate } from '../../workflows/items/findDuplicate';
import { attachCaptures, saveItem, type WriteLinkedRecords } from '../../workflows/items/saveItem';
import type { UndoableResult } from '../../workflows/records/undoChanges';
import { DuplicateWarning } from '../duplicates/DuplicateWarning';
import { useDismissWarning } from '../duplicates/useDismissWarning';
import type { Editor } from '../editors/useEditor';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';

type SaveOptions = { isNewItem: boolean; writeLinkedRecords?: WriteLinkedRecords; onDone?(): void };

/** `duplicateWarning` replaces the Save button until the owner answers it or edits the form. */
type ItemSaving = { isSaving: boolean; submitForm(): void; duplicateWarning: ReactNode };

const DUPLICATE_TITLES: Record<Duplicate['reason'], string> = {
  sameDetails: 'Possible duplicate',
  sameFile: 'This receipt is already filed',
  fromStatement: 'Already recorded from a statement',
};

function describeDuplicate({ item }: Duplicate): string {
  return joinCaption(getItemTitle(item), formatDate(item.date), formatCents(item.amountCents));
}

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

  useDismissWarning(form, duplicate !== null, reset);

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
        title={DUPLICATE_TITLES[duplicate.reason]}
        caption={describeDuplicate(duplicate)}
        onAttach={canAttach ? () => attachToExisting(duplicate.item.id) : undefined}
        onOpenExisting={() => router.push({ pathname: '/item', params: { id: duplicate.item.id } })}
        onSaveAnyway={() => submitForm(true)}
      />
    ),
  };
}
