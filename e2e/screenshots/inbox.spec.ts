import {
  createBox,
  createOwner,
  createSuggestion,
  sendFollowUp,
  sendReply,
  sendRequest,
} from '../support/api';
import { getButton, getField, getText, pressDialogButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { getChip, getRow, getRows, openInbox, selectRows, writeReply } from '../support/inbox';
import { blockServer, failRequests, stallRequests } from '../support/network';
import { EXTREMES, SEEDED_OWNERS } from '../support/sampleData';
import { expect, test } from '../support/test';

test('list, filters and search', async ({ page }) => {
  await openInbox(page, SEEDED_OWNERS.pro);
  await expect(getRows(page).first()).toBeVisible();
  await captureScreen(page, 'inbox-list');

  await getButton(page, 'Box: All boxes').click();
  await captureScreen(page, 'inbox-box-menu');
  await page.getByRole('radio', { name: 'All boxes' }).click();

  await getButton(page, 'Filters').click();
  await getChip(page, '30 days').click();
  await expect(getButton(page, /^Show \d+/)).toBeVisible();
  await captureScreen(page, 'inbox-filters');
  await getButton(page, /^Show \d+/).click();

  await getButton(page, 'Search').click();
  await getField(page, 'Search suggestions').fill('meeting');
  await expect(
    getRows(page)
      .getByText(/^meeting$/i)
      .first(),
  ).toBeVisible();
  await captureScreen(page, 'inbox-search');

  await getField(page, 'Search suggestions').fill('trampoline');
  await expect(page.getByRole('heading', { name: 'No match' })).toBeVisible();
  await captureScreen(page, 'inbox-no-match');
});

test('multi-select and offline', async ({ page }) => {
  await openInbox(page, SEEDED_OWNERS.pro);
  await expect(getRows(page).nth(2)).toBeVisible();
  await selectRows(page, (await getRows(page).allTextContents()).slice(0, 3));
  await captureScreen(page, 'inbox-selection');

  await getButton(page, 'Delete').click();
  await captureScreen(page, 'inbox-delete-confirmation');
  await pressDialogButton(page, 'Cancel');

  await getButton(page, 'More').click();
  await captureScreen(page, 'inbox-selection-menu');
  await page.keyboard.press('Escape');

  await blockServer(page);
  await getButton(page, 'Hide').click();
  await expect(getText(page, /^Offline$/)).toBeVisible();
  await captureScreen(page, 'inbox-offline');
});

test('empty', async ({ page }) => {
  const owner = await createOwner();
  await createBox(owner);
  await openInbox(page, owner);
  await expect(getButton(page, 'Share your box')).toBeVisible();
  await captureScreen(page, 'inbox-empty');
});

test('only flagged suggestions', async ({ page }) => {
  const owner = await createOwner();
  await createSuggestion(await createBox(owner, { blockedWords: ['minutes'] }));
  await openInbox(page, owner);
  await expect(getButton(page, 'Review flagged')).toBeVisible();
  await captureScreen(page, 'inbox-only-flagged');
});

test('hidden thread', async ({ page }) => {
  const owner = await createOwner();
  const { id, body } = await createSuggestion(await createBox(owner));
  await sendRequest('PATCH', '/suggestions', { owner, body: { ids: [id], moderation: 'hidden' } });
  await openInbox(page, owner);
  await getButton(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Hidden' }).click();
  await pressDialogButton(page, 'Show 1 suggestion');
  await getRow(page, body).click();
  await expect(getText(page, 'Hidden from your inbox')).toBeVisible();
  await captureScreen(page, 'thread-hidden');

  await getButton(page, 'More').click();
  await captureScreen(page, 'thread-menu');
});

test('near the monthly limit', async ({ page }) => {
  await openInbox(page, SEEDED_OWNERS.free);
  await expect(getRows(page).first()).toBeVisible();
  await captureScreen(page, 'inbox-usage-warning');
});

test('loading', async ({ page }) => {
  await stallRequests(page, '/suggestions');
  await openInbox(page, SEEDED_OWNERS.pro);
  await captureScreen(page, 'inbox-loading');
});

test('error', async ({ page }) => {
  await failRequests(page, '/suggestions');
  await openInbox(page, SEEDED_OWNERS.pro);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'inbox-error');
});

test('thread', async ({ page }) => {
  const owner = await createOwner();
  const box = await createBox(owner, { categories: ['Meetings'] });
  const body =
    'Stand-up has grown to 40 minutes. Could we post updates in writing and meet only about blockers?';
  const { id, replyToken } = await createSuggestion(box, { body, category: 'Meetings' });
  await sendReply(
    owner,
    id,
    'Agreed. We will try written updates for two weeks from Monday. Tell me how it goes.',
  );
  await sendFollowUp(replyToken, 'Thank you! Could the support team join too?');
  await openInbox(page, owner);
  await getRow(page, 'Stand-up').click();
  await page.getByRole('radio', { name: 'Planned' }).click();
  await expect(getText(page, 'Thank you!')).toBeVisible();
  await captureScreen(page, 'thread-conversation');

  await page.route('**/messages', (route) =>
    route.fulfill({ status: 409, json: { code: 'conflict', message: 'Refused.' } }),
  );
  await writeReply(page, 'Yes, I will add them.');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'thread-failed-reply');

  await sendRequest('DELETE', '/public/thread', { headers: { 'X-Reply-Token': replyToken } });
  await expect(getText(page, 'This suggestion is gone')).toBeVisible();
  await captureScreen(page, 'thread-deleted');
});

test('extremes', async ({ page }) => {
  const owner = await createOwner('pro');
  await createBox(owner);
  const { question, categories, unbrokenWord, arabicText } = EXTREMES;
  const box = await createBox(owner, {
    question,
    categories,
    identityMode: 'optional_name',
    blockedWords: ['nobody'],
  });
  await createSuggestion(box, { body: EXTREMES.body, category: categories[0] });
  await createSuggestion(box, { body: arabicText });
  const { replyToken } = await createSuggestion(box, {
    body: unbrokenWord,
    displayName: unbrokenWord,
    category: categories[1],
  });
  await sendFollowUp(replyToken, arabicText);
  await openInbox(page, owner);
  await expect(getRows(page)).toHaveCount(2);
  await captureScreen(page, 'inbox-extremes');

  await getRow(page, unbrokenWord).click();
  await expect(getText(page, arabicText)).toBeVisible();
  await captureScreen(page, 'thread-extremes');

  await getButton(page, 'Back').click();
  await getChip(page, 'Flagged 1').click();
  await getRow(page, 'review process').click();
  await expect(getText(page, 'Flagged for “nobody”')).toBeVisible();
  await captureScreen(page, 'thread-flagged');
});
