import { hasDrivingSpeed, measureSeconds, sumAccuracyMeters, type UsableFix } from './fixQuality';
import { measureMeters } from './locationFix';

/** Long enough for travel to dominate position noise, and no longer than a turn at a junction. */
const MIN_SEGMENT_SECONDS = 5;
/** Exceeds the jitter of a good signal, so one wrong speed adds nothing to a parked car. */
const MIN_SEGMENT_METERS = 20;
/** Accuracy is about one standard deviation, so noise rarely exceeds three times it. */
const NOISE_ACCURACY_MULTIPLE = 3;
/** Multipath can move a stationary receiver by most of a city block while it reports a good accuracy. */
const MIN_DRIFT_RADIUS_METERS = 100;
/** Drift is slower than this on average. It separates drift from travel when no speed is reported. */
const MAX_DRIFT_METERS_PER_SECOND = 1;
/** Longer than a traffic light's cycle. A car that completes no segment in this time is parked. */
const PARKED_SECONDS = 300;
/** A car can stop and start again in this time, so two speeds do not describe a longer interval. */
const MAX_INTEGRATION_SECONDS = 10;
/** The length of a semicircle per unit of chord, as in a U-turn. */
const MAX_PATH_TO_CHORD_RATIO = Math.PI / 2;

/** Consecutive fixes that are measured as one piece of road. */
export type Segment = {
  startFix: UsableFix;
  endFix: UsableFix;
  /** The sum of the steps from `startFix` to `pathEndFix`. */
  pathMeters: number;
  pathEndFix: UsableFix;
};

export function createSegment(fix: UsableFix): Segment {
  return { startFix: fix, endFix: fix, pathMeters: 0, pathEndFix: fix };
}

export function extendSegment(segment: Segment, fix: UsableFix): Segment {
  const stepMeters = measureStepMeters(segment.pathEndFix, fix);
  if (stepMeters === null) return { ...segment, endFix: fix };
  return { ...segment, endFix: fix, pathMeters: segment.pathMeters + stepMeters, pathEndFix: fix };
}

/**
 * The chord is a lower bound, because it cuts turns. The path follows turns, but its excess over the chord is partly
 * noise, so the two are averaged when the path is the longer.
 */
export function measureSegmentMeters(segment: Segment): number {
  const chordMeters = measureMeters(segment.startFix, segment.endFix);
  const pathMeters = segment.pathMeters + measureMeters(segment.pathEndFix, segment.endFix);
  if (pathMeters <= chordMeters) return chordMeters;
  return Math.min((chordMeters + pathMeters) / 2, chordMeters * MAX_PATH_TO_CHORD_RATIO);
}

/** Tests whether the segment is long enough to be travel rather than noise. Slow traffic requires `hasDeparted`. */
export function isSegmentComplete(segment: Segment, hasDeparted: boolean): boolean {
  const { startFix, endFix } = segment;
  if (measureSeconds(startFix, endFix) < MIN_SEGMENT_SECONDS) return false;
  return measureMeters(startFix, endFix) >= Math.max(MIN_SEGMENT_METERS, getRequiredChordMeters(segment, hasDeparted));
}

/** Uses the reported speed of `endFix` or, if it has none, the segment's mean speed. */
export function isMoving({ startFix, endFix }: Segment): boolean {
  if (endFix.speedMetersPerSecond !== null) return hasDrivingSpeed(endFix);
  return measureMeters(startFix, endFix) > MAX_DRIFT_METERS_PER_SECOND * measureSeconds(startFix, endFix);
}

/** Returns the largest separation expected between two fixes of a parked car. */
export function getDriftRadiusMeters(from: UsableFix, to: UsableFix): number {
  return Math.max(MIN_DRIFT_RADIUS_METERS, getNoiseRadiusMeters(from, to));
}

/** The weaker the evidence of motion from speed, the longer the chord must be. */
function getRequiredChordMeters(segment: Segment, hasDeparted: boolean): number {
  const { startFix, endFix } = segment;
  if (hasDrivingSpeed(endFix)) return sumAccuracyMeters(startFix, endFix);
  if (isMoving(segment) || (hasDeparted && isInSlowTraffic(segment))) return getNoiseRadiusMeters(startFix, endFix);
  return getDriftRadiusMeters(startFix, endFix);
}

function isInSlowTraffic({ startFix, endFix }: Segment): boolean {
  return (endFix.speedMetersPerSecond ?? 0) > 0 && measureSeconds(startFix, endFix) < PARKED_SECONDS;
}

function getNoiseRadiusMeters(from: UsableFix, to: UsableFix): number {
  return NOISE_ACCURACY_MULTIPLE * sumAccuracyMeters(from, to);
}

/** Integrates the speeds if they describe the interval. Otherwise returns the displacement, or `null` for jitter. */
function measureStepMeters(from: UsableFix, to: UsableFix): number | null {
  const seconds = measureSeconds(from, to);
  if (from.speedMetersPerSecond !== null && to.speedMetersPerSecond !== null && seconds <= MAX_INTEGRATION_SECONDS) {
    return ((from.speedMetersPerSecond + to.speedMetersPerSecond) / 2) * seconds;
  }
  const meters = measureMeters(from, to);
  return meters >= sumAccuracyMeters(from, to) ? meters : null;
}
