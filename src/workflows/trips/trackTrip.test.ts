import { insertBusiness } from '../../../test/records';
import {
  createRunningTripContext,
  deliverBatch,
  launchProcess,
  stopRunningTrip,
  TEN_MILE_DRIVE,
} from '../../../test/tripFixtures';
import { listLiveRecords } from '../../database/recordStore';
import { findRunningTrip } from '../../database/runningTripRepository';
import { selectBusiness } from '../businesses/businessScope';
import { loadRunningTrip } from './loadRunningTrip';
import { loadReviewTrips } from './loadTrips';
import { startTrip, stopTrip } from './trackTrip';

afterEach(() => jest.restoreAllMocks());

describe('startTrip', () => {
  let services;
  beforeEach(async () => {
    services = launchProcess();
    await insertBusiness(services);
  });

  test('uses the selected business', async () => {
    const studio = await insertBusiness(services, { name: 'Studio' });
    await selectBusiness(services, studio.id);

    await startTrip(services);

    expect(await findRunningTrip(services.database)).toMatchObject({ businessId: studio.id });
  });

  test('starts location updates', async () => {
    await startTrip(services);

    expect(services.locationTracker.isUpdating()).toBe(true);
  });

  test('starts one trip for two concurrent calls', async () => {
    await Promise.all([startTrip(services), startTrip(services)]);

    expect(await services.database.selectFrom('running_trip').select('id').execute()).toHaveLength(1);
  });

  test.each(['denied', 'approximate'])('starts nothing when the permission is %s', async (permission) => {
    services.locationTracker.setPermission(permission);

    expect(await startTrip(services)).toBe(permission);
    expect(await findRunningTrip(services.database)).toBeNull();
  });

  test('leaves no trip running when location updates fail to start', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(services.locationTracker, 'startUpdates').mockRejectedValue(new Error('Location services are disabled'));

    expect(await startTrip(services)).toBe('unavailable');
    expect(await findRunningTrip(services.database)).toBeNull();
  });
});

describe('the location task', () => {
  test('sorts a batch by timestamp', async () => {
    const { services } = await createRunningTripContext();

    await services.locationTracker.deliverFixes(TEN_MILE_DRIVE.toReversed());

    expect((await stopRunningTrip(services)).distanceTenths).toBe(100);
  });

  test('loses no batch when invocations overlap', async () => {
    const { services } = await createRunningTripContext();

    await Promise.all([0, 200, 400].map((index) => deliverBatch(services, TEN_MILE_DRIVE.slice(index, index + 201))));

    expect(await stopRunningTrip(services)).toMatchObject({ distanceTenths: 100, gapSeconds: 0 });
  });

  test('writes only the running_trip table', async () => {
    const { services } = await createRunningTripContext();
    const listener = jest.fn();
    services.databaseChanges.addListener(listener);

    await deliverBatch(services, TEN_MILE_DRIVE.slice(0, 10));

    expect(listener.mock.calls).toEqual([[['running_trip']]]);
  });
});

describe('after the app is killed mid-trip', () => {
  async function relaunchAfterFourMiles(elapsedSeconds) {
    const { services } = await createRunningTripContext();
    await deliverBatch(services, TEN_MILE_DRIVE.slice(0, 241));
    return launchProcess({ storage: services.storage, elapsedSeconds });
  }

  test('resuming bridges the gap and reports it', async () => {
    const services = await relaunchAfterFourMiles(420);

    await deliverBatch(services, TEN_MILE_DRIVE.slice(420));

    expect(await stopRunningTrip(services)).toMatchObject({
      distanceTenths: 100,
      gapSeconds: 180,
      gapDistanceTenths: 30,
    });
  });

  test('finishing keeps the stored miles and reports the unmeasured time', async () => {
    const services = await relaunchAfterFourMiles(600);

    expect(await stopRunningTrip(services)).toMatchObject({
      distanceTenths: 40,
      gapSeconds: 360,
      gapDistanceTenths: 0,
    });
  });
});

describe('stopTrip', () => {
  test.each([0, 1])('reaches review after %i fixes', async (fixCount) => {
    const { services } = await createRunningTripContext();
    await services.locationTracker.deliverFixes(TEN_MILE_DRIVE.slice(0, fixCount));

    expect(await stopRunningTrip(services)).toMatchObject({ status: 'review', source: 'gps', distanceTenths: 0 });
  });

  test('ignores the id of an earlier trip', async () => {
    const { services } = await createRunningTripContext();
    const earlierTrip = await stopRunningTrip(services);
    await startTrip(services);

    await stopTrip(services, earlierTrip.id);

    expect(await findRunningTrip(services.database)).not.toBeNull();
    expect(await listLiveRecords(services.database, 'trip')).toEqual([earlierTrip]);
  });

  test('keeps the local date of the start across midnight and a change of time zone', async () => {
    const services = launchProcess({ zone: 'America/Denver' });
    await insertBusiness(services);
    services.setNow('2026-12-31T23:30:00-07:00');
    await startTrip(services);
    const relaunchedServices = launchProcess({ storage: services.storage, zone: 'America/Chicago' });
    relaunchedServices.setNow('2027-01-01T02:00:00-06:00');

    expect((await stopRunningTrip(relaunchedServices)).date).toBe('2026-12-31');
  });

  test('keeps the trip running when its record cannot be written', async () => {
    const { services } = await createRunningTripContext();
    await services.storage.connection.executeScript(
      "CREATE TRIGGER fail_insert BEFORE INSERT ON trip BEGIN SELECT RAISE(ABORT, 'disk is full'); END",
    );

    await expect(stopRunningTrip(services)).rejects.toThrow('disk is full');

    expect(await findRunningTrip(services.database)).not.toBeNull();
  });
});

describe('while the business of the running trip is locked', () => {
  let services;
  beforeEach(async () => {
    ({ services } = await createRunningTripContext({ isLocked: true }));
    services.unlockedBusinessIds.clear();
    await deliverBatch(services, TEN_MILE_DRIVE);
  });

  test('the trip is measured and can be stopped', async () => {
    expect((await stopRunningTrip(services)).distanceTenths).toBe(100);
  });

  test('screens get no details', async () => {
    expect((await loadRunningTrip(services)).details).toBeNull();
  });

  test('the stopped trip is not listed for review', async () => {
    await stopRunningTrip(services);

    expect(await loadReviewTrips(services)).toEqual([]);
  });
});
