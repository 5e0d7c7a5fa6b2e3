import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { ENTITY_TYPES } from '../../domain/businesses/business';
import { getYear } from '../../domain/dates/calendarDate';
import { formatFiscalYear } from '../../domain/dates/periods';
import { formatCents } from '../../domain/money/amounts';
import { businessYearFormSchema, getBusinessYearFormValues } from '../../domain/reports/businessYearForm';
import { getBusinessYearId } from '../../domain/reports/reportRecords';
import { formatLimit } from '../../domain/tax/exclusions';
import { getTaxLimits } from '../../domain/tax/limits';
import { formatCount, joinCaption } from '../../domain/text/formatting';
import { ListSection } from '../../ui/ListSection';
import { OptionField } from '../../ui/fields/OptionField';
import { TextField } from '../../ui/fields/TextField';
import { DECIMAL_KEYBOARD_TYPE } from '../../ui/fields/decimalKeyboard';
import { saveRecord } from '../../workflows/records/saveRecord';
import type { LoadedBusinessYear } from '../../workflows/reports/loadBusinessYear';
import { EditorLoader, EditorScreen } from '../editors/EditorScreen';
import { useEditor } from '../editors/useEditor';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';
import { optionalTextParam, optionalYearParam, useRouteParams } from '../shell/useRouteParams';
import { useBusinessYearQuery } from './queries';

const paramsSchema = z.object({ businessId: optionalTextParam, year: optionalYearParam });

const MONTH_COUNT_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
  label: index === 0 ? 'All year' : formatCount(12 - index, 'month'),
  value: 12 - index,
}));

export function BusinessYearScreen(): ReactNode {
  const { clock } = useServices();
  const { businessId = '', year = getYear(clock.getToday()) } = useRouteParams(paramsSchema);
  return (
    <EditorLoader key={getBusinessYearId(businessId, year)} query={useBusinessYearQuery(businessId, year)}>
      {(loaded) => <BusinessYearEditor {...loaded} />}
    </EditorLoader>
  );
}

function describeHomeOfficeRule(year: number): string {
  const { homeOfficeCentsPerSquareFoot, homeOfficeMaxSquareFeet } = getTaxLimits(year);
  return `Space in your home that you use regularly, and only, for this business. The estimate counts ${formatLimit(homeOfficeCentsPerSquareFoot)} a square foot, up to ${homeOfficeMaxSquareFeet} square feet and no more than the year’s profit.`;
}

function BusinessYearEditor({ business, year, record, previousClosingInventoryCents }: LoadedBusinessYear): ReactNode {
  const services = useServices();
  const confirmWithUndo = useConfirmWithUndo();
  const title = joinCaption(business.name, formatFiscalYear(year, business.fiscalStartMonth));
  const editor = useEditor({
    schema: businessYearFormSchema,
    defaultValues: getBusinessYearFormValues(record),
    recordId: getBusinessYearId(business.id, year),
    getBusinessIds: () => [business.id],
  });
  const { control, handleSubmit } = editor.form;
  const saveMutation = useMutation({
    mutationFn: (form: z.output<typeof businessYearFormSchema>) =>
      saveRecord(services, 'business_year', { id: editor.recordId, businessId: business.id, year, ...form }),
    onSuccess(changes) {
      editor.closeEditor();
      confirmWithUndo({ message: `Saved to ${title}`, changes });
    },
    meta: { errorTitle: 'Couldn’t save these figures' },
  });

  return (
    <EditorScreen
      editor={editor}
      title={title}
      isSaving={saveMutation.isPending}
      onSave={handleSubmit((form) => saveMutation.mutate(form))}
    >
      <ListSection
        title="Inventory"
        footer="What the goods and materials on hand cost you. Leave both empty if you keep no stock."
      >
        <TextField
          control={control}
          name="openingInventoryCents"
          label="Start of year"
          prefix="$"
          placeholder={previousClosingInventoryCents === null ? 'Optional' : formatCents(previousClosingInventoryCents)}
          keyboardType={DECIMAL_KEYBOARD_TYPE}
        />
        <TextField
          control={control}
          name="closingInventoryCents"
          label="End of year"
          prefix="$"
          placeholder="Optional"
          keyboardType={DECIMAL_KEYBOARD_TYPE}
        />
      </ListSection>
      {ENTITY_TYPES[business.entityType].filesScheduleC && (
        <ListSection title="Home office" footer={describeHomeOfficeRule(year)}>
          <TextField
            control={control}
            name="homeOfficeSquareFeet"
            label="Square feet"
            placeholder="Optional"
            inputMode="numeric"
          />
          <OptionField control={control} name="homeOfficeMonthCount" label="Used for" options={MONTH_COUNT_OPTIONS} />
        </ListSection>
      )}
    </EditorScreen>
  );
}
