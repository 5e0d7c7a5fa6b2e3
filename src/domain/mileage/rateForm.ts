import { z } from 'zod';
import { type CalendarDate, dateFieldSchema } from '../dates/calendarDate';
import { createTextFieldSchema, type ParseResult } from '../text/parseResult';

// The lower bound catches a rate typed in dollars, such as 0.7, which would value every trip a hundred times too low.
const MIN_MILLS_PER_MILE = 100;
const MAX_MILLS_PER_MILE = 2_000;

function parseCentsPerMile(text: string): ParseResult<number> {
  const [, cents = '', tenths = ''] = /^(\d+)(?:\.(\d?)0*)?\s*¢?$/.exec(text.trim()) ?? [];
  const mills = Number(cents) * 10 + Number(tenths);
  if (mills >= MIN_MILLS_PER_MILE && mills <= MAX_MILLS_PER_MILE) return { isValid: true, value: mills };
  return { isValid: false, message: 'Enter the rate in cents, between 10 and 200, like 72.5.' };
}

export const rateFormSchema = z.object({
  effectiveFrom: dateFieldSchema,
  millsPerMile: createTextFieldSchema(parseCentsPerMile),
});

export function getRateId(effectiveFrom: CalendarDate): string {
  return `rate:${effectiveFrom}`;
}
