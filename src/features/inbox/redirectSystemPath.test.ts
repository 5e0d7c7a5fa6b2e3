import { redirectSystemPath } from './redirectSystemPath';

test('maps the URL of the share extension to the Inbox', () => {
  expect(redirectSystemPath({ path: 'receiptmileagetracker://expo-sharing' })).toBe('/inbox');
});

test('returns any other URL unchanged', () => {
  expect(redirectSystemPath({ path: 'receiptmileagetracker://stop-trip?id=1' })).toBe(
    'receiptmileagetracker://stop-trip?id=1',
  );
});
