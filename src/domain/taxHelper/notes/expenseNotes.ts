import { citePublication, formatLimit, formatLineNumber, type NoteDefinition } from '../noteDefinition';

export const EXPENSE_NOTES: NoteDefinition[] = [
  {
    id: 'equipment',
    title: 'Equipment',
    source: citePublication(334, 8),
    keywords: `equipment, depreciate, depreciation, laptop, computer, macbook, ipad, tablet, camera, printer, machine,
      machinery, furniture, desk, appliance, trailer, asset, section 179, de minimis, capitalize`,
    weakKeywords: 'tool, bought, buy, new, all at once, spread, expensive, big purchase',
    buildText: ({ taxYear, limits }) => `With the de minimis election on your return, equipment that costs up to
      ${formatLimit(limits.deMinimisCents)} per item or invoice is deducted in the year you buy it, under other expenses
      (${formatLineNumber('otherExpenses', taxYear)}). Anything that costs more is depreciated, on
      ${formatLineNumber('depreciation', taxYear)}. Bonus depreciation can still deduct the whole cost in the first year,
      for property acquired after January 19, 2025. Your accountant works that out.`,
  },
  {
    id: 'homeOffice',
    title: 'Home office',
    source: citePublication(587),
    keywords:
      'home office, work from home, work at home, bedroom, spare room, basement, apartment, square feet, square foot',
    weakKeywords: 'home, house, room, garage, office, rent, mortgage, utility',
    buildText: ({
      limits,
    }) => `A part of your home used regularly and only for the business can be deducted, on Schedule
      C line 30 and nowhere else. The simplified method gives ${formatLimit(limits.homeOfficeCentsPerSquareFoot)} a square
      foot for up to ${limits.homeOfficeMaxSquareFeet} square feet, in place of a share of your rent and utilities. It is
      reduced for a part year, and can’t be more than the business earned.`,
  },
  {
    id: 'inventory',
    title: 'Inventory and cost of goods sold',
    source: citePublication(334),
    keywords:
      'inventory, stock, resale, resell, cost of goods, cogs, unsold, ingredient, material, merchandise, wholesale',
    weakKeywords: 'product, goods, sold, sell, shelf, left over',
    buildText: ({ taxYear }) => `Goods for resale (${formatLineNumber('purchases', taxYear)}) and materials that go into
      your products (${formatLineNumber('materials', taxYear)}) count through cost of goods sold. That is your inventory
      at the start of the year, plus what you bought and made, less your inventory at the end. So goods counted in
      year-end inventory are deducted when they sell.`,
  },
  {
    id: 'healthAndRetirement',
    title: 'Health insurance and retirement',
    source: citePublication(334, 8),
    keywords: 'health, health insurance, medical, dental, obamacare, retirement, ira, sep, 401k, 401, pension',
    weakKeywords: 'premium, insurance, benefit, contribution',
    buildText: ({ taxYear }) => `Your own health insurance and retirement contributions don’t go on Schedule C. If you
      qualify, they are deducted on Schedule 1 of your personal return, so give your accountant the totals. For employees,
      benefits go on ${formatLineNumber('employeeBenefits', taxYear)} and retirement plans on
      ${formatLineNumber('pension', taxYear)}.`,
  },
  {
    id: 'notDeductible',
    title: 'What a business can’t deduct',
    source: citePublication(334, 8),
    keywords: `a fine, penalty, speeding, parking ticket, traffic ticket, citation, donate, donation, charity, charitable,
      church, nonprofit, political, clothes, clothing, haircut, gym, grocery`,
    weakKeywords: 'fine, ticket, campaign, fundraiser, personal, income tax, not deductible',
    buildText: () => `These are not Schedule C deductions: fines and penalties, gifts to charity, political
      contributions, federal income tax, money you pay yourself, and personal or family costs.`,
  },
  {
    id: 'mixedUse',
    title: 'Part business, part personal',
    source: citePublication(334, 8),
    keywords: 'phone, cell, cellphone, iphone, internet, wifi, personal use, and personal, partly, mixed, split',
    weakKeywords: 'personal, both, half, share, portion, percent, family',
    buildText: ({
      taxYear,
    }) => `When a cost is partly personal, such as a cell phone or home internet, only the business
      part is deductible. Phone and internet go on ${formatLineNumber('utilities', taxYear)}. In this app, open the
      expense, tap Split and choose Personal.`,
  },
  {
    id: 'commonExpenses',
    title: 'Everyday expenses and their lines',
    source: citePublication(334, 8),
    keywords: `ad, advertising, marketing, flyer, business cards, supply, postage, shipping, software, subscription,
      lawyer, attorney, legal, bookkeeper, license, permit, liability, electric, electricity, utility, rent, fee,
      commission, course, training, wage, payroll, what line, which line`,
    weakKeywords: 'insurance, repair, website, accountant, cpa, office, category, employee, class, what can i deduct',
    buildText: ({ taxYear }) => `Ordinary and necessary business costs are deductible on Schedule C.
      Advertising: ${formatLineNumber('advertising', taxYear)}.
      Commissions and card fees: ${formatLineNumber('commissions', taxYear)}.
      Business insurance: ${formatLineNumber('insurance', taxYear)}.
      Legal and accounting: ${formatLineNumber('legalAndProfessional', taxYear)}.
      Office and postage: ${formatLineNumber('officeExpense', taxYear)}.
      Rent for business premises: ${formatLineNumber('propertyRent', taxYear)}.
      Repairs: ${formatLineNumber('repairs', taxYear)}.
      Supplies: ${formatLineNumber('supplies', taxYear)}.
      Licenses and business taxes: ${formatLineNumber('taxesAndLicenses', taxYear)}.
      Utilities: ${formatLineNumber('utilities', taxYear)}.
      Employees’ wages: ${formatLineNumber('wages', taxYear)}.
      Software, bank fees and training: ${formatLineNumber('otherExpenses', taxYear)}.`,
  },
];
