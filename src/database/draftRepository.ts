import { redactSensitiveNumbers } from '../domain/text/sensitiveNumbers';
import type { Database } from './schema';
import { truncateWriteAheadLog } from './writeAheadLog';

/** The unsaved values of an editor. It stays on this phone and counts in no total. */
export type Draft = {
  /** The id of the record that the editor saves. */
  id: string;
  /** The route that reopens the editor. */
  href: string;
  title: string;
  businessIds: string[];
  formValues: Record<string, unknown>;
};

export async function listDrafts(database: Database, visibleBusinessIds: string[]): Promise<Draft[]> {
  const rows = await database.selectFrom('draft').selectAll().execute();
  return rows
    .map((row): Draft => ({ ...row, businessIds: JSON.parse(row.businessIds), formValues: JSON.parse(row.formValues) }))
    .filter((draft) => draft.businessIds.every((businessId) => visibleBusinessIds.includes(businessId)));
}

export async function writeDraft(database: Database, draft: Draft): Promise<void> {
  const formValues = JSON.stringify(redactSensitiveNumbers(draft.formValues));
  await database
    .replaceInto('draft')
    .values({ ...draft, businessIds: JSON.stringify(draft.businessIds), formValues })
    .execute();
  // The drafts written while a number was being typed hold all but its last digit.
  if (formValues !== JSON.stringify(draft.formValues)) await truncateWriteAheadLog(database);
}

export async function deleteDraft(database: Database, id: string): Promise<void> {
  await database.deleteFrom('draft').where('id', '=', id).execute();
}
