import { layOutTextLines } from '../../../../test/layOutTextLines';
import { groupRows } from '../layout/groupRows';
import { findMerchant } from './findMerchant';

const BODY = [
  ['Design', '600.00'],
  ['Total', '600.00'],
];

test.each([
  ['a screenshot', [['9:41', 'LTE'], '< All Inboxes', 'Fernwood']],
  ['a screenshot that names the carrier', [['Verizon LTE', '9:41 AM'], 'Done', 'Fernwood']],
  ['a page that a browser printed', [['Firefox', 'about:blank'], 'Fernwood']],
  ['an email', ['From: Fernwood <billing@mailer.net>', 'To: Ana <ana@maple.com>', 'Dear Ana Maple,']],
  ['an email that Gmail printed', [['Gmail', 'Maple <ana@maple.com>'], 'Fernwood']],
  ['an email with its title in the margin', [['3/4/26, 9:41 AM', 'Maple Studio Mail - Your order'], 'Fernwood']],
  ['an invoice that is payable to a person', ['Fernwood', '(360) 555-0100', 'Make checks payable to John Maple']],
  ['an email whose labels have no colon', ['From Fernwood <billing@mailer.net>', 'To Ana Maple <ana@maple.com>']],
  [
    'a form with labelled values',
    [
      ['Customer name:', 'Maple Studio'],
      ['Received by:', 'Fernwood LLC'],
    ],
  ],
  ['an email that Outlook printed', ['Outlook', 'Fernwood']],
  ['a forwarded email', ['From: Ana Maple <ana@yahoo.com>', 'From: Fernwood via Square <receipts@squareup.com>']],
  ['an invoice with the domain of its customer', ['Fernwood', 'Bill to', 'Maple Studio', 'ana@maplestudio.com']],
  [
    'an invoice that names its customer first',
    ['Ship to', 'Maple Studio', 'Suite 4', '9 Pine Road', 'Lacey, WA', 'Fernwood'],
  ],
  ['an invoice that names only its payee', ['INVOICE', 'Make checks payable to Fernwood']],
])('finds the merchant of %s', (_, header) => {
  expect(findMerchant(groupRows(layOutTextLines([...header, ...BODY]))).proposed).toBe('Fernwood');
});
