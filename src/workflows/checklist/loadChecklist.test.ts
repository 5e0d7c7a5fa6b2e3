import {
  buildRefund,
  buildSplit,
  createTestContext,
  insertBusiness,
  insertExpense,
  insertIncome,
  insertReceipt,
  insertRecord,
  insertTrip,
} from '../../../test/records';
import { insertTemplate } from '../../../test/recurringRecords';
import { insertBusinessYear, insertVehicleYear } from '../../../test/reportRecords';
import { createSyncedPhones, editRecord, syncInTurn } from '../../../test/sync/phones';
import { answerChecklistRows } from './answerChecklistRows';
import { loadChecklist } from './loadChecklist';

let services;
let business;

beforeEach(async () => {
  ({ services, business } = await createTestContext({ now: '2026-10-15T12:00:00Z' }));
});

async function loadRows(type, request = {}) {
  const rows = await loadChecklist(services, { businessIds: [business.id], year: 2026, ...request });
  return rows.filter((row) => row.type === type);
}

test('complete records leave the checklist empty', async () => {
  await insertIncome(services, { business, amountCents: 900_00 });
  await insertReceipt(services, { item: await insertExpense(services, { business, amountCents: 90_00 }) });
  await insertTrip(services, { business });
  await insertVehicleYear(services, { totalMiles: 9_000 });

  expect(await loadChecklist(services, { businessIds: [business.id], year: 2026 })).toEqual([]);
});

test.each([
  ['supplies', 74_99, 0],
  ['supplies', 75_00, 1],
  ['lodging', 40_00, 1],
  ['ownerDraw', 900_00, 0],
])('%s for %d cents without a receipt gives %d rows', async (categoryId, amountCents, expectedCount) => {
  await insertExpense(services, { business, categoryId, amountCents });

  expect(await loadRows('missingReceipt')).toHaveLength(expectedCount);
});

test('a voice memo is not a receipt', async () => {
  await insertReceipt(services, {
    item: await insertExpense(services, { business, amountCents: 90_00 }),
    type: 'audio',
  });

  expect(await loadRows('missingReceipt')).toHaveLength(1);
});

test('an uncategorized item opens in its editor', async () => {
  const item = await insertExpense(services, { business, categoryId: 'uncategorized' });

  expect(await loadRows('uncategorized')).toMatchObject([{ href: `/item?id=${item.id}` }]);
});

test.each([
  [{ date: '2026-01-01' }, 1],
  [{ date: '2026-01-01', merchant: 'HARBOR HARDWARE' }, 1],
  [{ date: '2026-01-02' }, 0],
  [{ date: '2026-01-01', merchant: 'Juniper Cafe' }, 0],
])(
  'after an expense on December 31, one of the same amount with %j gives %d duplicate rows',
  async (fields, expectedCount) => {
    await insertExpense(services, { business, date: '2025-12-31' });
    await insertExpense(services, { business, ...fields });

    expect(await loadRows('possibleDuplicate')).toHaveLength(expectedCount);
  },
);

test('two items with the same file give one duplicate row', async () => {
  for (const amountCents of [10_00, 20_00]) {
    await insertReceipt(services, { item: await insertExpense(services, { business, amountCents }), rows: ['SAME'] });
  }

  expect(await loadRows('possibleDuplicate')).toHaveLength(1);
});

test.each([
  [{ source: 'import' }, 1],
  [{ source: 'gps' }, 0],
  [{ endLabel: 'Bank' }, 0],
  [{ date: '2026-03-04' }, 0],
])('a GPS trip and its copy with %j give %d duplicate rows', async (differences, expectedCount) => {
  await insertTrip(services, { business, source: 'gps' });
  await insertTrip(services, { business, ...differences });

  expect(await loadRows('possibleDuplicate')).toHaveLength(expectedCount);
});

test('a refund beyond its purchase is listed with the excess', async () => {
  const purchase = await insertExpense(services, { business, amountCents: 40_00 });
  await insertRecord(services, 'item', buildRefund(services, { purchase, amountCents: 55_00 }));

  expect(await loadRows('excessRefund')).toMatchObject([{ amountCents: 15_00 }]);
});

