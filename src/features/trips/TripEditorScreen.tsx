import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { getTripHref } from '../../domain/trips/trip';
import { getTripFormValues, tripFormSchema } from '../../domain/trips/tripForm';
import { ListSection } from '../../ui/ListSection';
import { FigureField } from '../../ui/fields/FigureField';
import type { TripEditorData } from '../../workflows/trips/loadTripEditor';
import { DeleteButton } from '../editors/DeleteButton';
import { EditorLoader, EditorScreen } from '../editors/EditorScreen';
import { HistoryRow } from '../editors/HistoryRow';
import { useEditor } from '../editors/useEditor';
import { optionalTextParam, useRouteParams } from '../shell/useRouteParams';
import { FrequentRouteChips } from './FrequentRouteChips';
import { TripDetailFields } from './TripDetailFields';
import { MeasurementBanner, MeasurementRow, ParkingRow, TripValueLine } from './TripEditorRows';
import { useTripEditorQuery } from './queries';
import { setFormValues } from './tripFormState';
import { useSaveTrip } from './useSaveTrip';

const paramsSchema = z.object({ id: optionalTextParam });

const TITLES_BY_STATUS = { review: 'Trip review', saved: 'Trip' };

export function TripEditorScreen(): ReactNode {
  const { id } = useRouteParams(paramsSchema);
  return <TripEditorLoader key={id} tripId={id} />;
}

export function TripEditorLoader({ tripId }: { tripId: string | undefined }): ReactNode {
  return <EditorLoader query={useTripEditorQuery(tripId)}>{(data) => <TripEditor {...data} />}</EditorLoader>;
}

function TripEditor({ trip, suggestion: latestSuggestion }: TripEditorData): ReactNode {
  // The form holds the first suggestion, so that one's businesses must guard it after a relock has changed the query.
  const [suggestion] = useState(latestSuggestion);
  const isNewTrip = trip.id === undefined;
  const editor = useEditor({
    schema: tripFormSchema,
    defaultValues: getTripFormValues({ ...trip, ...suggestion.values }),
    recordId: trip.id,
    draft: { href: trip.id ? getTripHref(trip.id) : '/trip', title: 'trip' },
    getBusinessIds: ({ businessId }) =>
      isNewTrip ? [businessId] : [businessId, trip.businessId, ...suggestion.sourceBusinessIds],
  });
  const { form, recordId, closeEditor } = editor;
  const { isSaving, submitForm, duplicateWarning } = useSaveTrip(editor, trip);

  return (
    <EditorScreen
      editor={editor}
      title={isNewTrip ? 'New trip' : TITLES_BY_STATUS[trip.status]}
      isSaving={isSaving}
      onSave={submitForm}
      footer={duplicateWarning}
    >
      {isNewTrip && <FrequentRouteChips form={form} />}
      <FigureField control={form.control} name="distanceTenths" label="Miles" autoFocus={isNewTrip} />
      <TripValueLine form={form} />
      {trip.status === 'review' && <MeasurementBanner trip={trip} />}
      <TripDetailFields
        form={form}
        isNewTrip={isNewTrip}
        suggestedValues={editor.isDraftRestored ? {} : suggestion.values}
      />
      <ListSection>
        <ParkingRow form={form} />
        <MeasurementRow trip={trip} />
        {!isNewTrip && (
          <HistoryRow
            recordType="trip"
            id={recordId}
            onRestore={(version) => setFormValues(form, getTripFormValues(version))}
          />
        )}
      </ListSection>
      {!isNewTrip && <DeleteButton label="Delete trip" recordType="trip" id={recordId} onDeleted={closeEditor} />}
    </EditorScreen>
  );
}
