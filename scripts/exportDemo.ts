// Builds last year's package from the demo data. Usage: npm run --silent export:demo -- OUTPUT.zip
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { chromium } from '@playwright/test';
import { DEMO_BUSINESSES } from '../dev/demo/demoBusinesses';
import { seedDemoData } from '../dev/demo/seedDemoData';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { type Host, writeTemporaryFile } from '../dev/fakes/host';
import { createNodeHost } from '../dev/node/createNodeHost';
import { getYear } from '../src/domain/dates/calendarDate';
import type { PdfPrinter } from '../src/services/pdfPrinter';
import { buildYearEndPackage } from '../src/workflows/export/buildYearEndPackage';
import { findChromium } from './findChromium';
import { runScript } from './runScript';

function createChromiumPrinter(host: Host, executablePath: string): PdfPrinter {
  return {
    async printToFile(html) {
      const browser = await chromium.launch({ executablePath });
      try {
        const page = await browser.newPage();
        await page.setContent(html);
        const bytes = await page.pdf({ format: 'Letter', margin: { top: 64, right: 64, bottom: 64, left: 64 } });
        return await writeTemporaryFile(host, { name: 'printed.pdf', bytes });
      } finally {
        await browser.close();
      }
    },
  };
}

runScript(async (scratchDirectory) => {
  const outputPath = process.argv[2];
  if (!outputPath) throw new Error('Usage: npm run --silent export:demo -- OUTPUT.zip');

  const host = createNodeHost(scratchDirectory);
  const services = createFakeServices(host);
  const chromiumPath = findChromium();
  if (chromiumPath) services.pdfPrinter = createChromiumPrinter(host, chromiumPath);
  else console.error('Chromium is not on PATH, so summary.pdf holds only a notice.');

  await seedDemoData(services);
  const request = { businessIds: DEMO_BUSINESSES.map(({ id }) => id), year: getYear(services.clock.getToday()) - 1 };
  await buildYearEndPackage(services, request, pathToFileURL(resolve(outputPath)).href);
  await services.database.destroy();
});
