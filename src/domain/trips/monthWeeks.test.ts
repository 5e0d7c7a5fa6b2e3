import { listMonthWeeks } from './monthWeeks';

test('a month of 28 days that starts on Sunday has four weeks', () => {
  expect(listMonthWeeks(2026, 2).map(([sunday]) => sunday)).toEqual([
    '2026-02-01',
    '2026-02-08',
    '2026-02-15',
    '2026-02-22',
  ]);
});

test('pads the first week', () => {
  expect(listMonthWeeks(2027, 1)[0]).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
});

test('pads the last week after a leap day', () => {
  expect(listMonthWeeks(2028, 2).at(-1)).toEqual(['2028-02-27', '2028-02-28', '2028-02-29', null, null, null, null]);
});
