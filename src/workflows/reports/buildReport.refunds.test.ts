import {
  buildRefund,
  buildSplit,
  createTestContext,
  insertBusiness,
  insertExpense,
  insertRecord,
  insertRefund,
  insertTrip,
} from '../../../test/records';
import { buildBusinessReport, insertVehicleYear } from '../../../test/reportRecords';

let services;
let business;

beforeEach(async () => {
  ({ services, business } = await createTestContext());
});

test('an unlinked refund reduces its own category', async () => {
  await insertExpense(services, { business, categoryId: 'meals', amountCents: 100_00 });
  await insertExpense(services, { business, categoryId: 'meals', amountCents: 40_00, kind: 'refund' });

  expect((await buildBusinessReport(services, business)).expenses).toMatchObject([
    { categoryId: 'meals', grossCents: 100_00, refundedCents: 40_00, excludedCents: 30_00, deductibleCents: 30_00 },
  ]);
});

test('a refund of a split purchase reduces each business by its part', async () => {
  const studio = await insertBusiness(services);
  const purchase = await insertExpense(
    services,
    buildSplit({ business, amountCents: 60_00 }, { business: studio, amountCents: 40_00 }),
  );
  await insertRefund(services, { purchase, amountCents: 50_00 });

  expect((await buildBusinessReport(services, business)).expenseCents).toBe(30_00);
  expect((await buildBusinessReport(services, studio)).expenseCents).toBe(20_00);
});

describe('a refund in a later tax year', () => {
  test.each([
    ['meals', 100_00, 100_00, 50_00],
    ['entertainment', 100_00, 100_00, 0],
    ['fuel', 100_00, 100_00, 0],
    ['personal', 100_00, 100_00, 0],
    ['equipment', 2_000_00, 500_00, 500_00],
    ['equipment', 3_000_00, 500_00, 0],
    ['gifts', 80_00, 30_00, 0],
    ['gifts', 80_00, 70_00, 15_00],
  ])(
    'of %s bought for %d cents, with %d refunded, is %d cents of income',
    async (categoryId, amountCents, refundCents, expectedCents) => {
      const purchase = await insertExpense(services, { business, categoryId, date: '2026-12-20', amountCents });
      await insertRefund(services, { purchase, date: '2027-01-05', amountCents: refundCents });

      expect(await buildBusinessReport(services, business, { year: 2027 })).toMatchObject({
        incomeCents: expectedCents,
        estimatedDeductionCents: 0,
      });
    },
  );

  test('takes the percentage of the purchase’s year', async () => {
    const purchase = await insertExpense(services, {
      business,
      categoryId: 'meals',
      date: '2022-12-20',
      amountCents: 100_00,
    });
    await insertRefund(services, { purchase, date: '2023-01-05', amountCents: 100_00 });

    expect((await buildBusinessReport(services, business, { year: 2023 })).incomeCents).toBe(100_00);
  });

  test('takes the vehicle’s business share of the purchase’s year', async () => {
    await insertVehicleYear(services, { method: 'actual', totalMiles: 1_000 });
    await insertTrip(services, { business, distanceTenths: 2_500 });
    const purchase = await insertExpense(services, { business, categoryId: 'vehicleInsurance', amountCents: 800_00 });
    await insertRefund(services, { purchase, date: '2027-01-05', amountCents: 100_00 });

    expect((await buildBusinessReport(services, business, { year: 2027 })).incomeCents).toBe(25_00);
  });

  test('is no income for a gift that an earlier gift had already capped', async () => {
    const gift = { business, categoryId: 'gifts', amountCents: 25_00, contactIds: ['ana'] };
    await insertExpense(services, { ...gift, date: '2026-01-10' });
    const purchase = await insertExpense(services, { ...gift, date: '2026-12-20' });
    await insertRefund(services, { purchase, date: '2027-01-05', amountCents: 25_00 });

    expect((await buildBusinessReport(services, business, { year: 2027 })).incomeCents).toBe(0);
  });
});

test('a January refund within one fiscal year reduces its category', async () => {
  const studio = await insertBusiness(services, { fiscalStartMonth: 7 });
  const purchase = await insertExpense(services, { business: studio, date: '2026-12-20', amountCents: 300_00 });
  await insertRefund(services, { purchase, date: '2027-01-05', amountCents: 100_00 });

  expect(await buildBusinessReport(services, studio)).toMatchObject({ incomeCents: 0, expenseCents: 200_00 });
});

describe('after a merge', () => {
  let purchase;

  beforeEach(async () => {
    purchase = await insertExpense(services, { business, date: '2026-03-03', amountCents: 80_00 });
    await insertRefund(services, { purchase, amountCents: 60_00 });
  });

  test('refunds that exceed their purchase cancel it, and the excess is listed', async () => {
    await insertRecord(services, 'item', buildRefund(services, { purchase, amountCents: 50_00 }));

    expect(await buildBusinessReport(services, business)).toMatchObject({
      expenseCents: 0,
      exclusions: [{ reason: 'No purchase left to refund', excludedCents: 30_00 }],
    });
  });

  test('the cap counts the refunds of earlier quarters', async () => {
    await insertRecord(services, 'item', buildRefund(services, { purchase, date: '2026-05-01', amountCents: 50_00 }));

    expect((await buildBusinessReport(services, business, { quarter: 2 })).expenseCents).toBe(-20_00);
  });

  test('a refund of a deleted purchase is all excess', async () => {
    await insertRecord(services, 'item', { ...purchase, deletedAt: services.clock.getNowMs() });

    expect(await buildBusinessReport(services, business)).toMatchObject({
      expenseCents: 0,
      exclusions: [{ excludedCents: 60_00 }],
    });
  });

  test('a refund follows its purchase to another category', async () => {
    await insertExpense(services, { id: purchase.id, business, categoryId: 'meals', amountCents: 80_00 });

    expect((await buildBusinessReport(services, business)).expenses).toMatchObject([
      { categoryId: 'meals', deductibleCents: 10_00 },
    ]);
  });

  test('a refund does not reduce a business that its purchase has left', async () => {
    await insertExpense(services, { id: purchase.id, business: await insertBusiness(services), amountCents: 80_00 });

    expect((await buildBusinessReport(services, business)).expenseCents).toBe(0);
  });
});
