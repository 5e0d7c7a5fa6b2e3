import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { OptionChip } from '../../ui/OptionChip';
import type { BusinessScope } from '../../workflows/businesses/businessScope';
import { useYearOptions } from './useYearOptions';

/** Shows `year`, and sets the `year` parameter of the current route. */
export function YearChip({ scope, year }: { scope: BusinessScope; year: number }): ReactNode {
  const options = useYearOptions(scope, year);
  return (
    <OptionChip title="Year" options={options} value={year} onChange={(value) => router.setParams({ year: value })} />
  );
}
