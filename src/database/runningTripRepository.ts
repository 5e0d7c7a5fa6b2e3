import type { RunningTrip } from '../domain/trips/runningTrip';
import type { Database } from './schema';

export async function findRunningTrip(database: Database): Promise<RunningTrip | null> {
  const row = await database.selectFrom('running_trip').selectAll().executeTakeFirst();
  return row ? { ...row, distanceState: JSON.parse(row.distanceState) } : null;
}

/** Returns false, and stores nothing, when a trip is already running. */
export async function insertRunningTrip(database: Database, trip: RunningTrip): Promise<boolean> {
  const insertedRow = await database
    .insertInto('running_trip')
    .values({ ...trip, distanceState: JSON.stringify(trip.distanceState) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return insertedRow !== undefined;
}

/** Does nothing when no trip is running. */
export async function updateRunningTrip(database: Database, changes: Partial<RunningTrip>): Promise<void> {
  const distanceState = changes.distanceState && JSON.stringify(changes.distanceState);
  await database
    .updateTable('running_trip')
    .set({ ...changes, distanceState })
    .execute();
}

export async function deleteRunningTrip(database: Database): Promise<void> {
  await database.deleteFrom('running_trip').execute();
}
