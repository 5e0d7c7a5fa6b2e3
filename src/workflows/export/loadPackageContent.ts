import { loadCategoryCatalog } from '../../database/categoryRepository';
import { listAllPaymentLabels } from '../../database/exportRepository';
import { listSavedTrips } from '../../database/tripRepository';
import { getYearRange, listCalendarYears } from '../../domain/dates/periods';
import { UserFacingError } from '../../domain/errors/userFacingError';
import { createSafeName, reserveUniqueName } from '../../domain/export/fileNames';
import type { BusinessContent, PackageContent } from '../../domain/export/packageContent';
import type { Journal } from '../../domain/reports/journal';
import { buildMileageLog } from '../../domain/reports/journalMileage';
import { computeReport } from '../../domain/reports/report';
import { listReportRows } from '../../domain/reports/reportRows';
import { assertBusinessesUnlocked, listHiddenBusinesses } from '../businesses/businessAccess';
import { type ChecklistServices, listJournalChecklistRows } from '../checklist/loadChecklist';
import { loadNames } from '../records/loadNames';
import { loadFiscalYearJournals, type YearRequest } from '../reports/loadJournals';
import { loadEvidence, type PackageLookups } from './loadEvidence';
import { loadContractorTotals, loadEstimatedTaxPayments, loadVehicleSummaries } from './loadSchedules';

async function loadBusinessContent(
  services: ChecklistServices,
  journal: Journal,
  safeName: string,
  lookups: PackageLookups,
): Promise<BusinessContent> {
  const { clock, database } = services;
  const { business } = journal;
  const { id: businessId, fiscalStartMonth } = business;
  const range = getYearRange(journal.year, fiscalStartMonth);
  const calendarYears = listCalendarYears(range);
  const categories = [...(await loadCategoryCatalog(database)).values()];
  const evidence = await loadEvidence(database, { businessId, range, safeName, fiscalStartMonth }, lookups);

  const savedTrips = (await listSavedTrips(database, [businessId], range)).reverse();
  const mileageLog = buildMileageLog(journal, range, savedTrips);
  const trips = mileageLog.trips.map((valuedTrip) => ({
    vehicleName: lookups.names.get(valuedTrip.trip.vehicleId) ?? '',
    entryDate: clock.getLocalDate(valuedTrip.trip.createdAt),
    ...valuedTrip,
  }));

  const contractorYears = [];
  for (const year of calendarYears) {
    contractorYears.push({
      year,
      totals: await loadContractorTotals(database, { businessId, year }, categories, lookups),
    });
  }
  return {
    business,
    safeName,
    report: computeReport([journal], journal.year, range),
    ledger: listReportRows(journal, range).map((row) => ({
      evidence: evidence.get(row.item?.itemId ?? '') ?? null,
      ...row,
    })),
    evidence: [...evidence.values()],
    mileageLog: { ...mileageLog, trips },
    vehicles: await loadVehicleSummaries(database, journal, categories, savedTrips, lookups.lockedBusinessIds),
    contractorYears,
    estimatedTaxPayments: await loadEstimatedTaxPayments(database, journal),
    checklist: await listJournalChecklistRows(services, journal),
  };
}

/** Reads everything in one transaction, so that a sync in between cannot make two files disagree. */
export function loadPackageContent(
  { clock, database: rootDatabase, unlockedBusinessIds }: ChecklistServices,
  request: YearRequest,
): Promise<PackageContent> {
  return rootDatabase.transaction().execute(async (database) => {
    const services = { clock, database, unlockedBusinessIds };
    const preparedAt = clock.getNowMs();
    const journals = await loadFiscalYearJournals(services, request, 'item');
    await assertBusinessesUnlocked(database, unlockedBusinessIds, request.businessIds);
    if (journals.length === 0) throw new UserFacingError('Choose at least one business.');

    const lookups = {
      names: await loadNames(database),
      paymentLabels: new Map((await listAllPaymentLabels(database)).map((label) => [label.id, label])),
      lockedBusinessIds: (await listHiddenBusinesses(database, unlockedBusinessIds)).map(({ id }) => id),
    };
    const usedNames = new Set<string>();
    const businesses: BusinessContent[] = [];
    for (const journal of journals) {
      const safeName = reserveUniqueName(usedNames, createSafeName(journal.business.name, 'Business'));
      businesses.push(await loadBusinessContent(services, journal, safeName, lookups));
    }
    return { year: request.year, preparedAt, preparedOn: clock.getLocalDate(preparedAt), businesses };
  });
}
