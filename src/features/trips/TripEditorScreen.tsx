import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { formatMiles, parseMiles } from '../../domain/mileage/miles';
import { computeTripValueCents, formatTripValue } from '../../domain/mileage/valuation';
import { type Trip, TRIP_DEFAULTS } from '../../domain/trips/trip';
import { tripFormSchema } from '../../domain/trips/tripForm';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { FigureField } from '../../ui/fields/FigureField';
import { TextField } from '../../ui/fields/TextField';
import { saveTrip } from '../../workflows/trips/saveTrip';
import { BusinessField } from '../businesses/BusinessField';
import { DateField } from '../editors/DateField';
import { EditorLoader, EditorScreen } from '../editors/EditorScreen';
import { useEditor } from '../editors/useEditor';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';
import { optionalTextParam, useRouteParams } from '../shell/useRouteParams';
import { useRateTable, useTripEditorQuery } from './queries';

const paramsSchema = z.object({ id: optionalTextParam });

export function TripEditorScreen(): ReactNode {
  const { id } = useRouteParams(paramsSchema);
  return <EditorLoader query={useTripEditorQuery(id)}>{(data) => <TripEditor {...data} />}</EditorLoader>;
}

function TripEditor({ trip, defaultBusinessId }: { trip: Trip | null; defaultBusinessId: string }): ReactNode {
  const services = useServices();
  const rateTable = useRateTable();
  const initialFields = trip ?? { ...TRIP_DEFAULTS, businessId: defaultBusinessId, date: services.clock.getToday() };
  const editor = useEditor({
    schema: tripFormSchema,
    defaultValues: { ...initialFields, distanceTenths: trip ? formatMiles(trip.distanceTenths) : '' },
    recordId: trip?.id,
    draft: { href: trip ? `/trip?id=${trip.id}` : '/trip', title: 'trip' },
    getBusinessIds: ({ businessId }) => [businessId, trip?.businessId ?? businessId],
  });
  const { recordId: id, closeEditor } = editor;
  const { control, handleSubmit } = editor.form;
  const [date, milesText] = useWatch({ control, name: ['date', 'distanceTenths'] });
  const distance = parseMiles(milesText);
  const confirmWithUndo = useConfirmWithUndo();
  const saveMutation = useMutation({
    mutationFn: (form: z.output<typeof tripFormSchema>) => saveTrip(services, { ...initialFields, ...form, id }),
    onSuccess(result) {
      confirmWithUndo(result);
      closeEditor();
    },
    meta: { errorTitle: 'Couldn’t save this trip' },
  });

  return (
    <EditorScreen
      editor={editor}
      title={trip ? 'Trip' : 'New trip'}
      isSaving={saveMutation.isPending}
      onSave={handleSubmit((form) => saveMutation.mutate(form))}
    >
      <FigureField control={control} name="distanceTenths" label="Miles" autoFocus={trip === null} />
      <ListSection>
        <DateField control={control} name="date" label="Date" />
        <TextField control={control} name="startLabel" label="From" placeholder="Optional" />
        <TextField control={control} name="endLabel" label="To" placeholder="Destination" />
        <TextField control={control} name="purpose" label="Purpose" placeholder="Why you drove" />
        <BusinessField control={control} name="businessId" />
      </ListSection>
      {date !== null && distance.isValid && (
        <ListSection>
          <ListRow
            title="Value"
            value={formatTripValue(computeTripValueCents(rateTable, { date, distanceTenths: distance.value }))}
          />
        </ListSection>
      )}
    </EditorScreen>
  );
}
