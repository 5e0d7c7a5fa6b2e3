/** Listed names that are also common words, surnames or places: "Shell Beach Cafe" is not Shell. */
// prettier-ignore
export const AMBIGUOUS_NAMES = [
  'A&W', 'Adobe', 'Aloft', 'Amazon', 'American Eagle', 'ampm', 'Angi', 'Apple', 'Asana', 'Avis', 'Basecamp',
  'Burlington', "Casey's", 'Cava', 'Checkers', "Cheddar's", 'Cook Out', 'Dell', 'Delta', 'Delta Air', 'Do it Best',
  'Facebook', 'Ferguson', 'Firestone', "Friendly's", 'Gap', 'GetGo', 'Giant', 'Goodyear', 'Greyhound', 'Gulf',
  'Hallmark', 'The Hartford', 'Hess', 'Hilton', 'Ingles', 'Joann', 'Krystal', "Love's", 'Marathon', "Mariano's",
  'Michaels', 'Midas', 'Notion', 'Outback', 'Pavilions', 'Pilot', 'Quill', 'Ralphs', 'Randalls', 'REI', 'Ross',
  "Shaw's", 'Shell', 'Sinclair', 'Slack', "Smith's", 'Sonic', 'Spectrum', 'Speedway', 'Sprint', 'Sprouts', 'Target',
  'Village Inn', 'Woodcraft', 'Yelp', 'Zara', 'Zoom',
];

/** Bank abbreviations, slogans, loyalty programs and survey sites, by merchant. They are never displayed. */
export const MERCHANT_ALIASES: Record<string, string[]> = {
  Amazon: ['AMZN', 'Amazon Mktpl', 'Amazon Mktplace', 'Amazon Marketplace', 'Amazon Prime', 'Amazon Business'],
  'American Airlines': ['American Air'],
  'Burger King': ['mybkexperience'],
  'Chick-fil-A': ['mycfavisit'],
  Costco: ['Costco Whse'],
  CVS: ['ExtraCare', 'cvshealthsurvey'],
  'Dairy Queen': ['dqfansurvey', 'dqfanfeedback'],
  'Dollar General': ['dgcustomerfirst'],
  "Dunkin'": ['telldunkin', 'dunkinrunsonyou'],
  Facebook: ['FACEBK'],
  'Google Workspace': ['Google GSuite'],
  'The Home Depot': ['More saving. More doing.', 'How doers get more done'],
  'Jack in the Box': ['jacklistens'],
  KFC: ['mykfcexperience'],
  "Lowe's": ['Never stop improving'],
  "McDonald's": ['mcdvoice', "I'm lovin' it"],
  Menards: ['Save big money'],
  Microsoft: ['MSFT'],
  'Panda Express': ['pandaguestexperience'],
  Publix: ['Where shopping is a pleasure'],
  'Southwest Airlines': ['Southwes'],
  'Taco Bell': ['tellthebell'],
  Target: ['Expect more. Pay less.', 'informtarget', 'Target Circle', 'Target RedCard', 'Target Run'],
  Walmart: ['Save money. Live better.', 'Always low prices', 'WM Supercenter'],
  "Wendy's": ['talktowendys', 'wendyswantstoknow'],
  'Whole Foods Market': ['WHOLEFDS', "America's healthiest grocery store"],
};
