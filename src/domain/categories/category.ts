import type { SFSymbol } from 'expo-symbols';
import { z } from 'zod';
import { MAX_NAME_LENGTH, recordMetadataSchema, yearSchema } from '../records/recordMetadata';
import { type LineId, lineIdSchema } from '../tax/scheduleC';

/** How the amounts of a category reach the tax return. */
export type TaxTreatment =
  | 'income'
  /** Reduces income on line 2. */
  | 'customerRefund'
  /** Part III. */
  | 'costOfGoods'
  /** Deducted at the category's percentage. */
  | 'expense'
  /** Capped per recipient and year. */
  | 'gift'
  /** Deducted only up to the de minimis limit per item. */
  | 'equipment'
  /** Covered by the standard mileage rate; deducted by business share under the actual method. */
  | 'vehicleRunningCost'
  /** Deducted by business share under either method. */
  | 'vehicleOwnershipCost'
  /** Neither income nor expense of the business. */
  | 'nonBusiness';

const percentChangeSchema = z.object({ fromYear: yearSchema, percent: z.int().min(0).max(100) });
type PercentChange = z.infer<typeof percentChangeSchema>;

export type Category = {
  id: string;
  name: string;
  /** Typical purchases, shown and searched in the category picker. */
  examples: string;
  /** The direction of the money. A refund takes the category of an expense. */
  kind: 'expense' | 'income';
  taxTreatment: TaxTreatment;
  lineId: LineId | null;
  symbol: SFSymbol;
  /** The last entry that has begun applies. Before the first, the deductible percentage is 100. */
  percentChanges: PercentChange[];
  isArchived: boolean;
};

/** The owner's own category or, when `id` is that of a bundled category, an override in which null means unchanged. */
export const categoryRecordSchema = recordMetadataSchema.extend({
  name: z.string().min(1).max(MAX_NAME_LENGTH).nullable(),
  lineId: lineIdSchema.nullable(),
  percentChanges: z.array(percentChangeSchema),
  isArchived: z.boolean(),
});
export type CategoryRecord = z.infer<typeof categoryRecordSchema>;

export function getDeductiblePercent(category: Category, calendarYear: number): number {
  return category.percentChanges.findLast(({ fromYear }) => fromYear <= calendarYear)?.percent ?? 100;
}
