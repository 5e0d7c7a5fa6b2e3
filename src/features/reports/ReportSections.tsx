import { type ReactNode } from 'react';
import { formatDateRange } from '../../domain/dates/calendarDate';
import type { Report } from '../../domain/reports/report';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { ListSection } from '../../ui/ListSection';
import type { BusinessScope } from '../../workflows/businesses/businessScope';
import type { ReportOverview } from '../../workflows/reports/loadReportOverview';
import { ChecklistSummaryRow } from '../checklist/ChecklistSummaryRow';
import { ExportStatusRows } from '../export/ExportStatusRows';
import { CategorySection } from './CategorySection';
import { PreviousYearSection, QuarterSection } from './ComparisonSections';
import {
  AdjustmentSection,
  DeductionSection,
  ExclusionSection,
  IncompleteBanners,
  MileageSection,
} from './EstimateSections';
import { MonthlyChart } from './MonthlyChart';
import { ProfitCard } from './ProfitCard';
import { openFigure } from './reportRoutes';

function hasRecords({ income, expenses, excluded, mileage }: Report): boolean {
  return income.length + expenses.length + excluded.length + mileage.distanceTenths > 0;
}

export function ReportSections({ scope, overview }: { scope: BusinessScope; overview: ReportOverview }): ReactNode {
  const { request, report } = overview;
  const yearRequest = { businessIds: request.businessIds, year: request.year };
  return (
    <>
      {overview.hasMixedFiscalYears && (
        <Banner message="These businesses have different tax years, so this shows the calendar year. Choose one business to see its own." />
      )}
      <ProfitCard
        periodLabel={formatDateRange(report.range)}
        report={report}
        onPressFigure={(figure) => openFigure(request, { figure })}
      />
      <IncompleteBanners report={report} />
      <MonthlyChart overview={overview} />
      {!hasRecords(report) && (
        <EmptyState
          symbol="chart.bar"
          title="Nothing in this period"
          message="Income, expenses and trips appear here as you add them."
        />
      )}
      <ListSection>
        <ChecklistSummaryRow request={yearRequest} />
        <ExportStatusRows request={yearRequest} />
      </ListSection>
      <CategorySection section="income" overview={overview} />
      <CategorySection section="expenses" overview={overview} />
      <MileageSection overview={overview} />
      {overview.yearBreakdown && <AdjustmentSection overview={overview} business={scope.selectedBusiness} />}
      <DeductionSection overview={overview} />
      <ExclusionSection overview={overview} />
      <QuarterSection overview={overview} />
      <PreviousYearSection overview={overview} />
    </>
  );
}
