import { z } from 'zod';
import { MAX_NAME_LENGTH, recordMetadataSchema } from '../records/recordMetadata';

export const entityTypeSchema = z.enum([
  'soleProprietor',
  'singleMemberLlc',
  'jointVenture',
  'partnership',
  'sCorporation',
  'cCorporation',
]);
type EntityType = z.infer<typeof entityTypeSchema>;

export const ENTITY_TYPES: Record<EntityType, { name: string; filesScheduleC: boolean }> = {
  soleProprietor: { name: 'Sole proprietor', filesScheduleC: true },
  singleMemberLlc: { name: 'Single-member LLC', filesScheduleC: true },
  jointVenture: { name: 'Spouses’ joint venture', filesScheduleC: true },
  partnership: { name: 'Partnership or multi-member LLC', filesScheduleC: false },
  sCorporation: { name: 'S corporation', filesScheduleC: false },
  cCorporation: { name: 'C corporation', filesScheduleC: false },
};

export const businessSchema = recordMetadataSchema.extend({
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  entityType: entityTypeSchema,
  fiscalStartMonth: z.int().min(1).max(12),
  ownerName: z.string(),
  lineOfBusiness: z.string(),
  taxIdLastFour: z
    .string()
    .regex(/^\d{4}$/)
    .nullable(),
  isLocked: z.boolean(),
});
export type Business = z.infer<typeof businessSchema>;

/** All that may be displayed of a locked business. */
export type BusinessName = Pick<Business, 'id' | 'name'>;

/** Returns the fiscal start month that all `businesses` share, or January when they differ. */
export function getCommonFiscalStartMonth(businesses: Business[]): number {
  const [month = 1, ...otherMonths] = new Set(businesses.map((business) => business.fiscalStartMonth));
  return otherMonths.length === 0 ? month : 1;
}
