import { useEffect, useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

function areEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the fields of `values` that differ from `storedValues`, which is all of them when that is null. */
export function pickEditedValues(values: FieldValues, storedValues: FieldValues | null): FieldValues {
  return Object.fromEntries(Object.entries(values).filter(([name, value]) => !areEqual(value, storedValues?.[name])));
}

/**
 * Sync can change a record while its editor is open. The fields that the owner has not edited follow `storedValues`, so
 * that Save does not revert that change.
 */
export function useFollowStoredValues<Values extends FieldValues>(
  { getValues, setValue }: Pick<UseFormReturn<Values>, 'getValues' | 'setValue'>,
  storedValues: Values | null,
): void {
  const previousValues = useRef(storedValues);
  useEffect(() => {
    const previous = previousValues.current;
    previousValues.current = storedValues;
    if (previous === null || storedValues === null) return;
    for (const name of Object.keys(storedValues) as Path<Values>[]) {
      if (!areEqual(previous[name], storedValues[name]) && areEqual(previous[name], getValues(name)))
        setValue(name, storedValues[name]);
    }
  }, [getValues, setValue, storedValues]);
}
