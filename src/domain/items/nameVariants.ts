/**
 * Lists the spellings under which a typed `name` may be stored. The iPhone keyboard types a curly apostrophe where a
 * receipt or a statement has a straight one, and owners omit a leading "The".
 */
export function listNameVariants(name: string): string[] {
  const variants = [...new Set([name, name.replaceAll('’', "'"), name.replaceAll("'", '’')])];
  return [...variants, ...variants.map((variant) => `The ${variant}`)];
}
