import { createTestContext, insertBusiness, insertTrip } from '../../../test/records';
import { buildBusinessReport } from '../../../test/reportRecords';
import { DEFAULT_VEHICLE } from '../../domain/vehicles/vehicle';
import { createVehicleYear } from '../../domain/vehicles/vehicleYear';
import { suggestRowFilings } from '../imports/suggestRowFilings';
import { loadNewItemValues } from '../items/loadNewItemValues';
import { loadTemplateEditor } from '../recurring/loadTemplateEditor';
import { loadTripTotals } from '../trips/loadTrips';
import {
  findDefaultVehicleId,
  listOdometerRequests,
  listVehicleOverviews,
  loadVehicleYearDetails,
} from './loadVehicles';
import { saveVehicle, saveVehicleYear } from './saveVehicle';

const VAN = { id: 'van', name: 'Van', inServiceDate: null, isArchived: false };

let services, business;
beforeEach(async () => {
  ({ services, business } = await createTestContext({ now: '2027-01-08T12:00:00Z' }));
});

function saveReadings(year, readings) {
  return saveVehicleYear(services, { ...createVehicleYear(DEFAULT_VEHICLE.id, year), ...readings });
}

async function loadStartReading(year) {
  return (await loadVehicleYearDetails(services, DEFAULT_VEHICLE.id, year)).vehicleYear.startOdometerMiles;
}

describe('the vehicle of a new trip', () => {
  test('is the default vehicle without any set-up', async () => {
    expect(await findDefaultVehicleId(services.database, business.id)).toBe(DEFAULT_VEHICLE.id);
  });

  test('is that of the newest trip', async () => {
    await saveVehicle(services, VAN);
    await insertTrip(services, { business, vehicleId: VAN.id });

    expect(await findDefaultVehicleId(services.database, business.id)).toBe(VAN.id);
  });

  test('is never an archived one', async () => {
    await saveVehicle(services, { ...VAN, isArchived: true });
    await insertTrip(services, { business, vehicleId: VAN.id });

    expect(await findDefaultVehicleId(services.database, business.id)).toBe(DEFAULT_VEHICLE.id);
  });
});

test('the last vehicle in use cannot be archived', async () => {
  await expect(saveVehicle(services, { ...DEFAULT_VEHICLE, isArchived: true })).rejects.toThrow(
    'New trips need a vehicle',
  );
});

describe('the start reading of a year', () => {
  beforeEach(() => saveReadings(2026, { endOdometerMiles: 50_000 }));

  test('defaults to the end reading of the previous year', async () => {
    expect(await loadStartReading(2027)).toBe(50_000);
  });

  test('follows a correction of that end reading', async () => {
    await saveReadings(2027, { startOdometerMiles: 50_000 });

    await saveReadings(2026, { endOdometerMiles: 51_000 });

    expect(await loadStartReading(2027)).toBe(51_000);
  });

  test('does not follow it when the two differed', async () => {
    await saveReadings(2027, { startOdometerMiles: 50_200 });

    await saveReadings(2026, { endOdometerMiles: 51_000 });

    expect(await loadStartReading(2027)).toBe(50_200);
  });
});

describe('listOdometerRequests', () => {
  test.each([
    ['2026-12-28', []],
    ['2026-12-29', [{ year: 2026, reading: 'end' }]],
    ['2027-01-31', [{ year: 2026, reading: 'end' }]],
    ['2027-02-01', []],
  ])('on %s returns %j', async (today, expectedRequests) => {
    await insertTrip(services, { business, date: '2026-03-03' });
    services.setNow(`${today}T12:00:00Z`);

    expect(await listOdometerRequests(services)).toMatchObject(expectedRequests);
  });

  test('is empty once the reading is saved', async () => {
    await insertTrip(services, { business, date: '2026-03-03' });
    await saveReadings(2026, { endOdometerMiles: 50_000 });

    expect(await listOdometerRequests(services)).toEqual([]);
  });

  test('asks for the start reading when the first trip is in the new year', async () => {
    await insertTrip(services, { business, date: '2027-01-04' });

    expect(await listOdometerRequests(services)).toMatchObject([{ year: 2027, reading: 'start' }]);
  });

  test('is empty for a vehicle without trips', async () => {
    expect(await listOdometerRequests(services)).toEqual([]);
  });
});

test('a vehicle lists the last two years and each year with a trip', async () => {
  await insertTrip(services, { business, date: '2023-03-03' });

  const [{ vehicleYears }] = await listVehicleOverviews(services);

  expect(vehicleYears.map(({ year }) => year)).toEqual([2027, 2026, 2023]);
});

test('the logged distance of a vehicle leaves out a locked business', async () => {
  await insertTrip(services, { business, distanceTenths: 100 });
  await insertTrip(services, { business: await insertBusiness(services, { isLocked: true }), distanceTenths: 70 });

  expect((await loadVehicleYearDetails(services, DEFAULT_VEHICLE.id, 2026)).loggedDistanceTenths).toBe(100);
});

describe('a cost belongs to the vehicle that the business drives', () => {
  beforeEach(async () => {
    await saveVehicle(services, VAN);
    await insertTrip(services, { business, vehicleId: VAN.id });
  });

  test('in a new item', async () => {
    expect((await loadNewItemValues(services, {})).vehicleId).toBe(VAN.id);
  });

  test('on the date of each statement row', async () => {
    await insertTrip(services, { business, date: '2026-02-15' });
    const rows = ['2026-02-01', '2026-04-01'].map((date) => ({
      date,
      kind: 'expense',
      merchant: 'Chevron',
      amountCents: -4_000,
    }));

    expect(await suggestRowFilings(services, rows)).toMatchObject([
      { vehicleId: DEFAULT_VEHICLE.id },
      { vehicleId: VAN.id },
    ]);
  });

  test('in a new recurring bill', async () => {
    expect((await loadTemplateEditor(services, {})).defaultValues.vehicleId).toBe(VAN.id);
  });
});

describe('the actual method continues into a year without a choice', () => {
  beforeEach(async () => {
    await saveReadings(2024, { method: 'actual' });
    await insertTrip(services, { business, date: '2026-03-03', distanceTenths: 100 });
  });

  test('in the report', async () => {
    expect((await buildBusinessReport(services, business)).mileage.actualMethodDistanceTenths).toBe(100);
  });

  test('in the totals of the trips', async () => {
    expect((await loadTripTotals(services, 2026)).actualCostDistanceTenths).toBe(100);
  });

  test('in the form of that year', async () => {
    expect((await loadVehicleYearDetails(services, DEFAULT_VEHICLE.id, 2026)).vehicleYear.method).toBe('actual');
  });
});
