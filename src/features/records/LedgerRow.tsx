import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getCategory } from '../../domain/categories/categoryCatalog';
import { formatDate, formatMonthDay } from '../../domain/dates/calendarDate';
import { formatItemAmount } from '../../domain/items/formatItemAmount';
import { getItemTitle } from '../../domain/items/item';
import type { LedgerEntry } from '../../domain/items/ledger';
import { joinCaption } from '../../domain/text/formatting';
import { ListRow } from '../../ui/ListRow';
import { Thumbnail } from '../../ui/Thumbnail';
import { getStoredFileUri } from '../../workflows/files/storedFiles';
import { useCategoryCatalog } from '../categories/queries';
import { useServices } from '../shell/servicesContext';

type LedgerRowProps = {
  entry: LedgerEntry;
  /** For a list whose headers do not name the year. */
  hasYear?: boolean;
  isChecked?: boolean;
  /** Opens the item by default. */
  onPress?(): void;
  onLongPress?(): void;
};

export function LedgerRow({ entry, hasYear, isChecked, onPress, onLongPress }: LedgerRowProps): ReactNode {
  const { fileStorage } = useServices();
  const category = getCategory(useCategoryCatalog(), entry.categoryId);
  const date = hasYear ? formatDate(entry.date) : formatMonthDay(entry.date);
  return (
    <ListRow
      leading={
        <Thumbnail
          uri={entry.thumbnailPath && getStoredFileUri(fileStorage, entry.thumbnailPath)}
          symbol={category.symbol}
        />
      }
      title={getItemTitle(entry)}
      subtitle={joinCaption(
        date,
        entry.kind === 'refund' && 'Refund',
        entry.allocationCount > 1 && 'Split',
        category.name,
      )}
      value={formatItemAmount(entry)}
      valueColor={entry.kind === 'income' ? 'income' : 'textPrimary'}
      isChecked={isChecked}
      isMultiSelect
      onPress={onPress ?? (() => router.push({ pathname: '/item', params: { id: entry.itemId } }))}
      onLongPress={onLongPress}
    />
  );
}
