import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

export const optionalTextParam = z.string().min(1).optional().catch(undefined);
export const optionalYearParam = z.coerce.number().int().min(1900).max(2999).optional().catch(undefined);

/** Any app can open a link into this one, so every field of `schema` must `catch` an invalid value. */
export function useRouteParams<Params>(schema: z.ZodType<Params>): Params {
  return schema.parse(useLocalSearchParams());
}
