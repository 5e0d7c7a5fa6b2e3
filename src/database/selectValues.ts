import { type RawBuilder, sql } from 'kysely';

/**
 * Builds a subquery of `values` for an IN clause. They are bound as one parameter, so the statement is compiled once
 * for any number of them.
 */
export function selectValues<Value extends string | number>(values: Value[]): RawBuilder<Value> {
  return sql<Value>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
