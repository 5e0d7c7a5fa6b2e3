import { listItemsWithAmount, listItemsWithSameFile } from '../../database/itemRepository';
import { findLiveRecord } from '../../database/recordStore';
import { addToDate } from '../../domain/dates/calendarDate';
import { arePossibleDuplicates, DUPLICATE_WINDOW_DAYS } from '../../domain/items/duplicates';
import type { Item, ItemFields } from '../../domain/items/item';
import { type AccessServices, listVisibleBusinessIds } from '../businesses/businessAccess';
import { findStatementItemForReceipt } from '../imports/findStatementItemForReceipt';

export type Duplicate = {
  reason: 'sameFile' | 'sameDetails' | 'fromStatement';
  item: Pick<Item, 'id' | 'kind' | 'merchant' | 'date' | 'amountCents'>;
};

/** Finds a visible item that saving `fields` with `captureIds` would duplicate. */
export async function findDuplicate(
  services: AccessServices,
  fields: ItemFields,
  captureIds: string[],
): Promise<Duplicate | null> {
  const { database } = services;
  const visibleBusinessIds = await listVisibleBusinessIds(services);

  const sameFileItems =
    captureIds.length > 0 ? await listItemsWithSameFile(database, visibleBusinessIds, captureIds) : [];
  const sameFileItem = sameFileItems.find(({ id }) => id !== fields.id);
  if (sameFileItem) return { reason: 'sameFile', item: sameFileItem };

  const range = {
    startDate: addToDate(fields.date, { days: -DUPLICATE_WINDOW_DAYS }),
    endDate: addToDate(fields.date, { days: DUPLICATE_WINDOW_DAYS }),
  };
  const matches = (await listItemsWithAmount(database, visibleBusinessIds, range, fields.amountCents)).filter(
    (item) => item.id !== fields.id && arePossibleDuplicates(item, fields),
  );
  // A match that the stored version already had was accepted by the owner then, and does not warn again.
  const previous = await findLiveRecord(database, 'item', fields.id);
  const item = matches.find((match) => previous === null || !arePossibleDuplicates(match, previous));
  if (item) return { reason: 'sameDetails', item };

  const statementItem = previous === null ? await findStatementItemForReceipt(services, fields) : null;
  return statementItem && { reason: 'fromStatement', item: statementItem };
}
