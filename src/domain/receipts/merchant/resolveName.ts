import { isAddress } from './addresses';
import { endsWithBusinessType, hasBusinessType, isOnlyBusinessType } from './businessTypes';
import { type HeaderName, LOGO_HEIGHT_RATIO } from './listHeaderNames';
import type { Mention } from './listMentions';
import { areKeysSimilar, createFoldedKey } from './matchKnownMerchant';

const GENERIC_TYPE_PATTERN = /restaurants?|stores?|pharmacy|super ?markets?|\b(co|company)\b/gi;
const MIN_PLACE_KEY_LENGTH = 4;

export type NameContext = { headerRows: string[]; domains: string[]; mentions: Mention[] };

/** True for "Denny's Auto Repair", which begins with a chain's name but says more than that name does. */
function extendsChainName(name: string, chainName: string): boolean {
  if (!createFoldedKey(name).startsWith(createFoldedKey(chainName))) return false;
  const remainder = name.slice(chainName.length).replace(GENERIC_TYPE_PATTERN, '').trim();
  return remainder.length > chainName.length && hasBusinessType(remainder);
}

/** True when `tail` names the branch of the business `head`, such as its city or its street. */
function isBranchName(head: string, separator: string, tail: string, { headerRows, domains }: NameContext): boolean {
  if (hasBusinessType(tail) || isOnlyBusinessType(head)) return false;
  if (tail.length <= head.length && domains.map(createFoldedKey).includes(createFoldedKey(head))) return true;

  const tailKey = createFoldedKey(tail);
  if (tailKey.length < MIN_PLACE_KEY_LENGTH) return false;
  const addressKeys = headerRows.filter(isAddress).map(createFoldedKey);
  if (endsWithBusinessType(head)) return separator !== ' ' || addressKeys.some((key) => key.includes(tailKey));
  const isOnePhrase = /of|at/i.test(separator) && !head.includes(' '); // "Taste of Olympia"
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
  if (key.includes(mentionKey) || mentionKey.includes(key)) return mention.isChain;
  const canCorrect = mention.isChain || mention.kind === 'spelledDomain' || heightRatio >= LOGO_HEIGHT_RATIO;
  return canCorrect && mention.kind !== 'otherDomain' && areKeysSimilar(key, mentionKey);
}

/** Returns the name to propose for a header text: a chain by its listed name, any other without its branch. */
export function resolveName(headerName: HeaderName, context: NameContext): string {
  const { name, knownSpelling } = headerName;
  const betterName =
    knownSpelling?.displayName ?? context.mentions.find((mention) => isBetterReading(mention, headerName))?.value;
  return betterName && !extendsChainName(name, betterName) ? betterName : removeBranchName(name, context);
}
