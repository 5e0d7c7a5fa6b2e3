/**
 * Merchants that share a category. `categoryId` is null where no category is a safe guess. An entry is the usual name,
 * then any other trade names, separated by `|`.
 */
export type MerchantGroup = { categoryId: string | null; entries: string[] };
