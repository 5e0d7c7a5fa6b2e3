import { type Candidate, selectCandidate, type Selection } from '../candidates';
import type { Row } from '../layout/groupRows';
import { MAX_MERCHANT_LENGTH } from '../receiptProposal';
import { listDomains } from './domains';
import { formatName } from './formatName';
import { listHeaderNames, MAX_HEADER_ROW_COUNT } from './listHeaderNames';
import { isConfirmedChain, listMentions } from './listMentions';
import { createFoldedKey } from './matchKnownMerchant';
import { removeCustomerText } from './removeCustomerText';
import { removeViewerText } from './removeViewerText';
import { resolveName } from './resolveName';
import { scoreHeaderNames } from './scoreHeaderNames';

const MIN_SCORE = 2;

/** Keeps the best of the candidates that differ only in spacing, punctuation or similar glyphs. */
function removeRespellings(candidates: Candidate<string>[]): Candidate<string>[] {
  const candidatesByKey = new Map<string, Candidate<string>>();
  for (const candidate of candidates) {
    const key = createFoldedKey(candidate.value);
    if (candidate.score > (candidatesByKey.get(key)?.score ?? 0)) candidatesByKey.set(key, candidate);
  }
  return [...candidatesByKey.values()];
}

/** Selects the merchant's name from the header and from mentions elsewhere on the receipt. */
export function findMerchant(printedRows: Row[]): Selection<string> {
  const rows = removeCustomerText(removeViewerText(printedRows));
  const rowTexts = rows.map((row) => row.text);
  const domains = listDomains(rowTexts);
  const mentions = listMentions(rowTexts, domains);
  const headerNames = listHeaderNames(rows);
  const context = {
    headerNames,
    headerRows: rowTexts.slice(0, MAX_HEADER_ROW_COUNT),
    domains,
    mentions,
  };
  const scoredNames = scoreHeaderNames(headerNames, rows, domains).filter(({ score }) => score > 0);
  const headerCandidates = scoredNames.map(({ value, score }) => ({ value: resolveName(value, context), score }));
  // With an equal score and a later index, each becomes the runner-up of its header name.
  const otherNames = scoredNames.flatMap(({ value: { otherName }, score }) =>
    otherName ? [{ value: otherName, score }] : [],
  );

  // A mention that is only part of a header name would displace the complete name.
  const headerKeys = headerCandidates
    .filter(({ score }) => score >= MIN_SCORE)
    .map(({ value }) => createFoldedKey(value));
  const newMentions = mentions.filter(
    (mention) => isConfirmedChain(mention) || !headerKeys.some((key) => key.includes(createFoldedKey(mention.value))),
  );
  const candidates = [...headerCandidates, ...otherNames, ...newMentions]
    .map(({ value, score }) => ({ value: formatName(value), score }))
    .filter(({ value }) => value.length <= MAX_MERCHANT_LENGTH);
  return selectCandidate(removeRespellings(candidates), MIN_SCORE);
}
