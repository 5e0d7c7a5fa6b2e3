import { hasDrivingSpeed, measureSeconds, type UsableFix } from './fixQuality';
import { measureMeters } from './locationFix';
import {
  createSegment,
  extendSegment,
  getDriftRadiusMeters,
  isMoving,
  isSegmentComplete,
  measureSegmentMeters,
  type Segment,
} from './segment';

/** A longer interval can hide whole turns, so it is reported to the driver. */
const GAP_SECONDS = 60;

/** The running totals of a sequence of accepted fixes. */
export type Track = {
  firstFix: UsableFix;
  /** Ends at the last accepted fix. */
  openSegment: Segment;
  /** The length of `openSegment` at its last moving fix. */
  openMeters: number;
  completedMeters: number;
  gapSeconds: number;
  gapMeters: number;
};

export function createTrack(fix: UsableFix): Track {
  return {
    firstFix: fix,
    openSegment: createSegment(fix),
    openMeters: 0,
    completedMeters: 0,
    gapSeconds: 0,
    gapMeters: 0,
  };
}

export function extendTrack(track: Track, fix: UsableFix): Track {
  if (hasMovedDuringGap(getLastFix(track), fix)) return bridgeGap(track, fix);
  const openSegment = extendSegment(track.openSegment, fix);
  const hasDeparted = track.completedMeters > 0;
  if (isSegmentComplete(openSegment, hasDeparted)) return startSegment(track, fix, measureSegmentMeters(openSegment));
  if (!hasDeparted && isBetterStartFix(track, fix)) return createTrack(fix);
  const openMeters = hasDeparted && isMoving(openSegment) ? measureSegmentMeters(openSegment) : track.openMeters;
  return { ...track, openSegment, openMeters };
}

/** Continues from `fix` without counting the jump to it. A track with no distance also gets a new first fix. */
export function relocateTrack(track: Track, fix: UsableFix): Track {
  return track.completedMeters === 0 ? createTrack(fix) : startSegment(track, fix, track.openMeters);
}

export function getLastFix(track: Track): UsableFix {
  return track.openSegment.endFix;
}

export function isGap(from: UsableFix, to: UsableFix): boolean {
  return measureSeconds(from, to) > GAP_SECONDS;
}

/** A trip's first fix is often a Wi-Fi position, and a satellite fix follows before the car leaves. */
function isBetterStartFix(track: Track, fix: UsableFix): boolean {
  return fix.speedMetersPerSecond === 0 && fix.accuracyMeters < track.firstFix.accuracyMeters;
}

function hasMovedDuringGap(from: UsableFix, to: UsableFix): boolean {
  return isGap(from, to) && (hasDrivingSpeed(from) || measureMeters(from, to) >= getDriftRadiusMeters(from, to));
}

function bridgeGap(track: Track, fix: UsableFix): Track {
  const lastFix = getLastFix(track);
  const meters = measureMeters(lastFix, fix);
  return {
    ...startSegment(track, fix, track.openMeters + meters),
    gapSeconds: track.gapSeconds + measureSeconds(lastFix, fix),
    gapMeters: track.gapMeters + meters,
  };
}

function startSegment(track: Track, fix: UsableFix, addedMeters: number): Track {
  return {
    ...track,
    openSegment: createSegment(fix),
    openMeters: 0,
    completedMeters: track.completedMeters + addedMeters,
  };
}
