import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createBox, createOwner, createSuggestion, sendReply, sendRequest } from '../support/api';
import { getButton, openTab } from '../support/app';
import { getChip } from '../support/inbox';
import { failRequests } from '../support/network';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  const owner = await createOwner('pro');
  const box = await createBox(owner, {
    categories: ['Tools'],
    identityMode: 'optional_name',
    blockedWords: ['idiot'],
  });
  const { id } = await createSuggestion(box, {
    body: 'Le café est fermé trop tôt.',
    category: 'Tools',
    displayName: 'Priya',
  });
  await sendReply(owner, id, 'Merci.');
  await sendRequest('PATCH', '/suggestions', { owner, body: { ids: [id], starred: true } });
  await createSuggestion(box, { body: 'Somebody called me an idiot.' });
  await openTab(page, owner, 'Analytics');
  await getButton(page, 'Export').click();
});

async function readExport(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await downloadEvent).path(), 'utf8');
}

async function readCsvRows(page: Page) {
  await page.getByRole('radio', { name: 'CSV spreadsheet' }).click();
  return (await readExport(page, 'Export CSV')).trim().split('\r\n');
}

test('the CSV has one row per suggestion with its date, category, text and flags', async ({
  page,
}) => {
  await getChip(page, '7 days').click();

  const [header, ...rows] = await readCsvRows(page);

  expect(header).toBe('"date","category","text","starred","replied"');
  expect(rows.map((row) => row.replace(/\d{4}-\d\d-\d\d/, 'DATE')).sort()).toEqual([
    '"DATE","","Somebody called me an idiot.","false","false"',
    '"DATE","Tools","Le café est fermé trop tôt.","true","true"',
  ]);
});

test('the CSV leaves out suggestions beyond the date range', async ({ page }) => {
  await getChip(page, 'Choose dates').click();
  await getButton(page, /^To: /).click();
  await page.getByLabel('Date', { exact: true }).fill(`${new Date().getFullYear() - 2}-01-31`);
  await getButton(page, 'Confirm').click();

  expect(await readCsvRows(page)).toHaveLength(1);
});

test('the report lists visible text without names or flagged text', async ({ page }) => {
  const report = await readExport(page, 'Export PDF');

  expect(report).toContain('Le café est fermé');
  expect(report).not.toMatch(/\b(Priya|idiot)\b/);
});

test('the report can be a summary alone', async ({ page }) => {
  await page.getByRole('switch', { name: 'Include the suggestions' }).click();

  expect(await readExport(page, 'Export PDF')).not.toContain('Le café est fermé');
});

test('a failed export shows an error in the sheet', async ({ page }) => {
  await failRequests(page, '/exports/report');

  await getButton(page, 'Export PDF').click();

  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
});
