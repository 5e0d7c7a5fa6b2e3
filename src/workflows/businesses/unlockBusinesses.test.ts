import { createTestServices } from '../../../test/createTestServices';
import { insertBusiness } from '../../../test/records';
import { unlockBusinesses } from './unlockBusinesses';

async function createLockedContext(authenticate) {
  const services = { ...createTestServices(), authenticator: { authenticate: jest.fn(authenticate) } };
  return { services, studio: await insertBusiness(services, { name: 'Studio', isLocked: true }) };
}

test('an authentication that completes in the background unlocks nothing', async () => {
  const { services, studio } = await createLockedContext(async () => {
    services.appState.setStatus('background');
    return 'authenticated';
  });

  await unlockBusinesses(services, [studio.id]);

  expect([...services.unlockedBusinessIds]).toEqual([]);
});

test('unlocks only the requested business', async () => {
  const { services, studio } = await createLockedContext(async () => 'authenticated');
  await insertBusiness(services, { isLocked: true });

  await unlockBusinesses(services, [studio.id]);

  expect([...services.unlockedBusinessIds]).toEqual([studio.id]);
});

test('does not prompt for a business that is already unlocked', async () => {
  const { services, studio } = await createLockedContext(async () => 'authenticated');

  await unlockBusinesses(services, [studio.id]);
  await unlockBusinesses(services, [studio.id]);

  expect(services.authenticator.authenticate).toHaveBeenCalledTimes(1);
});
