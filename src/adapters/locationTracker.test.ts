import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { locationTracker } from './locationTracker';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

async function executeTask(body) {
  const handleFixes = jest.fn();
  locationTracker.defineTask(handleFixes);
  const [, executor] = TaskManager.defineTask.mock.lastCall;
  await executor(body);
  return handleFixes;
}

test('converts the locations of a task event', async () => {
  const coords = { latitude: 40, longitude: -105, accuracy: 5, speed: -1, altitude: 1600, heading: -1 };

  const handleFixes = await executeTask({ data: { locations: [{ coords, timestamp: 1000.5 }] }, error: null });

  expect(handleFixes).toHaveBeenCalledWith([
    { timestampMs: 1000.5, latitude: 40, longitude: -105, accuracyMeters: 5, speedMetersPerSecond: -1 },
  ]);
});

test('skips an error event, which has no data', async () => {
  jest.spyOn(console, 'warn').mockImplementation();

  expect(await executeTask({ data: null, error: { code: 0, message: 'Location unknown' } })).not.toHaveBeenCalled();
});

test.each([
  [true, 'full', 'precise'],
  [true, 'reduced', 'approximate'],
  [false, 'full', 'denied'],
])('maps granted=%s and accuracy=%s to %s', async (granted, accuracy, expectedPermission) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted, ios: { accuracy } });

  expect(await locationTracker.requestPermission()).toBe(expectedPermission);
});

test('does not stop an unregistered task', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await locationTracker.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
