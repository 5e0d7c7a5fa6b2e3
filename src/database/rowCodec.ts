import { z } from 'zod';
import { RECORD_SCHEMAS, RECORD_TYPES, type RecordOf, type RecordType } from '../domain/records/recordTypes';
import type { RowOf } from './schema';

type EncodedFields = { booleanFields: string[]; jsonFields: string[] };

function listFieldsOfType(recordType: RecordType, zodTypes: string[]): string[] {
  return Object.entries<z.core.$ZodType>(RECORD_SCHEMAS[recordType].shape)
    .filter(([, schema]) => {
      const valueSchema = schema instanceof z.ZodNullable ? schema.unwrap() : schema;
      return zodTypes.includes((valueSchema as z.ZodType).type);
    })
    .map(([field]) => field);
}

const ENCODED_FIELDS = Object.fromEntries(
  RECORD_TYPES.map((recordType) => [
    recordType,
    {
      booleanFields: listFieldsOfType(recordType, ['boolean']),
      jsonFields: listFieldsOfType(recordType, ['object', 'record', 'array', 'tuple']),
    },
  ]),
) as Record<RecordType, EncodedFields>;

export function encodeRow<Type extends RecordType>(recordType: Type, record: RecordOf<Type>): RowOf<Type> {
  const { booleanFields, jsonFields } = ENCODED_FIELDS[recordType];
  const row: Record<string, unknown> = { ...record };
  for (const field of booleanFields) if (row[field] !== null) row[field] = Number(row[field]);
  for (const field of jsonFields) if (row[field] !== null) row[field] = JSON.stringify(row[field]);
  return row as RowOf<Type>;
}

export function decodeRow<Type extends RecordType>(recordType: Type, row: RowOf<Type>): RecordOf<Type> {
  const { booleanFields, jsonFields } = ENCODED_FIELDS[recordType];
  const record: Record<string, unknown> = { ...row };
  for (const field of booleanFields) if (record[field] !== null) record[field] = record[field] === 1;
  for (const field of jsonFields) if (record[field] !== null) record[field] = JSON.parse(String(record[field]));
  return record as RecordOf<Type>;
}
