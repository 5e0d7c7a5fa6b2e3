import type { Database } from './schema';

/** A value that stays on this phone. Each feature declares its own. */
export type Setting<Value> = { key: string; defaultValue: Value };

export async function readSetting<Value>(database: Database, { key, defaultValue }: Setting<Value>): Promise<Value> {
  const row = await database.selectFrom('setting').select('value').where('key', '=', key).executeTakeFirst();
  return row ? (JSON.parse(row.value) as Value) : defaultValue;
}

export async function writeSetting<Value>(database: Database, { key }: Setting<Value>, value: Value): Promise<void> {
  await database
    .replaceInto('setting')
    .values({ key, value: JSON.stringify(value) })
    .execute();
}
