import type { ReactNode } from 'react';
import { OptionField } from '../../ui/fields/OptionField';
import { useEventsQuery } from '../events/queries';
import { useItemForm } from './proposedFields';

type EventFieldProps = { name: 'eventId' | 'splitEventId'; businessId: string; onChange?(): void };

/** Absent while the business has no events. */
export function EventField({ name, businessId, onChange }: EventFieldProps): ReactNode {
  const { control } = useItemForm();
  const events = (useEventsQuery().data ?? []).filter((event) => event.businessId === businessId);
  if (events.length === 0) return null;
  const options = events.map((event) => ({ label: event.name, subtitle: String(event.year), value: event.id }));
  return (
    <OptionField
      control={control}
      name={name}
      label="Event"
      placeholder="None"
      options={[{ label: 'None', value: null }, ...options]}
      onChange={onChange}
    />
  );
}
