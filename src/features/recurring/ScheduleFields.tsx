import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { type CalendarDate, formatDate } from '../../domain/dates/calendarDate';
import {
  findNextDueDate,
  listOpenDueDates,
  listSourceSettlements,
  type Schedule,
} from '../../domain/recurring/dueDates';
import { FREQUENCY_NAMES, frequencySchema, MAX_REMINDER_DAYS_BEFORE } from '../../domain/recurring/recurringTemplate';
import { REMINDER_HOUR } from '../../domain/recurring/reminders';
import type { TemplateFormOutput, TemplateFormValues } from '../../domain/recurring/templateForm';
import { formatCount } from '../../domain/text/formatting';
import { ListSection } from '../../ui/ListSection';
import { OptionField } from '../../ui/fields/OptionField';
import type { TemplateEditorData } from '../../workflows/recurring/loadTemplateEditor';
import { DateField } from '../editors/DateField';
import { useToday } from '../shell/useToday';
import { PermissionBanner, useRequestPermission } from './notificationPermission';

type ScheduleFieldsProps = Pick<TemplateEditorData, 'settlements' | 'sourceItem'>;

const FREQUENCY_OPTIONS = frequencySchema.options.map((value) => ({ label: FREQUENCY_NAMES[value], value }));

const REMINDER_OPTIONS = [
  { label: 'None', value: null },
  ...Array.from({ length: MAX_REMINDER_DAYS_BEFORE + 1 }, (_, dayCount) => ({
    label: dayCount === 0 ? 'On the due date' : `${formatCount(dayCount, 'day')} before`,
    value: dayCount,
  })),
];

/** Says what saving `schedule` would make due, so that an edit of a date or the frequency holds no surprise. */
function describeSchedule(schedule: Schedule, props: ScheduleFieldsProps, today: CalendarDate): string {
  const settlements = [...props.settlements, ...listSourceSettlements(schedule, props.sourceItem)];
  const nextDueDate = findNextDueDate(schedule, settlements, today);
  const overdueCount = listOpenDueDates(schedule, settlements, { endDate: today }).filter(
    (date) => date < today,
  ).length;
  const nextSentence = nextDueDate ? `Next due ${formatDate(nextDueDate)}.` : 'No more due dates.';
  if (overdueCount === 0) return nextSentence;
  return `${nextSentence} ${formatCount(overdueCount, 'earlier date')} to record or skip.`;
}

/** The frequency, end date and reminder of a template. It needs a `FormProvider`. */
export function ScheduleFields(props: ScheduleFieldsProps): ReactNode {
  const today = useToday();
  const requestPermission = useRequestPermission();
  const { control } = useFormContext<TemplateFormValues, unknown, TemplateFormOutput>();
  const [startDate, frequency, endDate, reminderDaysBefore] = useWatch({
    control,
    name: ['date', 'frequency', 'endDate', 'reminderDaysBefore'],
  });
  const hasReminder = reminderDaysBefore !== null;
  const scheduleText = startDate ? describeSchedule({ startDate, frequency, endDate }, props, today) : '';
  return (
    <>
      <ListSection footer={hasReminder ? `${scheduleText} Reminders come at ${REMINDER_HOUR}:00 AM.` : scheduleText}>
        <OptionField control={control} name="frequency" label="Repeats" options={FREQUENCY_OPTIONS} />
        <DateField control={control} name="endDate" label="End date" isOptional />
        <OptionField
          control={control}
          name="reminderDaysBefore"
          label="Reminder"
          options={REMINDER_OPTIONS}
          onChange={(dayCount) => dayCount !== null && requestPermission()}
        />
      </ListSection>
      {hasReminder && <PermissionBanner />}
    </>
  );
}
