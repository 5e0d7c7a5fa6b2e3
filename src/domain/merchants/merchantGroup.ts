/**
 * Merchants that share a category. `categoryId` is null where no category is a safe guess. An entry is the name to
 * propose, which is the one that heads the merchant's receipts, then any other trade names, separated by `|`.
 */
export type MerchantGroup = { categoryId: string | null; entries: string[] };
