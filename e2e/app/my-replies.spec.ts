import type { Page } from '@playwright/test';

import type { SuggestionThread } from '../../apps/mobile/src/api/generated/types.gen';
import {
  createBox,
  createOwner,
  createSuggestion,
  generateReplyToken,
  sendReply,
  sendRequest,
} from '../support/api';
import { getButton, getField, getText, pressDialogButton } from '../support/app';
import { blockServer } from '../support/network';
import {
  getFollowUpField,
  listSuggestions,
  openMyReplies,
  openThread,
  submitFollowUp,
} from '../support/submitter';
import { expect, test } from '../support/test';

const REPLY_BODY = 'Agreed. We will try written updates.';
const FOLLOW_UP_BODY = 'Could the support team join too?';

async function openNewThread(page: Page) {
  const owner = await createOwner();
  const suggestion = await createSuggestion(await createBox(owner));
  await openThread(page, suggestion.replyToken);

  async function listOwnerMessages() {
    const path = `/suggestions/${suggestion.id}`;
    return (await sendRequest<SuggestionThread>('GET', path, { owner })).messages;
  }

  return { owner, suggestion, listOwnerMessages };
}

test('a stored code shows New reply until its thread is opened', async ({ page }) => {
  const { owner, suggestion } = await openNewThread(page);
  await page.goto('/');
  await sendReply(owner, suggestion.id, REPLY_BODY);

  await getButton(page, 'My replies').click();
  await getText(page, 'New reply').click();
  await expect(getText(page, REPLY_BODY)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getText(page, '1 reply')).toBeVisible();
  await expect(getText(page, 'New reply')).toBeHidden();
});

test('a reply and a status change appear in an open thread with no refresh', async ({ page }) => {
  const { owner, suggestion } = await openNewThread(page);

  await sendReply(owner, suggestion.id, REPLY_BODY);
  await expect(getText(page, REPLY_BODY)).toBeVisible();
  await sendRequest('PATCH', '/suggestions', {
    owner,
    body: { ids: [suggestion.id], resolutionStatus: 'planned' },
  });

  await expect(getText(page, 'Planned')).toBeVisible();
});

test('a follow-up reaches the owner’s thread', async ({ page }) => {
  const { listOwnerMessages } = await openNewThread(page);

  await submitFollowUp(page, FOLLOW_UP_BODY);

  await expect(getText(page, /You · around/)).toBeVisible();
  expect(await listOwnerMessages()).toMatchObject([{ author: 'submitter', body: FOLLOW_UP_BODY }]);
});

test('a failed follow-up persists across a restart and is sent once by Retry', async ({ page }) => {
  const { suggestion, listOwnerMessages } = await openNewThread(page);
  const unblockServer = await blockServer(page);
  await submitFollowUp(page, FOLLOW_UP_BODY);
  await expect(page.getByRole('alert')).toContainText('Not sent');
  await unblockServer();

  await openThread(page, suggestion.replyToken);
  await getButton(page, 'Retry').click();

  await expect(getText(page, /You · around/)).toBeVisible();
  expect(await listOwnerMessages()).toMatchObject([{ body: FOLLOW_UP_BODY }]);
});

test('a follow-up draft persists across a restart', async ({ page }) => {
  const { suggestion } = await openNewThread(page);
  await getFollowUpField(page).fill(FOLLOW_UP_BODY);

  await openThread(page, suggestion.replyToken);

  await expect(getFollowUpField(page)).toHaveValue(FOLLOW_UP_BODY);
});

test('Withdraw deletes the suggestion for both sides', async ({ page }) => {
  const { owner } = await openNewThread(page);

  await getButton(page, 'More').click();
  await getButton(page, /^Withdraw suggestion/).click();
  await pressDialogButton(page, 'Withdraw');

  await expect(getText(page, 'Nothing here yet')).toBeVisible();
  expect(await listSuggestions(owner)).toEqual([]);
});

test('Forget removes the code from the phone and keeps the suggestion', async ({ page }) => {
  const { owner } = await openNewThread(page);

  await getButton(page, 'More').click();
  await getButton(page, /^Forget on this phone/).click();
  await pressDialogButton(page, 'Forget');

  await expect(getText(page, 'Nothing here yet')).toBeVisible();
  expect(await listSuggestions(owner)).toHaveLength(1);
});

test('an open thread says so when the owner deletes it', async ({ page }) => {
  const { owner, suggestion } = await openNewThread(page);

  await sendRequest('POST', '/suggestions/delete', { owner, body: { ids: [suggestion.id] } });

  await expect(getText(page, 'This suggestion was deleted')).toBeVisible();
});

test('stored codes are listed while the server is unreachable', async ({ page }) => {
  const { suggestion } = await openNewThread(page);
  await blockServer(page);

  await openMyReplies(page);

  await expect(page.getByRole('status')).toContainText('Offline');
  await expect(getText(page, suggestion.body)).toBeVisible();
});

test('an unknown reply token shows a field error and is not stored', async ({ page }) => {
  await openMyReplies(page);
  await getField(page, 'Have a reply code?').fill(generateReplyToken());

  await getButton(page, 'Open conversation').click();

  await expect(page.getByRole('alert')).toContainText('No suggestion has that reply code');
  await expect(getText(page, 'Nothing here yet')).toBeVisible();
});
