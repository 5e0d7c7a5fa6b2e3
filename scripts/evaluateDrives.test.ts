import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generateFixes } from '../test/driveFixtures';
import { readJsonLines, writeJsonLines } from './corpusFiles';

const KILOMETER_FIXES = generateFixes({ seconds: 100, metersPerSecond: 10 });
const scratchDirectory = mkdtempSync(join(tmpdir(), 'evaluate-drives-'));

afterAll(() => rmSync(scratchDirectory, { recursive: true }));

function evaluateDrives(drives) {
  const corpusPath = join(scratchDirectory, 'corpus.jsonl');
  const predictionsPath = join(scratchDirectory, 'predictions.jsonl');
  writeJsonLines(corpusPath, drives);
  const nodeArguments = ['--import', 'tsx', 'scripts/evaluateDrives.ts', corpusPath, '--predictions', predictionsPath];
  const output = execFileSync(process.execPath, nodeArguments, { encoding: 'utf8' });
  return { output, predictions: readJsonLines(predictionsPath) };
}

test('scores moving drives in percent and stationary recordings in meters per hour', () => {
  const { output } = evaluateDrives([
    { id: 'exact', condition: 'city', expectedDistanceMeters: 1000, fixes: KILOMETER_FIXES },
    { id: 'underestimated', condition: 'city', expectedDistanceMeters: 1250, fixes: KILOMETER_FIXES },
    { id: 'parked', condition: 'stationary', expectedDistanceMeters: 0, fixes: KILOMETER_FIXES },
  ]);
  expect(output).toContain('Moving (2): mean 10.00%, worst 20.00%');
  expect(output).toContain('Parked (1): mean 36000.00 m/h');
});

test('writes predictions when the expected distances are null', () => {
  const { predictions } = evaluateDrives([
    { id: 'unlabelled', expectedDistanceMeters: null, fixes: KILOMETER_FIXES },
    { id: 'empty', expectedDistanceMeters: null, fixes: [] },
  ]);
  expect(predictions).toEqual([
    { id: 'unlabelled', distanceMeters: expect.closeTo(1000, 1) },
    { id: 'empty', distanceMeters: 0 },
  ]);
});
