import {
  BODY,
  openThread,
  PASSWORD,
  submitEmail,
  submitEmailCode,
  submitFollowUp,
  submitPassword,
  submitSuggestion,
} from '../link-pages/actions';
import { createBox, createOwner, createSuggestion, generateEmail, sendReply } from '../support/api';
import { getField } from '../support/app';
import { captureScreen, getScreenshotPath } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { test } from '../support/test';

const DESKTOP_VIEWPORT = { width: 1_280, height: 800 };

test.use({ baseURL: API_URL });

test('gates, form and reply code', async ({ page }) => {
  const email = generateEmail();
  const box = await createBox(await createOwner(), {
    categories: ['Meetings', 'Tools', 'Workload', 'Culture'],
    password: PASSWORD,
    emailMode: 'any',
  });
  await page.goto(box.url);
  await captureScreen(page, 'link-page-password');

  await submitPassword(page, PASSWORD);
  await captureScreen(page, 'link-page-email');

  await submitEmail(page, email);
  await captureScreen(page, 'link-page-email-code');

  await submitEmailCode(page, email);
  await getField(page, 'Your suggestion').fill(BODY);
  await captureScreen(page, 'link-page-form');

  await submitSuggestion(page);
  await captureScreen(page, 'link-page-reply-code');
});

test('branded box on a desktop', async ({ page }) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto('/b/northwind');
  await page.screenshot({ path: getScreenshotPath('link-page-desktop.png') });
});

test('box that closes before the form is sent', async ({ page }) => {
  const box = await createBox(await createOwner(), { maxSubmissions: 1 });
  await page.goto(box.url);
  await createSuggestion(box);
  await submitSuggestion(page);
  await captureScreen(page, 'link-page-closed');
});

test('lookup and thread', async ({ page }) => {
  const owner = await createOwner();
  const { id, replyToken } = await createSuggestion(await createBox(owner));
  await sendReply(owner, id, 'Agreed. We will try written updates for two weeks from Monday.');
  await page.goto('/replies');
  await captureScreen(page, 'link-page-lookup');

  await openThread(page, replyToken);
  await submitFollowUp(page, 'Thank you! Could the support team join too?');
  await captureScreen(page, 'link-page-thread');
});
