import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { formatDate } from '../../domain/dates/calendarDate';
import { getItemTitle } from '../../domain/items/item';
import { getLinkValues, getUnlinkValues } from '../../domain/items/refundLink';
import { computeRefundableCents } from '../../domain/items/refunds';
import { formatCents } from '../../domain/money/amounts';
import { joinCaption } from '../../domain/text/formatting';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { PickerRow } from '../../ui/fields/PickerRow';
import type { RefundablePurchase } from '../../workflows/items/loadItem';
import { QueryView } from '../shell/QueryView';
import { useItemForm } from './proposedFields';
import { usePurchaseQuery, useRefundablePurchasesQuery } from './queries';

function describeRefundable(date: string, refundableCents: number): string {
  return joinCaption(formatDate(date), `${formatCents(Math.max(refundableCents, 0))} refundable`);
}

type PurchaseSheetProps = { refundId: string; onChange(purchase: RefundablePurchase | null): void; onClose(): void };

function PurchaseSheet({ refundId, onChange, onClose }: PurchaseSheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  return (
    <Sheet title="Linked purchase" onClose={onClose}>
      <SearchField label="Search purchases" text={searchText} onChangeText={setSearchText} />
      <QueryView query={useRefundablePurchasesQuery(searchText)}>
        {(purchases) => (
          <>
            <ListSection
              footer={purchases.length > 0 ? 'Search by merchant or amount to find an older purchase.' : undefined}
            >
              <ListRow title="No linked purchase" titleColor="accent" onPress={() => onChange(null)} />
              {purchases
                .filter(({ id }) => id !== refundId)
                .map((purchase) => (
                  <ListRow
                    key={purchase.id}
                    title={getItemTitle(purchase)}
                    subtitle={describeRefundable(purchase.date, purchase.refundableCents)}
                    onPress={() => onChange(purchase)}
                  />
                ))}
            </ListSection>
            {purchases.length === 0 && (
              <EmptyState
                symbol="magnifyingglass"
                title="No purchase to refund"
                message="You can save the refund without linking it."
              />
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}

export function LinkedPurchaseField({ refundId }: { refundId: string }): ReactNode {
  const { control, getValues, setValues } = useItemForm();
  const [kind, linkedPurchaseId] = useWatch({ control, name: ['kind', 'linkedPurchaseId'] });
  const linked = usePurchaseQuery(linkedPurchaseId).data;
  const [isOpen, setIsOpen] = useState(false);
  if (kind !== 'refund') return null;

  function linkPurchase(purchase: RefundablePurchase | null): void {
    setIsOpen(false);
    setValues(purchase ? getLinkValues(getValues(), purchase) : getUnlinkValues(getValues()), { shouldDirty: true });
  }
  const otherRefunds = linked?.refunds.filter(({ id }) => id !== refundId) ?? [];
  return (
    <>
      <PickerRow
        label="Linked purchase"
        valueLabel={linked ? getItemTitle(linked.purchase) : null}
        placeholder={linkedPurchaseId === null ? 'Optional' : 'Not available'}
        caption={
          linked
            ? describeRefundable(linked.purchase.date, computeRefundableCents(linked.purchase, otherRefunds))
            : undefined
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PurchaseSheet refundId={refundId} onChange={linkPurchase} onClose={() => setIsOpen(false)} />}
    </>
  );
}
