import {
  buildExpense,
  buildSplit,
  createTestContext,
  insertBusiness,
  insertExpense,
  insertReceipt,
  insertRecord,
} from '../../../test/records';
import { listLiveRecords } from '../../database/recordStore';
import { parseReceipt } from '../../domain/receipts/parseReceipt';
import { BusinessLockedError } from '../businesses/businessAccess';
import { listRecentlyDeleted } from '../recentlyDeleted/listRecentlyDeleted';
import { undoChanges } from '../records/undoChanges';
import { applyOwnerSpelling } from './merchantNames';
import { attachCaptures, saveItem } from './saveItem';

test('two fast taps on Save store one item', async () => {
  const { services, business } = await createTestContext();
  const fields = buildExpense(services, { business });

  await Promise.all([saveItem(services, fields), saveItem(services, fields)]);

  expect(await listLiveRecords(services.database, 'item')).toHaveLength(1);
});

test.each([
  ['Pacific/Honolulu', '2027-01-01T09:30:00Z'],
  ['Pacific/Guam', '2026-12-30T14:30:00Z'],
])('December 31 stays December 31 in %s', async (zone, now) => {
  const { services, business } = await createTestContext({ zone, now });

  await saveItem(services, buildExpense(services, { business, date: services.clock.getToday() }));

  expect(await listLiveRecords(services.database, 'item')).toMatchObject([{ date: '2026-12-31' }]);
});

test('removing the locked part of a split needs that business unlocked', async () => {
  const { services, business } = await createTestContext();
  const studio = await insertBusiness(services, { name: 'Studio', isLocked: true });
  const item = await insertExpense(
    services,
    buildSplit({ business, amountCents: 60 }, { business: studio, amountCents: 40 }),
  );

  await expect(saveItem(services, { ...item, ...buildSplit({ business, amountCents: 100 }) })).rejects.toThrow(
    BusinessLockedError,
  );
});

test('undoing a new item returns its receipt to the Inbox', async () => {
  const { services, business } = await createTestContext();
  const { captureId } = await insertReceipt(services);
  const { changes } = await saveItem(services, buildExpense(services, { business }), { captureIds: [captureId] });

  await undoChanges(services, changes);

  expect(await listLiveRecords(services.database, 'attachment')).toMatchObject([{ itemId: null }]);
});

test('a save that has been edited since cannot be undone', async () => {
  const { services, business } = await createTestContext();
  const fields = buildExpense(services, { business });
  const { changes } = await saveItem(services, fields);
  await saveItem(services, { ...fields, note: 'Later edit' });

  await expect(undoChanges(services, changes)).rejects.toThrow('changed again');
});

test('a December date with the new year is rejected in January', async () => {
  const { services, business } = await createTestContext({ now: '2027-01-08T12:00:00Z' });

  await expect(saveItem(services, buildExpense(services, { business, date: '2027-12-28' }))).rejects.toThrow(
    'Dec 28, 2027 is in the future',
  );
});

test('money returned to a customer is rejected as a refund, which would raise income', async () => {
  const { services, business } = await createTestContext();
  const fields = buildExpense(services, { business, kind: 'refund', categoryId: 'customerRefunds' });

  await expect(saveItem(services, fields)).rejects.toThrow('Choose Expense');
});

describe('adding a receipt to an existing item', () => {
  async function attachDuplicate({ services, business }, existingFields, duplicateFields) {
    const { id } = await insertExpense(services, { business, ...existingFields });
    await attachCaptures(services, [], id, buildExpense(services, { business, ...duplicateFields }));
    return (await listLiveRecords(services.database, 'item'))[0];
  }

  test.each([
    [{ note: 'Old' }, { note: 'New' }, { note: 'Old\nNew' }],
    [{}, { attendees: 'Pat' }, { attendees: 'Pat' }],
    [{ categoryId: 'uncategorized' }, { categoryId: 'meals' }, { allocations: [{ categoryId: 'meals' }] }],
    [{ categoryId: 'travel' }, { categoryId: 'meals' }, { allocations: [{ categoryId: 'travel' }] }],
    [{}, { eventId: 'fair' }, { allocations: [{ eventId: 'fair' }] }],
    [{ categoryId: 'uncategorized' }, { categoryId: 'fuel', vehicleId: 'van' }, { vehicleId: 'van' }],
    [{ amountCents: 9_600 }, { amountCents: 8_000 }, { amountCents: 9_600 }],
  ])('with %j from a form with %j gives %j', async (existingFields, duplicateFields, expectedFields) => {
    expect(await attachDuplicate(await createTestContext(), existingFields, duplicateFields)).toMatchObject(
      expectedFields,
    );
  });

  test('keeps a split that was entered with the receipt', async () => {
    const { services, business } = await createTestContext();
    const split = buildSplit(
      { business, amountCents: 3_000 },
      { business, amountCents: 1_200, categoryId: 'personal' },
    );

    expect(await attachDuplicate({ services, business }, {}, split)).toMatchObject(split);
  });
});

