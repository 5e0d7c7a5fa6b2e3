import type { Category, TaxTreatment } from './category';

type CategoryRow = [id: string, name: string, lineId: Category['lineId'], symbol: Category['symbol'], examples: string];

const PERCENT_CHANGES: Record<string, Category['percentChanges']> = {
  // Restaurant meals were fully deductible in 2021 and 2022 (IRS Notice 2021-25).
  meals: [
    { fromYear: 0, percent: 50 },
    { fromYear: 2021, percent: 100 },
    { fromYear: 2023, percent: 50 },
  ],
  // Meals for the employer's convenience lost their deduction after 2025 (26 U.S.C. 274(o)).
  staffMeals: [
    { fromYear: 0, percent: 50 },
    { fromYear: 2026, percent: 0 },
  ],
  // Practitioners disagree on whether 274(o) covers snacks, so the estimate leaves them to the accountant.
  breakRoomSnacks: [
    { fromYear: 0, percent: 50 },
    { fromYear: 2026, percent: 0 },
  ],
  entertainment: [{ fromYear: 0, percent: 0 }],
  fines: [{ fromYear: 0, percent: 0 }],
  uncategorized: [{ fromYear: 0, percent: 0 }],
};

function createCategory(kind: Category['kind'], taxTreatment: TaxTreatment, row: CategoryRow): Category {
  const [id, name, lineId, symbol, examples] = row;
  const percentChanges = PERCENT_CHANGES[id] ?? [];
  return { id, name, examples, kind, taxTreatment, lineId, symbol, percentChanges, isArchived: false };
}

function createCategories(kind: Category['kind'], taxTreatment: TaxTreatment, rows: CategoryRow[]): Category[] {
  return rows.map((row) => createCategory(kind, taxTreatment, row));
}

export const UNCATEGORIZED = createCategory('expense', 'expense', [
  'uncategorized',
  'Uncategorized',
  null,
  'questionmark.circle',
  'Decide later',
]);

