import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { getDefaultCategoryId } from '../../domain/categories/categoryCatalog';
import { formatDecimalCents } from '../../domain/money/amounts';
import type { ReceiptProposal } from '../../domain/receipts/receiptProposal';
import { readCapture } from '../../workflows/capture/readCapture';
import { applyOwnerSpelling } from '../../workflows/items/merchantNames';
import type { Suggestions } from '../../workflows/items/suggestions';
import { useBusinessScopeQuery } from '../businesses/queries';
import { useServices } from '../shell/servicesContext';
import type { ItemForm, ProposedFields } from './proposedFields';
import { useSuggestionsQuery } from './queries';

export type ReceiptReading = { isReading: boolean; receipt: ReceiptProposal | undefined; error: Error | null };

/** Reads each capture that is added to `form`, and fills the untouched fields that still have their default value. */
export function useReceiptReading(form: ItemForm, { proposeValue }: ProposedFields): ReceiptReading {
  const services = useServices();
  const captureIds = useWatch({ control: form.control, name: 'captureIds' });
  const startedCaptureIds = useRef(new Set<string>());
  const [lastReceipt, setLastReceipt] = useState<ReceiptProposal>();
  const {
    mutate: startReading,
    isPending,
    error,
  } = useMutation({
    async mutationFn(id: string) {
      const proposal = await readCapture(services, id);
      return proposal && applyOwnerSpelling(services, proposal);
    },
    onSuccess(receipt) {
      if (receipt === null) return;
      setLastReceipt(receipt);
      const { kind, merchant, date, amountCents } = form.getValues();
      if (receipt.merchant && merchant === '') proposeValue('merchant', receipt.merchant);
      if (receipt.date && date === form.formState.defaultValues?.date) proposeValue('date', receipt.date);
      if (receipt.isReturn && kind === 'expense' && amountCents === '') proposeValue('kind', 'refund');
      if (receipt.totalCents && amountCents === '') proposeValue('amountCents', formatDecimalCents(receipt.totalCents));
    },
    meta: { errorTitle: null },
    // Mutations that share a scope run in order, so the first capture's values win.
    scope: { id: 'readCapture' },
  });
  useEffect(() => {
    for (const captureId of captureIds.filter((id) => !startedCaptureIds.current.has(id))) {
      startedCaptureIds.current.add(captureId);
      startReading(captureId);
    }
  }, [captureIds, startReading]);

  return { isReading: isPending, receipt: lastReceipt, error };
}

/** Keeps the untouched filing fields of `form` in line with its merchant. */
export function useFilingSuggestions(
  form: ItemForm,
  { proposeValue, isProposed }: ProposedFields,
  cardLastFour: string | null,
): void {
  const [kind, merchant, date, businessId, linkedPurchaseId] = useWatch({
    control: form.control,
    name: ['kind', 'merchant', 'date', 'businessId', 'linkedPurchaseId'],
  });
  const { businessId: defaultBusinessId, vehicleId: defaultVehicleId } = form.formState.defaultValues ?? {};
  const chosenBusinessId = isProposed('businessId') || businessId === defaultBusinessId ? null : businessId;
  const request = { kind, merchant: merchant.trim(), date, cardLastFour, businessId: chosenBusinessId };
  const { data: suggestions } = useSuggestionsQuery(request, linkedPurchaseId === null);

  const applySuggestions = useEffectEvent((values: Suggestions) => {
    proposeValue('businessId', values.businessId, defaultBusinessId);
    proposeValue('categoryId', values.categoryId, getDefaultCategoryId(kind));
    proposeValue('paymentLabelId', values.paymentLabelId, null);
    proposeValue('vehicleId', values.vehicleId, defaultVehicleId);
  });
  useEffect(() => {
    if (suggestions) applySuggestions(suggestions);
  }, [suggestions]);
}

/** Returns the name of the suggested business while it differs from the one in the business switcher. */
export function useSuggestedBusinessName(form: ItemForm, { isProposed }: ProposedFields): string | undefined {
  const businessId = useWatch({ control: form.control, name: 'businessId' });
  const scope = useBusinessScopeQuery().data;
  if (!isProposed('businessId') || !scope?.selectedBusiness || scope.selectedBusiness.id === businessId)
    return undefined;
  return scope.visibleBusinesses.find(({ id }) => id === businessId)?.name;
}
