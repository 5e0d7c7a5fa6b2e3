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
    weakKeywords: 'rate, drive, drove, worth',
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
    weakKeywords: 'mileage, method, standard, lease, repair, switch, charging',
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
    weakKeywords: 'from home, to work, shop, workplace, job site, errand, every day, mile, between',
    buildText:
      () => `Driving between home and your regular workplace is commuting, and is never deductible. Driving from
      your workplace to a customer, a supplier or another work site is business mileage.`,
  },
  {
    id: 'parkingAndTolls',
    title: 'Parking and tolls',
    source: citePublication(463, 4),
    keywords: 'parking, toll, turnpike, ezpass, ez pass, valet',
    weakKeywords: 'meter, bridge, garage, ferry',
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
    weakKeywords: 'car, truck, van, vehicle, financed, interest, loan, property tax',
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
    weakKeywords: 'mile, mileage, track, write down, record, trip, forgot, guess, estimate, prove, proof, gps, drive',
    buildText: () => `For each business trip, record the date, destination, purpose and miles. A round trip can be one
      entry. For each vehicle you also need the year’s total miles; an odometer reading for every trip is not required.
      Record trips at or near the time, and weekly is soon enough. Estimates are not accepted. A log kept in an app
      counts.`,
  },
];
