import type { LocationFix } from '../domain/distance/locationFix';
import type { LocationPermission } from '../domain/trips/runningTrip';

export type FixHandler = (fixes: LocationFix[]) => Promise<void>;

export type LocationTracker = {
  /** Call this once, at the entry point's module scope. Calls to `handleFixes` can overlap, and need no screen. */
  defineTask(handleFixes: FixHandler): void;
  /** Shows the system prompt if the permission is undetermined. */
  requestPermission(): Promise<LocationPermission>;
  /** Idempotent. Updates continue in the background, and the system restores them at the next launch. */
  startUpdates(): Promise<void>;
  /** Idempotent. */
  stopUpdates(): Promise<void>;
};
