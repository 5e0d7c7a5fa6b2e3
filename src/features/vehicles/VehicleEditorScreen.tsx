import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';
import type { VehicleFields } from '../../domain/vehicles/vehicle';
import { vehicleFormSchema } from '../../domain/vehicles/vehicleForms';
import { ListSection } from '../../ui/ListSection';
import { SwitchField } from '../../ui/fields/SwitchField';
import { TextField } from '../../ui/fields/TextField';
import { saveVehicle } from '../../workflows/vehicles/saveVehicle';
import { DateField } from '../editors/DateField';
import { EditorLoader, EditorScreen } from '../editors/EditorScreen';
import { useEditor } from '../editors/useEditor';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';
import { optionalTextParam, useRouteParams } from '../shell/useRouteParams';
import { useVehicleQuery } from './queries';
import { getVehicleHref } from './vehicleHrefs';

const paramsSchema = z.object({ id: optionalTextParam });

export function VehicleEditorScreen(): ReactNode {
  const { id } = useRouteParams(paramsSchema);
  return (
    <EditorLoader key={id} query={useVehicleQuery(id)}>
      {(vehicle) => <VehicleEditor vehicle={vehicle} />}
    </EditorLoader>
  );
}

function VehicleEditor({ vehicle }: { vehicle: VehicleFields | null }): ReactNode {
  const services = useServices();
  const confirmWithUndo = useConfirmWithUndo();
  const editor = useEditor({
    schema: vehicleFormSchema,
    defaultValues: vehicle ?? { name: '', inServiceDate: null, isArchived: false },
    recordId: vehicle?.id,
    draft: { href: vehicle ? getVehicleHref(vehicle.id) : '/vehicle', title: 'vehicle' },
  });
  const { control, handleSubmit } = editor.form;
  const saveMutation = useMutation({
    mutationFn: (form: z.output<typeof vehicleFormSchema>) => saveVehicle(services, { ...form, id: editor.recordId }),
    onSuccess(result) {
      confirmWithUndo(result);
      editor.closeEditor();
    },
    meta: { errorTitle: 'Couldn’t save this vehicle' },
  });

  return (
    <EditorScreen
      editor={editor}
      title={vehicle ? 'Vehicle' : 'New vehicle'}
      isSaving={saveMutation.isPending}
      onSave={handleSubmit((form) => saveMutation.mutate(form))}
    >
      <ListSection footer="In service is the day you first drove it for business. Schedule C asks for it on line 43.">
        <TextField control={control} name="name" label="Name" placeholder="Blue van" autoFocus={vehicle === null} />
        <DateField control={control} name="inServiceDate" label="In service" isOptional />
      </ListSection>
      {vehicle && (
        <ListSection footer="Archive a vehicle that you no longer drive. It stays in past trips and reports.">
          <SwitchField control={control} name="isArchived" label="Archived" />
        </ListSection>
      )}
    </EditorScreen>
  );
}
