import type { Category } from '../categories/category';
import type { CategoryCatalog } from '../categories/categoryCatalog';
import { createNameKey } from '../merchants/merchantIndex';

/** Words of other apps' and banks' category names, by our category. The first pattern that matches wins. */
const CATEGORY_PATTERNS: [categoryId: string, pattern: RegExp][] = [
  ['transferIn', /transfer|card payment/],
  ['loanReceived', /loan/],
  ['ownerContribution', /owner|contribution/],
  ['personalIncome', /^personal( deposit| income| money)?$/],
  ['otherIncome', /interest|grant|other income/],
  ['transferOut', /transfer|card payment/],
  ['ownerDraw', /owner|\bdraw\b/],
  ['personal', /^personal( spending| withdrawal| expenses?)?$/],
  ['estimatedTax', /estimated|income tax/],
  ['salesTaxPaid', /sales tax/],
  ['ownHealthPremiums', /health (insurance|premium)/],
  // These have rules of their own, which a guess would bypass.
  ['uncategorized', /home office|mileage|(vehicle|car|auto) loan$/],
  ['parkingAndTolls', /parking|toll/],
  ['travel', /(car|auto) rental|rental car/],
  ['vehicleInsurance', /\b(vehicle|car|auto) (insurance|registration)/],
  ['vehicleLoanInterest', /\b(vehicle|car|auto) loan interest/],
  ['vehicleLease', /\b(vehicle|car|auto) lease/],
  ['utilities', /utilit|electric/],
  ['fuel', /fuel|\bgas(oline)?\b/],
  ['vehicleRepairs', /\b(vehicle|car|auto)\b/],
  ['meals', /meal|dining|restaurant|breakfast|lunch|dinner|^food( & drink)?$/],
  ['entertainment', /entertainment/],
  ['lodging', /lodging|hotel/],
  ['travel', /travel|airfare|flight|taxi|\btrain\b|transport/],
  ['advertising', /advertis|marketing|promotion/],
  ['education', /training|education|dues|membership|books/],
  ['software', /software|\bapps?\b|subscription|hosting/],
  ['phoneAndInternet', /phone|internet|communication/],
  ['equipmentRent', /equipment (rent|lease)/],
  ['rent', /\brent|lease/],
  ['office', /office|postage|shipping|printing/],
  ['inventoryPurchases', /inventory|resale|cost of goods/],
  ['supplies', /supplies/],
  ['materials', /material|ingredient/],
  ['repairs', /repair|maintenance/],
  ['equipment', /equipment|computer|furniture/],
  ['insurance', /insurance/],
  ['professional', /legal|professional|accounting/],
  ['contractors', /contract|freelance/],
  ['taxesAndLicenses', /\btax|licen[sc]e|permit/],
  ['wages', /wages|payroll|salar/],
  ['bankFees', /bank/],
  ['fees', /commission|\bfees?\b/],
  ['otherInterest', /interest/],
  ['gifts', /gift/],
  ['otherExpenses', /^other|^misc/],
];

/** Returns our category of `kind` for a file's `categoryName`: one of the same name, or else by keyword. */
export function suggestCategory(
  catalog: CategoryCatalog,
  kind: Category['kind'],
  categoryName: string,
): Category | null {
  const nameKey = createNameKey(categoryName);
  const candidates = [
    ...[...catalog.values()].filter(({ name }) => nameKey !== '' && createNameKey(name) === nameKey),
    ...CATEGORY_PATTERNS.filter(([, pattern]) => pattern.test(categoryName.toLowerCase())).map(([id]) =>
      catalog.get(id),
    ),
  ];
  return candidates.find((category) => category?.kind === kind && !category.isArchived) ?? null;
}
