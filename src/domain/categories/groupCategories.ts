import type { Category, TaxTreatment } from './category';

/** In display order. */
const GROUP_TITLES: Record<TaxTreatment | 'archived', string> = {
  income: 'Income',
  expense: 'Expenses',
  gift: 'Expenses',
  equipment: 'Expenses',
  costOfGoods: 'What you sell',
  customerRefund: 'What you sell',
  vehicleRunningCost: 'Vehicle',
  vehicleOwnershipCost: 'Vehicle',
  nonBusiness: 'Neither income nor expense',
  archived: 'Archived',
};

export type CategoryGroup = { title: string; categories: Category[] };

export function groupCategories(categories: Category[]): CategoryGroup[] {
  return [...new Set(Object.values(GROUP_TITLES))]
    .map((title) => ({
      title,
      categories: categories.filter(
        ({ isArchived, taxTreatment }) => GROUP_TITLES[isArchived ? 'archived' : taxTreatment] === title,
      ),
    }))
    .filter((group) => group.categories.length > 0);
}
