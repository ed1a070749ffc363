import { createOwner } from '../support/api';
import { getButton, getField, getText, openTab } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { SEEDED_OWNERS } from '../support/sampleData';
import { expect, test } from '../support/test';

test('settings and account', async ({ page }) => {
  await openTab(page, SEEDED_OWNERS.pro, 'Settings');
  await captureScreen(page, 'settings-top');

  await getButton(page, /^Account: /).click();
  await captureScreen(page, 'settings-account');
  await getButton(page, 'Back').click();

  await getButton(page, /^API keys/).click();
  await captureScreen(page, 'settings-api-keys-locked');
  await getButton(page, 'Back').click();

  await getButton(page, 'Delete account and data').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-bottom');

  await getButton(page, /^Appearance/).click();
  await captureScreen(page, 'settings-appearance');
  await page.keyboard.press('Escape');

  await getButton(page, 'Delete account and data').click();
  await captureScreen(page, 'settings-delete-account');
});

test('plans on Free', async ({ page }) => {
  await openTab(page, SEEDED_OWNERS.free, 'Settings');
  await getButton(page, /^Plan/).click();
  await captureScreen(page, 'settings-plans');

  await page.route('**/dev/plan', (route) => route.abort());
  await getButton(page, 'Upgrade to Pro').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'settings-plans-refused');
});

test('downgrade', async ({ page }) => {
  await openTab(page, SEEDED_OWNERS.pro, 'Settings');
  await getButton(page, /^Plan/).click();
  await page.getByRole('radio', { name: /^Free/ }).click();
  await getButton(page, 'Downgrade to Free').click();
  await captureScreen(page, 'settings-plans-downgrade');
});

test('API keys', async ({ page }) => {
  await openTab(page, await createOwner('enterprise'), 'Settings');
  await getButton(page, 'API keys').click();
  await expect(getText(page, 'No keys yet')).toBeVisible();
  await captureScreen(page, 'settings-api-keys-empty');

  await getButton(page, 'Create a key').click();
  await getField(page, 'Key name').fill('People dashboard');
  await captureScreen(page, 'settings-api-key-form');

  await getButton(page, 'Create key').click();
  await expect(getButton(page, 'Copy key')).toBeVisible();
  await captureScreen(page, 'settings-api-key-created');

  await getButton(page, 'Copy key').click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Revoke People dashboard')).toBeVisible();
  await captureScreen(page, 'settings-api-keys');
});
