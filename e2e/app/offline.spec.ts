import type { Page } from '@playwright/test';

import { createBox, createOwner, createSuggestion, sendReply, sendRequest } from '../support/api';
import { getButton, getTab, getText, pressDialogButton, signIn } from '../support/app';
import { getRow, getRows, openInbox, selectRows, writeReply } from '../support/inbox';
import { blockServer } from '../support/network';
import { expect, test } from '../support/test';

async function openCachedThread(page: Page) {
  const owner = await createOwner();
  const box = await createBox(owner);
  await createSuggestion(box, { body: 'A duplicate to delete.' });
  const suggestion = await createSuggestion(box, { body: 'We need more bike racks.' });
  await sendReply(owner, suggestion.id, 'How many?');
  await openInbox(page, owner);
  await getRow(page, 'bike racks').click();
  await expect(getText(page, 'How many?')).toBeVisible();
  return { owner, box, suggestion };
}

test('a cold start without the server shows the cached boxes, inbox and thread', async ({
  page,
}) => {
  const { box } = await openCachedThread(page);
  await blockServer(page);

  await page.reload();

  await expect(getText(page, /^Offline$/)).toBeVisible();
  await expect(getText(page, box.question)).toBeVisible();
  await getTab(page, 'Inbox').click();
  await getRow(page, 'bike racks').click();
  await expect(getText(page, 'How many?')).toBeVisible();
});

test('offline writes apply exactly once after a restart and a reconnect', async ({ page }) => {
  const { owner, suggestion } = await openCachedThread(page);
  const unblockServer = await blockServer(page);
  await getButton(page, 'Star').click();
  await writeReply(page, 'Ten are on order.');
  await getButton(page, 'Back').click();
  await selectRows(page, ['duplicate']);
  await getButton(page, 'Delete').click();
  await pressDialogButton(page, 'Delete');
  await expect(getRows(page)).toHaveCount(1);
  await page.reload();
  await expect(getText(page, 'changes will send when you reconnect')).toBeVisible();

  await unblockServer();

  await expect
    .poll(() => sendRequest('GET', '/suggestions/count', { owner }))
    .toEqual({ count: 1 });
  expect(await sendRequest('GET', `/suggestions/${suggestion.id}`, { owner })).toMatchObject({
    starred: true,
    messages: [{ body: 'How many?' }, { body: 'Ten are on order.' }],
  });
});

test('signing out warns about unsent changes', async ({ page }) => {
  await openCachedThread(page);
  await blockServer(page);
  await getButton(page, 'Star').click();
  await getButton(page, 'Back').click();
  await getTab(page, 'Settings').click();

  await getButton(page, 'Sign out').click();

  await expect(page.getByRole('dialog')).toContainText(/You will lose \d unsent change/);
});

test('a second owner on the same phone finds nothing stored of the first', async ({ page }) => {
  await openCachedThread(page);
  await getButton(page, 'Back').click();
  await getTab(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await pressDialogButton(page, 'Sign out');
  await expect(getButton(page, 'Continue with email')).toBeVisible();

  await signIn(page, await createOwner());

  await expect(getText(page, 'Create your first box')).toBeVisible();
  expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toContain(
    'bike racks',
  );
});
