import { writeRecord } from '../../src/database/recordStore';
import { runWriteTransaction, type WriteServices } from '../../src/database/writeTransaction';
import { createDate, getYear, MS_PER_DAY } from '../../src/domain/dates/calendarDate';
import { addFixes, createDistanceState } from '../../src/domain/distance/distanceEstimator';
import { buildReviewTrip } from '../../src/domain/trips/runningTrip';
import type { TripFields } from '../../src/domain/trips/trip';
import { DEFAULT_VEHICLE } from '../../src/domain/vehicles/vehicle';
import { createVehicleYear } from '../../src/domain/vehicles/vehicleYear';
import { SAMPLE_DRIVE } from '../fakes/replayDrive';

function measureSampleDrive({ clock, idGenerator }: WriteServices, daysAgo: number): TripFields {
  const startedAt = clock.getNowMs() - daysAgo * MS_PER_DAY;
  const fixes = SAMPLE_DRIVE.map((fix) => ({ ...fix, timestampMs: startedAt + fix.timestampMs }));
  const trip = {
    id: idGenerator.generateId(),
    businessId: 'demo-bakery',
    date: clock.getLocalDate(startedAt),
    startedAt,
    distanceState: addFixes(createDistanceState(startedAt), fixes),
  };
  return buildReviewTrip(trip, DEFAULT_VEHICLE.id, startedAt + fixes.length * 1000);
}

/** Adds the vehicle's details, and two GPS trips on the replayed route, so that Trip review has suggestions. */
export async function seedTripDetails(services: WriteServices): Promise<void> {
  const lastYear = getYear(services.clock.getToday()) - 1;
  await runWriteTransaction(services, async (transaction) => {
    await writeRecord(transaction, 'vehicle', {
      ...DEFAULT_VEHICLE,
      name: 'Blue van',
      inServiceDate: createDate(lastYear - 1, 10, 1),
    });
    await writeRecord(transaction, 'vehicle_year', {
      ...createVehicleYear(DEFAULT_VEHICLE.id, lastYear),
      startOdometerMiles: 41_280,
      endOdometerMiles: 50_915,
      isAvailableOffDuty: true,
      hasOtherPersonalVehicle: true,
      hasEvidence: true,
      isEvidenceWritten: true,
    });
    await writeRecord(transaction, 'trip', {
      ...measureSampleDrive(services, 3),
      status: 'saved',
      startLabel: 'Kitchen',
      endLabel: 'Juniper Cafe',
      purpose: 'Bread delivery',
    });
    await writeRecord(transaction, 'trip', measureSampleDrive(services, 1));
  });
}
