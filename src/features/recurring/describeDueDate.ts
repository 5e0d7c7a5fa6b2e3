import { type CalendarDate, countDaysBetween, formatDate } from '../../domain/dates/calendarDate';

export function describeDueDate(dueDate: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount === 0) return 'Due today';
  if (dayCount === 1) return 'Due tomorrow';
  return `${dayCount < 0 ? 'Was due' : 'Due'} ${formatDate(dueDate)}`;
}
