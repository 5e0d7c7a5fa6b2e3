import { createNameKey, splitNameWords } from '../merchants/merchantIndex';
import { selectCandidate, sumWeights } from '../receipts/candidates';
import { sortTopToBottom } from '../receipts/layout/geometry';
import { rotateUpright } from '../receipts/layout/rotateUpright';
import { isAddressOrPhone } from '../receipts/merchant/addresses';
import { hasBusinessType, isOnlyBusinessType } from '../receipts/merchant/businessTypes';
import { hasWebAddress, listDomains } from '../receipts/merchant/domains';
import { formatName } from '../receipts/merchant/formatName';
import { isSentence } from '../receipts/merchant/textPatterns';
import type { TextLine } from '../receipts/textLine';

export type BusinessCard = { name: string; company: string; phone: string; email: string };

const MAX_LINE_LENGTH = 120;
const MIN_KEY_LENGTH = 3;
const MIN_SCORE = 1;
const NAME_WEIGHTS = { isNameShaped: 1, matchesEmail: 4, isBesideJobTitle: 2, spellsDomain: -2, hasBusinessType: -5 };
const COMPANY_WEIGHTS = {
  matchesDomain: 4,
  hasBusinessType: 2,
  isLargest: 1,
  isOnlyBusinessType: -1.5,
  isSentence: -3,
};

const EMAIL_PATTERN = /[\w.+'-]+ ?@ ?[a-z\d-]+(?:\.[a-z\d-]+)*\.(?:[a-z]{2,}| (?:com|net|org)\b)/i;
const PHONE_PATTERN =
  /(?<![\d-])(?:\+?1[ .-]?)?\(?[2-9]\d\d[ ).·•/-]{0,3}\d{3}[ .·•-]{0,3}\d{4}(?!\d)|\+[2-9][\d ().-]{7,16}\d/g;
const UNCALLABLE_LABEL_PATTERN = /\b(f|fx|fax|facsimile|lic|license|nmls|npi)\W*$/i;
const TRAILING_FAX_LABEL_PATTERN = /^ ?\(?(f|fax)\b(?![ :.]*[\d(+])/i;
const PERSON_NAME_PATTERN = /^\p{L}[\p{L}.'’-]*( \p{L}[\p{L}.'’-]*){1,3}$/u;
const CREDENTIAL_PATTERN = /,? (CPA|EA|MBA|CFP|Esq|Ph\.?D|M\.?D|DDS|DVM|RN|P\.?E|AIA|PMP)\b.*$/;
const JOB_TITLE_PATTERN = new RegExp(
  String.raw`\b(${[
    'owner|founder|president|ceo|cfo|coo|cto|vp|chief|officer|director|manager|partner|principal|executive|head of',
    'supervisor|coordinator|administrator|assistant|associate|representative|specialist|consultant|advisor|analyst',
    'agent|broker|realtor|attorney|counsel|paralegal|accountant|bookkeeper|engineer|architect|designer|developer',
    'technician|electrician|plumber|contractor|estimator|foreman|photographer|stylist|artist|chef|therapist|coach',
  ].join('|')})\b`,
  'i',
);

function findEmail(texts: string[]): string {
  const email = texts.map((text) => EMAIL_PATTERN.exec(text)?.[0]).find(Boolean) ?? '';
  return email.replaceAll(' ', '').toLowerCase();
}

function findPhone(texts: string[]): string {
  const phones = texts.flatMap((text) =>
    [...text.matchAll(PHONE_PATTERN)]
      .filter((match) => !UNCALLABLE_LABEL_PATTERN.test(text.slice(0, match.index)))
      .filter((match) => !TRAILING_FAX_LABEL_PATTERN.test(text.slice(match.index + match[0].length))),
  );
  return phones[0]?.[0] ?? '';
}

/** "Dana Reyes, CPA" and "Dana Reyes | Owner" become "Dana Reyes". */
function removeNameSuffix(text: string): string {
  return text.replace(CREDENTIAL_PATTERN, '').replace(/(,| [|•·–—-]) .*$/, '');
}

function findNameLine(lines: TextLine[], email: string, domainKeys: string[]): TextLine | null {
  const [mailbox = ''] = email.split('@');
  const candidates = lines.flatMap((line, index) => {
    const name = removeNameSuffix(line.text);
    if (!PERSON_NAME_PATTERN.test(name) || JOB_TITLE_PATTERN.test(name) || isSentence(name)) return [];
    const score = sumWeights(NAME_WEIGHTS, {
      isNameShaped: true,
      matchesEmail: splitNameWords(name).some((word) => word.length >= MIN_KEY_LENGTH && mailbox.includes(word)),
      isBesideJobTitle:
        CREDENTIAL_PATTERN.test(line.text) || JOB_TITLE_PATTERN.test(`${line.text} ${lines[index + 1]?.text ?? ''}`),
      spellsDomain: domainKeys.includes(createNameKey(name)),
      hasBusinessType: hasBusinessType(JOB_TITLE_PATTERN.test(line.text) ? name : line.text),
    });
    return [{ value: line, score }];
  });
  return selectCandidate(candidates, MIN_SCORE).proposed;
}

function findCompany(lines: TextLine[], domainKeys: string[]): string {
  const maxHeight = lines.reduce((max, line) => Math.max(max, line.height), 0);
  const candidates = lines.map((line, index) => {
    // A logo often sets "REYES" above "PLUMBING".
    const nextText = lines[index + 1]?.text ?? '';
    const isContinued = isOnlyBusinessType(nextText) || domainKeys.includes(createNameKey(`${line.text} ${nextText}`));
    const text = isContinued ? `${line.text} ${nextText}`.trim() : line.text;
    const key = createNameKey(text);
    const score = sumWeights(COMPANY_WEIGHTS, {
      matchesDomain:
        key.length >= MIN_KEY_LENGTH &&
        domainKeys.some((domainKey) => domainKey.includes(key) || key.includes(domainKey)),
      hasBusinessType: hasBusinessType(text),
      isLargest: line.height === maxHeight,
      isOnlyBusinessType: isOnlyBusinessType(text),
      isSentence: isSentence(text),
    });
    return { value: text, score };
  });
  return selectCandidate(candidates, MIN_SCORE).proposed ?? '';
}

/** Reads a contact from the OCR lines of a business card. An unread field is the empty string. */
export function parseBusinessCard(lines: TextLine[]): BusinessCard {
  const sortedLines = sortTopToBottom(rotateUpright(lines)).map((line) => ({
    ...line,
    text: line.text.slice(0, MAX_LINE_LENGTH).replace(/\s+/g, ' ').trim(),
  }));
  const texts = sortedLines.map((line) => line.text);
  const email = findEmail(texts);
  const domainKeys = listDomains(texts).map(createNameKey);

  const wordLines = sortedLines.filter(
    ({ text }) => /\p{L}{2}/u.test(text) && !/@/.test(text) && !isAddressOrPhone(text) && !hasWebAddress(text),
  );
  const nameLine = findNameLine(wordLines, email, domainKeys);
  const companyLines = wordLines.filter((line) => line !== nameLine && !JOB_TITLE_PATTERN.test(line.text));
  return {
    name: formatName(removeNameSuffix(nameLine?.text ?? '')),
    company: formatName(findCompany(companyLines, domainKeys)),
    phone: findPhone(texts),
    email,
  };
}
