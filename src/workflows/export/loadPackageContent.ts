import { listItemAttachments } from '../../database/attachmentRepository';
import { loadCategoryCatalog } from '../../database/categoryRepository';
import { loadRateTable } from '../../database/mileageRateRepository';
import { listSavedTrips } from '../../database/tripRepository';
import type { Business } from '../../domain/businesses/business';
import type { Category } from '../../domain/categories/category';
import { getCategory } from '../../domain/categories/categoryCatalog';
import type { DateRange } from '../../domain/dates/calendarDate';
import { getFiscalQuarter } from '../../domain/dates/periods';
import { createSafeName, reserveUniqueName } from '../../domain/export/fileNames';
import type { LedgerEntry } from '../../domain/items/ledger';
import { computeTripValueCents } from '../../domain/mileage/valuation';
import { formatDecimalCents } from '../../domain/money/amounts';
import type { Report } from '../../domain/reports/report';
import type { Trip } from '../../domain/trips/trip';
import type { AccessServices } from '../businesses/businessAccess';
import { listItems } from '../items/listItems';
import { loadRecord } from '../records/loadRecord';
import { buildReport } from '../reports/buildReport';

type PackageEntry = LedgerEntry & { category: Category; receipts: { filePath: string; packagePath: string }[] };

export type BusinessContent = {
  business: Business;
  receiptDirectory: string;
  report: Report;
  entries: PackageEntry[];
  trips: (Trip & { valueCents: number | null })[];
};

async function listAllEntries(services: AccessServices, businessId: string, range: DateRange): Promise<LedgerEntry[]> {
  let page = await listItems(services, { businessId, range });
  const entries = page.entries;
  while (page.nextCursor) {
    page = await listItems(services, { businessId, range }, page.nextCursor);
    entries.push(...page.entries);
  }
  return entries.reverse();
}

async function loadBusinessContent(
  services: AccessServices,
  businessId: string,
  year: number,
  usedPaths: Set<string>,
): Promise<BusinessContent> {
  const { database } = services;
  const business = await loadRecord(services, 'business', businessId);
  const report = await buildReport(services, { businessIds: [businessId], year });
  const catalog = await loadCategoryCatalog(database);
  const receiptDirectory = reserveUniqueName(usedPaths, `receipts/${createSafeName(business.name, 'Business')}`);

  const entries: PackageEntry[] = [];
  for (const entry of await listAllEntries(services, businessId, report.range)) {
    const { quarter } = getFiscalQuarter(entry.date, business.fiscalStartMonth);
    const fileStem = [
      entry.date,
      createSafeName(entry.merchant, 'Receipt'),
      formatDecimalCents(entry.amountCents),
    ].join('_');
    const receipts = (await listItemAttachments(database, entry.itemId)).map(({ filePath }) => ({
      filePath,
      packagePath: `${reserveUniqueName(usedPaths, `${receiptDirectory}/Q${quarter}/${fileStem}`)}.jpg`,
    }));
    entries.push({ ...entry, category: getCategory(catalog, entry.categoryId), receipts });
  }

  const rateTable = await loadRateTable(database);
  const trips = (await listSavedTrips(database, [businessId], report.range))
    .reverse()
    .map((trip) => ({ ...trip, valueCents: computeTripValueCents(rateTable, trip) }));
  return { business, receiptDirectory, report, entries, trips };
}

export async function loadPackageContent(
  services: AccessServices,
  businessIds: string[],
  year: number,
): Promise<BusinessContent[]> {
  const usedPaths = new Set<string>();
  const contents: BusinessContent[] = [];
  for (const businessId of businessIds) contents.push(await loadBusinessContent(services, businessId, year, usedPaths));
  return contents;
}
