import { buildSplit, createTestContext, insertBusiness, insertExpense } from '../../../test/records';
import { buildTemplate, insertTemplate, recordDueDate } from '../../../test/recurringRecords';
import { listLiveRecords } from '../../database/recordStore';
import { deleteRecord } from '../records/deleteRecord';
import { undoChanges } from '../records/undoChanges';
import { listDueBills, loadRecurringOverview } from './listDueBills';
import { saveTemplate } from './saveTemplate';
import { settleDueDate } from './settleDueDate';

/** The clock reads October 15, 2026, so the rent is due for August, September and October. */
async function createRentContext(fields = {}) {
  const { services, business } = await createTestContext();
  return { services, business, template: await insertTemplate(services, { business, ...fields }) };
}

async function listDueDates(services) {
  return (await loadRecurringOverview(services)).dueBills.map(({ dueDate }) => dueDate);
}

test('overdue dates accumulate', async () => {
  const { services } = await createRentContext();

  expect(await listDueDates(services)).toEqual(['2026-08-01', '2026-09-01', '2026-10-01']);
});

test('a bill is due from the day of its reminder', async () => {
  const { services } = await createRentContext({ startDate: '2026-10-17', reminderDaysBefore: 2 });

  expect(await listDueDates(services)).toEqual(['2026-10-17']);
});

test('each date is recorded or skipped by itself, in any order', async () => {
  const { services, template } = await createRentContext();

  await recordDueDate(services, template, '2026-10-01');
  await settleDueDate(services, { templateId: template.id, dueDate: '2026-08-01', itemId: null });

  expect(await listDueDates(services)).toEqual(['2026-09-01']);
});

test('deleting the recorded item makes its date due again', async () => {
  const { services, template } = await createRentContext({ startDate: '2026-10-01' });
  const { itemId } = await recordDueDate(services, template, '2026-10-01');

  await deleteRecord(services, 'item', itemId);

  expect(await listDueDates(services)).toEqual(['2026-10-01']);
});

test('undoing a skip makes the date due again', async () => {
  const { services, template } = await createRentContext({ startDate: '2026-10-01' });
  const { changes } = await settleDueDate(services, { templateId: template.id, dueDate: '2026-10-01', itemId: null });

  await undoChanges(services, changes);

  expect(await listDueDates(services)).toEqual(['2026-10-01']);
});

test('a recorded date cannot be skipped', async () => {
  const { services, template } = await createRentContext();
  await recordDueDate(services, template, '2026-10-01');

  const skip = settleDueDate(services, { templateId: template.id, dueDate: '2026-10-01', itemId: null });

  await expect(skip).rejects.toThrow('Eastside Kitchens for Oct 1 is already recorded.');
});

test('editing a template changes no recorded item', async () => {
  const { services, business, template } = await createRentContext();
  await recordDueDate(services, template, '2026-08-01');

  await saveTemplate(services, buildTemplate(services, { business, id: template.id, amountCents: 90_000 }));

  expect(await listLiveRecords(services.database, 'item')).toMatchObject([{ amountCents: 85_000 }]);
});

test('editing the day brings back no recorded or skipped month', async () => {
  const { services, template } = await createRentContext();
  await recordDueDate(services, template, '2026-08-01');
  await settleDueDate(services, { templateId: template.id, dueDate: '2026-10-01', itemId: null });

  await saveTemplate(services, { ...template, startDate: '2026-08-05' });

  expect(await listDueDates(services)).toEqual(['2026-09-05']);
});

test('the item that a template is made from records its first date', async () => {
  const { services, business } = await createTestContext();
  const item = await insertExpense(services, { business, date: '2026-09-03' });

  await saveTemplate(services, buildTemplate(services, { business, startDate: '2026-09-03' }), item);

  expect(await listDueDates(services)).toEqual(['2026-10-03']);
});

test('a template whose allocations do not sum to its amount is rejected', async () => {
  const { services, template } = await createRentContext();

  await expect(saveTemplate(services, { ...template, amountCents: 1 })).rejects.toThrow('allocations must sum');
});

describe('listDueBills', () => {
  const SEPTEMBER = { startDate: '2026-09-01', endDate: '2026-09-30' };

  test('lists only the given businesses and range', async () => {
    const { services, business } = await createRentContext();
    await insertTemplate(services, { business: await insertBusiness(services), merchant: 'Darkroom Cloud' });

    const bills = await listDueBills(services, [business.id], SEPTEMBER);

    expect(bills).toMatchObject([{ title: 'Eastside Kitchens', dueDate: '2026-09-01' }]);
  });

  test('omits a locked business', async () => {
    const { services, business } = await createRentContext();
    await insertBusiness(services, { id: business.id, isLocked: true });

    expect(await listDueBills(services, [business.id], SEPTEMBER)).toEqual([]);
  });

  test('shows only the visible part of a bill that is split with a locked business', async () => {
    const { services, business } = await createTestContext();
    const lockedBusiness = await insertBusiness(services, { isLocked: true });
    await insertTemplate(
      services,
      buildSplit({ business, amountCents: 6_000 }, { business: lockedBusiness, amountCents: 4_000 }),
    );

    const bills = await listDueBills(services, [business.id], SEPTEMBER);

    expect(bills).toMatchObject([{ amountCents: 6_000, businessIds: [business.id] }]);
  });
});
