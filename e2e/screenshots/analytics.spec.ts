import { readFile } from 'node:fs/promises';

import { createBox, createOwner, createSuggestion } from '../support/api';
import { getButton, getText, openTab } from '../support/app';
import { captureScreen, getScreenshotPath } from '../support/captureScreen';
import { getChip } from '../support/inbox';
import { failRequests, stallRequests } from '../support/network';
import { EXTREMES, SEEDED_OWNERS } from '../support/sampleData';
import { expect, test } from '../support/test';

test('Pro', async ({ page }) => {
  await openTab(page, SEEDED_OWNERS.pro, 'Analytics');
  await expect(getChip(page, 'Daily')).toBeVisible();
  await captureScreen(page, 'analytics-top');

  await getButton(page, 'Export CSV or PDF').scrollIntoViewIfNeeded();
  await captureScreen(page, 'analytics-bottom');

  await getButton(page, 'Last 30 days').click();
  await getChip(page, 'Choose dates').click();
  await captureScreen(page, 'analytics-period');
});

test('export and report', async ({ page, secondPage }) => {
  await openTab(page, SEEDED_OWNERS.pro, 'Analytics');
  await getButton(page, 'Export').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Box: All boxes' }).click();
  await page.getByRole('radio', { name: 'What should we change about how we work?' }).click();
  await expect(getButton(page, /^Box: What should we change/)).toBeVisible();
  await captureScreen(page, 'analytics-export');

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Export PDF').click();
  await secondPage.setContent(await readFile(await (await downloadEvent).path(), 'utf8'));
  await secondPage.pdf({ path: getScreenshotPath('report.pdf'), preferCSSPageSize: true });
});

test('Free', async ({ page }) => {
  await openTab(page, SEEDED_OWNERS.free, 'Analytics');
  await expect(getButton(page, 'See plans')).toBeVisible();
  await captureScreen(page, 'analytics-free');
});

test('no suggestions', async ({ page }) => {
  await openTab(page, await createOwner('pro'), 'Analytics');
  await expect(getText(page, 'Nothing in this period')).toBeVisible();
  await captureScreen(page, 'analytics-empty');
});

test('one suggestion', async ({ page }) => {
  const owner = await createOwner('pro');
  const { question, categories } = EXTREMES;
  await createSuggestion(await createBox(owner, { question, categories }), {
    category: categories[0],
  });
  await openTab(page, owner, 'Analytics');
  await expect(getChip(page, 'Daily')).toBeVisible();
  await captureScreen(page, 'analytics-one');
});

test('the seeded counts multiplied by 1,100', async ({ page }) => {
  await page.route('**/analytics?*', async (route) => {
    const response = await route.fetch();
    const json = JSON.parse(await response.text(), (key, value) =>
      Number.isInteger(value) && key !== 'oldestAgeDays' ? value * 1_100 : value,
    );
    await route.fulfill({ response, json });
  });
  await openTab(page, SEEDED_OWNERS.pro, 'Analytics');
  await expect(getChip(page, 'Daily')).toBeVisible();
  await captureScreen(page, 'analytics-large');
});

test('loading', async ({ page }) => {
  await stallRequests(page, '/analytics');
  await openTab(page, SEEDED_OWNERS.pro, 'Analytics');
  await captureScreen(page, 'analytics-loading');
});

test('error', async ({ page }) => {
  await failRequests(page, '/analytics');
  await openTab(page, SEEDED_OWNERS.pro, 'Analytics');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'analytics-error');
});
