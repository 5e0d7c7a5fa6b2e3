import type { ReactNode } from 'react';
import { recategorizeEntries } from '../../workflows/items/editEntries';
import { CategorySheet } from '../categories/CategorySheet';
import { useServices } from '../shell/servicesContext';
import { MoveSheet } from './MoveSheet';
import type { LedgerSelection } from './useLedgerSelection';

/** The sheet that Move or Change category has opened, if any. */
export function SelectionSheet({ selection }: { selection: LedgerSelection }): ReactNode {
  const services = useServices();
  const { sheetRequest, closeSheet, runEdit } = selection;
  if (sheetRequest === null) return null;

  const { action, entries } = sheetRequest;
  if (action === 'move') return <MoveSheet entries={entries} onMove={runEdit} onClose={closeSheet} />;
  const [categoryId, ...otherCategoryIds] = new Set(entries.map((entry) => entry.categoryId));
  return (
    <CategorySheet
      kind={entries.every((entry) => entry.kind === 'income') ? 'income' : 'expense'}
      // The entries can span tax years and businesses, whose lines differ.
      taxYear={null}
      categoryId={otherCategoryIds.length === 0 ? categoryId : undefined}
      onChange={(newCategoryId) => runEdit(() => recategorizeEntries(services, entries, newCategoryId))}
      onClose={closeSheet}
    />
  );
}
