import { createTestContext, insertExpense } from '../../../test/records';
import { insertTemplate } from '../../../test/recurringRecords';
import { writeDraft } from '../../database/draftRepository';
import { buildDueDateHref } from '../../domain/recurring/recurringTemplate';
import { restoreDeletedRecord } from '../recentlyDeleted/restoreDeletedRecord';
import { deleteRecord } from './deleteRecord';
import { listOpenableDrafts } from './listOpenableDrafts';

function insertDraft({ database }, href) {
  return writeDraft(database, { id: 'draft', href, title: 'expense', businessIds: [], formValues: {} });
}

async function createDeletedItemContext() {
  const { services, business } = await createTestContext();
  const item = await insertExpense(services, { business });
  await insertDraft(services, `/item?id=${item.id}`);
  await deleteRecord(services, 'item', item.id);
  return { services, item };
}

test('omits the draft of a deleted item', async () => {
  const { services } = await createDeletedItemContext();

  expect(await listOpenableDrafts(services)).toEqual([]);
});

test('lists the draft again once its item is restored', async () => {
  const { services, item } = await createDeletedItemContext();

  await restoreDeletedRecord(services, 'item', item.id);

  expect(await listOpenableDrafts(services)).toHaveLength(1);
});

test('omits the draft of a due date whose template is deleted', async () => {
  const { services, business } = await createTestContext();
  const template = await insertTemplate(services, { business });
  await insertDraft(services, buildDueDateHref(template.id, '2026-09-01'));

  await deleteRecord(services, 'recurring_template', template.id);

  expect(await listOpenableDrafts(services)).toEqual([]);
});
