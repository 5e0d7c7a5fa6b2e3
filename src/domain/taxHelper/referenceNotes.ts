import { type CalendarDate, getYear } from '../dates/calendarDate';
import { getFilingYear } from '../dates/periods';
import type { MileageRate } from '../mileage/rates';
import { getTaxLimits } from '../tax/limits';
import type { NoteDefinition } from './noteDefinition';
import { EXPENSE_NOTES } from './notes/expenseNotes';
import { FILING_NOTES } from './notes/filingNotes';
import { INCOME_NOTES } from './notes/incomeNotes';
import { MEAL_AND_TRAVEL_NOTES } from './notes/mealAndTravelNotes';
import { VEHICLE_NOTES } from './notes/vehicleNotes';

export const NOTE_DEFINITIONS = [
  ...MEAL_AND_TRAVEL_NOTES,
  ...VEHICLE_NOTES,
  ...EXPENSE_NOTES,
  ...INCOME_NOTES,
  ...FILING_NOTES,
];

/** The tax years for which the notes were checked. A note never claims a year outside them. */
const FIRST_TAX_YEAR = 2023;
const LAST_TAX_YEAR = 2026;

export type ReferenceNote = Pick<NoteDefinition, 'id' | 'title' | 'source'> & { text: string; taxYear: number };

export function buildNote(
  { id, title, source, buildText }: NoteDefinition,
  { year, today, rateTable }: { year: number; today: CalendarDate; rateTable: MileageRate[] },
): ReferenceNote {
  const taxYear = Math.min(Math.max(year, FIRST_TAX_YEAR), LAST_TAX_YEAR);
  const calendarYears = [...new Set([year, getFilingYear(today, 1), getYear(today)])];
  const text = buildText({ taxYear, calendarYears, limits: getTaxLimits(taxYear), rateTable });
  return { id, title, source, taxYear, text: text.replace(/\s+/g, ' ') };
}
