import type { Locator } from '@playwright/test';

import { createBox, createOwner, sendRequest } from '../support/api';
import { getButton, getField, getText, pressDialogButton, signIn } from '../support/app';
import {
  addListItems,
  fillBox,
  generateSlug,
  getBoxCard,
  getQrCodeButton,
  openBoxDetail,
  openNewBoxEditor,
  PAST_TIMESTAMP,
  pickExpiry,
  pickLogo,
  setOffline,
} from '../support/boxes';
import { captureScreen, getScreenshotPath } from '../support/captureScreen';
import { failRequests, stallRequests } from '../support/network';
import { openPoster } from '../support/posters';
import { EXTREMES, SEEDED_OWNERS } from '../support/sampleData';
import { expect, test } from '../support/test';

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test('list without boxes', async ({ page }) => {
  await stallRequests(page, '/boxes');
  await signIn(page, await createOwner());
  await captureScreen(page, 'boxes-loading');

  await failRequests(page, '/boxes');
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'boxes-error');

  await page.unrouteAll();
  await page.reload();
  await expect(getButton(page, 'Create a box')).toBeVisible();
  await captureScreen(page, 'boxes-empty');
});

test('seeded boxes', async ({ page }) => {
  await signIn(page, SEEDED_OWNERS.pro);
  const card = getBoxCard(page, { question: 'What should we change about how we work?' });
  await expect(card).toBeVisible();
  await captureScreen(page, 'boxes-list');

  await card.click();
  await captureScreen(page, 'boxes-detail');

  await getQrCodeButton(page).click();
  await captureScreen(page, 'boxes-qr-code');

  await getButton(page, 'Close').click();
  await getButton(page, /^Channel links/).click();
  await captureScreen(page, 'boxes-channels');

  await getButton(page, 'Add a channel').click();
  await getButton(page, 'Create link').click();
  await captureScreen(page, 'boxes-new-channel');

  await page.reload();
  await card.click();
  await getButton(page, /^Blocked words/).click();
  await captureScreen(page, 'boxes-blocked-words');

  await getButton(page, 'Back').click();
  await getButton(page, 'Delete box').click();
  await captureScreen(page, 'boxes-delete');

  await pressDialogButton(page, 'Cancel');
  await getButton(page, 'Share').click();
  await captureScreen(page, 'boxes-share');
});

test('editor and poster', async ({ page, secondPage }) => {
  await signIn(page, await createOwner('pro'));
  await getButton(page, 'Create a box').click();
  await captureScreen(page, 'boxes-templates');

  await getButton(page, /^Workplace/i).click();
  await captureScreen(page, 'boxes-editor');

  await page.getByRole('switch', { name: 'Password' }).check();
  await page.getByLabel('Box password').fill('open sesame');
  await page.getByRole('radio', { name: 'Domains' }).check();
  await addListItems(page, 'domain', 'northwind.example');
  await pickExpiry(page, '2099-01-30T17:00');
  await scrollToTop(getText(page, /^Access$/));
  await captureScreen(page, 'boxes-editor-access');

  await getField(page, 'Custom link').fill(generateSlug());
  await page.getByRole('checkbox', { name: 'Blue' }).check();
  await pickLogo(page);
  await scrollToTop(getText(page, 'Available.'));
  await captureScreen(page, 'boxes-editor-branding');

  await getButton(page, 'Preview').click();
  await captureScreen(page, 'boxes-editor-preview');

  await getButton(page, 'Close').click();
  await getButton(page, 'Publish').click();
  await openPoster(page, secondPage);
  await secondPage.screenshot({ path: getScreenshotPath('boxes-poster.png') });
});

test('editor on Free', async ({ page }) => {
  await openNewBoxEditor(page, 'free');
  await scrollToTop(getButton(page, 'Add a logo'));
  await captureScreen(page, 'boxes-editor-locked');

  await addListItems(page, 'category', EXTREMES.unbrokenWord);
  await page.getByRole('switch', { name: 'Password' }).check();
  await page.getByRole('radio', { name: 'Domains' }).check();
  await getField(page, 'Maximum suggestions').fill('0');
  await getButton(page, 'Publish').click();
  await expect(getField(page, 'Question')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'boxes-editor-errors');

  await scrollToTop(getText(page, /^Access$/));
  await captureScreen(page, 'boxes-editor-access-errors');

  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'boxes-editor-discard');
});

