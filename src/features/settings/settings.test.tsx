import { screen } from '@testing-library/react-native';
import { createTestContext, insertTrip } from '../../../test/records';
import { fillField, navigateTo, pressButton, renderApp } from '../../../test/renderApp';
import { COLORS_BY_SCHEME } from '../../ui/theme';
import { saveMileageRate } from '../../workflows/settings/mileageRates';

test('the theme is dark until the owner chooses light', async () => {
  await renderApp((await createTestContext()).services, '/settings');
  expect(screen.getByText('Categories')).toHaveStyle({ color: COLORS_BY_SCHEME.dark.textPrimary });

  await pressButton('Light');

  expect(screen.getByText('Categories')).toHaveStyle({ color: COLORS_BY_SCHEME.light.textPrimary });
});

test('adding a missing rate values the trips of its year', async () => {
  const { services, business } = await createTestContext({ now: '2027-01-08T12:00:00Z' });
  await insertTrip(services, { business, date: '2027-01-04', distanceTenths: 1_000 });
  await renderApp(services, '/mileage-rates?year=2027');

  await pressButton('Add the 2027 rate');
  await fillField('Cents per mile', '77.5');
  await pressButton('Save');
  await navigateTo('/');

  expect(screen.getByLabelText('Mileage $77.50')).toBeVisible();
});

test('resetting an edited rate brings back the IRS rate', async () => {
  const { services } = await createTestContext();
  await saveMileageRate(services, { effectiveFrom: '2025-01-01', millsPerMile: 500 });
  await renderApp(services, '/mileage-rates');

  await pressButton(/^From Jan 1, 2025/);
  await pressButton('Reset to 70¢');

  expect(screen.getByRole('button', { name: 'From Jan 1, 2025, 70¢' })).toBeVisible();
});

test('a new category is offered in the item editor with its line', async () => {
  await renderApp((await createTestContext()).services, '/category');
  await fillField('Name', 'Beekeeping');
  await pressButton('Save');

  await pressButton('Add expense');
  await pressButton(/^Category/);
  await fillField('Search categories', 'bee');

  expect(screen.getByRole('checkbox', { name: 'Beekeeping, Line 27b Other expenses' })).toBeVisible();
});
