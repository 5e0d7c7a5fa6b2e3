import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import type { LocationFix } from '../domain/distance/locationFix';
import type { LocationTracker } from '../services/locationTracker';

const TASK_NAME = 'trip-location';

function convertLocation({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    timestampMs: timestamp,
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracyMeters: coords.accuracy,
    speedMetersPerSecond: coords.speed,
  };
}

export const locationTracker: LocationTracker = {
  defineTask(handleFixes) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
      if (error) console.warn(`Task ${TASK_NAME} received error ${error.code}: ${error.message}`);
      else await handleFixes(data.locations.map(convertLocation));
    });
  },

  // Updates that start in the foreground continue in the background under the "While Using" permission.
  async requestPermission() {
    const { granted, ios } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    return ios?.accuracy === 'reduced' ? 'approximate' : 'precise';
  },

  // There is no `distanceInterval`, because the distance estimator needs unfiltered fixes.
  startUpdates: () =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.BestForNavigation,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    }),

  async stopUpdates() {
    // Stopping an unregistered task rejects with E_TASK_NOT_FOUND.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
};
