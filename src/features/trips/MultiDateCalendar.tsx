import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  addToDate,
  type CalendarDate,
  formatDate,
  getMonth,
  getMonthName,
  getYear,
} from '../../domain/dates/calendarDate';
import { listMonthWeeks } from '../../domain/trips/monthWeeks';
import { IconButton } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import { useColors } from '../../ui/uiContext';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.4;

type MultiDateCalendarProps = {
  initialDate: CalendarDate;
  maxDate: CalendarDate;
  selectedDates: CalendarDate[];
  onToggle(date: CalendarDate): void;
};

/** A month grid with multiple selection, which the system date picker's React Native binding does not offer. */
export function MultiDateCalendar({
  initialDate,
  maxDate,
  selectedDates,
  onToggle,
}: MultiDateCalendarProps): ReactNode {
  const { accent } = useColors();
  const [visibleDate, setVisibleDate] = useState(initialDate);
  const year = getYear(visibleDate);
  const month = getMonth(visibleDate);

  function renderDay(date: CalendarDate | null, weekdayIndex: number): ReactNode {
    if (date === null) return <View key={weekdayIndex} style={styles.cell} />;
    const isSelected = selectedDates.includes(date);
    return (
      <Touchable
        key={date}
        role="checkbox"
        aria-label={`${WEEKDAY_NAMES[weekdayIndex]}, ${formatDate(date)}`}
        aria-checked={isSelected}
        disabled={date > maxDate && !isSelected}
        onPress={() => onToggle(date)}
        style={[styles.cell, isSelected && { backgroundColor: accent }]}
      >
        <Text
          variant={isSelected ? 'heading' : 'body'}
          color={isSelected ? 'onAccent' : 'textPrimary'}
          isNumeric
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          symbol="chevron.left"
          label="Previous month"
          onPress={() => setVisibleDate(addToDate(visibleDate, { months: -1 }))}
        />
        <Text role="heading" variant="heading" isCentered style={styles.title}>
          {getMonthName(month)} {year}
        </Text>
        <IconButton
          symbol="chevron.right"
          label="Next month"
          onPress={() => setVisibleDate(addToDate(visibleDate, { months: 1 }))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_NAMES.map((name) => (
          <Text key={name} variant="caption" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.cell}>
            {name}
          </Text>
        ))}
      </View>
      {listMonthWeeks(year, month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin fits seven 44-point cells on a 320-point screen.
  calendar: { gap: SPACING.xs, marginHorizontal: -SPACING.md },
  row: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-evenly', paddingHorizontal: SPACING.xs },
  title: { flex: 1 },
  cell: { borderRadius: MIN_TARGET_SIZE / 2, justifyContent: 'center', width: MIN_TARGET_SIZE },
});
