import { selectCandidate, sumWeights } from '../candidates';

const MIN_SCORE = 2;
const WEIGHTS = { isMasked: 1, hasCardLength: 1, hasBrand: 2, hasAccountLabel: 1, isNearBrand: 1, hasLoyaltyLabel: -4 };

const BRAND = String.raw`visa|master ?card|\bmc\b|amex|american express|discover|debit|credit`;
const BRAND_PATTERN = new RegExp(BRAND, 'i');
const LAST_FOUR = String.raw`(\d{4})(?!\d|[.,/]\d)`;
// American Express prints five digits.
const MASKED_NUMBER_PATTERN = new RegExp(String.raw`[x*•·#×][ -]?[x*•·#×][ -]?\d?${LAST_FOUR}`, 'i');
const LABELLED_NUMBER_PATTERN = new RegExp(
  String.raw`(?:${BRAND}|card|ending(?: in| with)?|last (?:4|four))[ :#([x*•.…-]{0,6}${LAST_FOUR}`,
  'i',
);
const FULL_MASK_PATTERN = /([x*•] ?){11}\d/i;
const ACCOUNT_LABEL_PATTERN = /card|acct|account|ending/i;
const LOYALTY_LABEL_PATTERN = /reward|member|loyal|gift|club|customer|phone|points|advantage|extra|plus|###-###-/i;

/** Returns the last four digits of the payment card, and not those of a loyalty or gift card. */
export function findCardLastFour(rows: string[]): string | null {
  const candidates = rows.flatMap((text, rowIndex) => {
    const maskedDigits = MASKED_NUMBER_PATTERN.exec(text)?.[1];
    const value = maskedDigits ?? LABELLED_NUMBER_PATTERN.exec(text)?.[1];
    if (value === undefined) return [];
    const score = sumWeights(WEIGHTS, {
      isMasked: maskedDigits !== undefined,
      hasCardLength: FULL_MASK_PATTERN.test(text),
      hasBrand: BRAND_PATTERN.test(text),
      hasAccountLabel: ACCOUNT_LABEL_PATTERN.test(text),
      isNearBrand: rows.slice(Math.max(0, rowIndex - 2), rowIndex + 3).some((row) => BRAND_PATTERN.test(row)),
      hasLoyaltyLabel: LOYALTY_LABEL_PATTERN.test(text) && !BRAND_PATTERN.test(text),
    });
    return [{ value, score }];
  });
  return selectCandidate(candidates, MIN_SCORE).proposed;
}