// Items store these ids, so an id never changes.
// prettier-ignore
export const BUNDLED_CATEGORIES: Category[] = [
  ...createCategories('income', 'income', [
    ['sales', 'Sales', 'grossReceipts', 'dollarsign.circle', 'Payments for goods and services, invoices, tips'],
    ['otherIncome', 'Other income', 'otherIncome', 'plus.circle', 'Grants, awards, business interest'],
  ]),
  ...createCategories('expense', 'expense', [
    ['supplies', 'Supplies', 'supplies', 'shippingbox', 'Small tools, cleaning, things you use up'],
    ['meals', 'Business meals', 'meals', 'fork.knife', 'Lunch, dinner or coffee with clients, meals while traveling'],
    ['office', 'Office and postage', 'officeExpense', 'printer', 'Paper, ink, stamps, shipping'],
    ['software', 'Software', 'otherExpenses', 'laptopcomputer', 'Subscriptions, apps, web hosting, domains'],
    ['advertising', 'Advertising', 'advertising', 'megaphone', 'Ads, flyers, signs, marketing'],
    ['parkingAndTolls', 'Parking and tolls', 'carAndTruck', 'parkingsign', 'Meters, garages and bridges on business trips'],
    ['travel', 'Travel', 'travel', 'airplane', 'Flights, trains, taxis, rental cars'],
    ['lodging', 'Hotels and lodging', 'travel', 'bed.double', 'Nights away from home on business'],
    ['rent', 'Rent', 'propertyRent', 'building.2', 'Shop, studio, storage, market booth'],
    ['equipmentRent', 'Equipment rental', 'equipmentRent', 'wrench.and.screwdriver', 'Rented machines, tools, trailers'],
    ['utilities', 'Utilities', 'utilities', 'bolt', 'Electricity, water, heating, trash'],
    ['phoneAndInternet', 'Phone and internet', 'utilities', 'wifi', 'The business part of your plan'],
    ['insurance', 'Business insurance', 'insurance', 'shield', 'Liability, property, workers’ compensation'],
    ['repairs', 'Repairs and maintenance', 'repairs', 'hammer', 'Fixing your equipment or premises'],
    ['fees', 'Commissions and card fees', 'commissions', 'percent', 'Square, Stripe, PayPal and marketplace fees'],
    ['bankFees', 'Bank fees', 'otherExpenses', 'building.columns', 'Account and wire fees'],
    ['contractors', 'Contractors', 'contractLabor', 'person.2', 'Freelancers, subcontractors'],
    ['professional', 'Legal and accounting', 'legalAndProfessional', 'briefcase', 'Lawyer, accountant, bookkeeper'],
    ['taxesAndLicenses', 'Licenses and business taxes', 'taxesAndLicenses', 'checkmark.seal', 'Permits, payroll tax, property tax'],
    ['education', 'Training and dues', 'otherExpenses', 'graduationcap', 'Courses, books, trade associations'],
    ['wages', 'Wages', 'wages', 'person.2', 'Pay for employees, not for yourself'],
    ['employeeBenefits', 'Employee benefits', 'employeeBenefits', 'heart', 'Health and other plans for employees'],
    ['employeeRetirement', 'Employee retirement plans', 'pension', 'banknote', 'Contributions for employees'],
    ['staffParties', 'Staff parties and public food', 'otherExpenses', 'party.popper', 'Holiday party, free samples'],
    ['staffMeals', 'Staff meals at work', 'meals', 'fork.knife', 'Food that keeps employees on site'],
    ['breakRoomSnacks', 'Break-room snacks', 'meals', 'cup.and.saucer', 'Drinks and snacks for employees'],
    ['mortgageInterest', 'Mortgage interest', 'mortgageInterest', 'building.2', 'On business property, not your home'],
    ['otherInterest', 'Loan and card interest', 'otherInterest', 'percent', 'Interest on business debt'],
    ['depreciation', 'Depreciation', 'depreciation', 'chart.line.downtrend.xyaxis', 'The figure from your accountant'],
    ['depletion', 'Depletion', 'depletion', 'leaf', 'Timber, minerals, oil wells'],
    ['energyEfficientBuildings', 'Energy-efficient buildings', 'energyEfficientBuildings', 'leaf', 'The figure from Form 7205'],
    ['otherExpenses', 'Other expenses', 'otherExpenses', 'ellipsis.circle', 'Business costs that fit nowhere else'],
    ['entertainment', 'Entertainment', null, 'ticket', 'Tickets, golf, club dues'],
    ['fines', 'Fines and penalties', null, 'exclamationmark.triangle', 'Parking and speeding tickets'],
  ]),
  ...createCategories('expense', 'gift', [
    ['gifts', 'Client gifts', 'otherExpenses', 'gift', 'Presents for clients and suppliers'],
  ]),
  ...createCategories('expense', 'equipment', [
    ['equipment', 'Equipment', 'otherExpenses', 'desktopcomputer', 'Computers, cameras, machines, furniture'],
  ]),
  ...createCategories('expense', 'costOfGoods', [
    ['inventoryPurchases', 'Goods for resale', 'purchases', 'cart', 'Stock and inventory'],
    ['materials', 'Materials', 'materials', 'cube', 'Ingredients and parts of the things you sell'],
    ['productionLabor', 'Production labor', 'productionLabor', 'person.2', 'Pay for making your products'],
    ['otherGoodsCosts', 'Other production costs', 'otherGoodsCosts', 'shippingbox', 'Freight in, product packaging'],
  ]),
  ...createCategories('expense', 'vehicleRunningCost', [
    ['fuel', 'Gas and charging', 'carAndTruck', 'fuelpump', 'Fuel for your car or truck'],
    ['vehicleRepairs', 'Vehicle repairs', 'carAndTruck', 'car', 'Oil, tires, service, car wash'],
    ['vehicleInsurance', 'Vehicle insurance and registration', 'carAndTruck', 'car', 'Car insurance, tags, plates'],
    ['vehicleLease', 'Vehicle lease', 'equipmentRent', 'car', 'Lease payments for your car or truck'],
  ]),
  ...createCategories('expense', 'vehicleOwnershipCost', [
    ['vehicleLoanInterest', 'Vehicle loan interest', 'vehicleLoanInterest', 'car', 'The interest part of a car payment'],
    ['vehiclePropertyTax', 'Vehicle property tax', 'taxesAndLicenses', 'car', 'Yearly tax on your car’s value'],
  ]),
  ...createCategories('expense', 'customerRefund', [
    ['customerRefunds', 'Refunds to customers', 'returns', 'arrow.uturn.backward', 'Money you gave back'],
  ]),
  ...createCategories('expense', 'nonBusiness', [
    ['ownerDraw', 'Owner’s draw', null, 'person', 'Paying yourself'],
    ['loanRepayment', 'Loan repayment', null, 'building.columns', 'The principal, not the interest'],
    ['transferOut', 'Transfer or card payment', null, 'arrow.left.arrow.right', 'Between your own accounts'],
    ['estimatedTax', 'Estimated tax payment', null, 'calendar', 'Quarterly income tax to the IRS'],
    ['ownHealthPremiums', 'Your own health premiums', null, 'cross.case', 'Health insurance for you and your family'],
    ['salesTaxPaid', 'Sales tax paid to the state', null, 'building.columns', 'Passing on what you collected'],
    ['personal', 'Personal', null, 'house', 'Not for the business'],
  ]),
  ...createCategories('income', 'nonBusiness', [
    ['ownerContribution', 'Your own money put in', null, 'person', 'Owner’s contribution'],
    ['loanReceived', 'Loan received', null, 'building.columns', 'Money you will pay back'],
    ['transferIn', 'Transfer in', null, 'arrow.left.arrow.right', 'Between your own accounts'],
    ['salesTaxCollected', 'Sales tax collected', null, 'building.columns', 'Charged to buyers, owed to the state'],
    ['personalIncome', 'Personal money', null, 'house', 'Not from the business'],
  ]),
  UNCATEGORIZED,
];
