import { createBox, createOwner, createSuggestion, generateEmail, sendReply } from '../support/api';
import { getButton, getField } from '../support/app';
import { expect, test } from '../support/test';
import {
  BODY,
  getReplyCode,
  listSuggestions,
  openThread,
  PASSWORD,
  submitEmail,
  submitEmailCode,
  submitFollowUp,
  submitForm,
  submitPassword,
  submitSuggestion,
} from './actions';

test.use({ javaScriptEnabled: false });

test('a submitter passes both gates, submits and later reads the reply', async ({ page }) => {
  const owner = await createOwner();
  const box = await createBox(owner, {
    password: PASSWORD,
    emailMode: 'domains',
    allowedDomains: ['example.edu'],
    categories: ['Meetings', 'Tools'],
  });
  const email = generateEmail('example.edu');

  await page.goto(box.url);
  await submitPassword(page, PASSWORD);
  await submitEmail(page, email);
  await submitEmailCode(page, email);
  await page.getByRole('radio', { name: 'Meetings' }).check();
  await submitSuggestion(page);
  const replyCode = await getReplyCode(page);
  const [suggestion] = await listSuggestions(owner);
  await sendReply(owner, suggestion.id, 'We will try written updates.');
  await openThread(page, replyCode);

  expect(suggestion).toMatchObject({ body: BODY, category: 'Meetings', verified: true });
  await expect(page.getByText('We will try written updates.')).toBeVisible();
});

test('a reply code from the app sends a follow-up', async ({ page }) => {
  const owner = await createOwner();
  const { replyToken } = await createSuggestion(await createBox(owner));

  await openThread(page, replyToken);
  await submitFollowUp(page, 'Could support join too?');

  await expect(page.getByRole('listitem')).toContainText('Could support join too?');
  expect(await listSuggestions(owner)).toMatchObject([{ hasFollowUp: true }]);
});

test('withdrawing requires a confirmation', async ({ page }) => {
  const owner = await createOwner();
  const { replyToken } = await createSuggestion(await createBox(owner));
  await openThread(page, replyToken);

  await page.getByText('Withdraw this suggestion').click();
  expect(await listSuggestions(owner)).toHaveLength(1);
  await submitForm(page, 'Withdraw and delete');

  expect(await listSuggestions(owner)).toHaveLength(0);
});

test('2,000 characters with line breaks are accepted', async ({ page }) => {
  const owner = await createOwner();
  const body = `${'🙂 A line.\n'.repeat(199)}Last line.`;
  await page.goto((await createBox(owner)).url);

  await submitSuggestion(page, body);

  expect([...body]).toHaveLength(2_000);
  expect(await listSuggestions(owner)).toMatchObject([{ body }]);
});

test('a chosen category can be cleared', async ({ page }) => {
  const owner = await createOwner();
  await page.goto((await createBox(owner, { categories: ['Meetings'] })).url);

  await page.getByRole('radio', { name: 'Meetings' }).check();
  await page.getByRole('radio', { name: 'Clear' }).click();
  await submitSuggestion(page);

  expect(await listSuggestions(owner)).toMatchObject([{ category: null }]);
});

test('a reload shows the same reply code and creates no second suggestion', async ({ page }) => {
  const owner = await createOwner();
  await page.goto((await createBox(owner)).url);
  await submitSuggestion(page);
  const expectedCode = await getReplyCode(page);

  await page.reload();

  expect(await getReplyCode(page)).toBe(expectedCode);
  expect(await listSuggestions(owner)).toHaveLength(1);
});

test('Back and Send create no second suggestion', async ({ page }) => {
  const owner = await createOwner();
  await page.goto((await createBox(owner)).url);
  await submitSuggestion(page);

  await page.goBack();
  await submitForm(page, 'Send anonymously');

  expect(await listSuggestions(owner)).toHaveLength(1);
});

test('a double click creates one suggestion', async ({ page }) => {
  const owner = await createOwner();
  await page.goto((await createBox(owner)).url);
  await getField(page, 'Your suggestion').fill(BODY);

  await getButton(page, 'Send anonymously').dblclick();

  await expect(page.getByRole('heading', { name: 'It’s in the box.' })).toBeVisible();
  expect(await listSuggestions(owner)).toHaveLength(1);
});
