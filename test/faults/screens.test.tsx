import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import fc from 'fast-check';
import { findRecord } from '../../src/database/recordStore';
import { deleteRecord } from '../../src/workflows/records/deleteRecord';
import { startTrip } from '../../src/workflows/trips/trackTrip';
import { createTestContext, insertBusiness, insertExpense, insertReceipt } from '../records';
import { insertTemplate } from '../recurringRecords';
import { navigateTo, pressButton, renderApp, waitUntilSettled } from '../renderApp';
import { createBackupBytes } from '../sync/backups';
import { getFuzzOptions } from './arbitraries';
import { corruptHeader, corruptTable, createPhoneWithDatabaseFile, queryDatabaseFile } from './databaseFiles';
import { HOSTILE_VALUES, LINK_PREFIX, listParameterNames, listRouteNames } from './deepLinks';

// expo-router copies the exports of expo-linking on first use, so this must precede every render.
const addEventListener = jest.fn();
jest.requireMock('expo-linking').addEventListener = addEventListener;

afterEach(() => jest.restoreAllMocks());

describe('an unusable database', () => {
  test('is replaced by a backup from the recovery screen', async () => {
    const services = createPhoneWithDatabaseFile();
    await insertExpense(services, { business: await insertBusiness(services) });
    services.filesToChoose.push({ name: 'backup.zip', bytes: await createBackupBytes(services) });
    await corruptHeader(services);
    await renderApp(services);

    await pressButton('Restore a backup');

    expect(screen.getAllByText('Harbor Hardware')[0]).toBeOnTheScreen();
  });

  test('from a newer version asks for an update', async () => {
    const services = createPhoneWithDatabaseFile();
    await queryDatabaseFile(services, 'PRAGMA user_version = 999');

    await renderApp(services);

    expect(screen.getByText('Update the app to open your records')).toBeOnTheScreen();
  });

  test('is set aside when the owner starts over', async () => {
    const services = createPhoneWithDatabaseFile();
    await insertBusiness(services);
    await corruptHeader(services);
    await renderApp(services);

    await pressButton('Use iCloud or start over');
    await pressButton('Set the file aside');

    expect(screen.getByRole('button', { name: 'Turn on iCloud sync' })).toBeOnTheScreen();
    expect(screen.queryByTestId('dialog')).toBeNull();
  });

  test('leads to the recovery screen, with every business locked, when a corrupt page is read later', async () => {
    const services = createPhoneWithDatabaseFile();
    const business = await insertBusiness(services, { isLocked: true });
    services.unlockedBusinessIds.add(business.id);
    await corruptTable(services, 'business');
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await renderApp(services);

    await pressButton('See options');

    expect(screen.getByText('Your records couldn’t be opened')).toBeOnTheScreen();
    expect(services.unlockedBusinessIds.size).toBe(0);
  });
});

test('a screen that throws while rendering leaves the screen beneath it usable', async () => {
  const { services } = await createTestContext();
  await renderApp(services, '/more');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { getToday } = services.clock;
  jest.spyOn(services.clock, 'getToday').mockImplementation(() => {
    if (new Error().stack.includes('MileageRatesScreen')) throw new Error('Injected render error');
    return getToday();
  });
  await navigateTo('/mileage-rates');
  expect(screen.getByText('This screen couldn’t be shown')).toBeOnTheScreen();

  await pressButton('Go back');

  expect(screen.getByRole('button', { name: /^Settings/ })).toBeOnTheScreen();
});

