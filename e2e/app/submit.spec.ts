import type { Request } from '@playwright/test';

import type { Box } from '../../apps/mobile/src/api/generated/types.gen';
import { createBox, createOwner, sendRequest } from '../support/api';
import { getButton, getField, getText, pressDialogButton, signIn } from '../support/app';
import { fillBox } from '../support/boxes';
import {
  CLOSED_MESSAGE,
  getBodyField,
  getReplyCode,
  listSuggestions,
  openBoxLink,
  openMyReplies,
  openNewBox,
  pressSend,
  submitFollowUp,
  submitSuggestion,
  SUGGESTION_BODY,
} from '../support/submitter';
import { expect, test } from '../support/test';

const FREE_MONTHLY_SUBMISSIONS = 50;

test('20 characters sent with no account give a reply code and one unread item', async ({
  page,
}) => {
  const { owner } = await openNewBox(page);

  await submitSuggestion(page, 'More plants, please.');

  await expect(getReplyCode(page)).toBeVisible();
  expect(await listSuggestions(owner)).toMatchObject([
    { body: 'More plants, please.', read: false },
  ]);
});

test('the category and the optional name reach the owner', async ({ page }) => {
  const { owner } = await openNewBox(page, {
    categories: ['Tools'],
    identityMode: 'optional_name',
  });
  await page.getByRole('checkbox', { name: 'Tools' }).click();
  await getBodyField(page).fill(SUGGESTION_BODY);
  await getField(page, 'Your name').fill(' Sam ');

  await getButton(page, 'Send with my name').click();

  await expect(getReplyCode(page)).toBeVisible();
  expect(await listSuggestions(owner)).toMatchObject([{ category: 'Tools', displayName: 'Sam' }]);
});

test('a phone number in the text shows a note that does not block sending', async ({ page }) => {
  await openNewBox(page);
  await getBodyField(page).fill('Call me about this on 07700 900123.');
  await expect(getText(page, 'seems to include a phone number')).toBeVisible();

  await pressSend(page);

  await expect(getReplyCode(page)).toBeVisible();
});

test('a channel link counts one open', async ({ page }) => {
  const owner = await createOwner();
  const box = await createBox(owner);

  await page.goto(`/b/${box.slug}?c=${box.channels[0].token}`);

  await expect(getBodyField(page)).toBeVisible();
  const { channels } = await sendRequest<Box>('GET', `/boxes/${box.id}`, { owner });
  expect(channels[0].openCount).toBe(1);
});

test('an expired box shows the closed message and not its question', async ({ page }) => {
  const { box } = await openNewBox(page, { expiresAt: '2020-01-01T00:00:00Z' });

  await expect(getText(page, CLOSED_MESSAGE)).toBeVisible();
  await expect(getText(page, box.question)).toBeHidden();
});

test('the 51st suggestion of the month on the Free plan is refused', async ({ page }) => {
  const box = await createBox(await createOwner('free'));
  await openBoxLink(page, box);
  await getBodyField(page).fill(SUGGESTION_BODY);
  await fillBox(box, FREE_MONTHLY_SUBMISSIONS);

  await pressSend(page);

  await expect(getText(page, CLOSED_MESSAGE)).toBeVisible();
});

test('Copy code puts the reply code on the clipboard', async ({ page }) => {
  await openNewBox(page);
  await submitSuggestion(page);

  await getButton(page, 'Copy code').click();

  await expect(getReplyCode(page)).toHaveText(
    await page.evaluate(() => navigator.clipboard.readText()),
  );
});

test('Forget on the reply code screen leaves nothing in storage', async ({ page }) => {
  await openNewBox(page);
  await submitSuggestion(page);

  await getButton(page, 'Forget on this phone').click();
  await pressDialogButton(page, 'Forget');

  await expect(getButton(page, 'Continue with email')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('unsaid.submitter');
});

test('a signed-in owner submits and follows up without the session token', async ({ page }) => {
  await signIn(page, await createOwner());
  const publicRequests: Request[] = [];
  const framesBySocket: string[] = [];
  page.on('request', (request) => {
    if (request.url().includes('/public/')) publicRequests.push(request);
  });
  page.on('websocket', (socket) => {
    const index = framesBySocket.push('') - 1;
    socket.on('framesent', ({ payload }) => (framesBySocket[index] += payload));
  });
  const getThreadFrames = () => framesBySocket.find((frames) => frames.includes('thread:join'));

  await openNewBox(page);
  await submitSuggestion(page);
  await expect(getReplyCode(page)).toBeVisible();
  await openMyReplies(page);
  await getText(page, SUGGESTION_BODY).click();
  await submitFollowUp(page, 'Any news?');

  await expect(getText(page, /You · around/)).toBeVisible();
  await expect.poll(getThreadFrames).toBeDefined();
  expect(getThreadFrames()).not.toContain('sessionToken');
  const headerNames = publicRequests.flatMap((request) => Object.keys(request.headers()));
  expect(headerNames).toEqual(expect.arrayContaining(['x-connection-id', 'x-reply-token']));
  expect(headerNames).not.toContain('authorization');
});
