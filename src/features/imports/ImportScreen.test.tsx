import { fireEvent, screen } from '@testing-library/react-native';
import { writeTemporaryFile } from '../../../dev/fakes/host';
import { buildChaseCardLines, encodeLines, TRIP_FILES } from '../../../test/importFixtures';
import { createTestContext, insertBusiness, insertExpense, insertRecord } from '../../../test/records';
import { fillField, navigateTo, pressButton, renderApp } from '../../../test/renderApp';
import { listLiveRecords } from '../../database/recordStore';
import { PROPOSED_VALUE_HINT } from '../../ui/fields/FieldRow';

const MARCH_LINES = buildChaseCardLines([
  ['03/04/2026', 'HARBOR HARDWARE 0012', '-42.00'],
  ['03/20/2026', 'SQ *BLUE BOTTLE 0423 OAKLAND CA', '-6.40'],
  ['03/20/2026', 'SQ *BLUE BOTTLE 0423 OAKLAND CA', '-6.40'],
  ['03/28/2026', 'Payment Thank You', '500.00', 'Payment'],
]);

async function createContext(accountType = 'card') {
  const context = await createTestContext();
  const paymentLabel = await insertRecord(context.services, 'payment_label', {
    name: 'Main',
    accountType,
    lastFour: '4242',
  });
  return { ...context, paymentLabel };
}

async function chooseFile(services, lines) {
  services.filesToChoose.push({ name: 'activity.csv', bytes: encodeLines(lines) });
  await pressButton('Choose a file');
}

async function openSharedFile(services, lines) {
  await renderApp(services, '/import');
  const uri = await writeTemporaryFile(services, { name: 'March activity.csv', bytes: encodeLines(lines) });
  await navigateTo({ pathname: '/import', params: { uri } });
}

const listItems = (services) => listLiveRecords(services.database, 'item');

test('reconciles a month, records the missing rows, and imports the file again with no change', async () => {
  const { services, business } = await createContext();
  await insertExpense(services, { business });
  await renderApp(services, '/import');

  await chooseFile(services, MARCH_LINES);
  await pressButton('Find matches');
  expect(screen.getByLabelText('$12.80 you may be missing')).toBeVisible();
  await pressButton('Confirm 1 match');
  await pressButton('Review 2 to record');
  await pressButton('Record 2');
  expect((await listItems(services)).map((item) => item.merchant).sort()).toEqual([
    'Blue Bottle',
    'Blue Bottle',
    'Harbor Hardware',
  ]);

  const onDatabaseChange = jest.fn();
  services.databaseChanges.addListener(onDatabaseChange);
  await pressButton('Back');
  await pressButton('Back');
  await chooseFile(services, MARCH_LINES);
  await pressButton('Find matches');
  expect(screen.getByText('Missing 0')).toBeVisible();
  expect(screen.getByText('Matched 3')).toBeVisible();
  expect(screen.getByText('Done')).toBeVisible();
  expect(onDatabaseChange).not.toHaveBeenCalled();
});

/** Opens the charge of the sample receipt from Harbor Hardware in the item editor. */
async function openSampleCharge(services) {
  await openSharedFile(services, buildChaseCardLines([['10/13/2026', 'HARBOR HARDWARE 0012', '-42.00']]));
  await pressButton('Find matches');
  await pressButton(/^Harbor Hardware/);
  await pressButton('Record it');
}

async function recordSampleCharge(services) {
  await openSampleCharge(services);
  await pressButton('Save');
  return (await listItems(services))[0];
}

test('marks the suggested business of a row as proposed', async () => {
  const { services } = await createContext();
  await insertBusiness(services, { name: 'Studio' });

  await openSampleCharge(services);

  expect(screen.getByRole('button', { name: 'Business, Bakery' })).toHaveProp('accessibilityHint', PROPOSED_VALUE_HINT);
});

test('shows a row that was recorded by itself as reconciled', async () => {
  const { services } = await createContext();
  const item = await recordSampleCharge(services);
  await navigateTo(`/item?id=${item.id}`);

  expect(screen.getByText('On the statement of Main •••• 4242')).toBeVisible();
});

