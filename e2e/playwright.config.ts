import { defineConfig } from '@playwright/test';

import { API_URL, CHROMIUM_PATH, PREVIEW_URL, SERVER_ENVIRONMENT } from './support/environment';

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
    launchOptions: { executablePath: CHROMIUM_PATH },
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
      env: SERVER_ENVIRONMENT,
      timeout: 180_000,
    },
    {
      command: 'npx vite build --logLevel error && npx vite preview',
      cwd: '../apps/mobile',
      url: PREVIEW_URL,
      env: SERVER_ENVIRONMENT,
      timeout: 300_000,
    },
  ],
});
