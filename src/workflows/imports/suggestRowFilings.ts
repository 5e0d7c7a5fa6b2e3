import { loadCategoryCatalog } from '../../database/categoryRepository';
import { listAllMerchants } from '../../database/importRepository';
import { type CategoryCatalog, getCategoryKind, getDefaultCategoryId } from '../../domain/categories/categoryCatalog';
import { mapInBatches, type ProgressListener } from '../../domain/collections/batchProgress';
import { UserFacingError } from '../../domain/errors/userFacingError';
import { getRowItemKind, type RowFiling } from '../../domain/imports/statements/rowItems';
import type { StatementRow } from '../../domain/imports/statements/statement';
import { suggestCategory } from '../../domain/imports/suggestCategory';
import { findKnownMerchant } from '../../domain/merchants/knownMerchants';
import { createNameKey } from '../../domain/merchants/merchantIndex';
import { type AccessServices, BusinessLockedError } from '../businesses/businessAccess';
import { loadBusinessScope } from '../businesses/businessScope';
import { suggestFiling } from '../items/suggestions';
import { assignVehicles } from '../vehicles/assignVehicles';

type FiledRow = Pick<StatementRow, 'kind' | 'date' | 'merchant' | 'amountCents' | 'bankCategory'>;

/** What a bank itself charges or pays. */
const BANK_ENTRY_PATTERNS: [categoryId: string, pattern: RegExp][] = [
  ['otherIncome', /^(interest|dividend)\b/i],
  ['otherInterest', /\binterest charge/i],
  ['bankFees', /\b(annual|late|service|maintenance|overdraft|wire|transaction|check|atm) (fee|charge)\b/i],
];

/** Returns the business that an import starts with. Throws when there is none, or when all are locked. */
export async function getDefaultBusinessId(services: AccessServices): Promise<string> {
  const { defaultBusinessId, lockedBusinesses } = await loadBusinessScope(services);
  if (defaultBusinessId !== null) return defaultBusinessId;
  if (lockedBusinesses.length > 0) throw new BusinessLockedError(lockedBusinesses);
  throw new UserFacingError('Add your business on the Home tab first.');
}

function suggestCategoryWithoutHistory(row: FiledRow, catalog: CategoryCatalog): string {
  const itemKind = getRowItemKind(row);
  const categoryIds = [
    findKnownMerchant(row.merchant)?.categoryId,
    ...BANK_ENTRY_PATTERNS.filter(([, pattern]) => pattern.test(row.merchant)).map(([categoryId]) => categoryId),
  ];
  const category = categoryIds
    .map((categoryId) => catalog.get(categoryId ?? ''))
    .find((candidate) => candidate?.kind === getCategoryKind(itemKind) && !candidate.isArchived);
  if (category) return category.id;

  // A bank's "Personal" is a kind of shop, and says nothing of what the purchase was for.
  const fallback = row.bankCategory ? suggestCategory(catalog, getCategoryKind(itemKind), row.bankCategory) : null;
  return fallback && fallback.taxTreatment !== 'nonBusiness' ? fallback.id : getDefaultCategoryId(itemKind);
}

/** Suggests how to file each of `rows`: as the owner last filed and spelled that merchant, or else by its name or the bank's category. */
export async function suggestRowFilings<Row extends FiledRow>(
  services: AccessServices,
  rows: Row[],
  onProgress?: ProgressListener,
): Promise<(RowFiling & { row: Row })[]> {
  const defaultBusinessId = await getDefaultBusinessId(services);
  const catalog = await loadCategoryCatalog(services.database);
  const recordedMerchants = await listAllMerchants(services.database);
  const spellingsByNameKey = new Map(recordedMerchants.map((name) => [createNameKey(name) || name, name]));

  async function suggestRowFiling(row: Row): Promise<RowFiling> {
    const spelling = spellingsByNameKey.get(createNameKey(row.merchant) || row.merchant);
    const request = { kind: getRowItemKind(row), cardLastFour: null, businessId: null };
    const history = spelling ? await suggestFiling(services, { ...request, merchant: spelling }) : {};
    return {
      // Without a visible history, the spelling may be a locked business's.
      merchant: spelling && history.businessId ? spelling : row.merchant,
      businessId: history.businessId ?? defaultBusinessId,
      categoryId: history.categoryId ?? suggestCategoryWithoutHistory(row, catalog),
      vehicleId: history.vehicleId ?? null,
    };
  }

  const filingsByKey = new Map<string, RowFiling>();
  async function buildSuggestion(row: Row): Promise<RowFiling & { date: string; row: Row }> {
    const key = `${getRowItemKind(row)} ${row.merchant}`;
    const filing = filingsByKey.get(key) ?? (await suggestRowFiling(row));
    filingsByKey.set(key, filing);
    return { ...filing, date: row.date, row };
  }
  const suggestions = await mapInBatches(rows, buildSuggestion, onProgress);
  return assignVehicles(services.database, defaultBusinessId, suggestions);
}
