import {
  buildSplit,
  createTestContext,
  insertBusiness,
  insertExpense,
  insertIncome,
  insertRecord,
  insertTrip,
} from '../../../test/records';
import { buildBusinessReport, insertBusinessYear, loadScheduleCLines } from '../../../test/reportRecords';
import { buildReport } from './buildReport';
import { findYearToFile } from './findYearToFile';
import { loadReportOverview } from './loadReportOverview';

let services;
let business;

beforeEach(async () => {
  ({ services, business } = await createTestContext());
});

test('profit is income less expenses less mileage', async () => {
  await insertIncome(services, { business, amountCents: 1_000_00 });
  await insertExpense(services, { business, amountCents: 200_00 });
  await insertTrip(services, { business, date: '2026-03-03', distanceTenths: 1_000 });

  expect((await buildBusinessReport(services, business)).profitCents).toBe(1_000_00 - 200_00 - 72_50);
});

test('income whose category has not arrived is left out, and is no expense', async () => {
  await insertIncome(services, { business, categoryId: 'category-not-yet-synced', amountCents: 100_00 });

  expect(await buildBusinessReport(services, business)).toMatchObject({
    profitCents: 0,
    exclusions: [{ reason: 'No category yet', excludedCents: 100_00 }],
  });
});

test('a loan is not income', async () => {
  await insertIncome(services, { business, categoryId: 'loanReceived' });

  expect((await buildBusinessReport(services, business)).incomeCents).toBe(0);
});

test.each([
  ['meals', 100_00, 50_00, 'Only 50% is deductible'],
  ['entertainment', 100_00, 100_00, 'Not deductible'],
  ['uncategorized', 100_00, 100_00, 'No category yet'],
  ['category-not-yet-synced', 100_00, 100_00, 'No category yet'],
  ['ownerDraw', 100_00, 100_00, 'Not business income or expense'],
  ['fuel', 100_00, 100_00, 'Covered by the mileage rate'],
  ['gifts', 100_00, 75_00, 'Over $25 a year per person'],
  ['equipment', 2_500_01, 2_500_01, 'Over $2,500, for the accountant to depreciate'],
])('of %s for %d cents, the estimate leaves out %d: %s', async (categoryId, amountCents, excludedCents, reason) => {
  await insertExpense(services, { business, categoryId, amountCents });

  expect(await buildBusinessReport(services, business)).toMatchObject({
    estimatedDeductionCents: amountCents - excludedCents,
    exclusions: [{ reason, excludedCents }],
  });
});

test('a rate that starts in the middle of a month applies from its day', async () => {
  await insertRecord(services, 'mileage_rate', { effectiveFrom: '2026-03-15', millsPerMile: 1_000 });
  await insertTrip(services, { business, date: '2026-03-14', distanceTenths: 100 });
  await insertTrip(services, { business, date: '2026-03-15', distanceTenths: 100 });

  expect((await buildBusinessReport(services, business)).mileage.valueCents).toBe(7_25 + 10_00);
});

describe('equipment', () => {
  test('is deducted at exactly $2,500 an item, whatever the year’s total', async () => {
    await insertExpense(services, { business, categoryId: 'equipment', amountCents: 2_500_00 });
    await insertExpense(services, { business, categoryId: 'equipment', amountCents: 2_500_00 });

    expect(await loadScheduleCLines(services, business)).toMatchObject({ '27b': 5_000_00 });
  });

  test('over the limit stays over it when two businesses share it', async () => {
    const studio = await insertBusiness(services, { name: 'Studio' });
    const part = { categoryId: 'equipment', amountCents: 2_000_00 };
    await insertExpense(services, buildSplit({ ...part, business }, { ...part, business: studio }));

    expect((await buildBusinessReport(services, business)).estimatedDeductionCents).toBe(0);
  });

  test('is not pushed over the limit by supplies on the same receipt', async () => {
    await insertExpense(
      services,
      buildSplit({ business, categoryId: 'equipment', amountCents: 2_000_00 }, { business, amountCents: 1_000_00 }),
    );

    expect((await buildBusinessReport(services, business)).estimatedDeductionCents).toBe(3_000_00);
  });
});

describe('inventory', () => {
  test('opens with the previous year’s closing value', async () => {
    await insertBusinessYear(services, { business, year: 2025, closingInventoryCents: 900_00 });
    await insertBusinessYear(services, { business, year: 2026, closingInventoryCents: 400_00 });

    expect(await loadScheduleCLines(services, business)).toMatchObject({ 35: 900_00, 41: 400_00, 42: 500_00 });
  });

  test('is not deducted while its closing value is unknown', async () => {
    await insertBusinessYear(services, { business, openingInventoryCents: 900_00 });

    expect((await buildBusinessReport(services, business)).estimatedDeductionCents).toBe(0);
  });
});