describe('a return to the foreground on a later day', () => {
  async function returnToForeground(services, instant) {
    await act(() => services.appState.setStatus('background'));
    services.setNow(instant);
    await act(() => services.appState.setStatus('active'));
    await waitUntilSettled();
  }

  test('shows a bill that has become due', async () => {
    const { services, business } = await createTestContext();
    await insertTemplate(services, { business, startDate: '2026-12-20' });
    await renderApp(services);
    expect(screen.queryByText(/Eastside Kitchens/)).toBeNull();

    await returnToForeground(services, '2026-12-20T12:00:00Z');

    expect(screen.getByText(/Eastside Kitchens/)).toBeOnTheScreen();
  });

  test('purges a record that was deleted over 30 days ago', async () => {
    const { services, business } = await createTestContext();
    const item = await insertExpense(services, { business });
    await deleteRecord(services, 'item', item.id);
    await renderApp(services);

    await returnToForeground(services, '2026-11-15T12:00:00Z');

    expect(await findRecord(services.database, 'item', item.id)).toBeNull();
  });
});

describe('a deep link neither fails, hangs nor writes', () => {
  const FAILURE_PATTERN = /This screen couldn’t be shown|Something went wrong/;

  /** Returns a phone with a running trip, and route parameters that name its records. */
  async function createLinkContext() {
    const { services, business } = await createTestContext();
    const item = await insertExpense(services, { business });
    const validParameters = {
      id: item.id,
      purchaseId: item.id,
      businessId: business.id,
      businessIds: business.id,
      captureId: (await insertReceipt(services)).captureId,
      templateId: (await insertTemplate(services, { business })).id,
      paymentLabelId: 'label',
      formatId: 'format',
      kind: 'expense',
      amountCents: '-100',
      date: '2026-09-01',
      dueDate: '2026-09-01',
      name: 'Pat Lee',
    };
    await startTrip(services);
    return { services, validParameters };
  }

  /** Delivers each link as iOS does, through +native-intent, and lists those that show a failure or write a table. */
  async function listFailedLinks(services, links) {
    await renderApp(services);
    const writtenTables = [];
    services.databaseChanges.addListener((tableNames) => writtenTables.push(...tableNames));

    const failedLinks = [];
    for (const link of links) {
      const [, handleUrl] = addEventListener.mock.lastCall;
      await act(() => handleUrl({ url: LINK_PREFIX + link }));
      await waitUntilSettled();
      const problems = [
        ...screen.queryAllByText(FAILURE_PATTERN).map(() => 'failure'),
        ...screen.queryAllByLabelText('Loading').map(() => 'loading'),
        ...writtenTables.splice(0),
      ];
      if (problems.length > 0) failedLinks.push({ link, problems });
      await act(() => {
        services.dialogs.getOpenDialog()?.pressButton('OK');
        if (router.canDismiss()) router.dismissAll();
      });
    }
    return failedLinks;
  }

  test('to an editor, with the ids of existing records', async () => {
    const { services, validParameters } = await createLinkContext();
    const links = listRouteNames('src/app/(sheets)').map((name) => `${name}?${new URLSearchParams(validParameters)}`);

    expect(await listFailedLinks(services, links)).toEqual([]);
  });

  test('with hostile parameters', async () => {
    const { services, validParameters } = await createLinkContext();
    const hostileValue = fc.constantFrom(...HOSTILE_VALUES);
    const createValue = (name) => fc.oneof(hostileValue, fc.constant(validParameters[name] ?? ''), fc.constant(''));
    const parameters = fc.record(Object.fromEntries(listParameterNames().map((name) => [name, createValue(name)])));
    const linkArbitraries = listRouteNames('src/app').map((name) =>
      parameters.map((values) => `${name}?${new URLSearchParams(values)}`),
    );
    const links = fc.sample(fc.noBias(fc.tuple(...linkArbitraries)), getFuzzOptions(1)).flat();

    expect(await listFailedLinks(services, links)).toEqual([]);
  });

  test('with a malformed URL', async () => {
    const { services } = await createLinkContext();
    const links = [
      '%',
      'item/%E0%A4%A',
      'item?id=%',
      'item?id=1&id=2',
      '/[',
      '../..',
      'expo-sharing/x',
      '?screen=x&params=y',
      '(sheets)',
      '+not-found',
      '__root',
      'records?state=x',
      '__proto__',
      'a:b:c',
    ];

    expect(await listFailedLinks(services, links)).toEqual([]);
  });
});
