import type { MerchantGroup } from './merchantGroup';

// prettier-ignore
export const TRAVEL_VENDORS: MerchantGroup[] = [
  { categoryId: 'fuel', entries: [
    'Amoco', 'ARCO', 'Blink Charging', 'BP', 'ChargePoint', 'Chevron', 'Citgo', 'Conoco', 'Costco Gas',
    'Electrify America', 'EVgo', 'Exxon', 'ExxonMobil', 'Flying J', 'GetGo', 'Gulf', 'Hess', 'Kroger Fuel',
    "Love's|Love's Travel Stops", 'Marathon|Marathon Petroleum', 'Maverik', 'Mobil', 'Murphy USA|Murphy Express',
    'Phillips 66', 'Pilot|Pilot Travel Centers', 'RaceTrac', 'Safeway Fuel', 'Shell|Shell Oil', 'Sinclair', 'Speedway',
    'Sunoco', 'Tesla Supercharger', 'Texaco', 'TravelCenters of America', 'Valero',
  ] },
  // Convenience stores sell both fuel and food.
  { categoryId: null, entries: [
    '7-Eleven', 'ampm', "Buc-ee's", "Casey's|Casey's General Store", 'Circle K', 'Cumberland Farms', 'Kum & Go',
    'Kwik Trip', 'QuickChek', 'QuikTrip', 'Royal Farms', 'Sheetz', "Stewart's Shops", 'Thorntons', 'Wawa',
  ] },
  { categoryId: 'vehicleRepairs', entries: [
    'AAMCO', 'Advance Auto Parts', 'AutoZone', 'Big O Tires', 'Caliber Collision', 'Carquest', 'Discount Tire',
    'Firestone|Firestone Complete Auto Care', 'Goodyear', 'Grease Monkey', 'Jiffy Lube', 'Les Schwab', 'Maaco',
    'Mavis Discount Tire', 'Meineke', 'Midas', 'Mister Car Wash', 'NAPA Auto Parts', "O'Reilly Auto Parts", 'Pep Boys',
    'Safelite', 'Take 5 Oil Change', 'Tire Rack', 'Valvoline|Valvoline Instant Oil Change',
  ] },
  { categoryId: 'parkingAndTolls', entries: [
    'ABM Parking', 'Ace Parking', 'Diamond Parking', 'E-ZPass', 'FasTrak', 'Impark', 'LAZ Parking', "Park 'N Fly",
    'The Parking Spot', 'ParkMobile', 'ParkWhiz', 'PayByPhone', 'SP Plus', 'SpotHero', 'SunPass', 'TxTag',
  ] },
  { categoryId: 'travel', entries: [
    'Air Canada', 'Alamo Rent A Car', 'Alaska Airlines|Alaska Air', 'Allegiant Air', 'American Airlines', 'Amtrak',
    'Avis', 'Budget Rent A Car', 'Delta Air Lines|Delta Air|Delta', 'Dollar Rent A Car', 'Enterprise Rent-A-Car',
    'Expedia', 'Frontier Airlines', 'Greyhound', 'Hawaiian Airlines', 'Hertz', 'JetBlue', 'Lyft', 'Megabus',
    'National Car Rental', 'Orbitz', 'Priceline', 'Sixt', 'Southwest Airlines', 'Spirit Airlines',
    'Thrifty Car Rental', 'Turo', 'Uber', 'United Airlines', 'Yellow Cab', 'Zipcar',
  ] },
  { categoryId: 'lodging', entries: [
    'Airbnb', 'Aloft', 'Best Western|Best Western Plus', 'Booking.com', 'Candlewood Suites', 'Comfort Inn',
    'Comfort Suites', 'Country Inn & Suites', 'Courtyard by Marriott', 'Crowne Plaza', 'Days Inn', 'DoubleTree',
    'Drury Inn', 'Econo Lodge', 'Embassy Suites', 'Extended Stay America', 'Fairfield Inn|Fairfield Inn & Suites',
    'Hampton Inn|Hampton Inn & Suites', 'Hilton', 'Hilton Garden Inn', 'Holiday Inn', 'Holiday Inn Express',
    'Home2 Suites', 'Homewood Suites', 'Hotels.com', 'Hyatt', 'Hyatt Place', 'Hyatt Regency', 'InterContinental',
    'Kimpton', 'La Quinta Inn', 'Marriott', 'Motel 6', 'Omni Hotels', 'Quality Inn', 'Radisson', 'Ramada',
    'Red Roof Inn', 'Residence Inn', 'The Ritz-Carlton', 'Sheraton', 'SpringHill Suites', 'Staybridge Suites',
    'Super 8', 'TownePlace Suites', 'Travelodge', 'Vrbo', 'Westin', 'Wyndham',
  ] },
];
