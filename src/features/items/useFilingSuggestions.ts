import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { getDefaultCategoryId } from '../../domain/categories/categoryCatalog';
import type { ReceiptProposal } from '../../domain/receipts/receiptProposal';
import type { Suggestions } from '../../workflows/items/suggestions';
import { useBusinessScopeQuery } from '../businesses/queries';
import type { ItemForm, ProposedFields } from './proposedFields';
import { useSuggestionsQuery } from './queries';

/** Keeps the untouched filing fields of `form` in line with its merchant. */
export function useFilingSuggestions(
  form: ItemForm,
  { proposeValue, isProposed }: ProposedFields,
  receipt: ReceiptProposal | undefined,
): void {
  const [kind, merchant, date, businessId, linkedPurchaseId] = useWatch({
    control: form.control,
    name: ['kind', 'merchant', 'date', 'businessId', 'linkedPurchaseId'],
  });
  const { businessId: defaultBusinessId, vehicleId: defaultVehicleId } = form.formState.defaultValues ?? {};
  const chosenBusinessId = isProposed('businessId') ? null : businessId;
  const request = {
    kind,
    merchant: merchant.trim(),
    date,
    cardLastFour: receipt?.cardLastFour ?? null,
    hasReceipt: receipt !== undefined,
    businessId: chosenBusinessId,
  };
  const { data: suggestions } = useSuggestionsQuery(request, businessId, linkedPurchaseId === null);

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
