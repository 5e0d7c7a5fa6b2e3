import { type ReactNode, useMemo, useState } from 'react';
import type { Category } from '../../../domain/categories/category';
import { getCategory } from '../../../domain/categories/categoryCatalog';
import {
  buildImportedItem,
  type CategoryGroup,
  type ExportedItem,
  proposeCategoryIds,
} from '../../../domain/imports/appExports/itemImport';
import { PickerRow } from '../../../ui/fields/PickerRow';
import { loadItemImportStatus } from '../../../workflows/imports/importAppExport';
import { CategorySheet } from '../../categories/CategorySheet';
import { useCategoryCatalog } from '../../categories/queries';
import { useServices } from '../../shell/servicesContext';
import { ImportPlanScreen } from './ImportPlanScreen';
import { useNewRows } from './useNewRows';

type CategoryMappingRowProps = {
  group: CategoryGroup;
  category: Category;
  isProposed: boolean;
  onChange(categoryId: string): void;
};

function CategoryMappingRow({ group, category, isProposed, onChange }: CategoryMappingRowProps): ReactNode {
  const { dialogs } = useServices();
  const [sheetKind, setSheetKind] = useState<Category['kind'] | null>(null);
  const isInflow = group.proposedKind !== 'expense';
  const inflowCaption = category.kind === 'income' ? 'Money in, as income' : 'Money in, as refunds';

  async function openSheet(): Promise<void> {
    if (!isInflow) return setSheetKind('expense');
    setSheetKind(
      await dialogs.showActionSheet({
        title: 'What is this money?',
        actions: [
          { label: 'Income', value: 'income' },
          { label: 'Refunds of purchases', value: 'expense' },
        ],
        cancelLabel: 'Cancel',
      }),
    );
  }

  return (
    <>
      <PickerRow
        label={group.name || 'No category'}
        valueLabel={category.name}
        caption={isInflow ? inflowCaption : undefined}
        isProposed={isProposed}
        onPress={openSheet}
      />
      {sheetKind && (
        <CategorySheet
          kind={sheetKind}
          taxYear={null}
          categoryId={category.id}
          onChange={onChange}
          onClose={() => setSheetKind(null)}
        />
      )}
    </>
  );
}

export function ItemImportStep({ rows, onBack }: { rows: ExportedItem[]; onBack(): void }): ReactNode {
  const services = useServices();
  const catalog = useCategoryCatalog();
  const selection = useNewRows(rows, (onProgress) => loadItemImportStatus(services, rows, onProgress));
  const { newRows, businessId } = selection;
  const [chosenCategoryIds, setChosenCategoryIds] = useState(new Map<string, string>());

  const categoryIds = useMemo(
    () => new Map([...proposeCategoryIds(rows, catalog), ...chosenCategoryIds]),
    [rows, catalog, chosenCategoryIds],
  );
  const plan = useMemo(() => {
    const items = newRows.map((row) => buildImportedItem(row, { businessId, categoryIds, catalog }));
    return { vehicles: [], trips: [], items };
  }, [newRows, businessId, categoryIds, catalog]);

  const mappingRows = [...new Set(newRows.map(({ group }) => group))].map((group) => ({
    id: group.key,
    sectionTitle: 'Categories',
    control: (
      <CategoryMappingRow
        group={group}
        category={getCategory(catalog, categoryIds.get(group.key) ?? '')}
        isProposed={!chosenCategoryIds.has(group.key)}
        onChange={(categoryId) => setChosenCategoryIds(new Map(chosenCategoryIds).set(group.key, categoryId))}
      />
    ),
  }));
  return <ImportPlanScreen {...{ selection, mappingRows, plan, onBack }} hasChanges={chosenCategoryIds.size > 0} />;
}
