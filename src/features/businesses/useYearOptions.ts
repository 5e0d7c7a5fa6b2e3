import { formatFiscalYear } from '../../domain/dates/periods';
import type { Option } from '../../ui/OptionSheet';
import type { BusinessScope } from '../../workflows/businesses/businessScope';
import { useScopeYearsQuery } from './queries';

/** Returns the options of a year picker, newest first. They include `selectedYear` even if it has no records. */
export function useYearOptions({ fiscalStartMonth }: BusinessScope, selectedYear: number | null): Option<number>[] {
  const years = new Set(useScopeYearsQuery().data);
  if (selectedYear !== null) years.add(selectedYear);
  return [...years]
    .sort((first, second) => second - first)
    .map((year) => ({ label: formatFiscalYear(year, fiscalStartMonth), value: year }));
}
