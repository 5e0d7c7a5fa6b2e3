import {
  buildSplit,
  createTestContext,
  insertBusiness,
  insertExpense,
  insertReceipt,
  insertRecord,
  insertRefund,
  insertTrip,
} from '../../../test/records';
import { findRecord } from '../../database/recordStore';
import { countUnassignedRecords } from '../../database/unassignedRepository';
import { RECORD_TYPES } from '../../domain/records/recordTypes';
import { createVehicleYear } from '../../domain/vehicles/vehicleYear';
import { BusinessLockedError } from '../businesses/businessAccess';
import { getStoredFileUri } from '../files/storedFiles';
import { deleteRecord } from '../records/deleteRecord';
import { buildReport } from '../reports/buildReport';
import { listRecentlyDeleted } from './listRecentlyDeleted';
import { emptyRecentlyDeleted, purgeDeletedRecord, purgeExpiredRecords } from './purgeDeletedRecords';

let services;
let business;

beforeEach(async () => {
  ({ services, business } = await createTestContext({ now: '2026-10-01T12:00:00Z' }));
});

async function deleteAndPurge(recordType, { id }) {
  await deleteRecord(services, recordType, id);
  await purgeDeletedRecord(services, recordType, id);
}

async function listRows(tableName) {
  return services.storage.connection.executeQuery(`SELECT * FROM "${tableName}"`, []);
}

async function listStoredRecordTypes() {
  const rowsByType = await Promise.all(RECORD_TYPES.map(listRows));
  return RECORD_TYPES.filter((_, index) => rowsByType[index].length > 0);
}

/** Searches every table, the binary pages of the search index included. */
async function listTablesContaining(text) {
  const tables = (await listRows('sqlite_schema')).filter(({ type }) => type === 'table');
  const tableNames = [];
  for (const { name } of tables) {
    const values = (await listRows(name)).flatMap(Object.values);
    if (values.some((value) => Buffer.from(ArrayBuffer.isView(value) ? value : String(value)).includes(text)))
      tableNames.push(name);
  }
  return tableNames;
}

function listStoredFiles() {
  return services.fileStorage.listDirectory(getStoredFileUri(services.fileStorage, 'attachments'));
}

describe('purging an item', () => {
  test('removes its refunds, receipts and statement links', async () => {
    const purchase = await insertExpense(services, { business });
    await insertReceipt(services, { item: await insertRefund(services, { purchase, amountCents: 100 }) });
    await insertRecord(services, 'statement_link', { itemId: purchase.id, paymentLabelId: 'visa', formatId: 'csv' });

    await deleteAndPurge('item', purchase);

    expect(await listStoredRecordTypes()).toEqual(['business']);
  });

  test('deletes its files and thumbnails', async () => {
    const item = await insertExpense(services, { business });
    await insertReceipt(services, { item });

    await deleteAndPurge('item', item);

    expect(await listStoredFiles()).toEqual([]);
  });

  test('deletes at the next launch a file that could not be deleted', async () => {
    const item = await insertExpense(services, { business, deletedAt: 1 });
    await insertReceipt(services, { item });
    jest.spyOn(services.fileStorage, 'deletePath').mockRejectedValueOnce(new Error('EIO'));
    await expect(purgeExpiredRecords(services)).rejects.toThrow('EIO');

    await purgeExpiredRecords(services);

    expect(await listStoredFiles()).toEqual([]);
  });

  // The larger count takes the path that rewrites the search index.
  test.each([1, 41])('leaves the text of %i items in no table', async (itemCount) => {
    await insertExpense(services, { business });
    for (let index = 0; index < itemCount; index++) {
      await deleteRecord(services, 'item', (await insertExpense(services, { business, merchant: 'zqj' })).id);
    }
    expect(await listTablesContaining('zqj')).toEqual(expect.arrayContaining(['record_history', 'item_search_data']));

    await emptyRecentlyDeleted(services);

    expect(await listTablesContaining('zqj')).toEqual([]);
  });

  test('is refused while the item is live', async () => {
    const item = await insertExpense(services, { business });

    await expect(purgeDeletedRecord(services, 'item', item.id)).rejects.toThrow('no longer in Recently Deleted');
  });
});

describe('the purge at launch', () => {
  test.each([
    ['2026-10-31T11:59:59Z', ['business', 'mileage_rate', 'trip']],
    ['2026-10-31T12:00:00Z', ['business']],
  ])('at %s keeps %j of the records deleted at noon on October 1', async (now, expectedTypes) => {
    const deletedAt = services.clock.getNowMs();
    await insertTrip(services, { business, deletedAt });
    await insertRecord(services, 'mileage_rate', { effectiveFrom: '2027-01-01', millsPerMile: 750, deletedAt });
    services.setNow(now);

    await purgeExpiredRecords(services);

    expect(await listStoredRecordTypes()).toEqual(expectedTypes);
  });

  test('has an index on the deletions of every record type', async () => {
    const indexNames = (await listRows('sqlite_schema')).map(({ name }) => name);

    expect(RECORD_TYPES.filter((recordType) => !indexNames.includes(`${recordType}_by_deletion`))).toEqual([]);
  });
});

