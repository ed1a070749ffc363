import { sendRequest } from '../support/api';
import { getButton, getField, getText, pressDialogButton } from '../support/app';
import {
  CLOSED_MESSAGE,
  getBodyField,
  getFollowUpField,
  getReplyCode,
  listSuggestions,
  openBoxLink,
  openMyReplies,
  openNewBox,
  pressSend,
  submitPassword,
  submitSuggestion,
  submitWithLostResponse,
  SUGGESTION_BODY,
} from '../support/submitter';
import { expect, test } from '../support/test';

const SUBMISSIONS_PER_CONNECTION = 5;

test.describe('the draft is kept after', () => {
  test('being offline', async ({ page, context }) => {
    const { owner } = await openNewBox(page);
    await getBodyField(page).fill(SUGGESTION_BODY);
    await context.setOffline(true);
    await pressSend(page);
    await expect(page.getByRole('alert')).toContainText('We can’t connect');

    await context.setOffline(false);
    await pressSend(page);

    await expect(getReplyCode(page)).toBeVisible();
    expect(await listSuggestions(owner)).toMatchObject([{ body: SUGGESTION_BODY }]);
  });

  test('a restart, and My replies leads back to it', async ({ page }) => {
    await openNewBox(page, { categories: ['Tools'] });
    await page.getByRole('checkbox', { name: 'Tools' }).click();
    await getBodyField(page).fill(SUGGESTION_BODY);

    await openMyReplies(page);
    await getText(page, 'Not sent yet').click();

    await expect(getBodyField(page)).toHaveValue(SUGGESTION_BODY);
    await expect(page.getByRole('checkbox', { name: 'Tools' })).toBeChecked();
  });

  test('an access token that is no longer valid', async ({ page }) => {
    const { owner, box } = await openNewBox(page, { password: 'lighthouse' });
    await submitPassword(page, 'lighthouse');
    await sendRequest('PATCH', `/boxes/${box.id}`, { owner, body: { password: 'harbour' } });

    await submitSuggestion(page);
    await expect(getText(page, 'Your draft is safe')).toBeVisible();
    await submitPassword(page, 'harbour');

    await expect(getBodyField(page)).toHaveValue(SUGGESTION_BODY);
  });

  test('a box that has just closed', async ({ page }) => {
    const { owner, box } = await openNewBox(page);
    await getBodyField(page).fill(SUGGESTION_BODY);
    await sendRequest('PATCH', `/boxes/${box.id}`, { owner, body: { status: 'inactive' } });

    await pressSend(page);

    await expect(getText(page, CLOSED_MESSAGE)).toBeVisible();
    await expect(getText(page, SUGGESTION_BODY)).toBeVisible();
  });

  test('the removal of its category', async ({ page }) => {
    const { owner, box } = await openNewBox(page, { categories: ['Tools'] });
    await page.getByRole('checkbox', { name: 'Tools' }).click();
    await sendRequest('PATCH', `/boxes/${box.id}`, { owner, body: { categories: [] } });
    await submitSuggestion(page);
    await expect(page.getByRole('alert')).toContainText('This box has just changed');

    await pressSend(page);

    await expect(getReplyCode(page)).toBeVisible();
  });

  test('a 429 response', async ({ page }) => {
    const { box } = await openNewBox(page);
    for (let index = 0; index < SUBMISSIONS_PER_CONNECTION; index += 1) {
      await submitSuggestion(page);
      await getButton(page, 'Done').click();
      await getButton(page, 'I have a box link or code').click();
      await getField(page, 'Or enter a link or code').fill(box.slug);
      await getButton(page, 'Open box').click();
    }

    await submitSuggestion(page);

    await expect(page.getByRole('alert')).toHaveText('Try again later');
    await expect(getBodyField(page)).toHaveValue(SUGGESTION_BODY);
  });
});

test.describe('after a lost response', () => {
  test('sending again gives the reply code and no duplicate', async ({ page }) => {
    const { owner } = await openNewBox(page);
    await submitWithLostResponse(page);

    await pressSend(page);

    await expect(getReplyCode(page)).toBeVisible();
    expect(await listSuggestions(owner)).toHaveLength(1);
  });

  test('a restart recovers the reply code, even though the box is now full', async ({ page }) => {
    const { box } = await openNewBox(page, { maxSubmissions: 1 });
    await submitWithLostResponse(page);

    await openBoxLink(page, box);

    await expect(getReplyCode(page)).toBeVisible();
  });

  test('edited text gives the reply code and is offered as a follow-up', async ({ page }) => {
    await openNewBox(page);
    await submitWithLostResponse(page);

    await submitSuggestion(page, 'Stand-up now takes a full hour.');
    await expect(getReplyCode(page)).toBeVisible();
    await getButton(page, 'Review').click();

    await expect(getText(page, SUGGESTION_BODY)).toBeVisible();
    await expect(getFollowUpField(page)).toHaveValue('Stand-up now takes a full hour.');
  });
});

test('Discard draft clears the form after a confirmation', async ({ page }) => {
  await openNewBox(page);
  await getBodyField(page).fill(SUGGESTION_BODY);

  await getButton(page, 'Discard draft').click();
  await pressDialogButton(page, 'Discard');

  await expect(getBodyField(page)).toBeEmpty();
});
