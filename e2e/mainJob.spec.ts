import { pathToFileURL } from 'node:url';
import { expect, test } from '@playwright/test';
import { extractZip } from './extractZip';

test('an owner goes from a fresh install to a package that opens from disk', async ({ page }, testInfo) => {
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
  const fillField = (name: string, text: string) => page.getByRole('textbox', { name, exact: true }).fill(text);
  const openTab = (name: string) => page.getByRole('tab', { name }).click();
  const getVisibleText = (text: string) => page.getByText(text, { exact: true }).filter({ visible: true }).first();
  const externalUrls: string[] = [];
  page.on('request', (request) => {
    if (!/^(blob:|data:|file:|http:\/\/localhost:)/.test(request.url())) externalUrls.push(request.url());
  });
  await page.clock.setSystemTime(new Date('2026-08-20T12:00:00'));

  await test.step('create a business', async () => {
    await page.goto('/');
    await pressButton('Create your first business');
    await fillField('Name', 'Bakery');
    await pressButton('Save');
  });

  await test.step('add income from Home', async () => {
    await pressButton('Add income');
    await fillField('Amount', '$1,000');
    await pressButton('Save');
    await expect(getVisibleText('Saved to Bakery · Q3 2026')).toBeVisible();
  });

  await test.step('scan a receipt, and find it in Records after a reload', async () => {
    await pressButton('Scan');
    await pressButton('Harbor Hardware');
    await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('42.00');
    await pressButton('Save');
    await expect(page.getByLabel('Expenses $42.00')).toBeVisible();
    await page.reload();
    await openTab('Records');
    await expect(page.getByRole('button', { name: /^Harbor Hardware, Aug 20/ })).toBeVisible();
  });

  await test.step('enter a trip', async () => {
    await openTab('Trips');
    await pressButton('Enter miles');
    await fillField('Miles', '10');
    await fillField('To', 'Market');
    await fillField('Purpose', 'Delivery');
    await pressButton('Save');
    await expect(page.getByRole('button', { name: /^Market.*\$7\.60$/ })).toBeVisible();
  });

  await test.step('read the profit in Reports', async () => {
    await openTab('Reports');
    await expect(getVisibleText('$950.40')).toBeVisible();
  });

  await test.step('export the package and open it from disk', async () => {
    await pressButton('Send to accountant');
    const [download] = await Promise.all([page.waitForEvent('download'), pressButton('Share package')]);
    extractZip(await download.path(), testInfo.outputPath('package'));
    await page.goto(pathToFileURL(testInfo.outputPath('package/index.html')).href);
    await expect(getVisibleText('$950.40')).toBeVisible();
    await page.locator('a[href$=".jpg"]').first().click();
    await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 384);
  });

  expect(externalUrls).toEqual([]);
});
