import { createBox, createOwner, createSuggestion, sendReply, sendRequest } from '../support/api';
import { getButton, getField, getText, pressDialogButton } from '../support/app';
import { getChip, getRow, getRows, openInbox } from '../support/inbox';
import { expect, test } from '../support/test';

test('an inbox without suggestions asks the owner to share the box', async ({ page }) => {
  const owner = await createOwner();
  await createBox(owner);

  await openInbox(page, owner);

  await expect(getText(page, 'No suggestions yet — share your box')).toBeVisible();
});

test.describe('with a blocked word', () => {
  test.beforeEach(async ({ page }) => {
    const owner = await createOwner();
    const box = await createBox(owner, { blockedWords: ['idiot'] });
    await createSuggestion(box, { body: 'The coffee machine is broken.' });
    await createSuggestion(box, { body: 'My manager called me an idiot.' });
    await openInbox(page, owner);
  });

  test('a suggestion that contains it is absent from the default inbox', async ({ page }) => {
    await expect(getRows(page)).toHaveText([/coffee machine/]);
  });

  test('a suggestion that contains it appears under Flagged', async ({ page }) => {
    await getChip(page, 'Flagged 1').click();

    await expect(getRows(page)).toHaveText([/called me an idiot/]);
  });

  test('the flagged thread names the word', async ({ page }) => {
    await getChip(page, 'Flagged 1').click();

    await getRow(page, 'idiot').click();

    await expect(getText(page, 'Flagged for “idiot”')).toBeVisible();
  });
});

test.describe('with suggestions in two boxes', () => {
  test.beforeEach(async ({ page }) => {
    const owner = await createOwner('pro');
    const box = await createBox(owner, { categories: ['Meetings', 'Tools'] });
    const offsiteBox = await createBox(owner, { question: 'How was the offsite?' });
    const answered = await createSuggestion(box, {
      body: 'Laptops are too slow.',
      category: 'Tools',
    });
    await sendReply(owner, answered.id, 'New ones are on order.');
    await sendRequest('PATCH', '/suggestions', {
      owner,
      body: { ids: [answered.id], read: true, resolutionStatus: 'planned' },
    });
    await createSuggestion(box, { body: 'The Café terminal rejects cards.', category: 'Tools' });
    await createSuggestion(box, { body: 'Hold retros in the cafe.', category: 'Meetings' });
    await createSuggestion(offsiteBox, { body: 'The bus left too early.' });
    await openInbox(page, owner);
    await expect(getRows(page)).toHaveCount(4);
  });

  test('a row names its box', async ({ page }) => {
    await expect(getRow(page, 'The bus')).toContainText('How was the offsite?');
  });

  test('the box menu limits the list to one box', async ({ page }) => {
    await getButton(page, 'Box: All boxes').click();

    await page.getByRole('radio', { name: 'How was the offsite?' }).click();

    await expect(getRows(page)).toHaveText([/The bus/]);
  });

  test('filters in the sheet combine', async ({ page }) => {
    await getButton(page, 'Filters').click();
    await getChip(page, 'Tools').click();
    await getChip(page, '7 days').click();
    await page.getByRole('switch', { name: 'Waiting for a reply' }).click();

    await pressDialogButton(page, 'Show 1 suggestion');

    await expect(getRows(page)).toHaveText([/Café terminal/]);
  });

  test('Clear filters restores the whole list', async ({ page }) => {
    await getButton(page, 'Filters').click();
    await getChip(page, 'Planned').click();
    await pressDialogButton(page, 'Show 1 suggestion');

    await getButton(page, 'Clear filters').click();

    await expect(getRows(page)).toHaveCount(4);
  });

  test('a date range without suggestions shows No match', async ({ page }) => {
    await getButton(page, 'Filters').click();
    await getChip(page, 'Choose dates').click();
    await getButton(page, /^To: /).click();
    await page.getByLabel('Date', { exact: true }).fill(`${new Date().getFullYear() - 2}-01-31`);
    await getButton(page, 'Confirm').click();

    await pressDialogButton(page, 'Show 0 suggestions');

    await expect(page.getByRole('heading', { name: 'No match' })).toBeVisible();
  });

  test('search highlights matches regardless of case and accents', async ({ page }) => {
    await getButton(page, 'Search').click();

    await getField(page, 'Search suggestions').fill('CAFE');

    await expect(getRows(page).getByText(/^(Café|cafe)$/)).toHaveCount(2);
  });

  test('search combines with a filter', async ({ page }) => {
    await getButton(page, 'Search').click();
    await getField(page, 'Search suggestions').fill('too');

    await getChip(page, 'Unread 3').click();

    await expect(getRows(page)).toHaveText([/The bus/]);
  });
});
