import type { BusinessRange } from '../../database/checklistRepository';
import { listBusinessItems } from '../../database/exportRepository';
import { listPooledDetails } from '../../database/reportRepository';
import type { Database } from '../../database/schema';
import type { Category } from '../../domain/categories/category';
import { type DateRange, getYear } from '../../domain/dates/calendarDate';
import { getMonthsRange, getYearRange, intersectRanges, isInRange } from '../../domain/dates/periods';
import type { Payment, VehicleSummary } from '../../domain/export/packageContent';
import { computeMileageTotal } from '../../domain/mileage/valuation';
import { sumBy } from '../../domain/money/arithmetic';
import type { Journal } from '../../domain/reports/journal';
import { type CappedAllocation, capRefund } from '../../domain/tax/allocations';
import { getVehicleYearKey } from '../../domain/tax/allowance';
import { CONTRACTOR_LINE_IDS, type ContractorTotal, listContractorTotals } from '../../domain/tax/contractors';
import { compareText } from '../../domain/text/compareText';
import type { Trip } from '../../domain/trips/trip';
import { listVehicleUses } from '../reports/listVehicleUses';
import type { PackageLookups } from './loadEvidence';

/** Lists the payments of every business in `range`, oldest first, and their refunds with a negative `amountCents`. */
async function listPooledPayments(
  database: Database,
  range: DateRange,
  categoryIds: string[],
): Promise<CappedAllocation[]> {
  return (await listPooledDetails(database, categoryIds, range))
    .flatMap((detail) => capRefund(detail) ?? [])
    .filter(({ purchase, categoryId }) => isInRange(purchase.date, range) && categoryIds.includes(categoryId))
    .map((payment) => (payment.kind === 'refund' ? { ...payment, amountCents: -payment.amountCents } : payment))
    .sort((first, second) => compareText(first.date, second.date));
}

async function listBusinessPayments(
  database: Database,
  scope: BusinessRange,
  categoryIds: string[],
): Promise<CappedAllocation[]> {
  const payments = await listPooledPayments(database, scope.range, categoryIds);
  return payments.filter(({ businessId }) => businessId === scope.businessId);
}

export async function loadContractorTotals(
  database: Database,
  { businessId, year }: { businessId: string; year: number },
  categories: Category[],
  { names, paymentLabels }: PackageLookups,
): Promise<ContractorTotal[]> {
  const scope = { businessId, range: getYearRange(year, 1) };
  const categoryIds = categories
    .filter(({ lineId }) => lineId && CONTRACTOR_LINE_IDS.includes(lineId))
    .map(({ id }) => id);
  const items = new Map((await listBusinessItems(database, scope, categoryIds)).map((item) => [item.id, item]));
  const payments = (await listBusinessPayments(database, scope, categoryIds)).map(({ purchase, amountCents }) => {
    const { merchant = '', paymentLabelId } = items.get(purchase.id) ?? {};
    const [contactId = '', ...otherContactIds] = purchase.contactIds;
    return {
      merchant,
      amountCents,
      contactName: otherContactIds.length === 0 ? (names.get(contactId) ?? null) : null,
      isPaidByCard: paymentLabels.get(paymentLabelId ?? '')?.accountType === 'card',
    };
  });
  return listContractorTotals(payments, year);
}

/** The last payment for a year is due in the first month of the next, so the range is the year shifted by a month. */
export async function loadEstimatedTaxPayments(database: Database, { business, year }: Journal): Promise<Payment[]> {
  const range = getMonthsRange(year, business.fiscalStartMonth + 1, 12);
  const payments = await listBusinessPayments(database, { businessId: business.id, range }, ['estimatedTax']);
  return payments.map(({ date, merchant, amountCents }) => ({ date, payee: merchant, amountCents }));
}

/** `savedTrips` holds the business's trips of the fiscal year. */
export async function loadVehicleSummaries(
  database: Database,
  journal: Journal,
  categories: Category[],
  savedTrips: Trip[],
  lockedBusinessIds: string[],
): Promise<VehicleSummary[]> {
  const categoryIds = categories
    .filter(({ taxTreatment }) => taxTreatment === 'vehicleRunningCost')
    .map(({ id }) => id);
  const summaries: VehicleSummary[] = [];
  for (const use of await listVehicleUses(database, journal)) {
    const { vehicleId, year } = use.vehicleYear;
    // The refund of an earlier year's cost refers to that year.
    if (year < journal.year) continue;
    const range = intersectRanges(getYearRange(year, 1), getYearRange(journal.year, journal.business.fiscalStartMonth));
    const trips = savedTrips.filter((trip) => trip.vehicleId === vehicleId && getYear(trip.date) === year);
    const mileage = computeMileageTotal(
      journal.rateTable,
      trips.filter(({ tripType }) => tripType === 'business'),
    );
    const costs = (await listPooledPayments(database, range, categoryIds)).filter(
      ({ purchase }) => getVehicleYearKey(purchase).vehicleId === vehicleId,
    );
    const hasLockedCost = costs.some(({ businessId }) => lockedBusinessIds.includes(businessId));
    summaries.push({
      ...use,
      range,
      claimedDistanceTenths: mileage.distanceTenths,
      commutingDistanceTenths: sumBy(trips, (trip) => (trip.tripType === 'commuting' ? trip.distanceTenths : 0)),
      standardValueCents: mileage.unratedDistanceTenths > 0 ? null : mileage.valueCents,
      runningCostCents: hasLockedCost ? null : sumBy(costs, (cost) => cost.amountCents),
    });
  }
  return summaries;
}
