import { z } from 'zod';
import { getListedName } from '../merchants/knownMerchants';
import { deriveId } from '../records/deriveId';
import { idSchema, recordMetadataSchema } from '../records/recordMetadata';
import { normalizeText } from '../text/normalization';

/** The owner's correction of a merchant name that OCR read. The name as read is part of the id. */
export const merchantAliasSchema = recordMetadataSchema.extend({ businessId: idSchema, merchant: z.string() });

export function getMerchantAliasId(businessId: string, recognizedName: string): string {
  return deriveId('merchant_alias', businessId, normalizeText(getListedName(recognizedName)));
}
