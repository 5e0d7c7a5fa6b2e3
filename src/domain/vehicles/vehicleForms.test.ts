import { getVehicleYearFormValues, vehicleYearFormSchema } from './vehicleForms';
import { createVehicleYear } from './vehicleYear';

function parseReadings(startOdometerMiles, endOdometerMiles = '') {
  const values = getVehicleYearFormValues(createVehicleYear('van', 2026));
  return vehicleYearFormSchema.safeParse({ ...values, startOdometerMiles, endOdometerMiles });
}

test.each([
  ['48250', 48_250],
  [' 48,250 ', 48_250],
  ['48250.6', 48_251],
  ['0', 0],
  ['', null],
])('parses the reading %j as %j', (text, expectedMiles) => {
  expect(parseReadings(text).data.startOdometerMiles).toBe(expectedMiles);
});

test.each(['-5', 'about 48k', '48,25', '10000000'])('rejects the reading %j', (text) => {
  expect(parseReadings(text).error.issues).toMatchObject([{ path: ['startOdometerMiles'] }]);
});

test('rejects an end reading below the start reading', () => {
  expect(parseReadings('48,250', '48,249').error.issues).toMatchObject([{ path: ['endOdometerMiles'] }]);
});
