/**
 * Merchants that share a category. `categoryId` is null where no category is a safe guess. An entry is the listed name,
 * then any other trade names, separated by `|`. Never change a released listed name: record ids are derived from it.
 */
export type MerchantGroup = { categoryId: string | null; entries: string[] };
