import type { MerchantGroup } from './merchantGroup';

// prettier-ignore
export const RESTAURANTS: MerchantGroup[] = [
  // Quick service
  { categoryId: 'meals', entries: [
    'A&W', "Arby's", "Auntie Anne's", 'Baja Fresh', 'Blaze Pizza', 'Blimpie', 'Bojangles', 'Boston Market', "Braum's",
    'Burger King', 'BurgerFi', 'Burgerville', 'Cafe Rio', "Captain D's", "Carl's Jr.", 'Cava',
    'Charleys Philly Steaks', 'Checkers', 'Chick-fil-A', 'Chicken Salad Chick', 'Chipotle|Chipotle Mexican Grill',
    'Chopt', "Church's Chicken", 'Cicis Pizza', 'Cook Out', 'Corner Bakery|Corner Bakery Cafe', 'Costa Vida',
    "Culver's", 'Dairy Queen|DQ Grill & Chill', "Dave's Hot Chicken", 'Del Taco', "Dickey's Barbecue Pit",
    "Domino's|Domino's Pizza", 'El Pollo Loco', 'Fatburger', "Fazoli's", 'Firehouse Subs',
    'Five Guys|Five Guys Burgers and Fries', "Freddy's Frozen Custard", 'Fuddruckers',
    'The Habit Burger Grill|Habit Burger', 'The Halal Guys', "Hardee's", "Hungry Howie's", 'In-N-Out Burger|In-N-Out',
    'Jack in the Box', "Jason's Deli", "Jersey Mike's|Jersey Mike's Subs", "Jet's Pizza", "Jimmy John's",
    'Johnny Rockets', 'Jollibee', 'KFC|Kentucky Fried Chicken', 'Krystal', 'L&L Hawaiian Barbecue', 'Little Caesars',
    "Long John Silver's", "Marco's Pizza", "McAlister's Deli", "McDonald's", 'MOD Pizza', "Moe's Southwest Grill",
    "Nando's", "Nathan's Famous", "Newk's Eatery", 'Noodles & Company', 'Panda Express', 'Panera Bread|Panera',
    "Papa John's", "Papa Murphy's", 'Pei Wei', 'Pizza Hut', 'Pollo Tropical', 'Popeyes|Popeyes Louisiana Kitchen',
    "Portillo's", 'Potbelly|Potbelly Sandwich Shop', 'Pret A Manger', 'Qdoba|Qdoba Mexican Eats|Qdoba Mexican Grill',
    'Quiznos', "Raising Cane's", "Rally's", 'Round Table Pizza', "Rubio's", 'Sbarro', "Schlotzsky's", 'Shake Shack',
    'Smashburger', 'Sonic Drive-In|Sonic', "Steak 'n Shake", 'Subway', 'Sweetgreen', 'Taco Bell', 'Taco Bueno',
    'Taco Cabana', "Taco John's", 'Taco Time', "Togo's", "Torchy's Tacos", "Wendy's", "Wetzel's Pretzels",
    'Whataburger', 'Which Wich', 'White Castle', 'Wienerschnitzel', 'Wingstop', 'Yoshinoya', "Zaxby's", 'Zoes Kitchen',
  ] },
  // Coffee, bakeries and desserts
  { categoryId: 'meals', entries: [
    'Au Bon Pain', 'Baskin-Robbins', "Ben & Jerry's", 'Biggby Coffee', 'Blue Bottle Coffee', "Bruegger's Bagels",
    'Caribou Coffee', 'Cinnabon', 'The Coffee Bean & Tea Leaf', 'Cold Stone Creamery', 'Crumbl',
    "Dunkin'|Dunkin' Donuts", 'Dutch Bros', 'Einstein Bros. Bagels|Einstein Bros', 'Jamba|Jamba Juice', 'Krispy Kreme',
    'La Colombe', 'La Madeleine', 'Le Pain Quotidien', "Noah's Bagels", 'Nothing Bundt Cakes', 'Paris Baguette',
    "Peet's Coffee|Peet's Coffee & Tea|Peet's", 'Philz Coffee', 'Pinkberry', "Scooter's Coffee", 'Smoothie King',
    'Starbucks|Starbucks Coffee', 'Tim Hortons', 'Tropical Smoothie Cafe', 'Yogurtland',
  ] },
  // Table service
  { categoryId: 'meals', entries: [
    "Applebee's|Applebee's Neighborhood Grill & Bar", 'Bahama Breeze', 'Benihana',
    "BJ's Restaurant & Brewhouse|BJ's Restaurants", 'Black Bear Diner', 'Bob Evans', 'Bonefish Grill',
    'Bubba Gump Shrimp Co.', 'Buca di Beppo', 'Buffalo Wild Wings', 'California Pizza Kitchen', 'The Capital Grille',
    "Carrabba's|Carrabba's Italian Grill", "Cheddar's", 'The Cheesecake Factory', "Chili's|Chili's Grill & Bar",
    "Chuy's", 'Cracker Barrel', "Denny's", "Famous Dave's", 'First Watch', "Fleming's Prime Steakhouse",
    'Fogo de Chão', "Friendly's", 'Golden Corral', 'Hard Rock Cafe', 'Hooters', 'Huddle House', 'IHOP',
    "Joe's Crab Shack", 'Legal Sea Foods', "Logan's Roadhouse", 'LongHorn Steakhouse',
    "Maggiano's|Maggiano's Little Italy", "McCormick & Schmick's", 'Mellow Mushroom', 'The Melting Pot',
    "Miller's Ale House", "Morton's The Steakhouse", "O'Charley's", 'The Old Spaghetti Factory', 'Olive Garden',
    'On The Border', 'Outback Steakhouse|Outback', "P.F. Chang's", 'Pappadeaux', 'Perkins Restaurant & Bakery',
    'Red Lobster', 'Red Robin', "Romano's Macaroni Grill", 'Ruby Tuesday', "Ruth's Chris Steak House|Ruth's Chris",
    'Seasons 52', "Shoney's", 'Sizzler', 'Texas de Brazil', 'Texas Roadhouse', 'TGI Fridays', 'Uno Pizzeria & Grill',
    'Village Inn', 'Waffle House', 'Yard House',
  ] },
  // Delivery
  { categoryId: 'meals', entries: [
    'DoorDash', 'ezCater', 'Grubhub', 'Postmates', 'Uber Eats',
  ] },
];
