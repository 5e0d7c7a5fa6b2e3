import { z } from 'zod';
import { dateFieldSchema } from '../dates/calendarDate';
import { parseMiles } from '../mileage/miles';
import { createLimitedTextSchema, MAX_LINE_LENGTH } from '../records/recordMetadata';
import { createTextFieldSchema } from '../text/parseResult';

export const tripFormSchema = z.object({
  businessId: z.string().min(1, 'Choose a business.'),
  date: dateFieldSchema,
  distanceTenths: createTextFieldSchema(parseMiles),
  startLabel: createLimitedTextSchema(MAX_LINE_LENGTH),
  endLabel: createLimitedTextSchema(MAX_LINE_LENGTH),
  purpose: createLimitedTextSchema(MAX_LINE_LENGTH),
});
