import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { getYear } from '../../domain/dates/calendarDate';
import { formatDistance } from '../../domain/mileage/miles';
import { buildVehicleYearHref } from '../../domain/reports/hrefs';
import { groupThousands } from '../../domain/text/formatting';
import { computeDrivenMiles } from '../../domain/vehicles/odometer';
import { DEFAULT_VEHICLE } from '../../domain/vehicles/vehicle';
import { getVehicleYearFormValues, vehicleYearFormSchema } from '../../domain/vehicles/vehicleForms';
import { METHOD_NAMES } from '../../domain/vehicles/vehicleYear';
import { Banner } from '../../ui/Banner';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { OptionField } from '../../ui/fields/OptionField';
import { TextField } from '../../ui/fields/TextField';
import type { VehicleYearDetails } from '../../workflows/vehicles/loadVehicles';
import { saveVehicleYear } from '../../workflows/vehicles/saveVehicle';
import { EditorLoader, EditorScreen } from '../editors/EditorScreen';
import { useEditor } from '../editors/useEditor';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';
import { optionalTextParam, optionalYearParam, useRouteParams } from '../shell/useRouteParams';
import { useToday } from '../shell/useToday';
import { YesNoField } from './YesNoField';
import { useVehicleYearQuery } from './queries';

const paramsSchema = z.object({ vehicleId: optionalTextParam, year: optionalYearParam });

const METHOD_OPTIONS = [
  {
    value: 'standard',
    label: METHOD_NAMES.standard,
    subtitle: 'Business miles times the IRS rate, which covers fuel, repairs and insurance',
  },
  {
    value: 'actual',
    label: METHOD_NAMES.actual,
    subtitle: 'The business share of what the vehicle cost you. Needs both odometer readings',
  },
];

const PART_IV_QUESTIONS = [
  { name: 'isAvailableOffDuty', label: 'Was it available for personal use during off-duty hours?' },
  { name: 'hasOtherPersonalVehicle', label: 'Do you or your spouse have another vehicle for personal use?' },
  { name: 'hasEvidence', label: 'Do you have evidence to support your deduction?' },
  { name: 'isEvidenceWritten', label: 'If so, is the evidence written?' },
] as const;

export function VehicleYearScreen(): ReactNode {
  const today = useToday();
  const { vehicleId = DEFAULT_VEHICLE.id, year = getYear(today) } = useRouteParams(paramsSchema);
  return (
    <EditorLoader key={`${vehicleId}/${year}`} query={useVehicleYearQuery(vehicleId, year)}>
      {(details) => <VehicleYearEditor {...details} />}
    </EditorLoader>
  );
}

function VehicleYearEditor({ vehicle, vehicleYear, loggedDistanceTenths }: VehicleYearDetails): ReactNode {
  const services = useServices();
  const confirmWithUndo = useConfirmWithUndo();
  const editor = useEditor({
    schema: vehicleYearFormSchema,
    defaultValues: getVehicleYearFormValues(vehicleYear),
    recordId: vehicleYear.id,
    draft: { href: buildVehicleYearHref({ vehicleId: vehicle.id, year: vehicleYear.year }), title: 'vehicle details' },
  });
  const { control, handleSubmit } = editor.form;
  const [startText, endText] = useWatch({ control, name: ['startOdometerMiles', 'endOdometerMiles'] });
  const drivenMiles = computeDrivenMiles(startText, endText);
  const saveMutation = useMutation({
    mutationFn: (form: z.output<typeof vehicleYearFormSchema>) =>
      saveVehicleYear(services, { ...vehicleYear, ...form }),
    onSuccess(result) {
      confirmWithUndo(result);
      editor.closeEditor();
    },
    meta: { errorTitle: 'Couldn’t save these details' },
  });

  return (
    <EditorScreen
      editor={editor}
      title={`${vehicleYear.year} · ${vehicle.name}`}
      isSaving={saveMutation.isPending}
      onSave={handleSubmit((form) => saveMutation.mutate(form))}
    >
      <ListSection title="Odometer" footer="Your tax return asks for all the miles of the year, personal ones too.">
        <TextField
          control={control}
          name="startOdometerMiles"
          label="Year start"
          placeholder="Miles on Jan 1"
          inputMode="numeric"
        />
        <TextField
          control={control}
          name="endOdometerMiles"
          label="Year end"
          placeholder="Miles on Dec 31"
          inputMode="numeric"
        />
        {drivenMiles !== null && <ListRow title="Driven in all" value={`${groupThousands(drivenMiles)} mi`} />}
      </ListSection>
      {drivenMiles !== null && drivenMiles < Math.floor(loggedDistanceTenths / 10) && (
        <Banner
          tone="warning"
          message={`Your trips add up to ${formatDistance(loggedDistanceTenths)}, which is more than the odometer shows. Check the readings.`}
        />
      )}
      <ListSection
        title="Deduction"
        footer="To use the standard rate, choose it in a car’s first business year, or for the whole of a lease."
      >
        <OptionField control={control} name="method" label="Method" options={METHOD_OPTIONS} />
      </ListSection>
      <ListSection title="Schedule C, Part IV" footer="Your answers go to your accountant with the mileage log.">
        {PART_IV_QUESTIONS.map((question) => (
          <YesNoField key={question.name} control={control} {...question} />
        ))}
      </ListSection>
    </EditorScreen>
  );
}
