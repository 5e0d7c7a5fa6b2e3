import type { MerchantGroup } from './merchantGroup';

// prettier-ignore
export const SERVICE_VENDORS: MerchantGroup[] = [
  { categoryId: 'software', entries: [
    '1Password', 'Adobe', 'Airtable', 'Amazon Web Services|AWS', 'Anthropic', 'Asana', 'Atlassian', 'Autodesk',
    'Backblaze', 'Basecamp', 'Bluehost', 'Calendly', 'Canva', 'Cloudflare', 'DigitalOcean', 'DocuSign', 'DreamHost',
    'Dropbox', 'Evernote', 'Figma', 'FreshBooks', 'GitHub', 'GoDaddy', 'Google Cloud', 'Google Workspace', 'Grammarly',
    'Heroku', 'HostGator', 'HubSpot', 'Intuit', 'JetBrains', 'LastPass', 'McAfee', 'Microsoft', 'Monday.com',
    'Namecheap', 'Netlify', 'Notion', 'OpenAI', 'QuickBooks', 'Salesforce', 'Shopify', 'Slack', 'Squarespace',
    'Trello', 'Twilio', 'Vercel', 'Webflow', 'Wix', 'WordPress', 'Xero', 'Zapier', 'Zendesk', 'Zoho',
    'Zoom|Zoom Video Communications',
  ] },
  { categoryId: 'advertising', entries: [
    '4imprint', 'Angi', 'Constant Contact', 'Facebook|Facebook Ads', 'FastSigns', 'Google Ads', 'Hootsuite', 'Klaviyo',
    'LinkedIn Ads', 'Mailchimp', 'Meta Ads|Meta Platforms', 'Microsoft Advertising', 'Pinterest Ads', 'Sticker Mule',
    'Thumbtack', 'TikTok Ads', 'Vistaprint', 'Yelp',
  ] },
  { categoryId: 'phoneAndInternet', entries: [
    'AT&T', 'Boost Mobile', 'CenturyLink', 'Comcast|Comcast Business', 'Cox Communications', 'Cricket Wireless',
    'Frontier Communications', 'Google Fi', 'Google Fiber', 'Metro by T-Mobile|MetroPCS', 'Mint Mobile', 'RingCentral',
    'Spectrum', 'Sprint', 'Starlink', 'T-Mobile', 'US Cellular', 'Verizon|Verizon Wireless', 'Vonage', 'Xfinity',
  ] },
  { categoryId: 'utilities', entries: [
    'Ameren', 'American Electric Power', 'Atmos Energy', 'CenterPoint Energy', 'ComEd', 'Con Edison',
    'Consumers Energy', 'Dominion Energy', 'DTE Energy', 'Duke Energy', 'Entergy', 'Eversource',
    'Florida Power & Light', 'Georgia Power', 'National Grid', 'PG&E|Pacific Gas and Electric', 'PSE&G',
    'Puget Sound Energy', 'Republic Services', 'SoCalGas', 'Southern California Edison', 'Waste Management',
    'Xcel Energy',
  ] },
  { categoryId: 'insurance', entries: [
    'biBERK', 'The Hartford', 'Hiscox', 'Next Insurance',
  ] },
  { categoryId: 'professional', entries: [
    'H&R Block', 'Jackson Hewitt', 'LegalZoom', 'Rocket Lawyer', 'TurboTax', 'ZenBusiness',
  ] },
  { categoryId: 'rent', entries: [
    'CubeSmart', 'Extra Space Storage', 'Life Storage', 'Public Storage', 'Regus', 'WeWork',
  ] },
  { categoryId: 'equipmentRent', entries: [
    'Herc Rentals', 'Penske Truck Rental', 'Sunbelt Rentals', 'U-Haul', 'United Rentals',
  ] },
  { categoryId: 'education', entries: [
    'Coursera', 'LinkedIn Learning', 'Pluralsight', 'Skillshare', 'Udemy',
  ] },
  { categoryId: 'contractors', entries: [
    '99designs', 'Fiverr', 'TaskRabbit', 'Upwork',
  ] },
  { categoryId: 'repairs', entries: [
    'Orkin', 'Roto-Rooter', 'Terminix', 'uBreakiFix',
  ] },
  { categoryId: 'entertainment', entries: [
    'AMC Theatres', 'Cinemark', "Dave & Buster's", 'Regal Cinemas', 'StubHub', 'Ticketmaster', 'Topgolf',
  ] },
  // A payment to one of these can belong to several categories.
  { categoryId: null, entries: [
    'ADP', 'Allstate', 'Geico', 'Liberty Mutual', 'LinkedIn', 'Netflix', 'Paychex', 'Progressive Insurance', 'Spotify',
    'State Farm',
  ] },
];
