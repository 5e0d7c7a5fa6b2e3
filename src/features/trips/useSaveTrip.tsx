import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { formatDate } from '../../domain/dates/calendarDate';
import { formatDistance } from '../../domain/mileage/miles';
import { joinCaption } from '../../domain/text/formatting';
import { getTripHref, getTripTitle, type Trip } from '../../domain/trips/trip';
import type { TripFormOutput, TripFormValues } from '../../domain/trips/tripForm';
import type { TripEditorData } from '../../workflows/trips/loadTripEditor';
import { findDuplicateTrips, saveTrip } from '../../workflows/trips/saveTrip';
import { DuplicateWarning } from '../duplicates/DuplicateWarning';
import { useDismissWarning } from '../duplicates/useDismissWarning';
import type { Editor } from '../editors/useEditor';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';

/** `duplicateWarning` replaces the Save button until the owner answers it or edits the form. */
type TripSaving = { isSaving: boolean; submitForm(): void; duplicateWarning: ReactNode };

type Submission = { output: TripFormOutput; allowsDuplicate: boolean };

export function useSaveTrip(
  { form, recordId, closeEditor }: Editor<TripFormValues, TripFormOutput>,
  trip: TripEditorData['trip'],
): TripSaving {
  const services = useServices();
  const confirmWithUndo = useConfirmWithUndo();

  /** Returns the duplicates that prevented the save. */
  async function saveUnlessDuplicate({
    output: { extraDates, ...values },
    allowsDuplicate,
  }: Submission): Promise<Trip[]> {
    const fields = { ...trip, ...values, id: recordId, status: 'saved' as const };
    const foundDuplicates = allowsDuplicate ? [] : await findDuplicateTrips(services, fields, extraDates);
    if (foundDuplicates.length === 0) {
      confirmWithUndo(await saveTrip(services, fields, extraDates));
      closeEditor();
    }
    return foundDuplicates;
  }
  const {
    mutate,
    reset,
    data: duplicates = [],
    isPending,
  } = useMutation({
    mutationFn: saveUnlessDuplicate,
    onSuccess: () => Keyboard.dismiss(),
    meta: { errorTitle: 'Couldn’t save this trip' },
  });
  const [duplicate] = duplicates;

  useDismissWarning(form, duplicate !== undefined, reset);

  function submitForm(allowsDuplicate: boolean): void {
    void form.handleSubmit((output) => mutate({ output, allowsDuplicate }))();
  }

  return {
    isSaving: isPending,
    submitForm: () => submitForm(false),
    duplicateWarning: duplicate && (
      <DuplicateWarning
        title={duplicates.length === 1 ? 'Possible duplicate' : `${duplicates.length} possible duplicates`}
        caption={joinCaption(
          getTripTitle(duplicate),
          formatDistance(duplicate.distanceTenths),
          ...new Set(duplicates.map(({ date }) => formatDate(date))),
        )}
        onOpenExisting={() => router.push(getTripHref(duplicate.id))}
        onSaveAnyway={() => submitForm(true)}
      />
    ),
  };
}
