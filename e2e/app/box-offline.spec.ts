import { createBox, createOwner, type Owner } from '../support/api';
import { getButton, getField, getText } from '../support/app';
import {
  generateSlug,
  getBoxCard,
  getQrCodeButton,
  listBoxes,
  openNewBoxEditor,
  setOffline,
} from '../support/boxes';
import { expect, test } from '../support/test';

const QUESTION = 'What would make Mondays better?';

let owner: Owner;

test.beforeEach(async ({ page }) => {
  owner = await openNewBoxEditor(page, 'pro');
  await getField(page, 'Question').fill(QUESTION);
  await setOffline(page, true);
});

test('a box published offline gets its link on reconnect', async ({ page }) => {
  await getButton(page, 'Publish').click();
  await expect(getText(page, 'Its link and QR code come when you reconnect.')).toBeVisible();

  await setOffline(page, false);

  await expect(getQrCodeButton(page)).toBeVisible();
  expect(await listBoxes(owner)).toMatchObject([{ question: QUESTION, status: 'active' }]);
});

test('a password needs a connection and is never stored on the device', async ({ page }) => {
  await page.getByRole('switch', { name: 'Password' }).check();
  await page.getByLabel('Box password').fill('open sesame');

  await getButton(page, 'Publish').click();

  await expect(getText(page, 'Setting a password needs a connection')).toBeInViewport();
  expect(JSON.stringify(await page.context().storageState())).not.toContain('open sesame');
});

test('a queued box that the server rejects can be corrected and published', async ({ page }) => {
  const otherBox = await createBox(await createOwner());
  await getField(page, 'Custom link').fill(otherBox.slug);
  await getButton(page, 'Publish').click();
  await getButton(page, 'Back').click();
  await setOffline(page, false);

  await getButton(page, 'Review').click();
  await getField(page, 'Custom link').fill(generateSlug());
  await getButton(page, 'Publish').click();
  await getButton(page, 'Back').click();

  await expect(getBoxCard(page, { question: QUESTION })).toBeVisible();
  await expect(getButton(page, 'Review')).toBeHidden();
  expect(await listBoxes(owner)).toMatchObject([{ question: QUESTION, status: 'active' }]);
});

test('the open detail screen of a rejected box offers its input for review', async ({ page }) => {
  const otherBox = await createBox(await createOwner());
  await getField(page, 'Custom link').fill(otherBox.slug);
  await getButton(page, 'Publish').click();
  await setOffline(page, false);

  await getButton(page, 'Review').click();

  await expect(getField(page, 'Custom link')).toBeInViewport();
  await expect(getField(page, 'Question')).toHaveValue(QUESTION);
});
