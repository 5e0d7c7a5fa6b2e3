import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from './ListRow';

/** A row that opens the screen at `href`. */
export function LinkRow({ href, ...rowProps }: Omit<ListRowProps, 'onPress'> & { href: Href }): ReactNode {
  return <ListRow {...rowProps} hasChevron onPress={() => router.push(href)} />;
}