test('emptying keeps what a locked business guards', async () => {
  const locked = await insertBusiness(services, { name: 'Studio', isLocked: true, deletedAt: 3 });
  const split = buildSplit({ business, amountCents: 600 }, { business: locked, amountCents: 400 });
  await insertExpense(services, { ...split, merchant: 'Shared', deletedAt: 2 });
  await insertExpense(services, { business, deletedAt: 1 });

  await emptyRecentlyDeleted(services);

  expect((await listRecentlyDeleted(services)).entries.map((entry) => entry.title)).toEqual(['Studio', 'Shared']);
});

describe('purging a business', () => {
  let studio;

  beforeEach(async () => {
    studio = await insertBusiness(services, { name: 'Studio' });
  });

  function insertSharedItem() {
    const studioPart = { business: studio, amountCents: 600, categoryId: 'meals', eventId: 'shoot' };
    return insertExpense(services, buildSplit(studioPart, { business, amountCents: 400 }));
  }

  /** The bakery drives half the miles of the car for which the studio bought $100 of fuel. */
  async function insertPooledFuel() {
    const { vehicleId } = await insertTrip(services, { business, distanceTenths: 500 });
    const readings = { method: 'actual', startOdometerMiles: 0, endOdometerMiles: 100 };
    await insertRecord(services, 'vehicle_year', { ...createVehicleYear(vehicleId, 2026), ...readings });
    const item = await insertExpense(services, {
      business: studio,
      categoryId: 'fuel',
      merchant: 'zqj',
      amountCents: 10_000,
    });
    await insertReceipt(services, { item, recognizedText: 'zqj' });
  }

  test('removes all its records, deleted ones included', async () => {
    const item = await insertExpense(services, { business: studio });
    await insertReceipt(services, { item });
    await insertExpense(services, { business: studio, deletedAt: 1 });
    await insertTrip(services, { business: studio });
    await insertRecord(services, 'event', { businessId: studio.id, name: 'Shoot', year: 2026 });
    await insertRecord(services, 'merchant_alias', { businessId: studio.id, merchant: 'Depot' });
    const schedule = { frequency: 'monthly', startDate: '2026-01-01' };
    await insertRecord(services, 'recurring_template', {
      ...item,
      ...schedule,
      id: 'rent',
      endDate: null,
      reminderDaysBefore: null,
    });
    await insertRecord(services, 'recurring_occurrence', {
      ...schedule,
      templateId: 'rent',
      dueDate: '2026-01-01',
      itemId: null,
    });

    await deleteAndPurge('business', studio);

    expect(await listStoredRecordTypes()).toEqual(['business']);
  });

  test('keeps only the amount and the business id of its part of a split', async () => {
    const item = await insertSharedItem();

    await deleteAndPurge('business', studio);

    expect((await findRecord(services.database, 'item', item.id)).allocations).toEqual([
      { businessId: studio.id, amountCents: 600, categoryId: 'uncategorized', eventId: null },
      item.allocations[1],
    ]);
  });

  test('keeps the receipt of a split', async () => {
    await insertReceipt(services, { item: await insertSharedItem() });

    await deleteAndPurge('business', studio);

    expect(await listStoredFiles()).toHaveLength(2);
  });

  test('removes a split once its other business is purged too', async () => {
    await insertSharedItem();

    await deleteAndPurge('business', studio);
    await deleteAndPurge('business', business);

    expect(await listStoredRecordTypes()).toEqual([]);
  });

  test('keeps the share that another business deducts of its vehicle costs', async () => {
    await insertPooledFuel();

    await deleteAndPurge('business', studio);

    const report = await buildReport(services, { businessIds: [business.id], year: 2026, quarter: null });
    expect(report.estimatedDeductionCents).toBe(5_000);
  });

  test('keeps that share of its part of a split vehicle cost', async () => {
    await insertPooledFuel();
    const fuelPart = { business: studio, categoryId: 'fuel', amountCents: 600 };
    await insertExpense(services, buildSplit(fuelPart, { business, amountCents: 40 }));

    await deleteAndPurge('business', studio);

    const report = await buildReport(services, { businessIds: [business.id], year: 2026, quarter: null });
    expect(report.estimatedDeductionCents).toBe(5_000 + 300 + 40);
  });

  test('keeps no text of such a vehicle cost', async () => {
    await insertPooledFuel();

    await deleteAndPurge('business', studio);

    expect(await listTablesContaining('zqj')).toEqual([]);
  });

  test('does not free the part of a gift cap that it has used', async () => {
    const gift = { categoryId: 'gifts', contactIds: ['ann'], amountCents: 2_000 };
    await insertExpense(services, { ...gift, business: studio, date: '2026-01-01' });
    await insertExpense(services, { ...gift, business, date: '2026-02-01' });

    await deleteAndPurge('business', studio);

    const report = await buildReport(services, { businessIds: [business.id], year: 2026, quarter: null });
    expect(report.estimatedDeductionCents).toBe(500);
  });

  test('leaves nothing unassigned', async () => {
    await insertSharedItem();
    await insertPooledFuel();

    await deleteAndPurge('business', studio);

    expect(await countUnassignedRecords(services.database)).toBe(0);
  });

  test('is refused while it is locked', async () => {
    await insertBusiness(services, { id: studio.id, isLocked: true, deletedAt: 1 });

    await expect(purgeDeletedRecord(services, 'business', studio.id)).rejects.toThrow(BusinessLockedError);
  });
});
