import { type Candidate, sumWeights } from '../candidates';
import { computeMedian } from '../layout/geometry';
import type { Row } from '../layout/groupRows';
import { cleanName, hasGreeting } from './cleanName';
import { listDomains } from './listMentions';
import { createFoldedKey, matchKnownName } from './matchKnownMerchant';
import {
  BUSINESS_TYPE_PATTERN,
  isAddress,
  PHONE_PATTERN,
  SENTENCE_PATTERN,
  TRANSACTION_TEXT_PATTERN,
  WEB_ADDRESS_PATTERN,
} from './textPatterns';

const MAX_HEADER_ROW_COUNT = 20;
const LARGE_TEXT_RATIO = 1.3;
const BASE_SCORE = 2;

const WEIGHTS = {
  isKnown: 7,
  isFirstName: 2,
  isLarge: 1,
  precedesAddress: 1.5,
  isGreeted: 3,
  hasBusinessType: 1.5,
  matchesDomain: 3,
  isRepeated: 1,
  followsAddress: -2.5,
  followsTransactionText: -1.5,
  isSentence: -4,
  isShort: -2,
  startsInLowerCase: -1.5,
  isCity: -3,
  isOnlyBusinessType: -3,
};

type HeaderText = { text: string; name: string; rowIndex: number; height: number };

function getRowHeight(row: Row): number {
  return computeMedian(row.lines.map((line) => line.height));
}

function isContactText(text: string): boolean {
  return isAddress(text) || PHONE_PATTERN.test(text);
}

function isOnlyBusinessType(name: string): boolean {
  const remainder = name
    .replace(new RegExp(BUSINESS_TYPE_PATTERN, 'gi'), '')
    .replace(/\b(and|the|italian|mexican|chinese|japanese|thai|indian|american|family|fine)\b/gi, '');
  return !/[a-z\d]{2}/i.test(remainder);
}

function canBeName({ name }: HeaderText): boolean {
  const letterCount = name.replace(/[^\p{L}]/gu, '').length;
  if (letterCount < 2) return false;
  if (WEB_ADDRESS_PATTERN.test(name)) return false;
  return (
    matchKnownName(name) !== null ||
    (letterCount * 2 > name.length && !isContactText(name) && !TRANSACTION_TEXT_PATTERN.test(name))
  );
}

function splitColumns(row: Row): string[] {
  const columns: string[] = [];
  row.lines.forEach((line, index) => {
    const previous = row.lines[index - 1];
    const isAdjacent = previous && line.x - previous.x - previous.width < (3 * previous.width) / previous.text.length;
    columns.push(isAdjacent ? `${columns.pop()} ${line.text}` : line.text);
  });
  return columns;
}

function listHeaderTexts(rows: Row[]): HeaderText[] {
  const firstPriceIndex = rows.findIndex(({ text }, index) => index > 1 && /\d\.\d\d( ?[A-Z])?$/.test(text));
  return rows
    .slice(0, Math.min(MAX_HEADER_ROW_COUNT, firstPriceIndex < 0 ? rows.length : firstPriceIndex))
    .flatMap((row, rowIndex) =>
      splitColumns(row)
        .filter((text) => text.length < 80 && !(isAddress(text) && !matchKnownName(text)))
        .map((text) => ({ text, name: cleanName(text), rowIndex, height: getRowHeight(row) })),
    )
    .filter(canBeName);
}

export function listHeaderNames(rows: Row[]): Candidate<string>[] {
  const texts = rows.map((row) => row.text);
  const rowKeys = texts.map(createFoldedKey);
  const domainKeys = listDomains(texts).map(createFoldedKey);
  const bodyHeight = computeMedian(rows.map(getRowHeight));
  const header = texts.slice(0, MAX_HEADER_ROW_COUNT);
  const addressIndex = header.findIndex(isContactText);
  const transactionIndex = header.findIndex((t) => TRANSACTION_TEXT_PATTERN.test(t));
  const headerTexts = listHeaderTexts(rows);
  const first = headerTexts.find(({ name }) => name.length > 3 && !SENTENCE_PATTERN.test(name));
  return headerTexts.map((headerText, index) => {
    const { text, rowIndex, height } = headerText;
    const next = headerTexts[index + 1];
    const joins =
      next?.rowIndex === rowIndex + 1 && isOnlyBusinessType(next.name) && !BUSINESS_TYPE_PATTERN.test(headerText.name);
    const name = joins ? `${headerText.name} ${next.name}` : headerText.name;
    const key = createFoldedKey(headerText.name);
    const spelling = (next && matchKnownName(`${headerText.name} ${next.name}`)) ?? matchKnownName(name);
    const others = rowKeys.flatMap((rowKey, i) =>
      i !== rowIndex && key.length > 3 && rowKey.includes(key) ? [texts[i] ?? ''] : [],
    );
    const score = sumWeights(WEIGHTS, {
      isKnown: spelling !== null,
      isFirstName: headerText === first,
      isLarge: height > bodyHeight * LARGE_TEXT_RATIO,
      precedesAddress: rowIndex + (joins ? 2 : 1) === addressIndex,
      isGreeted:
        hasGreeting(text) || (hasGreeting(texts[rowIndex - 1] ?? '') && cleanName(texts[rowIndex - 1] ?? '') === ''),
      hasBusinessType: BUSINESS_TYPE_PATTERN.test(text) || joins,
      matchesDomain:
        key.length > 3 &&
        domainKeys.some((domain) => domain.includes(key) || (domain.length > 3 && key.startsWith(domain))),
      isRepeated: others.some((other) => !isAddress(other)),
      followsAddress: addressIndex >= 0 && rowIndex > addressIndex,
      followsTransactionText: transactionIndex >= 0 && rowIndex >= transactionIndex && rowIndex > addressIndex,
      isSentence: SENTENCE_PATTERN.test(name),
      isShort: key.length <= 3,
      startsInLowerCase: /^[a-z]/.test(name),
      isCity: others.some(isAddress),
      isOnlyBusinessType: isOnlyBusinessType(name),
    });
    return { value: spelling?.displayName ?? name, score: BASE_SCORE + score };
  });
}
