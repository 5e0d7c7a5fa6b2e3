import { hasStaleCoordinate, isReachable, isReachableAtMaxSpeed, parseUsableFix, type UsableFix } from './fixQuality';
import type { Coordinate, LocationFix } from './locationFix';
import { createTrack, extendTrack, getLastFix, isGap, relocateTrack, type Track } from './track';

/** A receiver's position converges during the first seconds after it acquires a signal. */
const CONVERGENCE_MS = 5_000;
/** Multipath outliers last seconds. Fixes that contradict the track for this long show that the track is wrong. */
const OUTLIER_TIMEOUT_MS = 30_000;

/** Plain JSON of constant size. Callers store it and read it only through `summarizeDistance`. */
export type DistanceState = {
  startedAtMs: number;
  track: Track | null;
  /** The track before its unconfirmed fixes: the last fix, or all fixes within `CONVERGENCE_MS` of acquisition. */
  checkpoint: Track | null;
  /** The timestamp of the first fix of the trip, or of the first fix after the latest gap. */
  signalAcquiredMs: number;
  /** The timestamp of the first outlier since the last accepted fix. */
  firstOutlierMs: number | null;
};

export type DistanceSummary = {
  distanceMeters: number;
  firstCoordinate: Coordinate | null;
  lastCoordinate: Coordinate | null;
  /** Also advances while the car is parked with a good signal. */
  lastUsableFixMs: number | null;
  /** The total duration of the gaps that were bridged by a straight line. */
  gapSeconds: number;
  /** The total length of those lines. It is included in `distanceMeters`. */
  gapMeters: number;
};

export function createDistanceState(startedAtMs: number): DistanceState {
  return { startedAtMs, track: null, checkpoint: null, signalAcquiredMs: startedAtMs, firstOutlierMs: null };
}

/** Processes `fixes` in the given order. A fix that is no newer than the last accepted one is ignored. */
export function addFixes(state: DistanceState, fixes: readonly LocationFix[]): DistanceState {
  return fixes.reduce(addFix, state);
}

export function summarizeDistance({ track }: DistanceState): DistanceSummary {
  if (!track) {
    return {
      distanceMeters: 0,
      firstCoordinate: null,
      lastCoordinate: null,
      lastUsableFixMs: null,
      gapSeconds: 0,
      gapMeters: 0,
    };
  }
  const lastFix = getLastFix(track);
  return {
    distanceMeters: track.completedMeters + track.openMeters,
    firstCoordinate: getCoordinate(track.firstFix),
    lastCoordinate: getCoordinate(lastFix),
    lastUsableFixMs: lastFix.timestampMs,
    gapSeconds: track.gapSeconds,
    gapMeters: track.gapMeters,
  };
}

function addFix(state: DistanceState, reportedFix: LocationFix): DistanceState {
  const fix = parseUsableFix(reportedFix);
  if (!fix || fix.timestampMs < state.startedAtMs) return state;
  const { track } = state;
  if (!track) return { ...state, track: createTrack(fix), signalAcquiredMs: fix.timestampMs };

  const lastFix = getLastFix(track);
  // A wrong timestamp far in the future on `lastFix` must not block every later fix.
  if (isGap(fix, lastFix)) return resumeFromCheckpoint(state, track, fix) ?? state;
  if (fix.timestampMs <= lastFix.timestampMs || hasStaleCoordinate(lastFix, fix)) return state;
  if (isReachable(lastFix, fix)) return replaceTrack(state, track, extendTrack(track, fix));
  return resumeFromCheckpoint(state, track, fix) ?? addOutlier(state, track, fix);
}

/** Discards the unconfirmed fixes in favor of `fix`. Returns `null` if `fix` also contradicts the checkpoint. */
function resumeFromCheckpoint(state: DistanceState, track: Track, fix: UsableFix): DistanceState | null {
  const { checkpoint } = state;
  if (!checkpoint) return replaceTrack(state, track, createTrack(fix));
  return isReachable(getLastFix(checkpoint), fix) ? replaceTrack(state, track, extendTrack(checkpoint, fix)) : null;
}

function addOutlier(state: DistanceState, track: Track, fix: UsableFix): DistanceState {
  const firstOutlierMs = Math.min(state.firstOutlierMs ?? fix.timestampMs, fix.timestampMs);
  if (fix.timestampMs - firstOutlierMs < OUTLIER_TIMEOUT_MS) return { ...state, firstOutlierMs };
  // A receiver can hold its position through a tunnel, so the jump is timed from the last completed segment.
  const isJumpPossible = isReachableAtMaxSpeed(track.openSegment.startFix, fix);
  return replaceTrack(state, track, isJumpPossible ? extendTrack(track, fix) : relocateTrack(track, fix));
}

function replaceTrack(state: DistanceState, previousTrack: Track, track: Track): DistanceState {
  const fix = getLastFix(track);
  const isConverging = Math.abs(fix.timestampMs - state.signalAcquiredMs) < CONVERGENCE_MS;
  return {
    startedAtMs: state.startedAtMs,
    track,
    checkpoint: isConverging ? state.checkpoint : previousTrack,
    signalAcquiredMs: isGap(getLastFix(previousTrack), fix) ? fix.timestampMs : state.signalAcquiredMs,
    firstOutlierMs: null,
  };
}

function getCoordinate({ latitude, longitude }: UsableFix): Coordinate {
  return { latitude, longitude };
}
