export type DateLabelKind = 'unrelated' | 'payment' | 'issue' | 'serviceEnd' | 'secondary' | 'date' | 'unknown';

/** The first match decides. */
const LABEL_RULES: [DateLabelKind, RegExp][] = [
  ['unrelated', /\bexp\b|expir|valid|until|through|(?<!drive.?)thru|before|\bby\W*$|\bdue\b|\bends?\b/i],
  ['unrelated', /birth|\bdob\b|since|next|renew|policy|redeem|(last|previous) (payment|bill|statement)/i],
  // The purchase that a return receipt refers to
  ['secondary', /\borig/i],
  ['payment', /paid|payment (date|on|received|made)|charged|purchased( on)?\W*$/i],
  ['issue', /(invoice|bill|billing|statement|order|issue|purchase|transaction) date|date of (issue|purchase)/i],
  ['serviceEnd', /depart|check.?out|drop.?off|^return(ed)?\W*$/i],
  ['secondary', /arriv|check.?in|period|deliver|ship|event|service date|(generated|printed) on/i],
  // Either end of a range
  ['secondary', /^from\W*$|\d ?([ap]m )?(-|–|to) ?$/i],
  ['date', /date|ordered|placed|issued/i],
];

/** Classifies the text before a date. */
export function classifyDateLabel(label: string): DateLabelKind {
  return LABEL_RULES.find(([, pattern]) => pattern.test(label))?.[0] ?? 'unknown';
}
