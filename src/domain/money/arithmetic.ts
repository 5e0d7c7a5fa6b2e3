/**
 * Returns `value × numerator ÷ denominator` for integers, with halves rounded away from zero so that a negated input
 * gives the negated result. The product is a BigInt because two cent amounts can multiply past 2^53.
 */
export function multiplyByRatio(value: number, numerator: number, denominator: number): number {
  if (denominator <= 0) throw new RangeError(`denominator must be positive, got ${denominator}`);
  const product = BigInt(value) * BigInt(numerator);
  const divisor = BigInt(denominator);
  const roundingOffset = product < 0n ? -divisor : divisor;
  return Number((2n * product + roundingOffset) / (2n * divisor));
}

export function sumBy<Element>(elements: readonly Element[], getValue: (element: Element) => number): number {
  return elements.reduce((sum, element) => sum + getValue(element), 0);
}
