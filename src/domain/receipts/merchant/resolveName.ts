import type { HeaderName } from './listHeaderNames';
import { areKeysSimilar, createFoldedKey } from './matchKnownMerchant';
import { BUSINESS_TYPE_PATTERN, isAddress, isOnlyBusinessType } from './textPatterns';

const GENERIC_TYPE_PATTERN = /restaurants?|stores?|pharmacy|super ?markets?|\b(co|company)\b/gi;
const MIN_CITY_LENGTH = 4;

export type NameContext = { headerRows: string[]; domains: string[]; mentionedChains: string[] };

/** True for "Denny's Auto Repair", which begins with a chain's name but says more than the name does. */
function extendsChainName(name: string, chainName: string): boolean {
  if (!createFoldedKey(name).startsWith(createFoldedKey(chainName))) return false;
  const remainder = name.slice(chainName.length).replace(GENERIC_TYPE_PATTERN, '').trim();
  return remainder.length > chainName.length && BUSINESS_TYPE_PATTERN.test(remainder);
}

/** Removes a trailing city of the address, or whatever branch name follows the words that spell the domain. */
function removeBranch(name: string, { headerRows, domains }: NameContext): string {
  const addressKeys = headerRows.filter(isAddress).map(createFoldedKey);
  const domainKeys = domains.map(createFoldedKey);
  for (const separator of name.matchAll(/[ ,-]+(of |at )?/gi)) {
    const head = name.slice(0, separator.index);
    const tail = name.slice(separator.index + separator[0].length);
    const tailKey = createFoldedKey(tail);
    const isPartOfName = separator[1] !== undefined && !head.includes(' ');
    const isCity =
      !isPartOfName && tailKey.length >= MIN_CITY_LENGTH && addressKeys.some((key) => key.startsWith(tailKey));
    const isBranch = isCity || (domainKeys.includes(createFoldedKey(head)) && tail.length <= head.length);
    if (isBranch && !BUSINESS_TYPE_PATTERN.test(tail) && !isOnlyBusinessType(head)) return head;
  }
  return name;
}

/** Returns the name to propose for a header text: a chain by its listed name, any other without its branch. */
export function resolveName({ name, knownSpelling }: HeaderName, context: NameContext): string {
  const key = createFoldedKey(name);
  const chainName =
    knownSpelling?.displayName ??
    context.mentionedChains.find(
      (chain) => key.includes(createFoldedKey(chain)) || areKeysSimilar(key, createFoldedKey(chain)),
    );
  return chainName && !extendsChainName(name, chainName) ? chainName : removeBranch(name, context);
}
