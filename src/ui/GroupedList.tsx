import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupedCell } from './ListSection';
import { SPACING } from './theme';
import { useColors } from './uiContext';

type GroupedListProps<Row> = {
  rows: readonly Row[];
  getRowKey(row: Row): string;
  /** Consecutive rows with the same key form one section. Pass a stable function. */
  getSectionKey?(row: Row): string;
  /** Renders the sticky header above `firstRow`'s section. */
  renderSectionHeader?(firstRow: Row): ReactNode;
  renderRow(row: Row): ReactNode;
  header?: ReactElement;
  emptyState?: ReactElement;
  onEndReached?(): void;
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: string;
};

type Cell<Row> = { type: 'header'; row: Row } | { type: 'row'; row: Row; isFirst: boolean; isLast: boolean };

function buildCells<Row>(rows: readonly Row[], getSectionKey?: (row: Row) => string): Cell<Row>[] {
  const sectionKeys = rows.map((row) => getSectionKey?.(row) ?? '');
  return rows.flatMap((row, index): Cell<Row>[] => {
    const isFirst = sectionKeys[index] !== sectionKeys[index - 1];
    const rowCell: Cell<Row> = { type: 'row', row, isFirst, isLast: sectionKeys[index] !== sectionKeys[index + 1] };
    return isFirst && getSectionKey ? [{ type: 'header', row }, rowCell] : [rowCell];
  });
}

/** A virtualized grouped inset list, for any list that grows with the owner's records. */
export function GroupedList<Row>(props: GroupedListProps<Row>): ReactNode {
  const { rows, getRowKey, getSectionKey, renderSectionHeader, renderRow, scrollResetKey } = props;
  const backgroundColor = useColors().background;
  const cells = useMemo(() => buildCells(rows, getSectionKey), [rows, getSectionKey]);
  const listRef = useRef<FlashListRef<Cell<Row>>>(null);
  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  function renderCell({ item: cell }: { item: Cell<Row> }): ReactElement {
    if (cell.type === 'header') {
      return <View style={[styles.inset, { backgroundColor }]}>{renderSectionHeader?.(cell.row)}</View>;
    }
    return (
      <View style={[styles.inset, cell.isLast && styles.sectionEnd]}>
        <GroupedCell isFirst={cell.isFirst} isLast={cell.isLast}>
          {renderRow(cell.row)}
        </GroupedCell>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={cells}
      renderItem={renderCell}
      keyExtractor={(cell) => `${cell.type}/${getRowKey(cell.row)}`}
      getItemType={(cell) => cell.type}
      stickyHeaderIndices={cells.flatMap((cell, index) => (cell.type === 'header' ? [index] : []))}
      // By default FlashList anchors the visible rows, which would hide a record that was just added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={rows.length === 0 && styles.emptyContent}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={props.onEndReached}
      ListHeaderComponent={props.header && <View style={styles.header}>{props.header}</View>}
      ListEmptyComponent={props.emptyState}
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.md },
  emptyContent: { flexGrow: 1 },
  sectionEnd: { paddingBottom: SPACING.md },
  header: { gap: SPACING.md, padding: SPACING.md, paddingTop: SPACING.sm },
});
