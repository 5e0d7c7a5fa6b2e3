import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { SwitchRow } from '../SwitchRow';
import type { FormBinding } from './TextField';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
}: FormBinding<Values, boolean> & { label: string }): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow title={label} isOn={field.value} onChange={field.onChange} />;
}
