import fc from 'fast-check';
import { DRIVE_START_MS, generateFixes, moveCoordinate, summarizeFixes } from '../../../test/driveFixtures';
import { addFixes, createDistanceState } from './distanceEstimator';

const INITIAL_STATE = createDistanceState(DRIVE_START_MS);

const legArbitrary = fc.record({
  seconds: fc.integer({ min: 1, max: 80 }),
  metersPerSecond: fc.integer({ min: 0, max: 35 }),
  turnDegrees: fc.integer({ min: -180, max: 180 }),
  offsetMeters: fc.constantFrom(0, 0, 8, 200, 50_000),
  fields: fc.constantFrom({}, {}, { speedMetersPerSecond: NaN }, { accuracyMeters: null }, { accuracyMeters: -1 }),
});

/** One batch per leg. Each has its own position error and its own missing or invalid fields. */
const batchesArbitrary = fc.array(legArbitrary, { minLength: 1, maxLength: 6 }).map((legs) => {
  const fixes = generateFixes(...legs);
  return legs.map(({ seconds, offsetMeters, fields }) =>
    fixes.splice(0, seconds).map((fix) => ({ ...moveCoordinate(fix, offsetMeters), ...fields })),
  );
});

function copyThroughJson(state) {
  return JSON.parse(JSON.stringify(state));
}

test('the state does not depend on batching', () => {
  fc.assert(
    fc.property(batchesArbitrary, (batches) => {
      expect(batches.reduce(addFixes, INITIAL_STATE)).toEqual(addFixes(INITIAL_STATE, batches.flat()));
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('resuming from JSON after every fix gives the same state', () => {
  fc.assert(
    fc.property(batchesArbitrary, (batches) => {
      const fixes = batches.flat();
      const resumedState = fixes.reduce((state, fix) => addFixes(copyThroughJson(state), [fix]), INITIAL_STATE);
      expect(resumedState).toEqual(addFixes(INITIAL_STATE, fixes));
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('addFixes does not modify the state that it receives', () => {
  const fixes = generateFixes({ seconds: 40, metersPerSecond: 20 });
  const state = addFixes(INITIAL_STATE, fixes.slice(0, 20));
  const stateCopy = copyThroughJson(state);
  addFixes(state, fixes.slice(20));
  expect(state).toEqual(stateCopy);
});

test('the state of an hour of fixes is under 2 kB', () => {
  const state = addFixes(INITIAL_STATE, generateFixes({ seconds: 3600, metersPerSecond: 20, turnDegrees: 90 }));
  expect(JSON.stringify(state).length).toBeLessThan(2000);
});

test('one wrong coordinate changes the distance by less than a twentieth of a mile', () => {
  const fixes = generateFixes({ seconds: 60, metersPerSecond: 12 });
  const offsetArbitrary = fc.oneof(fc.nat(100), fc.nat(5_000_000));
  fc.assert(
    fc.property(fc.nat(60), offsetArbitrary, fc.nat(359), (index, offsetMeters, headingDegrees) => {
      const summary = summarizeFixes(fixes.with(index, moveCoordinate(fixes[index], offsetMeters, headingDegrees)));
      expect(Math.abs(summary.distanceMeters - 720)).toBeLessThan(80);
    }),
    { seed: 1, numRuns: 80 },
  );
});
