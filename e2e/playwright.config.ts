import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  getDatabaseUrl,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './support/environment';

/** Returns undefined, which selects Playwright's own browser, if `PATH` has no Chromium. */
function findChromium() {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  return directories.map((directory) => path.join(directory, 'chromium')).find(existsSync);
}

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  projects: [
    { name: 'app', testDir: 'app' },
    { name: 'link-pages', testDir: 'link-pages', use: { baseURL: API_URL } },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: [
    {
      command: 'poetry run python -m dev --reset',
      cwd: '../apps/api',
      url: `${API_URL}/health`,
      env: { API_HOST: '127.0.0.1', API_PORT, PREVIEW_PORT, DATABASE_URL: getDatabaseUrl('_e2e') },
      timeout: 180_000,
    },
    {
      command: 'npx vite build --logLevel error && npx vite preview',
      cwd: '../apps/mobile',
      url: PREVIEW_URL,
      env: { API_HOST: '127.0.0.1', API_PORT, PREVIEW_PORT },
      timeout: 300_000,
    },
  ],
});
