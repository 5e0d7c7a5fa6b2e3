import { type ReactNode, useEffect, useState } from 'react';
import { SearchField } from '../../ui/SearchField';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DELAY_MS = 60;

/** Holds the typed text itself, so that a keystroke renders only the field. Pass a stable `onSearch`. */
export function RecordSearchField({ onSearch }: { onSearch(searchText: string): void }): ReactNode {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  useEffect(() => onSearch(searchText), [onSearch, searchText]);
  return <SearchField label="Search records" text={text} onChangeText={setText} />;
}
