import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import type { Box, BoxCreate, Plan } from '../../apps/mobile/src/api/generated/types.gen';
import { createBox, createOwner, createSuggestion, type Owner, sendRequest } from './api';
import { getButton, getField, getText, signIn } from './app';

export const PAST_TIMESTAMP = '2020-01-31T17:00:00Z';

export function generateSlug() {
  return `team-${randomUUID().slice(0, 8)}`;
}

export async function listBoxes(owner: Owner) {
  return (await sendRequest<{ items: Box[] }>('GET', '/boxes', { owner })).items;
}

export async function fillBox(box: Box, suggestionCount: number) {
  for (let index = 0; index < suggestionCount; index += 1) await createSuggestion(box);
}

export function getBoxCard(page: Page, { question }: { question: string }) {
  return page.getByRole('button', { name: question });
}

export function getQrCodeButton(page: Page) {
  return getButton(page, 'Show the QR code full screen');
}

/** Signs a new owner in and opens an empty editor. */
export async function openNewBoxEditor(page: Page, plan: Plan) {
  const owner = await createOwner(plan);
  await signIn(page, owner);
  await getButton(page, 'New box').click();
  await getButton(page, 'Write my own question').click();
  return owner;
}

/** Signs a new owner in and opens their only box. */
export async function openBoxDetail(
  page: Page,
  fields: Partial<BoxCreate> = {},
  plan: Plan = 'pro',
) {
  const owner = await createOwner(plan);
  const box = await createBox(owner, fields);
  await signIn(page, owner);
  await getBoxCard(page, box).click();
  return { owner, box };
}

export async function addListItems(page: Page, itemName: 'category' | 'domain', text: string) {
  await getButton(page, `Add a ${itemName}`).click();
  await getField(page, `New ${itemName}`).fill(text);
  await getField(page, `New ${itemName}`).press('Enter');
}

/** `localTime` has the form 2030-01-31T17:00. */
export async function pickExpiry(page: Page, localTime: string) {
  await getButton(page, /^Closes/).click();
  await page.getByLabel('Date and time').fill(localTime);
  await getButton(page, 'Confirm').click();
  // The page is inert, and drops typed text, until the picker has closed.
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Returns a PNG of a dark diamond on a transparent background. */
function createLogoImage(size = 256) {
  const image = new PNG({ width: size, height: size });
  for (let index = 0; index < size * size; index += 1) {
    const distance = Math.abs((index % size) - size / 2) + Math.abs(index / size - size / 2);
    if (distance < size / 2.5) image.data.set([20, 50, 140, 255], index * 4);
  }
  return PNG.sync.write(image);
}

export async function pickLogo(page: Page, buffer = createLogoImage()) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^(Add a|Change) logo$/).click();
  await (await fileChooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}

/** Presses a button that shares a file, and returns the file's download. */
export async function shareFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return download;
}

export async function setOffline(page: Page, isOffline: boolean) {
  await page.context().setOffline(isOffline);
  await expect(getText(page, /^Offline$/)).toBeVisible({ visible: isOffline });
}
