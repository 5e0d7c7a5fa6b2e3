// The native module passes on only the system's description of an error, with no code.
const OVERFLOW_PATTERN = /context (window|size)/i;
const REFUSAL_PATTERN = /unsafe|guardrail|sensitive|refus/i;
const UNAVAILABLE_PATTERN = /not available|unavailable/i;

export function describeModelFailure(error: unknown): string {
  const description = String(error);
  if (OVERFLOW_PATTERN.test(description))
    return 'That was too much for the helper to read at once. Try a shorter question.';
  if (REFUSAL_PATTERN.test(description)) return 'The helper wouldn’t answer that. Try asking it in other words.';
  if (UNAVAILABLE_PATTERN.test(description))
    return 'Apple Intelligence isn’t ready. Check that it’s on, then try again.';
  return 'The helper couldn’t answer just now. Please try again.';
}
