import type { Category, TaxTreatment } from '../categories/category';
import type { ReportLineId } from '../tax/scheduleC';

/** A category of items, or one of `COMPUTED_CATEGORIES`. */
export type ReportCategory = Pick<Category, 'id' | 'name' | 'symbol'> & {
  lineId: ReportLineId | null;
  taxTreatment: TaxTreatment | 'mileage' | 'yearAdjustment';
};

export type Section = 'income' | 'expenses' | 'mileage' | 'adjustments' | 'excluded';

const SECTIONS: Record<ReportCategory['taxTreatment'], Section> = {
  income: 'income',
  customerRefund: 'income',
  costOfGoods: 'expenses',
  expense: 'expenses',
  gift: 'expenses',
  equipment: 'expenses',
  vehicleRunningCost: 'expenses',
  vehicleOwnershipCost: 'expenses',
  mileage: 'mileage',
  yearAdjustment: 'adjustments',
  nonBusiness: 'excluded',
};

export function getSection(category: ReportCategory): Section {
  return SECTIONS[category.taxTreatment];
}

/** The categories that a report computes. No item is filed under them. */
// prettier-ignore
export const COMPUTED_CATEGORIES = {
  earlierYearRefunds: { id: 'earlierYearRefunds', name: 'Refunds of earlier years’ costs', symbol: 'arrow.uturn.backward', lineId: 'otherIncome', taxTreatment: 'income' },
  excessRefunds: { id: 'excessRefunds', name: 'Refunds beyond their purchase', symbol: 'arrow.uturn.backward', lineId: null, taxTreatment: 'nonBusiness' },
  uncategorizedIncome: { id: 'uncategorizedIncome', name: 'Uncategorized money received', symbol: 'questionmark.circle', lineId: null, taxTreatment: 'nonBusiness' },
  standardMileage: { id: 'standardMileage', name: 'Standard mileage', symbol: 'car', lineId: 'carAndTruck', taxTreatment: 'mileage' },
  openingInventory: { id: 'openingInventory', name: 'Opening inventory', symbol: 'shippingbox', lineId: 'openingInventory', taxTreatment: 'yearAdjustment' },
  closingInventory: { id: 'closingInventory', name: 'Closing inventory', symbol: 'shippingbox', lineId: 'closingInventory', taxTreatment: 'yearAdjustment' },
  homeOffice: { id: 'homeOffice', name: 'Home office', symbol: 'house', lineId: 'homeOffice', taxTreatment: 'yearAdjustment' },
} satisfies Record<string, ReportCategory>;
