import { addToDate, type CalendarDate } from '../domain/dates/calendarDate';
import type { Settlement } from '../domain/recurring/dueDates';
import type { Database } from './schema';

// A yearly settlement covers 12 months, and an edited start date can shift it by one more.
const MAX_COVERED_MONTH_COUNT = 13;

/**
 * Returns the settlements of each of `templateIds`, oldest first. With `startDate`, it omits those too old to cover that
 * date or a later one.
 */
export async function mapSettlements(
  database: Database,
  templateIds: string[],
  startDate?: CalendarDate,
): Promise<Map<string, Settlement[]>> {
  let query = database
    .selectFrom('recurring_occurrence as occurrence')
    .leftJoin('item', (join) => join.onRef('item.id', '=', 'occurrence.itemId').on('item.deletedAt', 'is', null))
    .select(['templateId', 'dueDate', 'itemId', 'startDate', 'frequency'])
    .where('templateId', 'in', templateIds)
    .where('occurrence.deletedAt', 'is', null)
    .where((eb) => eb('itemId', 'is', null).or('item.id', 'is not', null))
    .orderBy('templateId')
    .orderBy('dueDate');
  if (startDate) query = query.where('dueDate', '>=', addToDate(startDate, { months: -MAX_COVERED_MONTH_COUNT }));

  const settlementsByTemplateId = new Map<string, Settlement[]>(templateIds.map((id) => [id, []]));
  for (const row of await query.execute()) settlementsByTemplateId.get(row.templateId)?.push(row);
  return settlementsByTemplateId;
}

export async function listSettlements(database: Database, templateId: string): Promise<Settlement[]> {
  return (await mapSettlements(database, [templateId])).get(templateId) ?? [];
}

/** Returns the id of the live template of which `itemId` records a due date. */
export async function findLinkedTemplateId(database: Database, itemId: string): Promise<string | null> {
  const row = await database
    .selectFrom('recurring_occurrence as occurrence')
    .innerJoin('recurring_template as template', 'template.id', 'occurrence.templateId')
    .select('templateId')
    .where('itemId', '=', itemId)
    .where('occurrence.deletedAt', 'is', null)
    .where('template.deletedAt', 'is', null)
    .executeTakeFirst();
  return row?.templateId ?? null;
}
