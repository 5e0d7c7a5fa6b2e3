import { openImportFile } from '../src/domain/imports/reading/importFile';
import { findMappingQuestion, proposeMapping } from '../src/domain/imports/reading/proposeMapping';
import { readImportRows } from '../src/domain/imports/reading/readImportRows';

export const CHASE_CARD_HEADER = 'Transaction Date,Post Date,Description,Category,Type,Amount,Memo';

export function encodeLines(lines) {
  return new TextEncoder().encode(`${lines.join('\n')}\n`);
}

/** Reads `lines` as the preview does. `choices` are the owner's answers. */
export async function readLines(lines, choices = {}) {
  const file = await openImportFile(encodeLines(lines));
  const mapping = { ...proposeMapping(file), ...choices };
  return { file, mapping, question: findMappingQuestion(file, mapping), ...(await readImportRows(file, mapping)) };
}

/** Builds a Chase card file from rows of the form [date, description, amount, type]. */
export function buildChaseCardLines(rows) {
  const formatRow = ([date, description, amount, type = 'Sale']) =>
    `${date},${date},${description},,${type},${amount},`;
  return [CHASE_CARD_HEADER, ...rows.map(formatRow)];
}

export function buildOfxLines(transactionLines, { currency = 'USD' } = {}) {
  return [
    '',
    'OFXHEADER:100',
    'DATA:OFXSGML',
    '',
    `<OFX><CREDITCARDMSGSRSV1><CCSTMTTRNRS><CCSTMTRS><CURDEF>${currency}`,
    '<CCACCTFROM><ACCTID>4111111111111111</CCACCTFROM><BANKTRANLIST>',
    ...transactionLines,
    '</BANKTRANLIST></CCSTMTRS></CCSTMTTRNRS></CREDITCARDMSGSRSV1></OFX>',
  ];
}

