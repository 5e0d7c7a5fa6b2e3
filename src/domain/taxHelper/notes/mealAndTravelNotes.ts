import {
  citePublication,
  formatDeductiblePercent,
  formatLimit,
  formatLineNumber,
  type NoteDefinition,
} from '../noteDefinition';

export const MEAL_AND_TRAVEL_NOTES: NoteDefinition[] = [
  {
    id: 'meals',
    title: 'Business meals',
    source: citePublication(463, 2),
    keywords: 'meal, lunch, dinner, breakfast, brunch, restaurant, eat, ate, dining, coffee, drink, takeout',
    everydayTerms: `supper, cafe, diner, deli, bistro, steakhouse, pub, brewery, happy hour, fast food, drive thru,
      drive through, take out food, sandwich, burger, taco, burrito, sushi, steak, salad, wings, barbecue, appetizer,
      dessert, latte, espresso, cocktail, beers, margarita, a bite, the tab, bar tab, pick up the check, waiter,
      waitress, starbucks, dunkin, chipotle, mcdonalds, panera, grubhub, uber eats`,
    weakKeywords: 'food, tip, client, bar, beer, meeting, prospect, doordash',
    buildText: ({ taxYear }) => `A meal with a business contact, or while you travel overnight for business, is
      ${formatDeductiblePercent('meals', taxYear)} deductible, tax and tip included. It goes on Schedule C
      ${formatLineNumber('meals', taxYear)}. Your own everyday meals are personal. Keep the restaurant’s name, the date,
      the amount, who was there and the business purpose.`,
  },
  {
    id: 'staffMeals',
    title: 'Food for staff and the public',
    source: citePublication(463, 2),
    keywords: `party, picnic, snack, break room, breakroom, free sample, open house, staff meal, staff lunch, team lunch,
      employee meal, feed`,
    everydayTerms: `fed, cookout, potluck, barbecue, bbq, banquet, celebration, get together, shindig, bagel, doughnut,
      pizza for, donut for, food for, soda, gatorade, bottled water, water cooler, refreshments, candy, granola bar,
      office fridge, tasting, grand opening, free food, shift meal, team building, work late, stay late`,
    weakKeywords: `staff, crew, team, employee, worker, food, pizza, donut, catering, coffee, lunch, holiday, guys,
      everyone, everybody, overtime, celebrate, cake, sandwich, sample, fridge`,
    buildText: ({ taxYear }) => `A party for your staff, and food given to the public, are
      ${formatDeductiblePercent('staffParties', taxYear)} deductible. Meals provided to keep employees at work are
      ${formatDeductiblePercent('staffMeals', taxYear)} deductible in ${taxYear}, with exceptions for restaurants and
      fishing. Tax professionals disagree about break-room snacks from 2026 on, so keep those separate and ask your
      accountant.`,
  },
  {
    id: 'entertainment',
    title: 'Entertainment and club dues',
    source: citePublication(463, 2),
    keywords: `entertainment, entertain, golf, concert, game, baseball, football, basketball, hockey, theater, movie,
      club, season ticket`,
    everydayTerms: `tee time, greens fee, green fee, 18 holes, nine holes, ballgame, ballpark, stadium, arena, box seat,
      skybox, courtside, playoff, super bowl, nfl, nba, mlb, nhl, nascar, soccer, tennis, pickleball, bowling, skiing,
      fishing, hunting, boat ride, yacht, casino, racetrack, rodeo, comedy, musical, broadway, opera, symphony,
      nightclub, amusement park, theme park, escape room, topgolf, night out, schmooze`,
    weakKeywords: 'ticket, show, membership, dues, outing, seats, match, festival, spa',
    buildText: ({ taxYear }) => `Entertainment, such as a game, a show or golf, is not deductible, even with a client.
      Neither are social or sports club dues. Food and drink billed separately at the event is a business meal, and is
      ${formatDeductiblePercent('meals', taxYear)} deductible.`,
  },
  {
    id: 'gifts',
    title: 'Business gifts',
    source: citePublication(463, 3),
    keywords: 'gift, present, thank you, giveaway, swag, flower, basket, appreciation',
    everydayTerms: `bouquet, goodie, care package, hamper, bottle of, whiskey, bourbon, scotch, champagne, cigar,
      box of chocolate, tin of, housewarming, baby shower, a little something, token of, say thanks, as thanks,
      to thank, freebie, trinket, keychain, koozie, with my logo, with our logo`,
    weakKeywords: `wine, bottle, chocolate, birthday, christmas, holiday, gave, client, referral, referred, wedding,
      sympathy, mug, cookie`,
    buildText: ({ limits }) => `You can deduct up to ${formatLimit(limits.giftCapCents)} of business gifts for each
      person each year. Spouses share that limit. Wrapping, postage and very cheap giveaways printed with your name don’t
      count toward it. Keep the cost, the date, what it was, who got it and why.`,
  },
  {
    id: 'travel',
    title: 'Business travel',
    source: citePublication(463),
    keywords: `travel, hotel, motel, airbnb, lodging, flight, fly, flew, airfare, plane, airline, taxi, uber, lyft,
      rental car, overnight, out of town, business trip, vacation`,
    everydayTerms: `inn, resort, hostel, vrbo, marriott, hilton, hyatt, campground, a room for, place to stay,
      spend the night, spent the night, two nights, three nights, few nights, amtrak, greyhound, train ticket,
      bus ticket, fare, cab, shuttle, rideshare, hertz, avis, rent a car, car rental, southwest, jetblue, delta,
      layover, red eye, first class, luggage, checked bag, bag fee, passport, per diem, out of state, another state,
      another city, across the country, away from home, overseas, abroad, road trip, work trip, cruise, sightseeing,
      extra days`,
    weakKeywords: `trip, conference, convention, trade show, night, stay, train, airport, baggage, expo, retreat,
      weekend, on the road, bus`,
    buildText: ({ taxYear }) => `Fares and lodging for a business trip away from home are deductible on
      ${formatLineNumber('travel', taxYear)}. Meals on the trip are ${formatDeductiblePercent('meals', taxYear)}
      deductible, on ${formatLineNumber('meals', taxYear)}. The personal part of a trip is not deductible. Record each
      cost, the dates you left and returned, the business days, the destination and the purpose. Lodging always needs a
      receipt.`,
  },
];
