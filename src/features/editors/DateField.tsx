import { type ReactNode, use, useImperativeHandle, useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { addToDate, type CalendarDate, formatDate } from '../../domain/dates/calendarDate';
import { Chip, ChipRow } from '../../ui/Chip';
import { ScrollToViewContext, type ViewInstance } from '../../ui/ScreenScrollView';
import type { FieldProps } from '../../ui/fields/FieldRow';
import { PickerRow } from '../../ui/fields/PickerRow';
import type { FormBinding } from '../../ui/fields/TextField';
import { SPACING } from '../../ui/theme';
import { useColors, useControls } from '../../ui/uiContext';
import { useToday } from '../shell/useToday';

type DateFieldProps<Values extends FieldValues> = FormBinding<Values, CalendarDate | null> &
  FieldProps & { isOptional?: boolean; onTouch?(): void };

/** A row that expands to the system calendar. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  isProposed,
  isOptional,
  onTouch,
}: DateFieldProps<Values>): ReactNode {
  const { DatePicker } = useControls();
  const { accent } = useColors();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const date: CalendarDate | null = field.value;

  // react-hook-form focuses the first invalid field on Save. Without a scroll, its error could be out of view.
  const scrollToView = use(ScrollToViewContext);
  const containerView = useRef<ViewInstance>(null);
  useImperativeHandle(
    field.ref,
    () => ({
      focus() {
        Keyboard.dismiss();
        setIsOpen(true);
        if (containerView.current) scrollToView(containerView.current);
      },
    }),
    [scrollToView],
  );

  function selectAndClose(selectedDate: CalendarDate | null): void {
    field.onChange(selectedDate);
    setIsOpen(false);
  }
  return (
    <View ref={containerView}>
      <PickerRow
        label={label}
        valueLabel={date && formatDate(date)}
        placeholder={isOptional ? 'None' : 'Choose'}
        errorMessage={fieldState.error?.message}
        isProposed={isProposed}
        onPress={() => {
          onTouch?.();
          setIsOpen(!isOpen);
        }}
      />
      {isOpen && (
        <View style={styles.picker}>
          {/* The calendar reports no change when its preselected day is tapped, so today needs a button. */}
          <ChipRow>
            <Chip label="Today" onPress={() => selectAndClose(today)} />
            <Chip label="Yesterday" onPress={() => selectAndClose(addToDate(today, { days: -1 }))} />
            {isOptional && <Chip label="None" onPress={() => selectAndClose(null)} />}
          </ChipRow>
          <DatePicker date={date ?? today} onChange={field.onChange} accentColor={accent} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.md } });
