import type { ReactNode } from 'react';
import { getFiscalQuarter, type Quarter, QUARTERS } from '../../domain/dates/periods';
import { formatPaymentLabel } from '../../domain/paymentLabels/paymentLabel';
import { EMPTY_RECORD_FILTERS, hasActiveFilter, type RecordFilters } from '../../domain/search/recordFilters';
import { Chip, ChipRow } from '../../ui/Chip';
import { OptionChip } from '../../ui/OptionChip';
import type { Option } from '../../ui/OptionSheet';
import type { BusinessScope } from '../../workflows/businesses/businessScope';
import { BusinessChip } from '../businesses/BusinessSwitcher';
import { useYearOptions } from '../businesses/useYearOptions';
import { useCategoryCatalog } from '../categories/queries';
import { usePaymentLabelsQuery } from '../paymentLabels/queries';
import { useServices } from '../shell/servicesContext';
import { AmountChip } from './AmountChip';

const QUARTER_OPTIONS = [
  { label: 'Whole year', value: null },
  ...QUARTERS.map((value) => ({ label: `Q${value}`, value })),
];
const KIND_OPTIONS = [
  { label: 'All types', value: null },
  { label: 'Expenses', value: 'expense' },
  { label: 'Income', value: 'income' },
  { label: 'Refunds', value: 'refund' },
] as const;
const RECEIPT_OPTIONS = [
  { label: 'With or without', value: null },
  { label: 'Has a receipt', value: true },
  { label: 'No receipt', value: false },
];
const RECONCILED_OPTIONS = [
  { label: 'Either', value: null },
  { label: 'Reconciled', subtitle: 'Matched to a bank or card statement', value: true },
  { label: 'Not reconciled', value: false },
];

type FilterChipsProps = { scope: BusinessScope; filters: RecordFilters; onChange(filters: RecordFilters): void };

export function FilterChips({ scope, filters, onChange }: FilterChipsProps): ReactNode {
  const { clock } = useServices();
  const yearOptions = useYearOptions(scope, filters.year);
  const categoryOptions = [...useCategoryCatalog().values()].map(({ id, name }) => ({ label: name, value: id }));
  const paymentLabels = usePaymentLabelsQuery().data ?? [];
  const paymentOptions = paymentLabels.map((label) => ({ label: formatPaymentLabel(label), value: label.id }));

  /** Without a year, a quarter means the latest one that has begun. */
  function setQuarter(quarter: Quarter | null): void {
    const current = getFiscalQuarter(clock.getToday(), scope.fiscalStartMonth);
    const latestYear = quarter && (quarter > current.quarter ? current.year - 1 : current.year);
    onChange({ ...filters, quarter, year: filters.year ?? latestYear });
  }

  function renderChip<Name extends keyof RecordFilters>(
    name: Name,
    title: string,
    options: readonly Option<RecordFilters[Name]>[],
  ): ReactNode {
    return (
      <OptionChip
        title={title}
        options={options}
        value={filters[name]}
        onChange={(value) => onChange({ ...filters, [name]: value })}
      />
    );
  }

  return (
    <ChipRow>
      {hasActiveFilter(filters) && (
        <Chip
          symbol="xmark"
          label="Clear"
          accessibilityLabel="Clear filters"
          onPress={() => onChange(EMPTY_RECORD_FILTERS)}
        />
      )}
      <BusinessChip scope={scope} />
      <OptionChip
        title="Year"
        options={[{ label: 'All years', value: null }, ...yearOptions]}
        value={filters.year}
        onChange={(year) => onChange({ ...filters, year, quarter: year === null ? null : filters.quarter })}
      />
      <OptionChip title="Quarter" options={QUARTER_OPTIONS} value={filters.quarter} onChange={setQuarter} />
      {renderChip('categoryId', 'Category', [{ label: 'All categories', value: null }, ...categoryOptions])}
      {renderChip('kind', 'Type', KIND_OPTIONS)}
      <AmountChip range={filters} onChange={(range) => onChange({ ...filters, ...range })} />
      {renderChip('hasReceipt', 'Receipt', RECEIPT_OPTIONS)}
      {paymentOptions.length > 0 &&
        renderChip('paymentLabelId', 'Paid with', [{ label: 'Any card or account', value: null }, ...paymentOptions])}
      {renderChip('isReconciled', 'Reconciled', RECONCILED_OPTIONS)}
    </ChipRow>
  );
}