/** Invented statements. Each has a purchase of $1,234.56 on March 4, 2026 and a credit of $20.00 on March 5. */
export const STATEMENT_FILES = {
  'Chase card': [
    CHASE_CARD_HEADER,
    '03/04/2026,03/06/2026,HARBOR HARDWARE,Home,Sale,-1234.56,',
    '03/05/2026,03/07/2026,PAPER MILL,Shopping,Return,20.00,',
  ],
  'Chase card with a card column': [
    `Card,${CHASE_CARD_HEADER}`,
    '4242,03/04/2026,03/06/2026,HARBOR HARDWARE,Home,Sale,-1234.56,',
    '4242,03/05/2026,03/07/2026,PAPER MILL,Shopping,Return,20.00,',
  ],
  'Chase checking': [
    'Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #',
    'DEBIT,03/04/2026,"HARBOR HARDWARE",-1234.56,DEBIT_CARD, ,,',
    'CREDIT,03/05/2026,"PAPER MILL",20.00,ACH_CREDIT,785.44,,',
  ],
  'American Express': [
    'Date,Description,Card Member,Account #,Amount,Extended Details,Appears On Your Statement As,Address,City/State,Zip Code,Country,Reference,Category',
    '03/04/2026,HARBOR HARDWARE,PAT LEE,-41007,1234.56,"TOOLS\nOAKLAND",HARBOR HARDWARE,1 PIER ST,"OAKLAND\nCA",94607,UNITED STATES,\'3202\',Merchandise',
    "03/05/2026,PAPER MILL,PAT LEE,-41007,-20.00,,PAPER MILL,,,,,'3203',Merchandise",
  ],
  'Bank of America checking': [
    'Description,,Summary Amt.',
    'Beginning balance as of 03/01/2026,,"2,000.00"',
    'Total credits,,"20.00"',
    'Total debits,,"-1,234.56"',
    'Ending balance as of 03/05/2026,,"785.44"',
    '',
    'Date,Description,Amount,Running Bal.',
    '03/01/2026,Beginning balance as of 03/01/2026,,"2,000.00"',
    '03/04/2026,"HARBOR HARDWARE","-1,234.56","765.44"',
    '03/05/2026,"PAPER MILL","20.00","785.44"',
  ],
  'Bank of America card': [
    'Posted Date,Reference Number,Payee,Address,Amount',
    '03/04/2026,24000000000000000000001,"HARBOR HARDWARE","OAKLAND CA",-1234.56',
    '03/05/2026,24000000000000000000002,"PAPER MILL","",20.00',
  ],
  'Capital One card': [
    'Transaction Date,Posted Date,Card No.,Description,Category,Debit,Credit',
    '2026-03-04,2026-03-06,4242,HARBOR HARDWARE,Merchandise,1234.56,',
    '2026-03-05,2026-03-07,4242,PAPER MILL,Merchandise,,20.00',
  ],
  Citi: [
    'Status,Date,Description,Debit,Credit,Member Name',
    'Cleared,03/04/2026,"HARBOR HARDWARE",1234.56,,PAT LEE',
    'Cleared,03/05/2026,"PAPER MILL",,-20.00,PAT LEE',
  ],
  'Citi without a member column': [
    'Status,Date,Description,Debit,Credit',
    'Cleared,03/04/2026,"HARBOR HARDWARE",1234.56,',
    'Cleared,03/05/2026,"PAPER MILL",,-20.00',
  ],
  'Wells Fargo without a header': [
    '"03/04/2026","-1234.56","*","","HARBOR HARDWARE"',
    '"03/05/2026","20.00","*","","PAPER MILL"',
  ],
  'Wells Fargo with a header': [
    '"DATE","DESCRIPTION","AMOUNT","CHECK #","STATUS"',
    '"03/06/2026","CORNER CAFE","-5.00","","Pending"',
    '"03/04/2026","HARBOR HARDWARE","-1234.56","","Posted"',
    '"03/05/2026","PAPER MILL","20.00","","Posted"',
  ],
  Discover: [
    'Trans. Date,Post Date,Description,Amount,Category',
    '03/04/2026,03/06/2026,"HARBOR HARDWARE",1234.56,"Home Improvement"',
    '03/05/2026,03/07/2026,"PAPER MILL",-20.00,"Payments and Credits"',
  ],
  'Apple Card': [
    'Transaction Date,Clearing Date,Description,Merchant,Category,Type,Amount (USD),Purchased By',
    '03/04/2026,03/06/2026,"HARBOR HARDWARE","Harbor Hardware","Other","Purchase","1234.56","Pat Lee"',
    '03/05/2026,03/07/2026,"PAPER MILL","Paper Mill","Credit","Credit","-20.00","Pat Lee"',
  ],
  'Apple Card without a purchaser column': [
    'Transaction Date,Clearing Date,Description,Merchant,Category,Type,Amount (USD)',
    '03/04/2026,03/06/2026,"HARBOR HARDWARE","Harbor Hardware","Other","Purchase","1234.56"',
    '03/05/2026,03/07/2026,"PAPER MILL","Paper Mill","Credit","Credit","-20.00"',
  ],
  'OFX 1': buildOfxLines([
    '<STMTTRN><TRNTYPE>DEBIT<DTPOSTED>20260304235900.000[-8:PST]<TRNAMT>-00001234.5600<FITID><NAME>HARBOR HARDWARE</STMTTRN>',
    '<STMTTRN><TRNTYPE>CREDIT<DTPOSTED>20260305<TRNAMT>+20<FITID>2<MEMO>PAPER MILL</STMTTRN>',
  ]),
  'OFX 2': [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<?OFX OFXHEADER="200" VERSION="211"?>',
    '<OFX><BANKMSGSRSV1><STMTTRNRS><STMTRS><CURDEF>USD</CURDEF><BANKTRANLIST>',
    '<STMTTRN><TRNTYPE>DEBIT</TRNTYPE><DTPOSTED>20260304</DTPOSTED><TRNAMT>-1234.56</TRNAMT>',
    '<NAME><![CDATA[HARBOR HARDWARE]]></NAME><MEMO/></STMTTRN>',
    '<STMTTRN><TRNTYPE>CREDIT</TRNTYPE><DTPOSTED>20260305</DTPOSTED><TRNAMT>20.00</TRNAMT>',
    '<PAYEE><NAME>PAPER MILL</NAME></PAYEE></STMTTRN>',
    '</BANKTRANLIST></STMTRS></STMTTRNRS></BANKMSGSRSV1></OFX>',
  ],
};

