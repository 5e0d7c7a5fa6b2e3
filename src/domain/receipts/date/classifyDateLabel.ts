export type DateLabelKind = 'unrelated' | 'payment' | 'issue' | 'serviceEnd' | 'secondary' | 'date' | 'unknown';

/** The first match decides. */
const LABEL_RULES: [DateLabelKind, RegExp][] = [
  ['unrelated', /\bexp\b|expir|valid|until|through|(?<!drive.?)thru|before|\bby\W*$|\bdue\b|\bends?\b/i],
  [
    'unrelated',
    /birth|\bdob\b|since|next|renew|policy|redeem|(last|previous) (paid|payment|bill|statement|service)|paid to\W*$/i,
  ],
  ['unrelated', /will be|scheduled|automatic|unpaid|paid after/i],
  ['payment', /(?<!deposit )paid|payment (date|on|received|made)|charged|purchased( on)?\W*$/i],
  ['issue', /(?<!orig.*)(invoice|bill|billing|statement|issue|transaction) date|date of issue/i],
  ['serviceEnd', /depart|check.?out|^return(ed)?\W*$/i],
  ['secondary', /arriv|check.?in|period|deliver|ship|orig|event|(generated|printed) on/i],
  // Either end of a range
  ['secondary', /^(from|to)\W*$|\d ?([ap]m )?(-|–|to) ?$/i],
  ['date', /date|ordered|placed|issued/i],
];

/** Classifies the text before a date. */
export function classifyDateLabel(label: string): DateLabelKind {
  return LABEL_RULES.find(([, pattern]) => pattern.test(label))?.[0] ?? 'unknown';
}
