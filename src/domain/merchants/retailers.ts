import type { MerchantGroup } from './merchantGroup';

// prettier-ignore
export const RETAILERS: MerchantGroup[] = [
  // General merchandise and pharmacies
  { categoryId: null, entries: [
    '99 Cents Only Stores', 'Alibaba', 'AliExpress', 'Amazon|Amazon.com', 'Bartell Drugs', 'Big Lots', 'Bi-Mart',
    "BJ's Wholesale|BJ's Wholesale Club", 'Costco Wholesale|Costco', 'CVS Pharmacy|CVS', 'Daiso', 'Discount Drug Mart',
    'Dollar General', 'Dollar Tree|Dollar Tree Stores', 'Duane Reade', 'eBay', 'Etsy', 'Family Dollar', 'Five Below',
    'Fred Meyer', 'Instacart', 'Kinney Drugs', 'Kmart', 'Longs Drugs', 'Meijer', 'Miniso', 'Navy Exchange',
    'Ocean State Job Lot', "Ollie's Bargain Outlet", 'Rite Aid', "Sam's Club", 'Shopko', 'Target', 'Temu',
    'Tuesday Morning', 'Walgreens', 'Walmart',
  ] },
  // Groceries
  { categoryId: null, entries: [
    '99 Ranch Market', 'Acme Markets', 'Albertsons', 'Aldi', 'Amazon Fresh', "Bashas'", 'BevMo', 'Big Y', 'Bi-Lo',
    "Binny's Beverage Depot", 'Bristol Farms', "Brookshire's", 'Cardenas Markets', 'Central Market', "Coborn's",
    'C-Town', 'Cub Foods', 'Dierbergs', 'Dillons', 'Earth Fare', 'El Super', 'Erewhon', 'Fairway Market', 'Family Fare',
    'Fareway', 'Festival Foods', 'Fiesta Mart', 'Food 4 Less', 'Food Bazaar', 'Food City', 'Food Lion', 'Foodland',
    'FoodMaxx', 'Foods Co', 'Foodtown', 'Fresh & Easy', 'The Fresh Market', 'Fresh Thyme', "Fry's Food Stores",
    "Gelson's", 'Giant|Giant Food', 'Giant Eagle', 'Gristedes', 'Grocery Outlet', 'H Mart', 'Haggen', 'Hannaford',
    'Harmons', 'Harps Food Stores', 'Harris Teeter', 'H-E-B', 'Hy-Vee', 'Ingles', 'Jewel-Osco', 'Key Food',
    'King Kullen', 'King Soopers', 'Kroger', 'Lidl', 'Lowes Foods', 'Lucky Supermarkets', 'Lunds & Byerlys',
    "Mariano's", 'Market Basket', 'Mitsuwa Marketplace', 'Natural Grocers', 'New Seasons Market', 'Northgate Market',
    'Nugget Markets', 'Patel Brothers', 'Pathmark', 'Pavilions', "Pick 'n Save", 'Piggly Wiggly', 'Price Chopper',
    'Price Rite', 'Publix', 'QFC', "Raley's", 'Ralphs', 'Randalls', "Redner's", 'Roche Bros.', 'Rouses', 'Safeway',
    'Save A Lot', 'Save Mart', 'Schnucks', 'Seafood City', "Sedano's", "Shaw's", 'Shoppers Food', 'ShopRite',
    'Smart & Final', "Smith's|Smith's Food & Drug", 'Sprouts Farmers Market|Sprouts',
    'Stater Bros.|Stater Bros. Markets', "Stew Leonard's", 'Stop & Shop', 'Super 1 Foods', 'Superior Grocers',
    'Tom Thumb', 'Tops Markets', 'Total Wine|Total Wine & More', "Trader Joe's", 'United Supermarkets', 'Uwajimaya',
    'Vallarta Supermarkets', 'Vons', 'Wegmans', 'Weis Markets', 'Whole Foods|Whole Foods Market', 'WinCo|WinCo Foods',
    'Winn-Dixie', "Woodman's Markets",
  ] },
  // Department and specialty stores
  { categoryId: null, entries: [
    'Abercrombie & Fitch', 'Academy Sports|Academy Sports + Outdoors', 'Aeropostale', 'American Eagle', 'Ann Taylor',
    'Anthropologie', 'Apple|Apple Store', 'Ashley HomeStore', 'Banana Republic', 'Barnes & Noble', 'Bass Pro Shops',
    'Bath & Body Works', 'Bealls', 'Bed Bath & Beyond', 'Belk', 'Best Buy', 'Big 5 Sporting Goods', "Bloomingdale's",
    'Books-A-Million', 'Boot Barn', "Boscov's", 'Brooks Brothers', 'Build-A-Bear Workshop',
    'Burlington|Burlington Coat Factory', "Cabela's", 'Camping World', 'The Container Store', 'Crate & Barrel',
    "Dick's Sporting Goods", "Dillard's", 'DSW', 'Duluth Trading', "Dunham's Sports", 'Eddie Bauer', 'Famous Footwear',
    'Foot Locker', 'Forever 21', 'GameStop', 'Gap', 'GNC', 'Goodwill', 'Guitar Center', 'Half Price Books', 'Hallmark',
    'H&M', 'HomeGoods', 'HomeSense', 'Hot Topic', 'Hudson News', 'IKEA', 'JCPenney', 'J.Crew', 'Jos. A. Bank',
    "Kirkland's", "Kohl's", 'Lane Bryant', 'LensCrafters', 'L.L.Bean', 'Lululemon', "Macy's", 'Marshalls',
    'Mattress Firm', "Men's Wearhouse", 'Neiman Marcus', 'Nike', 'Nordstrom', 'Nordstrom Rack', 'Old Navy',
    'Paper Source', 'Party City', 'Payless ShoeSource', 'Pet Supplies Plus', 'Petco', 'PetSmart', 'Pier 1 Imports',
    'Pottery Barn', 'RadioShack', 'Red Wing Shoes', 'REI', 'Ross Dress for Less|Ross', 'Saks Fifth Avenue',
    'Sally Beauty', 'Savers', 'Scheels', 'Sears', 'Sephora', 'Shoe Carnival', 'Skechers', 'Sports Authority',
    "Sportsman's Warehouse", 'Stein Mart', 'Sur La Table', 'Talbots', 'T.J. Maxx', 'Toys R Us', 'Ulta Beauty|Ulta',
    'Uniqlo', 'Urban Outfitters', 'Value Village', "Victoria's Secret", 'The Vitamin Shoppe', 'Wayfair', 'West Elm',
    'Williams-Sonoma', 'World Market|Cost Plus World Market', 'Yankee Candle', 'Zara',
  ] },
  { categoryId: 'supplies', entries: [
    '84 Lumber', 'ABC Supply', 'A.C. Moore', 'Ace Hardware', 'Airgas', 'Batteries Plus', 'Benjamin Moore',
    "Blain's Farm & Fleet", 'Blick Art Materials', 'Bomgaars', 'Builders FirstSource', 'Carter Lumber', 'Cintas',
    'City Electric Supply', 'Do it Best', 'Dunn-Edwards', 'Fastenal', 'Ferguson', 'Fleet Farm', 'Floor & Decor',
    'Global Industrial', 'Grainger', 'Graybar', 'Harbor Freight|Harbor Freight Tools', 'HD Supply', 'Hobby Lobby',
    'The Home Depot', 'Joann|Jo-Ann Fabric and Craft', 'Kelly-Moore Paints', "Leslie's Pool Supplies",
    "Lowe's|Lowe's Home Centers|Lowe's Home Improvement", 'Lumber Liquidators', "McCoy's Building Supply",
    'McMaster-Carr', 'Menards', 'Michaels', 'MSC Industrial Supply', 'Northern Tool', 'Orchard Supply Hardware',
    'PPG Paints', 'Rockler', 'Rural King', 'Sherwin-Williams', 'SiteOne Landscape Supply', 'Sutherlands',
    'Tractor Supply|Tractor Supply Co.', 'True Value', 'Uline', 'WebstaurantStore', 'Woodcraft', 'Zoro',
  ] },
  { categoryId: 'materials', entries: [
    'Gordon Food Service', 'Restaurant Depot', 'Sysco', 'US Foods',
  ] },
  { categoryId: 'office', entries: [
    'AlphaGraphics', 'DHL', 'FedEx', 'FedEx Office', 'Minuteman Press', 'Office Depot', 'OfficeMax', 'Pirate Ship',
    'Pitney Bowes', 'PostalAnnex', 'PostNet', 'Quill', 'Shippo', 'ShipStation', 'Sir Speedy', 'Stamps.com', 'Staples',
    'UPS', 'The UPS Store', 'USPS|United States Postal Service|US Postal Service',
  ] },
  { categoryId: 'equipment', entries: [
    'Adorama', 'B&H Photo', 'CDW', 'Dell', "Fry's Electronics", 'Herman Miller', 'Lenovo', 'Micro Center', 'Newegg',
    'Snap-on', 'Steelcase',
  ] },
  { categoryId: 'gifts', entries: [
    '1-800-Flowers', 'Edible Arrangements', 'Harry & David', "See's Candies",
  ] },
];
