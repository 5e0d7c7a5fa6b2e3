import { z } from 'zod';
import { createLimitedTextSchema, MAX_NAME_LENGTH } from '../records/recordMetadata';
import { createTextFieldSchema, type ParseResult } from '../text/parseResult';
import { type Business, businessSchema, entityTypeSchema } from './business';

const TAX_ID_MASK = '•••••';

function parseTaxIdLastFour(text: string): ParseResult<string | null> {
  const digits = text.replace(/[•\s-]/g, '');
  if (digits === '') return { isValid: true, value: null };
  if (/^(\d{4}|\d{9})$/.test(digits)) return { isValid: true, value: digits.slice(-4) };
  return { isValid: false, message: 'Enter the last four digits of your EIN or SSN.' };
}

export const businessFormSchema = z.object({
  name: createLimitedTextSchema(MAX_NAME_LENGTH).min(1, 'Enter the name of your business.'),
  entityType: entityTypeSchema,
  fiscalStartMonth: businessSchema.shape.fiscalStartMonth,
  ownerName: createLimitedTextSchema(MAX_NAME_LENGTH),
  lineOfBusiness: createLimitedTextSchema(MAX_NAME_LENGTH),
  taxIdLastFour: createTextFieldSchema(parseTaxIdLastFour),
  isLocked: z.boolean(),
});
type BusinessFormValues = z.input<typeof businessFormSchema>;

export function getBusinessFormValues(business: Business | null): BusinessFormValues {
  return {
    name: business?.name ?? '',
    entityType: business?.entityType ?? 'soleProprietor',
    fiscalStartMonth: business?.fiscalStartMonth ?? 1,
    ownerName: business?.ownerName ?? '',
    lineOfBusiness: business?.lineOfBusiness ?? '',
    taxIdLastFour: business?.taxIdLastFour ? TAX_ID_MASK + business.taxIdLastFour : '',
    isLocked: business?.isLocked ?? false,
  };
}