test('monthly limit', async ({ page }) => {
  const owner = await createOwner('free');
  const box = await createBox(owner, { question: 'What would make our club better?' });
  await fillBox(box, 42);
  await signIn(page, owner);
  await expect(getText(page, '8 suggestions left this month')).toBeVisible();
  await captureScreen(page, 'boxes-limit-warning');

  await fillBox(box, 8);
  await expect(getText(page, 'Monthly limit reached')).toBeVisible();
  await captureScreen(page, 'boxes-limit-reached');

  await getBoxCard(page, box).click();
  await captureScreen(page, 'boxes-detail-limit-reached');
});

test('closed boxes', async ({ page }) => {
  const owner = await createOwner('enterprise');
  const boxes = {
    draft: await createBox(owner, { question: 'Ideas for the new office', status: 'draft' }),
    inactive: await createBox(owner, { question: 'How is hybrid working?', status: 'inactive' }),
    expired: await createBox(owner, { question: 'Name our new app', expiresAt: PAST_TIMESTAMP }),
    full: await createBox(owner, { question: 'How was the winter offsite?', maxSubmissions: 3 }),
  };
  await fillBox(boxes.full, 3);
  await signIn(page, owner);

  for (const [state, box] of Object.entries(boxes)) {
    await getBoxCard(page, box).click();
    await captureScreen(page, `boxes-detail-${state}`);
    await getButton(page, 'Back').click();
  }
  await captureScreen(page, 'boxes-list-closed');
});

test('no blocked words, and a box deleted elsewhere', async ({ page }) => {
  const { owner, box } = await openBoxDetail(page);
  await getButton(page, /^Blocked words/).click();
  await expect(getText(page, 'Nothing is blocked yet.')).toBeVisible();
  await captureScreen(page, 'boxes-blocked-words-empty');

  await setOffline(page, true);
  await sendRequest('DELETE', `/boxes/${box.id}`, { owner });
  await setOffline(page, false);
  await expect(getText(page, 'This box was deleted')).toBeVisible();
  await captureScreen(page, 'boxes-deleted');
});

test('offline and rejected writes', async ({ page }) => {
  const otherBox = await createBox(await createOwner());
  await openNewBoxEditor(page, 'pro');
  await setOffline(page, true);
  await getField(page, 'Question').fill('What would make Mondays better?');
  await getField(page, 'Custom link').fill(otherBox.slug);
  await getButton(page, 'Publish').click();
  await captureScreen(page, 'boxes-detail-offline');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'boxes-offline');

  await setOffline(page, false);
  await expect(getButton(page, 'Review')).toBeVisible();
  await expect(getText(page, 'Your box wasn’t saved.')).toBeHidden();
  await captureScreen(page, 'boxes-rejected');
});

test('extreme content', async ({ page, secondPage }) => {
  const { owner, box } = await openBoxDetail(page, {
    question: EXTREMES.question,
    description: EXTREMES.arabicText,
    categories: EXTREMES.categories,
    slug: generateSlug().padEnd(40, 'w'),
    password: 'open sesame',
    emailMode: 'any',
    maxSubmissions: 1_000_000,
    expiresAt: '2099-01-30T17:00:00Z',
    blockedWords: [EXTREMES.unbrokenWord, 'غبي'],
  });
  await captureScreen(page, 'boxes-extreme-detail');

  await getButton(page, 'Edit').click();
  await captureScreen(page, 'boxes-extreme-editor');

  await pickLogo(page);
  await scrollToTop(getText(page, /^Access$/));
  await captureScreen(page, 'boxes-extreme-editor-access');

  await getButton(page, 'Save changes').click();
  await openPoster(page, secondPage);
  await secondPage.screenshot({ path: getScreenshotPath('boxes-extreme-poster.png') });
  await getButton(page, /^Blocked words/).click();
  await captureScreen(page, 'boxes-extreme-blocked-words');

  await createBox(owner, { question: EXTREMES.arabicText });
  await createBox(owner, { question: EXTREMES.unbrokenWord });
  for (const label of EXTREMES.categories.slice(0, 6)) {
    await sendRequest('POST', `/boxes/${box.id}/channels`, { owner, body: { label } });
  }
  await page.reload();
  await expect(getText(page, EXTREMES.unbrokenWord)).toBeVisible();
  await captureScreen(page, 'boxes-extreme-list');

  await getBoxCard(page, box).click();
  await getButton(page, /^Channel links/).click();
  await captureScreen(page, 'boxes-extreme-channels');
});
