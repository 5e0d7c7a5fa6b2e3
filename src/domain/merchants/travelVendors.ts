import type { MerchantGroup } from './merchantGroup';

// prettier-ignore
export const TRAVEL_VENDORS: MerchantGroup[] = [
  { categoryId: 'fuel', entries: [
    'Amoco', 'ARCO', 'Blink Charging', 'BP', 'Cenex', 'ChargePoint', 'Chevron', 'Citgo', 'Conoco', 'Costco Gas',
    'Electrify America', 'EVgo', 'Exxon', 'ExxonMobil', 'Flying J', 'GetGo', 'Getty', 'Gulf', 'Hess', 'Irving Oil',
    'Kroger Fuel', 'Kwik Fill', "Love's|Love's Travel Stops", 'Lukoil', 'Marathon|Marathon Petroleum', 'Maverik',
    'Mobil', 'Murphy USA|Murphy Express', 'Petro Stopping Center', 'Phillips 66', 'Pilot|Pilot Travel Centers',
    'RaceTrac', 'Safeway Fuel', 'Shell|Shell Oil', 'Sinclair', 'Speedway', 'Sunoco', 'Tesla Supercharger', 'Tesoro',
    'Texaco', 'TravelCenters of America', 'USA Gasoline', 'Valero',
  ] },
  // Convenience stores sell both fuel and food.
  { categoryId: null, entries: [
    '7-Eleven', "Allsup's", 'ampm', "Buc-ee's", "Casey's General Store|Casey's", 'Circle K', 'Cumberland Farms',
    'ExtraMile', 'Holiday Stationstores', 'Jacksons Food Stores', 'Kangaroo Express', 'Kum & Go', 'Kwik Shop',
    'Kwik Star', 'Kwik Trip', "Loaf 'N Jug", 'Mapco', 'OnCue', 'Plaid Pantry', 'QuickChek', 'QuikTrip', 'Royal Farms',
    "Rutter's", 'Sheetz', 'Spinx', "Stewart's Shops", 'Stripes', 'Terrible Herbst', 'Thorntons', 'Turkey Hill',
    'United Dairy Farmers', 'Wawa', "Weigel's",
  ] },
  { categoryId: 'vehicleRepairs', entries: [
    'AAMCO', 'Advance Auto Parts', 'AutoZone', 'Belle Tire', 'Big O Tires', 'Brakes Plus', 'Caliber Collision',
    'Carquest', 'Christian Brothers Automotive', 'Discount Tire', 'Express Oil Change',
    'Firestone|Firestone Complete Auto Care', 'Goodyear', 'Grease Monkey', 'Jiffy Lube', 'Les Schwab', 'Maaco',
    'Mavis Discount Tire', 'Meineke', 'Midas', 'Mister Car Wash', 'Monro Auto Service', 'NAPA Auto Parts',
    "O'Reilly Auto Parts", 'Pep Boys', 'Quick Quack Car Wash', 'Safelite', 'Take 5 Oil Change', 'Tire Kingdom',
    'Tire Rack', 'Tires Plus', 'Valvoline|Valvoline Instant Oil Change', 'Zips Car Wash',
  ] },
  { categoryId: 'parkingAndTolls', entries: [
    'ABM Parking', 'Ace Parking', 'Central Parking', 'Colonial Parking', 'Diamond Parking', 'E-ZPass', 'FasTrak',
    'Icon Parking', 'Impark', 'InterPark', 'Lanier Parking', 'LAZ Parking', "Park 'N Fly", 'The Parking Spot',
    'ParkMobile', 'ParkWhiz', 'PayByPhone', 'Premium Parking', 'Propark', 'Republic Parking', 'SP Plus', 'SpotHero',
    'Standard Parking', 'SunPass', 'Towne Park', 'TxTag', 'WallyPark',
  ] },
  { categoryId: 'travel', entries: [
    'Air Canada', 'Alamo Rent A Car', 'Alaska Airlines', 'Allegiant Air', 'American Airlines', 'Amtrak',
    'Avis', 'Budget Rent A Car', 'Delta Air Lines|Delta Air|Delta', 'Dollar Rent A Car', 'Enterprise Rent-A-Car',
    'Expedia', 'Frontier Airlines', 'Greyhound', 'Hawaiian Airlines', 'Hertz', 'JetBlue', 'Lyft', 'Megabus',
    'National Car Rental', 'Orbitz', 'Priceline', 'Sixt', 'Southwest Airlines', 'Spirit Airlines',
    'Thrifty Car Rental', 'Turo', 'Uber', 'United Airlines', 'Yellow Cab', 'Zipcar',
  ] },
  { categoryId: 'lodging', entries: [
    'Airbnb', 'Aloft', 'Americas Best Value Inn', 'AmericInn', 'Baymont Inn', 'Best Western|Best Western Plus',
    'Booking.com', 'Cambria Hotel', 'Candlewood Suites', 'Comfort Inn', 'Comfort Suites', 'Country Inn & Suites',
    'Courtyard by Marriott', 'Crowne Plaza', 'Days Inn', 'DoubleTree', 'Drury Inn', 'Econo Lodge', 'Embassy Suites',
    'Extended Stay America', 'Fairfield Inn|Fairfield Inn & Suites', 'Four Points by Sheraton', 'Four Seasons Hotel',
    'Grand Hyatt', 'Hampton Inn|Hampton Inn & Suites', 'Hilton', 'Hilton Garden Inn', 'Holiday Inn',
    'Holiday Inn Express', 'Home2 Suites', 'Homewood Suites', 'Hotels.com', 'Hyatt', 'Hyatt House', 'Hyatt Place',
    'Hyatt Regency', 'InterContinental', 'JW Marriott', 'Kimpton', 'La Quinta Inn', 'Loews Hotel', 'Marriott',
    'Microtel', 'Motel 6', 'Omni Hotels', 'Quality Inn', 'Radisson', 'Ramada', 'Red Roof Inn', 'Residence Inn',
    'The Ritz-Carlton', 'Sheraton', 'Sleep Inn', 'Sonesta', 'SpringHill Suites', 'Staybridge Suites', 'Super 8',
    'TownePlace Suites', 'Travelodge', 'Tru by Hilton', 'Vrbo', 'Westin', 'WoodSpring Suites', 'Wyndham',
  ] },
];
