import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { type Business, ENTITY_TYPES } from '../../domain/businesses/business';
import { businessFormSchema, getBusinessFormValues } from '../../domain/businesses/businessForm';
import { MONTH_NAMES } from '../../domain/dates/calendarDate';
import { Button } from '../../ui/Button';
import { ListSection } from '../../ui/ListSection';
import { OptionField } from '../../ui/fields/OptionField';
import { TextField } from '../../ui/fields/TextField';
import { saveBusiness } from '../../workflows/businesses/saveBusiness';
import { EditorLoader, EditorScreen } from '../editors/EditorScreen';
import { useCloseEditor } from '../editors/useCloseEditor';
import { useRecordId } from '../editors/useRecordId';
import { useServices } from '../shell/servicesContext';
import { optionalTextParam, useRouteParams } from '../shell/useRouteParams';
import { useBusinessQuery } from './queries';

const paramsSchema = z.object({ id: optionalTextParam });

const ENTITY_TYPE_OPTIONS = Object.entries(ENTITY_TYPES).map(([value, { name }]) => ({ label: name, value }));
const MONTH_OPTIONS = MONTH_NAMES.map((label, index) => ({ label, value: index + 1 }));

export function BusinessEditorScreen(): ReactNode {
  const { id } = useRouteParams(paramsSchema);
  return (
    <EditorLoader query={useBusinessQuery(id)}>{(business) => <BusinessEditor business={business} />}</EditorLoader>
  );
}

function BusinessEditor({ business }: { business: Business | null }): ReactNode {
  const services = useServices();
  const id = useRecordId(business?.id);
  const [hasDetails, setHasDetails] = useState(business !== null);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: getBusinessFormValues(business),
    mode: 'onTouched',
    resolver: zodResolver(businessFormSchema),
  });
  const closeEditor = useCloseEditor(formState.isDirty);
  const saveMutation = useMutation({
    mutationFn: (form: z.output<typeof businessFormSchema>) => saveBusiness(services, { id, ...form }),
    onSuccess() {
      services.haptics.playSuccess();
      closeEditor();
    },
    meta: { errorTitle: 'Couldn’t save this business' },
  });

  return (
    <EditorScreen
      title={business ? 'Business Profile' : 'New business'}
      isSaving={saveMutation.isPending}
      onSave={handleSubmit((form) => saveMutation.mutate(form))}
    >
      <ListSection footer={hasDetails ? undefined : 'The name is all you need to start.'}>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Your business"
          autoCapitalize="words"
          autoFocus={business === null}
        />
      </ListSection>
      {hasDetails ? (
        <ListSection title="For your accountant" footer="Only the last four digits of the tax ID are stored.">
          <OptionField control={control} name="entityType" label="Type" options={ENTITY_TYPE_OPTIONS} />
          <OptionField control={control} name="fiscalStartMonth" label="Year starts" options={MONTH_OPTIONS} />
          <TextField
            control={control}
            name="ownerName"
            label="Owner"
            placeholder="Optional"
            autoCapitalize="words"
            textContentType="name"
          />
          <TextField control={control} name="lineOfBusiness" label="Line of work" placeholder="Optional" />
          <TextField control={control} name="taxIdLastFour" label="Tax ID" placeholder="Optional" inputMode="numeric" />
        </ListSection>
      ) : (
        <Button variant="plain" label="Add details" onPress={() => setHasDetails(true)} />
      )}
    </EditorScreen>
  );
}
