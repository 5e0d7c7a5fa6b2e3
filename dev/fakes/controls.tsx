import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, TextInput, View } from 'react-native';
import { calendarDateSchema } from '../../src/domain/dates/calendarDate';
import type { Controls, DatePickerProps, SegmentedControlProps, SymbolProps } from '../../src/services/controls';
import { Text } from '../../src/ui/Text';
import { useColors } from '../../src/ui/uiContext';
import { MATERIAL_SYMBOLS } from './materialSymbols';

function DatePicker({ date, onChange, accentColor }: DatePickerProps): ReactNode {
  return (
    <TextInput
      aria-label="Date as YYYY-MM-DD"
      defaultValue={date}
      onChangeText={(text) => {
        if (calendarDateSchema.safeParse(text).success) onChange(text);
      }}
      style={[styles.dateInput, { color: accentColor }]}
    />
  );
}

function SegmentedControl({ accessibilityLabel, labels, selectedIndex, onChange }: SegmentedControlProps): ReactNode {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.segments, { backgroundColor: colors.surface }]}
    >
      {labels.map((label, index) => (
        <Pressable
          key={label}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => onChange(index)}
          style={[styles.segment, index === selectedIndex && { backgroundColor: colors.surfaceRaised }]}
        >
          <Text variant="secondary" color={index === selectedIndex ? 'textPrimary' : 'textSecondary'} isCentered>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

function SystemSymbol({ name, size, color }: SymbolProps): ReactNode {
  return (
    <View style={name.startsWith('chevron') && styles.chevron}>
      <SymbolView name={{ ios: name, web: MATERIAL_SYMBOLS[name] ?? 'circle' }} size={size} tintColor={color} />
    </View>
  );
}

export const fakeControls: Controls = { DatePicker, SegmentedControl, SystemSymbol, WindowOverlay: Modal };

const styles = StyleSheet.create({
  // A Material chevron fills less of its box than the SF Symbol does.
  chevron: { transform: [{ scale: 1.4 }] },
  dateInput: { fontSize: 17, minHeight: 44 },
  segments: { borderRadius: 22, flexDirection: 'row', padding: 3 },
  segment: { borderRadius: 19, flexGrow: 1, flexBasis: 0, justifyContent: 'center', minHeight: 38 },
});
