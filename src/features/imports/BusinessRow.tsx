import type { ReactNode } from 'react';
import { OptionRow } from '../../ui/fields/OptionRow';
import { useBusinessScopeQuery } from '../businesses/queries';

type BusinessRowProps = { businessId: string | undefined; placeholder?: string; onChange(businessId: string): void };

export function BusinessRow({ businessId, ...rowProps }: BusinessRowProps): ReactNode {
  const businesses = useBusinessScopeQuery().data?.visibleBusinesses ?? [];
  const options = businesses.map(({ id, name }) => ({ label: name, value: id }));
  return <OptionRow {...rowProps} label="Business" options={options} value={businessId} />;
}
