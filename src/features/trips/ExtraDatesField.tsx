import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { type CalendarDate, formatMonthDay } from '../../domain/dates/calendarDate';
import { formatCount } from '../../domain/text/formatting';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { PickerRow } from '../../ui/fields/PickerRow';
import { useToday } from '../shell/useToday';
import { MultiDateCalendar } from './MultiDateCalendar';
import { setFormValues, type TripForm } from './tripFormState';

/** Chooses the other dates on which a new trip is logged. */
export function ExtraDatesField({ form }: { form: TripForm }): ReactNode {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const [mainDate, storedDates] = useWatch({ control: form.control, name: ['date', 'extraDates'] });
  const extraDates = storedDates.filter((date) => date !== mainDate);
  const selectedDates = mainDate === null ? extraDates : [mainDate, ...extraDates];
  const tripCountText = formatCount(selectedDates.length, 'trip');

  function toggleDate(toggledDate: CalendarDate): void {
    const dates = selectedDates.includes(toggledDate)
      ? selectedDates.filter((date) => date !== toggledDate)
      : [...selectedDates, toggledDate];
    setFormValues(form, { date: dates[0] ?? null, extraDates: dates.slice(1).sort() });
  }

  return (
    <>
      <PickerRow
        label="Also on"
        valueLabel={extraDates.map(formatMonthDay).join(', ') || null}
        placeholder="No other days"
        caption={extraDates.length > 0 ? `${tripCountText} in all` : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Days you made this trip" closeLabel="Done" onClose={() => setIsOpen(false)}>
          <MultiDateCalendar
            initialDate={mainDate ?? today}
            maxDate={today}
            selectedDates={selectedDates}
            onToggle={toggleDate}
          />
          <Text variant="secondary" isCentered>
            {tripCountText} will be saved.
          </Text>
        </Sheet>
      )}
    </>
  );
}
