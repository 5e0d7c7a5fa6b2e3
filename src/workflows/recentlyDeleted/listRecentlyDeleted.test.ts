import {
  buildSplit,
  createTestContext,
  insertBusiness,
  insertExpense,
  insertReceipt,
  insertRecord,
  insertTrip,
} from '../../../test/records';
import { listRecentlyDeleted } from './listRecentlyDeleted';

let services;
let business;

beforeEach(async () => {
  ({ services, business } = await createTestContext({ now: '2026-10-31T12:00:00Z' }));
});

async function listEntries() {
  return (await listRecentlyDeleted(services)).entries;
}

test('counts the remaining days, latest deletion first', async () => {
  for (const instant of ['2026-09-01T12:00:00Z', '2026-10-31T12:00:00Z', '2026-10-01T13:00:00Z']) {
    await insertExpense(services, { business, deletedAt: Date.parse(instant) });
  }

  expect((await listEntries()).map((entry) => entry.remainingDayCount)).toEqual([30, 1, 0]);
});

test('lists the pages of one receipt as one entry', async () => {
  for (const pageIndex of [0, 1]) await insertReceipt(services, { captureId: 'scan', pageIndex, deletedAt: 1 });

  expect(await listEntries()).toMatchObject([{ recordType: 'attachment', caption: 'From the Inbox' }]);
});

test('pages through records of several types that share one deletion time', async () => {
  for (let index = 0; index < 30; index++) {
    await insertExpense(services, { business, deletedAt: 1 });
    await insertTrip(services, { business, deletedAt: 1 });
  }

  const firstPage = await listRecentlyDeleted(services);
  const secondPage = await listRecentlyDeleted(services, firstPage.nextCursor);

  expect(new Set([...firstPage.entries, ...secondPage.entries].map((entry) => entry.id)).size).toBe(60);
  expect(secondPage).toMatchObject({ entries: { length: 10 }, nextCursor: null });
});

test('lists only the name of a deleted locked business', async () => {
  const locked = await insertBusiness(services, { name: 'Studio', isLocked: true, deletedAt: 1 });
  const item = await insertExpense(services, { business: locked, deletedAt: 1 });
  const schedule = { frequency: 'monthly', startDate: '2026-01-01', endDate: null, reminderDaysBefore: null };
  await insertRecord(services, 'recurring_template', { ...item, ...schedule });
  await insertReceipt(services, { item, deletedAt: 1 });
  await insertTrip(services, { business: locked, deletedAt: 1 });
  await insertRecord(services, 'event', { businessId: locked.id, name: 'Shoot', year: 2026, deletedAt: 1 });

  expect(await listEntries()).toMatchObject([{ recordType: 'business', title: 'Studio' }]);
});

test('omits the locked part of a split from its amount', async () => {
  const locked = await insertBusiness(services, { isLocked: true });
  const split = buildSplit({ business, amountCents: 600 }, { business: locked, amountCents: 400 });
  await insertExpense(services, { ...split, deletedAt: 1 });

  expect(await listEntries()).toMatchObject([{ value: '$6.00' }]);
});
