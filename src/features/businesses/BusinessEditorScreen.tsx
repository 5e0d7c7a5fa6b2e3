import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { type Business, ENTITY_TYPES } from '../../domain/businesses/business';
import { businessFormSchema, getBusinessFormValues } from '../../domain/businesses/businessForm';
import { MONTH_NAMES } from '../../domain/dates/calendarDate';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListSection } from '../../ui/ListSection';
import { OptionField } from '../../ui/fields/OptionField';
import { SwitchField } from '../../ui/fields/SwitchField';
import { TextField } from '../../ui/fields/TextField';
import { saveBusiness } from '../../workflows/businesses/saveBusiness';
import { DeleteButton } from '../editors/DeleteButton';
import { EditorLoader, EditorScreen } from '../editors/EditorScreen';
import { useRecordQuery } from '../editors/queries';
import { useEditor } from '../editors/useEditor';
import { useServices } from '../shell/servicesContext';
import { optionalTextParam, useRouteParams } from '../shell/useRouteParams';

const paramsSchema = z.object({ id: optionalTextParam });

const RETENTION_WARNING =
  'The IRS expects tax records to be kept for at least three years after you file. All of this business’s records and receipts go to Recently Deleted, and are erased after 30 days.';

const ENTITY_TYPE_OPTIONS = Object.entries(ENTITY_TYPES).map(([value, { name }]) => ({ label: name, value }));
const MONTH_OPTIONS = MONTH_NAMES.map((name, index) => ({ label: `Starts in ${name}`, value: index + 1 }));

const FISCAL_YEAR_WARNING =
  'Almost every small business files January to December, whenever it opened. Choose another month only if your tax return does. It regroups past years too, so check their inventory.';

export function BusinessEditorScreen(): ReactNode {
  const { id } = useRouteParams(paramsSchema);
  return (
    <EditorLoader query={useRecordQuery('business', id)}>
      {(business) => <BusinessEditor business={business} />}
    </EditorLoader>
  );
}

function BusinessEditor({ business }: { business: Business | null }): ReactNode {
  const services = useServices();
  const [hasDetails, setHasDetails] = useState(business !== null);
  // This editor keeps no draft, because a draft would store a full tax ID.
  const editor = useEditor({
    schema: businessFormSchema,
    defaultValues: getBusinessFormValues(business),
    recordId: business?.id,
    getBusinessIds: () => (business ? [business.id] : []),
  });
  const { recordId: id, closeEditor } = editor;
  const { control, handleSubmit } = editor.form;
  const isCalendarYear = useWatch({ control, name: 'fiscalStartMonth' }) === 1;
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
      editor={editor}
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
          isWrapping
          autoCapitalize="words"
          autoFocus={business === null}
        />
      </ListSection>
      {hasDetails ? (
        <ListSection title="For your accountant" footer="Only the last four digits of the tax ID are stored.">
          <OptionField control={control} name="entityType" label="Type" options={ENTITY_TYPE_OPTIONS} />
          <OptionField control={control} name="fiscalStartMonth" label="Tax year" options={MONTH_OPTIONS} />
          <TextField
            control={control}
            name="ownerName"
            label="Owner"
            placeholder="Optional"
            autoCapitalize="words"
            textContentType="name"
          />
          <TextField control={control} name="lineOfBusiness" label="Line of work" placeholder="Optional" isWrapping />
          <TextField control={control} name="taxIdLastFour" label="Tax ID" placeholder="Optional" inputMode="numeric" />
        </ListSection>
      ) : (
        <Button variant="plain" label="Add details" onPress={() => setHasDetails(true)} />
      )}
      {!isCalendarYear && <Banner tone="warning" message={FISCAL_YEAR_WARNING} />}
      {hasDetails && (
        <ListSection footer="Hides this business until you use Face ID or your passcode. It locks again when you leave the app.">
          <SwitchField control={control} name="isLocked" label="Lock with Face ID" />
        </ListSection>
      )}
      {business && (
        <DeleteButton
          label="Delete business"
          recordType="business"
          id={id}
          warning={RETENTION_WARNING}
          onDeleted={closeEditor}
        />
      )}
    </EditorScreen>
  );
}
