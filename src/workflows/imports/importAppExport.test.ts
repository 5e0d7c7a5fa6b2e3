import { ITEM_FILES, readLines, TRIP_FILES } from '../../../test/importFixtures';
import { createTestContext, insertBusiness, insertExpense } from '../../../test/records';
import { listLiveRecords } from '../../database/recordStore';
import { listVehicles } from '../../database/vehicleRepository';
import { buildCategoryCatalog } from '../../domain/categories/categoryCatalog';
import { buildExportedItems, buildImportedItem, proposeCategoryIds } from '../../domain/imports/appExports/itemImport';
import { buildExportedTrips, planTripImport } from '../../domain/imports/appExports/tripImport';
import { suggestCategory } from '../../domain/imports/suggestCategory';
import { DEFAULT_VEHICLE } from '../../domain/vehicles/vehicle';
import { BusinessLockedError } from '../businesses/businessAccess';
import { deleteRecord } from '../records/deleteRecord';
import { undoChanges } from '../records/undoChanges';
import { commitImportPlan, loadImportStatus, loadItemImportStatus } from './importAppExport';

const SPREADSHEET_HEADER = 'Date,Vendor,Category,Expense,Income,Notes';
const catalog = buildCategoryCatalog([]);

let services;
let business;

beforeEach(async () => {
  ({ services, business } = await createTestContext());
});

async function planItems(lines) {
  const { file, moneyRows } = await readLines(lines);
  const rows = await buildExportedItems(moneyRows, file.layout);
  const choices = { businessId: business.id, categoryIds: proposeCategoryIds(rows, catalog), catalog };
  return { rows, plan: { vehicles: [], trips: [], items: rows.map((row) => buildImportedItem(row, choices)) } };
}

async function planTrips(lines, choices = {}) {
  const { file, tripRows } = await readLines(lines);
  const rows = await buildExportedTrips(tripRows, file.layout);
  const defaults = {
    businessId: business.id,
    vehicles: await listVehicles(services.database),
    tripTypes: new Map(),
    vehicleIds: new Map(),
  };
  return { rows, plan: planTripImport(rows, { ...defaults, ...choices }) };
}

async function listByDate(recordType) {
  return (await listLiveRecords(services.database, recordType)).sort((first, second) =>
    first.date.localeCompare(second.date),
  );
}

describe('items', () => {
  test('stores the plan, under the vehicle that the business drives', async () => {
    const { plan } = await planItems(ITEM_FILES.Expensify);
    await commitImportPlan(services, plan);

    expect(await listByDate('item')).toMatchObject(
      plan.items.map((item) => ({ ...item, vehicleId: DEFAULT_VEHICLE.id })),
    );
  });

  test.each([
    ['Expensify', 'refund', 'office'],
    ['QuickBooks Self-Employed', 'income', 'sales'],
  ])('takes money in from %s as %s', async (layoutName, kind, categoryId) => {
    expect((await planItems(ITEM_FILES[layoutName])).plan.items[1]).toMatchObject({
      kind,
      amountCents: 2_000,
      allocations: [{ categoryId }],
    });
  });

  test('takes money in under a category that the file spends under as a refund', async () => {
    const { plan } = await planItems([
      SPREADSHEET_HEADER,
      '2026-03-04,Mill,Supplies,9,,',
      '2026-03-05,Mill,Supplies,,4,',
    ]);

    expect(plan.items[1].kind).toBe('refund');
  });

  test('reduces an account number in a note, and keeps an invoice number', async () => {
    const { plan } = await planItems([SPREADSHEET_HEADER, '2026-03-04,Mill,,9,,Invoice 20260304 from acct #987654321']);

    expect(plan.items[0].note).toBe('Invoice 20260304 from acct #•••• 4321');
  });

  test.each([
    ['Meals and Entertainment', 'meals'],
    ['Gas and fuel', 'fuel'],
    ['Gas & Electric', 'utilities'],
    ['Car Rental', 'travel'],
    ['Credit card payment', 'transferOut'],
    ['Estimated taxes', 'estimatedTax'],
    ['Rent and lease (home office)', 'uncategorized'],
    ['client gifts', 'gifts'],
  ])('maps the category %s to %s', (name, expectedId) => {
    expect(suggestCategory(catalog, 'expense', name).id).toBe(expectedId);
  });
});

