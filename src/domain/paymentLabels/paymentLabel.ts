import { z } from 'zod';
import { createLimitedTextSchema, MAX_NAME_LENGTH, recordMetadataSchema } from '../records/recordMetadata';

const accountTypeSchema = z.enum(['card', 'bank']);
const LAST_FOUR_PATTERN = /^\d{4}$/;

export const paymentLabelSchema = recordMetadataSchema.extend({
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  accountType: accountTypeSchema,
  lastFour: z.string().regex(LAST_FOUR_PATTERN),
});
export type PaymentLabel = z.infer<typeof paymentLabelSchema>;

export const paymentLabelFormSchema = z.object({
  name: createLimitedTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name, like “Business Visa”.'),
  accountType: accountTypeSchema,
  lastFour: z.string().trim().regex(LAST_FOUR_PATTERN, 'Enter exactly four digits.'),
});

/** Returns the last four digits of `text` when it is a longer number, and null otherwise. */
export function shortenAccountNumber(text: string): string | null {
  const digits = text.replace(/\D/g, '');
  return digits.length > 4 ? digits.slice(-4) : null;
}

/** "Business Visa •••• 4242" */
export function formatPaymentLabel({ name, lastFour }: PaymentLabel): string {
  return `${name} •••• ${lastFour}`;
}
