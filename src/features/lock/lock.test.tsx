import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildSplit, createTestContext, insertBusiness, insertExpense } from '../../../test/records';
import { fillField, pressButton, renderApp, waitUntilSettled } from '../../../test/renderApp';
import { findRecord } from '../../database/recordStore';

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

async function setAppStatuses(services, ...statuses) {
  for (const status of statuses) await act(() => services.appState.setStatus(status));
  await waitUntilSettled();
}

function expectNothingOfStudio() {
  const options = { includeHiddenElements: true };
  expect([
    ...screen.queryAllByText(/Rainier|777/, options),
    ...screen.queryAllByDisplayValue(/Rainier|777/, options),
  ]).toHaveLength(0);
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

    expect(screen.getByLabelText('Hidden while the app is inactive')).toBeVisible();
  });

  test('turning inactive alone does not lock it', async () => {
    const { services } = await renderUnlocked();

    await setAppStatuses(services, 'inactive', 'active');

    expect(screen.getByText('Rainier Camera')).toBeVisible();
  });

  test('going to the background locks it and drops what was on screen', async () => {
    const { services } = await renderUnlocked(({ item }) => `/item?id=${item.id}`);

    await setAppStatuses(services, 'inactive', 'background');

    expectNothingOfStudio();
  });

  test('an open editor keeps its typed text across a relock', async () => {
    const { services } = await renderUnlocked(({ item }) => `/item?id=${item.id}`);
    await fillField('Amount', '12.34');

    await setAppStatuses(services, 'inactive', 'background', 'active');
    await pressButton('Match face');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12.34');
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
