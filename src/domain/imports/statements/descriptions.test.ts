import { classifyRow } from './classifyRow';
import { cleanMerchantName } from './cleanMerchantName';

test.each([
  ['SQ *BLUE BOTTLE 0423 OAKLAND CA', 'Blue Bottle'],
  ['TST* LUNA GRILL ROOM SAN DIEGO CA', 'Luna Grill Room'],
  ["SQ *MARGE'S BBQ", "Marge's BBQ"],
  ['AMZN Mktp US*2K4LM89Q0', 'Amazon'],
  ['COSTCO WHSE #0481', 'Costco Wholesale'],
  ['7-ELEVEN 33012', '7-Eleven'],
  ['1-800-FLOWERS.COM', '1-800-Flowers'],
  ['PAYPAL *FERNWORKS 4029357733', 'Fernworks'],
  ['PURCHASE AUTHORIZED ON 03/01 HARBOR HARDWARE OAKLAND CA S386060000000001 CARD 4242', 'Harbor Hardware'],
  ['CHECKCARD 0301 HARBOR HARDWARE 510-555-0100 CA', 'Harbor Hardware'],
  ['ORIG CO NAME:BAY PROPERTY LLC ORIG ID:9000000001 DESC DATE:260301', 'Bay Property'],
  ['BAY WATER DES:BILLPAY ID:000123456789 INDN:PAT LEE', 'Bay Water'],
  ['Zelle payment from Dana Cruz 20000000001', 'Dana Cruz'],
  ['CHECK # 1042', 'Check 1042'],
  ['ACME MILLING CO', 'Acme Milling Co'],
  ['000123456789 LOAN PAYMENT', 'Loan Payment'],
  ['DEPOSIT000123456789', 'Deposit'],
  ['000123456789', ''],
])('cleans %s to "%s"', (description, expected) => {
  expect(cleanMerchantName(description)).toBe(expected);
});

test.each([
  ['card', 'AUTOMATIC PAYMENT - THANK YOU', 1, 'transfer'],
  ['card', 'DIRECTPAY FULL BALANCE', 1, 'transfer'],
  ['card', 'HARBOR HARDWARE', 1, 'refund'],
  ['card', 'PAYPAL *FERNWORKS', 1, 'refund'],
  ['card', 'CITY TRANSFER STATION', -1, 'expense'],
  ['card', 'VERIZON BILL PAYMENT', -1, 'expense'],
  ['bank', 'CHASE CREDIT CRD AUTOPAY PPD ID: 1', -1, 'transfer'],
  ['bank', 'AMEX EPAYMENT ACH PMT', -1, 'transfer'],
  ['bank', 'Payment to Chase card ending in 4242', -1, 'transfer'],
  ['bank', 'Online Transfer to SAV ...1234', -1, 'transfer'],
  ['bank', 'Online Transfer from CHK ...1234', 1, 'transfer'],
  ['bank', 'DBT CRD 0412 VERIZON PAYMENT', -1, 'expense'],
  ['bank', 'PAYPAL INST XFER FERNWORKS', -1, 'expense'],
  ['bank', 'Zelle transfer from Dana Cruz', 1, 'income'],
  ['bank', 'UNION SQUARE MARKET', 1, 'income'],
  ['bank', 'PURCHASE RETURN HARBOR HARDWARE', 1, 'refund'],
  ['bank', 'STRIPE TRANSFER ST-A1B2', 1, 'payout'],
  ['bank', 'Square Inc 260304P2', 1, 'payout'],
  ['bank', 'PAYPAL TRANSFER', 1, 'payout'],
])('on a %s statement, %s with sign %i is classified as %s', (accountType, description, amountCents, expected) => {
  expect(classifyRow({ description, amountCents, type: '' }, accountType)).toBe(expected);
});
