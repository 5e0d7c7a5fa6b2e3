import type { LocationPermission } from '../../src/domain/trips/runningTrip';
import type { FixHandler, LocationTracker } from '../../src/services/locationTracker';

export type FakeLocationTracker = LocationTracker & {
  isUpdating(): boolean;
  setPermission(permission: LocationPermission): void;
  /** Runs the defined task with one batch. Like iOS, it can deliver a batch after `stopUpdates`. */
  deliverFixes: FixHandler;
};

/** Produces no fixes and has no timer. A test or `replayDrive` calls `deliverFixes`. */
export function createFakeLocationTracker(): FakeLocationTracker {
  let permission: LocationPermission = 'precise';
  let isUpdating = false;
  let handleFixes: FixHandler | null = null;

  return {
    defineTask: (handler) => void (handleFixes = handler),
    requestPermission: async () => permission,
    async startUpdates() {
      if (permission === 'denied') throw new Error('startUpdates requires the location permission, which is denied');
      isUpdating = true;
    },
    stopUpdates: async () => void (isUpdating = false),
    isUpdating: () => isUpdating,
    setPermission: (value) => void (permission = value),
    async deliverFixes(fixes) {
      if (handleFixes === null) throw new Error('deliverFixes was called before defineTask');
      await handleFixes(fixes);
    },
  };
}
