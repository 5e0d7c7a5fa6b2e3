// Scores the distance estimator. Usage: npm run --silent evaluate:drives -- CORPUS.jsonl [--predictions OUTPUT.jsonl]
import { addFixes, createDistanceState, summarizeDistance } from '../src/domain/distance/distanceEstimator';
import type { LocationFix } from '../src/domain/distance/locationFix';
import { parseCorpusArguments, readJsonLines, writeJsonLines } from './corpusFiles';
import { runScript } from './runScript';

const MS_PER_HOUR = 3_600_000;

type Drive = { id: string; condition?: string | null; expectedDistanceMeters?: number | null; fixes: LocationFix[] };
type MeasuredDrive = Drive & { distanceMeters: number };

function measureDrive(drive: Drive): MeasuredDrive {
  const state = addFixes(createDistanceState(drive.fixes[0]?.timestampMs ?? 0), drive.fixes);
  return { ...drive, distanceMeters: summarizeDistance(state).distanceMeters };
}

/** Returns the signed error, or `null` unless `expectedDistanceMeters` is positive. */
function getErrorPercent({ distanceMeters, expectedDistanceMeters }: MeasuredDrive): number | null {
  return expectedDistanceMeters ? (distanceMeters / expectedDistanceMeters - 1) * 100 : null;
}

/** Returns `null` unless the recording is stationary and has a duration. */
function getParkedMetersPerHour({ condition, distanceMeters, fixes }: MeasuredDrive): number | null {
  const durationMs = (fixes.at(-1)?.timestampMs ?? 0) - (fixes[0]?.timestampMs ?? 0);
  return condition === 'stationary' && durationMs > 0 ? (distanceMeters / durationMs) * MS_PER_HOUR : null;
}

function formatDrive(drive: MeasuredDrive): string {
  const errorPercent = getErrorPercent(drive);
  const errorText = errorPercent === null ? '' : `${errorPercent.toFixed(2).padStart(9)}%`;
  return `${drive.id.padEnd(44)}${drive.distanceMeters.toFixed(0).padStart(8)} m${errorText}`;
}

function formatScores(label: string, scores: (number | null)[], unit: string): string {
  const magnitudes = scores.filter((score) => score !== null).map(Math.abs);
  if (magnitudes.length === 0) return `${label}: no scored recordings`;
  const mean = magnitudes.reduce((sum, magnitude) => sum + magnitude) / magnitudes.length;
  const worst = Math.max(...magnitudes);
  return `${label} (${magnitudes.length}): mean ${mean.toFixed(2)}${unit}, worst ${worst.toFixed(2)}${unit}`;
}

runScript(async () => {
  const { corpusPath, predictionsPath } = parseCorpusArguments();
  const drives = readJsonLines<Drive>(corpusPath).map(measureDrive);
  if (predictionsPath) {
    const predictions = drives.map(({ id, distanceMeters }) => ({ id, distanceMeters }));
    writeJsonLines(predictionsPath, predictions);
  }
  for (const drive of drives) console.log(formatDrive(drive));
  console.log(formatScores('Moving', drives.map(getErrorPercent), '%'));
  console.log(formatScores('Parked', drives.map(getParkedMetersPerHour), ' m/h'));
});
