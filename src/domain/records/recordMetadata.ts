import { z } from 'zod';

export const MAX_NAME_LENGTH = 80;
export const MAX_LINE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 10_000;

export const idSchema = z.string().min(1).max(200);
export const instantSchema = z.int();
export const yearSchema = z.int().min(0).max(9999);

/** The number of edits that each installation has made to a record, keyed by `installationId`. */
export const versionVectorSchema = z.record(idSchema, z.int().positive());
export type VersionVector = z.infer<typeof versionVectorSchema>;

export const recordMetadataSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable(),
  versionVector: versionVectorSchema,
});
type RecordMetadata = z.infer<typeof recordMetadataSchema>;

/** The part of a record that a caller supplies. `writeRecord` sets the rest. */
export type RecordFields<Stored extends RecordMetadata> = Omit<Stored, Exclude<keyof RecordMetadata, 'id'>>;

export function advanceVersionVector(vector: VersionVector, installationId: string): VersionVector {
  return { ...vector, [installationId]: (vector[installationId] ?? 0) + 1 };
}

/** Whether a version with `vector` was written with knowledge of every edit in `other`. */
export function includesVersionVector(vector: VersionVector, other: VersionVector): boolean {
  return Object.entries(other).every(([installationId, editCount]) => (vector[installationId] ?? 0) >= editCount);
}

/** Returns the smallest vector that includes all `vectors`. */
export function joinVersionVectors(vectors: VersionVector[]): VersionVector {
  const joined: VersionVector = {};
  for (const [installationId, editCount] of vectors.flatMap((vector) => Object.entries(vector))) {
    joined[installationId] = Math.max(joined[installationId] ?? 0, editCount);
  }
  return joined;
}

/** A form field of trimmed free text. */
export function createLimitedTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength.toLocaleString('en-US')} characters or fewer.`);
}
