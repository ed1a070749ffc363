import { expect, type Page } from '@playwright/test';

import { createSignInToken } from './api';

type TabName = 'Boxes' | 'Inbox' | 'Analytics' | 'Settings';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Ignores the screens below the top of the stack and the unfocused tabs, which stay mounted. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export function getTab(page: Page, name: TabName) {
  return page.getByRole('tab', { name });
}

/** Presses a button in the open dialog or sheet, and waits until that has closed. */
export async function pressDialogButton(page: Page, name: string) {
  const button = page.getByRole('dialog').getByRole('button', { name, exact: true });
  const buttonElement = await button.elementHandle();
  await button.click();
  await buttonElement?.waitForElementState('hidden');
}

/** Launches the app with a sign-in link for `email`. */
export async function signIn(page: Page, { email }: { email: string }) {
  await page.goto(`/sign-in#token=${await createSignInToken(email)}`);
  await expect(getTab(page, 'Boxes')).toBeVisible();
}

export async function openTab(page: Page, owner: { email: string }, name: TabName) {
  await signIn(page, owner);
  await getTab(page, name).click();
}
