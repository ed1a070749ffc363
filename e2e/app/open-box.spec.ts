import { createBox, createOwner, createSuggestion } from '../support/api';
import { getButton, getField, getText } from '../support/app';
import { getBodyField } from '../support/submitter';
import { expect, test } from '../support/test';

const ENTRY_LABEL = 'Or enter a link or code';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'I have a box link or code').click();
});

test('a typed slug opens its box, ignoring case and outer spaces', async ({ page }) => {
  const box = await createBox(await createOwner());
  await getField(page, ENTRY_LABEL).fill(` ${box.slug.toUpperCase()} `);

  await getButton(page, 'Open box').click();

  await expect(getBodyField(page)).toBeVisible();
});

test('a pasted message opens the box that it links to', async ({ page }) => {
  const box = await createBox(await createOwner());
  await page.evaluate((text) => navigator.clipboard.writeText(text), `Have your say: ${box.url}.`);
  await getButton(page, 'Paste').click();
  await expect(getField(page, ENTRY_LABEL)).not.toBeEmpty();

  await getButton(page, 'Open box').click();

  await expect(getBodyField(page)).toBeVisible();
});

test('a typed reply token opens its thread', async ({ page }) => {
  const suggestion = await createSuggestion(await createBox(await createOwner()));
  await getField(page, ENTRY_LABEL).fill(
    suggestion.replyToken.toLowerCase().replace(/.{5}/g, '$&-'),
  );

  await getButton(page, 'Open conversation').click();

  await expect(getText(page, suggestion.body)).toBeVisible();
});

test('an unknown slug shows the not-found state', async ({ page }) => {
  await getField(page, ENTRY_LABEL).fill('no-such-box');

  await getButton(page, 'Open box').click();

  await expect(getText(page, 'We can’t find that box')).toBeVisible();
});

test('twenty scan callbacks open one screen', async ({ page }) => {
  await getButton(page, 'Scan a QR code').click();
  const camera = page.getByRole('group', { name: 'Simulated camera' });

  await camera.getByRole('button', { name: /\?$/ }).first().click();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await getButton(page, 'Close').click();

  await expect(getButton(page, 'Scan a QR code')).toBeVisible();
});

test('a foreign QR code shows a message and is not opened', async ({ page, context }) => {
  await getButton(page, 'Scan a QR code').click();

  await getButton(page, 'A code that is not a box').click();

  await expect(page.getByRole('alert')).toContainText('isn’t a suggestion box');
  expect(context.pages()).toHaveLength(1);
});

test('a camera failure moves the focus to the code field', async ({ page }) => {
  await getButton(page, 'Scan a QR code').click();

  await getButton(page, 'Make the camera fail').click();

  await expect(getField(page, ENTRY_LABEL)).toBeFocused();
});
