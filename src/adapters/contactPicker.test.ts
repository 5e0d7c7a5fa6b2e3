import { presentContactPickerAsync } from 'expo-contacts/legacy';
import { contactPicker } from './contactPicker';

jest.mock('expo-contacts/legacy', () => ({ presentContactPickerAsync: jest.fn() }));

test('returns null when the owner cancels', async () => {
  presentContactPickerAsync.mockResolvedValue(null);

  expect(await contactPicker.pickContact()).toBeNull();
});

test('returns the empty string for each field that the native module omits', async () => {
  presentContactPickerAsync.mockResolvedValue({ company: 'Cascade Linen', phoneNumbers: [{ number: '555-0163' }] });

  expect(await contactPicker.pickContact()).toEqual({
    name: '',
    company: 'Cascade Linen',
    phone: '555-0163',
    email: '',
  });
});
