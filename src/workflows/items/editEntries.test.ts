import {
  buildSplit,
  createTestContext,
  insertBusiness,
  insertExpense,
  insertIncome,
  insertRecord,
  insertRefund,
} from '../../../test/records';
import { BusinessLockedError } from '../businesses/businessAccess';
import { listEvents } from '../events/listEvents';
import { undoChanges } from '../records/undoChanges';
import {
  deleteEntries,
  moveEntriesToBusiness,
  moveEntriesToEvent,
  moveEntriesToNewEvent,
  recategorizeEntries,
} from './editEntries';
import { listItems } from './listItems';

let services;
let business;

beforeEach(async () => {
  ({ services, business } = await createTestContext());
});

async function listEntries(filter = {}) {
  return (await listItems(services, filter)).entries;
}

test('re-categorizes only the selected part of a split', async () => {
  const item = await insertExpense(
    services,
    buildSplit({ business, amountCents: 600 }, { business, amountCents: 400 }),
  );

  await recategorizeEntries(services, [{ itemId: item.id, allocationIndex: 1 }], 'meals');

  expect(await listEntries({ categoryId: 'meals' })).toMatchObject([{ amountCents: 400 }]);
});

test('files no income under an expense category, and says so', async () => {
  await insertExpense(services, { business });
  await insertIncome(services, { business });

  const { message } = await recategorizeEntries(services, await listEntries(), 'advertising');

  expect(message).toBe('1 record filed under Advertising. Income kept its category.');
  expect(await listEntries({ kind: 'income' })).toMatchObject([{ categoryId: 'sales' }]);
});

test('says that a linked refund does not move by itself', async () => {
  await insertRefund(services, { purchase: await insertExpense(services, { business }), amountCents: 100 });

  const result = await recategorizeEntries(services, await listEntries({ kind: 'refund' }), 'meals');

  expect(result).toEqual({ message: 'Nothing changed. A refund stays with its purchase.', changes: [] });
});

test('moves no entry to the event of another business', async () => {
  const event = await insertRecord(services, 'event', { businessId: business.id, name: 'Fair', year: 2026 });
  await insertExpense(services, { business });
  await insertExpense(services, { business: await insertBusiness(services, { name: 'Studio' }) });

  await moveEntriesToEvent(services, await listEntries(), event.id);

  expect(await listEntries({ eventId: event.id })).toMatchObject([{ businessId: business.id }]);
});

test('removes an entry from its event when it moves to another business', async () => {
  const studio = await insertBusiness(services, { name: 'Studio' });
  await insertExpense(services, { business, eventId: 'fair' });

  await moveEntriesToBusiness(services, await listEntries(), studio.id);

  expect(await listEntries()).toMatchObject([{ businessId: studio.id, eventId: null }]);
});

test('undoes a move to a new event together with the event', async () => {
  await insertExpense(services, buildSplit({ business, amountCents: 600 }, { business, amountCents: 400 }));
  const event = { id: 'fair', businessId: business.id, name: 'Fair', year: 2026 };
  const { changes } = await moveEntriesToNewEvent(services, await listEntries(), event);

  await undoChanges(services, changes);

  expect(await listEntries()).toMatchObject([{ eventId: null }, { eventId: null }]);
  expect(await listEvents(services)).toEqual([]);
});

test('counts the refunds that are deleted with a purchase', async () => {
  await insertRefund(services, { purchase: await insertExpense(services, { business }), amountCents: 100 });

  const { message } = await deleteEntries(services, await listEntries({ kind: 'expense' }));

  expect(message).toBe('2 records moved to Recently Deleted');
});

test('deletes nothing when one selected item has a part in a locked business', async () => {
  const locked = await insertBusiness(services, { name: 'Studio', isLocked: true });
  await insertExpense(services, { business });
  await insertExpense(services, buildSplit({ business, amountCents: 600 }, { business: locked, amountCents: 400 }));

  await expect(deleteEntries(services, await listEntries())).rejects.toThrow(BusinessLockedError);
  expect(await listEntries()).toHaveLength(2);
});
