import { endsWithBusinessType, hasBusinessType } from './businessTypes';

const STATE = [
  'A[LKZR]|C[AOT]|D[EC]|FL|GA|HI|I[DLNA]|K[SY]|LA|M[EDAINSOT]',
  'N[EVHJMYCD]|[O0][HKR]|P[AR]|RI|S[CD]|T[NX]|UT|V[TA]|W[AVIY]',
].join('|');
const STREET_TYPE = [
  'st|street|ave?|avenue|b[l1i]vd|boulevard|rd|road|dr|drive|hwy|highway|pkwy|parkway|ln|lane|way',
  'pike|plaza|plz|pl|sq|ct|court|route|rte|broadway|circle|trail',
].join('|');

const ADDRESS_PATTERNS = [
  // 214 Alder St, with and without spaces, but not "21st Street Optical"
  new RegExp(String.raw`^(?!\d+(st|nd|rd|th) \w+ [a-z]{3})\W?\d.*\b(${STREET_TYPE})\b`, 'i'),
  /^\d+.*(street|ave|avenue|blvd|road|rd|drive|lane|way|hwy|pkwy|st|dr)\.?$|^\d{3}.*(street|avenue|blvd|pkwy|hwy)/i,
  // Suite 4, P.O. Box
  /\b(suite|ste)\b\W*(\w*\d|[a-z]\b)|\bp\.? ?o\.? box\b/i,
  // Next to the library
  /^\W*(next to|across from|corner of|located|inside the) /i,
  // WA 98501
  new RegExp(String.raw`(${STATE})[ .,]{0,3}\d{5}(-\d{4})?$|\b(${STATE})[ .,]{1,3}\d{5}`, 'i'),
  // Olympia, WA
  new RegExp(String.raw`[a-z]{3} ?(,|\.(?! ?co)) ?(${STATE})\.?$`, 'i'),
  // Olympia, Washington 98501
  /[a-z], ?[a-z ]{2,14}[ ,.]{0,2}\d{5}\b/i,
];
/** These also match names, so they count only without a business type. */
const AMBIGUOUS_ADDRESS_PATTERNS = [
  // 214 North Alder
  /^\d{3,5} ?[a-z]+\.? [a-z\d]/i,
  // Alder Blvd, but not "Fernwood - Alder Blvd"
  /^[^-]*\b(ave|blvd|pkwy|hwy|rd|shopping (center|ctr|plaza)|(international|int'?l) airport)\.?$/i,
];

export const STREET_SUFFIX_PATTERN = new RegExp(String.raw`(?<=[a-z]),? \d{2,5} (\S+ ){1,3}(${STREET_TYPE})\.?$`, 'i');
export const PHONE_PATTERN = /(?<!\d)\(? ?\d{3} ?[)/.-]{0,2} ?\d{3} ?[.-]? ?\d{4}(?!\d)/;

/** True for a street or a city line, but not for a name such as "5th Street Grill". */
export function isAddress(text: string): boolean {
  if (AMBIGUOUS_ADDRESS_PATTERNS.some((pattern) => pattern.test(text)) && !hasBusinessType(text)) return true;
  return ADDRESS_PATTERNS.some((pattern) => pattern.test(text)) && !endsWithBusinessType(text);
}

export function isStreetAddress(text: string): boolean {
  return /^\d/.test(text) && isAddress(text);
}

export function isAddressOrPhone(text: string): boolean {
  return isAddress(text) || PHONE_PATTERN.test(text);
}
