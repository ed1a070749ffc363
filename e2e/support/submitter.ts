import { expect, type Page } from '@playwright/test';

import type { Box, BoxCreate, Suggestion } from '../../apps/mobile/src/api/generated/types.gen';
import { createBox, createOwner, findInMail, type Owner, sendRequest } from './api';
import { getButton, getField, getText } from './app';

export const SUGGESTION_BODY =
  'Stand-up has grown to 40 minutes. Could we post updates in writing and meet only about blockers?';
export const CLOSED_MESSAGE = 'This box is not accepting suggestions';

/** Launches the app with the box's link. */
export async function openBoxLink(page: Page, { slug }: Pick<Box, 'slug'>) {
  await page.goto(`/b/${slug}`);
}

export async function openNewBox(page: Page, fields: Partial<BoxCreate> = {}) {
  const owner = await createOwner('pro');
  const box = await createBox(owner, fields);
  await openBoxLink(page, box);
  return { owner, box };
}

export async function openMyReplies(page: Page) {
  await page.goto('/replies');
}

/** Opens a thread by typing its reply token into My replies. */
export async function openThread(page: Page, replyToken: string) {
  await openMyReplies(page);
  await getField(page, 'Have a reply code?').fill(replyToken);
  await getButton(page, 'Open conversation').click();
  await expect(getButton(page, 'More')).toBeVisible();
}

export function getBodyField(page: Page) {
  return getField(page, 'Your suggestion');
}

export function getFollowUpField(page: Page) {
  return getField(page, 'Follow up anonymously');
}

export function getReplyCode(page: Page) {
  return getText(page, /^([0-9A-Z]{5} ){4}[0-9A-Z]{6}$/);
}

export async function pressSend(page: Page) {
  await getButton(page, 'Send anonymously').click();
}

export async function submitSuggestion(page: Page, body = SUGGESTION_BODY) {
  await getBodyField(page).fill(body);
  await pressSend(page);
}

/** Submits a suggestion that the server stores, but whose response never arrives. */
export async function submitWithLostResponse(page: Page) {
  await page.route(
    '**/public/boxes/*/suggestions',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await submitSuggestion(page);
  await expect(page.getByRole('alert')).toContainText('We can’t connect');
}

export async function submitFollowUp(page: Page, body: string) {
  await getFollowUpField(page).fill(body);
  await getButton(page, 'Send').click();
}

export async function submitPassword(page: Page, password: string) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await Promise.all([page.waitForResponse('**/password'), getButton(page, 'Continue').click()]);
}

export async function submitWrongPasswords(page: Page, attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) {
    await submitPassword(page, `incorrect-${index}`);
  }
}

export async function submitEmail(page: Page, email: string) {
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send me a code').click();
}

export async function submitEmailCode(page: Page, code: string) {
  await Promise.all([
    page.waitForResponse('**/email-codes/verify'),
    getField(page, '6-digit code').fill(code),
  ]);
}

export function findEmailCode(email: string) {
  return findInMail(email, /\b\d{6}\b/);
}

export async function submitWrongEmailCode(page: Page, email: string) {
  await submitEmailCode(page, (await findEmailCode(email)) === '000000' ? '111111' : '000000');
  await expect(getField(page, '6-digit code')).toBeEmpty();
}

export async function listSuggestions(owner: Owner) {
  return (await sendRequest<{ items: Suggestion[] }>('GET', '/suggestions', { owner })).items;
}
