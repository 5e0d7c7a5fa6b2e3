import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { CARD_CORNERS, SPACING } from './theme';
import { useColors } from './uiContext';

const SEPARATOR_HEIGHT = 1;

/** Every row draws this along its top edge. Its group clips the first one, so a row needs no index. */
export function RowSeparator(): ReactNode {
  return <View style={[styles.separator, { backgroundColor: useColors().surfaceRaised }]} />;
}

export function SectionHeader({ title, detail }: { title: string; detail?: ReactNode }): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.headerTitle}>
        {title}
      </Text>
      {detail}
    </View>
  );
}

type ListSectionProps = { title?: string; detail?: ReactNode; footer?: string; children: ReactNode };

/** A grouped inset list. */
export function ListSection({ title, detail, footer, children }: ListSectionProps): ReactNode {
  return (
    <View>
      {title !== undefined && <SectionHeader title={title} detail={detail} />}
      <GroupedCell isFirst isLast>
        {children}
      </GroupedCell>
      {footer !== undefined && (
        <Text variant="caption" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

type GroupedCellProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** Gives one cell of a virtualized list the look of its position in a `ListSection`. */
export function GroupedCell({ isFirst, isLast, children }: GroupedCellProps): ReactNode {
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
        { backgroundColor: useColors().surface },
      ]}
    >
      <View style={isFirst && styles.separatorClip}>{children}</View>
    </View>
  );
}

const { borderRadius, borderCurve } = CARD_CORNERS;

const styles = StyleSheet.create({
  separator: { height: SEPARATOR_HEIGHT, marginLeft: SPACING.md },
  separatorClip: { marginTop: -SEPARATOR_HEIGHT },
  header: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  headerTitle: { flexShrink: 1 },
  footer: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  cell: { borderCurve, overflow: 'hidden' },
  firstCell: { borderTopLeftRadius: borderRadius, borderTopRightRadius: borderRadius },
  lastCell: { borderBottomLeftRadius: borderRadius, borderBottomRightRadius: borderRadius },
});
