import fc from 'fast-check';
import { createTestServices } from '../../../test/createTestServices';
import { buildAndReadPackage } from '../../../test/readPackage';
import {
  buildRefund,
  buildSplit,
  insertBusiness,
  insertExpense,
  insertIncome,
  insertRecord,
  insertTrip,
} from '../../../test/records';
import { buildBusinessReport, insertBusinessYear, insertVehicleYear } from '../../../test/reportRecords';
import { addToDate } from '../../domain/dates/calendarDate';
import { QUARTERS } from '../../domain/dates/periods';
import { formatCents } from '../../domain/money/amounts';
import { sumBy } from '../../domain/money/arithmetic';
import { loadFigureDetail } from '../reports/loadFigureDetail';
import { loadReportOverview } from '../reports/loadReportOverview';

// prettier-ignore
const EXPENSE_CATEGORY_IDS = ['supplies', 'meals', 'gifts', 'equipment', 'materials', 'fuel', 'vehicleLoanInterest', 'entertainment', 'customerRefunds', 'ownerDraw', 'uncategorized'];

const dateArbitrary = fc.nat(560).map((days) => addToDate('2025-11-01', { days }));
const centsArbitrary = fc.oneof(fc.integer({ min: 1, max: 60_00 }), fc.integer({ min: 1, max: 4_000_00 }));
const partArbitrary = fc.record({
  businessIndex: fc.nat(1),
  categoryId: fc.constantFrom(...EXPENSE_CATEGORY_IDS),
  amountCents: centsArbitrary,
});
const scenarioArbitrary = fc.noBias(
  fc.record({
    business: fc.record({
      fiscalStartMonth: fc.constantFrom(1, 1, 4),
      entityType: fc.constantFrom('soleProprietor', 'singleMemberLlc', 'partnership'),
    }),
    businessYear: fc.record({
      openingInventoryCents: centsArbitrary,
      closingInventoryCents: centsArbitrary,
      homeOfficeSquareFeet: fc.nat(400),
    }),
    vehicleYear: fc.record({
      method: fc.constantFrom('standard', 'actual'),
      totalMiles: fc.option(fc.integer({ min: 500, max: 3_000 })),
    }),
    incomes: fc.array(fc.record({ date: dateArbitrary, amountCents: centsArbitrary }), { minLength: 4, maxLength: 10 }),
    expenses: fc.array(
      fc.record({
        date: dateArbitrary,
        parts: fc.array(partArbitrary, { minLength: 1, maxLength: 2 }),
        contactIds: fc.subarray(['ana', 'ben']),
        // Two refunds can exceed their purchase, as after a merge.
        refunds: fc.array(fc.record({ days: fc.nat(120), percent: fc.integer({ min: 1, max: 80 }) }), { maxLength: 2 }),
      }),
      { minLength: 15, maxLength: 25 },
    ),
    trips: fc.array(
      fc.record({ businessIndex: fc.nat(1), date: dateArbitrary, distanceTenths: fc.integer({ min: 1, max: 2_000 }) }),
      { minLength: 6, maxLength: 12 },
    ),
  }),
);

async function insertScenario(scenario) {
  const services = createTestServices();
  const businesses = [
    await insertBusiness(services, scenario.business),
    await insertBusiness(services, { name: 'Studio' }),
  ];
  const [business, otherBusiness] = businesses;
  await insertBusinessYear(services, { business, ...scenario.businessYear });
  await insertVehicleYear(services, scenario.vehicleYear);
  for (const income of scenario.incomes) await insertIncome(services, { business, ...income });
  for (const { businessIndex, ...trip } of scenario.trips)
    await insertTrip(services, { business: businesses[businessIndex], ...trip });
  for (const { parts, refunds, ...fields } of scenario.expenses) {
    const split = buildSplit(
      ...parts.map(({ businessIndex, ...part }) => ({ business: businesses[businessIndex], ...part })),
    );
    const purchase = await insertExpense(services, { ...split, ...fields });
    for (const { days, percent } of refunds) {
      const amountCents = Math.ceil((purchase.amountCents * percent) / 100);
      await insertRecord(
        services,
        'item',
        buildRefund(services, { purchase, amountCents, date: addToDate(purchase.date, { days }) }),
      );
    }
  }
  return { services, business, otherBusiness, request: { businessIds: [business.id], year: 2026 } };
}

