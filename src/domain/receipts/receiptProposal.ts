import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import { amountCentsSchema } from '../money/amounts';

export const MAX_MERCHANT_LENGTH = 200;
export const MAX_RUNNER_UP_COUNT = 3;

const merchantSchema = z.string().min(1).max(MAX_MERCHANT_LENGTH);

/** The values read from a receipt. A null field has no proposal. */
export const receiptProposalSchema = z.object({
  merchant: merchantSchema.nullable(),
  date: calendarDateSchema.nullable(),
  totalCents: amountCentsSchema.nullable(),
  /** Runner-ups, best first. They exclude the proposed value, and are also filled when it is null. */
  otherMerchants: z.array(merchantSchema).max(MAX_RUNNER_UP_COUNT),
  otherDates: z.array(calendarDateSchema).max(MAX_RUNNER_UP_COUNT),
  otherTotalsCents: z.array(amountCentsSchema).max(MAX_RUNNER_UP_COUNT),
  cardLastFour: z
    .string()
    .regex(/^\d{4}$/)
    .nullable(),
  /** True for a return receipt. `totalCents` is then the refunded amount, and still positive. */
  isReturn: z.boolean(),
  /** The ISO 4217 code of a currency other than USD. When it is set, no amount is proposed. */
  foreignCurrency: z.string().length(3).nullable(),
  /** True when a full card number is printed. */
  showsCardNumber: z.boolean(),
});
export type ReceiptProposal = z.infer<typeof receiptProposalSchema>;

export function isProposalEmpty({ merchant, date, totalCents }: ReceiptProposal): boolean {
  return merchant === null && date === null && totalCents === null;
}
