import { SegmentedControl as NativeSegmentedControl } from '@expo/ui/community/segmented-control';
import DateTimePicker from '@react-native-community/datetimepicker';
import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { FullWindowOverlay } from 'react-native-screens';
import type { Controls, DatePickerProps, SegmentedControlProps, SymbolProps } from '../services/controls';

// The picker runs in UTC, so that a calendar date never passes through the phone's time zone.
function DatePicker({ date, onChange, accentColor }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      timeZoneName="UTC"
      accentColor={accentColor}
      value={new Date(`${date}T12:00:00Z`)}
      onValueChange={(_event, pickedDate) => onChange(pickedDate.toISOString().slice(0, 10))}
    />
  );
}

function SegmentedControl({ accessibilityLabel, labels, selectedIndex, onChange }: SegmentedControlProps): ReactNode {
  return (
    <NativeSegmentedControl
      accessibilityLabel={accessibilityLabel}
      values={labels}
      selectedIndex={selectedIndex}
      onChange={(event) => onChange(event.nativeEvent.selectedSegmentIndex)}
    />
  );
}

function SystemSymbol({ name, size, color }: SymbolProps): ReactNode {
  return <SymbolView name={name} size={size} tintColor={color} accessibilityElementsHidden />;
}

export const controls: Controls = { DatePicker, SegmentedControl, SystemSymbol, WindowOverlay: FullWindowOverlay };
