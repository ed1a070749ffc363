import {
  createOwner,
  createSignInToken,
  findInMail,
  generateEmail,
  sendRequest,
} from '../support/api';
import { getButton, getField, getTab, getText, signIn } from '../support/app';
import { expect, test } from '../support/test';

test.describe('with the email form', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await getButton(page, 'Continue with email').click();
  });

  test('pasting the emailed link signs in', async ({ page }) => {
    const email = generateEmail();
    await getField(page, 'Email').fill(` ${email} `);
    await getButton(page, 'Send me a link').click();

    await getField(page, 'Link did not open the app?').fill(
      await findInMail(email, /http\S+#token=\S+/),
    );

    await expect(getTab(page, 'Boxes')).toBeVisible();
  });

  test('an incomplete address shows a field error', async ({ page }) => {
    await getField(page, 'Email').fill('sam@northwind');

    await getButton(page, 'Send me a link').click();

    await expect(page.getByRole('alert')).toContainText('Enter a full email address');
  });
});

test('an invalid sign-in token offers a new link', async ({ page }) => {
  await page.goto('/sign-in#token=unknown');

  await getButton(page, 'Get a new link').click();

  await expect(getField(page, 'Email')).toBeVisible();
});

test('the session survives a restart', async ({ page }) => {
  await signIn(page, { email: generateEmail() });

  await page.reload();

  await expect(getTab(page, 'Boxes')).toBeVisible();
});

test('a sign-in link asks before it replaces the current session', async ({ page }) => {
  await signIn(page, { email: generateEmail() });

  await page.goto(`/sign-in#token=${await createSignInToken(generateEmail())}`);

  await expect(getText(page, 'You are already signed in')).toBeVisible();
});

test('a 401 response signs out', async ({ page }) => {
  const owner = await createOwner();
  await signIn(page, owner);
  await sendRequest('DELETE', '/account', { owner });

  await page.reload();

  await expect(getButton(page, 'Continue with email')).toBeVisible();
});
