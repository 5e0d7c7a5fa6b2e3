import { selectCandidate, type Selection } from '../candidates';
import type { Row } from '../layout/groupRows';
import { MAX_MERCHANT_LENGTH } from '../receiptProposal';
import { formatName } from './formatName';
import { listHeaderNames } from './listHeaderNames';
import { listMentions } from './listMentions';

const MIN_SCORE = 2;

/** Selects the merchant's name from the header and from mentions elsewhere on the receipt. */
export function findMerchant(rows: Row[]): Selection<string> {
  const candidates = [...listHeaderNames(rows), ...listMentions(rows.map((row) => row.text))]
    .map(({ value, score }) => ({ value: formatName(value), score }))
    .filter(({ value, score }) => score > 0 && value.length <= MAX_MERCHANT_LENGTH);
  return selectCandidate(candidates, MIN_SCORE);
}
