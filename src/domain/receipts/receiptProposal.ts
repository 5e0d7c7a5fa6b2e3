import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import { amountCentsSchema } from '../money/amounts';

/** The values read from a receipt. A null field has no proposal. */
export const receiptProposalSchema = z.object({
  merchant: z.string().nullable(),
  date: calendarDateSchema.nullable(),
  totalCents: amountCentsSchema.nullable(),
});
export type ReceiptProposal = z.infer<typeof receiptProposalSchema>;

export function isProposalEmpty({ merchant, date, totalCents }: ReceiptProposal): boolean {
  return merchant === null && date === null && totalCents === null;
}