function assertForScenarios(runCount, assertScenario) {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) =>
    assertScenario(await insertScenario(scenario)),
  );
  return fc.assert(property, { seed: 7, numRuns: runCount, endOnFailure: true });
}

function sumColumn(rows, header) {
  return sumBy(rows, (row) => Math.round(100 * Number(row[header])) || 0);
}

function sumTables(ledgerRows, mileageRows) {
  const sumTypes = (...types) =>
    sumColumn(
      ledgerRows.filter((row) => types.includes(row.Type)),
      'On return',
    );
  return {
    income: sumTypes('Income'),
    mileage: sumColumn(mileageRows, 'Value'),
    deduction: sumTypes('Expense', 'Mileage', 'Year-end'),
  };
}

/** Returns the last amount in the table row or definition that starts with `label`. */
function readHtmlAmount(html, label) {
  const [markup] = html.match(new RegExp(`(<dt>|<td[^>]*>)${label}</.*?</(dd|tr)>`));
  return markup.match(/−?\$[\d,.]+/g).at(-1);
}

test('the screen, its lists, the workbook, the CSV files and the HTML agree to the cent', () =>
  assertForScenarios(8, async ({ services, business, request }) => {
    const { report } = await loadReportOverview(services, request);
    const expected = {
      income: report.incomeCents,
      mileage: report.mileage.valueCents,
      deduction: report.estimatedDeductionCents,
    };
    const netProfitCents = expected.income - expected.deduction;
    const { readCsv, readSheets, readText } = await buildAndReadPackage(services, [business]);
    const sheets = await readSheets();

    for (const [figure, cents] of Object.entries({
      ...expected,
      expenses: report.expenseCents,
      profit: report.profitCents,
    })) {
      expect((await loadFigureDetail(services, request, { figure })).totalCents).toBe(cents);
    }
    expect(sumTables(readCsv('ledger.csv'), readCsv('mileage-log.csv'))).toEqual(expected);
    expect(sumTables(sheets.Ledger, sheets.Mileage)).toEqual(expected);
    expect(
      sumColumn(
        sheets.Summary.filter((row) => row.Description === 'Net profit or loss'),
        'On return',
      ),
    ).toBe(netProfitCents);
    for (const { category, deductibleCents } of [...report.income, ...report.expenses]) {
      expect(
        sumColumn(
          sheets.Ledger.filter((row) => row.Category === category.name),
          'On return',
        ),
      ).toBe(deductibleCents);
    }
    for (const html of [readText('index.html'), readText('summary.html')]) {
      const labels = ['Income', 'Mileage', 'Estimated deduction', 'Profit or loss', 'Net profit or loss'];
      expect(labels.map((label) => readHtmlAmount(html, label))).toEqual(
        [...Object.values(expected), report.profitCents, netProfitCents].map(formatCents),
      );
    }
  }));

test('four quarters, each built by itself, add up to the year with its adjustments and rounding', () =>
  assertForScenarios(4, async ({ services, business, request }) => {
    const { report, yearBreakdown } = await loadReportOverview(services, request);
    const quarters = await Promise.all(QUARTERS.map((quarter) => buildBusinessReport(services, business, { quarter })));

    for (const field of ['profitCents', 'estimatedDeductionCents']) {
      expect(sumBy([...quarters, yearBreakdown.adjustments, yearBreakdown.rounding], (part) => part[field])).toBe(
        report[field],
      );
      expect(Math.abs(yearBreakdown.rounding[field])).toBeLessThanOrEqual(4);
    }
  }));

test('locking and deleting another business changes no figure', () =>
  assertForScenarios(4, async ({ services, business, otherBusiness }) => {
    const expectedReport = await buildBusinessReport(services, business);

    await insertBusiness(services, { ...otherBusiness, isLocked: true, deletedAt: 1 });

    expect(await buildBusinessReport(services, business)).toEqual(expectedReport);
  }));
