import { sql } from 'kysely';
import { addToDate, type CalendarDate } from '../domain/dates/calendarDate';
import type { Settlement } from '../domain/recurring/dueDates';
import type { Database } from './schema';

// A yearly settlement covers 12 months, and an edited start date can shift it by one more.
const MAX_COVERED_MONTH_COUNT = 13;

/** One JSON value per template reaches JavaScript faster than one row per settlement. */
const SETTLEMENTS_JSON = sql<string>`json_group_array(
  json_object('dueDate', dueDate, 'itemId', itemId, 'startDate', startDate, 'frequency', frequency) ORDER BY dueDate)`;

/** Only a live item has allocations, and their index answers without reading the item's row. */
const IS_SKIPPED_OR_RECORDED = sql<boolean>`(occurrence.itemId IS NULL
  OR EXISTS (SELECT 1 FROM allocation WHERE allocation.itemId = occurrence.itemId))`;

/**
 * Returns the settlements of those of `templateIds` that have any, oldest first. With `startDate`, it omits those too
 * old to cover that date or a later one.
 */
export async function mapSettlements(
  database: Database,
  templateIds: string[],
  startDate?: CalendarDate,
): Promise<Map<string, Settlement[]>> {
  let query = database
    .selectFrom('recurring_occurrence as occurrence')
    .select(['templateId', SETTLEMENTS_JSON.as('settlementsJson')])
    .where('templateId', 'in', templateIds)
    .where('deletedAt', 'is', null)
    .where(IS_SKIPPED_OR_RECORDED)
    .groupBy('templateId');
  if (startDate) query = query.where('dueDate', '>=', addToDate(startDate, { months: -MAX_COVERED_MONTH_COUNT }));
  return new Map((await query.execute()).map((row) => [row.templateId, JSON.parse(row.settlementsJson)]));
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
