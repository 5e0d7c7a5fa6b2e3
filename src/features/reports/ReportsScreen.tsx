import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { type Period, type Quarter, QUARTERS } from '../../domain/dates/periods';
import { Button } from '../../ui/Button';
import { ChipRow } from '../../ui/Chip';
import { OptionChip } from '../../ui/OptionChip';
import type { Option } from '../../ui/OptionSheet';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TabTitle } from '../../ui/TabTitle';
import type { BusinessScope } from '../../workflows/businesses/businessScope';
import { BusinessChip } from '../businesses/BusinessSwitcher';
import { ScopedTab } from '../businesses/ScopedTab';
import { YearChip } from '../businesses/YearChip';
import { OmittedBusinessesBanner } from '../lock/OmittedBusinessesBanner';
import { QueryView } from '../shell/QueryView';
import { optionalYearParam, useRouteParams } from '../shell/useRouteParams';
import { ReportSections } from './ReportSections';
import { useDefaultReportYearQuery, useReportOverviewQuery } from './queries';

const paramsSchema = z.object({ year: optionalYearParam });

type Division = 'quarter' | 'estimatedTaxPeriod';

const DIVISION_OPTIONS: Option<Division>[] = [
  { value: 'quarter', label: 'Quarters', subtitle: 'Three months each' },
  { value: 'estimatedTaxPeriod', label: 'Estimated-tax periods', subtitle: 'The IRS periods of 3, 2, 3 and 4 months' },
];

const ORDINALS: Record<Quarter, string> = { 1: '1st', 2: '2nd', 3: '3rd', 4: '4th' };

function listPeriodOptions(division: Division): Option<Quarter | null>[] {
  const parts = QUARTERS.map((value) => ({ label: division === 'quarter' ? `Q${value}` : ORDINALS[value], value }));
  return [{ label: 'Year', value: null }, ...parts];
}

export function ReportsScreen(): ReactNode {
  return <ScopedTab>{(scope) => <Reports scope={scope} />}</ScopedTab>;
}

function Reports({ scope }: { scope: BusinessScope }): ReactNode {
  const defaultYearQuery = useDefaultReportYearQuery(scope);
  const { year = defaultYearQuery.data } = useRouteParams(paramsSchema);
  const sendButton = (
    <Button
      variant="filled"
      label="Send to accountant"
      symbol="square.and.arrow.up"
      onPress={() => router.push({ pathname: '/export', params: { year } })}
    />
  );
  return (
    <Screen footer={sendButton}>
      <TabTitle title="Reports" />
      <QueryView query={{ data: year, error: defaultYearQuery.error, refetch: defaultYearQuery.refetch }}>
        {(shownYear) => <YearReport scope={scope} year={shownYear} />}
      </QueryView>
    </Screen>
  );
}

function YearReport({ scope, year }: { scope: BusinessScope; year: number }): ReactNode {
  const [division, setDivision] = useState<Division>('quarter');
  const [partNumber, setPartNumber] = useState<Quarter | null>(null);
  const period: Period = partNumber === null ? { year } : { year, [division]: partNumber };
  const query = useReportOverviewQuery({ businessIds: scope.businessIds, ...period });
  return (
    <>
      <ChipRow>
        <YearChip scope={scope} year={year} />
        <BusinessChip scope={scope} />
        <OptionChip title="Periods" options={DIVISION_OPTIONS} value={division} onChange={setDivision} />
      </ChipRow>
      <SegmentedControl
        label="Period"
        options={listPeriodOptions(division)}
        value={partNumber}
        onChange={setPartNumber}
      />
      <OmittedBusinessesBanner scope={scope} />
      <QueryView query={query}>{(overview) => <ReportSections scope={scope} overview={overview} />}</QueryView>
    </>
  );
}
