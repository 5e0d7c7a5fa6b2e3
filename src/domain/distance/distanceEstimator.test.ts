import { DRIVE_START_MS, generateFixes, moveCoordinate, summarizeFixes } from '../../../test/driveFixtures';

const CRUISE = { seconds: 100, metersPerSecond: 20 };
const PARKED_HOUR = { seconds: 3600, metersPerSecond: 0 };

function getErrorPercent(fixes, expectedMeters) {
  return Math.abs(summarizeFixes(fixes).distanceMeters / expectedMeters - 1) * 100;
}

function overrideFields(fixes, fields) {
  return fixes.map((fix) => ({ ...fix, ...fields }));
}

/** Moves the fixes east and west by up to 40 m, with a period of about half an hour. */
function addDrift(fixes) {
  return fixes.map((fix, index) => moveCoordinate(fix, 40 * Math.sin(index / 300)));
}

describe('driving', () => {
  test.each([
    ['every field', {}],
    ['no speed', { speedMetersPerSecond: null }],
    ['the iOS unknown speed', { speedMetersPerSecond: -1 }],
    ['an impossible speed', { speedMetersPerSecond: 500 }],
    ['a speed that is 10% low', { speedMetersPerSecond: 18 }],
    ['no accuracy', { accuracyMeters: null }],
  ])('measures a straight road from fixes with %s', (_, fields) => {
    const fixes = overrideFields(generateFixes({ seconds: 103, metersPerSecond: 20 }), fields);
    expect(summarizeFixes(fixes).distanceMeters).toBeCloseTo(2060, 1);
  });

  test('measures from positions when the speed stays at zero', () => {
    const fixes = overrideFields(generateFixes({ seconds: 1800, metersPerSecond: 20 }), { speedMetersPerSecond: 0 });
    expect(getErrorPercent(fixes, 36_000)).toBeLessThan(2);
  });

  test('measures city blocks within 1%', () => {
    const block = [
      { seconds: 17, metersPerSecond: 10 },
      { seconds: 4, metersPerSecond: 5, turnDegrees: 90 },
    ];
    expect(getErrorPercent(generateFixes(...Array(12).fill(block).flat()), 12 * 190)).toBeLessThan(1);
  });

  test('measures a slow queue around a bend within 2%', () => {
    const approach = { seconds: 10, metersPerSecond: 5 };
    const fixes = generateFixes(approach, { seconds: 600, metersPerSecond: 0.5, turnDegrees: 360 }, approach);
    expect(getErrorPercent(fixes, 400)).toBeLessThan(2);
  });

  test('does not accumulate lateral jitter', () => {
    const fixes = generateFixes(CRUISE).map((fix, index) => moveCoordinate(fix, index % 2 === 0 ? 4 : -4));
    expect(getErrorPercent(fixes, 2000)).toBeLessThan(0.5);
  });

  test('reports the first and last coordinates', () => {
    const fixes = generateFixes(CRUISE);
    expect(summarizeFixes(fixes)).toMatchObject({
      firstCoordinate: { latitude: 40, longitude: -105 },
      lastCoordinate: { latitude: fixes[100].latitude, longitude: -105 },
    });
  });

  test('has an empty summary before the first fix', () => {
    expect(summarizeFixes([])).toEqual({
      distanceMeters: 0,
      firstCoordinate: null,
      lastCoordinate: null,
      lastUsableFixMs: null,
      gapSeconds: 0,
      gapMeters: 0,
    });
  });
});

describe('parked', () => {
  test.each([0, 0.3, -1])('adds nothing for an hour of drift at speed %d', (speedMetersPerSecond) => {
    const fixes = addDrift(overrideFields(generateFixes(PARKED_HOUR), { speedMetersPerSecond }));
    expect(summarizeFixes(fixes).distanceMeters).toBe(0);
  });

  test.each([0, -1])('adds nothing after a drive for an hour of drift at speed %d', (speedMetersPerSecond) => {
    const fixes = generateFixes(CRUISE, PARKED_HOUR);
    const parkedFixes = addDrift(overrideFields(fixes.slice(101), { speedMetersPerSecond }));
    expect(summarizeFixes([...fixes.slice(0, 101), ...parkedFixes]).distanceMeters).toBeCloseTo(2000, 1);
  });

  test('adds nothing for alternating Wi-Fi positions', () => {
    const fixes = overrideFields(generateFixes(PARKED_HOUR), { accuracyMeters: 40, speedMetersPerSecond: -1 })
      .filter((_, index) => index % 15 === 0)
      .map((fix, index) => moveCoordinate(fix, (index % 2) * 120));
    expect(summarizeFixes(fixes).distanceMeters).toBe(0);
  });

  test('advances lastUsableFixMs', () => {
    expect(summarizeFixes(generateFixes(PARKED_HOUR)).lastUsableFixMs).toBe(DRIVE_START_MS + 3_600_000);
  });
});

describe('gaps', () => {
  const fixes = generateFixes({ seconds: 600, metersPerSecond: 20 });

  test('bridges and totals the gaps of over a minute', () => {
    expect(summarizeFixes([...fixes.slice(0, 103), ...fixes.slice(192, 301), ...fixes.slice(500)])).toMatchObject({
      distanceMeters: expect.closeTo(12_000, 1),
      gapSeconds: 290,
      gapMeters: expect.closeTo(5800, 1),
    });
  });

  test('bridges an interval of one minute without reporting a gap', () => {
    expect(summarizeFixes([...fixes.slice(0, 101), ...fixes.slice(160)])).toMatchObject({
      distanceMeters: expect.closeTo(12_000, 1),
      gapSeconds: 0,
    });
  });

  test('bridges a drive that has fixes only while parked at each end', () => {
    const endFixes = overrideFields([fixes[0], fixes[600]], { speedMetersPerSecond: 0 });
    expect(summarizeFixes(endFixes)).toMatchObject({ distanceMeters: expect.closeTo(12_000, 1), gapSeconds: 600 });
  });

  test('reports a gap that starts while driving and ends at the same coordinate', () => {
    const returnFix = { ...fixes[100], timestampMs: fixes[600].timestampMs, speedMetersPerSecond: 0 };
    expect(summarizeFixes([...fixes.slice(0, 101), returnFix])).toMatchObject({ gapSeconds: 500, gapMeters: 0 });
  });

  test('reports no gap when a parked car loses the signal', () => {
    const parkedFixes = addDrift(generateFixes(PARKED_HOUR));
    const summary = summarizeFixes([...parkedFixes.slice(0, 10), ...parkedFixes.slice(500)]);
    expect(summary).toMatchObject({ distanceMeters: 0, gapSeconds: 0 });
  });

  test.each([20, 0, -1])('bridges a tunnel in which the coordinate is held at speed %d', (speedMetersPerSecond) => {
    const heldFixes = overrideFields(fixes.slice(101, 400), { latitude: fixes[100].latitude, speedMetersPerSecond });
    expect(getErrorPercent([...fixes.slice(0, 101), ...heldFixes, ...fixes.slice(400)], 12_000)).toBeLessThan(0.1);
  });
});
