import { getMerchantIndex } from '../../merchants/merchantIndex';
import type { Candidate } from '../candidates';
import { cleanName, hasGreeting } from './cleanName';
import { createFoldedKey, listEmbeddedSpellings, matchKnownName } from './matchKnownMerchant';
import { SENTENCE_PATTERN } from './textPatterns';

const SCORES = { knownGreeting: 9, knownDomain: 8, knownAlias: 8, knownText: 5, greeting: 4.5, domain: 1 };

const DOMAIN_PATTERN = /([a-z\d-]{2,40}) ?[.,] ?(?:c[o0]m|net|org|biz)(?![a-z]{2})/g;
/** Sites and services that other merchants' receipts advertise. */
const THIRD_PARTY_PATTERN =
  /^(facebook|instagram|twitter|linkedin|yelp|google|gmail|yahoo|hotmail|outlook|aol|doordash|grubhub|postmates|uber ?eats|toasttab|clover|squareup|stripe|paypal|shopify|quickbooks|intuit)/i;

/** Lists the names of the web and email domains in `rows`, without "www" and ".com". */
export function listDomains(rows: string[]): string[] {
  const domains = [...rows.join('\n').toLowerCase().matchAll(DOMAIN_PATTERN)].map(([, domain = '']) =>
    domain.replace(/^w{3}/, ''),
  );
  return [...new Set(domains)].filter((domain) => domain.length > 1 && !THIRD_PARTY_PATTERN.test(domain));
}

function listGreetedNames(rows: string[]): Candidate<string>[] {
  return rows.flatMap((text, rowIndex) => {
    if (!hasGreeting(text)) return [];
    const name = cleanName(text) || cleanName(rows[rowIndex + 1] ?? '');
    const spelling = matchKnownName(name);
    if (spelling) return [{ value: spelling.displayName, score: SCORES.knownGreeting }];
    return /^\D{3,}$/.test(name) && !SENTENCE_PATTERN.test(name) ? [{ value: name, score: SCORES.greeting }] : [];
  });
}

function scoreDomain(domain: string): Candidate<string> {
  const spelling =
    getMerchantIndex().get(domain) ??
    matchKnownName(domain.replace(/^(tell|talkto|my)|(listens|feedback|survey|cares)$/, ''));
  return spelling
    ? { value: spelling.displayName, score: SCORES.knownDomain }
    : { value: domain.toUpperCase(), score: SCORES.domain };
}

function listKnownNames(rows: string[]): Candidate<string>[] {
  // A brand on a row with a price is a product, such as a gift card.
  const unpricedRows = rows.filter((text) => !/\d[.,]\d\d/.test(text));
  return listEmbeddedSpellings(unpricedRows.map(createFoldedKey).join('\n'))
    .filter(({ displayName }) => !THIRD_PARTY_PATTERN.test(displayName))
    .map(({ displayName, isAlias }) => ({ value: displayName, score: isAlias ? SCORES.knownAlias : SCORES.knownText }));
}

/** Lists the merchants that greetings, web addresses, slogans and footers name. */
export function listMentions(rows: string[]): Candidate<string>[] {
  return [...listGreetedNames(rows), ...listDomains(rows).map(scoreDomain), ...listKnownNames(rows)];
}
