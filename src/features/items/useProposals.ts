import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { getProposedFormValues, type ItemFormOutput, type ItemFormValues } from '../../domain/items/itemForm';
import { isProposalEmpty } from '../../domain/receipts/receiptProposal';
import { readCapture } from '../../workflows/capture/readCapture';
import { useServices } from '../shell/servicesContext';

type FieldName = keyof ItemFormValues;

type Proposals = {
  isReading: boolean;
  isUnreadable: boolean;
  isProposed(name: FieldName): boolean;
  markTouched(name: FieldName): void;
};

/** Reads the capture, and fills each field of `form` that the owner has not touched. */
export function useProposals(
  form: UseFormReturn<ItemFormValues, unknown, ItemFormOutput>,
  captureId: string | undefined,
): Proposals {
  const services = useServices();
  const touchedNames = useRef(new Set<FieldName>());
  const [proposedNames, setProposedNames] = useState<FieldName[]>([]);

  const {
    mutate: startReading,
    data: proposal,
    isPending,
    isError,
  } = useMutation({
    mutationFn: (id: string) => readCapture(services, id),
    onSuccess(result) {
      const values = getProposedFormValues(result);
      const names = (Object.keys(values) as FieldName[]).filter((name) => !touchedNames.current.has(name));
      for (const name of names) form.setValue(name, values[name] ?? '', { shouldValidate: true });
      setProposedNames(names);
    },
    meta: { errorTitle: null },
  });
  useEffect(() => {
    if (captureId) startReading(captureId);
  }, [captureId, startReading]);

  return {
    isReading: isPending,
    isUnreadable: isError || (proposal !== undefined && isProposalEmpty(proposal)),
    isProposed: (name) => proposedNames.includes(name),
    markTouched(name) {
      touchedNames.current.add(name);
      setProposedNames((names) => (names.includes(name) ? names.filter((other) => other !== name) : names));
    },
  };
}
