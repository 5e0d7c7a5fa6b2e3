import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { type CalendarDate, calendarDateSchema } from '../../domain/dates/calendarDate';
import { rateFormSchema } from '../../domain/mileage/rateForm';
import { BUNDLED_RATES, formatRate, type MileageRate } from '../../domain/mileage/rates';
import { Button } from '../../ui/Button';
import { ListSection } from '../../ui/ListSection';
import { FigureField } from '../../ui/fields/FigureField';
import type { UndoableResult } from '../../workflows/records/undoChanges';
import { resetMileageRate, saveMileageRate } from '../../workflows/settings/mileageRates';
import { DateField } from '../editors/DateField';
import { EditorLoader, EditorScreen } from '../editors/EditorScreen';
import { useEditor } from '../editors/useEditor';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';
import { useRouteParams } from '../shell/useRouteParams';
import { IrsRatesRow } from './IrsRatesRow';
import { useOwnerRatesQuery } from './queries';

const paramsSchema = z.object({ date: calendarDateSchema.nullable().catch(null) });

export function MileageRateEditorScreen(): ReactNode {
  const { date } = useRouteParams(paramsSchema);
  return (
    <EditorLoader query={useOwnerRatesQuery()}>
      {(ownerRates) => <RateEditor date={date} ownerRates={ownerRates} />}
    </EditorLoader>
  );
}

function RateEditor({ date, ownerRates }: { date: CalendarDate | null; ownerRates: MileageRate[] }): ReactNode {
  const services = useServices();
  const ownerRate = ownerRates.find(({ effectiveFrom }) => effectiveFrom === date);
  const bundledRate = BUNDLED_RATES.find(({ effectiveFrom }) => effectiveFrom === date);
  const rate = ownerRate ?? bundledRate;
  const editor = useEditor({
    schema: rateFormSchema,
    defaultValues: { effectiveFrom: date, millsPerMile: rate ? String(rate.millsPerMile / 10) : '' },
    recordId: undefined,
  });
  const { control, handleSubmit } = editor.form;
  const confirmWithUndo = useConfirmWithUndo();
  const { mutate, isPending } = useMutation({
    mutationFn: (runWorkflow: () => Promise<UndoableResult>) => runWorkflow(),
    onSuccess(result) {
      confirmWithUndo(result);
      editor.closeEditor();
    },
    meta: { errorTitle: 'Couldn’t change this rate' },
  });

  return (
    <EditorScreen
      editor={editor}
      title="Mileage rate"
      isSaving={isPending}
      onSave={handleSubmit((form) => mutate(() => saveMileageRate(services, form, ownerRate?.effectiveFrom)))}
    >
      <FigureField control={control} name="millsPerMile" label="Cents per mile" autoFocus={!rate} />
      <ListSection>
        <DateField control={control} name="effectiveFrom" label="From" />
        <IrsRatesRow />
      </ListSection>
      {ownerRate && (
        <Button
          variant="destructive"
          label={bundledRate ? `Reset to ${formatRate(bundledRate.millsPerMile)}` : 'Remove rate'}
          onPress={() => mutate(() => resetMileageRate(services, ownerRate.effectiveFrom))}
        />
      )}
    </EditorScreen>
  );
}
