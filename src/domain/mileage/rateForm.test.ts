import { rateFormSchema } from './rateForm';

function parseRate(text) {
  return rateFormSchema.safeParse({ effectiveFrom: '2027-01-01', millsPerMile: text });
}

test.each([
  ['76', 760],
  ['72.5', 725],
  [' 72.50¢ ', 725],
])('parses %j as %d mills per mile', (text, expectedMills) => {
  expect(parseRate(text).data.millsPerMile).toBe(expectedMills);
});

test.each(['', '0.7', '0.725', '725', '72.55'])('rejects the rate %j', (text) => {
  expect(parseRate(text).success).toBe(false);
});
