import {
  createTestContext,
  insertExpense,
  insertIncome,
  insertRecord,
  insertRefund,
  insertTrip,
} from '../../../test/records';
import {
  buildBusinessReport,
  insertBusinessYear,
  insertVehicleYear,
  loadScheduleCLines,
} from '../../../test/reportRecords';
import { writeRecord } from '../../database/recordStore';
import { runWriteTransaction } from '../../database/writeTransaction';
import { loadPackageContent } from '../export/loadPackageContent';

let services;
let business;

beforeEach(async () => {
  ({ services, business } = await createTestContext());
});

describe('cases whose answer the IRS prints', () => {
  test('2026 e-file scenario 2: only business miles reach line 9', async () => {
    await insertVehicleYear(services, { totalMiles: 648 + 710 + 15_150 });
    await insertTrip(services, { business, distanceTenths: 6_480 });
    await insertTrip(services, { business, distanceTenths: 7_100, tripType: 'commuting' });
    await insertTrip(services, { business, distanceTenths: 151_500, tripType: 'personal' });

    expect(await loadScheduleCLines(services, business)).toMatchObject({ 9: 469_80 });
  });

  test('2026 e-file scenario 12: eight expense lines sum to line 28', async () => {
    await insertIncome(services, { business, amountCents: 25_235_00 });
    const expenses = {
      insurance: 550_00,
      professional: 125_00,
      office: 1_000_00,
      rent: 2_500_00,
      supplies: 6_532_00,
      taxesAndLicenses: 200_00,
      energyEfficientBuildings: 5_000_00,
      otherExpenses: 667_00,
    };
    for (const [categoryId, amountCents] of Object.entries(expenses))
      await insertExpense(services, { business, categoryId, amountCents });

    expect(await loadScheduleCLines(services, business)).toMatchObject({
      '27a': 5_000_00,
      '27b': 667_00,
      28: 16_574_00,
      31: 8_661_00,
    });
  });

  test('Publication 334, chapter 7: inventory and returns give the gross profit', async () => {
    await insertIncome(services, { business, amountCents: 400_000_00 });
    await insertExpense(services, { business, categoryId: 'customerRefunds', amountCents: 14_940_00 });
    await insertExpense(services, { business, categoryId: 'inventoryPurchases', amountCents: 283_250_00 });
    await insertBusinessYear(services, {
      business,
      openingInventoryCents: 37_845_00,
      closingInventoryCents: 32_955_00,
    });

    expect(await loadScheduleCLines(services, business)).toMatchObject({ 42: 288_140_00, 5: 96_920_00 });
  });

  test('Publication 334, chapter 8: 60% business use deducts 60% of loan interest', async () => {
    await insertVehicleYear(services, { totalMiles: 10_000 });
    await insertTrip(services, { business, distanceTenths: 60_000 });
    await insertExpense(services, { business, categoryId: 'vehicleLoanInterest', amountCents: 600_00 });

    expect(await loadScheduleCLines(services, business)).toMatchObject({ '16b': 360_00 });
  });

  test('Publication 334, chapter 8: the actual method deducts 70% of tags, registration and property tax', async () => {
    await insertVehicleYear(services, { method: 'actual', totalMiles: 10_000 });
    await insertTrip(services, { business, distanceTenths: 70_000 });
    await insertExpense(services, { business, categoryId: 'vehicleInsurance', amountCents: 25_00 });
    await insertExpense(services, { business, categoryId: 'vehicleInsurance', amountCents: 20_00 });
    await insertExpense(services, { business, categoryId: 'vehiclePropertyTax', amountCents: 235_00 });

    expect(await loadScheduleCLines(services, business)).toMatchObject({ 28: 196_00 });
  });

  test('Publication 463, chapter 3: three gifts of $80 to three people deduct $75', async () => {
    for (const contactId of ['ana', 'ben', 'cy']) {
      await insertExpense(services, { business, categoryId: 'gifts', amountCents: 80_00, contactIds: [contactId] });
    }

    expect(await loadScheduleCLines(services, business)).toMatchObject({ 28: 75_00 });
  });
});

