import type { ItemKind } from '../items/item';
import type { LineId } from '../tax/scheduleC';
import { BUNDLED_CATEGORIES, UNCATEGORIZED } from './bundledCategories';
import type { Category, CategoryRecord, TaxTreatment } from './category';

/** Every category by id, in display order, with the owner's additions and overrides applied. */
export type CategoryCatalog = ReadonlyMap<string, Category>;

/** The treatment of a category for which the owner chose the line. Any other line is a plain expense. */
const TREATMENT_BY_LINE: Partial<Record<LineId, TaxTreatment>> = {
  grossReceipts: 'income',
  otherIncome: 'income',
  returns: 'customerRefund',
  carAndTruck: 'vehicleRunningCost',
  vehicleLoanInterest: 'vehicleOwnershipCost',
  purchases: 'costOfGoods',
  productionLabor: 'costOfGoods',
  materials: 'costOfGoods',
  otherGoodsCosts: 'costOfGoods',
};

export function getLineTreatment(lineId: LineId | null): TaxTreatment {
  return (lineId && TREATMENT_BY_LINE[lineId]) ?? 'expense';
}

function createCustomCategory({ id, name, lineId, percentChanges, isArchived }: CategoryRecord): Category {
  const taxTreatment = getLineTreatment(lineId);
  const kind = taxTreatment === 'income' ? 'income' : 'expense';
  return { id, name: name ?? id, examples: '', kind, taxTreatment, lineId, symbol: 'tag', percentChanges, isArchived };
}

function applyOverride(bundled: Category, override: CategoryRecord): Category {
  return {
    ...bundled,
    name: override.name ?? bundled.name,
    lineId: override.lineId ?? bundled.lineId,
    percentChanges: [...bundled.percentChanges, ...override.percentChanges],
    isArchived: override.isArchived,
  };
}

export function buildCategoryCatalog(records: CategoryRecord[]): CategoryCatalog {
  const catalog = new Map(BUNDLED_CATEGORIES.map((category) => [category.id, category]));
  for (const record of records) {
    const bundled = catalog.get(record.id);
    catalog.set(record.id, bundled ? applyOverride(bundled, record) : createCustomCategory(record));
  }
  return catalog;
}

/** Sync can deliver an item before its category, so an unknown `categoryId` reads as uncategorized. */
export function getCategory(catalog: CategoryCatalog, categoryId: string): Category {
  return catalog.get(categoryId) ?? UNCATEGORIZED;
}

export function getCategoryKind(itemKind: ItemKind): Category['kind'] {
  return itemKind === 'income' ? 'income' : 'expense';
}

export function getDefaultCategoryId(itemKind: ItemKind): string {
  return itemKind === 'income' ? 'sales' : UNCATEGORIZED.id;
}

export function getPersonalCategoryId(itemKind: ItemKind): string {
  return itemKind === 'income' ? 'personalIncome' : 'personal';
}
