import { createContext, useRef, useState } from 'react';
import { useFormContext, type UseFormReturn } from 'react-hook-form';
import type { ItemFormOutput, ItemFormValues } from '../../domain/items/itemForm';
import type { ReceiptProposal } from '../../domain/receipts/receiptProposal';

export type ItemForm = UseFormReturn<ItemFormValues, unknown, ItemFormOutput>;
type FieldName = keyof ItemFormValues;

/** Returns the form of the surrounding `FormProvider`, whose values include those of an item. */
export function useItemForm(): ItemForm {
  return useFormContext<ItemFormValues, unknown, ItemFormOutput>();
}

type FieldMarks = {
  /** True for a value that the app filled in and the owner has not touched. */
  isProposed(name: FieldName): boolean;
  markTouched(name: FieldName): void;
};

/** A form without a provider, such as that of a recurring template, has no proposed values. */
export const ProposalContext = createContext<FieldMarks & { receipt?: ReceiptProposal }>({
  isProposed: () => false,
  markTouched: () => {},
});

export type ProposedFields = FieldMarks & {
  /** Fills and highlights a field, unless the owner has touched it. An undefined `value` withdraws the last proposal. */
  proposeValue<Name extends FieldName>(
    name: Name,
    value: ItemFormValues[Name] | undefined,
    fallback?: ItemFormValues[Name],
  ): void;
};

/** `fixedNames` are the fields whose opening values no proposal replaces. `initialProposedNames` open highlighted. */
export function useProposedFields(
  form: ItemForm,
  fixedNames: FieldName[],
  initialProposedNames: FieldName[] = [],
): ProposedFields {
  const touchedNames = useRef(new Set(fixedNames));
  const [proposedNames, setProposedNames] = useState(initialProposedNames);

  function setProposed(name: FieldName, isProposed: boolean): void {
    setProposedNames((names) => {
      if (names.includes(name) === isProposed) return names;
      return isProposed ? [...names, name] : names.filter((other) => other !== name);
    });
  }

  return {
    isProposed: (name) => proposedNames.includes(name),
    markTouched(name) {
      touchedNames.current.add(name);
      setProposed(name, false);
    },
    proposeValue(name, value, fallback) {
      if (touchedNames.current.has(name)) return;
      const newValue = value === undefined && proposedNames.includes(name) ? fallback : value;
      // A field that is emptied is reported on Save.
      if (newValue !== undefined) form.setValue<FieldName>(name, newValue, { shouldValidate: Boolean(newValue) });
      setProposed(name, value !== undefined);
    },
  };
}
