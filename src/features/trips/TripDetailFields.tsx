import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { TRIP_TYPE_NAMES } from '../../domain/trips/trip';
import { applyRoundTrip, type TripFormValues } from '../../domain/trips/tripForm';
import { ListSection } from '../../ui/ListSection';
import { SwitchRow } from '../../ui/SwitchRow';
import { OptionField } from '../../ui/fields/OptionField';
import { TextField } from '../../ui/fields/TextField';
import { BusinessField } from '../businesses/BusinessField';
import { DateField } from '../editors/DateField';
import { useVehiclesQuery } from '../vehicles/queries';
import { listVehicleOptions } from '../vehicles/vehicleOptions';
import { ExtraDatesField } from './ExtraDatesField';
import { setFormValues, type TripFieldName, type TripForm } from './tripFormState';

const TEXT_FIELDS = [
  { name: 'startLabel', label: 'From', placeholder: 'Optional' },
  { name: 'endLabel', label: 'To', placeholder: 'Destination' },
  { name: 'purpose', label: 'Purpose', placeholder: 'Why you drove', isWrapping: true },
] as const;

const TRIP_TYPE_OPTIONS = [
  { value: 'business', label: TRIP_TYPE_NAMES.business, subtitle: 'To customers, suppliers or between work sites' },
  {
    value: 'commuting',
    label: TRIP_TYPE_NAMES.commuting,
    subtitle: 'Between home and your regular workplace. Not deducted',
  },
  { value: 'personal', label: TRIP_TYPE_NAMES.personal, subtitle: 'Not deducted' },
];

type TripDetailFieldsProps = { form: TripForm; isNewTrip: boolean; suggestedValues: Partial<TripFormValues> };

export function TripDetailFields({ form, isNewTrip, suggestedValues }: TripDetailFieldsProps): ReactNode {
  const { control } = form;
  const isRoundTrip = useWatch({ control, name: 'isRoundTrip' });
  const [proposedNames, setProposedNames] = useState(Object.keys(suggestedValues));
  const { data: vehicles = [] } = useVehiclesQuery();

  function markTouched(name: TripFieldName): void {
    setProposedNames((names) => names.filter((otherName) => otherName !== name));
  }

  function setRoundTrip(isOn: boolean): void {
    const milesText = form.getValues('distanceTenths');
    setFormValues(form, { isRoundTrip: isOn });
    if (milesText !== '') setFormValues(form, { distanceTenths: applyRoundTrip(milesText, isOn) });
  }

  return (
    <>
      <ListSection>
        {TEXT_FIELDS.map((field) => (
          <TextField
            key={field.name}
            {...field}
            control={control}
            isProposed={proposedNames.includes(field.name)}
            onChangeText={() => markTouched(field.name)}
          />
        ))}
        <SwitchRow
          title="Round trip"
          subtitle={isRoundTrip ? 'The miles above are there and back' : undefined}
          isOn={isRoundTrip}
          onChange={setRoundTrip}
        />
      </ListSection>
      <ListSection>
        <DateField control={control} name="date" label="Date" />
        {isNewTrip && <ExtraDatesField form={form} />}
        <BusinessField
          control={control}
          name="businessId"
          isProposed={proposedNames.includes('businessId')}
          onChange={() => markTouched('businessId')}
        />
        <OptionField
          control={control}
          name="tripType"
          label="Trip type"
          options={TRIP_TYPE_OPTIONS}
          isProposed={proposedNames.includes('tripType')}
          onChange={() => markTouched('tripType')}
        />
        <OptionField control={control} name="vehicleId" label="Vehicle" options={listVehicleOptions(vehicles)} />
      </ListSection>
    </>
  );
}