describe('cases derived from the rules', () => {
  test('miles on either side of a rate change take their own rates', async () => {
    await insertTrip(services, { business, date: '2026-06-30', distanceTenths: 1_000 });
    await insertTrip(services, { business, date: '2026-07-01', distanceTenths: 1_000 });

    expect(await loadScheduleCLines(services, business)).toMatchObject({ 9: 148_50 });
  });

  test('half a cent rounds up', async () => {
    await insertTrip(services, { business, date: '2026-03-01', distanceTenths: 30 });

    expect(await loadScheduleCLines(services, business)).toMatchObject({ 9: 2_18 });
  });

  test('miles without a rate have no value and mark the total incomplete', async () => {
    await insertTrip(services, { business, date: '2027-01-04', distanceTenths: 1_000 });

    const { mileage } = await buildBusinessReport(services, business, { year: 2027 });

    expect(mileage).toMatchObject({ valueCents: 0, unratedDistanceTenths: 1_000, unratedYears: [2027] });
  });

  test('1,000 one-mile trips round once', async () => {
    const trip = await insertTrip(services, { business, date: '2026-03-02', distanceTenths: 10 });
    await runWriteTransaction(services, async (transaction) => {
      for (let index = 1; index < 1_000; index++)
        await writeRecord(transaction, 'trip', { ...trip, id: `trip-${index}` });
    });

    expect(await loadScheduleCLines(services, business)).toMatchObject({ 9: 725_00 });
  });

  test('the standard method adds tolls and a share of interest, but no running costs', async () => {
    await insertVehicleYear(services, { totalMiles: 20_000 });
    await insertTrip(services, { business, date: '2026-03-01', distanceTenths: 50_000 });
    await insertTrip(services, { business, date: '2026-09-01', distanceTenths: 50_000 });
    const expenses = {
      fuel: 3_000_00,
      vehicleInsurance: 1_400_00,
      vehicleRepairs: 600_00,
      parkingAndTolls: 120_00,
      vehicleLoanInterest: 800_00,
    };
    for (const [categoryId, amountCents] of Object.entries(expenses))
      await insertExpense(services, { business, categoryId, amountCents });

    expect(await loadScheduleCLines(services, business)).toMatchObject({ 9: 7_545_00, '16b': 400_00 });
  });

  test.each([
    [40_00, 30_00],
    [100_00, 0],
  ])('a $100 meal with %d cents refunded deducts %d cents', async (amountCents, expectedCents) => {
    const purchase = await insertExpense(services, { business, categoryId: 'meals', amountCents: 100_00 });
    await insertRefund(services, { purchase, amountCents });

    expect(await loadScheduleCLines(services, business)).toMatchObject({ '24b': expectedCents });
  });

  test('a refund in the next year leaves the filed year alone and is other income', async () => {
    const purchase = await insertExpense(services, { business, date: '2026-12-20', amountCents: 300_00 });
    await insertRefund(services, { purchase, date: '2027-01-05', amountCents: 300_00 });

    expect(await loadScheduleCLines(services, business, { year: 2026 })).toMatchObject({ 22: 300_00 });
    expect(await loadScheduleCLines(services, business, { year: 2027 })).toMatchObject({ 6: 300_00, 28: 0 });
  });

  test('a refund to a customer is on line 2, and line 1 stays gross', async () => {
    await insertIncome(services, { business, amountCents: 1_000_00 });
    await insertExpense(services, { business, categoryId: 'customerRefunds', amountCents: 200_00 });

    expect(await loadScheduleCLines(services, business)).toMatchObject({ 1: 1_000_00, 2: 200_00, 3: 800_00 });
  });

  test('two gifts of $20 to one person deduct $25', async () => {
    const gift = { business, categoryId: 'gifts', amountCents: 20_00, contactIds: ['ana'] };
    await insertExpense(services, gift);
    await insertExpense(services, gift);

    expect(await loadScheduleCLines(services, business)).toMatchObject({ 28: 25_00 });
  });

  test.each([
    [1_999_99, 'bank', false],
    [2_000_00, 'bank', true],
    [5_000_00, 'card', false],
  ])('a contractor paid %d cents by %s in 2026 needs a 1099-NEC: %p', async (amountCents, accountType, needsForm) => {
    const label = await insertRecord(services, 'payment_label', { name: 'Account', accountType, lastFour: '1234' });
    await insertExpense(services, { business, categoryId: 'contractors', amountCents, paymentLabelId: label.id });

    const { businesses } = await loadPackageContent(services, { businessIds: [business.id], year: 2026 });

    expect(businesses[0].contractorYears).toMatchObject([{ year: 2026, totals: [{ needsForm }] }]);
  });

  test.each([
    [{ quarter: 2 }, 100_00],
    [{ estimatedTaxPeriod: 2 }, 0],
    [{ estimatedTaxPeriod: 3 }, 100_00],
  ])('income of $100 on June 10 counts in %j as %d cents', async (period, expectedCents) => {
    await insertIncome(services, { business, date: '2026-06-10', amountCents: 100_00 });

    expect((await buildBusinessReport(services, business, period)).incomeCents).toBe(expectedCents);
  });

  test.each([
    [2024, '27a', '16b'],
    [2025, '27b', '16b'],
    [2026, '27b', '16c'],
  ])('in %d other expenses are on line %s and other interest on line %s', async (year, expenseLine, interestLine) => {
    await insertExpense(services, { business, date: `${year}-03-03`, categoryId: 'otherExpenses', amountCents: 10_00 });
    await insertExpense(services, { business, date: `${year}-03-03`, categoryId: 'otherInterest', amountCents: 20_00 });

    expect(await loadScheduleCLines(services, business, { year })).toMatchObject({
      [expenseLine]: 10_00,
      [interestLine]: 20_00,
    });
  });
});
