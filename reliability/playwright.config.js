import { defineConfig } from '@playwright/test';

// These checks use Playwright's runner for its fixtures. They open no browser.
export default defineConfig({
  outputDir: '../test-results/reliability',
  preserveOutput: 'never',
  fullyParallel: true,
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  reportSlowTests: null,
  timeout: 600_000,
});
