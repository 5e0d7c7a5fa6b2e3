import { listItemsWithAmount } from '../../database/itemRepository';
import { findRecord } from '../../database/recordStore';
import { findLinkedTemplateId, listSettlements } from '../../database/recurringRepository';
import type { Database } from '../../database/schema';
import { addToDate, type CalendarDate } from '../../domain/dates/calendarDate';
import { UserFacingError } from '../../domain/errors/userFacingError';
import { getItemBusinessIds, type Item } from '../../domain/items/item';
import { deriveId } from '../../domain/records/deriveId';
import { findDueDateInSameMonth, findSettlement, type Settlement } from '../../domain/recurring/dueDates';
import type { RecurringTemplate } from '../../domain/recurring/recurringTemplate';
import { normalizeText } from '../../domain/text/normalization';
import { type AccessServices, listHiddenBusinesses } from '../businesses/businessAccess';
import { loadRecord } from '../records/loadRecord';

const MATCH_WINDOW_DAYS = 7;

export type DueDateDetails = {
  template: RecurringTemplate;
  dueDate: CalendarDate;
  /** Null while the date is open. */
  settlement: Settlement | null;
  /** Items that may be this bill, entered by hand, scanned or imported. */
  matchingItems: Item[];
  /** The id of the item that records the date. Two phones derive the same one, so sync leaves one item. */
  newItemId: string;
};

/** A statement often spells a name at greater length, as "Comcast Cable" for "Comcast". */
function areSimilarMerchants(first: string, second: string): boolean {
  return normalizeText(first).includes(normalizeText(second)) || normalizeText(second).includes(normalizeText(first));
}

async function listMatchingItems(
  database: Database,
  template: RecurringTemplate,
  dueDate: CalendarDate,
): Promise<Item[]> {
  const businessIds = getItemBusinessIds(template);
  const range = {
    startDate: addToDate(dueDate, { days: -MATCH_WINDOW_DAYS }),
    endDate: addToDate(dueDate, { days: MATCH_WINDOW_DAYS }),
  };
  const items = (await listItemsWithAmount(database, businessIds, range, template.amountCents)).filter(
    (item) => item.kind === template.kind && areSimilarMerchants(item.merchant, template.merchant),
  );
  const linkedTemplateIds = await Promise.all(items.map(({ id }) => findLinkedTemplateId(database, id)));
  return items.filter((_, index) => linkedTemplateIds[index] === null);
}

// Recording a date again must not overwrite its earlier item, which may be in Recently Deleted or restored from there.
async function deriveUnusedItemId(database: Database, templateId: string, dueDate: CalendarDate): Promise<string> {
  for (let attemptIndex = 0; ; attemptIndex++) {
    const id = deriveId('item', templateId, dueDate, attemptIndex);
    if ((await findRecord(database, 'item', id)) === null) return id;
  }
}

/** Loads the due date in the month of `date`, so that a link made before the day was edited still leads to it. */
export async function loadDueDate(
  services: AccessServices,
  templateId: string,
  date: CalendarDate,
): Promise<DueDateDetails> {
  const { database, unlockedBusinessIds } = services;
  const template = await loadRecord(services, 'recurring_template', templateId);
  const dueDate = findDueDateInSameMonth(template, date);
  if (dueDate === null) throw new UserFacingError('This bill is no longer due on that date. Its schedule has changed.');

  const hiddenBusinessIds = (await listHiddenBusinesses(database, unlockedBusinessIds)).map(({ id }) => id);
  const matchingItems = (await listMatchingItems(database, template, dueDate)).filter(
    (item) => !getItemBusinessIds(item).some((id) => hiddenBusinessIds.includes(id)),
  );
  return {
    template,
    dueDate,
    settlement: findSettlement(template, await listSettlements(database, templateId), dueDate),
    matchingItems,
    newItemId: await deriveUnusedItemId(database, templateId, dueDate),
  };
}
