import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { getItemBusinessIds, type Item, ITEM_KIND_NAMES, itemKindSchema } from '../../domain/items/item';
import { getFormBusinessIds, itemFormSchema, type ItemFormValues } from '../../domain/items/itemForm';
import { joinCaption } from '../../domain/text/formatting';
import type { WriteLinkedRecords } from '../../workflows/items/saveItem';
import { AttachmentChips } from '../attachments/AttachmentChips';
import { ReceiptPreview } from '../attachments/ReceiptPreview';
import { EditorScreen } from '../editors/EditorScreen';
import { useEditor } from '../editors/useEditor';
import { VoiceMemoSection } from '../voiceMemos/VoiceMemoSection';
import { ItemExtraFields } from './ItemExtraFields';
import { ItemMainFields } from './ItemMainFields';
import { LinkedPurchaseField } from './LinkedPurchaseField';
import { ReceiptNotices } from './ReceiptNotices';
import { SavedItemSections } from './SavedItemSections';
import { ProposalContext, useProposedFields } from './proposedFields';
import { useFilingSuggestions, useReceiptReading, useSuggestedBusinessName } from './useProposals';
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
  /** The route that reopens this editor. Without it, no draft is kept. */
  draftHref?: string;
  writeLinkedRecords?: WriteLinkedRecords;
};

const FIELD_NAMES = itemFormSchema.keyof().options;

/** The editor of an expense, income or refund. Render it beneath an `EditorLoader`. */
export function ItemEditor({
  item,
  newItemId,
  defaultValues,
  presetNames = [],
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

  // A form that opens with an amount or a draft already holds the owner's values, and gets no proposals.
  const isFilled = defaultValues.amountCents !== '' || editor.isDraftRestored;
  const proposedFields = useProposedFields(form, isFilled ? FIELD_NAMES : presetNames);
  const reading = useReceiptReading(form, proposedFields);
  useFilingSuggestions(form, proposedFields, reading.receipt?.cardLastFour ?? null);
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

  return (
    <FormProvider {...form}>
      <ProposalContext value={{ ...proposedFields, receipt: reading.receipt }}>
        <EditorScreen
          editor={editor}
          title={ITEM_KIND_NAMES[kind]}
          saveLabel={joinCaption(saveLabel, suggestedBusinessName)}
          isSaving={isSaving}
          onSave={submitForm}
          footer={duplicateWarning}
          {...frame}
        >
          <ReceiptPreview itemId={recordId} captureIds={captureIds} />
          <ReceiptNotices {...reading} />
          <ItemMainFields
            kinds={itemKindSchema.options}
            dateLabel="Date"
            shouldFocusAmount={!isFilled && captureIds.length === 0}
          >
            <LinkedPurchaseField refundId={recordId} />
          </ItemMainFields>
          <VoiceMemoSection itemId={recordId} captureIds={captureIds} />
          <ItemExtraFields>
            <AttachmentChips onCapture={addCapture} />
          </ItemExtraFields>
          {item && <SavedItemSections item={item} onDeleted={closeEditor} />}
        </EditorScreen>
      </ProposalContext>
    </FormProvider>
  );
}
