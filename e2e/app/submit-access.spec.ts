import { generateEmail, listMail, sendRequest } from '../support/api';
import { getButton, getField, getText } from '../support/app';
import {
  findEmailCode,
  getBodyField,
  getReplyCode,
  listSuggestions,
  openBoxLink,
  openNewBox,
  submitEmail,
  submitEmailCode,
  submitPassword,
  submitSuggestion,
  submitWrongEmailCode,
  submitWrongPasswords,
} from '../support/submitter';
import { expect, test } from '../support/test';

const PASSWORD = 'lighthouse';

test('a wrong password shows the remaining attempts', async ({ page }) => {
  await openNewBox(page, { password: PASSWORD });

  await submitWrongPasswords(page, 1);

  await expect(page.getByRole('alert')).toContainText('4 tries left');
});

test('five wrong passwords lock the form for 15 minutes, also after a restart', async ({
  page,
}) => {
  const { box } = await openNewBox(page, { password: PASSWORD });
  await submitWrongPasswords(page, 5);
  await expect(page.getByRole('timer')).toHaveText(/^(15:00|14:\d\d)$/);

  await openBoxLink(page, box);

  await expect(getText(page, 'Too many wrong passwords')).toBeVisible();
  await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
});

test('an address at another domain is rejected before any code is sent', async ({ page }) => {
  await openNewBox(page, { emailMode: 'domains', allowedDomains: ['example.edu'] });
  const email = generateEmail('elsewhere.example');

  await submitEmail(page, email);

  await expect(page.getByRole('alert')).toContainText('Use an address at example.edu');
  expect(await listMail(email)).toEqual([]);
});

test('passing both gates sends a verified suggestion and stores no email', async ({ page }) => {
  const { owner } = await openNewBox(page, { password: PASSWORD, emailMode: 'any' });
  const email = generateEmail();

  await submitPassword(page, PASSWORD);
  await submitEmail(page, ` ${email} `);
  await submitEmailCode(page, `Your code is ${await findEmailCode(email)}.`);
  await submitSuggestion(page);

  await expect(getReplyCode(page)).toBeVisible();
  expect(await listSuggestions(owner)).toMatchObject([{ verified: true }]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(email);
});

test('a resent code works after three wrong codes', async ({ page }) => {
  await page.clock.install();
  await openNewBox(page, { emailMode: 'any' });
  const email = generateEmail();
  await submitEmail(page, email);
  for (const expectedText of ['2 tries left', '1 try left', 'Ask for a new one']) {
    await submitWrongEmailCode(page, email);
    await expect(page.getByRole('alert')).toContainText(expectedText);
  }

  await page.clock.fastForward('00:30');
  await getButton(page, 'Send a new code').click();
  await expect(getText(page, 'We sent a new one')).toBeVisible();
  await submitEmailCode(page, await findEmailCode(email));

  await expect(getBodyField(page)).toBeVisible();
});

test('the form opens if the owner has removed the email gate meanwhile', async ({ page }) => {
  const { owner, box } = await openNewBox(page, { emailMode: 'any' });
  await expect(getField(page, 'Email')).toBeVisible();
  await sendRequest('PATCH', `/boxes/${box.id}`, { owner, body: { emailMode: 'off' } });

  await submitEmail(page, generateEmail());

  await expect(getBodyField(page)).toBeVisible();
});
