import { findLiveRecord } from '../../database/recordStore';
import { UNCATEGORIZED } from '../../domain/categories/bundledCategories';
import { buildRowItems } from '../../domain/imports/statements/rowItems';
import type { StatementRow } from '../../domain/imports/statements/statement';
import { getItemFormValues, type ItemFormValues } from '../../domain/items/itemForm';
import type { AccessServices } from '../businesses/businessAccess';
import { loadRecord } from '../records/loadRecord';
import { assertPaymentLabelUnlocked } from './loadReconciliation';
import { suggestRowFilings } from './suggestRowFilings';

/** Fills the item editor from a statement row. If the row's item is live, it opens as it is, so no edit is lost. */
export async function loadRowItemValues(
  services: AccessServices,
  row: Pick<StatementRow, 'id' | 'kind' | 'date' | 'merchant' | 'amountCents' | 'bankCategory'>,
  paymentLabelId: string,
): Promise<{ values: ItemFormValues; proposedNames: (keyof ItemFormValues)[] }> {
  await assertPaymentLabelUnlocked(services, paymentLabelId);
  if (await findLiveRecord(services.database, 'item', row.id)) {
    return { values: getItemFormValues(await loadRecord(services, 'item', row.id)), proposedNames: [] };
  }
  const [filing] = await suggestRowFilings(services, [row]);
  if (!filing) throw new Error(`suggestRowFilings returned no filing for row ${row.id}`);
  const [item] = buildRowItems({ ...filing, feeCents: 0 }, paymentLabelId);
  return {
    values: getItemFormValues(item),
    proposedNames: filing.categoryId === UNCATEGORIZED.id ? ['businessId'] : ['businessId', 'categoryId'],
  };
}
