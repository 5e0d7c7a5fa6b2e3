import { selectBusiness } from '../../src/workflows/businesses/businessScope';
import { applyOwnerSpelling } from '../../src/workflows/items/merchantNames';
import { reconcileReminders } from '../../src/workflows/recurring/reconcileReminders';
import { createTestServices } from '../createTestServices';
import { buildAndReadPackage } from '../readPackage';
import { seedLockedBusiness } from './seedLockedBusiness';

test('the package of another business holds no marker', async () => {
  const services = createTestServices();
  const { bakery, markerPattern } = await seedLockedBusiness(services);

  const { files, readAllText } = await buildAndReadPackage(services, [bakery]);

  const text = [...Object.keys(files), readAllText().replace(/<[^>]*>/g, ' ')].join('\n');
  expect(text).toContain('Harbor Hardware');
  expect(text.match(markerPattern)?.[0]).toBeUndefined();
});

test('a reminder holds no marker, even when it is scheduled while the business is unlocked', async () => {
  const services = createTestServices();
  const { studio, markerPattern } = await seedLockedBusiness(services);
  services.unlockedBusinessIds.add(studio.id);
  jest.spyOn(services.notifications, 'getPermission').mockResolvedValue('granted');
  const scheduleNotification = jest.spyOn(services.notifications, 'scheduleNotification');

  await reconcileReminders(services);

  expect(scheduleNotification).toHaveBeenCalled();
  expect(JSON.stringify(scheduleNotification.mock.calls)).not.toMatch(markerPattern);
});

test('an unlocked business proposes no alias to the editor of another business, which a relock does not hide', async () => {
  const services = createTestServices();
  const { bakery, studio } = await seedLockedBusiness(services);
  services.unlockedBusinessIds.add(studio.id);
  await selectBusiness(services, bakery.id);

  const proposal = await applyOwnerSpelling(services, { merchant: 'Corner Shop', otherMerchants: [] });

  expect(proposal.merchant).toBe('Corner Shop');
});
