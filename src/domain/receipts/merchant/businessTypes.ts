/** Words that say what kind of business a name belongs to. These may be joined to another word. */
const TYPE_STEMS = [
  'restaurante?|ristorante|trattoria|osteria|pizz(a|eria)|taqueria|cantina|cocina|bistro|brasserie|steakhouse',
  'seafood|cuisine|kitchen|gril+e?|taverna?|saloon|brew(ery|ing)|winery|bakery|creamery|delicatessen|coffee|caf+[eé]',
  'sushi|burger|barbe[cq]ue|buffet|lounge|eatery|noodle|donut|bagel|catering|roaster[sy]|patisserie|gelateria|izakaya',
  'distillery|vineyard|taproom|mercado|carniceria|panaderia|tortilleria|bookstore|booksellers|cinema|theat(er|re)',
  'jewelers|furniture|appliance|laundry|laundromat|locksmith|towing|photography|equipment|general store|garden center|clinic',
  '(super)?market|grocery|foods|pharmacy|hardware|lumber|supply|supplies|liquor|boutique|nursery|florist|outlet',
  'car ?wash|automotive|motors|cleaners|printing|plumbing|electric|roofing|landscaping|construction|rental|storage',
  'hotel|motel|resort|suites|parking|garage|company|studio|services|associates|consulting|insurance|realty',
].join('|');
const TYPE_WORDS = [
  'bar|pub|deli|diner|bbq|tacos?|inn|mart|shop|shoppe|salon|spa|gas|auto|tires?|house|club|taxi',
  'mkt|books|antiques|thrift|wholesale|barbers?|nails|wok|brewpub|gastropub|(smoke|chop|road|ale|brew|tap)house',
  'inc|llc|llp|ltd|corp|co|group',
].join('|');
const QUALIFIERS = [
  'italian|mexican|chinese|japanese|thai|indian|korean|vietnamese|asian|greek|mediterranean|american',
  'irish|french|spanish|german|cuban|brazilian|peruvian|hawaiian|caribbean|cajun|creole|southern|latin|tex.?mex',
  'lebanese|turkish|persian|ethiopian|filipino|szechuan|cantonese|italian[ao]|mexican[ao]|fusion|vegan|vegetarian',
  'steaks?|food|oysters?|crab|fish|chicken|wings|ribs|chop|pasta|subs|sandwich(es)?|salads?|tapas|ramen|hibachi|dim sum',
  'ice cream|frozen|yogurt|desserts?|pastry|pancakes?|produce|meats?|breakfast|brunch|lunch|dinner|dining|drinks?',
  'wines?|beer|ale|brews|spirits|cocktails?|tequila|juice|tea|tap|room|sports|raw',
  'and|the|authentic|family|fine|gourmet|fresh|natural|organic|craft|classic|modern|casual|neighborhood|style',
  '(wood|coal).?fired|brick oven',
].join('|');

const TYPE_PATTERN = new RegExp(String.raw`${TYPE_STEMS}|\b(${TYPE_WORDS})\b`, 'i');
const DESCRIPTION_PATTERN = new RegExp(String.raw`${TYPE_PATTERN.source}|\b(${QUALIFIERS})\b`, 'gi');

export function hasBusinessType(text: string): boolean {
  return TYPE_PATTERN.test(text);
}

export function endsWithBusinessType(text: string): boolean {
  return hasBusinessType(/ ([a-zé]{3,})$/i.exec(text)?.[1] ?? '');
}

/** True for "Mexican Restaurant" or "Bar & Grill", which describe a business without naming it. */
export function isOnlyBusinessType(text: string): boolean {
  return hasBusinessType(text) && !/[a-z\d]{2}/i.test(text.replace(DESCRIPTION_PATTERN, ' '));
}
