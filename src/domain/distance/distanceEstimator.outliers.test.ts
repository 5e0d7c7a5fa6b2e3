import { DRIVE_START_MS, generateFixes, moveCoordinate, summarizeFixes } from '../../../test/driveFixtures';

const FIXES = generateFixes({ seconds: 60, metersPerSecond: 0 }, { seconds: 300, metersPerSecond: 20 });
const EXPECTED_SUMMARY = {
  distanceMeters: expect.closeTo(6000, 0),
  firstCoordinate: { latitude: expect.closeTo(40, 6), longitude: expect.closeTo(-105, 6) },
  lastUsableFixMs: DRIVE_START_MS + 360_000,
};

function moveFixes(fixes, { startIndex, count = 1, meters }) {
  return fixes.map((fix, index) =>
    index >= startIndex && index < startIndex + count ? moveCoordinate(fix, meters) : fix,
  );
}

test.each([
  ['a negative accuracy', { accuracyMeters: -1 }],
  ['an accuracy above 50 m', { accuracyMeters: 65 }],
  ['a NaN latitude', { latitude: NaN }],
  ['a longitude out of range', { longitude: 181 }],
  ['a NaN timestamp', { timestampMs: NaN }],
  ['a timestamp before the start', { timestampMs: DRIVE_START_MS - 1 }],
])('ignores a fix with %s', (_, fields) => {
  expect(summarizeFixes([{ ...FIXES[0], ...fields }]).lastUsableFixMs).toBeNull();
});

test('ignores a batch that is delivered twice', () => {
  expect(summarizeFixes([...FIXES.slice(0, 200), ...FIXES])).toEqual(summarizeFixes(FIXES));
});

test.each([
  ['a wrong first fix', { startIndex: 0, meters: 400 }],
  ['three wrong first fixes', { startIndex: 0, count: 3, meters: 400 }],
  ['twenty first fixes in another city', { startIndex: 0, count: 20, meters: 500_000 }],
  ['one jump while parked', { startIndex: 30, meters: 150 }],
  ['one jump while driving', { startIndex: 200, meters: 60 }],
  ['five seconds of multipath', { startIndex: 200, count: 5, meters: 150 }],
])('discards %s', (_, outliers) => {
  expect(summarizeFixes(moveFixes(FIXES, outliers))).toMatchObject(EXPECTED_SUMMARY);
});

test('discards a Wi-Fi position between satellite fixes', () => {
  const wifiFix = { ...moveCoordinate(FIXES[200], 70), accuracyMeters: 30, speedMetersPerSecond: -1 };
  expect(summarizeFixes(FIXES.with(200, wifiFix))).toMatchObject(EXPECTED_SUMMARY);
});

test('replaces a coarse first fix with a more accurate one before departure', () => {
  const wifiFix = { ...moveCoordinate(FIXES[0], 35, 180), accuracyMeters: 40, speedMetersPerSecond: -1 };
  expect(summarizeFixes(FIXES.with(0, wifiFix))).toMatchObject(EXPECTED_SUMMARY);
});

test('discards a wrong first fix after a gap', () => {
  const fixes = moveFixes([...FIXES.slice(0, 100), ...FIXES.slice(300)], { startIndex: 100, meters: 2000 });
  expect(summarizeFixes(fixes)).toMatchObject(EXPECTED_SUMMARY);
});

test.each([0, 200])('discards a timestamp in the future at index %d', (index) => {
  const fixes = FIXES.with(index, { ...FIXES[index], timestampMs: DRIVE_START_MS + 86_400_000 });
  expect(summarizeFixes(fixes)).toMatchObject({ ...EXPECTED_SUMMARY, gapSeconds: 0 });
});

test('resumes after a permanent impossible jump, omitting the 31 seconds since the last accepted fix', () => {
  const fixes = moveFixes(FIXES, { startIndex: 200, count: Infinity, meters: 10_000 });
  expect(summarizeFixes(fixes).distanceMeters).toBeCloseTo(6000 - 31 * 20, 0);
});
