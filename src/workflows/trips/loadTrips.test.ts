import { createTestContext, insertBusiness, insertRecord, insertTrip } from '../../../test/records';
import { createVehicleYear } from '../../domain/vehicles/vehicleYear';
import { buildReport } from '../reports/buildReport';
import { loadTripPage, loadTripTotals } from './loadTrips';

let services, business;
beforeEach(async () => {
  ({ services, business } = await createTestContext());
});

describe('loadTripTotals', () => {
  test('values each trip at the rate of its date', async () => {
    await insertTrip(services, { business, date: '2026-06-30', distanceTenths: 100 });
    await insertTrip(services, { business, date: '2026-07-01', distanceTenths: 100 });

    expect(await loadTripTotals(services, 2026)).toMatchObject({
      distanceTenths: 200,
      valueCents: 1485,
      subtotalsByMonth: { 6: { distanceTenths: 100, valueCents: 725 }, 7: { distanceTenths: 100, valueCents: 760 } },
    });
  });

  test('divides a month at a change of rate', async () => {
    await insertRecord(services, 'mileage_rate', { effectiveFrom: '2026-03-15', millsPerMile: 800 });
    await insertTrip(services, { business, date: '2026-03-14', distanceTenths: 100 });
    await insertTrip(services, { business, date: '2026-03-15', distanceTenths: 100 });

    const { subtotalsByMonth } = await loadTripTotals(services, 2026);

    expect(subtotalsByMonth).toEqual({ 3: { distanceTenths: 200, valueCents: 725 + 800 } });
  });

  test('reports the difference between the total and its rounded rows', async () => {
    for (let count = 0; count < 4; count++) await insertTrip(services, { business, distanceTenths: 10 });

    expect(await loadTripTotals(services, 2026)).toMatchObject({
      valueCents: 290,
      subtotalsByMonth: { 3: { valueCents: 4 * 73 } },
      roundingCents: -2,
    });
  });

  test.each([{ status: 'review' }, { tripType: 'commuting' }, { tripType: 'personal' }, { deletedAt: 1 }])(
    'leaves out a trip with %j',
    async (fields) => {
      await insertTrip(services, { business, ...fields });

      expect(await loadTripTotals(services, 2026)).toMatchObject({ distanceTenths: 0, valueCents: 0 });
    },
  );

  test('rounds each business by itself, as the report does', async () => {
    const studio = await insertBusiness(services, { name: 'Studio' });
    await insertTrip(services, { business, distanceTenths: 10 });
    await insertTrip(services, { business: studio, distanceTenths: 10 });

    const totals = await loadTripTotals(services, 2026);
    const report = await buildReport(services, { businessIds: [business.id, studio.id], year: 2026, quarter: null });

    expect([totals.valueCents, report.mileage.valueCents]).toEqual([146, 146]);
  });

  test('leaves out a locked business', async () => {
    await insertTrip(services, { business: await insertBusiness(services, { isLocked: true }) });

    expect((await loadTripTotals(services, 2026)).distanceTenths).toBe(0);
  });

  test('gives no value to the miles of a vehicle that deducts actual costs', async () => {
    await insertRecord(services, 'vehicle_year', { ...createVehicleYear('van', 2026), method: 'actual' });
    await insertTrip(services, { business, vehicleId: 'van', distanceTenths: 300 });
    await insertTrip(services, { business, distanceTenths: 100 });

    expect(await loadTripTotals(services, 2026)).toMatchObject({
      distanceTenths: 400,
      actualCostDistanceTenths: 300,
      valueCents: 725,
      roundingCents: 0,
    });
  });

  test('names the calendar year that lacks a rate within a fiscal year', async () => {
    await insertBusiness(services, { ...business, fiscalStartMonth: 7 });
    await insertTrip(services, { business, date: '2098-01-05' });

    expect(await loadTripTotals(services, 2097)).toMatchObject({ unratedDistanceTenths: 100, unratedYear: 2098 });
  });
});

test('loadTripPage lists each trip once when their dates and creation times are equal', async () => {
  for (let count = 0; count < 101; count++) await insertTrip(services, { business });

  const firstPage = await loadTripPage(services, 2026, 0);
  const lastPage = await loadTripPage(services, 2026, firstPage.nextOffset);

  expect(new Set([...firstPage.trips, ...lastPage.trips].map(({ id }) => id)).size).toBe(101);
  expect(lastPage).toMatchObject({ trips: [expect.anything()], nextOffset: null });
});
