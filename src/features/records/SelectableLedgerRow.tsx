import type { ReactNode } from 'react';
import { getItemTitle } from '../../domain/items/item';
import { getEntryKey, type LedgerEntry } from '../../domain/items/ledger';
import { useServices } from '../shell/servicesContext';
import { LedgerRow } from './LedgerRow';
import type { LedgerSelection } from './useLedgerSelection';

type SelectableLedgerRowProps = { entry: LedgerEntry; selection: LedgerSelection; hasYear?: boolean };

/** A checkbox in selection mode. Otherwise it opens its item, and a long press offers the actions of the toolbar. */
export function SelectableLedgerRow({ entry, selection, hasYear }: SelectableLedgerRowProps): ReactNode {
  const { dialogs } = useServices();

  async function showActions(): Promise<void> {
    const action = await dialogs.showActionSheet<'move' | 'recategorize' | 'select' | 'delete'>({
      title: getItemTitle(entry),
      actions: [
        { label: 'Move to event', value: 'move' },
        { label: 'Change category', value: 'recategorize' },
        { label: 'Select more', value: 'select' },
        { label: entry.allocationCount > 1 ? 'Delete both parts' : 'Delete', value: 'delete', isDestructive: true },
      ],
      cancelLabel: 'Cancel',
    });
    if (action === 'select') selection.setSelection([entry]);
    else if (action !== null) selection.startAction(action, [entry]);
  }

  if (selection.entriesByKey === null)
    return <LedgerRow entry={entry} hasYear={hasYear} onLongPress={() => void showActions()} />;
  return (
    <LedgerRow
      entry={entry}
      hasYear={hasYear}
      isChecked={selection.entriesByKey.has(getEntryKey(entry))}
      onPress={() => selection.toggleEntry(entry)}
    />
  );
}
