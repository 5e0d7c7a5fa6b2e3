import { getMerchantIndex, type MerchantSpelling, splitNameWords } from '../../merchants/merchantIndex';
import type { Candidate } from '../candidates';
import { cleanName, hasGreeting } from './cleanName';
import { createFoldedKey, listEmbeddedSpellings, matchKnownName } from './matchKnownMerchant';
import { isAddress, isSentence, THIRD_PARTY_PATTERN, TRANSACTION_TEXT_PATTERN } from './textPatterns';

const SCORES = {
  greetedChain: 9,
  chainDomain: 8,
  chainAlias: 8,
  repeatedChain: 7,
  spelledDomain: 5,
  chain: 4.5,
  greetedName: 4.5,
  otherDomain: 2,
};
const MAX_DOMAIN_COUNT = 5;
const MIN_WORD_LENGTH = 3;

const PRICE_PATTERN = /\d[.,]\d\d(?!\d)/;
const DOMAIN_PATTERN = /(?<![a-z\d-])([a-z\d-]{2,40}) ?[.,] ?(?:c[o0]m|net|org|biz)(?![a-z]{2}|e\b)/g;

export type Mention = Candidate<string> & { isChain: boolean };

function createChainMention({ displayName }: MerchantSpelling, score: number): Mention {
  return { value: displayName, score, isChain: true };
}

/** Lists the names of the web and email domains in `rows`, without "www" and ".com". */
export function listDomains(rows: string[]): string[] {
  const matches = [...rows.join('\n').toLowerCase().matchAll(DOMAIN_PATTERN)];
  const domains = matches.map(([, domain = '']) => domain.replace(/^www/, ''));
  return [...new Set(domains)]
    .filter((domain) => domain.length > 1 && !THIRD_PARTY_PATTERN.test(domain))
    .slice(0, MAX_DOMAIN_COUNT);
}

function listGreetingMentions(rows: string[]): Mention[] {
  return rows.flatMap((text, rowIndex) => {
    if (!hasGreeting(text)) return [];
    const name = cleanName(text) || cleanName(rows[rowIndex + 1] ?? '');
    const spelling = matchKnownName(name);
    if (spelling) return [createChainMention(spelling, SCORES.greetedChain)];
    const isName = /^\D{3,}$/.test(name) && !isSentence(name) && !TRANSACTION_TEXT_PATTERN.test(name);
    return isName ? [{ value: name, score: SCORES.greetedName, isChain: false }] : [];
  });
}

/** Returns the words that spell `domain` outside a web address, such as "Blue Door Cafe" for "bluedoorcafe". */
function findSpelledDomain(domain: string, text: string): string | undefined {
  const spacedLetters = [...domain.replaceAll('-', '')].join("[ '’&.-]{0,3}");
  return new RegExp(String.raw`(?<![\w@./])${spacedLetters}(?!\w| ?[.,] ?(c[o0]m|net|org|biz))`, 'i').exec(text)?.[0];
}

function createDomainMention(domain: string, rows: string[]): Mention {
  const spelling =
    getMerchantIndex().get(domain) ??
    matchKnownName(domain.replace(/^(tell|talkto|my)|(listens|feedback|survey|cares)$/g, ''));
  if (spelling) return createChainMention(spelling, SCORES.chainDomain);
  const spelledDomain = findSpelledDomain(domain, rows.join('\n'));
  if (spelledDomain && /^[A-Z]/.test(spelledDomain))
    return { value: spelledDomain, score: SCORES.spelledDomain, isChain: false };
  return { value: domain.charAt(0).toUpperCase() + domain.slice(1), score: SCORES.otherDomain, isChain: false };
}

/** Removes the rows where a brand is a product, such as a gift card or "chipotle mayo". */
function removeProductRows(rows: string[]): string[] {
  const startIndex = rows.findIndex((text) => PRICE_PATTERN.test(text));
  const endIndex = rows.findIndex((text, index) => index >= startIndex && /total/i.test(text));
  return rows.filter(
    (text, index) => !PRICE_PATTERN.test(text) && (startIndex < 0 || index < startIndex || index > endIndex),
  );
}

function listWordsAndPairs(text: string): string[] {
  const words = splitNameWords(text);
  const pairs = words.slice(1).map((word, index) => `${words[index]}${word}`);
  return [
    ...words.filter((word) => word.length >= MIN_WORD_LENGTH),
    ...pairs.filter((pair) => pair.length >= 2 * MIN_WORD_LENGTH),
  ];
}

function listChainMentions(rows: string[]): Mention[] {
  const textRows = removeProductRows(rows).filter((text) => !isAddress(text));
  const embeddedSpellings = listEmbeddedSpellings(textRows.map(createFoldedKey).join('\n'));
  const wordSpellings = textRows
    .flatMap(listWordsAndPairs)
    .flatMap((word) => getMerchantIndex().get(word) ?? [])
    .filter((spelling) => !embeddedSpellings.includes(spelling));
  const occurrences = [...embeddedSpellings, ...wordSpellings];

  return [...new Set(occurrences)].flatMap((spelling) => {
    const isRepeated = occurrences.indexOf(spelling) !== occurrences.lastIndexOf(spelling);
    if (THIRD_PARTY_PATTERN.test(spelling.displayName)) return [];
    if (spelling.isAlias) return [createChainMention(spelling, SCORES.chainAlias)];
    if (spelling.isAmbiguous) return isRepeated ? [createChainMention(spelling, SCORES.chain)] : [];
    return [createChainMention(spelling, isRepeated ? SCORES.repeatedChain : SCORES.chain)];
  });
}

/** Lists the merchants that greetings, web addresses, slogans and footers name. */
export function listMentions(rows: string[], domains: string[]): Mention[] {
  return [
    ...listGreetingMentions(rows),
    ...domains.map((domain) => createDomainMention(domain, rows)),
    ...listChainMentions(rows),
  ];
}
