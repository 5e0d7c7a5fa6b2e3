import { getMerchantIndex, type MerchantSpelling, splitNameWords } from '../../merchants/merchantIndex';
import type { Candidate } from '../candidates';
import { isAddress, isStreetAddress } from './addresses';
import { endsWithBusinessType, isOnlyBusinessType } from './businessTypes';
import { cleanName, hasGreeting } from './cleanName';
import { hasWebAddress, isThirdParty, removeProviderDomains } from './domains';
import { createFoldedKey, getChainName, listEmbeddedSpellings, matchKnownName } from './matchKnownMerchant';
import { isSentence, isTransactionText } from './textPatterns';

/** On the scale of `scoreHeaderNames`, where a plain name above the address scores 5.5. */
const SCORES = {
  greetedChain: 10,
  chainDomain: 9,
  chainAlias: 9,
  repeatedChain: 9,
  cardSlipChain: 9,
  senderChain: 9,
  senderName: 7,
  chain: 6.75,
  spelledDomain: 6,
  greetedName: 6,
  repeatedAmbiguousChain: 5,
  cardSlipName: 5,
  payeeChain: 3,
  payeeName: 3,
  footerName: 3,
  otherDomain: 2,
};
const MIN_WORD_LENGTH = 3;
const PRICE_PATTERN = /\d[.,]\d\d(?!\d)/;
const EMPLOYEE_PATTERN = /\b(server|cashier)\b/i;
const UNNAMED_GREETING_PATTERN = /^(our|in|local|small|here|today)\b|^(with|\w+ )?us\b/i;
const SURVEY_AFFIX_PATTERN = /^(tell|talkto|my)|(listens|feedback|survey|cares|experience)$/g;
/** "From: Name address", or "Name <address>" without the label. */
const SENDER_PATTERN = /^(?:from\b ?:? ?"?([^@]+?)"? [<([]?|([^@:]+) <)\S+@/i;
const GENERIC_SENDER_PATTERN = /reply|^(billing|orders?|support|notifications?|customer (care|service)|)$/i;
const PAYEE_PATTERN = /\b(?:payable|remit(?: payment)?|your payment) to:? ([^,]+)/i;
const CAPITALIZED_WORDS_PATTERN = /^([A-Z&][A-Za-z'’.]* ){1,4}[A-Z][A-Za-z]+$/;

export type Mention = Candidate<string> & { kind: keyof typeof SCORES; isChain: boolean };

function createChainMention(spelling: MerchantSpelling, kind: Mention['kind']): Mention {
  return { value: getChainName(spelling), score: SCORES[kind], kind, isChain: true };
}

function createNameMention(name: string, kind: Mention['kind']): Mention {
  return { value: name, score: SCORES[kind], kind, isChain: false };
}

/** False for a single or ambiguous mention, which can be part of another name: "Casa Chipotle", "Shell Beach Cafe". */
export function isConfirmedChain({ isChain, kind }: Mention): boolean {
  return isChain && kind !== 'chain' && kind !== 'repeatedAmbiguousChain';
}

function isPlausibleName(text: string): boolean {
  return /^[A-Z]\D{2,}$/.test(text) && !isSentence(text) && !isTransactionText(text) && !hasWebAddress(text);
}

/** Returns the mention of `name` as a chain or as any other business, or none if it cannot be a name. */
function listNameMentions(name: string, chainKind: Mention['kind'], nameKind: Mention['kind']): Mention[] {
  const spelling = matchKnownName(name);
  if (spelling) return [createChainMention(spelling, chainKind)];
  return isPlausibleName(name) ? [createNameMention(name, nameKind)] : [];
}

/** The last sender of an email is the merchant. Any earlier one forwarded it. */
function listSenderMentions(rows: string[]): Mention[] {
  const match = rows
    .map((text) => SENDER_PATTERN.exec(text))
    .filter((result) => result !== null)
    .at(-1);
  const name = cleanName(match?.[1] ?? match?.[2] ?? '').replace(/ via .*/i, '');
  return GENERIC_SENDER_PATTERN.test(name) || isThirdParty(name)
    ? []
    : listNameMentions(name, 'senderChain', 'senderName');
}

function listPayeeMentions(rows: string[]): Mention[] {
  return rows
    .flatMap((text) => PAYEE_PATTERN.exec(text)?.[1] ?? [])
    .flatMap((payee) => listNameMentions(cleanName(payee), 'payeeChain', 'payeeName'));
}

function listGreetingMentions(rows: string[]): Mention[] {
  return rows.flatMap((text, rowIndex) => {
    if (!hasGreeting(text)) return [];
    const sameRowName = cleanName(text);
    const name = sameRowName || cleanName(rows[rowIndex + 1] ?? '');
    const spelling = matchKnownName(name);
    if (spelling) return [createChainMention(spelling, 'greetedChain')];
    const isGreeted = sameRowName !== '' || /(to|at|choosing)$/i.test(text);
    return isGreeted && isPlausibleName(name) && !UNNAMED_GREETING_PATTERN.test(name)
      ? [createNameMention(name, 'greetedName')]
      : [];
  });
}

/** Returns the words that spell `domain` outside a web address, such as "Blue Door Cafe" for "bluedoorcafe". */
function findSpelledDomain(domain: string, text: string): string | undefined {
  const spacedLetters = [...domain.replaceAll('-', '')].join("[ '’&.-]{0,3}");
  return new RegExp(String.raw`(?<![\w@#./])${spacedLetters}(?!\w| ?[.,] ?(c[o0]m|net|org|biz))`, 'i').exec(text)?.[0];
}

function createDomainMention(domain: string, rows: string[]): Mention {
  const spelling = matchKnownName(domain) ?? matchKnownName(domain.replace(SURVEY_AFFIX_PATTERN, ''));
  if (spelling) return createChainMention(spelling, 'chainDomain');
  const spelledDomain = findSpelledDomain(domain, rows.filter((text) => !/powered by/i.test(text)).join('\n'));
  if (spelledDomain && /^[A-Z]/.test(spelledDomain)) return createNameMention(spelledDomain, 'spelledDomain');
  return createNameMention(domain.charAt(0).toUpperCase() + domain.slice(1), 'otherDomain');
}

/** Ignores a word in lower case, which is not a name: "sign-ups", "no staples". */
function listWordsAndPairs(text: string): string[] {
  const words = splitNameWords(text.replace(/(?<![\w'’])[a-z]+\b/g, ''));
  const pairs = words.slice(1).map((word, index) => `${words[index]}${word}`);
  return [
    ...words.filter((word) => word.length >= MIN_WORD_LENGTH),
    ...pairs.filter((pair) => pair.length >= 2 * MIN_WORD_LENGTH),
  ];
}

function listChainMentions(rows: string[]): Mention[] {
  const textRows = rows.filter((text) => !isAddress(text) && !EMPLOYEE_PATTERN.test(text)).map(removeProviderDomains);
  const embeddedSpellings = listEmbeddedSpellings(textRows.map(createFoldedKey).join('\n'));
  const wordSpellings = textRows
    .flatMap(listWordsAndPairs)
    .flatMap((word) => getMerchantIndex().get(word) ?? [])
    .filter((spelling) => !embeddedSpellings.includes(spelling));
  const occurrences = [...embeddedSpellings, ...wordSpellings];

  return [...new Set(occurrences)].flatMap((spelling) => {
    const isRepeated = occurrences.indexOf(spelling) !== occurrences.lastIndexOf(spelling);
    if (isThirdParty(spelling.merchant.name)) return [];
    if (spelling.isAlias) return [createChainMention(spelling, 'chainAlias')];
    if (spelling.isAmbiguous) return isRepeated ? [createChainMention(spelling, 'repeatedAmbiguousChain')] : [];
    return [createChainMention(spelling, isRepeated ? 'repeatedChain' : 'chain')];
  });
}

/** A card slip below the total repeats the name above the street address. */
function listCardSlipMentions(footerRows: string[]): Mention[] {
  return footerRows
    .filter((_, index) => isStreetAddress(footerRows[index + 1] ?? ''))
    .map(cleanName)
    .flatMap((name) => listNameMentions(name, 'cardSlipChain', 'cardSlipName'));
}

function listFooterNames(footerRows: string[]): Mention[] {
  return footerRows
    .filter((text) => CAPITALIZED_WORDS_PATTERN.test(text) && endsWithBusinessType(text))
    .filter((text) => isPlausibleName(text) && !isOnlyBusinessType(text))
    .map((text) => createNameMention(text, 'footerName'));
}

/** Lists the merchants that greetings, web addresses, slogans and footers name. */
export function listMentions(rows: string[], domains: string[]): Mention[] {
  // From the first price to the total, a brand is a product, such as a gift card or "chipotle mayo".
  const firstPriceIndex = rows.findIndex((text) => PRICE_PATTERN.test(text));
  const totalIndex = rows.findIndex((text, index) => index >= firstPriceIndex && /total|balance/i.test(text));
  const headerRows = rows.slice(0, Math.max(firstPriceIndex, 0));
  const footerRows = rows.slice(Math.max(firstPriceIndex, totalIndex) + 1).filter((text) => !PRICE_PATTERN.test(text));
  return [
    ...listGreetingMentions(rows),
    ...listSenderMentions(rows),
    ...listPayeeMentions(rows),
    ...domains.map((domain) => createDomainMention(domain, rows)).filter(({ value }) => !isThirdParty(value)),
    ...listChainMentions(firstPriceIndex < 0 ? rows : [...headerRows, ...footerRows]),
    ...(firstPriceIndex < 0 ? [] : [...listCardSlipMentions(footerRows), ...listFooterNames(footerRows)]),
  ];
}