test.each([
  [{ status: 'review' }, 'unreviewedTrip'],
  [{ purpose: '' }, 'incompleteTrip'],
  [{ endLabel: '' }, 'incompleteTrip'],
])('a trip with %j is an %s', async (fields, expectedType) => {
  const trip = await insertTrip(services, { business, ...fields });

  expect(await loadRows(expectedType)).toMatchObject([{ href: `/trip?id=${trip.id}` }]);
});

test('miles without a rate lead to that year’s rates', async () => {
  await insertTrip(services, { business, date: '2027-01-04' });

  expect(await loadRows('missingRate', { year: 2027 })).toMatchObject([{ href: '/mileage-rates?year=2027' }]);
});

test('a driven vehicle without readings leads to its year', async () => {
  await insertTrip(services, { business });

  expect(await loadRows('missingOdometer')).toMatchObject([
    { href: '/vehicle-year?vehicleId=default-vehicle&year=2026' },
  ]);
});

test('an opening inventory asks for a closing one', async () => {
  await insertBusinessYear(services, { business, openingInventoryCents: 900_00 });

  expect(await loadRows('missingClosingInventory')).toHaveLength(1);
});

test('a recurring bill is listed for each due date up to today', async () => {
  await insertTemplate(services, { business, startDate: '2026-09-01' });

  expect(await loadRows('unrecordedBill')).toMatchObject([
    { caption: 'Due Sep 1, 2026' },
    { caption: 'Due Oct 1, 2026' },
  ]);
});

test('the Inbox is one row for all businesses', async () => {
  const studio = await insertBusiness(services);
  await insertReceipt(services);
  await insertReceipt(services);

  expect(await loadRows('unfiledInbox', { businessIds: [business.id, studio.id] })).toMatchObject([
    { title: '2 files in the Inbox' },
  ]);
});

test('a split with a locked business shows only the visible part', async () => {
  const studio = await insertBusiness(services, { isLocked: true });
  await insertExpense(services, buildSplit({ business, amountCents: 60_00 }, { business: studio, amountCents: 40_00 }));

  expect(await loadRows('missingReceipt', { businessIds: [business.id, studio.id] })).toMatchObject([
    { amountCents: 60_00 },
  ]);
});

test('an item that was edited on two phones leads to its conflict', async () => {
  const { first, second, business: syncedBusiness, item } = await createSyncedPhones();
  await editRecord(first, 'item', item.id, { note: 'First' });
  await editRecord(second, 'item', item.id, { note: 'Second' });
  await syncInTurn(first, second, first);

  const rows = await loadChecklist(first, { businessIds: [syncedBusiness.id], year: 2026 });

  expect(rows).toMatchObject([{ type: 'syncConflict', href: '/conflicts' }]);
});

describe('an answer', () => {
  test('stays with its row', async () => {
    await insertExpense(services, { business, amountCents: 90_00 });

    await answerChecklistRows(services, 2026, await loadRows('missingReceipt'), 'Receipt lost');

    expect(await loadRows('missingReceipt')).toMatchObject([{ reason: 'Receipt lost' }]);
  });

  test('can be removed', async () => {
    await insertExpense(services, { business, amountCents: 90_00 });
    await answerChecklistRows(services, 2026, await loadRows('missingReceipt'), 'Receipt lost');

    await answerChecklistRows(services, 2026, await loadRows('missingReceipt'), null);

    expect(await loadRows('missingReceipt')).toMatchObject([{ reason: null }]);
  });

  test('about the Inbox does not cover a file that arrives later', async () => {
    await insertReceipt(services);
    await answerChecklistRows(services, 2026, await loadRows('unfiledInbox'), 'Not for this year');

    services.setNow('2026-10-16T12:00:00Z');
    await insertReceipt(services);

    expect(await loadRows('unfiledInbox')).toMatchObject([{ reason: null }]);
  });
});
