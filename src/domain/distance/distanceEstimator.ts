import { measureMeters, type Coordinate, type LocationFix } from './locationFix';

const MAX_ACCURACY_METERS = 50;
const MIN_STEP_METERS = 10;
const GAP_SECONDS = 60;

/** Plain JSON of constant size. Callers store it and read it only through `summarizeDistance`. */
export type DistanceState = {
  startedAtMs: number;
  summary: DistanceSummary;
};

export type DistanceSummary = {
  distanceMeters: number;
  firstCoordinate: Coordinate | null;
  lastCoordinate: Coordinate | null;
  lastUsableFixMs: number | null;
  gapSeconds: number;
  gapMeters: number;
};

export function createDistanceState(startedAtMs: number): DistanceState {
  return {
    startedAtMs,
    summary: {
      distanceMeters: 0,
      firstCoordinate: null,
      lastCoordinate: null,
      lastUsableFixMs: null,
      gapSeconds: 0,
      gapMeters: 0,
    },
  };
}

export function addFixes(state: DistanceState, fixes: readonly LocationFix[]): DistanceState {
  return fixes.reduce(addFix, state);
}

export function summarizeDistance(state: DistanceState): DistanceSummary {
  return state.summary;
}

function addFix(state: DistanceState, fix: LocationFix): DistanceState {
  const { summary } = state;
  const accuracyMeters = fix.accuracyMeters ?? 0;
  if (accuracyMeters < 0 || accuracyMeters > MAX_ACCURACY_METERS) return state;
  if (fix.timestampMs < state.startedAtMs || fix.timestampMs <= (summary.lastUsableFixMs ?? -Infinity)) return state;
  const coordinate = { latitude: fix.latitude, longitude: fix.longitude };
  const previous = summary.lastCoordinate ?? coordinate;
  const meters = measureMeters(previous, coordinate);
  const seconds = (fix.timestampMs - (summary.lastUsableFixMs ?? fix.timestampMs)) / 1000;
  const hasMoved = meters >= MIN_STEP_METERS;
  const isGap = hasMoved && seconds > GAP_SECONDS;
  return {
    ...state,
    summary: {
      distanceMeters: summary.distanceMeters + (hasMoved ? meters : 0),
      firstCoordinate: summary.firstCoordinate ?? coordinate,
      lastCoordinate: hasMoved ? coordinate : previous,
      lastUsableFixMs: fix.timestampMs,
      gapSeconds: summary.gapSeconds + (isGap ? seconds : 0),
      gapMeters: summary.gapMeters + (isGap ? meters : 0),
    },
  };
}
