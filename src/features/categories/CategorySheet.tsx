import { type ReactNode, useState } from 'react';
import type { Category } from '../../domain/categories/category';
import { formatLine } from '../../domain/tax/scheduleC';
import { normalizeText } from '../../domain/text/normalization';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { useCategoryCatalog } from './queries';

type CategorySheetProps = {
  kind: Category['kind'];
  /** The year whose Schedule C lines are shown. Null shows none, for a business that files another form. */
  taxYear: number | null;
  categoryId?: string;
  onChange(categoryId: string): void;
  onClose(): void;
};

export function CategorySheet({ kind, taxYear, categoryId, onChange, onClose }: CategorySheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const categories = [...useCategoryCatalog().values()]
    .filter((category) => category.kind === kind && !category.isArchived)
    .filter(({ name, examples }) => normalizeText(`${name} ${examples}`).includes(normalizeText(searchText)));

  return (
    <Sheet title="Category" onClose={onClose}>
      <SearchField label="Search categories" text={searchText} onChangeText={setSearchText} />
      <ListSection>
        {categories.map((category) => (
          <ListRow
            key={category.id}
            symbol={category.symbol}
            title={category.name}
            subtitle={taxYear === null ? category.examples : formatLine(category.lineId, taxYear)}
            isChecked={category.id === categoryId}
            onPress={() => {
              onClose();
              onChange(category.id);
            }}
          />
        ))}
      </ListSection>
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
