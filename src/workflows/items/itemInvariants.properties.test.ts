import fc from 'fast-check';
import { createTestServices } from '../../../test/createTestServices';
import {
  applyOperation,
  BUSINESS_IDS,
  getEventId,
  listStoredItems,
  operationArbitrary,
} from '../../../test/itemOperations';
import { insertBusiness, insertRecord } from '../../../test/records';
import { sumBy } from '../../domain/money/arithmetic';
import { listEventsWithTotals } from '../events/listEvents';
import { buildReport } from '../reports/buildReport';
import { listItems, sumItems } from './listItems';

const sequenceArbitrary = fc.array(operationArbitrary, { maxLength: 60, size: 'max' });

// Every property draws the same sequences from the same seed, so each sequence runs once.
const snapshotsBySequence = new Map();

async function takeSnapshot(services) {
  return {
    items: (await listStoredItems(services)).filter((item) => item.deletedAt === null),
    entries: (await listItems(services, {})).entries,
    totals: await sumItems(services, {}),
    searchTotals: await sumItems(services, { searchText: '$' }),
    events: await listEventsWithTotals(services),
    report: await buildReport(services, { businessIds: ['bakery'], year: 2026, quarter: null }),
  };
}

async function runSequence(operations) {
  const services = createTestServices({ now: '2027-01-08T12:00:00Z' });
  for (const id of BUSINESS_IDS) {
    await insertBusiness(services, { id });
    await insertRecord(services, 'event', { id: getEventId(id), businessId: id, name: 'Fair', year: 2026 });
  }
  const snapshots = [];
  let hasChanged = false;
  services.databaseChanges.addListener(() => (hasChanged = true));
  for (const operation of operations) {
    hasChanged = false;
    await applyOperation(services, operation);
    if (hasChanged) snapshots.push(await takeSnapshot(services));
  }
  return snapshots;
}

/** Runs `checkSnapshot` on the state after every operation that changed it. */
function assertInvariant(checkSnapshot) {
  expect.hasAssertions();
  const property = fc.asyncProperty(sequenceArbitrary, async (operations) => {
    const key = JSON.stringify(operations);
    if (!snapshotsBySequence.has(key)) snapshotsBySequence.set(key, await runSequence(operations));
    snapshotsBySequence.get(key).forEach(checkSnapshot);
  });
  return fc.assert(property, { seed: 3, numRuns: 15, unbiased: true });
}

function sumCents(rows) {
  return sumBy(rows, (row) => row.amountCents);
}

function sumRows(rows) {
  const sumKind = (kind) => sumCents(rows.filter((row) => row.kind === kind));
  return {
    entryCount: rows.length,
    receivedCents: sumKind('income'),
    spentCents: sumKind('expense') - sumKind('refund'),
  };
}

test('the parts of an item sum to its amount', () =>
  assertInvariant(({ items, entries }) => {
    for (const item of items) {
      expect(sumCents(entries.filter((entry) => entry.itemId === item.id))).toBe(item.amountCents);
    }
  }));

test('only live items are listed', () =>
  assertInvariant(({ items, entries }) => {
    expect(new Set(entries.map((entry) => entry.itemId))).toEqual(new Set(items.map((item) => item.id)));
  }));

test('refunds never exceed their purchase', () =>
  assertInvariant(({ items }) => {
    for (const purchase of items) {
      const refunds = items.filter((item) => item.linkedPurchaseId === purchase.id);
      expect(sumCents(refunds)).toBeLessThanOrEqual(purchase.amountCents);
    }
  }));

test('refunds never exceed either part of a split purchase', () =>
  assertInvariant(({ items }) => {
    for (const purchase of items.filter((item) => item.allocations.length === 2)) {
      const refunds = items.filter((item) => item.linkedPurchaseId === purchase.id);
      for (const [index, part] of purchase.allocations.entries()) {
        expect(sumCents(refunds.map((refund) => refund.allocations[index]))).toBeLessThanOrEqual(part.amountCents);
      }
    }
  }));

test('a linked refund has the businesses, categories and events of its live purchase', () =>
  assertInvariant(({ items }) => {
    const omitAmounts = (item) => item?.allocations.map((part) => ({ ...part, amountCents: undefined }));
    for (const refund of items.filter((item) => item.linkedPurchaseId !== null)) {
      expect(omitAmounts(refund)).toEqual(omitAmounts(items.find((item) => item.id === refund.linkedPurchaseId)));
    }
  }));

test('the totals of the list equal its rows', () =>
  assertInvariant(({ entries, totals }) => expect(totals).toEqual(sumRows(entries))));

test('the totals of a search that matches every item equal the rows', () =>
  assertInvariant(({ entries, searchTotals }) => expect(searchTotals).toEqual(sumRows(entries))));

test('the totals of an event equal its rows', () =>
  assertInvariant(({ entries, events }) => {
    for (const event of events) {
      expect(event.totals).toMatchObject(sumRows(entries.filter((entry) => entry.eventId === event.id)));
    }
  }));

test('the totals of a report equal the rows of its business', () =>
  assertInvariant(({ entries, report }) => {
    const { receivedCents, spentCents } = sumRows(entries.filter((entry) => entry.businessId === 'bakery'));
    expect([report.incomeCents, report.expenseCents]).toEqual([receivedCents, spentCents]);
  }));
