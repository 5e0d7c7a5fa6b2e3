import type { MerchantSpelling } from '../../merchants/merchantIndex';
import { type Candidate, sumWeights } from '../candidates';
import { isAddress, isAddressOrPhone, isStreetAddress } from './addresses';
import { hasBusinessType, isOnlyBusinessType } from './businessTypes';
import { cleanName, hasGreeting } from './cleanName';
import { isThirdParty } from './domains';
import { type HeaderName, LOGO_HEIGHT_RATIO, MAX_HEADER_ROW_COUNT } from './listHeaderNames';
import { areKeysSimilar, createFoldedKey } from './matchKnownMerchant';
import { isSentence, isTransactionText } from './textPatterns';

const BASE_SCORE = 2;
const LARGE_HEIGHT_RATIO = 1.3;
const STYLIZED_LOGO_HEIGHT_RATIO = 2.5;
const MAX_ROWS_ABOVE_ADDRESS = 5;
const MIN_DISTINCTIVE_KEY_LENGTH = 4;
const BRANCH_PATTERN = /\b(mall|plaza|center|centre|square|village|airport|downtown|terminal)$/i;

const WEIGHTS = {
  isKnown: 7,
  isGreeted: 4,
  matchesDomain: 3,
  isFirstName: 2,
  precedesAddress: 1.5,
  hasBusinessType: 1.5,
  isLarge: 1,
  isRepeated: 1,
  isBranch: -1,
  isUnconfirmedLogo: -1,
  followsTransactionText: -1.5,
  isShort: -2,
  startsInLowerCase: -2.5,
  followsAddress: -2.5,
  isStreet: -2.5,
  isOnlyBusinessType: -3,
  isSecondLine: -3,
  isRestatedBelow: -3.5,
  isCity: -4,
  isSentence: -4,
};

/** Below another name, "Ross" is more likely a server and "DoorDash" an order type. */
function isDistinctive({ displayName, isAmbiguous }: MerchantSpelling): boolean {
  return !isAmbiguous && !isThirdParty(displayName);
}

/** OCR garbles or splits a logo, so the plain text that repeats it is the better reading. */
function restatesLogo(logo: HeaderName, other: HeaderName): boolean {
  if (logo.heightRatio < LOGO_HEIGHT_RATIO || other.firstRowIndex <= logo.lastRowIndex) return false;
  const logoKey = createFoldedKey(logo.name);
  const otherKey = createFoldedKey(other.name);
  const isRepetition = otherKey.includes(logoKey) || areKeysSimilar(logoKey, otherKey.slice(0, logoKey.length));
  return isRepetition && !isSentence(other.name);
}

/** Scores each of `names` by its position, its size and its agreement with the rest of the receipt. */
export function scoreHeaderNames(names: HeaderName[], rows: string[], domains: string[]): Candidate<HeaderName>[] {
  const rowKeys = rows.map(createFoldedKey);
  const domainKeys = domains.map(createFoldedKey).filter((key) => key.length >= MIN_DISTINCTIVE_KEY_LENGTH);
  const headerRows = rows.slice(0, MAX_HEADER_ROW_COUNT);
  const addressIndex = headerRows.findIndex(isAddressOrPhone);
  const streetIndex = headerRows.findIndex(isStreetAddress);
  // Text far above the address belongs to a survey or an offer.
  const firstName = names.find(
    ({ name, lastRowIndex }) =>
      addressIndex - lastRowIndex <= MAX_ROWS_ABOVE_ADDRESS &&
      name.length >= MIN_DISTINCTIVE_KEY_LENGTH &&
      !isSentence(name),
  );
  const transactionIndex = headerRows.findIndex(isTransactionText);

  return names.map((headerName, index) => {
    const { name, printedText, firstRowIndex, lastRowIndex, heightRatio, knownSpelling } = headerName;
    const key = createFoldedKey(name);
    const isShort = key.length < MIN_DISTINCTIVE_KEY_LENGTH;
    const repetitions = rows.filter(
      (_, rowIndex) => !isShort && rowIndex !== firstRowIndex && rowKeys[rowIndex]?.includes(key),
    );
    const previousRow = rows[firstRowIndex - 1] ?? '';
    const precedesAddress = [addressIndex, streetIndex].includes(lastRowIndex + 1);
    const isAboveAddress = precedesAddress || firstRowIndex <= addressIndex;
    const leadsHeader = (index === 0 || headerName === firstName) && (isAboveAddress || addressIndex < 0);
    const score = sumWeights(WEIGHTS, {
      isKnown: knownSpelling !== null && (leadsHeader || isDistinctive(knownSpelling)),
      isGreeted:
        hasGreeting(printedText) || (isAboveAddress && hasGreeting(previousRow) && cleanName(previousRow) === ''),
      matchesDomain: !isShort && domainKeys.some((domainKey) => domainKey.includes(key) || key.startsWith(domainKey)),
      isFirstName: headerName === firstName || (index === 0 && isShort && precedesAddress),
      precedesAddress,
      hasBusinessType: hasBusinessType(`${name} ${printedText}`),
      isLarge: heightRatio >= LARGE_HEIGHT_RATIO,
      isRepeated: repetitions.some((text) => !isAddress(text)),
      isUnconfirmedLogo: heightRatio >= STYLIZED_LOGO_HEIGHT_RATIO && repetitions.length === 0,
      isBranch: BRANCH_PATTERN.test(name),
      followsTransactionText: !isAboveAddress && transactionIndex >= 0 && firstRowIndex > transactionIndex,
      startsInLowerCase: /^[a-z]/.test(name),
      isShort,
      followsAddress: !isAboveAddress && addressIndex >= 0 && !hasGreeting(printedText),
      isStreet: repetitions.some(isStreetAddress),
      isCity: repetitions.some((text) => isAddress(text) && createFoldedKey(text).startsWith(key)),
      isOnlyBusinessType: isOnlyBusinessType(name),
      isSecondLine:
        names[index - 1]?.firstRowIndex !== firstRowIndex && names[index - 1]?.lastRowIndex === firstRowIndex,
      isRestatedBelow: names.some((other) => other.firstRowIndex <= addressIndex && restatesLogo(headerName, other)),
      isSentence: knownSpelling === null && isSentence(name),
    });
    return { value: headerName, score: BASE_SCORE + score };
  });
}
