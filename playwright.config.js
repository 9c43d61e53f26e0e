import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';
import { PREVIEW_URL } from './e2e/support/server';

// The contract tests open no page, so they run while this project exports the app.
export const WEB_EXPORT_PROJECT = {
  name: 'web-export',
  testDir: path.join(__dirname, 'e2e/support'),
  testMatch: 'webExport.setup.js',
  timeout: 900_000,
};

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    name: 'stack',
    command: 'npm run --silent e2e:stack',
    url: `${PREVIEW_URL}/api/health`,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
  projects: [
    WEB_EXPORT_PROJECT,
    { name: 'acceptance', testMatch: 'e2e/*.spec.js', dependencies: [WEB_EXPORT_PROJECT.name] },
    { name: 'contract-django', testDir: 'e2e/contract' },
    { name: 'contract-memory', testDir: 'e2e/contract', use: { usesMemoryServer: true } },
  ],
});
