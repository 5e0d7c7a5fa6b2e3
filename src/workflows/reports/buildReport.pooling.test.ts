import {
  createTestContext,
  insertBusiness,
  insertExpense,
  insertRecord,
  insertRefund,
  insertTrip,
} from '../../../test/records';
import { buildBusinessReport, insertVehicleYear, loadScheduleCLines } from '../../../test/reportRecords';
import { loadFigureDetail } from './loadFigureDetail';

let services;
let business;
let studio;

beforeEach(async () => {
  ({ services, business } = await createTestContext());
  studio = await insertBusiness(services, { name: 'Studio' });
});

async function loadDeductionCents(reportedBusiness, period = {}) {
  return (await buildBusinessReport(services, reportedBusiness, period)).estimatedDeductionCents;
}

const HIDDEN_STATES = [
  ['locked', { isLocked: true }],
  ['deleted', { deletedAt: 1 }],
];

describe('gifts', () => {
  function insertGift(fields) {
    return insertExpense(services, { business, categoryId: 'gifts', contactIds: ['ana'], ...fields });
  }

  test('to two contacts at once deduct $25 for each', async () => {
    await insertGift({ amountCents: 90_00, contactIds: ['ana', 'ben'] });

    expect(await loadDeductionCents(business)).toBe(50_00);
  });

  test('without a contact are capped one by one', async () => {
    await insertGift({ amountCents: 80_00, contactIds: [] });
    await insertGift({ amountCents: 10_00, contactIds: [] });

    expect(await loadDeductionCents(business)).toBe(35_00);
  });

  test('in a later quarter get what is left of the cap', async () => {
    await insertGift({ date: '2026-01-10', amountCents: 20_00 });
    await insertGift({ date: '2026-12-10', amountCents: 20_00 });

    expect(await loadDeductionCents(business, { quarter: 4 })).toBe(5_00);
  });

  test('have a new cap each year', async () => {
    await insertGift({ date: '2025-12-31', amountCents: 25_00 });
    await insertGift({ date: '2026-01-01', amountCents: 25_00 });

    expect(await loadDeductionCents(business)).toBe(25_00);
  });

  test.each([['visible', {}], ...HIDDEN_STATES])('share the cap with a %s business', async (_state, fields) => {
    await insertGift({ business: studio, date: '2026-01-10', amountCents: 20_00 });
    await insertGift({ date: '2026-02-10', amountCents: 20_00 });
    await insertBusiness(services, { ...studio, ...fields });

    expect(await loadDeductionCents(business)).toBe(5_00);
  });

  test('do not share the cap with a C corporation', async () => {
    await insertGift({
      business: await insertBusiness(services, { entityType: 'cCorporation' }),
      date: '2026-01-10',
      amountCents: 20_00,
    });
    await insertGift({ date: '2026-02-10', amountCents: 20_00 });

    expect(await loadDeductionCents(business)).toBe(20_00);
  });

  test.each([
    ['2026-12-31', 25_00],
    ['2027-01-01', 0],
  ])('that follow a gift refunded on %s deduct %d cents', async (date, expectedCents) => {
    const purchase = await insertGift({ business: studio, date: '2026-01-10', amountCents: 25_00 });
    await insertGift({ date: '2026-02-10', amountCents: 25_00 });
    await insertRefund(services, { purchase, date, amountCents: 25_00 });

    expect(await loadDeductionCents(business)).toBe(expectedCents);
  });
});

describe('the actual method', () => {
  beforeEach(() => insertTrip(services, { business, distanceTenths: 2_500 }));

  test('deducts the share of the costs instead of the miles', async () => {
    await insertVehicleYear(services, { method: 'actual', totalMiles: 1_000 });
    await insertExpense(services, { business, categoryId: 'fuel', amountCents: 400_00 });
    await insertExpense(services, { business, categoryId: 'vehicleLease', amountCents: 800_00 });

    expect(await loadScheduleCLines(services, business)).toMatchObject({ 9: 100_00, '20a': 200_00, 28: 300_00 });
  });

  test('leaves the costs out and marks the total incomplete without odometer readings', async () => {
    await insertVehicleYear(services, { method: 'actual' });
    await insertExpense(services, { business, categoryId: 'fuel', amountCents: 400_00 });

    expect(await buildBusinessReport(services, business)).toMatchObject({
      estimatedDeductionCents: 0,
      missingOdometers: [{ vehicleId: 'default-vehicle', year: 2026 }],
    });
  });

  test('starts from the previous year’s last reading', async () => {
    await insertVehicleYear(services, { year: 2025, endOdometerMiles: 9_000 });
    await insertVehicleYear(services, { method: 'actual', endOdometerMiles: 10_000 });
    await insertExpense(services, { business, categoryId: 'fuel', amountCents: 400_00 });

    expect(await loadDeductionCents(business)).toBe(100_00);
  });

  test('of one vehicle leaves another on the standard rate', async () => {
    const van = await insertRecord(services, 'vehicle', { name: 'Van', inServiceDate: null, isArchived: false });
    await insertVehicleYear(services, { vehicleId: van.id, method: 'actual', totalMiles: 100 });
    await insertTrip(services, { business, vehicleId: van.id, distanceTenths: 500 });
    await insertExpense(services, { business, categoryId: 'fuel', vehicleId: van.id, amountCents: 80_00 });
    await insertExpense(services, { business, categoryId: 'fuel', amountCents: 400_00 });

    expect(await loadScheduleCLines(services, business)).toMatchObject({ 9: 181_25 + 40_00 });
  });
});

describe('a vehicle that two businesses drive', () => {
  beforeEach(async () => {
    await insertVehicleYear(services, { method: 'actual', totalMiles: 1_000 });
    await insertTrip(services, { business, distanceTenths: 2_000 });
    await insertTrip(services, { business: studio, distanceTenths: 6_000 });
    await insertExpense(services, { business, categoryId: 'fuel', merchant: 'Capitol Fuel', amountCents: 100_00 });
    await insertExpense(services, {
      business: studio,
      categoryId: 'fuel',
      merchant: 'Secret Garage',
      amountCents: 900_00,
    });
  });

  test('gives each its own share of the pooled costs', async () => {
    expect([await loadDeductionCents(business), await loadDeductionCents(studio)]).toEqual([200_00, 600_00]);
  });

  test('never deducts more than the costs when the trips exceed the odometer', async () => {
    await insertVehicleYear(services, { method: 'actual', totalMiles: 700 });

    expect([await loadDeductionCents(business), await loadDeductionCents(studio)]).toEqual([250_00, 750_00]);
  });

  test.each(HIDDEN_STATES)('gives one the same share while the other is %s', async (_state, fields) => {
    await insertBusiness(services, { ...studio, ...fields });

    expect(await loadDeductionCents(business)).toBe(200_00);
  });

  test('lists a locked business’s costs only as one share, without their records', async () => {
    await insertBusiness(services, { ...studio, isLocked: true });

    const { rows } = await loadFigureDetail(
      services,
      { businessIds: [business.id, studio.id], year: 2026 },
      { categoryId: 'fuel' },
    );

    expect(rows).toMatchObject([
      { title: 'Capitol Fuel', cents: 20_00 },
      {
        title: 'Share of vehicle costs that another business paid',
        caption: 'Gas and charging',
        cents: 180_00,
        href: null,
      },
    ]);
  });
});
