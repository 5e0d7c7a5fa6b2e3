import type { ReactNode } from 'react';
import { formatDate } from '../../domain/dates/calendarDate';
import type { Item } from '../../domain/items/item';
import { getItemFormValues } from '../../domain/items/itemForm';
import { computeRefundableCents } from '../../domain/items/refunds';
import { formatCents } from '../../domain/money/amounts';
import { LinkRow } from '../../ui/LinkRow';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { useShowToast } from '../../ui/Toast';
import { DeleteButton } from '../editors/DeleteButton';
import { HistoryRow } from '../editors/HistoryRow';
import { ReconciledRow } from '../imports/ReconciledRow';
import { useItemForm } from './proposedFields';
import { usePurchaseQuery } from './queries';

function RefundRows({ purchase }: { purchase: Item }): ReactNode {
  const refunds = usePurchaseQuery(purchase.id).data?.refunds ?? [];
  const refundableCents = computeRefundableCents(purchase, refunds);
  return (
    <>
      {refunds.map(({ id, date, amountCents }) => (
        <LinkRow
          key={id}
          symbol="arrow.uturn.backward"
          title="Refund"
          subtitle={formatDate(date)}
          value={formatCents(-amountCents)}
          href={{ pathname: '/item', params: { id } }}
        />
      ))}
      {refundableCents < 0 && (
        <ListRow
          symbol="exclamationmark.triangle"
          symbolColor="warning"
          title={`Refunds exceed this purchase by ${formatCents(-refundableCents)}`}
          subtitle="Lower or delete one of them."
        />
      )}
      {refundableCents > 0 && (
        <LinkRow
          symbol="arrow.uturn.backward"
          title="Add refund"
          href={{ pathname: '/item', params: { purchaseId: purchase.id } }}
        />
      )}
    </>
  );
}

/** What only a saved item has: refunds, history and deletion. */
export function SavedItemSections({ item, onDeleted }: { item: Item; onDeleted(): void }): ReactNode {
  const { getValues, reset } = useItemForm();
  const showToast = useShowToast();

  function loadVersion(version: Item): void {
    reset({ ...getItemFormValues(version), captureIds: getValues('captureIds') }, { keepDefaultValues: true });
    showToast({ message: 'Save to restore this version.' });
  }
  return (
    <>
      <ListSection>
        <ReconciledRow itemId={item.id} />
        {item.kind === 'expense' && <RefundRows purchase={item} />}
        {item.kind !== 'refund' && (
          <LinkRow
            symbol="repeat"
            title="Make recurring"
            href={{ pathname: '/recurring-template', params: { itemId: item.id } }}
          />
        )}
        <HistoryRow recordType="item" id={item.id} onRestore={loadVersion} />
      </ListSection>
      <DeleteButton label={`Delete ${item.kind}`} recordType="item" id={item.id} onDeleted={onDeleted} />
    </>
  );
}
