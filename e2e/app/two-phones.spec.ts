import { createBox, createOwner } from '../support/api';
import { getButton, getTab, getText } from '../support/app';
import { getRow, getRows, openInbox, writeReply } from '../support/inbox';
import { getReplyCode, openBoxLink, submitFollowUp, submitSuggestion } from '../support/submitter';
import { expect, test } from '../support/test';

const BODY = 'More plants, please!';

test.beforeEach(async ({ page: ownerPage, secondPage: submitterPage }) => {
  const owner = await createOwner();
  const box = await createBox(owner);
  await openInbox(ownerPage, owner);
  await openBoxLink(submitterPage, box);
  await submitSuggestion(submitterPage, BODY);
  await expect(getReplyCode(submitterPage)).toBeVisible();
});

test('a suggestion from a phone with no account arrives as one unread row', async ({
  page: ownerPage,
}) => {
  await expect(getRows(ownerPage)).toContainText([BODY]);
  await expect(getTab(ownerPage, 'Inbox')).toHaveAccessibleName('Inbox, 1 unread');
});

test('a reply reaches My replies, and the follow-up reaches the owner', async ({
  page: ownerPage,
  secondPage: submitterPage,
}) => {
  await getRow(ownerPage, BODY).click();
  await writeReply(ownerPage, 'Which kind?');

  await submitterPage.reload();
  await getButton(submitterPage, 'My replies').click();
  await getText(submitterPage, BODY).click();
  await expect(getText(submitterPage, 'Which kind?')).toBeVisible();
  await submitFollowUp(submitterPage, 'Ferns by the window.');

  await expect(getText(ownerPage, 'Ferns by the window.')).toBeVisible();
});
