import { z } from 'zod';

/** The outcome of parsing typed text. `message` is shown beside the field. */
export type ParseResult<Value> = { isValid: true; value: Value } | { isValid: false; message: string };

/** Wraps `parseText` as the schema of a form field that holds text and submits the parsed value. */
export function createTextFieldSchema<Value>(
  parseText: (text: string) => ParseResult<Value>,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const result = parseText(text);
    if (result.isValid) return result.value;
    context.addIssue(result.message);
    return z.NEVER;
  });
}
