import { moveCoordinate } from '../../../test/driveFixtures';
import { createTestContext, insertBusiness, insertTrip } from '../../../test/records';
import { listFrequentRoutes, loadTripEditor } from './loadTripEditor';

const SHOP = { latitude: 61.2, longitude: -149.9 };
const MILL = moveCoordinate(SHOP, 9_000);
const UNKNOWN = moveCoordinate(SHOP, 30_000);
const MILL_TRIP = { startLabel: 'Shop', endLabel: 'Mill', purpose: 'Buy flour' };

let services, business;
beforeEach(async () => {
  ({ services, business } = await createTestContext());
});

function insertGpsTrip(start, end, fields) {
  return insertTrip(services, {
    business,
    startLatitude: start.latitude,
    startLongitude: start.longitude,
    endLatitude: end.latitude,
    endLongitude: end.longitude,
    ...fields,
  });
}

async function loadSuggestion(start, end) {
  const { id } = await insertGpsTrip(start, end, { status: 'review', endLabel: '', purpose: '' });
  return (await loadTripEditor(services, id)).suggestion;
}

describe('the suggestion for a trip in review', () => {
  test('copies an earlier trip whose endpoints are within 200 m', async () => {
    const studio = await insertBusiness(services, { name: 'Studio' });
    await insertGpsTrip(SHOP, MILL, { ...MILL_TRIP, business: studio });

    const { values } = await loadSuggestion(moveCoordinate(SHOP, 195), moveCoordinate(MILL, 195, 0));

    expect(values).toEqual({ ...MILL_TRIP, businessId: studio.id, tripType: 'business' });
  });

  test('is empty beyond 200 m', async () => {
    await insertGpsTrip(SHOP, MILL, MILL_TRIP);

    expect((await loadSuggestion(moveCoordinate(SHOP, 210, 45), moveCoordinate(MILL, 210, 45))).values).toEqual({});
  });

  test('swaps the labels for the return trip', async () => {
    await insertGpsTrip(SHOP, MILL, MILL_TRIP);

    expect((await loadSuggestion(MILL, SHOP)).values).toMatchObject({
      startLabel: 'Mill',
      endLabel: 'Shop',
      purpose: 'Buy flour',
    });
  });

  test('has only a start label for an unknown destination', async () => {
    await insertGpsTrip(SHOP, MILL, MILL_TRIP);

    expect((await loadSuggestion(SHOP, UNKNOWN)).values).toEqual({ startLabel: 'Shop' });
  });

  test('copies the purpose of a known destination', async () => {
    await insertGpsTrip(SHOP, MILL, MILL_TRIP);

    expect((await loadSuggestion(UNKNOWN, MILL)).values.purpose).toBe('Buy flour');
  });

  test('has only a label for a destination whose earlier trips disagree', async () => {
    await insertGpsTrip(MILL, SHOP, { endLabel: 'Shop', purpose: 'Buy flour' });
    await insertGpsTrip(MILL, SHOP, { endLabel: 'Shop', purpose: '', tripType: 'personal' });

    expect((await loadSuggestion(UNKNOWN, SHOP)).values).toEqual({ endLabel: 'Shop' });
  });

  test('prefers an exact endpoint to a newer neighbor', async () => {
    await insertGpsTrip(SHOP, MILL, MILL_TRIP);
    services.setNow('2026-10-16T12:00:00Z');
    await insertGpsTrip(SHOP, moveCoordinate(MILL, 150), { endLabel: 'Bank', purpose: 'Deposit' });

    expect((await loadSuggestion(SHOP, MILL)).values).toMatchObject(MILL_TRIP);
  });

  test('prefers the newest label of an endpoint', async () => {
    await insertGpsTrip(SHOP, MILL, MILL_TRIP);
    services.setNow('2026-10-16T12:00:00Z');
    await insertGpsTrip(SHOP, MILL, { endLabel: 'Cascade Mill' });

    expect((await loadSuggestion(SHOP, MILL)).values.endLabel).toBe('Cascade Mill');
  });

  test('takes nothing from a locked business', async () => {
    await insertGpsTrip(SHOP, MILL, { ...MILL_TRIP, business: await insertBusiness(services, { isLocked: true }) });

    expect((await loadSuggestion(SHOP, MILL)).values).toEqual({});
  });

  test('names the business that a label came from', async () => {
    const studio = await insertBusiness(services, { name: 'Studio' });
    await insertGpsTrip(SHOP, MILL, { ...MILL_TRIP, business: studio });

    expect((await loadSuggestion(SHOP, UNKNOWN)).sourceBusinessIds).toEqual([studio.id]);
  });
});

describe('listFrequentRoutes', () => {
  test('returns the newest trip of each route, most driven first', async () => {
    await insertTrip(services, { business, date: '2026-03-01', endLabel: 'mill' });
    const newestMillTrip = await insertTrip(services, { business, date: '2026-03-02', endLabel: 'Mill' });
    const bankTrip = await insertTrip(services, { business, date: '2026-03-03', endLabel: 'Bank' });

    expect(await listFrequentRoutes(services)).toEqual([newestMillTrip, bankTrip]);
  });

  test('leaves out a trip without a destination', async () => {
    await insertTrip(services, { business, endLabel: '' });

    expect(await listFrequentRoutes(services)).toEqual([]);
  });

  test('leaves out a locked business', async () => {
    await insertTrip(services, { business: await insertBusiness(services, { isLocked: true }) });

    expect(await listFrequentRoutes(services)).toEqual([]);
  });
});
