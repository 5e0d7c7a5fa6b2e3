import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  buildCategoryRecord,
  type CategoryFormOutput,
  categoryFormSchema,
  type EditedCategory,
  getCategoryFormValues,
  getLinePercent,
  hasEditablePercent,
  listAllowedLineIds,
} from '../../domain/categories/categoryForm';
import { getYear } from '../../domain/dates/calendarDate';
import { formatLine } from '../../domain/tax/scheduleC';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { OptionField } from '../../ui/fields/OptionField';
import { SwitchField } from '../../ui/fields/SwitchField';
import { TextField } from '../../ui/fields/TextField';
import { saveRecord } from '../../workflows/records/saveRecord';
import { EditorLoader, EditorScreen } from '../editors/EditorScreen';
import { useEditor } from '../editors/useEditor';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';
import { optionalTextParam, useRouteParams } from '../shell/useRouteParams';
import { useEditedCategoryQuery } from './queries';

const paramsSchema = z.object({ id: optionalTextParam });

export function CategoryEditorScreen(): ReactNode {
  const { id } = useRouteParams(paramsSchema);
  return (
    <EditorLoader query={useEditedCategoryQuery(id)}>{(edited) => <CategoryEditor edited={edited} />}</EditorLoader>
  );
}

function CategoryEditor({ edited }: { edited: EditedCategory }): ReactNode {
  const { category } = edited;
  const services = useServices();
  const currentYear = getYear(services.clock.getToday());
  const editor = useEditor({
    schema: categoryFormSchema,
    defaultValues: getCategoryFormValues(category, currentYear),
    recordId: category?.id,
  });
  const { control, handleSubmit, setValue } = editor.form;
  const lineId = useWatch({ control, name: 'lineId' });
  const lineOptions = listAllowedLineIds(category).map((value) => ({ label: formatLine(value, currentYear), value }));
  const confirmWithUndo = useConfirmWithUndo();
  const saveMutation = useMutation({
    mutationFn: (form: CategoryFormOutput) =>
      saveRecord(services, 'category', buildCategoryRecord(editor.recordId, edited, form, currentYear)),
    onSuccess(changes) {
      confirmWithUndo({ message: 'Category saved', changes });
      editor.closeEditor();
    },
    meta: { errorTitle: 'Couldn’t save this category' },
  });

  return (
    <EditorScreen
      editor={editor}
      title={category ? 'Category' : 'New category'}
      isSaving={saveMutation.isPending}
      onSave={handleSubmit((form) => saveMutation.mutate(form))}
    >
      <ListSection>
        <TextField control={control} name="name" label="Name" autoFocus={category === null} />
        {lineOptions.length > 1 ? (
          <OptionField
            control={control}
            name="lineId"
            label="Schedule C"
            options={lineOptions}
            onChange={(newLineId) => {
              if (category === null) setValue('percent', String(getLinePercent(newLineId, currentYear)));
            }}
          />
        ) : (
          <ListRow title={formatLine(lineId, currentYear)} titleColor="textSecondary" />
        )}
      </ListSection>
      {hasEditablePercent(category, lineId) && (
        <ListSection title="Deductible" footer={category ? 'Earlier years keep the percent that they had.' : undefined}>
          <TextField control={control} name="percent" label="Percent" inputMode="numeric" />
          {category && <TextField control={control} name="fromYear" label="From year" inputMode="numeric" />}
        </ListSection>
      )}
      {category && (
        <ListSection footer="An archived category stays on its records, and is no longer offered.">
          <SwitchField control={control} name="isArchived" label="Archived" />
        </ListSection>
      )}
    </EditorScreen>
  );
}
