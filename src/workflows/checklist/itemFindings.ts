import { loadCategoryCatalog } from '../../database/categoryRepository';
import {
  type BusinessRange,
  type ItemSummary,
  listExpensesWithoutReceipt,
  listItemsOutsideCategories,
  listItemsWithRepeatedAmount,
  listItemsWithRepeatedFile,
} from '../../database/checklistRepository';
import { listBusinessDetails } from '../../database/reportRepository';
import type { Database } from '../../database/schema';
import { UNCATEGORIZED } from '../../domain/categories/bundledCategories';
import type { ChecklistFinding, ChecklistRowType } from '../../domain/checklist/checklist';
import { addToDate, formatDate, getYear } from '../../domain/dates/calendarDate';
import { arePossibleDuplicates, DUPLICATE_WINDOW_DAYS } from '../../domain/items/duplicates';
import { getItemTitle, type Item } from '../../domain/items/item';
import { getMerchantKey } from '../../domain/items/merchantKey';
import { sumBusinessParts } from '../../domain/reports/businessParts';
import { buildRecordHref } from '../../domain/reports/hrefs';
import { computeExcessCents } from '../../domain/tax/allocations';
import { getTaxLimits } from '../../domain/tax/limits';
import { joinCaption } from '../../domain/text/formatting';

const LODGING_CATEGORY_IDS = ['lodging'];
const NON_CASH_CATEGORY_IDS = ['depreciation', 'depletion', 'energyEfficientBuildings'];

function createFinding(type: ChecklistRowType, item: ItemSummary, explanation?: string): ChecklistFinding {
  return {
    type,
    subjectId: item.id,
    title: getItemTitle(item),
    caption: joinCaption(formatDate(item.date), explanation),
    amountCents: item.amountCents,
    href: buildRecordHref('item', item.id),
  };
}

/** Of two items that look like one, the later is listed. */
async function listDuplicateFindings(
  database: Database,
  { businessId, range }: BusinessRange,
): Promise<ChecklistFinding[]> {
  const findingsByItemId = new Map<string, ChecklistFinding>();
  const startDate = addToDate(range.startDate, { days: -DUPLICATE_WINDOW_DAYS });
  const latestItems = new Map<string, Item>();
  for (const item of await listItemsWithRepeatedAmount(database, { businessId, range: { ...range, startDate } })) {
    const key = `${item.kind}/${item.amountCents}/${getMerchantKey(item.merchant)}`;
    const earlier = latestItems.get(key);
    latestItems.set(key, item);
    if (earlier && item.date >= range.startDate && arePossibleDuplicates(earlier, item)) {
      const summary = { ...item, amountCents: sumBusinessParts(item, businessId) };
      const explanation = `Same amount as one ${earlier.date === item.date ? 'that day' : 'the day before'}`;
      findingsByItemId.set(item.id, createFinding('possibleDuplicate', summary, explanation));
    }
  }
  for (const item of await listItemsWithRepeatedFile(database, { businessId, range })) {
    findingsByItemId.set(item.id, createFinding('possibleDuplicate', item, 'Same receipt as another record'));
  }
  return [...findingsByItemId.values()];
}

async function listExcessRefundFindings(
  database: Database,
  { businessId, range }: BusinessRange,
): Promise<ChecklistFinding[]> {
  const refunds = await listBusinessDetails(database, {
    businessIds: [businessId],
    range,
    isRefundsOnly: true,
    omittedCategoryIds: [],
  });
  return refunds
    .map((refund) => ({ ...refund, id: refund.itemId, amountCents: computeExcessCents(refund) }))
    .filter(({ amountCents }) => amountCents > 0)
    .map((excess) =>
      createFinding('excessRefund', excess, excess.purchase ? 'More than was paid' : 'Its purchase is gone'),
    );
}

export async function listItemFindings(database: Database, scope: BusinessRange): Promise<ChecklistFinding[]> {
  const categories = [...(await loadCategoryCatalog(database)).values()];
  const assignedCategoryIds = categories.map(({ id }) => id).filter((id) => id !== UNCATEGORIZED.id);
  const nonBusinessCategoryIds = categories
    .filter(({ taxTreatment }) => taxTreatment === 'nonBusiness')
    .map(({ id }) => id);
  const uncategorizedItems = await listItemsOutsideCategories(database, scope, assignedCategoryIds);
  const expensesWithoutReceipt = await listExpensesWithoutReceipt(database, scope, {
    thresholdCents: getTaxLimits(getYear(scope.range.startDate)).receiptThresholdCents,
    anyAmountCategoryIds: LODGING_CATEGORY_IDS,
    exemptCategoryIds: [...nonBusinessCategoryIds, ...NON_CASH_CATEGORY_IDS],
  });
  return [
    ...uncategorizedItems.map((item) => createFinding('uncategorized', item)),
    ...expensesWithoutReceipt.map((item) => createFinding('missingReceipt', item)),
    ...(await listDuplicateFindings(database, scope)),
    ...(await listExcessRefundFindings(database, scope)),
  ];
}
