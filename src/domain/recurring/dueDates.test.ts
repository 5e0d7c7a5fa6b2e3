import fc from 'fast-check';
import { addToDate } from '../dates/calendarDate';
import { getFiscalYear, getQuarterRange, getYearRange, QUARTERS } from '../dates/periods';
import { findNextDueDate, listOpenDueDates } from './dueDates';

function createSchedule(frequency, startDate, endDate = null) {
  return { frequency, startDate, endDate };
}

function recordDates({ frequency, startDate }, dueDates) {
  return dueDates.map((dueDate) => ({ frequency, startDate, dueDate, itemId: 'item' }));
}

describe('due dates', () => {
  test.each([
    ['monthly', ['2026-01-31', '2026-02-28', '2026-03-31', '2026-04-30']],
    ['monthly', ['2028-01-30', '2028-02-29', '2028-03-30']],
    ['quarterly', ['2026-08-31', '2026-11-30', '2027-02-28', '2027-05-31']],
    ['yearly', ['2024-02-29', '2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29']],
  ])('a %s bill falls on %j', (frequency, expectedDates) => {
    const schedule = createSchedule(frequency, expectedDates[0]);

    expect(listOpenDueDates(schedule, [], { maxCount: expectedDates.length })).toEqual(expectedDates);
  });

  test('the end date is inclusive', () => {
    const schedule = createSchedule('monthly', '2026-01-15', '2026-02-15');

    expect(listOpenDueDates(schedule, [], { maxCount: 5 })).toEqual(['2026-01-15', '2026-02-15']);
  });

  test('a schedule that has ended has no next due date', () => {
    expect(findNextDueDate(createSchedule('monthly', '2026-01-15', '2026-03-14'), [], '2026-03-01')).toBeNull();
  });

  test('recording March leaves February due', () => {
    const schedule = createSchedule('monthly', '2026-02-01');
    const settlements = recordDates(schedule, ['2026-03-01']);

    expect(listOpenDueDates(schedule, settlements, { endDate: '2026-03-31' })).toEqual(['2026-02-01']);
  });
});

describe('an edited schedule', () => {
  // prettier-ignore
  test.each([
    ['a later day', 'monthly', ['2026-01-01', '2026-02-01'], 'monthly', '2026-01-25', '2026-03-25'],
    ['a start moved into the next month', 'monthly', ['2026-01-31', '2026-02-28'], 'monthly', '2026-02-01', '2026-04-01'],
    ['a start moved into the previous month', 'monthly', ['2026-02-01', '2026-03-01'], 'monthly', '2026-01-31', '2026-03-31'],
    ['a start months later', 'monthly', ['2026-01-01', '2026-02-01', '2026-03-01'], 'monthly', '2026-03-05', '2026-04-05'],
    ['monthly to quarterly', 'monthly', ['2026-01-01', '2026-02-01'], 'quarterly', '2026-01-01', '2026-04-01'],
    ['yearly to monthly', 'yearly', ['2025-03-01', '2026-03-01'], 'monthly', '2025-03-01', '2027-03-01'],
    ['yearly to monthly from a new start', 'yearly', ['2026-03-01'], 'monthly', '2026-06-01', '2026-06-01'],
  ])('resumes after the recorded periods: %s', (_edit, oldFrequency, recordedDates, frequency, startDate, expectedDate) => {
    const settlements = recordDates(createSchedule(oldFrequency, recordedDates[0]), recordedDates);

    expect(listOpenDueDates(createSchedule(frequency, startDate), settlements, { maxCount: 1 })).toEqual([expectedDate]);
  });

  test('an earlier start adds only the earlier months', () => {
    const settlements = recordDates(createSchedule('monthly', '2026-02-01'), ['2026-02-01']);

    const dueDates = listOpenDueDates(createSchedule('monthly', '2026-01-01'), settlements, { maxCount: 2 });

    expect(dueDates).toEqual(['2026-01-01', '2026-03-01']);
  });

  test('a skipped yearly date hides no other month of a monthly schedule', () => {
    const skip = { frequency: 'yearly', startDate: '2026-03-01', dueDate: '2026-03-01', itemId: null };

    expect(listOpenDueDates(createSchedule('monthly', '2026-03-01'), [skip], { maxCount: 1 })).toEqual(['2026-04-01']);
  });
});

describe('properties', () => {
  const MONTH_COUNTS = { monthly: 1, quarterly: 3, yearly: 12 };

  // Half of the start dates are among the last four days of a month. 2100 is not a leap year.
  const startDateArbitrary = fc
    .tuple(
      fc.constantFrom('2023-01-01', '2095-01-01'),
      fc.integer({ min: 1, max: 60 }),
      fc.oneof(fc.nat(3), fc.nat(30)),
    )
    .map(([baseDate, months, dayCount]) => addToDate(baseDate, { months, days: -1 - dayCount }));
  const scheduleArbitrary = fc
    .tuple(fc.constantFrom('monthly', 'quarterly', 'yearly'), startDateArbitrary)
    .map(([frequency, startDate]) => createSchedule(frequency, startDate));

  function assertProperty(...propertyArguments) {
    fc.assert(fc.property(...propertyArguments), { seed: 6, numRuns: 200 });
  }

  test('each due date is the start date plus a whole number of periods, as Luxon adds them', () => {
    assertProperty(scheduleArbitrary, (schedule) => {
      const expectedDates = Array.from({ length: 14 }, (_, index) =>
        addToDate(schedule.startDate, { months: index * MONTH_COUNTS[schedule.frequency] }),
      );

      expect(listOpenDueDates(schedule, [], { maxCount: 14 })).toEqual(expectedDates);
    });
  });

  test('every full fiscal year has 12, 4 or 1 due dates', () => {
    assertProperty(scheduleArbitrary, fc.integer({ min: 1, max: 12 }), (schedule, fiscalStartMonth) => {
      const range = getYearRange(getFiscalYear(schedule.startDate, fiscalStartMonth) + 1, fiscalStartMonth);

      expect(listOpenDueDates(schedule, [], range)).toHaveLength(12 / MONTH_COUNTS[schedule.frequency]);
    });
  });

  test('the fiscal quarters partition the due dates of their year', () => {
    assertProperty(scheduleArbitrary, fc.integer({ min: 1, max: 12 }), (schedule, fiscalStartMonth) => {
      const year = getFiscalYear(schedule.startDate, fiscalStartMonth);

      const quarterDates = QUARTERS.flatMap((quarter) =>
        listOpenDueDates(schedule, [], getQuarterRange({ year, quarter }, fiscalStartMonth)),
      );

      expect(quarterDates).toEqual(listOpenDueDates(schedule, [], getYearRange(year, fiscalStartMonth)));
    });
  });

  test('the same periods stay open when the start date moves by up to 15 days', () => {
    const indexesArbitrary = fc.shuffledSubarray([0, 1, 2, 3, 4, 5]);
    assertProperty(
      scheduleArbitrary,
      indexesArbitrary,
      fc.integer({ min: -15, max: 15 }),
      (schedule, indexes, days) => {
        const oldDates = listOpenDueDates(schedule, [], { maxCount: 8 });
        const settlements = recordDates(
          schedule,
          indexes.map((index) => oldDates[index]),
        );
        const edited = { ...schedule, startDate: addToDate(schedule.startDate, { days }) };
        const newDates = listOpenDueDates(edited, [], { maxCount: 8 });

        const openDates = listOpenDueDates(edited, settlements, { endDate: newDates.at(-1) });

        expect(openDates).toEqual(newDates.filter((_, index) => !indexes.includes(index)));
      },
    );
  });
});
