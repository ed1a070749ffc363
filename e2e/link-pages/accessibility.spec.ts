import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import {
  createBox,
  createOwner,
  createSuggestion,
  generateEmail,
  sendReply,
  sendRequest,
} from '../support/api';
import { EXTREMES } from '../support/sampleData';
import { expect, test } from '../support/test';
import {
  BODY,
  openThread,
  PASSWORD,
  submitEmail,
  submitEmailCode,
  submitFollowUp,
  submitForm,
  submitPassword,
  submitSuggestion,
} from './actions';

// Reduced motion turns off the colour transitions that axe would otherwise sample.
test.use({ viewport: { width: 320, height: 640 }, contextOptions: { reducedMotion: 'reduce' } });

/** Checks the page that shows `text` for horizontal overflow, and with axe in both themes. */
async function expectAccessiblePage(page: Page, text: string) {
  await expect(page.getByText(text)).toBeVisible();
  expect(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth)).toBe(0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page })
      .options({ preload: false })
      .setLegacyMode()
      .analyze();
    const findings = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html}`),
    );
    expect.soft(findings, `axe findings at "${text}" (${colorScheme})`).toEqual([]);
  }
}

test('each step of a branded box is accessible', async ({ page }) => {
  const box = await createBox(await createOwner('pro'), {
    question: EXTREMES.question,
    description: `${EXTREMES.unbrokenWord}\n${EXTREMES.arabicText}`,
    categories: EXTREMES.categories,
    identityMode: 'optional_name',
    password: PASSWORD,
    emailMode: 'any',
    brandColor: '#777777',
  });
  const email = generateEmail();

  await page.goto(box.url);
  await expectAccessiblePage(page, 'Enter the password');
  await submitPassword(page, PASSWORD);
  await expectAccessiblePage(page, 'Confirm your email');
  await submitEmail(page, email);
  await expectAccessiblePage(page, 'Enter the 6-digit code');
  await submitEmailCode(page, email);
  await page.getByRole('radio').first().check();
  await submitSuggestion(page, 'a@b.cc');
  await expectAccessiblePage(page, 'Write between 10 and 2,000 characters.');
  await submitSuggestion(page);
  await expectAccessiblePage(page, 'It’s in the box.');
});

test('the desktop layout is accessible', async ({ page }) => {
  const box = await createBox(await createOwner(), { categories: ['Meetings', 'Tools'] });
  await page.setViewportSize({ width: 1280, height: 800 });

  await page.goto(box.url);

  await expectAccessiblePage(page, 'No app or account needed.');
});

test('the password lock is accessible', async ({ page }) => {
  await page.goto((await createBox(await createOwner(), { password: PASSWORD })).url);

  for (let attempt = 0; attempt < 5; attempt++) await submitPassword(page, 'incorrect');

  await expect(page.getByRole('timer')).toHaveText(/^14:\d\d$/);
  await expectAccessiblePage(page, 'Too many wrong passwords');
});

test('the rate-limited form is accessible', async ({ page }) => {
  const box = await createBox(await createOwner());

  for (let attempt = 0; attempt < 6; attempt++) {
    await page.goto(box.url);
    await submitSuggestion(page);
  }

  await expectAccessiblePage(page, 'Try again later');
});

test('the page for an edited resend is accessible', async ({ page }) => {
  const box = await createBox(await createOwner());
  await page.goto(box.url);
  const replyToken = await page.locator('[name=reply_token]').inputValue();
  await sendRequest('POST', `/public/boxes/${box.slug}/suggestions`, {
    body: { replyToken, body: BODY },
  });

  await submitSuggestion(page, 'It is 45 minutes, in fact.');

  await expectAccessiblePage(page, 'Your first version is already in the box.');
});

test('the closed page with unsent text is accessible', async ({ page }) => {
  const box = await createBox(await createOwner(), { maxSubmissions: 1 });
  await page.goto(box.url);
  await createSuggestion(box);

  await submitSuggestion(page, EXTREMES.unbrokenWord);

  await expectAccessiblePage(page, 'This box is not accepting suggestions');
});

test('each state of a thread is accessible', async ({ page }) => {
  const owner = await createOwner();
  const suggestion = await createSuggestion(await createBox(owner), { body: EXTREMES.body });

  await openThread(page, suggestion.replyToken);
  await expectAccessiblePage(page, 'No replies yet.');
  await sendReply(owner, suggestion.id, EXTREMES.unbrokenWord);
  await submitFollowUp(page, EXTREMES.arabicText);
  await page.getByText('Withdraw this suggestion').click();
  await expectAccessiblePage(page, 'It cannot be undone.');
  await submitForm(page, 'Withdraw and delete');
  await expectAccessiblePage(page, 'Your suggestion is withdrawn');
});

for (const [path, text] of [
  ['/replies', 'Has anyone answered?'],
  ['/sign-in#token=abc', 'Continue on your phone'],
  ['/b/unknown', 'We can’t find that box'],
]) {
  test(`${path} is accessible`, async ({ page }) => {
    await page.goto(path);

    await expectAccessiblePage(page, text);
  });
}
