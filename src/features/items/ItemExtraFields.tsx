import { type ReactNode, use, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { getDefaultCategoryId, getPersonalCategoryId } from '../../domain/categories/categoryCatalog';
import { Chip, ChipGroup } from '../../ui/Chip';
import { ListSection } from '../../ui/ListSection';
import { TextField } from '../../ui/fields/TextField';
import { useBusinessScopeQuery } from '../businesses/queries';
import { ContactChip, LinkedContactsSection } from '../contacts/ContactsField';
import { useServices } from '../shell/servicesContext';
import { SplitSection } from './SplitSection';
import { ProposalContext, useItemForm } from './proposedFields';

function SplitChip(): ReactNode {
  const { dialogs } = useServices();
  const { getValues, setValue } = useItemForm();
  const { markTouched } = use(ProposalContext);
  const businesses = useBusinessScopeQuery().data?.visibleBusinesses ?? [];

  async function startSplit(): Promise<void> {
    const { kind, businessId, categoryId } = getValues();
    const secondPart = await dialogs.showActionSheet({
      title: 'Split with',
      actions: [
        ...businesses
          .filter(({ id }) => id !== businessId)
          .map(({ id, name }) => ({ label: name, value: { businessId: id, categoryId } })),
        { label: 'Another category', value: { businessId, categoryId: getDefaultCategoryId(kind) } },
        { label: 'Personal', value: { businessId, categoryId: getPersonalCategoryId(kind) } },
      ],
      cancelLabel: 'Cancel',
    });
    if (secondPart === null) return;
    markTouched('businessId');
    setValue('splitBusinessId', secondPart.businessId);
    setValue('splitCategoryId', secondPart.categoryId);
    setValue('splitEventId', null);
    setValue('isSplit', true, { shouldDirty: true });
  }
  return <Chip label="Split" symbol="arrow.triangle.branch" onPress={startSplit} />;
}

/** The split, the note and the contacts, each one tap away. `children` are further chips. It needs a `FormProvider`. */
export function ItemExtraFields({ children }: { children?: ReactNode }): ReactNode {
  const { control } = useItemForm();
  const {
    field: { value: contactIds, onChange: setContactIds },
  } = useController({ control, name: 'contactIds' });
  const [isSplit, linkedPurchaseId] = useWatch({ control, name: ['isSplit', 'linkedPurchaseId'] });
  const hasNoteText = useWatch({ control, name: 'note', compute: (note) => note !== '' });
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const isNoteShown = isNoteOpen || hasNoteText;
  return (
    <>
      {isSplit && <SplitSection />}
      {isNoteShown && (
        <ListSection>
          <TextField
            control={control}
            name="note"
            label="Note"
            multiline
            autoFocus={isNoteOpen}
            onChangeText={() => setIsNoteOpen(true)}
          />
        </ListSection>
      )}
      <LinkedContactsSection contactIds={contactIds} onChange={setContactIds} />
      <ChipGroup>
        {!isNoteShown && (
          <Chip label="Note" accessibilityLabel="Add note" symbol="note.text" onPress={() => setIsNoteOpen(true)} />
        )}
        {!isSplit && linkedPurchaseId === null && <SplitChip />}
        {children}
        <ContactChip contactIds={contactIds} onChange={setContactIds} />
      </ChipGroup>
    </>
  );
}
