import { groupBy } from '../collections/groupBy';
import { getLineName, getLineNumber } from '../tax/scheduleC';
import { compareText } from '../text/compareText';
import { type Amounts, createFullAmounts, negateAmounts, sumAmounts } from './amounts';
import type { CategoryTotal, Report } from './report';
import { COMPUTED_CATEGORIES, type ReportCategory } from './reportCategories';

export type WorksheetRow = {
  /** A `detail` is one category of the `line` above it. A `total` is computed from other rows. */
  type: 'line' | 'detail' | 'total';
  /** Empty without a Schedule C line. */
  lineNumber: string;
  label: string;
  /** The amount for the tax return. */
  cents: number;
  /** Null for a `total`. */
  amounts: Amounts | null;
  /** The `getGroupKey` of the records behind the row. Null for a `total`. */
  groupKey: string | null;
};

/** A supplement follows the net profit and is no step toward it. */
export type WorksheetPart = { title: string; rows: WorksheetRow[]; isSupplement?: boolean };

/** The form prints these as positive numbers and subtracts them. */
const SUBTRACTED_LINE_NUMBERS = ['2', '41'];

/** Returns an empty string when `category` or the business has no Schedule C line. */
export function getReportLineNumber(report: Report, { lineId }: ReportCategory): string {
  return report.hasScheduleCLines && lineId ? getLineNumber(lineId, report.taxYear) : '';
}

/** Records are grouped by line or, without one, by category. */
export function getGroupKey(report: Report, category: ReportCategory): string {
  const lineNumber = getReportLineNumber(report, category);
  return lineNumber ? `line-${lineNumber}` : `category-${category.id}`;
}

function listMileageTotals({ mileage }: Report): CategoryTotal[] {
  const category = COMPUTED_CATEGORIES.standardMileage;
  return mileage.ratePeriods.length > 0
    ? [{ ...createFullAmounts(mileage.valueCents), categoryId: category.id, category }]
    : [];
}

function createTotalRow(lineNumber: string, label: string, cents: number): WorksheetRow {
  return { type: 'total', lineNumber, label, cents, amounts: null, groupKey: null };
}

function listCategoryRows(report: Report, totals: CategoryTotal[], type: 'line' | 'detail' = 'line'): WorksheetRow[] {
  return totals.map((total) => ({
    type,
    lineNumber: '',
    label: total.category.name,
    cents: total.deductibleCents,
    amounts: total,
    groupKey: getGroupKey(report, total.category),
  }));
}

function listLineRows(report: Report, totals: CategoryTotal[]): WorksheetRow[] {
  return [...groupBy(totals, ({ category }) => getReportLineNumber(report, category))]
    .sort(([first], [second]) => parseInt(first, 10) - parseInt(second, 10) || compareText(first, second))
    .flatMap(([lineNumber, signedTotals]) => {
      const lineTotals = SUBTRACTED_LINE_NUMBERS.includes(lineNumber)
        ? signedTotals.map((total) => ({ ...total, ...negateAmounts(total) }))
        : signedTotals;
      const lineIds = [...new Set(lineTotals.flatMap(({ category }) => category.lineId ?? []))];
      const amounts = sumAmounts(lineTotals);
      const lineRow: WorksheetRow = {
        type: 'line',
        lineNumber,
        label: lineIds.map(getLineName).join('; '),
        cents: amounts.deductibleCents,
        amounts,
        groupKey: `line-${lineNumber}`,
      };
      const hasDetails = lineTotals.length > 1 && !lineIds.includes('otherExpenses');
      return hasDetails ? [lineRow, ...listCategoryRows(report, lineTotals, 'detail')] : [lineRow];
    });
}

/** Ends `rows` with `totalRow`, unless there are none. */
function appendTotal(rows: WorksheetRow[], totalRow: WorksheetRow): WorksheetRow[] {
  return rows.length > 0 ? [...rows, totalRow] : [];
}

