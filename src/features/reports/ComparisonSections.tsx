import type { ReactNode } from 'react';
import { formatDateRange } from '../../domain/dates/calendarDate';
import { formatCents } from '../../domain/money/amounts';
import { type Figure, FIGURE_NAMES } from '../../domain/reports/amounts';
import type { Report } from '../../domain/reports/report';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Text } from '../../ui/Text';
import type { ProfitAndDeduction, ReportOverview } from '../../workflows/reports/loadReportOverview';
import { openFigure } from './reportRoutes';

const COMPARED_FIGURES: { figure: Figure; getCents(report: Report): number }[] = [
  { figure: 'income', getCents: (report) => report.incomeCents },
  { figure: 'expenses', getCents: (report) => report.expenseCents },
  { figure: 'mileage', getCents: (report) => report.mileage.valueCents },
  { figure: 'profit', getCents: (report) => report.profitCents },
];

function describeChange(changeCents: number, year: number): string {
  if (changeCents === 0) return `The same in ${year}`;
  return `${changeCents > 0 ? 'Up' : 'Down'} ${formatCents(Math.abs(changeCents))} in ${year}`;
}

export function PreviousYearSection({
  overview: { request, report, previousReport },
}: {
  overview: ReportOverview;
}): ReactNode {
  if (COMPARED_FIGURES.every(({ getCents }) => getCents(previousReport) === 0)) return null;
  return (
    <ListSection title="A year earlier" detail={<Text variant="caption">{formatDateRange(previousReport.range)}</Text>}>
      {COMPARED_FIGURES.map(({ figure, getCents }) => (
        <ListRow
          key={figure}
          title={FIGURE_NAMES[figure]}
          subtitle={describeChange(getCents(report) - getCents(previousReport), report.taxYear)}
          value={formatCents(getCents(previousReport))}
          onPress={() => openFigure({ ...request, year: request.year - 1 }, { figure })}
        />
      ))}
    </ListSection>
  );
}

function BreakdownRow({
  title,
  totals,
  onPress,
}: {
  title: string;
  totals: ProfitAndDeduction;
  onPress?(): void;
}): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={`Deduction ${formatCents(totals.estimatedDeductionCents)}`}
      value={formatCents(totals.profitCents)}
      onPress={onPress}
    />
  );
}

function hasAmount({ profitCents, estimatedDeductionCents }: ProfitAndDeduction): boolean {
  return profitCents !== 0 || estimatedDeductionCents !== 0;
}

/** Shows how the quarters add up to the year. */
export function QuarterSection({ overview: { request, yearBreakdown } }: { overview: ReportOverview }): ReactNode {
  if (!yearBreakdown?.quarters.some(hasAmount)) return null;
  const { quarters, adjustments, rounding } = yearBreakdown;
  return (
    <ListSection title="Profit by quarter">
      {quarters.map(({ quarter, ...totals }) => (
        <BreakdownRow
          key={quarter}
          title={`Q${quarter}`}
          totals={totals}
          onPress={() => openFigure({ ...request, quarter }, { figure: 'profit' })}
        />
      ))}
      {hasAmount(adjustments) && <BreakdownRow title="Whole-year adjustments" totals={adjustments} />}
      {hasAmount(rounding) && <BreakdownRow title="Rounding" totals={rounding} />}
    </ListSection>
  );
}
