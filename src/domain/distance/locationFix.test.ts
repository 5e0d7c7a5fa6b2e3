import { measureMeters } from './locationFix';

test('measures one degree of latitude on the ellipsoid', () => {
  expect(measureMeters({ latitude: 0, longitude: 0 }, { latitude: 1, longitude: 0 })).toBeCloseTo(110_574.4, 0);
});

test('measures the short way across the antimeridian', () => {
  const meters = measureMeters({ latitude: 0, longitude: 179.5 }, { latitude: 0, longitude: -179.5 });
  expect(meters).toBeCloseTo(111_319.5, 0);
});
