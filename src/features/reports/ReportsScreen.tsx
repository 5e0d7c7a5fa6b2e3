import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { formatDateRange } from '../../domain/dates/calendarDate';
import { getFiscalYear, type Quarter, QUARTERS } from '../../domain/dates/periods';
import { formatMiles } from '../../domain/mileage/miles';
import { formatCents } from '../../domain/money/amounts';
import type { CategoryTotal } from '../../domain/reports/report';
import { ESTIMATE_DISCLAIMER } from '../../domain/tax/disclaimer';
import { formatLine } from '../../domain/tax/scheduleC';
import { Button } from '../../ui/Button';
import { ChipRow } from '../../ui/Chip';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { OptionChip } from '../../ui/OptionChip';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TabTitle } from '../../ui/TabTitle';
import type { BusinessScope } from '../../workflows/businesses/businessScope';
import { BusinessChip } from '../businesses/BusinessSwitcher';
import { ScopedTab } from '../businesses/ScopedTab';
import { useYearOptions } from '../businesses/useYearOptions';
import { QueryView } from '../shell/QueryView';
import { useServices } from '../shell/servicesContext';
import { optionalYearParam, useRouteParams } from '../shell/useRouteParams';
import { ProfitCard } from './ProfitCard';
import { useReportQuery } from './queries';

const paramsSchema = z.object({ year: optionalYearParam });

const PERIOD_OPTIONS = [{ label: 'Year', value: null }, ...QUARTERS.map((value) => ({ label: `Q${value}`, value }))];

export function ReportsScreen(): ReactNode {
  return <ScopedTab>{(scope) => <Reports scope={scope} />}</ScopedTab>;
}

function CategorySection({
  title,
  totals,
  taxYear,
}: {
  title: string;
  totals: CategoryTotal[];
  taxYear: number;
}): ReactNode {
  if (totals.length === 0) return null;
  return (
    <ListSection title={title}>
      {totals.map(({ categoryId, category, netCents }) => (
        <ListRow
          key={categoryId}
          symbol={category.symbol}
          title={category.name}
          subtitle={formatLine(category.lineId, taxYear)}
          value={formatCents(netCents)}
        />
      ))}
    </ListSection>
  );
}

function Reports({ scope }: { scope: BusinessScope }): ReactNode {
  const { clock } = useServices();
  const { year = getFiscalYear(clock.getToday(), scope.fiscalStartMonth) } = useRouteParams(paramsSchema);
  const [quarter, setQuarter] = useState<Quarter | null>(null);
  const query = useReportQuery({ businessIds: scope.businessIds, year, quarter });
  return (
    <Screen
      footer={
        <Button
          variant="filled"
          label="Send to accountant"
          symbol="square.and.arrow.up"
          onPress={() => router.push({ pathname: '/export', params: { year } })}
        />
      }
    >
      <TabTitle title="Reports" />
      <ChipRow>
        <OptionChip
          title="Year"
          options={useYearOptions(scope, year)}
          value={year}
          onChange={(value) => router.setParams({ year: value })}
        />
        <BusinessChip scope={scope} />
      </ChipRow>
      <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={quarter} onChange={setQuarter} />
      <QueryView query={query}>
        {(report) => (
          <>
            <ProfitCard periodLabel={formatDateRange(report.range)} report={report} />
            <ListSection footer={ESTIMATE_DISCLAIMER}>
              <ListRow
                title="Mileage"
                subtitle={`${formatMiles(report.mileage.distanceTenths)} miles`}
                value={formatCents(report.mileage.valueCents)}
              />
              <ListRow title="Estimated deduction" value={formatCents(report.estimatedDeductionCents)} />
            </ListSection>
            <CategorySection title="Income" totals={report.income} taxYear={report.taxYear} />
            <CategorySection title="Expenses" totals={report.expenses} taxYear={report.taxYear} />
            <CategorySection title="Left out of profit" totals={report.excluded} taxYear={report.taxYear} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
