import {
  createTestContext,
  insertBusiness,
  insertExpense,
  insertRecord,
  insertRefund,
  insertTrip,
} from '../../../test/records';
import { listItems, sumItems } from '../items/listItems';
import { purgeDeletedRecord } from '../recentlyDeleted/purgeDeletedRecords';
import { listUnassignedSummaries, reassignRecords } from './unassignedRecords';

let services;
let business;
let purgedBusiness;

beforeEach(async () => {
  ({ services, business } = await createTestContext());
  purgedBusiness = await insertBusiness(services, { name: 'Studio', deletedAt: 1 });
  await purgeDeletedRecord(services, 'business', purgedBusiness.id);
});

test('does not list a record whose business has not arrived yet', async () => {
  await insertExpense(services, { business: { id: 'not-synced-yet' } });

  expect(await listUnassignedSummaries(services)).toEqual([]);
});

test('lists items and trips together by date, before undated records', async () => {
  const event = await insertRecord(services, 'event', { businessId: purgedBusiness.id, name: 'Shoot', year: 2026 });
  const expense = await insertExpense(services, { business: purgedBusiness, date: '2026-03-01' });
  const trip = await insertTrip(services, { business: purgedBusiness, date: '2026-04-01' });

  expect((await listUnassignedSummaries(services)).map(({ id }) => id)).toEqual([trip.id, expense.id, event.id]);
});

test.each([
  ['expense', '$42.00'],
  ['income', '+$42.00'],
  ['refund', '−$42.00'],
])('formats the amount of kind %s as %s', async (kind, expectedValue) => {
  await insertExpense(services, { business: purgedBusiness, kind });

  expect(await listUnassignedSummaries(services)).toMatchObject([{ value: expectedValue }]);
});

test('reassigns only the chosen record', async () => {
  await insertExpense(services, { business: purgedBusiness });
  const trip = await insertTrip(services, { business: purgedBusiness });

  await reassignRecords(services, trip.id, business.id);

  expect(await listUnassignedSummaries(services)).toMatchObject([{ recordType: 'item' }]);
});

test('keeps an item in its event when both are reassigned', async () => {
  const event = await insertRecord(services, 'event', { businessId: purgedBusiness.id, name: 'Shoot', year: 2026 });
  await insertExpense(services, { business: purgedBusiness, eventId: event.id });

  await reassignRecords(services, null, business.id);

  expect((await listItems(services, {})).entries).toMatchObject([{ businessId: business.id, eventId: event.id }]);
});

test('reassigns a purchase with its chosen refund', async () => {
  const purchase = await insertExpense(services, { business: purgedBusiness, amountCents: 500 });
  const refund = await insertRefund(services, { purchase, amountCents: 200 });

  await reassignRecords(services, refund.id, business.id);

  expect(await sumItems(services, {})).toMatchObject({ entryCount: 2, spentCents: 300 });
});
