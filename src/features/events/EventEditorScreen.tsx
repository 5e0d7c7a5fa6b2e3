import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { formatFiscalYear, getFiscalYear } from '../../domain/dates/periods';
import type { BusinessEvent } from '../../domain/events/event';
import { eventFormSchema } from '../../domain/events/eventForm';
import { ListSection } from '../../ui/ListSection';
import { OptionField } from '../../ui/fields/OptionField';
import { TextField } from '../../ui/fields/TextField';
import { type BusinessScope, loadBusinessScope } from '../../workflows/businesses/businessScope';
import { loadRecord } from '../../workflows/records/loadRecord';
import { saveRecord } from '../../workflows/records/saveRecord';
import { BusinessField } from '../businesses/BusinessField';
import { useYearOptions } from '../businesses/useYearOptions';
import { EditorLoader, EditorScreen } from '../editors/EditorScreen';
import { useEditor } from '../editors/useEditor';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';
import { optionalTextParam, useRouteParams } from '../shell/useRouteParams';

const paramsSchema = z.object({ id: optionalTextParam });

export function EventEditorScreen(): ReactNode {
  const services = useServices();
  const { id } = useRouteParams(paramsSchema);
  const query = useQuery({
    queryKey: ['eventEditor', id],
    queryFn: async () => ({
      event: id ? await loadRecord(services, 'event', id) : null,
      scope: await loadBusinessScope(services),
    }),
  });
  return (
    <EditorLoader key={id} query={query}>
      {(data) => <EventEditor {...data} />}
    </EditorLoader>
  );
}

function EventEditor({ event, scope }: { event: BusinessEvent | null; scope: BusinessScope }): ReactNode {
  const services = useServices();
  const confirmWithUndo = useConfirmWithUndo();
  const currentYear = getFiscalYear(services.clock.getToday(), scope.fiscalStartMonth);
  const { name, year, businessId } = event ?? {
    name: '',
    year: currentYear,
    businessId: scope.defaultBusinessId ?? '',
  };
  const nextYear = currentYear + 1;
  const yearOptions = [
    { label: formatFiscalYear(nextYear, scope.fiscalStartMonth), value: nextYear },
    ...useYearOptions(scope, year).filter((option) => option.value !== nextYear),
  ];
  const editor = useEditor({
    schema: eventFormSchema,
    defaultValues: { name, year, businessId },
    recordId: event?.id,
    draft: { href: event ? `/event-editor?id=${event.id}` : '/event-editor', title: 'event' },
    getBusinessIds: (values) => [values.businessId],
  });
  const { control, handleSubmit } = editor.form;
  const saveMutation = useMutation({
    mutationFn: (form: z.output<typeof eventFormSchema>) =>
      saveRecord(services, 'event', { ...form, id: editor.recordId }),
    onSuccess(changes) {
      confirmWithUndo({ message: 'Event saved', changes });
      editor.closeEditor();
    },
    meta: { errorTitle: 'Couldn’t save this event' },
  });

  return (
    <EditorScreen
      editor={editor}
      title={event ? 'Edit event' : 'New event'}
      isSaving={saveMutation.isPending}
      onSave={handleSubmit((form) => saveMutation.mutate(form))}
    >
      <ListSection>
        <TextField control={control} name="name" label="Name" placeholder="Spring trade fair" autoFocus />
        <OptionField control={control} name="year" label="Year" options={yearOptions} />
        {/* The records of a saved event belong to its business, so the business is fixed. */}
        {event === null && scope.visibleBusinesses.length !== 1 && (
          <BusinessField control={control} name="businessId" />
        )}
      </ListSection>
    </EditorScreen>
  );
}
