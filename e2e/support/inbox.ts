import type { Page } from '@playwright/test';

import { getButton, getField, openTab } from './app';

export function getRows(page: Page) {
  return page.getByTestId('inbox-row');
}

export function getRow(page: Page, text: string) {
  return getRows(page).filter({ hasText: text });
}

export function getChip(page: Page, name: string | RegExp) {
  return page.getByRole('checkbox', { name, exact: true });
}

export async function openInbox(page: Page, owner: { email: string }) {
  await openTab(page, owner, 'Inbox');
}

/** Long-presses the first row, then taps the others. */
export async function selectRows(page: Page, [firstText, ...otherTexts]: string[]) {
  await getRow(page, firstText).hover();
  await page.mouse.down();
  await page.getByRole('heading', { name: '1 selected' }).waitFor();
  await page.mouse.up();
  for (const text of otherTexts) await getRow(page, text).click();
}

export async function writeReply(page: Page, body: string) {
  await getField(page, 'Write a reply').fill(body);
  await getButton(page, 'Send').click();
}
