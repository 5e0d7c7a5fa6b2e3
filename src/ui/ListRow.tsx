import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SymbolName } from '../services/controls';
import { Icon } from './Icon';
import { RowSeparator } from './ListSection';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { type ColorName, SPACING } from './theme';

export type ListRowProps = {
  title: string;
  subtitle?: string;
  /** A short figure or word at the right. It is never truncated. */
  value?: string;
  titleColor?: ColorName;
  valueColor?: ColorName;
  symbol?: SymbolName;
  symbolColor?: ColorName;
  leading?: ReactNode;
  /** A separate control at the right, which VoiceOver reaches by itself. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** When set, the row is a checkbox. */
  isChecked?: boolean;
  /** Shows an empty circle while unchecked, in a list where several rows can be checked. */
  isMultiSelect?: boolean;
  onPress?(): void;
  onLongPress?(): void;
};

// Above this Dynamic Type scale, the value moves beneath the title.
const STACKED_FONT_SCALE = 1.4;

export function useIsStackedLayout(): boolean {
  return useWindowDimensions().fontScale > STACKED_FONT_SCALE;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, value, symbol, isChecked, onPress, onLongPress } = props;
  const isStacked = useIsStackedLayout();
  const accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', ');

  // A row of plain text leads nowhere that could show the rest.
  const showsAllLines = isStacked || (!onPress && value === undefined);
  const titleLineCount = props.leading ? 2 : 3;
  const content = (
    <>
      {symbol ? <Icon name={symbol} color={props.symbolColor ?? props.titleColor} /> : props.leading}
      <View style={styles.titles}>
        <View style={!isStacked && styles.titleLine}>
          <Text
            color={props.titleColor}
            numberOfLines={showsAllLines ? undefined : titleLineCount}
            style={!isStacked && styles.title}
          >
            {title}
          </Text>
          {value !== undefined && (
            <Text
              variant={props.valueColor === 'textSecondary' ? 'secondary' : 'body'}
              color={props.valueColor}
              isNumeric
              style={!isStacked && styles.value}
            >
              {value}
            </Text>
          )}
        </View>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={showsAllLines ? undefined : 6}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {isChecked && <Icon name="checkmark" size={18} />}
      {props.isMultiSelect && isChecked === false && <Icon name="circle" size={18} color="outline" />}
      {props.hasChevron && <Icon name="chevron.right" size={14} color="outline" />}
    </>
  );

  return (
    <View>
      <RowSeparator />
      <View style={styles.row}>
        {onPress ? (
          <Touchable
            role={isChecked === undefined ? 'button' : 'checkbox'}
            aria-label={accessibilityLabel}
            aria-checked={isChecked}
            onPress={onPress}
            onLongPress={onLongPress}
            style={styles.content}
          >
            {content}
          </Touchable>
        ) : (
          <View accessible aria-label={accessibilityLabel} style={styles.content}>
            {content}
          </View>
        )}
        {props.trailing ? <View style={styles.trailing}>{props.trailing}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  titles: { flex: 1, gap: 2 },
  titleLine: { alignItems: 'baseline', columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
  title: { flex: 1, minWidth: '45%' },
  // A value that wraps beneath the title stays at the right.
  value: { marginLeft: 'auto' },
  trailing: { alignItems: 'center', flexDirection: 'row', paddingRight: SPACING.sm },
});
