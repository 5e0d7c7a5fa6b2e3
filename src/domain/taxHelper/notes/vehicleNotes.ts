import { formatMonthDay, getYear } from '../../dates/calendarDate';
import { formatRate, type MileageRate } from '../../mileage/rates';
import { citePublication, formatLineNumber, type NoteDefinition } from '../noteDefinition';

function describeRates(rateTable: MileageRate[], year: number): string {
  const rates = rateTable
    .filter(({ effectiveFrom }) => getYear(effectiveFrom) === year)
    .map(
      ({ millsPerMile, effectiveFrom }) => `${formatRate(millsPerMile)} a mile from ${formatMonthDay(effectiveFrom)}`,
    );
  return rates.length > 0
    ? `The rate for ${year} is ${rates.join(', then ')}.`
    : `The rate for ${year} is not in this app: look it up on irs.gov and enter it under Mileage rates.`;
}

export const VEHICLE_NOTES: NoteDefinition[] = [
  {
    id: 'mileageRate',
    title: 'Standard mileage rate',
    source: citePublication(463, 4),
    keywords: 'mileage, mile, mileage rate, per mile, a mile, cents, standard rate',
    everydayTerms: `kilometer, km, distance, reimbursement rate, irs rate, government rate, federal rate, for driving,
      my driving, all the driving, all that driving, behind the wheel, wear and tear`,
    weakKeywords: 'rate, drive, drove, worth, reimburse, reimbursement, allowance, how much do i get',
    buildText: ({
      taxYear,
      calendarYears,
      rateTable,
    }) => `Multiply your business miles by the rate for the day you drove.
      ${calendarYears.map((year) => describeRates(rateTable, year)).join(' ')}
      The total goes on Schedule C ${formatLineNumber('carAndTruck', taxYear)}.`,
  },
  {
    id: 'vehicleMethods',
    title: 'Mileage or actual car costs',
    source: citePublication(463, 4),
    keywords: `gas, gasoline, fuel, diesel, tire, oil change, brake, mechanic, transmission, car wash, car insurance,
      auto insurance, car repair, registration, actual, car, truck, van, vehicle, pickup, suv`,
    everydayTerms: `fill up, fill the tank, at the pump, unleaded, tune up, engine, alternator, radiator, muffler,
      exhaust, clutch, spark plug, timing belt, catalytic converter, car battery, windshield, wiper, bumper, fender,
      headlight, shocks, struts, alignment, body shop, auto parts, auto shop, autozone, jiffy lube, tow, roadside, aaa,
      detailing, smog, emissions, dmv, license plate, tags, geico, ford, chevy, chevrolet, gmc, dodge, toyota, honda,
      nissan, subaru, hyundai, kia, jeep, tesla, prius, camry, tacoma, silverado, f 150, f 250, sprinter, minivan,
      sedan, motorcycle, ev, supercharger`,
    weakKeywords: `mileage, method, standard, lease, repair, switch, charging, battery, oil, tank, broke down,
      maintenance, inspection, dent, plates, rig`,
    buildText: ({ taxYear }) => `Each vehicle uses one method a year, never both. The standard mileage rate already
      covers gas, oil, repairs, insurance, registration and lease payments, so they are not deducted on top of it. With
      the actual method you deduct the business share of those costs (business miles divided by all miles) and no mileage.
      Either goes on ${formatLineNumber('carAndTruck', taxYear)}, except a lease, on
      ${formatLineNumber('equipmentRent', taxYear)}. To use the standard rate, choose it in the first business year of a
      car you own, or keep it for the whole of a lease.`,
  },
  {
    id: 'commuting',
    title: 'Commuting',
    source: citePublication(463, 4),
    keywords: 'commute, drive, drove, drive to work, from my house, from my home, to and from, back and forth',
    everydayTerms: `get to work, go to work, going to work, way to work, way home, way in to, ride to work, ride home,
      home from work, head home, from the house, from home to, house to the, house to my, home to the, home to my,
      between home and, between my house and, leave the house, leave my house, my driveway, first stop, last stop,
      first job, to my shop, to my store, to my studio, to my office, to my salon, to the office, job to job,
      between jobs, between clients, between sites, bus pass, transit pass, metro card, subway`,
    weakKeywords: `from home, to work, shop, workplace, job site, errand, every day, mile, between, every morning,
      each morning, daily, each way, jobsite`,
    buildText:
      () => `Driving between home and your regular workplace is commuting, and is never deductible. Driving from
      your workplace to a customer, a supplier or another work site is business mileage.`,
  },
  {
    id: 'parkingAndTolls',
    title: 'Parking and tolls',
    source: citePublication(463, 4),
    keywords: 'parking, toll, turnpike, ezpass, ez pass, valet',
    everydayTerms: `to park, parked, i park, feed the meter, fed the meter, the meter, pay lot, pay station, parkmobile,
      spothero, tollway, tollbooth, thruway, express lane, hov lane, transponder, e z pass, sunpass, fastrak, ipass,
      i pass, txtag, congestion charge, congestion pricing, cross the bridge, bridge fee, tunnel`,
    weakKeywords: 'meter, bridge, garage, ferry, downtown, highway, ramp',
    buildText: ({ taxYear }) => `Parking and tolls on a business trip are deductible in full, even when you use the
      standard mileage rate. They go on ${formatLineNumber('carAndTruck', taxYear)}. Parking tickets and the costs of
      commuting are not deductible.`,
  },
  {
    id: 'vehicleLoan',
    title: 'Car loans and vehicle tax',
    source: citePublication(334, 8),
    keywords: `car payment, truck payment, van payment, vehicle payment, car loan, truck loan, van loan, auto loan,
      vehicle loan, car note, excise tax`,
    everydayTerms: `payment on my car, payment on my truck, payment on my van, payment on the car, payment on the truck,
      payment on the van, truck note, van note, pickup payment, suv payment, auto payment, auto financing, finance a,
      finance my, finance the, dealership, dealer, pay off my car, pay off my truck, pay off my van, pay off the car,
      pay off the truck, pay off the van, owe on my, owe on the, ad valorem, car tax, vehicle tax`,
    weakKeywords: `car, truck, van, vehicle, financed, interest, loan, property tax, monthly payment, down payment, apr,
      make payments`,
    buildText: ({ taxYear }) => `The principal in a car payment is not deductible. The business share of the interest
      (${formatLineNumber('vehicleLoanInterest', taxYear)}) and of personal property tax on the vehicle
      (${formatLineNumber('taxesAndLicenses', taxYear)}) is deductible, even when you use the standard mileage rate. The
      business share is business miles divided by all miles driven that year.`,
  },
  {
    id: 'mileageLog',
    title: 'What a mileage log needs',
    source: citePublication(463, 5),
    keywords: 'odometer, log, logbook, mileage log',
    everydayTerms: `trip sheet, trip diary, driving record, track my miles, track my trips, track my driving,
      track of my miles, track of my trips, track of my driving, write down my trips, wrote down, written down,
      jot down, where i drove, where i went, how far i, each trip, every trip, every drive, notebook, diary, journal,
      google maps, mileiq, reconstruct, recreate, from memory, guesstimate, glove box, glovebox`,
    weakKeywords: `mile, mileage, track, write down, record, trip, forgot, guess, estimate, prove, proof, gps, drive,
      calendar, ballpark, spreadsheet`,
    buildText: () => `For each business trip, record the date, destination, purpose and miles. A round trip can be one
      entry. For each vehicle you also need the year’s total miles; an odometer reading for every trip is not required.
      Record trips at or near the time, and weekly is soon enough. Estimates are not accepted. A log kept in an app
      counts.`,
  },
];
