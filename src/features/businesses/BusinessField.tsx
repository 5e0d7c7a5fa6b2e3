import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { OptionField } from '../../ui/fields/OptionField';
import type { FormBinding } from '../../ui/fields/TextField';
import { useBusinessScopeQuery } from './queries';

type BusinessFieldProps<Values extends FieldValues> = FormBinding<Values, string> & {
  isProposed?: boolean;
  onChange?(businessId: string): void;
};

export function BusinessField<Values extends FieldValues>(props: BusinessFieldProps<Values>): ReactNode {
  const businesses = useBusinessScopeQuery().data?.visibleBusinesses ?? [];
  return (
    <OptionField
      {...props}
      label="Business"
      isProposed={props.isProposed && businesses.length > 1}
      options={businesses.map(({ id, name }) => ({ label: name, value: id }))}
    />
  );
}
