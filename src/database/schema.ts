import type { GeneratedAlways, Kysely } from 'kysely';
import type { Allocation, Item } from '../domain/items/item';
import type { RecordOf, RecordType } from '../domain/records/recordTypes';
import type { RunningTrip } from '../domain/trips/runningTrip';
import type { SyncTables } from './syncSchema';

/** SQLite holds a boolean as 0 or 1, and an object or array as JSON text. */
type ColumnOf<Value> = Value extends boolean ? number : Value extends object ? string : Value;

export type RowOf<Type extends RecordType> = { [Field in keyof RecordOf<Type>]: ColumnOf<RecordOf<Type>[Field]> };

type RecordTables = { [Type in RecordType]: RowOf<Type> };

/** Tables that hold no records. Neither sync nor backup copies them as tables. */
type LocalTables = {
  /** The allocations of live items, maintained by triggers on `item`. Read-only. */
  allocation: Allocation & Pick<Item, 'kind' | 'date' | 'createdAt'> & { itemId: string; allocationIndex: number };
  draft: { id: string; href: string; title: string; businessIds: string; formValues: string };
  record_history: {
    rowid: GeneratedAlways<number>;
    recordType: RecordType;
    recordId: string;
    replacedAt: number;
    content: string;
  };
  running_trip: Omit<RunningTrip, 'distanceState'> & { distanceState: string };
  setting: { key: string; value: string };
};

export type Schema = RecordTables & LocalTables & SyncTables;

/** The root instance or a transaction. A query on the root instance inside a transaction deadlocks. */
export type Database = Kysely<Schema>;
