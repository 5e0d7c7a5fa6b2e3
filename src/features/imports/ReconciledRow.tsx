import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { listStatementLinks } from '../../database/importRepository';
import { formatPaymentLabel } from '../../domain/paymentLabels/paymentLabel';
import { ListRow } from '../../ui/ListRow';
import { usePaymentLabelsQuery } from '../paymentLabels/queries';
import { useServices } from '../shell/servicesContext';

/** A row of the item editor. It renders nothing unless the item is matched to a statement. */
export function ReconciledRow({ itemId }: { itemId: string }): ReactNode {
  const { database } = useServices();
  const paymentLabels = usePaymentLabelsQuery().data;
  const link = useQuery({
    queryKey: ['statementLinks', itemId],
    queryFn: () => listStatementLinks(database, { itemIds: [itemId] }),
  }).data?.[0];
  if (!link) return null;

  const paymentLabel = paymentLabels?.find(({ id }) => id === link.paymentLabelId);
  return (
    <ListRow
      symbol="checkmark.seal"
      symbolColor="income"
      title="Reconciled"
      subtitle={paymentLabel && `On the statement of ${formatPaymentLabel(paymentLabel)}`}
    />
  );
}