function buildScheduleCParts(report: Report): WorksheetPart[] {
  const totals = [
    ...report.income,
    ...listMileageTotals(report),
    ...report.expenses,
    ...report.adjustments,
    ...report.excluded,
  ];
  function selectTotals(firstLine: number, lastLine: number): CategoryTotal[] {
    return totals.filter(({ category }) => {
      const line = parseInt(getReportLineNumber(report, category), 10);
      return line >= firstLine && line <= lastLine;
    });
  }
  const listRows = (firstLine: number, lastLine: number): WorksheetRow[] =>
    listLineRows(report, selectTotals(firstLine, lastLine));
  const sumLines = (firstLine: number, lastLine: number): number =>
    sumAmounts(selectTotals(firstLine, lastLine)).deductibleCents;

  const costOfGoodsCents = sumLines(35, 41);
  const grossIncomeCents = sumLines(1, 6) - costOfGoodsCents;
  const otherExpenses = totals.filter(({ category }) => category.lineId === 'otherExpenses');
  return [
    {
      title: 'Part I. Income',
      rows: [
        ...listRows(1, 2),
        createTotalRow('3', 'Receipts less returns', sumLines(1, 2)),
        createTotalRow('4', 'Cost of goods sold', costOfGoodsCents),
        createTotalRow('5', 'Gross profit', sumLines(1, 2) - costOfGoodsCents),
        ...listRows(6, 6),
        createTotalRow('7', 'Gross income', grossIncomeCents),
      ],
    },
    {
      title: 'Part II. Expenses',
      rows: [
        ...listRows(8, 27),
        createTotalRow('28', 'Total expenses', sumLines(8, 27)),
        createTotalRow('29', 'Tentative profit or loss', grossIncomeCents - sumLines(8, 27)),
        ...listRows(30, 30),
        createTotalRow('31', 'Net profit or loss', grossIncomeCents - sumLines(8, 30)),
      ],
    },
    {
      title: 'Part III. Cost of goods sold',
      isSupplement: true,
      rows: appendTotal(
        [
          ...appendTotal(listRows(35, 39), createTotalRow('40', 'Goods available', sumLines(35, 39))),
          ...listRows(41, 41),
        ],
        createTotalRow('42', 'Cost of goods sold', costOfGoodsCents),
      ),
    },
    {
      title: 'Part V. Other expenses',
      isSupplement: true,
      rows: appendTotal(
        listCategoryRows(report, otherExpenses, 'detail'),
        createTotalRow('48', 'Total other expenses', sumAmounts(otherExpenses).deductibleCents),
      ),
    },
    {
      title: 'Not on Schedule C',
      isSupplement: true,
      rows: listCategoryRows(
        report,
        totals.filter(({ category }) => category.lineId === null),
      ),
    },
  ];
}

function buildCategoryParts(report: Report): WorksheetPart[] {
  const { incomeCents, estimatedDeductionCents } = report;
  const isCostOfGoods = ({ category }: CategoryTotal): boolean => category.taxTreatment === 'costOfGoods';
  const goodsTotals = [...report.expenses.filter(isCostOfGoods), ...report.adjustments];
  const costOfGoodsCents = sumAmounts(goodsTotals).deductibleCents;
  const expenseTotals = [...report.expenses.filter((total) => !isCostOfGoods(total)), ...listMileageTotals(report)];
  return [
    {
      title: 'Income',
      rows: [...listCategoryRows(report, report.income), createTotalRow('', 'Total income', incomeCents)],
    },
    {
      title: 'Cost of goods sold',
      rows: appendTotal(
        listCategoryRows(report, goodsTotals),
        createTotalRow('', 'Cost of goods sold', costOfGoodsCents),
      ),
    },
    {
      title: 'Expenses',
      rows: [
        ...listCategoryRows(report, expenseTotals),
        createTotalRow('', 'Total expenses', estimatedDeductionCents - costOfGoodsCents),
        createTotalRow('', 'Net profit or loss', incomeCents - estimatedDeductionCents),
      ],
    },
    { title: 'Not income or expense', isSupplement: true, rows: listCategoryRows(report, report.excluded) },
  ];
}

/** Lays `report` out in Schedule C order or, for a partnership or corporation, by category. */
export function buildWorksheet(report: Report): WorksheetPart[] {
  const parts = report.hasScheduleCLines ? buildScheduleCParts(report) : buildCategoryParts(report);
  return parts.filter(({ rows }) => rows.length > 0);
}
