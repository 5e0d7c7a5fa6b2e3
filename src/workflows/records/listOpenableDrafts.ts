import { type Draft, listDrafts } from '../../database/draftRepository';
import { listRecordsByColumn } from '../../database/purgeRepository';
import { type AccessServices, listVisibleBusinessIds } from '../businesses/businessAccess';

/** The record types whose ids appear in the `href` of a draft. */
const LINKED_RECORD_TYPES = ['contact', 'event', 'item', 'recurring_template', 'trip'] as const;

function listHrefValues({ href }: Draft): string[] {
  return [...new URLSearchParams(href.split('?')[1]).values()];
}

/** Omits the drafts of locked businesses, and those whose editor needs a record that is in Recently Deleted. */
export async function listOpenableDrafts(services: AccessServices): Promise<Draft[]> {
  const drafts = await listDrafts(services.database, await listVisibleBusinessIds(services));
  const linkedIds = drafts.flatMap(listHrefValues);
  if (linkedIds.length === 0) return drafts;

  const deletedIds = new Set<string>();
  for (const recordType of LINKED_RECORD_TYPES) {
    for (const { id, deletedAt } of await listRecordsByColumn(services.database, recordType, 'id', linkedIds)) {
      if (deletedAt !== null) deletedIds.add(id);
    }
  }
  return drafts.filter((draft) => !listHrefValues(draft).some((id) => deletedIds.has(id)));
}
