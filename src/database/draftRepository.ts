import { redactCardNumbersDeep } from '../domain/text/cardNumbers';
import type { Database } from './schema';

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
  const formValues = JSON.stringify(redactCardNumbersDeep(draft.formValues));
  await database
    .replaceInto('draft')
    .values({ ...draft, businessIds: JSON.stringify(draft.businessIds), formValues })
    .execute();
}

export async function deleteDraft(database: Database, id: string): Promise<void> {
  await database.deleteFrom('draft').where('id', '=', id).execute();
}
