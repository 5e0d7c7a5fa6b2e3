import { createTestDirectory, createTestServices } from '../../../test/createTestServices';
import { readSetting } from '../../database/settingRepository';
import { INSTALLATION_ID_SETTING } from '../../database/writeTransaction';
import { verifyInstallationId } from './verifyInstallationId';

async function launchAndReadId(services) {
  await verifyInstallationId(services);
  return readSetting(services.database, INSTALLATION_ID_SETTING);
}

test('keeps the id across launches', async () => {
  const services = createTestServices();
  const firstId = await launchAndReadId(services);

  expect(await launchAndReadId(createTestServices({ storage: services.storage }))).toBe(firstId);
});

test('assigns a new id to a database that was copied to another phone', async () => {
  const services = createTestServices();
  const firstId = await launchAndReadId(services);
  const storage = { connection: services.storage.connection, rootDirectory: createTestDirectory() };

  expect(await launchAndReadId(createTestServices({ storage }))).not.toBe(firstId);
});
