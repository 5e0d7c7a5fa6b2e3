import { z } from 'zod';
import { formatDecimalCents, parseAmount } from '../money/amounts';
import { createTextFieldSchema, type ParseResult } from '../text/parseResult';
import { type BusinessYear, businessYearSchema } from './reportRecords';

/** Unlike the amount of an item, inventory may be empty or zero. */
function parseInventory(text: string): ParseResult<number | null> {
  if (text.trim() === '') return { isValid: true, value: null };
  return /^\$?(0+\.?0*|\.0+)$/.test(text.trim()) ? { isValid: true, value: 0 } : parseAmount(text);
}

function parseSquareFeet(text: string): ParseResult<number | null> {
  if (text.trim() === '') return { isValid: true, value: null };
  if (!/^(\d{1,4}|\d,\d{3})$/.test(text.trim()))
    return { isValid: false, message: 'Enter whole square feet, like 120.' };
  return { isValid: true, value: Number(text.replace(',', '')) };
}

export const businessYearFormSchema = z.object({
  openingInventoryCents: createTextFieldSchema(parseInventory),
  closingInventoryCents: createTextFieldSchema(parseInventory),
  homeOfficeSquareFeet: createTextFieldSchema(parseSquareFeet),
  homeOfficeMonthCount: businessYearSchema.shape.homeOfficeMonthCount.unwrap(),
});

export function getBusinessYearFormValues(record: BusinessYear | null): z.input<typeof businessYearFormSchema> {
  const formatInventory = (cents: number | null = null): string => (cents === null ? '' : formatDecimalCents(cents));
  return {
    openingInventoryCents: formatInventory(record?.openingInventoryCents),
    closingInventoryCents: formatInventory(record?.closingInventoryCents),
    homeOfficeSquareFeet: String(record?.homeOfficeSquareFeet ?? ''),
    homeOfficeMonthCount: record?.homeOfficeMonthCount ?? 12,
  };
}
