import {
  createBox,
  createOwner,
  createSuggestion,
  sendFollowUp,
  sendRequest,
} from '../support/api';
import { getButton, getField, getTab, getText, pressDialogButton } from '../support/app';
import { getChip, getRow, getRows, openInbox, writeReply } from '../support/inbox';
import { expect, test } from '../support/test';

let replyToken: string;

function requestPublicThread(method: 'GET' | 'DELETE') {
  return sendRequest(method, '/public/thread', { headers: { 'X-Reply-Token': replyToken } });
}

test.beforeEach(async ({ page }) => {
  const owner = await createOwner();
  const box = await createBox(owner, { identityMode: 'optional_name' });
  await createSuggestion(box, { body: 'The older suggestion.' });
  ({ replyToken } = await createSuggestion(box, {
    body: 'The newer suggestion.',
    displayName: 'Priya',
  }));
  await openInbox(page, owner);
  await getRow(page, 'newer').click();
  await expect(getText(page, 'No replies yet')).toBeVisible();
});

test('the byline shows the optional name and only the hour', async ({ page }) => {
  await expect(getText(page, /^Priya · \w+, around \d+ [AP]M$/)).toBeVisible();
});

test('opening a thread marks it read', async ({ page }) => {
  await getButton(page, 'Back').click();

  await expect(getChip(page, 'Unread 1')).toBeVisible();
});

test('Mark unread returns to the inbox with the row unread', async ({ page }) => {
  await getButton(page, 'More').click();

  await pressDialogButton(page, 'Mark unread');

  await expect(getChip(page, 'Unread 2')).toBeVisible();
});

test('Delete returns to the inbox without the row', async ({ page }) => {
  await getButton(page, 'More').click();
  await pressDialogButton(page, 'Delete');

  await pressDialogButton(page, 'Delete');

  await expect(getRows(page)).toHaveText([/older/]);
});

test('Next opens the following row of the list', async ({ page }) => {
  await getButton(page, 'Next').click();

  await expect(getText(page, 'The older suggestion.')).toBeVisible();
});

test('a status change reaches the submitter', async ({ page }) => {
  await page.getByRole('radio', { name: 'Planned' }).click();

  await expect
    .poll(() => requestPublicThread('GET'))
    .toMatchObject({ resolutionStatus: 'planned' });
});

test('an unsent draft survives a restart', async ({ page }) => {
  await getField(page, 'Write a reply').fill('Half a thought');

  await page.reload();
  await getTab(page, 'Inbox').click();
  await getRow(page, 'newer').click();

  await expect(getField(page, 'Write a reply')).toHaveValue('Half a thought');
});

test('Retry delivers a reply that the server refused', async ({ page }) => {
  await page.route(
    '**/messages',
    (route) => route.fulfill({ status: 409, json: { code: 'conflict', message: 'Refused.' } }),
    { times: 1 },
  );
  await writeReply(page, 'We are on it.');

  await getButton(page, 'Retry').click();

  await expect
    .poll(() => requestPublicThread('GET'))
    .toMatchObject({ messages: [{ body: 'We are on it.' }] });
});

test('a follow-up appears without a refresh', async ({ page }) => {
  await sendFollowUp(replyToken, 'One more thing.');

  await expect(getText(page, 'One more thing.')).toBeVisible();
});

test('a withdrawn suggestion says that it is gone', async ({ page }) => {
  await requestPublicThread('DELETE');

  await expect(getText(page, 'This suggestion is gone')).toBeVisible();
});
