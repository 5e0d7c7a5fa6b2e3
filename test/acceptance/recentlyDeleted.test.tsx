import { screen } from '@testing-library/react-native';
import { getStoredFileUri } from '../../src/workflows/files/storedFiles';
import { createTestContext, insertExpense, insertReceipt } from '../records';
import { navigateTo, pressButton, renderApp } from '../renderApp';

describe('acceptance check 9: deleting an item with a receipt', () => {
  let fileStorage;
  let receiptUri;

  beforeEach(async () => {
    const { services, business } = await createTestContext();
    const item = await insertExpense(services, { business, merchant: 'Harbor Hardware' });
    fileStorage = services.fileStorage;
    receiptUri = getStoredFileUri(fileStorage, (await insertReceipt(services, { item })).filePath);
    await renderApp(services, `/item?id=${item.id}`);
    await pressButton('Delete expense');
    await navigateTo('/recently-deleted');
  });

  test('lists it in Recently Deleted with 30 days', () => {
    expect(screen.getByRole('button', { name: /^Harbor Hardware/ })).toBeVisible();
    expect(screen.getAllByRole('heading', { name: '30 days left' })[0]).toBeVisible();
  });

  test('Restore returns the item and its image', async () => {
    await pressButton(/^Harbor Hardware/);
    await pressButton('Restore');
    await navigateTo('/records');
    await pressButton(/^Harbor Hardware/);
    await pressButton('Open receipt page 1');

    expect(screen.getByLabelText(/^Receipt image/)).toHaveProp('source', [
      expect.objectContaining({ uri: receiptUri }),
    ]);
    expect(await fileStorage.getSizeBytes(receiptUri)).toBeGreaterThan(0);
  });

  test('Delete now removes its image after a confirmation', async () => {
    await pressButton(/^Harbor Hardware/);
    await pressButton('Delete now');
    await pressButton('Delete');

    expect(screen.getByText('Nothing deleted')).toBeVisible();
    expect(await fileStorage.getSizeBytes(receiptUri)).toBeNull();
  });
});