describe('trips', () => {
  test.each(Object.keys(TRIP_FILES))('stores the business and personal trips of %s', async (layoutName) => {
    await commitImportPlan(services, (await planTrips(TRIP_FILES[layoutName])).plan);

    expect(await listByDate('trip')).toMatchObject([
      { tripType: 'business', distanceTenths: 125, purpose: 'Delivery', source: 'import' },
      { tripType: 'personal', distanceTenths: 30 },
    ]);
  });

  test('does not count an unclassified drive as business', async () => {
    const { plan } = await planTrips(TRIP_FILES.Everlance.map((line) => line.replace(',Work,', ',,')));

    expect(plan.trips[0].tripType).toBe('personal');
  });

  test('adds the parking and tolls of a business trip as an expense', async () => {
    expect((await planTrips(TRIP_FILES.MileIQ)).plan.items).toMatchObject([
      { amountCents: 375, allocations: [{ categoryId: 'parkingAndTolls' }] },
    ]);
  });

  test('adds an unknown vehicle once', async () => {
    expect((await planTrips(TRIP_FILES.MileIQ)).plan.vehicles).toMatchObject([{ name: 'Van' }]);
  });

  test('uses the vehicle that the owner chose instead', async () => {
    const { plan } = await planTrips(TRIP_FILES.MileIQ, { vehicleIds: new Map([['Van', 'default-vehicle']]) });

    expect(plan).toMatchObject({
      vehicles: [],
      trips: [{ vehicleId: 'default-vehicle' }, { vehicleId: 'default-vehicle' }],
    });
  });

  test('finds every trip of a second import recorded', async () => {
    await commitImportPlan(services, (await planTrips(TRIP_FILES.MileIQ)).plan);

    expect((await loadImportStatus(services, 'trip', (await planTrips(TRIP_FILES.MileIQ)).rows)).recordedIds.size).toBe(
      2,
    );
  });
});

describe('committing', () => {
  const IDENTICAL_LINES = [SPREADSHEET_HEADER, '2026-03-03,Harbor Hardware,,42,,', '2026-03-03,Harbor Hardware,,42,,'];

  test('keeps identical rows as two through a second import', async () => {
    await commitImportPlan(services, (await planItems(IDENTICAL_LINES)).plan);
    const { changes } = await commitImportPlan(services, (await planItems(IDENTICAL_LINES)).plan);

    expect(changes).toEqual([]);
    expect(await listByDate('item')).toHaveLength(2);
  });

  test('counts one row as recorded for one item that the owner typed', async () => {
    await insertExpense(services, { business });

    expect((await loadItemImportStatus(services, (await planItems(IDENTICAL_LINES)).rows)).recordedIds.size).toBe(1);
  });

  test('reports an undone import as undone', async () => {
    const { rows, plan } = await planItems(IDENTICAL_LINES);
    await undoChanges(services, (await commitImportPlan(services, plan)).changes);

    expect(await loadItemImportStatus(services, rows)).toMatchObject({ isUndone: true, deletedIds: { size: 2 } });
  });

  test('reports one deleted row as deleted on purpose', async () => {
    const { rows, plan } = await planItems(IDENTICAL_LINES);
    await commitImportPlan(services, plan);
    await deleteRecord(services, 'item', rows[0].id);

    expect(await loadItemImportStatus(services, rows)).toMatchObject({
      isUndone: false,
      deletedIds: new Set([rows[0].id]),
    });
  });

  test('stores nothing when it is cancelled', async () => {
    const { plan } = await planItems([SPREADSHEET_HEADER, ...Array(51).fill(IDENTICAL_LINES[1])]);

    await expect(commitImportPlan(services, plan, () => Promise.reject(new Error('cancelled')))).rejects.toThrow(
      'cancelled',
    );
    expect(await listByDate('item')).toEqual([]);
  });

  test('refuses a business that locked after the preview', async () => {
    const { plan } = await planItems(IDENTICAL_LINES);
    await insertBusiness(services, { ...business, isLocked: true });

    await expect(commitImportPlan(services, plan)).rejects.toThrow(BusinessLockedError);
  });

  test('does not reveal which rows a locked business holds', async () => {
    const { rows, plan } = await planItems(IDENTICAL_LINES);
    await commitImportPlan(services, plan);
    await insertBusiness(services, { name: 'Studio' });
    await insertBusiness(services, { ...business, isLocked: true });

    await expect(loadItemImportStatus(services, rows)).rejects.toThrow(BusinessLockedError);
  });
});
