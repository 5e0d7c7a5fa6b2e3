import { fireEvent, screen } from '@testing-library/react-native';
import { listRenderedTexts, setAppStatuses } from '../../../test/privacy/screenInspection';
import { buildSplit, createTestContext, insertBusiness, insertExpense, insertRecord } from '../../../test/records';
import { fillField, pressButton, renderApp, waitUntilSettled } from '../../../test/renderApp';
import { createBackupBytes } from '../../../test/sync/backups';
import { findRecord } from '../../database/recordStore';
import { UserFacingError } from '../../domain/errors/userFacingError';

const COVER_LABEL = 'Hidden while the app is inactive';

async function createLockedContext() {
  const { services, business: bakery } = await createTestContext();
  const studio = await insertBusiness(services, { name: 'Studio', isLocked: true });
  const item = await insertExpense(services, {
    business: studio,
    merchant: 'Rainier Camera',
    amountCents: 77_700,
    date: '2026-10-01',
  });
  return { services, bakery, studio, item };
}

function expectNothingOfStudio() {
  expect(listRenderedTexts().filter((text) => /Rainier|777/.test(text))).toEqual([]);
}

test('Home says that its total leaves out a locked business', async () => {
  await renderApp((await createLockedContext()).services);

  expect(screen.getByText('Studio is locked and left out.')).toBeVisible();
  expectNothingOfStudio();
});

test('a link to an item of a locked business stays at the gate after a cancel', async () => {
  const { services, item } = await createLockedContext();
  await renderApp(services, `/item?id=${item.id}`);

  await pressButton('Cancel');

  expect(screen.getByRole('heading', { name: 'Studio is locked' })).toBeVisible();
  expectNothingOfStudio();
});

test('a refetch after a cancel does not prompt again', async () => {
  const { services, bakery, item } = await createLockedContext();
  await renderApp(services, `/item?id=${item.id}`);
  await pressButton('Cancel');

  await insertExpense(services, { business: bakery });
  // Holding the connection delays the refetch, so that its loading state renders as it does on a phone.
  await services.database.transaction().execute(waitUntilSettled);
  await waitUntilSettled();

  expect(services.dialogs.getOpenDialog()).toBeUndefined();
});

test('a lock that arrives by sync hides the records on screen and closes their menu', async () => {
  const { services, studio } = await createLockedContext();
  await insertRecord(services, 'business', { ...studio, isLocked: false });
  await renderApp(services, '/records');
  await fireEvent(screen.getByRole('button', { name: /Rainier/ }), 'longPress');

  await insertRecord(services, 'business', studio);
  await waitUntilSettled();

  expectNothingOfStudio();
});

test('a phone without a passcode stays locked and says how to set one', async () => {
  const { services, item } = await createLockedContext();
  await renderApp(services, `/item?id=${item.id}`);

  await pressButton('No passcode is set');

  expect(screen.getByText(/^The lock needs a passcode/)).toBeVisible();
  expectNothingOfStudio();
});

test('a split shows its visible part and only the name of the locked business', async () => {
  const { services, bakery, studio } = await createLockedContext();
  const item = await insertExpense(
    services,
    buildSplit({ business: studio, amountCents: 77_700 }, { business: bakery, amountCents: 6_000 }),
  );
  await renderApp(services, `/item?id=${item.id}`);

  expect(screen.getByText('$60.00')).toBeVisible();
  expect(screen.getByText(/^Split with Studio/)).toBeVisible();
  expectNothingOfStudio();
});

describe('with the business unlocked', () => {
  async function renderUnlocked(getUrl = () => '/') {
    const context = await createLockedContext();
    context.services.unlockedBusinessIds.add(context.studio.id);
    await renderApp(context.services, getUrl(context));
    return context;
  }

  test('the window is covered while the app is inactive', async () => {
    const { services } = await renderUnlocked();

    await setAppStatuses(services, 'inactive');

    expect(screen.getByLabelText(COVER_LABEL)).toBeVisible();
  });

  test('turning inactive alone does not lock it', async () => {
    const { services } = await renderUnlocked();

    await setAppStatuses(services, 'inactive', 'active');

    expect(screen.getByText('Rainier Camera')).toBeVisible();
  });

  test('going to the background closes a menu that names a record', async () => {
    const { services } = await renderUnlocked(() => '/records');
    await fireEvent(screen.getByRole('button', { name: /Rainier/ }), 'longPress');

    await setAppStatuses(services, 'inactive', 'background');

    expectNothingOfStudio();
  });

  test('the alert of a failed restore stays open, although the restore locks the business again', async () => {
    const { services } = await renderUnlocked(() => '/restore');
    services.filesToChoose.push({ name: 'backup.zip', bytes: await createBackupBytes(services) });
    await pressButton('Choose a backup');
    jest.spyOn(services.fileStorage, 'createDirectory').mockRejectedValue(new UserFacingError('The disk is full.'));

    await pressButton('Restore this backup');

    expect(screen.getByText('The disk is full.')).toBeVisible();
  });

  test('the window stays covered after a relock until the screens have reloaded', async () => {
    const { services } = await renderUnlocked(() => '/about');

    await services.database.transaction().execute(async () => {
      await setAppStatuses(services, 'inactive', 'background', 'active');
      expect(screen.getByLabelText(COVER_LABEL)).toBeVisible();
    });
    await waitUntilSettled();

    expect(screen.queryByLabelText(COVER_LABEL)).toBeNull();
  });

  test('an open editor keeps its typed text across a relock', async () => {
    const { services } = await renderUnlocked(({ item }) => `/item?id=${item.id}`);
    await fillField('Amount', '12.34');

    await setAppStatuses(services, 'inactive', 'background', 'active');
    await pressButton('Match face');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12.34');
  });

  test('a draft that is restored after a relaunch does not revert a field that changed since', async () => {
    const { services, item } = await renderUnlocked(({ item: { id } }) => `/item?id=${id}`);
    await fillField('Amount', '12.34');
    await screen.unmount();
    await insertRecord(services, 'item', { ...item, merchant: 'Summit Print Shop' });

    await renderApp(services, `/item?id=${item.id}`);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12.34');
    expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('Summit Print Shop');
  });

  test.each([
    ['Cancel', true],
    ['Match face', false],
  ])('turning the lock off and answering %j leaves isLocked %p', async (answer, expectedIsLocked) => {
    const { services, studio } = await renderUnlocked(({ studio: { id } }) => `/business?id=${id}`);

    await fireEvent(screen.getByRole('switch', { name: 'Lock with Face ID' }), 'valueChange', false);
    await pressButton('Save');
    await pressButton(answer);

    expect((await findRecord(services.database, 'business', studio.id)).isLocked).toBe(expectedIsLocked);
  });
});
