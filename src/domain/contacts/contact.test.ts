import { buildEmailUrl, filterContacts } from './contact';
import { contactFormSchema, getContactFormValues } from './contactForm';
import { findDuplicateContact } from './duplicateContacts';
import { buildPhoneUrl } from './phoneNumbers';

const RENEE = {
  id: 'renee',
  name: 'Renée Park',
  company: 'Evergreen Mills',
  phone: '(360) 555-0142',
  email: 'renee@example.com',
};

describe('findDuplicateContact', () => {
  test.each([
    [{ phone: '360.555.0142' }, 'phone'],
    [{ phone: '+1 360 555 0142' }, 'phone'],
    [{ email: ' Renee@Example.com ' }, 'email'],
  ])('matches %j by %s', (fields, field) => {
    expect(findDuplicateContact([RENEE], { id: 'new', phone: '', email: '', ...fields })).toEqual({
      contact: RENEE,
      field,
    });
  });

  test('does not match another extension of the same number', () => {
    expect(findDuplicateContact([RENEE], { id: 'new', phone: '360-555-0142 ext. 7', email: '' })).toBeNull();
  });

  test('does not match empty fields', () => {
    expect(findDuplicateContact([{ ...RENEE, phone: '', email: '' }], { id: 'new', phone: '', email: '' })).toBeNull();
  });

  test('does not match a contact with itself', () => {
    expect(findDuplicateContact([RENEE], RENEE)).toBeNull();
  });
});

describe('contactFormSchema', () => {
  test('names a contact after its company when the name is empty', () => {
    expect(contactFormSchema.parse(getContactFormValues({ company: 'Cascade Linen' }))).toMatchObject({
      name: 'Cascade Linen',
      company: '',
    });
  });

  test.each([
    [{ name: ' ' }, 'Enter a name or a company.'],
    [{ name: 'Dana', phone: '555' }, 'Enter the whole phone number.'],
    [{ name: 'Dana', email: 'dana@example' }, 'Enter an email address like name@example.com.'],
  ])('rejects %j', (fields, message) => {
    expect(contactFormSchema.safeParse(getContactFormValues(fields)).error.issues).toMatchObject([{ message }]);
  });
});

test.each([
  ['(360) 555-0142', 'tel:3605550142'],
  ['+44 20 7946 0958', 'tel:+442079460958'],
  ['360-555-0142 x12', 'tel:3605550142,12'],
])('buildPhoneUrl(%j) is %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

test('buildEmailUrl escapes characters that would start a header field', () => {
  expect(buildEmailUrl('dana@example.com?subject=x')).toBe('mailto:dana@example.com%3Fsubject%3Dx');
});

test.each(['renee p', 'EVERGREEN', '5550142'])('filterContacts finds a contact by %j', (searchText) => {
  const otherContact = { id: 'sam', name: 'Sam', company: '', phone: '', email: '' };

  expect(filterContacts([RENEE, otherContact], searchText)).toEqual([RENEE]);
});
