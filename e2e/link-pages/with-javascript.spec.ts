import type { Request } from '@playwright/test';

import { createBox, createOwner, sendReply } from '../support/api';
import { getButton, getField } from '../support/app';
import { API_URL } from '../support/environment';
import { EXTREMES } from '../support/sampleData';
import { expect, test } from '../support/test';
import {
  BODY,
  getReplyCode,
  listSuggestions,
  openThread,
  submitEmail,
  submitFollowUp,
  submitSuggestion,
} from './actions';

const MARKUP = '"></textarea><img src=x>';

test('a first visit costs at most 60 kB in 4 same-origin requests', async ({ page }) => {
  const { question, categories, body } = EXTREMES;
  const box = await createBox(await createOwner(), {
    question,
    categories,
    description: body.slice(0, 1_000),
  });
  const requests: Request[] = [];
  page.on('request', (request) => requests.push(request));

  await page.goto(box.url, { waitUntil: 'networkidle' });

  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  const byteCount = sizes.reduce(
    (sum, size) => sum + size.responseHeadersSize + size.responseBodySize,
    0,
  );
  expect(requests.map((request) => new URL(request.url()).origin)).toEqual(Array(4).fill(API_URL));
  expect(byteCount).toBeLessThanOrEqual(60_000);
});

test('markup in the fields of a box shows as text', async ({ page }) => {
  const box = await createBox(await createOwner(), {
    question: MARKUP,
    description: MARKUP,
    categories: [MARKUP],
  });

  await page.goto(box.url);

  await expect(page.getByText(MARKUP)).toHaveCount(3);
  await expect(page.locator('img')).toHaveCount(0);
});

test('markup in a suggestion, name, reply and follow-up shows as text', async ({ page }) => {
  const owner = await createOwner();
  await page.goto((await createBox(owner, { identityMode: 'optional_name' })).url);
  await getField(page, 'Your name').fill(MARKUP);
  await submitSuggestion(page, MARKUP);
  const [suggestion] = await listSuggestions(owner);
  await sendReply(owner, suggestion.id, MARKUP);

  await openThread(page, await getReplyCode(page));
  await submitFollowUp(page, MARKUP);

  await expect(page.getByText(MARKUP)).toHaveCount(4);
  await expect(page.locator('img')).toHaveCount(0);
});

test('markup in a refused form stays in its field', async ({ page }) => {
  const owner = await createOwner('pro');

  await openThread(page, MARKUP);
  await expect(getField(page, 'Reply code')).toHaveValue(MARKUP);

  await page.goto((await createBox(owner, { emailMode: 'any' })).url);
  await submitEmail(page, MARKUP);
  await expect(getField(page, 'Email')).toHaveValue(MARKUP);

  await page.goto((await createBox(owner)).url);
  await submitSuggestion(page, MARKUP.repeat(100));
  await expect(getField(page, 'Your suggestion')).toHaveValue(MARKUP.repeat(100));
});

test('the counter counts the code points of the trimmed text', async ({ page }) => {
  await page.goto((await createBox(await createOwner())).url);

  await getField(page, 'Your suggestion').fill(' 🙂🙂🙂 ');

  await expect(page.getByText('3 / 2,000')).toBeVisible();
});

for (const [text, isNoteExpected] of [
  ['Write to sam@example.edu', true],
  ['Call me on +44 7700 900123', true],
  ['The budget for 2026-2027 is 120,000', false],
] as const) {
  test(`the contact note is ${isNoteExpected ? 'shown' : 'hidden'} for "${text}"`, async ({
    page,
  }) => {
    await page.goto((await createBox(await createOwner())).url);

    await getField(page, 'Your suggestion').fill(text);

    await expect(page.getByText('could identify you')).toBeVisible({ visible: isNoteExpected });
  });
}

test('leaving with unsent text requires a confirmation', async ({ page }) => {
  await page.goto((await createBox(await createOwner())).url);
  await getField(page, 'Your suggestion').fill(BODY);
  const dismissal = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());

  await page.evaluate(() => location.assign('/replies'));
  await dismissal;

  await expect(getField(page, 'Your suggestion')).toHaveValue(BODY);
});

test('the password can be shown', async ({ page }) => {
  await page.goto((await createBox(await createOwner(), { password: 'lighthouse' })).url);

  await getButton(page, 'Show password').click();

  await expect(page.getByLabel('Password')).toHaveAttribute('type', 'text');
});

test('the withdrawal confirmation scrolls into view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto((await createBox(await createOwner())).url);
  await submitSuggestion(page);
  await openThread(page, await getReplyCode(page));

  await page.getByText('Withdraw this suggestion').click();

  await expect(getButton(page, 'Withdraw and delete')).toBeInViewport();
});

test('the copy button puts the reply code on the clipboard', async ({ page }) => {
  await page.goto((await createBox(await createOwner())).url);
  await submitSuggestion(page);

  await getButton(page, 'Copy code').click();

  await expect(getButton(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(await getReplyCode(page));
});

test('the sign-in page passes its token to the app link', async ({ page }) => {
  await page.goto('/sign-in#token=abc');

  await expect(page.getByRole('link', { name: 'Open the app' })).toHaveAttribute(
    'href',
    'unsaid://sign-in#token=abc',
  );
});
