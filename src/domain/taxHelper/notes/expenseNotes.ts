import { citePublication, formatLimit, formatLineNumber, type NoteDefinition } from '../noteDefinition';

export const EXPENSE_NOTES: NoteDefinition[] = [
  {
    id: 'equipment',
    title: 'Equipment',
    source: citePublication(334, 8),
    keywords: `equipment, depreciate, depreciation, laptop, computer, macbook, ipad, tablet, camera, printer, machine,
      machinery, furniture, desk, appliance, trailer, asset, section 179, de minimis, capitalize`,
    everydayTerms: `gear, power tool, drill, table saw, miter saw, circular saw, chainsaw, nail gun, sander, lathe, cnc,
      welder, compressor, generator, ladder, scaffolding, mower, lawnmower, blower, snowblower, plow, trimmer,
      pressure washer, power washer, tractor, excavator, skid steer, bobcat, forklift, vacuum, oven, stove, mixer,
      fryer, freezer, refrigerator, fridge, dishwasher, kiln, heat press, cricut, laser cutter, lens, tripod, drone,
      microphone, projector, monitor, desktop, imac, pc, chromebook, server, cash register, card reader, chair,
      workbench, shelving, display case, filing cabinet, massage table, guitar, piano, big ticket, over several years,
      over a few years, in one year, in one go`,
    weakKeywords: `tool, bought, buy, new, all at once, spread, expensive, big purchase, upgrade, replace, grand,
      thousand, whole thing, whole cost`,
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
    everydayTerms: `wfh, home based, home studio, home workshop, home business, out of my house, out of my home,
      out of my garage, out of the house, out of the garage, in my house, in my home, of my house, of my home,
      in my garage, guest room, extra room, back room, living room, dining room, kitchen table, den, attic, shed, loft,
      sunroom, condo, townhouse, sq ft, sqft, square footage, house payment, homeowners insurance, renters insurance,
      hoa`,
    weakKeywords: `home, house, room, garage, office, rent, mortgage, utility, workspace, corner, convert, closet,
      couch, kitchen, backyard`,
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
    everydayTerms: `flour, sugar, butter, eggs, coffee beans, fabric, yarn, thread, beads, clay, wax, resin, leather,
      lumber, plywood, blanks, components, merch, packaging, to flip, i flip, thrift, in bulk, pallet, to sell,
      things i sell, stuff i sell, what i sell, i make and sell, didn't sell, haven't sold, hasn't sold, never sold,
      not sold, leftover, overstock, on the shelves, on my shelves, on hand, spoil, spoilage, went bad, shrinkage`,
    weakKeywords: `product, goods, sold, sell, shelf, left over, wood, parts, batch, supplier, boxes, warehouse,
      sitting, expired, handmade`,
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
    everydayTerms: `healthcare, doctor, dentist, hospital, prescription, medicine, copay, therapy, vision plan,
      vision insurance, blue cross, blue shield, aetna, cigna, kaiser, humana, aca, cobra, hsa, marketplace plan,
      marketplace insurance, medicaid, roth, retire, nest egg, old age, when i'm old, when i'm older, stop working,
      vanguard, fidelity, annuity`,
    weakKeywords: 'premium, insurance, benefit, contribution, coverage, sick, invest, plan for my family',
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
    everydayTerms: `fined, pulled over, red light, got a ticket, ticketed, cop, police, violation, dui, impound, tithe,
      goodwill, salvation army, food bank, shelter, red cross, gofundme, pta, raffle, silent auction, good cause,
      candidate, election, mayor, senator, city council, lobbying, a suit, suits, blazer, dress, outfit, wardrobe,
      shoes, jeans, dry cleaning, makeup, manicure, my nails, my hair, hair done, nails done, workout, personal trainer,
      daycare, day care, childcare, child care, babysitter, nanny, my dog, my cat, vet bill, life insurance,
      child support`,
    weakKeywords: `fine, ticket, campaign, fundraiser, personal, income tax, not deductible, boots, wear, school,
      volunteer`,
    buildText: () => `These are not Schedule C deductions: fines and penalties, gifts to charity, political
      contributions, federal income tax, money you pay yourself, and personal or family costs.`,
  },
  {
    id: 'mixedUse',
    title: 'Part business, part personal',
    source: citePublication(334, 8),
    keywords: 'phone, cell, cellphone, iphone, internet, wifi, personal use, and personal, partly, mixed, split',
    everydayTerms: `smartphone, android, mobile plan, data plan, family plan, hotspot, broadband, wi fi, modem,
      cable bill, landline, verizon, at&t, t mobile, comcast, xfinity, spectrum, starlink, also use, for work and,
      work and home, work and play, for business and, half for, half the time, mostly for, sometimes for, some for,
      part business, part personal, personal stuff, personal things, personal items, kids use, family uses, 50 50,
      same order, same cart`,
    weakKeywords: 'personal, both, half, share, portion, percent, family, personally, partially, percentage',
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
    keywords: `ad, ads, advertising, marketing, flyer, business cards, supply, postage, shipping, software, subscription,
      lawyer, attorney, legal, bookkeeper, license, permit, liability, electric, electricity, utility, rent, fee,
      commission, course, training, wage, payroll, what line, which line`,
    everydayTerms: `advertise, promote, promotion, boosted post, sponsor, billboard, banner, yard sign, signage,
      brochure, postcard, mailer, logo, seo, facebook, instagram, tiktok, yelp, mailchimp, domain, hosting, squarespace,
      wix, godaddy, quickbooks, adobe, photoshop, canva, zoom, dropbox, microsoft, stamps, usps, fedex, ups, po box,
      envelope, bubble wrap, ink, toner, pens, staples, printer paper, paper towel, cleaning products, gloves, landlord,
      booth, stall, coworking, wework, storage unit, studio space, shop space, office space, storefront, power bill,
      water bill, light bill, heating, trash pickup, workers comp, bonded, tax prep, tax preparer, notary,
      certification, seminar, webinar, continuing education, chamber of commerce, trade association, bank charge,
      overdraft, overhead, what can i write off`,
    weakKeywords: `insurance, repair, website, accountant, cpa, office, category, employee, class, what can i deduct,
      workshop, cleaning, uniform`,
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
