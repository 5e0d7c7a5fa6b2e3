import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { getDefaultCategoryId } from '../../domain/categories/categoryCatalog';
import { getItemBusinessIds, type Item, ITEM_KIND_NAMES, itemKindSchema } from '../../domain/items/item';
import { getFormBusinessIds, itemFormSchema, type ItemFormValues } from '../../domain/items/itemForm';
import { joinCaption } from '../../domain/text/formatting';
import type { WriteLinkedRecords } from '../../workflows/items/saveItem';
import { AttachmentChips } from '../attachments/AttachmentChips';
import { ReceiptPreview } from '../attachments/ReceiptPreview';
import { useCaptureMutation } from '../capture/useCaptureMutation';
import { EditorScreen } from '../editors/EditorScreen';
import { useEditor } from '../editors/useEditor';
import { VoiceMemoSection } from '../voiceMemos/VoiceMemoSection';
import { ItemExtraFields } from './ItemExtraFields';
import { ItemMainFields } from './ItemMainFields';
import { LinkedPurchaseField } from './LinkedPurchaseField';
import { ReceiptNotices } from './ReceiptNotices';
import { SavedItemSections } from './SavedItemSections';
import { ProposalContext, useProposedFields } from './proposedFields';
import { useFilingSuggestions, useSuggestedBusinessName } from './useFilingSuggestions';
import { useReceiptProposals, useReceiptReading } from './useReceiptReading';
import { useSaveItem } from './useSaveItem';

/** What a caller may change about the editor's frame. */
export type ItemEditorFrame = {
  title?: string;
  saveLabel?: string;
  headerRight?: ReactNode;
  /** Called instead of going back once the item is saved. */
  onDone?(): void;
};

type ItemEditorProps = ItemEditorFrame & {
  /** The saved item that is edited. */
  item?: Item;
  /** The derived id of a new item. */
  newItemId?: string;
  defaultValues: ItemFormValues;
  /** The fields that the opening screen has decided. No proposal replaces their values. */
  presetNames?: (keyof ItemFormValues)[];
  /** The fields whose default values the app has suggested. They are highlighted until touched. */
  proposedNames?: (keyof ItemFormValues)[];
  /** The route that reopens this editor. Without it, no draft is kept. */
  draftHref?: string;
  writeLinkedRecords?: WriteLinkedRecords;
};

const FIELD_NAMES = itemFormSchema.keyof().options;

/** A draft does not record which values the owner touched, so only its blank fields are open to proposals. */
function listDraftFixedNames({ kind, amountCents, merchant, date, categoryId }: ItemFormValues): typeof FIELD_NAMES {
  const isBlankByName: Partial<Record<keyof ItemFormValues, boolean>> = {
    kind: kind === 'expense' && amountCents === '',
    amountCents: amountCents === '',
    merchant: merchant === '',
    date: date === null,
    categoryId: categoryId === getDefaultCategoryId('expense'),
  };
  return FIELD_NAMES.filter((name) => !isBlankByName[name]);
}

/** The editor of an expense, income or refund. Render it beneath an `EditorLoader`. */
export function ItemEditor({
  item,
  newItemId,
  defaultValues,
  presetNames = [],
  proposedNames,
  draftHref,
  writeLinkedRecords,
  saveLabel = 'Save',
  onDone,
  ...frame
}: ItemEditorProps): ReactNode {
  const editor = useEditor({
    schema: itemFormSchema,
    defaultValues,
    recordId: item?.id ?? newItemId,
    draft: draftHref ? { href: draftHref, title: defaultValues.kind } : undefined,
    getBusinessIds: (values) => [...getFormBusinessIds(values), ...(item ? getItemBusinessIds(item) : [])],
  });
  const { form, recordId, closeEditor } = editor;
  const [kind, captureIds] = useWatch({ control: form.control, name: ['kind', 'captureIds'] });

  // A form that opens with an amount already holds the owner's values, and gets no proposals.
  const isFilled = defaultValues.amountCents !== '';
  const draftFixedNames = editor.isDraftRestored ? listDraftFixedNames(form.getValues()) : [];
  const proposedFields = useProposedFields(
    form,
    isFilled ? FIELD_NAMES : [...presetNames, ...draftFixedNames],
    proposedNames,
  );
  const reading = useReceiptReading({ itemId: recordId, captureIds });
  useReceiptProposals(form, proposedFields, reading.receipt);
  useFilingSuggestions(form, proposedFields, reading.receipt);
  // The keyboard can cover the business field, but never the Save button.
  const suggestedBusinessName = useSuggestedBusinessName(form, proposedFields);
  const { isSaving, submitForm, duplicateWarning } = useSaveItem(editor, {
    isNewItem: !item,
    writeLinkedRecords,
    onDone,
  });

  function addCapture(captureId: string): void {
    form.setValue('captureIds', [...form.getValues('captureIds'), captureId], { shouldDirty: true });
  }
  const captureMutation = useCaptureMutation(addCapture, { isForOneItem: true });

  return (
    <FormProvider {...form}>
      <ProposalContext value={{ ...proposedFields, receipt: reading.receipt }}>
        <EditorScreen
          editor={editor}
          title={ITEM_KIND_NAMES[kind]}
          saveLabel={joinCaption(saveLabel, suggestedBusinessName)}
          // A receipt that is still being stored would miss the save and stay in the Inbox.
          isSaving={isSaving || captureMutation.isPending}
          onSave={submitForm}
          footer={duplicateWarning}
          {...frame}
        >
          <ReceiptPreview itemId={recordId} captureIds={captureIds} />
          <ReceiptNotices {...reading} />
          <ItemMainFields
            kinds={itemKindSchema.options}
            dateLabel="Date"
            isKindLast={defaultValues.captureIds.length > 0 && !reading.receipt?.isReturn}
            shouldFocusAmount={!isFilled && !editor.isDraftRestored && captureIds.length === 0}
          >
            <LinkedPurchaseField refundId={recordId} />
          </ItemMainFields>
          <VoiceMemoSection itemId={recordId} captureIds={captureIds} />
          <ItemExtraFields>
            <AttachmentChips captureMutation={captureMutation} onMemoStored={addCapture} />
          </ItemExtraFields>
          {item && <SavedItemSections item={item} onDeleted={closeEditor} />}
        </EditorScreen>
      </ProposalContext>
    </FormProvider>
  );
}
