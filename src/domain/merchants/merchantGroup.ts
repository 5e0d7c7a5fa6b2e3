/**
 * Merchants that share a category. `categoryId` is null where no category is a safe guess. An entry is the listed name,
 * then any other trade names, separated by `|`. The ids of `merchant_alias` and `personal_merchant` records derive from
 * the listed name, so renaming an entry, or adding a spelling that banks print, detaches those records.
 */
export type MerchantGroup = { categoryId: string | null; entries: string[] };
