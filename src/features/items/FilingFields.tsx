import { type ReactNode, use } from 'react';
import { useWatch } from 'react-hook-form';
import { getCategory } from '../../domain/categories/categoryCatalog';
import { formatPaymentLabel } from '../../domain/paymentLabels/paymentLabel';
import { isVehicleCost } from '../../domain/tax/allowance';
import { DEFAULT_VEHICLE } from '../../domain/vehicles/vehicle';
import { OptionField } from '../../ui/fields/OptionField';
import { TextField } from '../../ui/fields/TextField';
import { BusinessField } from '../businesses/BusinessField';
import { CategoryField } from '../categories/CategoryField';
import { useCategoryCatalog } from '../categories/queries';
import { usePaymentLabelsQuery } from '../paymentLabels/queries';
import { useVehiclesQuery } from '../vehicles/queries';
import { listVehicleOptions } from '../vehicles/vehicleOptions';
import { EventField } from './EventField';
import { ProposalContext, useItemForm } from './proposedFields';

function PaymentLabelField(): ReactNode {
  const { control } = useItemForm();
  const { isProposed, markTouched } = use(ProposalContext);
  const kind = useWatch({ control, name: 'kind' });
  const labels = usePaymentLabelsQuery().data ?? [];
  if (labels.length === 0) return null;
  return (
    <OptionField
      control={control}
      name="paymentLabelId"
      label={kind === 'expense' ? 'Paid with' : 'Paid into'}
      options={[
        { label: 'Cash or other', value: null },
        ...labels.map((label) => ({ label: formatPaymentLabel(label), value: label.id })),
      ]}
      isProposed={isProposed('paymentLabelId')}
      onChange={() => markTouched('paymentLabelId')}
    />
  );
}

/** The questions that only some categories raise. */
function CategoryDetailFields(): ReactNode {
  const { control } = useItemForm();
  const { isProposed, markTouched } = use(ProposalContext);
  const [categoryId, isSplit, splitCategoryId, vehicleId] = useWatch({
    control,
    name: ['categoryId', 'isSplit', 'splitCategoryId', 'vehicleId'],
  });
  const catalog = useCategoryCatalog();
  const categories = (isSplit ? [categoryId, splitCategoryId] : [categoryId]).map((id) => getCategory(catalog, id));
  const vehicles = useVehiclesQuery().data ?? [];
  return (
    <>
      {categories.some(isVehicleCost) && vehicles.length > 1 && (
        <OptionField
          control={control}
          name="vehicleId"
          label="Vehicle"
          options={listVehicleOptions(vehicles).map((option) =>
            option.value === DEFAULT_VEHICLE.id && vehicleId === null ? { ...option, value: null } : option,
          )}
          isProposed={isProposed('vehicleId')}
          onChange={() => markTouched('vehicleId')}
        />
      )}
      {categories.some(({ lineId }) => lineId === 'meals') && (
        <>
          <TextField control={control} name="attendees" label="Who" placeholder="Optional" autoCapitalize="words" />
          <TextField control={control} name="businessPurpose" label="Why" placeholder="Optional" />
        </>
      )}
    </>
  );
}

/** Where an item is filed. A linked refund follows its purchase, and has only a payment label of its own. */
export function FilingFields(): ReactNode {
  const { control, getValues, setValue } = useItemForm();
  const { isProposed, markTouched } = use(ProposalContext);
  const [kind, date, businessId, categoryId, linkedPurchaseId] = useWatch({
    control,
    name: ['kind', 'date', 'businessId', 'categoryId', 'linkedPurchaseId'],
  });
  if (linkedPurchaseId !== null) return <PaymentLabelField />;

  /** The part of another business keeps the first part's category until it is given its own. */
  function applyCategory(newCategoryId: string): void {
    markTouched('categoryId');
    const { isSplit, splitBusinessId, splitCategoryId } = getValues();
    if (isSplit && splitBusinessId !== businessId && splitCategoryId === categoryId)
      setValue('splitCategoryId', newCategoryId);
  }

  return (
    <>
      <BusinessField
        control={control}
        name="businessId"
        isProposed={isProposed('businessId')}
        onChange={(newBusinessId) => {
          markTouched('businessId');
          if (newBusinessId !== businessId) setValue('eventId', null);
        }}
      />
      <CategoryField
        control={control}
        name="categoryId"
        itemKind={kind}
        businessId={businessId}
        date={date}
        isProposed={isProposed('categoryId')}
        onChange={applyCategory}
      />
      <CategoryDetailFields />
      <PaymentLabelField />
      <EventField name="eventId" businessId={businessId} onChange={() => markTouched('businessId')} />
    </>
  );
}
