import type { DateRange } from '../../domain/dates/calendarDate';
import { getPeriodRange, type Period, type Quarter, QUARTERS } from '../../domain/dates/periods';
import { sumBy } from '../../domain/money/arithmetic';
import { sumFigure } from '../../domain/reports/amounts';
import { computeReport, type Report } from '../../domain/reports/report';
import { listSubtotals } from '../../domain/reports/subtotals';
import type { AccessServices } from '../businesses/businessAccess';
import { buildReport } from './buildReport';
import { loadJournals, type PeriodJournals, type ReportRequest } from './loadJournals';

export type ProfitAndDeduction = Pick<Report, 'profitCents' | 'estimatedDeductionCents'>;

type PeriodTotals = ProfitAndDeduction & { range: DateRange; incomeCents: number; expenseCents: number };

export type MonthTotals = PeriodTotals & { fiscalMonth: number };

/** The quarters, `adjustments` and `rounding` sum to the year. */
type YearBreakdown = {
  quarters: (PeriodTotals & { quarter: Quarter })[];
  adjustments: ProfitAndDeduction;
  rounding: ProfitAndDeduction;
};

export type ReportOverview = {
  request: ReportRequest;
  report: Report;
  /** The same period of the year before. */
  previousReport: Report;
  /** The twelve months of the year that holds the period. */
  months: MonthTotals[];
  /** Null unless the period is a whole year. */
  yearBreakdown: YearBreakdown | null;
  hasMixedFiscalYears: boolean;
};

function computePeriodTotals({ journals, fiscalStartMonth }: PeriodJournals, period: Period): PeriodTotals {
  const range = getPeriodRange(period, fiscalStartMonth);
  const subtotals = journals.flatMap((journal) => listSubtotals(journal, range));
  return {
    range,
    incomeCents: sumFigure('income', subtotals),
    expenseCents: sumFigure('expenses', subtotals),
    profitCents: sumFigure('profit', subtotals),
    estimatedDeductionCents: sumFigure('deduction', subtotals),
  };
}

function computeYearBreakdown(yearJournals: PeriodJournals, report: Report): YearBreakdown {
  const quarters = QUARTERS.map((quarter) => ({
    quarter,
    ...computePeriodTotals(yearJournals, { year: report.taxYear, quarter }),
  }));
  const adjustments = {
    profitCents: sumFigure('profit', report.adjustments),
    estimatedDeductionCents: sumFigure('deduction', report.adjustments),
  };
  const getRounding = (field: keyof ProfitAndDeduction): number =>
    report[field] - sumBy([...quarters, adjustments], (part) => part[field]);
  return {
    quarters,
    adjustments,
    rounding: {
      profitCents: getRounding('profitCents'),
      estimatedDeductionCents: getRounding('estimatedDeductionCents'),
    },
  };
}

/** Loads the figures of the Reports screen. */
export async function loadReportOverview(services: AccessServices, request: ReportRequest): Promise<ReportOverview> {
  const { businessIds, year } = request;
  const yearJournals = await loadJournals(services, { businessIds, year }, 'month');
  const { journals, fiscalStartMonth } = yearJournals;
  const report = computeReport(journals, year, getPeriodRange(request, fiscalStartMonth));
  const isWholeYear = !request.quarter && !request.estimatedTaxPeriod && !request.fiscalMonth;
  return {
    request,
    report,
    previousReport: await buildReport(services, { ...request, year: year - 1 }),
    months: Array.from({ length: 12 }, (_, index) => ({
      fiscalMonth: index + 1,
      ...computePeriodTotals(yearJournals, { year, fiscalMonth: index + 1 }),
    })),
    yearBreakdown: isWholeYear ? computeYearBreakdown(yearJournals, report) : null,
    hasMixedFiscalYears: journals.some(({ business }) => business.fiscalStartMonth !== fiscalStartMonth),
  };
}
