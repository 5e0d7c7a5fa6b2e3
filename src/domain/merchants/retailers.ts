import type { MerchantGroup } from './merchantGroup';

// prettier-ignore
export const RETAILERS: MerchantGroup[] = [
  // General merchandise and pharmacies
  { categoryId: null, entries: [
    '99 Cents Only Stores', 'Amazon|Amazon.com', 'Big Lots', "BJ's Wholesale Club|BJ's Wholesale",
    'Costco|Costco Wholesale', 'CVS|CVS Pharmacy', 'Daiso', 'Dollar General', 'Dollar Tree|Dollar Tree Stores',
    'Duane Reade', 'eBay', 'Etsy', 'Family Dollar', 'Five Below', 'Fred Meyer', 'Instacart', 'Kmart', 'Meijer',
    'Ocean State Job Lot', "Ollie's Bargain Outlet", 'Rite Aid', "Sam's Club", 'Shopko', 'Target', 'Temu',
    'AliExpress', 'Alibaba', 'Walgreens', 'Walmart',
  ] },
  // Groceries
  { categoryId: null, entries: [
    '99 Ranch Market', 'Acme Markets', 'Albertsons', 'Aldi', "Bashas'", 'BevMo', 'Big Y', 'Bi-Lo', 'Bristol Farms',
    "Brookshire's", 'Cub Foods', 'Dillons', 'Earth Fare', 'Fareway', 'Food 4 Less', 'Food City', 'Food Lion',
    'FoodMaxx', 'The Fresh Market', 'Fresh Thyme', "Fry's Food Stores", "Gelson's", 'Giant|Giant Food', 'Giant Eagle',
    'Grocery Outlet', 'H Mart', 'H-E-B', 'Hannaford', 'Harris Teeter', 'Hy-Vee', 'Ingles', 'Jewel-Osco', 'Key Food',
    'King Soopers', 'Kroger', 'Lidl', 'Lowes Foods', "Mariano's", 'Market Basket', 'Natural Grocers', 'Pavilions',
    "Pick 'n Save", 'Piggly Wiggly', 'Price Chopper', 'Price Rite', 'Publix', 'QFC', "Raley's", 'Ralphs', 'Randalls',
    'Safeway', 'Save A Lot', 'Save Mart', 'Schnucks', "Shaw's", 'ShopRite', 'Smart & Final',
    "Smith's|Smith's Food & Drug", 'Sprouts|Sprouts Farmers Market', 'Stater Bros.|Stater Bros. Markets',
    'Stop & Shop', 'Tom Thumb', 'Tops Markets', 'Total Wine & More|Total Wine', "Trader Joe's", 'Vons', 'Wegmans',
    'Weis Markets', 'Whole Foods Market|Whole Foods', 'WinCo Foods|WinCo', 'Winn-Dixie',
  ] },
  // Department and specialty stores
  { categoryId: null, entries: [
    'Academy Sports + Outdoors|Academy Sports', 'American Eagle', 'Apple|Apple Store', 'Banana Republic',
    'Barnes & Noble', 'Bass Pro Shops', 'Bath & Body Works', 'Bed Bath & Beyond', 'Belk', 'Best Buy',
    'Big 5 Sporting Goods', "Bloomingdale's", 'Books-A-Million', 'Burlington|Burlington Coat Factory', "Cabela's",
    'The Container Store', 'Crate & Barrel', "Dick's Sporting Goods", "Dillard's", 'DSW', 'Foot Locker', 'Forever 21',
    'GameStop', 'Gap', 'GNC', 'Goodwill', 'Guitar Center', 'H&M', 'Hallmark', 'HomeGoods', 'Hudson News', 'IKEA',
    'J.Crew', 'JCPenney', "Kohl's", 'L.L.Bean', 'Lululemon', "Macy's", 'Marshalls', "Men's Wearhouse", 'Neiman Marcus',
    'Nike', 'Nordstrom', 'Nordstrom Rack', 'Old Navy', 'Party City', 'Payless ShoeSource', 'Pet Supplies Plus',
    'Petco', 'PetSmart', 'Pier 1 Imports', 'Pottery Barn', 'RadioShack', 'REI', 'Ross|Ross Dress for Less',
    'Sally Beauty', 'Sears', 'Sephora', 'T.J. Maxx', 'Toys R Us', 'Ulta Beauty|Ulta', 'Uniqlo', 'Urban Outfitters',
    "Victoria's Secret", 'Wayfair', 'West Elm', 'Williams-Sonoma', 'World Market|Cost Plus World Market', 'Zara',
  ] },
  { categoryId: 'supplies', entries: [
    '84 Lumber', 'Ace Hardware', 'Airgas', 'Batteries Plus', 'Benjamin Moore', 'Blick Art Materials', 'Cintas',
    'Do it Best', 'Dunn-Edwards', 'Fastenal', 'Ferguson', 'Fleet Farm', 'Floor & Decor', 'Global Industrial',
    'Grainger', 'Graybar', 'Harbor Freight|Harbor Freight Tools', 'HD Supply', 'Hobby Lobby', 'The Home Depot',
    'Joann|Jo-Ann Fabric and Craft', "Lowe's|Lowe's Home Centers|Lowe's Home Improvement", 'McMaster-Carr', 'Menards',
    'Michaels', 'MSC Industrial Supply', 'Northern Tool', 'Orchard Supply Hardware', 'Rockler', 'Rural King',
    'Sherwin-Williams', 'SiteOne Landscape Supply', 'Tractor Supply|Tractor Supply Co.', 'True Value', 'Uline',
    'WebstaurantStore', 'Woodcraft', 'Zoro',
  ] },
  { categoryId: 'materials', entries: [
    'Gordon Food Service', 'Restaurant Depot', 'Sysco', 'US Foods',
  ] },
  { categoryId: 'office', entries: [
    'DHL', 'FedEx', 'FedEx Office', 'Office Depot', 'OfficeMax', 'Pirate Ship', 'Pitney Bowes', 'PostNet', 'Quill',
    'Shippo', 'ShipStation', 'Stamps.com', 'Staples', 'UPS', 'The UPS Store',
    'USPS|United States Postal Service|US Postal Service',
  ] },
  { categoryId: 'equipment', entries: [
    'Adorama', 'B&H Photo', 'CDW', 'Dell', "Fry's Electronics", 'Herman Miller', 'Lenovo', 'Micro Center', 'Newegg',
    'Snap-on', 'Steelcase',
  ] },
  { categoryId: 'gifts', entries: [
    '1-800-Flowers', 'Edible Arrangements', 'Harry & David', "See's Candies",
  ] },
];
