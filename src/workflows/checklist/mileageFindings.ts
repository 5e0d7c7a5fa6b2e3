import {
  type BusinessRange,
  listIncompleteTrips,
  listTripsWithRepeatedDistance,
} from '../../database/checklistRepository';
import type { Database } from '../../database/schema';
import type { ChecklistFinding } from '../../domain/checklist/checklist';
import { groupBy } from '../../domain/collections/groupBy';
import { type DateRange, formatDate } from '../../domain/dates/calendarDate';
import { formatDistance } from '../../domain/mileage/miles';
import { buildMileageRatesHref, buildRecordHref, buildVehicleYearHref } from '../../domain/reports/hrefs';
import type { Journal } from '../../domain/reports/journal';
import { computeJournalMileage } from '../../domain/reports/journalMileage';
import { listMissingOdometers } from '../../domain/reports/report';
import { joinCaption } from '../../domain/text/formatting';
import { isSameRoute } from '../../domain/trips/routes';
import { getTripTitle, type Trip } from '../../domain/trips/trip';
import { getVehicleYearId } from '../../domain/vehicles/vehicleYear';
import { listVehicleUses } from '../reports/listVehicleUses';

function createTripFinding(trip: Trip): ChecklistFinding {
  const isSaved = trip.status === 'saved';
  return {
    type: isSaved ? 'incompleteTrip' : 'unreviewedTrip',
    subjectId: trip.id,
    title: getTripTitle(trip),
    caption: joinCaption(
      formatDate(trip.date),
      formatDistance(trip.distanceTenths),
      !isSaved && 'Not counted yet',
      isSaved && trip.endLabel === '' && 'No destination',
      isSaved && trip.purpose === '' && 'No purpose',
    ),
    href: buildRecordHref('trip', trip.id),
  };
}

/** Of two trips that look like one, the later is listed. Two trips that GPS measured were both driven. */
async function listDuplicateTripFindings(database: Database, scope: BusinessRange): Promise<ChecklistFinding[]> {
  const trips = await listTripsWithRepeatedDistance(database, scope);
  const isRepeat = (trip: Trip, index: number, group: Trip[]): boolean =>
    group
      .slice(0, index)
      .some((earlier) => isSameRoute(earlier, trip) && (earlier.source !== 'gps' || trip.source !== 'gps'));
  return [...groupBy(trips, ({ date, distanceTenths }) => `${date}/${distanceTenths}`).values()]
    .flatMap((group) => group.filter(isRepeat))
    .map((trip) => ({
      ...createTripFinding(trip),
      type: 'possibleDuplicate',
      caption: joinCaption(formatDate(trip.date), 'Same route and miles as another trip that day'),
    }));
}

function createRateFinding(year: number): ChecklistFinding {
  return {
    type: 'missingRate',
    subjectId: String(year),
    title: `Rate needed for ${year}`,
    caption: 'These miles have no value yet',
    href: buildMileageRatesHref(year),
  };
}

/** Readings are needed for Part IV of a vehicle with business miles, and for the share of any vehicle's costs. */
async function listOdometerFindings(
  database: Database,
  journal: Journal,
  range: DateRange,
): Promise<ChecklistFinding[]> {
  const idsWithCosts = listMissingOdometers([journal], range).map(({ vehicleId, year }) =>
    getVehicleYearId(vehicleId, year),
  );
  return (await listVehicleUses(database, journal))
    .filter((use) => use.businessDistanceTenths > 0 || idsWithCosts.includes(use.vehicleYear.id))
    .filter((use) => use.odometerDistanceTenths === null || use.exceedsOdometer)
    .map(({ vehicle, vehicleYear, exceedsOdometer }) => ({
      type: 'missingOdometer',
      subjectId: vehicle.id,
      discriminator: String(vehicleYear.year),
      title: `${vehicle.name}, ${vehicleYear.year}`,
      caption: exceedsOdometer
        ? 'The trips add up to more than the readings'
        : 'Needs the readings at the start and end of the year',
      href: buildVehicleYearHref(vehicleYear),
    }));
}

export async function listMileageFindings(
  database: Database,
  journal: Journal,
  range: DateRange,
): Promise<ChecklistFinding[]> {
  const scope = { businessId: journal.business.id, range };
  return [
    ...(await listIncompleteTrips(database, scope)).map(createTripFinding),
    ...(await listDuplicateTripFindings(database, scope)),
    ...computeJournalMileage(journal, range).unratedYears.map(createRateFinding),
    ...(await listOdometerFindings(database, journal, range)),
  ];
}
