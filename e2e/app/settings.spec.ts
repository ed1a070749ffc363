import { createBox, createOwner, createSuggestion, sendRequest } from '../support/api';
import {
  getButton,
  getField,
  getTab,
  getText,
  openTab,
  pressDialogButton,
  signIn,
} from '../support/app';
import { expect, test } from '../support/test';

test('signing in after account deletion shows an empty app', async ({ page }) => {
  const owner = await createOwner('pro');
  await createSuggestion(await createBox(owner));
  await openTab(page, owner, 'Settings');
  await getButton(page, 'Delete account and data').click();
  await getButton(page, 'Delete my account').click();
  await pressDialogButton(page, 'Delete everything');
  await expect(getButton(page, 'Continue with email')).toBeVisible();

  await signIn(page, owner);

  await expect(getText(page, 'Create your first box')).toBeVisible();
  await getTab(page, 'Inbox').click();
  await expect(getText(page, 'No suggestions yet — share your box')).toBeVisible();
});

test('a new display name reaches the server', async ({ page }) => {
  const owner = await createOwner();
  await openTab(page, owner, 'Settings');
  await getButton(page, /^Account: /).click();
  await getField(page, 'Name').fill(' People team ');

  await getButton(page, 'Save changes').click();

  await expect
    .poll(() => sendRequest('GET', '/account', { owner }))
    .toMatchObject({ displayName: 'People team' });
});

test('turning the daily summary off reaches the server', async ({ page }) => {
  const owner = await createOwner();
  await openTab(page, owner, 'Settings');

  await page.getByRole('switch', { name: 'Daily email summary' }).click();

  await expect
    .poll(() => sendRequest('GET', '/account', { owner }))
    .toMatchObject({ dailySummaryEnabled: false });
});

test('the appearance preference survives a restart', async ({ page }) => {
  await openTab(page, await createOwner(), 'Settings');
  await getButton(page, 'Appearance System').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(getButton(page, 'Appearance Dark')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Boxes' })).toHaveCSS(
    'color',
    'rgb(244, 238, 223)',
  );
});

test('the support email names the plan', async ({ page }) => {
  await openTab(page, await createOwner('pro'), 'Settings');

  await getButton(page, /^Contact support/).click();

  await expect(page.getByRole('dialog', { name: 'New email' })).toContainText('Pro plan');
});
