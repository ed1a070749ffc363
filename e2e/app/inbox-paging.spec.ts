import type { Page } from '@playwright/test';

import { createBox, createOwner, createSuggestion } from '../support/api';
import { getChip, getRow, openInbox } from '../support/inbox';
import { expect, test } from '../support/test';

const SUGGESTION_COUNT = 60;

async function openLongInbox(page: Page) {
  const owner = await createOwner('pro');
  const box = await createBox(owner);
  for (let index = 0; index < SUGGESTION_COUNT; index++) {
    await createSuggestion(box, { body: `Suggestion number ${index}.` });
  }
  await openInbox(page, owner);
  await getRow(page, 'number 59.').hover();
  return box;
}

test('scrolling loads the rows beyond the first page', async ({ page }) => {
  await openLongInbox(page);

  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(getRow(page, 'number 0.')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('the scroll position holds when a suggestion arrives', async ({ page }) => {
  const box = await openLongInbox(page);
  await page.mouse.wheel(0, 1_200);
  const row = getRow(page, 'number 40.');
  await row.hover();
  const expectedTop = (await row.boundingBox())!.y;

  await createSuggestion(box);

  await expect(getChip(page, `Unread ${SUGGESTION_COUNT + 1}`)).toBeVisible();
  await expect.poll(async () => (await row.boundingBox())?.y).toBeCloseTo(expectedTop, -1);
});
