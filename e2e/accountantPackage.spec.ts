import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { expect, test } from '@playwright/test';
import { extractZip } from './extractZip';

let indexUrl: string;

test.beforeAll(() => {
  const outputDirectory = join(test.info().project.outputDir, 'demo-package');
  const zipPath = `${outputDirectory}.zip`;
  mkdirSync(outputDirectory, { recursive: true });
  execFileSync('npm', ['run', '--silent', 'export:demo', '--', zipPath]);
  extractZip(zipPath, outputDirectory);
  indexUrl = pathToFileURL(join(outputDirectory, 'index.html')).href;
});

test('every link leads to a file or a section of the package', async ({ page }) => {
  await page.goto(indexUrl);

  const urls = await page.locator('a').evaluateAll((links) => links.map((link) => link.href));
  const ids = await page.locator('[id]').evaluateAll((elements) => elements.map((element) => `#${element.id}`));
  const isBroken = (url) => !existsSync(fileURLToPath(url)) || !['', ...ids].includes(new URL(url).hash);

  expect(urls.length).toBeGreaterThan(100);
  expect(urls.filter(isBroken)).toEqual([]);
});

test('every image loads, and no page makes a network request', async ({ page }) => {
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await page.goto(indexUrl);

  const imageWidths = await page.locator('img').evaluateAll(async (images) => {
    for (const image of images) {
      image.loading = 'eager';
      await image.decode();
    }
    return images.map((image) => image.naturalWidth);
  });
  await page.getByRole('link', { name: 'Summary (printable page)' }).click();
  await page.waitForLoadState();

  expect(imageWidths.length).toBeGreaterThan(50);
  expect(imageWidths).not.toContain(0);
  expect(requestedUrls.filter((url) => !url.startsWith('file:'))).toEqual([]);
});

test('the index fits a phone that is 320 points wide', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto(indexUrl);

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});

test('the filter leaves only matching records', async ({ page }) => {
  await page.goto(indexUrl);

  await page.getByLabel('Filter the records of Alder Bakery').fill('valley creamery');

  const rows = page.locator('#Alder-Bakery_top .records tbody tr:visible');
  await expect(rows.first()).toContainText('Valley Creamery');
  await expect(rows.filter({ hasNotText: 'Valley Creamery' })).toHaveCount(0);
});

test('a header sorts amounts as numbers', async ({ page }) => {
  await page.setViewportSize({ width: 1200, height: 800 });
  await page.goto(indexUrl);
  const sales = page.locator('#Alder-Bakery_line-1');

  await sales.getByRole('button', { name: 'Gross' }).click();

  const texts = await sales.locator('tbody td[data-label=Gross]').allTextContents();
  const amounts = texts.map((text) => Number(text.replace(/[$,]/g, '')));
  expect(amounts.length).toBeGreaterThan(10);
  expect(amounts).toEqual(amounts.toSorted((first, second) => first - second));
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a figure is two clicks from its receipt', async ({ page }) => {
    await page.goto(indexUrl);

    await page.locator('#Alder-Bakery_worksheet tr', { hasText: 'Rent: other property' }).getByRole('link').click();
    await page.locator(':target').getByRole('link', { name: 'Receipt' }).first().click();

    await expect(page).toHaveURL(/receipts\/Alder-Bakery\/Q1\/.*_Eastside-Kitchens_.*\.jpg$/);
  });
});
