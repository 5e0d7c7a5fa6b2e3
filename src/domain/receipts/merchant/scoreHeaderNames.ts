import { type Candidate, sumWeights } from '../candidates';
import { overlapsHorizontally } from '../layout/geometry';
import type { Row } from '../layout/groupRows';
import { isAddress, isAddressOrPhone, isStreetAddress } from './addresses';
import { endsWithBusinessType, hasBusinessType, isOnlyBusinessType } from './businessTypes';
import { cleanName, hasGreeting } from './cleanName';
import { isThirdParty } from './domains';
import { hasIrregularCase } from './formatName';
import { type HeaderName, LARGE_HEIGHT_RATIO, LOGO_HEIGHT_RATIO } from './headerName';
import { MAX_HEADER_ROW_COUNT } from './listHeaderNames';
import { areKeysSimilar, createFoldedKey, listCommonWords, POSSESSIVE_PATTERN } from './matchKnownMerchant';
import { isSentence, isTransactionText } from './textPatterns';

const BASE_SCORE = 2;
const FINE_PRINT_HEIGHT_RATIO = 0.7;
const STYLIZED_LOGO_HEIGHT_RATIO = 2.5;
const MAX_ROWS_ABOVE_ADDRESS = 5;
const MAX_FRAGMENT_LENGTH = 4;
const MIN_DISTINCTIVE_KEY_LENGTH = 4;
const BRANCH_PATTERN = /\b(mall|plaza|center|centre|square|village|airport|downtown|terminal)$/i;

const WEIGHTS = {
  isKnown: 7,
  isGreeted: 4,
  matchesDomain: 3,
  isFirstName: 2,
  restatesLogo: 2,
  isPlainTopRow: 1.5,
  precedesAddress: 1.5,
  hasBusinessType: 1.5,
  isLarge: 1,
  isRepeated: 1,
  isBranch: -1,
  isUnconfirmedLogo: -1,
  followsTransactionText: -1.5,
  isDescriptor: -1.5,
  isShort: -2,
  startsInLowerCase: -2.5,
  followsAddress: -2.5,
  isStreet: -2.5,
  isSecondLine: -3,
  isRestatedBelow: -3.5,
  isSentence: -4,
  isCity: -5,
};

/**
 * True for a chain that counts even below another name. There, "Ross" and "Roger" (one edit from Kroger) are more likely
 * servers, "DoorDash" an order type and "Marriott" a restaurant's location.
 */
function isDistinctiveChain({ name, heightRatio, knownSpelling }: HeaderName, firstName?: HeaderName): boolean {
  if (!knownSpelling || isThirdParty(knownSpelling.merchant.name)) return false;
  if (heightRatio >= LOGO_HEIGHT_RATIO) return true;
  const isLocation = knownSpelling.merchant.categoryId === 'lodging' && hasBusinessType(firstName?.name ?? '');
  const isTruncated = createFoldedKey(name).length < createFoldedKey(knownSpelling.text).length && !name.includes(' ');
  return !knownSpelling.isAmbiguous && !isLocation && !isTruncated;
}

/** OCR garbles or splits a logo, so the plain text that repeats it is the better reading. */
function restatesLogo(logo: HeaderName, other: HeaderName): boolean {
  if (other.firstRowIndex <= logo.lastRowIndex) return false;
  if (isSentence(other.name) || (hasBusinessType(logo.name) && !hasBusinessType(other.name))) return false;
  const logoKey = createFoldedKey(logo.name);
  const otherKey = createFoldedKey(other.name);
  const otherEnds = [otherKey.slice(0, logoKey.length), otherKey.slice(-logoKey.length)];
  if (otherKey.includes(logoKey) || otherEnds.some((end) => areKeysSimilar(logoKey, end))) return true;
  const sharesWord = listCommonWords(logo.name, other.name).some((word) => word.length >= MIN_DISTINCTIVE_KEY_LENGTH);
  return (
    sharesWord &&
    logo.heightRatio >= LOGO_HEIGHT_RATIO &&
    endsWithBusinessType(other.name) &&
    !isOnlyBusinessType(other.name)
  );
}

/** True for text that is behind the receipt, shows through it, or is a misreading of a picture. */
function isNoise({ name, heightRatio, firstLine }: HeaderName, addressRow: Row | undefined): boolean {
  const isAligned = addressRow?.lines.some((line) => overlapsHorizontally(line, firstLine)) ?? true;
  const isFragment = heightRatio < LOGO_HEIGHT_RATIO && (name.length <= MAX_FRAGMENT_LENGTH || hasIrregularCase(name));
  return !isAligned || isFragment || heightRatio < FINE_PRINT_HEIGHT_RATIO;
}

