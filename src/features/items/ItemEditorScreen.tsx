import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { getDefaultCategoryId } from '../../domain/categories/categoryCatalog';
import { type Item, ITEM_KIND_NAMES, type ItemKind, itemKindSchema } from '../../domain/items/item';
import {
  buildItemFields,
  createItemFormValues,
  getItemFormValues,
  type ItemFormOutput,
  itemFormSchema,
  type ItemFormValues,
} from '../../domain/items/itemForm';
import { Banner } from '../../ui/Banner';
import { Chip, ChipRow } from '../../ui/Chip';
import { ListSection } from '../../ui/ListSection';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { FigureField } from '../../ui/fields/FigureField';
import { TextField } from '../../ui/fields/TextField';
import { saveItem } from '../../workflows/items/saveItem';
import { ReceiptPreview } from '../attachments/ReceiptPreview';
import { BusinessField } from '../businesses/BusinessField';
import { useCaptureMutation } from '../capture/useCaptureMutation';
import { CategoryField } from '../categories/CategoryField';
import { DateField } from '../editors/DateField';
import { EditorLoader, EditorScreen } from '../editors/EditorScreen';
import { useCloseEditor } from '../editors/useCloseEditor';
import { useRecordId } from '../editors/useRecordId';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';
import { optionalTextParam, useRouteParams } from '../shell/useRouteParams';
import { useEditorAttachmentsQuery, useItemEditorQuery } from './queries';
import { useProposals } from './useProposals';

const paramsSchema = z.object({
  id: optionalTextParam,
  captureId: optionalTextParam,
  kind: itemKindSchema.catch('expense'),
});

const KIND_OPTIONS = itemKindSchema.options.map((value) => ({ label: ITEM_KIND_NAMES[value], value }));

export function ItemEditorScreen(): ReactNode {
  const { clock } = useServices();
  const { id, captureId, kind } = useRouteParams(paramsSchema);
  // A scanned receipt is often months old, so its date stays empty unless OCR reads one.
  const newValues = { kind, date: captureId ? null : clock.getToday(), captureIds: captureId ? [captureId] : [] };
  return (
    <EditorLoader query={useItemEditorQuery(id)}>
      {({ item, defaultBusinessId }) => (
        <ItemEditor
          item={item}
          defaultValues={
            item ? getItemFormValues(item) : createItemFormValues({ ...newValues, businessId: defaultBusinessId })
          }
        />
      )}
    </EditorLoader>
  );
}

function ItemEditor({ item, defaultValues }: { item: Item | null; defaultValues: ItemFormValues }): ReactNode {
  const services = useServices();
  const id = useRecordId(item?.id);
  const form = useForm({ defaultValues, mode: 'onTouched', resolver: zodResolver(itemFormSchema) });
  const { control, formState, handleSubmit, setValue } = form;
  const [kind, date, businessId, captureIds] = useWatch({
    control,
    name: ['kind', 'date', 'businessId', 'captureIds'],
  });
  const { isReading, isUnreadable, isProposed, markTouched } = useProposals(form, item ? undefined : captureIds[0]);
  const attachments = useEditorAttachmentsQuery(id, captureIds).data ?? [];
  const closeEditor = useCloseEditor(formState.isDirty);
  const confirmWithUndo = useConfirmWithUndo();
  const captureMutation = useCaptureMutation((captureId) =>
    setValue('captureIds', [...captureIds, captureId], { shouldDirty: true }),
  );
  const saveMutation = useMutation({
    mutationFn: (output: ItemFormOutput) => saveItem(services, buildItemFields(id, item, output), output.captureIds),
    onSuccess(result) {
      confirmWithUndo(result);
      closeEditor();
    },
    meta: { errorTitle: 'Couldn’t save' },
  });

  function changeKind(newKind: ItemKind): void {
    setValue('kind', newKind, { shouldDirty: true });
    setValue('categoryId', getDefaultCategoryId(newKind), { shouldDirty: true });
  }

  return (
    <EditorScreen
      title={ITEM_KIND_NAMES[kind]}
      isSaving={saveMutation.isPending}
      onSave={handleSubmit((output) => saveMutation.mutate(output))}
    >
      <ReceiptPreview attachments={attachments} />
      {isReading && <Banner symbol="doc.viewfinder" message="Reading the receipt…" />}
      {isUnreadable && (
        <Banner tone="warning" message="Couldn't read this receipt. The picture is kept, so just type the details." />
      )}
      <SegmentedControl label="Kind" options={KIND_OPTIONS} value={kind} onChange={changeKind} />
      <FigureField
        control={control}
        name="amountCents"
        label="Amount"
        prefix="$"
        isProposed={isProposed('amountCents')}
        onTouch={() => markTouched('amountCents')}
      />
      <ListSection>
        <TextField
          control={control}
          name="merchant"
          label={kind === 'income' ? 'From' : 'Merchant'}
          placeholder="Name"
          autoCapitalize="words"
          isProposed={isProposed('merchant')}
          onFocus={() => markTouched('merchant')}
          onChangeText={() => markTouched('merchant')}
        />
        <DateField
          control={control}
          name="date"
          label="Date"
          isProposed={isProposed('date')}
          onTouch={() => markTouched('date')}
        />
        <BusinessField control={control} name="businessId" />
        <CategoryField control={control} name="categoryId" itemKind={kind} businessId={businessId} date={date} />
        <TextField control={control} name="note" label="Note" placeholder="Optional" multiline />
      </ListSection>
      <ChipRow>
        <Chip label="Scan receipt" symbol="doc.viewfinder" onPress={() => captureMutation.mutate('camera')} />
        <Chip label="Choose photo" symbol="photo" onPress={() => captureMutation.mutate('photos')} />
      </ChipRow>
    </EditorScreen>
  );
}
