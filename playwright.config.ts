import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

const PORT = Number(process.env.E2E_PORT ?? 8099);

export default defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  workers: 1,
  // The first page load waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 60_000,
    baseURL: `http://localhost:${PORT}`,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    env: { BROWSER: 'none', CI: '1', EXPO_NO_TELEMETRY: '1' },
    port: PORT,
    timeout: 180_000,
  },
});
