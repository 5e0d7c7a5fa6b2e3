import { setImmediate as flushPromises } from 'node:timers/promises';
import { DRIVE_START_MS } from '../../../test/driveFixtures';
import { insertBusiness } from '../../../test/records';
import {
  createRunningTripContext,
  deliverBatch,
  launchProcess,
  setElapsedSeconds,
  stopRunningTrip,
  TEN_MILE_DRIVE,
} from '../../../test/tripFixtures';
import { runForegroundTasks, runLaunchTasks } from '../launch/launchTasks';
import { loadRunningTrip } from './loadRunningTrip';
import { reconcileTracking, watchRunningTrip } from './reconcileTracking';
import { postponeStopPrompt, startTrip } from './trackTrip';

const HOUR_SECONDS = 3600;

afterEach(() => jest.restoreAllMocks());

function listNotificationDelays(services) {
  return [...services.notifications.pendingById.values()].map(({ trigger }) => trigger.delaySeconds);
}

async function startWatching(services) {
  watchRunningTrip(services);
  await runLaunchTasks(services);
}

async function returnToForeground(services) {
  services.appState.setStatus('active');
  await runForegroundTasks(services);
}

describe('location updates', () => {
  test('end on Stop', async () => {
    const { services } = await createRunningTripContext();

    await stopRunningTrip(services);

    expect(services.locationTracker.isUpdating()).toBe(false);
  });

  test('end at launch when no trip is running', async () => {
    const services = launchProcess();
    await services.locationTracker.startUpdates();

    await startWatching(services);

    expect(services.locationTracker.isUpdating()).toBe(false);
  });

  test('end when a fix arrives and no trip is running', async () => {
    const services = launchProcess();
    await services.locationTracker.startUpdates();

    await deliverBatch(services, TEN_MILE_DRIVE.slice(0, 1));

    expect(services.locationTracker.isUpdating()).toBe(false);
  });

  test('resume at launch when a trip is running', async () => {
    const { storage } = (await createRunningTripContext()).services;
    const services = launchProcess({ storage });

    await startWatching(services);

    expect(services.locationTracker.isUpdating()).toBe(true);
  });

  test('survive a slow stop that was requested before the trip started', async () => {
    const services = launchProcess();
    await insertBusiness(services);
    const { stopUpdates } = services.locationTracker;
    jest.spyOn(services.locationTracker, 'stopUpdates').mockImplementation(() => flushPromises().then(stopUpdates));

    await Promise.all([reconcileTracking(services), startTrip(services)]);

    expect(services.locationTracker.isUpdating()).toBe(true);
  });
});

test('a permission that is revoked mid-trip is reported in the foreground', async () => {
  const { services } = await createRunningTripContext();
  await startWatching(services);
  services.locationTracker.setPermission('denied');

  await returnToForeground(services);

  expect((await loadRunningTrip(services)).locationPermission).toBe('denied');
});

describe('the Live Activity', () => {
  test('shows the start time and the miles', async () => {
    const { services } = await createRunningTripContext();

    await deliverBatch(services, TEN_MILE_DRIVE.slice(0, 151));

    expect(services.tripActivity.getContent().progress).toEqual({ startedAt: DRIVE_START_MS, milesText: '2.5 mi' });
  });

  test('is updated once in five seconds', async () => {
    const { services } = await createRunningTripContext();
    const updateActivity = jest.spyOn(services.tripActivity, 'updateActivity');

    for (const fix of TEN_MILE_DRIVE.slice(0, 21)) await deliverBatch(services, [fix]);

    expect(updateActivity).toHaveBeenCalledTimes(4);
  });

  test('ends on Stop', async () => {
    const { services } = await createRunningTripContext();

    await stopRunningTrip(services);

    expect(services.tripActivity.getContent()).toBeNull();
  });

  test('restarts in the foreground after the system has ended it', async () => {
    const { services } = await createRunningTripContext();
    await startWatching(services);
    await services.tripActivity.endActivity();

    await returnToForeground(services);

    expect(services.tripActivity.getContent()).not.toBeNull();
  });

  test('has no figures for a business with a lock, even while it is unlocked', async () => {
    const { services } = await createRunningTripContext({ isLocked: true });

    await deliverBatch(services, TEN_MILE_DRIVE);

    expect(services.tripActivity.getContent().progress).toBeNull();
  });

  test('drops its figures when the business gains a lock', async () => {
    const { services, business } = await createRunningTripContext();
    await startWatching(services);

    await insertBusiness(services, { ...business, isLocked: true });
    await flushPromises();

    expect(services.tripActivity.getContent().progress).toBeNull();
  });
});

test.each([
  ['tripActivity', 'hasActivity'],
  ['tripActivity', 'startActivity'],
  ['tripActivity', 'updateActivity'],
  ['tripActivity', 'endActivity'],
  ['notifications', 'requestPermission'],
  ['notifications', 'scheduleNotification'],
  ['locationTracker', 'stopUpdates'],
])('a failure of %s.%s does not affect the trip', async (serviceName, methodName) => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = launchProcess();
  const failingMethod = jest.spyOn(services[serviceName], methodName).mockRejectedValue(new Error('Native failure'));
  await insertBusiness(services);

  await startTrip(services);
  await deliverBatch(services, TEN_MILE_DRIVE.slice(0, 61));

  expect((await stopRunningTrip(services)).distanceTenths).toBe(10);
  expect(failingMethod).toHaveBeenCalled();
});

describe('the notification that asks whether to stop', () => {
  test('is due 12 hours after the start', async () => {
    const { services } = await createRunningTripContext();

    expect(listNotificationDelays(services)).toEqual([12 * HOUR_SECONDS]);
  });

  test('keeps its due time across a relaunch', async () => {
    const { storage } = (await createRunningTripContext()).services;
    const services = launchProcess({ storage, elapsedSeconds: 5 * HOUR_SECONDS });
    services.notifications.setPermission('granted');

    await startWatching(services);

    expect(listNotificationDelays(services)).toEqual([7 * HOUR_SECONDS]);
  });

  test('is due again 12 hours after it is postponed', async () => {
    const { services } = await createRunningTripContext();
    setElapsedSeconds(services, 13 * HOUR_SECONDS);
    services.notifications.pendingById.clear();

    await postponeStopPrompt(services);

    expect(listNotificationDelays(services)).toEqual([12 * HOUR_SECONDS]);
  });

  test('is cancelled on Stop', async () => {
    const { services } = await createRunningTripContext();

    await stopRunningTrip(services);

    expect(listNotificationDelays(services)).toEqual([]);
  });

  test('has no business name and no figure', async () => {
    const { services } = await createRunningTripContext({ isLocked: true });

    const [{ title, body }] = services.notifications.pendingById.values();

    expect(`${title} ${body}`).not.toMatch(/Bakery|\d/);
  });
});
