import type { Page } from '@playwright/test';

import type { Plan } from '../../apps/mobile/src/api/generated/types.gen';
import { createBox, createOwner, createSuggestion, sendReply } from '../support/api';
import { getButton, getText, openTab } from '../support/app';
import { getChip, getRows } from '../support/inbox';
import { expect, test } from '../support/test';

async function openAnalytics(page: Page, plan: Plan) {
  const owner = await createOwner(plan);
  const box = await createBox(owner);
  const answered = await createSuggestion(box, { body: 'This one has an answer.' });
  await sendReply(owner, answered.id, 'Thank you.');
  await createSuggestion(box, { body: 'This one is still waiting.' });
  await openTab(page, owner, 'Analytics');
}

test('Pro shows the response rate', async ({ page }) => {
  await openAnalytics(page, 'pro');

  await expect(getText(page, '50%')).toBeVisible();
});

test('Free shows the trend and what Pro adds', async ({ page }) => {
  await openAnalytics(page, 'free');

  await expect(page.getByRole('img', { name: /^Trend chart/ })).toBeVisible();
  await expect(getText(page, 'See what people raise, and when')).toBeVisible();
});

test('touching the trend shows the value of that day', async ({ page }) => {
  await openAnalytics(page, 'pro');

  await page.getByRole('img', { name: /^Trend chart/ }).click();

  await expect(getText(page, /: 0 suggestions$/)).toBeVisible();
});

test('Weekly groups the trend by week', async ({ page }) => {
  await openAnalytics(page, 'pro');

  await getChip(page, 'Weekly').click();

  await expect(getText(page, /^Peak · Week of/)).toBeVisible();
});

test('an insight opens the matching inbox filter', async ({ page }) => {
  await openAnalytics(page, 'pro');

  await getButton(page, /^1 is waiting for a reply/).click();

  await expect(getRows(page)).toHaveText([/still waiting/]);
});
