import { createTestServices } from '../../../test/createTestServices';
import { buildSplit, createTestContext, insertBusiness, insertExpense } from '../../../test/records';
import { insertTemplate, recordDueDate } from '../../../test/recurringRecords';
import { findRecord } from '../../database/recordStore';
import { BusinessLockedError } from '../businesses/businessAccess';
import { deleteRecord } from '../records/deleteRecord';
import { loadDueDate } from './loadDueDate';
import { loadTemplateEditor } from './loadTemplateEditor';

const RENT_FIELDS = { merchant: 'Eastside Kitchens', amountCents: 85_000, date: '2026-09-01' };

let services, business, template;

beforeEach(async () => {
  ({ services, business } = await createTestContext());
  template = await insertTemplate(services, { business });
});

async function listMatchingItems() {
  return (await loadDueDate(services, template.id, '2026-09-01')).matchingItems;
}

test.each([{ date: '2026-08-25' }, { date: '2026-09-08' }, { merchant: 'EASTSIDE KITCHENS LLC' }])(
  'offers an existing item with %j',
  async (fields) => {
    const item = await insertExpense(services, { business, ...RENT_FIELDS, ...fields });

    expect(await listMatchingItems()).toEqual([item]);
  },
);

test.each([{ date: '2026-09-09' }, { amountCents: 85_001 }, { merchant: 'Harbor Hardware' }, { kind: 'income' }])(
  'does not offer an item with %j',
  async (fields) => {
    await insertExpense(services, { business, ...RENT_FIELDS, ...fields });

    expect(await listMatchingItems()).toEqual([]);
  },
);

test('does not offer an item that records another bill', async () => {
  await recordDueDate(services, await insertTemplate(services, { business }), '2026-09-01');

  expect(await listMatchingItems()).toEqual([]);
});

test('does not offer an item that is split with a locked business', async () => {
  const lockedBusiness = await insertBusiness(services, { isLocked: true });
  const split = buildSplit({ business, amountCents: 45_000 }, { business: lockedBusiness, amountCents: 40_000 });
  await insertExpense(services, { ...RENT_FIELDS, ...split });

  expect(await listMatchingItems()).toEqual([]);
});

test('requires the business to be unlocked', async () => {
  await insertBusiness(services, { id: business.id, isLocked: true });

  await expect(loadDueDate(services, template.id, '2026-09-01')).rejects.toThrow(BusinessLockedError);
});

test('two phones record one date under the same item id', async () => {
  const otherServices = createTestServices();
  await insertBusiness(otherServices, business);
  await insertTemplate(otherServices, template);

  const first = await recordDueDate(services, template, '2026-09-01');
  const second = await recordDueDate(otherServices, template, '2026-09-01');

  expect(second.itemId).toBe(first.itemId);
});

test('recording a date again leaves its deleted item in Recently Deleted', async () => {
  const { itemId } = await recordDueDate(services, template, '2026-09-01');
  await deleteRecord(services, 'item', itemId);

  await recordDueDate(services, template, '2026-09-01');

  expect((await findRecord(services.database, 'item', itemId)).deletedAt).not.toBeNull();
});

test('a link made before the day was edited leads to the new due date', async () => {
  await insertTemplate(services, { ...template, startDate: '2026-08-05' });

  expect((await loadDueDate(services, template.id, '2026-09-01')).dueDate).toBe('2026-09-05');
});

test('refuses a month in which the bill is not due', async () => {
  await expect(loadDueDate(services, template.id, '2026-07-01')).rejects.toThrow('no longer due on that date');
});

test('making a recorded bill recurring opens its template instead of a second one', async () => {
  const { itemId } = await recordDueDate(services, template, '2026-09-01');

  expect((await loadTemplateEditor(services, { itemId })).template).toEqual(template);
});