/** True for several capitalized words in the body font, which are rarely a misreading. */
function isPlainName({ name, heightRatio }: HeaderName): boolean {
  return heightRatio < LOGO_HEIGHT_RATIO && /^[A-Z]\S+ .*[A-Z]\S+$/.test(name) && !isOnlyBusinessType(name);
}

/** True when `lower` is much larger than `upper`, and reads like a business, unlike "Past Due" or a customer's name. */
function isLogoBelow(lower: HeaderName, upper: HeaderName): boolean {
  const text = `${lower.name} ${lower.otherName ?? ''}`;
  const isBusiness = hasBusinessType(text) || POSSESSIVE_PATTERN.test(text);
  return isBusiness && lower.heightRatio >= LOGO_HEIGHT_RATIO * Math.max(1, upper.heightRatio);
}

/**
 * Returns the logo of the block above the address, or else the name that begins the block. Text farther up belongs to a
 * survey or an offer.
 */
function findFirstName(names: HeaderName[], rows: Row[], addressIndex: number): HeaderName | undefined {
  const blockNames = names.filter(
    ({ name, lastRowIndex }) =>
      addressIndex - lastRowIndex <= MAX_ROWS_ABOVE_ADDRESS &&
      name.length >= MIN_DISTINCTIVE_KEY_LENGTH &&
      !isSentence(name),
  );
  const legibleNames = blockNames.filter(
    (name) => name.firstRowIndex <= addressIndex && !name.isSecondLine && !isNoise(name, rows[addressIndex]),
  );
  const [topName] = legibleNames;
  const legibleName = topName && (legibleNames.find((name) => isLogoBelow(name, topName)) ?? topName);
  return legibleName && !isOnlyBusinessType(legibleName.name) ? legibleName : blockNames[0];
}

/** Scores each of `names` by its position, its size and its agreement with the rest of the receipt. */
export function scoreHeaderNames(names: HeaderName[], rows: Row[], domains: string[]): Candidate<HeaderName>[] {
  const rowTexts = rows.map((row) => row.text);
  const rowKeys = rowTexts.map(createFoldedKey);
  const domainKeys = domains.map(createFoldedKey).filter((key) => key.length >= MIN_DISTINCTIVE_KEY_LENGTH);
  const headerRows = rowTexts.slice(0, MAX_HEADER_ROW_COUNT);
  const addressIndex = headerRows.findIndex(isAddressOrPhone);
  const streetIndex = headerRows.findIndex(isStreetAddress);
  const firstName = findFirstName(names, rows, addressIndex);
  const transactionIndex = headerRows.findIndex(isTransactionText);

  return names.map((headerName, index) => {
    const { name, printedText, firstRowIndex, lastRowIndex, heightRatio, knownSpelling } = headerName;
    const key = createFoldedKey(name);
    const isShort = key.length < MIN_DISTINCTIVE_KEY_LENGTH;
    const repetitions = rowTexts.filter(
      (_, rowIndex) => !isShort && rowIndex !== firstRowIndex && rowKeys[rowIndex]?.includes(key),
    );
    const previousRow = rowTexts[firstRowIndex - 1] ?? '';
    const precedesAddress = [addressIndex, streetIndex].includes(lastRowIndex + 1);
    const isAboveAddress = precedesAddress || firstRowIndex <= addressIndex;
    const leadsHeader = (index === 0 || headerName === firstName) && (isAboveAddress || addressIndex < 0);
    const score = sumWeights(WEIGHTS, {
      isKnown: leadsHeader ? knownSpelling !== null : isDistinctiveChain(headerName, firstName),
      isGreeted:
        [printedText, ...repetitions].some(hasGreeting) ||
        (isAboveAddress && hasGreeting(previousRow) && cleanName(previousRow) === ''),
      matchesDomain: !isShort && domainKeys.some((domainKey) => domainKey.includes(key) || key.startsWith(domainKey)),
      isFirstName: headerName === firstName || (index === 0 && isShort && precedesAddress),
      isPlainTopRow: headerName === firstName && firstRowIndex === 0 && isPlainName(headerName),
      precedesAddress,
      hasBusinessType: hasBusinessType(`${name} ${printedText}`) && !isOnlyBusinessType(name),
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
      isDescriptor: headerName !== firstName && isOnlyBusinessType(name),
      isSecondLine: headerName.isSecondLine,
      restatesLogo: isAboveAddress && names.some((logo) => restatesLogo(logo, headerName)),
      isRestatedBelow: names.some((other) => other.firstRowIndex <= addressIndex && restatesLogo(headerName, other)),
      isSentence: knownSpelling === null && isSentence(name),
    });
    return { value: headerName, score: BASE_SCORE + score };
  });
}
