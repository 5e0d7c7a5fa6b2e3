import type { MerchantSpelling } from '../../merchants/merchantIndex';
import { isAddress } from './addresses';
import { endsWithBusinessType, hasBusinessType, isOnlyBusinessType } from './businessTypes';
import { hasIrregularCase } from './formatName';
import { type HeaderName, LOGO_HEIGHT_RATIO } from './headerName';
import { isConfirmedChain, type Mention } from './listMentions';
import { areKeysSimilar, createFoldedKey, getChainName } from './matchKnownMerchant';

const GENERIC_TYPE_PATTERN = /restaurants?|stores?|pharmacy|super ?markets?|\b(co|company)\b/gi;
const MIN_PLACE_KEY_LENGTH = 4;

export type NameContext = { headerNames: HeaderName[]; headerRows: string[]; domains: string[]; mentions: Mention[] };

/** True for "Denny's Auto Repair", which begins with a chain's name but says more than that name does. */
function extendsChainName(name: string, chainName: string): boolean {
  const remainder = name.slice(chainName.length).replace(GENERIC_TYPE_PATTERN, '').trim();
  return remainder.length > chainName.length && hasBusinessType(remainder);
}

/** Resolves a `name` that begins with `spelling`. */
function resolveChainName(name: string, spelling: MerchantSpelling): string {
  const listedName = spelling.merchant.name;
  if (areKeysSimilar(createFoldedKey(name), createFoldedKey(listedName))) return listedName;
  return extendsChainName(name, spelling.text) ? name : getChainName(spelling);
}

/** True when `tail` names the branch of the business `head`, such as its city or its street. */
function isBranchName(head: string, separator: string, tail: string, context: NameContext): boolean {
  const { headerNames, headerRows, domains } = context;
  if (hasBusinessType(tail) || isOnlyBusinessType(head)) return false;
  const standaloneKeys = [...domains, ...headerNames.map(({ name }) => name)].map(createFoldedKey);
  const canBeBranch = tail.length <= head.length || / at /i.test(separator);
  if (canBeBranch && standaloneKeys.includes(createFoldedKey(head))) return true;

  const tailKey = createFoldedKey(tail);
  if (tailKey.length < MIN_PLACE_KEY_LENGTH) return false;
  const addressKeys = headerRows.filter(isAddress).map(createFoldedKey);
  if (endsWithBusinessType(head)) return separator !== ' ' || addressKeys.some((key) => key.includes(tailKey));
  // "Taste of Olympia", "Little Olympia"
  const isOnePhrase = !head.includes(' ') && (/of|at/i.test(separator) || head.length < tail.length);
  return !isOnePhrase && addressKeys.some((key) => key.startsWith(tailKey));
}

function removeBranchName(name: string, context: NameContext): string {
  const branchMatch = [...name.matchAll(/[ -]+(?:of |at )?/gi)].find(({ 0: separator, index }) =>
    isBranchName(name.slice(0, index), separator, name.slice(index + separator.length), context),
  );
  return name.slice(0, branchMatch?.index).replace(/,$/, '');
}

/** True when `mention` is a cleaner reading of `headerName`. */
function isBetterReading(mention: Mention, { name, heightRatio }: HeaderName): boolean {
  const key = createFoldedKey(name);
  const mentionKey = createFoldedKey(mention.value);
  if (key.includes(mentionKey)) return isConfirmedChain(mention);
  if (mention.kind === 'otherDomain') return hasIrregularCase(name) && areKeysSimilar(key, mentionKey);
  // A mention that ends with the name restores a start that OCR dropped.
  if (mentionKey.includes(key)) return mention.isChain || mentionKey.endsWith(key);
  // A logo often omits the last words of the name.
  if (heightRatio >= LOGO_HEIGHT_RATIO && areKeysSimilar(key, mentionKey.slice(0, key.length))) return true;
  const canCorrect = mention.isChain || mention.kind === 'spelledDomain' || heightRatio >= LOGO_HEIGHT_RATIO;
  return canCorrect && areKeysSimilar(key, mentionKey);
}

/** Returns the name to propose for a header text: a chain as the list spells it, any other without its branch. */
export function resolveName(headerName: HeaderName, context: NameContext): string {
  const { name, knownSpelling } = headerName;
  if (knownSpelling && createFoldedKey(name).startsWith(createFoldedKey(knownSpelling.text))) {
    return resolveChainName(name, knownSpelling);
  }
  // The rest of the receipt is better evidence than an approximate match in the chain list.
  const betterReading = context.mentions.find(
    (mention) => (mention.isChain || !knownSpelling) && isBetterReading(mention, headerName),
  );
  return betterReading?.value ?? (knownSpelling ? getChainName(knownSpelling) : removeBranchName(name, context));
}