/** Invented exports of other apps, with the same two rows as `STATEMENT_FILES`. */
export const ITEM_FILES = {
  Expensify: [
    'Timestamp,Merchant,Amount,MCC,Category,Tag,Comment,Reimbursable,Original Currency,Original Amount,Receipt',
    '2026-03-04 12:00:00,HARBOR HARDWARE,"1,234.56",5251,Materials,,Shelving,yes,USD,"1,234.56",',
    '2026-03-05 00:00:00,PAPER MILL,-20.00,0,Office Supplies,,,no,USD,-20.00,',
  ],
  'Expensify with a description column': [
    'Timestamp,Merchant,Amount,MCC,Category,Tag,Description,Reimbursable,Original Currency,Original Amount,Receipt',
    '2026-03-04 12:00:00,HARBOR HARDWARE,1234.56,5251,Materials,,Shelving,yes,CAD,1700.00,',
    '2026-03-05 00:00:00,PAPER MILL,-20.00,0,Office Supplies,,,no,USD,-20.00,',
  ],
  'QuickBooks Self-Employed': [
    'Date,Bank,Account,Description,Amount,Type,Category,Receipt,Notes',
    '3/4/26,First Bank,Checking,HARBOR HARDWARE,-1234.56,Business,Materials & supplies,,Shelving',
    '3/4/26,First Bank,Checking,CORNER CAFE,-5,Personal,,,',
    '3/4/26,First Bank,Checking,CARD CHECK,0,Business,,,',
    '3/5/26,First Bank,Checking,PAPER MILL,20,Business,Income,,',
  ],
  'Smart Receipts': [
    '\ufeffDate,Name,Price,Currency,Category Name,Category Code,Comment,Reimbursable',
    '2026-03-04,HARBOR HARDWARE,1234.56,USD,Materials,MAT,Shelving,Yes',
    '2026-03-05,PAPER MILL,-20.00,USD,Office Supplies,OFF,,No',
    '',
    '',
    'Category,Quantity,Price,Currency',
    'Materials,1,1234.56,USD',
  ],
};

/** Invented trip logs. Each has a business trip of 12.5 miles on March 4, 2026 and a personal one of 3 on March 5. */
export const TRIP_FILES = {
  MileIQ: [
    'rates >>>,business $,0.5,medical $,0.2',
    '',
    'SUMMARY',
    'VEHICLE,ODOMETER (START OF YEAR),BUSINESS,COMMUTE,PERSONAL (OTHER),TOTAL DISTANCE',
    'Van,0,12.5,0,3,15.5',
    '',
    'DETAILED LOG',
    'START_DATE*,END_DATE*,CATEGORY*,START*,STOP*,RATE,MILES*,MILES_VALUE,PARKING,TOLLS,TOTAL,VEHICLE,PURPOSE,NOTES',
    '03/04/2026 23:50,03/05/2026 00:20,Business,Shop,Market,0.5,12.5,"=ROUND(PRODUCT(F9, G9), 2)",2.50,1.25,"=SUM(H9, I9, J9)",Van,Delivery,',
    '03/05/2026 09:00,03/05/2026 09:10,Personal,Home,Gym,0,3,"=ROUND(PRODUCT(F10, G10), 2)",0,0,"=SUM(H10, I10, J10)",Van,Personal,',
    'Totals,,,,,,=SUM(G9:G10),=SUM(H9:H10)',
    '',
    '"Made on March 31, by an app"',
  ],
  'MileIQ without a rate column': [
    'START_DATE*,END_DATE*,CATEGORY*,START*,STOP*,MILES*,MILES_VALUE,PARKING,TOLLS,TOTAL,VEHICLE,PURPOSE,NOTES',
    '03/04/2026 23:50,03/05/2026 00:20,Business,Shop,Market,12.5,=F2*0.5,0,0,=G2,Van,Business,Delivery',
    '03/05/2026 09:00,03/05/2026 09:10,Personal,Home,Gym,3,=F3*0,0,0,=G3,Van,,',
  ],
  Everlance: [
    'Deduction,Miles,From,To,Date,Purpose,Income Source,Map Image URL,Auto Detected?,Notes,Vehicle,Time Started,Time Ended,Time Zone,Photo URL,From Full Address,To Full Address',
    '$6.25,12.5,Shop,Market,2026-03-04,Work,Bakery,,true,Delivery,Van,11:50 PM,12:20 AM,PST,,,',
    '$0.00,3.0,Home,Gym,2026-03-05,Personal,,,true,,Van,9:00 AM,9:10 AM,PST,,,',
  ],
};
