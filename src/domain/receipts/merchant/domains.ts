const MAX_DOMAIN_COUNT = 5;
const DOMAIN_PATTERN = /(?<![a-z\d-])([a-z\d-]{2,40}) ?[.,] ?(?:c[o0]m|net|org|biz)(?![a-z]{2}|e\b)/g;
const SOCIAL_HANDLE_PATTERN = /(?:(?:facebook|instagram|twitter)\.com\/|(?<!\S)@)([a-z]{5,40})(?![\w.])/g;
const THIRD_PARTIES = [
  'facebook|instagram|twitter|linkedin|yelp|google|apple$|gmail|yahoo|hotmail|outlook|aol|icloud',
  'doordash|grubhub|postmates|uber|instacart|toasttab|clover|squareup|stripe|paypal|shopify|quickbooks|intuit',
  'opentable|resy$|tripadvisor|seamless|chownow|touchbistro|shopkeep|lightspeed|surveymonkey|spotify|youtube|tiktok',
].join('|');
const THIRD_PARTY_PATTERN = new RegExp(`^(${THIRD_PARTIES})`, 'i');
const PROVIDER_MAILBOX_PATTERN = /@(comcast|att|verizon|sbcglobal|bellsouth|cox|centurylink)\.net/gi;

export function hasWebAddress(text: string): boolean {
  return /www|https?:|@\w|\. ?(com|net|org|biz)\b/i.test(text);
}

/** True for the sites and services that other merchants' receipts advertise. */
export function isThirdParty(name: string): boolean {
  return THIRD_PARTY_PATTERN.test(name);
}

/** Removes the domain from an email address at an internet provider, which does not name the merchant. */
export function removeProviderDomains(text: string): string {
  return text.replace(PROVIDER_MAILBOX_PATTERN, '');
}

/** Lists the domain names and social media handles in `rows`, in lower case and without "www" and ".com". */
export function listDomains(rows: string[]): string[] {
  const text = removeProviderDomains(rows.join('\n')).toLowerCase();
  const matches = [...text.matchAll(DOMAIN_PATTERN), ...text.matchAll(SOCIAL_HANDLE_PATTERN)];
  const domains = new Set(matches.map(([, domain = '']) => domain.replace(/^www/, '')));
  return [...domains].filter((domain) => domain.length > 1 && !isThirdParty(domain)).slice(0, MAX_DOMAIN_COUNT);
}
