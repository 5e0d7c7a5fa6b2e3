import type { UseFormReturn } from 'react-hook-form';
import type { TripFormOutput, TripFormValues } from '../../domain/trips/tripForm';

export type TripForm = UseFormReturn<TripFormValues, unknown, TripFormOutput>;
export type TripFieldName = keyof TripFormValues;

/** Sets `values` as if the owner had entered them. */
export function setFormValues(form: TripForm, values: Partial<TripFormValues>): void {
  for (const [name, value] of Object.entries(values)) {
    form.setValue(name as TripFieldName, value, { shouldDirty: true, shouldValidate: true });
  }
}
