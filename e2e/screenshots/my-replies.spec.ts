import {
  createBox,
  createOwner,
  createSuggestion,
  sendFollowUp,
  sendReply,
  sendRequest,
} from '../support/api';
import { getButton, getField, getText } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { blockServer, failRequests, stallRequests } from '../support/network';
import { EXTREMES } from '../support/sampleData';
import {
  getBodyField,
  openMyReplies,
  openNewBox,
  openThread,
  submitFollowUp,
  SUGGESTION_BODY,
} from '../support/submitter';
import { expect, test } from '../support/test';

test('empty list', async ({ page }) => {
  await openMyReplies(page);
  await expect(getText(page, 'Nothing here yet')).toBeVisible();
  await captureScreen(page, 'replies-empty');

  await getField(page, 'Have a reply code?').fill('7K2M9 XQ4TB');
  await getButton(page, 'Open conversation').click();
  await captureScreen(page, 'replies-invalid-code');
});

test('list and thread', async ({ page }) => {
  const { owner, box } = await openNewBox(page);
  await getBodyField(page).fill(
    'The workshops were great, but dinner had nothing for vegetarians.',
  );
  const unanswered = await createSuggestion(box, {
    body: 'Will salary bands be published this year?',
  });
  const answered = await createSuggestion(box, { body: SUGGESTION_BODY });
  await openThread(page, answered.replyToken);
  await openThread(page, unanswered.replyToken);
  await captureScreen(page, 'replies-thread-unanswered');

  await sendReply(
    owner,
    answered.id,
    'Agreed. We will try written updates for two weeks from Monday.',
  );
  await sendFollowUp(answered.replyToken, 'Thank you! Could the support team join too?');
  await sendReply(owner, answered.id, 'Yes, I will add them.');
  await sendRequest('PATCH', '/suggestions', {
    owner,
    body: { ids: [answered.id], resolutionStatus: 'planned' },
  });
  await getButton(page, 'Back').click();
  await expect(getText(page, 'New reply')).toBeVisible();
  await captureScreen(page, 'replies-list');

  await getText(page, 'New reply').click();
  await captureScreen(page, 'replies-thread');

  await getButton(page, 'More').click();
  await captureScreen(page, 'replies-thread-menu');

  await getButton(page, /^Withdraw suggestion/).click();
  await expect(getText(page, 'Withdraw this suggestion?')).toBeVisible();
  await captureScreen(page, 'replies-thread-withdraw');
});

test('connection problems', async ({ page }) => {
  const suggestion = await createSuggestion(await createBox(await createOwner()));
  await openThread(page, suggestion.replyToken);
  await blockServer(page);
  await submitFollowUp(page, 'Is there any news on this?');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await stallRequests(page, '/public/thread/messages');
  await submitFollowUp(page, 'It was 50 minutes today.');
  await captureScreen(page, 'replies-thread-unsent');

  await failRequests(page, '/public/thread');
  await openMyReplies(page);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'replies-list-error');

  await getText(page, suggestion.body).click();
  await expect(getText(page, 'We couldn’t load the replies')).toBeVisible();
  await captureScreen(page, 'replies-thread-error');
});

test('extreme and deleted thread', async ({ page }) => {
  const owner = await createOwner();
  const box = await createBox(owner, {
    question: EXTREMES.question,
    identityMode: 'optional_name',
  });
  const suggestion = await createSuggestion(box, {
    body: EXTREMES.body,
    displayName: EXTREMES.unbrokenWord,
  });
  await sendReply(owner, suggestion.id, EXTREMES.unbrokenWord);
  await sendFollowUp(suggestion.replyToken, EXTREMES.arabicText);
  await openThread(page, suggestion.replyToken);
  await captureScreen(page, 'replies-thread-extremes');

  await sendRequest('POST', '/suggestions/delete', { owner, body: { ids: [suggestion.id] } });
  await expect(getText(page, 'This suggestion was deleted')).toBeVisible();
  await captureScreen(page, 'replies-thread-deleted');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'replies-list-deleted');
});
