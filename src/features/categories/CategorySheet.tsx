import { type ReactNode, useState } from 'react';
import type { Category } from '../../domain/categories/category';
import { type CategoryGroup, groupCategories } from '../../domain/categories/groupCategories';
import { normalizeText } from '../../domain/text/normalization';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { describeCategoryLine } from './describeCategoryLine';
import { useCategoryCatalog, useFrequentCategoryIdsQuery } from './queries';

type CategorySheetProps = {
  kind: Category['kind'];
  /** The year whose Schedule C lines are shown. Null shows none, for a business that files another form. */
  taxYear: number | null;
  categoryId?: string;
  onChange(categoryId: string): void;
  onClose(): void;
};

const FREQUENT_CATEGORY_COUNT = 6;

function groupFrequentFirst(categories: Category[], frequentIds: string[]): CategoryGroup[] {
  const frequent = frequentIds
    .flatMap((id) => categories.filter((category) => category.id === id))
    .slice(0, FREQUENT_CATEGORY_COUNT);
  const otherGroups = groupCategories(categories.filter((category) => !frequent.includes(category)));
  return frequent.length > 0 ? [{ title: 'Most used', categories: frequent }, ...otherGroups] : otherGroups;
}

export function CategorySheet({ kind, taxYear, categoryId, onChange, onClose }: CategorySheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const frequentIds = useFrequentCategoryIdsQuery().data ?? [];

  function describeCategory(category: Category): string {
    return [category.examples, taxYear !== null && describeCategoryLine(category, taxYear)].filter(Boolean).join('\n');
  }
  const categories = [...useCategoryCatalog().values()]
    .filter((category) => category.kind === kind && !category.isArchived)
    .filter((category) =>
      normalizeText(`${category.name} ${describeCategory(category)}`).includes(normalizeText(searchText)),
    );

  return (
    <Sheet title="Category" onClose={onClose}>
      <SearchField label="Search categories" text={searchText} onChangeText={setSearchText} />
      {groupFrequentFirst(categories, frequentIds).map((group) => (
        <ListSection key={group.title} title={group.title}>
          {group.categories.map((category) => (
            <ListRow
              key={category.id}
              symbol={category.symbol}
              title={category.name}
              subtitle={describeCategory(category)}
              isChecked={category.id === categoryId}
              onPress={() => {
                onClose();
                onChange(category.id);
              }}
            />
          ))}
        </ListSection>
      ))}
      {categories.length === 0 && (
        <EmptyState
          symbol="magnifyingglass"
          title="No category matches"
          message="Try another word, or add your own in Settings."
        />
      )}
    </Sheet>
  );
}
