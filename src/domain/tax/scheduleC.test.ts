import { getLineNumber } from './scheduleC';

test.each([
  ['otherExpenses', ['27a', '27b', '27b']],
  ['energyEfficientBuildings', ['27b', '27a', '27a']],
  ['otherInterest', ['16b', '16b', '16c']],
  ['vehicleLoanInterest', ['16b', '16b', '16b']],
])('%s is on lines %j in 2024, 2025 and 2026', (lineId, expectedNumbers) => {
  expect([2024, 2025, 2026].map((taxYear) => getLineNumber(lineId, taxYear))).toEqual(expectedNumbers);
});
