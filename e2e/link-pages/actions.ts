import type { Page } from '@playwright/test';

import type { Suggestion } from '../../apps/mobile/src/api/generated/types.gen';
import { findInMail, type Owner, sendRequest } from '../support/api';
import { getButton, getField } from '../support/app';

export const BODY = 'Stand-up has grown to 40 minutes.';
export const PASSWORD = 'lighthouse';

/** Presses a submit button and waits for the next page. */
export async function submitForm(page: Page, buttonName: string | RegExp) {
  await Promise.all([page.waitForEvent('load'), getButton(page, buttonName).click()]);
}

export async function submitPassword(page: Page, password: string) {
  await page.getByLabel('Password').fill(password);
  await submitForm(page, 'Continue');
}

export async function submitEmail(page: Page, email: string) {
  await getField(page, 'Email').fill(email);
  await submitForm(page, 'Send me a code');
}

export async function submitEmailCode(page: Page, email: string) {
  await getField(page, '6-digit code').fill(await findInMail(email, /\d{6}/));
  await submitForm(page, 'Continue');
}

export async function submitSuggestion(page: Page, body = BODY) {
  await getField(page, 'Your suggestion').fill(body);
  await submitForm(page, /^Send/);
}

export function getReplyCode(page: Page) {
  return page.locator('#reply-code').innerText();
}

export async function openThread(page: Page, replyCode: string) {
  await page.goto('/replies');
  await getField(page, 'Reply code').fill(replyCode);
  await submitForm(page, 'Open conversation');
}

export async function submitFollowUp(page: Page, body: string) {
  await getField(page, 'Your follow-up').fill(body);
  await submitForm(page, 'Send follow-up');
}

export async function listSuggestions(owner: Owner) {
  const { items } = await sendRequest<{ items: Suggestion[] }>('GET', '/suggestions', { owner });
  return items;
}