test('offers a receipt that is scanned later to the item from the statement', async () => {
  const { services } = await createContext();
  const item = await recordSampleCharge(services);
  await navigateTo('/');
  await pressButton('Scan');
  await pressButton('Harbor Hardware');
  await pressButton('Save');
  await pressButton('Add receipt to existing');

  expect(await listLiveRecords(services.database, 'attachment')).toMatchObject([{ itemId: item.id }]);
});

test('records a payout only once its fee is entered', async () => {
  const { services } = await createContext('bank');
  await openSharedFile(services, ['Date,Description,Debit,Credit', '2026-03-04,STRIPE TRANSFER,,970.70']);
  await pressButton('Find matches');
  await pressButton('Review 1 to record');
  expect(screen.getByLabelText('Record 0')).toBeDisabled();

  await pressButton(/^Enter the fee/);
  await fillField('Fee', '29.30');
  await pressButton('Use this fee');
  await pressButton('Record 1');

  expect(await listItems(services)).toContainEqual(expect.objectContaining({ kind: 'income', amountCents: 100_000 }));
});

test('shows no match of a card that a locked business uses', async () => {
  const { services, paymentLabel } = await createContext();
  const business = await insertBusiness(services, { name: 'Studio', isLocked: true });
  await insertExpense(services, { business, paymentLabelId: paymentLabel.id });
  await openSharedFile(services, MARCH_LINES);
  await pressButton('Find matches');

  expect(screen.getByText('Studio is locked', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByText(/^Matched/, { includeHiddenElements: true })).toBeNull();
});

test('previews an unknown layout once its columns and sign are chosen', async () => {
  const { services } = await createContext();
  await openSharedFile(services, ['Date,Vendor,Sum', '2026-03-04,Paper Mill,9.00']);
  await pressButton('Amount, None');
  await pressButton(/^Sum/);
  await pressButton('Purchases, Choose');
  await pressButton(/^Positive/);

  expect(screen.getByLabelText('Paper Mill, Mar 4, 2026 · Money out, $9.00')).toBeVisible();
});

test('undoes an import of trips', async () => {
  const { services } = await createContext();
  await openSharedFile(services, TRIP_FILES.Everlance);
  await pressButton('Continue');
  await pressButton('Import 2 trips');
  expect(await listLiveRecords(services.database, 'trip')).toHaveLength(2);

  await pressButton('Undo import');

  expect(await listLiveRecords(services.database, 'trip')).toEqual([]);
});

describe('long work', () => {
  /** Makes every batch take a second. The work then waits at its first timer, which the test has not advanced. */
  async function startSlowWork(buttonName) {
    let nowMs = 0;
    const nowSpy = jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 1_000));
    await fireEvent.press(screen.getByRole('button', { name: buttonName }));
    nowSpy.mockRestore();
  }

  test('matching shows progress, and Cancel returns to the preview', async () => {
    const { services } = await createContext();
    await openSharedFile(services, MARCH_LINES);

    await startSlowWork('Find matches');
    expect(screen.getByRole('progressbar', { name: 'Finding matches' })).toBeVisible();
    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Find matches' })).toBeVisible();
  });

  test('cancelling the undo of an import keeps its records', async () => {
    const { services } = await createContext();
    await openSharedFile(services, TRIP_FILES.Everlance);
    await pressButton('Continue');
    await pressButton('Import 2 trips');

    await startSlowWork('Undo import');
    await pressButton('Cancel');

    expect(await listLiveRecords(services.database, 'trip')).toHaveLength(2);
  });

  test('cancelling an undo from the toast keeps the recorded rows', async () => {
    const { services } = await createContext();
    await openSharedFile(services, MARCH_LINES);
    for (const name of ['Find matches', 'Review 3 to record', 'Record 3']) await pressButton(name);

    await startSlowWork('Undo');
    await pressButton('Cancel');

    expect(await listItems(services)).toHaveLength(3);
  });
});