describe('a home office', () => {
  test.each([
    ['deducts $5 a square foot', { homeOfficeSquareFeet: 120 }, 9_000_00, 600_00],
    ['stops at 300 square feet', { homeOfficeSquareFeet: 400 }, 9_000_00, 1_500_00],
    ['is prorated by month', { homeOfficeSquareFeet: 400, homeOfficeMonthCount: 5 }, 9_000_00, 625_00],
    ['cannot make a loss', { homeOfficeSquareFeet: 120 }, 100_00, 100_00],
  ])('%s', async (_title, fields, incomeCents, expectedCents) => {
    await insertIncome(services, { business, amountCents: incomeCents });
    await insertBusinessYear(services, { business, ...fields });

    expect(await loadScheduleCLines(services, business)).toMatchObject({ 30: expectedCents });
  });

  test.each(['', 'Maria Lopez'])(
    'without an owner name shares the 300 square feet with a business of %j',
    async (ownerName) => {
      await insertIncome(services, { business, amountCents: 9_000_00 });
      await insertBusinessYear(services, { business, homeOfficeSquareFeet: 200 });
      await insertBusinessYear(services, {
        business: await insertBusiness(services, { ownerName }),
        homeOfficeSquareFeet: 200,
      });

      expect(await loadScheduleCLines(services, business)).toMatchObject({ 30: 750_00 });
    },
  );
});

describe('several businesses', () => {
  test('leave out a locked one', async () => {
    const studio = await insertBusiness(services, { isLocked: true });
    await insertIncome(services, { business, amountCents: 10_00 });
    await insertIncome(services, { business: studio, amountCents: 20_00 });

    expect((await buildReport(services, { businessIds: [business.id, studio.id], year: 2026 })).incomeCents).toBe(
      10_00,
    );
  });

  test('have no Schedule C lines when one is a corporation', async () => {
    const corporation = await insertBusiness(services, { entityType: 'sCorporation' });

    const report = await buildReport(services, { businessIds: [business.id, corporation.id], year: 2026 });

    expect(report.hasScheduleCLines).toBe(false);
  });

  test('with different fiscal years cover the calendar year', async () => {
    const studio = await insertBusiness(services, { fiscalStartMonth: 7 });
    await insertExpense(services, { business: studio, categoryId: 'meals', date: '2021-03-01', amountCents: 100_00 });
    await insertExpense(services, { business: studio, categoryId: 'supplies', date: '2021-09-01', amountCents: 10_00 });
    await insertExpense(services, { business: studio, categoryId: 'supplies', date: '2022-03-01', amountCents: 1_00 });

    expect((await buildReport(services, { businessIds: [business.id, studio.id], year: 2021 })).expenseCents).toBe(
      110_00,
    );
  });
});

describe('a fiscal year from July', () => {
  beforeEach(async () => {
    business = await insertBusiness(services, { fiscalStartMonth: 7 });
  });

  test('has estimated-tax periods that count from July', async () => {
    const { range } = await buildBusinessReport(services, business, { estimatedTaxPeriod: 3 });

    expect(range).toEqual({ startDate: '2026-12-01', endDate: '2027-02-28' });
  });

  test('stops deducting staff meals with those paid after December 31, 2025', async () => {
    await insertExpense(services, { business, categoryId: 'staffMeals', date: '2025-12-31', amountCents: 100_00 });
    await insertExpense(services, { business, categoryId: 'staffMeals', date: '2026-01-01', amountCents: 100_00 });

    expect((await buildBusinessReport(services, business, { year: 2025 })).estimatedDeductionCents).toBe(50_00);
  });
});

test('the cent that two quarters round up twice is the year’s rounding row', async () => {
  await insertExpense(services, { business, categoryId: 'meals', date: '2026-01-05', amountCents: 10_01 });
  await insertExpense(services, { business, categoryId: 'meals', date: '2026-04-05', amountCents: 10_01 });

  const { yearBreakdown } = await loadReportOverview(services, { businessIds: [business.id], year: 2026 });

  expect(yearBreakdown.rounding).toEqual({ profitCents: 0, estimatedDeductionCents: -1 });
});

test.each([
  ['2027-04-15', '2026-03-03', 2026],
  ['2027-04-16', '2026-03-03', null],
  ['2027-01-08', '2025-03-03', null],
])('on %s, with a record of %s, the year to file is %p', async (today, date, expectedYear) => {
  await insertExpense(services, { business, date });
  services.setNow(`${today}T12:00:00Z`);

  expect(await findYearToFile(services, { businessIds: [business.id], fiscalStartMonth: 1 })).toBe(expectedYear);
});
