import { test as baseTest, expect, type Page } from '@playwright/test';

/** Chromium itself logs each refused request and dropped socket. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

function collectConsoleProblems(page: Page) {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) problems.push(message.text());
  });
  return problems;
}

/** Fails a test whose app logs a warning or throws. `secondPage` is another person's phone. */
export const test = baseTest.extend<{ secondPage: Page }>({
  page: async ({ page }, use) => {
    const problems = collectConsoleProblems(page);
    await use(page);
    expect(problems).toEqual([]);
  },
  secondPage: async ({ browser }, use) => {
    const page = await browser.newPage();
    const problems = collectConsoleProblems(page);
    await use(page);
    await page.close();
    expect(problems).toEqual([]);
  },
});

export { expect };
