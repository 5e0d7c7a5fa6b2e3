import { sql } from 'kysely';
import { addToDate, type CalendarDate } from '../domain/dates/calendarDate';
import type { Settlement } from '../domain/recurring/dueDates';
import type { Frequency } from '../domain/recurring/recurringTemplate';
import type { Database } from './schema';
import { selectValues } from './selectValues';

/** No due date before `startDate` is open. `settlements` decide which of the later ones are. */
export type UnsettledPeriod = { startDate: CalendarDate; settlements: Settlement[] };

// A yearly settlement covers 12 months, and an edited start date can shift it by one more.
const MAX_COVERED_MONTH_COUNT = 13;

type SettlementTuple = [dueDate: CalendarDate, itemId: string | null, startDate: CalendarDate, frequency: Frequency];

/** One JSON array of tuples per template reaches JavaScript faster than one row per settlement. */
const SETTLEMENTS_JSON = sql<string>`json_group_array(
  json_array(dueDate, itemId, startDate, frequency) ORDER BY dueDate)`;

/** Only a live item has allocations, and their index answers without reading the item's row. */
const IS_SKIPPED_OR_RECORDED = sql<boolean>`(occurrence.itemId IS NULL
  OR EXISTS (SELECT 1 FROM allocation WHERE allocation.itemId = occurrence.itemId))`;

function parseSettlements(settlementsJson: string): Settlement[] {
  const tuples = JSON.parse(settlementsJson) as SettlementTuple[];
  return tuples.map(([dueDate, itemId, startDate, frequency]) => ({ dueDate, itemId, startDate, frequency }));
}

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
  return new Map((await query.execute()).map((row) => [row.templateId, parseSettlements(row.settlementsJson)]));
}

/** Has an entry for each of `templateIds` that exists. */
export async function mapUnsettledPeriods(
  database: Database,
  templateIds: string[],
): Promise<Map<string, UnsettledPeriod>> {
  const { rows } = await sql<{ templateId: string; firstDay: CalendarDate; settlementsJson: string }>`
    SELECT templateId, firstDay, (
      SELECT ${SETTLEMENTS_JSON} FROM recurring_occurrence AS occurrence
      WHERE occurrence.templateId = unsettled_month.templateId AND deletedAt IS NULL AND ${IS_SKIPPED_OR_RECORDED}
        AND dueDate >= date(firstDay, ${`-${MAX_COVERED_MONTH_COUNT} months`})
    ) AS settlementsJson
    FROM unsettled_month WHERE templateId IN ${selectValues(templateIds)}
  `.execute(database);
  return new Map(
    rows.map((row) => [
      row.templateId,
      { startDate: row.firstDay, settlements: parseSettlements(row.settlementsJson) },
    ]),
  );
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
