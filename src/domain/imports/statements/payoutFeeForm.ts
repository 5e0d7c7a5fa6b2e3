import { z } from 'zod';
import { parseAmount } from '../../money/amounts';
import { createTextFieldSchema, type ParseResult } from '../../text/parseResult';

/** Unlike an item's amount, a fee may be zero. */
function parseFee(text: string): ParseResult<number> {
  if (text.trim() === '') return { isValid: false, message: 'Enter the fee, or 0 if there was none.' };
  return /^\$?(0+\.?0*|\.0+)$/.test(text.trim()) ? { isValid: true, value: 0 } : parseAmount(text);
}

export const payoutFeeFormSchema = z.object({ feeCents: createTextFieldSchema(parseFee) });
