import { includesVersionVector, joinVersionVectors } from '../records/recordMetadata';
import { stringifyCanonically } from './canonicalJson';
import { hasContent, isLive, type Version } from './recordVersions';

function isSupersededBy(version: Version, other: Version): boolean {
  return (
    includesVersionVector(other.versionVector, version.versionVector) &&
    !includesVersionVector(version.versionVector, other.versionVector)
  );
}

// Text recognition on one phone must not return a receipt to the Inbox after the owner has filed it on another.
function isFiledUnderItem(version: Version): boolean {
  return 'itemId' in version && version.itemId !== null;
}

export function getChangeTime(version: Version): number {
  return hasContent(version) ? version.updatedAt : version.purgedAt;
}

/** Negative when `first` is displayed in preference to `second`. */
function compareConcurrentVersions(first: Version, second: Version): number {
  for (const getRank of [isLive, hasContent, isFiledUnderItem, getChangeTime]) {
    const difference = Number(getRank(second)) - Number(getRank(first));
    if (difference !== 0) return difference;
  }
  return stringifyCanonically([first.versionVector, first]) < stringifyCanonically([second.versionVector, second])
    ? -1
    : 1;
}

/**
 * Returns the distinct versions of one record that no other version supersedes, the preferred one first. The result
 * does not depend on the order or the repetition of `versions`, which is why phones converge. Of equal versions, it
 * returns the last object.
 */
export function mergeVersions(versions: Version[]): Version[] {
  const latestVersions = versions.filter((version) => !versions.some((other) => isSupersededBy(version, other)));
  if (latestVersions.length === 1) return latestVersions;
  const distinctVersions = new Map(latestVersions.map((version) => [stringifyCanonically(version), version]));
  return [...distinctVersions.values()].sort(compareConcurrentVersions);
}

export function hasLockedVersion(versions: Version[]): boolean {
  return versions.some((version) => 'isLocked' in version && version.isLocked);
}

/**
 * Returns what the app displays for the result of `mergeVersions`. Its vector includes every version, so the next edit
 * supersedes them all. A business is locked if any version is.
 */
export function resolveVersions(mergedVersions: Version[]): Version {
  const [preferred] = mergedVersions;
  if (preferred === undefined) throw new RangeError('mergedVersions must not be empty');
  if (mergedVersions.length === 1) return preferred;
  const versionVector = joinVersionVectors(mergedVersions.map((version) => version.versionVector));
  if ('isLocked' in preferred) return { ...preferred, versionVector, isLocked: hasLockedVersion(mergedVersions) };
  return { ...preferred, versionVector };
}
