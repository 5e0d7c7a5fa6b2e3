import { createTestContext, insertBusiness, insertTrip } from '../../../test/records';
import { listLiveRecords } from '../../database/recordStore';
import { TRIP_DEFAULTS } from '../../domain/trips/trip';
import { BusinessLockedError } from '../businesses/businessAccess';
import { undoChanges } from '../records/undoChanges';
import { findDuplicateTrips, saveTrip } from './saveTrip';

const ROUTE = { date: '2026-03-03', startLabel: 'Shop', endLabel: 'Café Luz', distanceTenths: 100 };

let services, business, fields;
beforeEach(async () => {
  ({ services, business } = await createTestContext());
  fields = { ...TRIP_DEFAULTS, ...ROUTE, id: 'new-trip', businessId: business.id };
});

async function listTripDates() {
  return (await listLiveRecords(services.database, 'trip')).map(({ date }) => date).sort();
}

describe('saveTrip', () => {
  test('logs one trip on each distinct date', async () => {
    const { message } = await saveTrip(services, fields, ['2026-03-03', '2026-03-10', '2026-04-07']);

    expect(await listTripDates()).toEqual(['2026-03-03', '2026-03-10', '2026-04-07']);
    expect(message).toBe('Saved 3 trips to Bakery');
  });

  test('rejects a trip that has not been driven yet', async () => {
    await expect(saveTrip(services, fields, ['2026-10-16'])).rejects.toThrow('Oct 16, 2026 is in the future');
  });

  test('is idempotent', async () => {
    await saveTrip(services, fields, ['2026-03-10']);
    await saveTrip(services, fields, ['2026-03-10']);

    expect(await listTripDates()).toEqual(['2026-03-03', '2026-03-10']);
  });

  test('is undone for all dates at once', async () => {
    const { changes } = await saveTrip(services, fields, ['2026-03-10']);

    await undoChanges(services, changes);

    expect(await listTripDates()).toEqual([]);
  });

  test('refuses to move a trip out of a locked business', async () => {
    const trip = await insertTrip(services, { business: await insertBusiness(services, { isLocked: true }) });

    await expect(saveTrip(services, { ...trip, businessId: business.id })).rejects.toThrow(BusinessLockedError);
  });
});

describe('findDuplicateTrips', () => {
  test.each([
    ['another spelling and distance', { startLabel: 'SHOP', endLabel: 'cafe  luz', distanceTenths: 104 }],
    ['no start label', { startLabel: '', distanceTenths: 104 }],
    ['no labels and the same distance', { startLabel: '', endLabel: '' }],
    ['one of the extra dates', { date: '2026-03-10' }],
  ])('finds a trip with %s', async (_description, differences) => {
    const existingTrip = await insertTrip(services, { business, ...ROUTE, ...differences });

    expect(await findDuplicateTrips(services, fields, ['2026-03-10'])).toEqual([existingTrip]);
  });

  test.each([
    ['another date', { date: '2026-03-04' }],
    ['the reverse direction', { startLabel: 'Café Luz', endLabel: 'Shop' }],
    ['no labels and another distance', { startLabel: '', endLabel: '', distanceTenths: 104 }],
    ['a deletion date', { deletedAt: 1 }],
  ])('ignores a trip with %s', async (_description, differences) => {
    await insertTrip(services, { business, ...ROUTE, ...differences });

    expect(await findDuplicateTrips(services, fields, [])).toEqual([]);
  });

  test('ignores a trip of a locked business', async () => {
    await insertTrip(services, { business: await insertBusiness(services, { isLocked: true }), ...ROUTE });

    expect(await findDuplicateTrips(services, fields, [])).toEqual([]);
  });

  test('finds none for an edit that keeps the date and route', async () => {
    await insertTrip(services, { business, ...ROUTE });
    await saveTrip(services, fields);

    expect(await findDuplicateTrips(services, { ...fields, purpose: 'Second delivery' }, [])).toEqual([]);
  });
});
