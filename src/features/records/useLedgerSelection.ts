import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getEntryKey, type LedgerEntry, type LedgerFilter } from '../../domain/items/ledger';
import { deleteEntries } from '../../workflows/items/editEntries';
import { listSelectableEntries } from '../../workflows/items/listItems';
import type { UndoableResult } from '../../workflows/records/undoChanges';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';

type EntriesByKey = ReadonlyMap<string, LedgerEntry>;
type SheetRequest = { action: 'move' | 'recategorize'; entries: LedgerEntry[] };

export type LedgerSelection = {
  /** Null outside selection mode. */
  entriesByKey: EntriesByKey | null;
  /** The sheet that is asking where its `entries` go. */
  sheetRequest: SheetRequest | null;
  isEditing: boolean;
  /** Null leaves selection mode. */
  setSelection(entries: LedgerEntry[] | null): void;
  toggleEntry(entry: LedgerEntry): void;
  selectAll(): void;
  startAction(action: SheetRequest['action'] | 'delete', entries: LedgerEntry[]): void;
  closeSheet(): void;
  runEdit(edit: () => Promise<UndoableResult>): void;
};

/** The selected entries of the list of `filter`, and the edits that apply to them. */
export function useLedgerSelection(filter: LedgerFilter): LedgerSelection {
  const services = useServices();
  const confirmWithUndo = useConfirmWithUndo();
  const [entriesByKey, setEntriesByKey] = useState<EntriesByKey | null>(null);
  const [sheetRequest, setSheetRequest] = useState<SheetRequest | null>(null);

  // An edit must not reach an entry that the new filter hides.
  const filterKey = JSON.stringify(filter);
  const [previousFilterKey, setPreviousFilterKey] = useState(filterKey);
  if (filterKey !== previousFilterKey) {
    setPreviousFilterKey(filterKey);
    setEntriesByKey(entriesByKey && new Map());
  }

  function setSelection(entries: LedgerEntry[] | null): void {
    setEntriesByKey(entries && new Map(entries.map((entry) => [getEntryKey(entry), entry])));
  }

  function toggleEntry(entry: LedgerEntry): void {
    setEntriesByKey((previous) => {
      const next = new Map(previous);
      if (!next.delete(getEntryKey(entry))) next.set(getEntryKey(entry), entry);
      return next;
    });
  }

  const selectAllMutation = useMutation({
    mutationFn: () => listSelectableEntries(services, filter),
    onSuccess: (entries) => setSelection(entries),
    meta: { errorTitle: 'Couldn’t select all' },
  });
  const editMutation = useMutation({
    mutationFn: (edit: () => Promise<UndoableResult>) => edit(),
    onSuccess(result) {
      setSelection(null);
      confirmWithUndo(result);
    },
    meta: { errorTitle: 'Nothing was changed' },
  });

  return {
    entriesByKey,
    sheetRequest,
    isEditing: editMutation.isPending,
    setSelection,
    toggleEntry,
    selectAll: () => selectAllMutation.mutate(),
    startAction: (action, entries) =>
      action === 'delete'
        ? editMutation.mutate(() => deleteEntries(services, entries))
        : setSheetRequest({ action, entries }),
    closeSheet: () => setSheetRequest(null),
    runEdit: editMutation.mutate,
  };
}