describe('duplicates', () => {
  test('a typed item warns of the same charge from a statement', async () => {
    const { services, business } = await createTestContext();
    const { id } = await insertExpense(services, { business, merchant: 'Hrbr Hdw', date: '2026-03-06' });
    await insertRecord(services, 'statement_link', { id, itemId: id, paymentLabelId: 'visa', formatId: 'csv' });

    expect(await saveItem(services, buildExpense(services, { business }))).toMatchObject({
      duplicate: { reason: 'fromStatement' },
    });
  });

  test.each([
    [{ date: '2026-03-02' }, 'duplicate'],
    [{ merchant: ' HARBOR  hardware' }, 'duplicate'],
    [{ merchant: 'The Harbor-Hardware' }, 'duplicate'],
    [{ date: '2026-03-05' }, 'saved'],
    [{ amountCents: 4_201 }, 'saved'],
    [{ merchant: 'Harbor Foods' }, 'saved'],
    [{ kind: 'refund' }, 'saved'],
  ])('beside a $42.00 Harbor Hardware expense of 2026-03-03, %j is %s', async (differences, expectedStatus) => {
    const { services, business } = await createTestContext();
    await insertExpense(services, { business });

    expect((await saveItem(services, buildExpense(services, { business, ...differences }))).status).toBe(
      expectedStatus,
    );
  });

  test('the same details in another business are no duplicate', async () => {
    const { services, business } = await createTestContext();
    await insertExpense(services, { business: await insertBusiness(services) });

    expect((await saveItem(services, buildExpense(services, { business }))).status).toBe('saved');
  });

  test('editing the note of an accepted duplicate does not warn again', async () => {
    const { services, business } = await createTestContext();
    await insertExpense(services, { business });
    const item = await insertExpense(services, { business });

    expect((await saveItem(services, { ...item, note: 'Second visit' })).status).toBe('saved');
  });

  test.each([
    [false, 'duplicate'],
    [true, 'saved'],
  ])('an identical file in another business with isLocked %p is %s', async (isLocked, expectedStatus) => {
    const { services, business } = await createTestContext();
    const item = await insertExpense(services, { business: await insertBusiness(services, { isLocked }) });
    await insertReceipt(services, { item, rows: ['Same'] });
    const { captureId } = await insertReceipt(services, { rows: ['Same'] });

    const result = await saveItem(services, buildExpense(services, { business }), { captureIds: [captureId] });

    expect(result.status).toBe(expectedStatus);
  });
});

test('a receipt that was removed before the save is hidden with its locked item', async () => {
  const { services } = await createTestContext();
  const business = await insertBusiness(services, { isLocked: true });
  const { captureId } = await insertReceipt(services, { deletedAt: services.clock.getNowMs() });
  const unlockedServices = { ...services, unlockedBusinessIds: new Set([business.id]) };

  await saveItem(unlockedServices, buildExpense(services, { business }), { captureIds: [captureId] });

  expect((await listRecentlyDeleted(services)).entries).toEqual([]);
});

test('a corrected merchant name is remembered when its receipt is added to an existing item', async () => {
  const { services, business } = await createTestContext();
  const proposal = { ...parseReceipt([], '2026-10-15'), merchant: 'Jnpr Cafe' };
  const { captureId } = await insertReceipt(services, { proposal });
  const { id } = await insertExpense(services, { business });

  await attachCaptures(services, [captureId], id, buildExpense(services, { business, merchant: 'Juniper Cafe' }));

  expect((await applyOwnerSpelling(services, proposal)).merchant).toBe('Juniper Cafe');
});
