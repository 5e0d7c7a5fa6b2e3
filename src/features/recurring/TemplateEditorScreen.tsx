import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { getFormBusinessIds } from '../../domain/items/itemForm';
import { buildTemplateFields, type TemplateFormOutput, templateFormSchema } from '../../domain/recurring/templateForm';
import {
  loadTemplateEditor,
  type TemplateEditorData,
  type TemplateRequest,
} from '../../workflows/recurring/loadTemplateEditor';
import { saveTemplate } from '../../workflows/recurring/saveTemplate';
import { DeleteButton } from '../editors/DeleteButton';
import { EditorLoader, EditorScreen } from '../editors/EditorScreen';
import { useEditor } from '../editors/useEditor';
import { ItemExtraFields } from '../items/ItemExtraFields';
import { ItemMainFields } from '../items/ItemMainFields';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';
import { optionalTextParam, useRouteParams } from '../shell/useRouteParams';
import { DueDateSection } from './DueDateSection';
import { ScheduleFields } from './ScheduleFields';

const paramsSchema = z.object({ id: optionalTextParam, itemId: optionalTextParam });

const TEMPLATE_KINDS = ['expense', 'income'] as const;

function buildDraftHref({ template, sourceItem }: TemplateEditorData): string {
  if (template) return `/recurring-template?id=${template.id}`;
  return sourceItem ? `/recurring-template?itemId=${sourceItem.id}` : '/recurring-template';
}

function TemplateEditor({ data }: { data: TemplateEditorData }): ReactNode {
  const { template, sourceItem, settlements, defaultValues } = data;
  const services = useServices();
  const confirmWithUndo = useConfirmWithUndo();
  const editor = useEditor({
    schema: templateFormSchema,
    defaultValues,
    recordId: template?.id,
    draft: { href: buildDraftHref(data), title: 'recurring bill' },
    getBusinessIds: (values) => [...getFormBusinessIds(values), ...getFormBusinessIds(defaultValues)],
  });
  const { form, recordId, closeEditor } = editor;
  const saveMutation = useMutation({
    mutationFn: (output: TemplateFormOutput) =>
      saveTemplate(services, buildTemplateFields(recordId, output), sourceItem),
    onSuccess(result) {
      confirmWithUndo(result);
      closeEditor();
    },
    meta: { errorTitle: 'Couldn’t save this bill' },
  });

  return (
    <FormProvider {...form}>
      <EditorScreen
        editor={editor}
        title="Recurring bill"
        isSaving={saveMutation.isPending}
        onSave={form.handleSubmit((output) => saveMutation.mutate(output))}
      >
        <ItemMainFields
          kinds={TEMPLATE_KINDS}
          dateLabel="First due"
          shouldFocusAmount={defaultValues.amountCents === ''}
        />
        <ScheduleFields settlements={settlements} sourceItem={sourceItem} />
        <ItemExtraFields />
        {template && (
          <>
            <DueDateSection template={template} settlements={settlements} />
            <DeleteButton
              label="Delete bill"
              recordType="recurring_template"
              id={template.id}
              onDeleted={closeEditor}
            />
          </>
        )}
      </EditorScreen>
    </FormProvider>
  );
}

function TemplateLoader({ request }: { request: TemplateRequest }): ReactNode {
  const services = useServices();
  const query = useQuery({
    queryKey: ['templateEditor', request],
    queryFn: () => loadTemplateEditor(services, request),
  });
  return <EditorLoader query={query}>{(data) => <TemplateEditor data={data} />}</EditorLoader>;
}

export function TemplateEditorScreen(): ReactNode {
  const request = useRouteParams(paramsSchema);
  return <TemplateLoader key={JSON.stringify(request)} request={request} />;
}
