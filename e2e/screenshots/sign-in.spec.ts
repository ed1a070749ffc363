import { createSignInToken, generateEmail } from '../support/api';
import { getButton, getField, getText, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

test('email sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'Continue with email')).toBeVisible();
  await captureScreen(page, 'auth-welcome');

  await getButton(page, 'Continue with email').click();
  await getField(page, 'Email').fill('sam@northwind');
  await getButton(page, 'Send me a link').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-email-invalid');

  await getField(page, 'Email').fill('sam@northwind.example');
  await getButton(page, 'Send me a link').click();
  await expect(getText(page, 'Check your email')).toBeVisible();
  await captureScreen(page, 'auth-check-email');
});

test('expired sign-in link', async ({ page }) => {
  await page.goto('/sign-in#token=unknown');
  await expect(getButton(page, 'Get a new link')).toBeVisible();
  await captureScreen(page, 'auth-link-expired');
});

test('sign-in link while signed in', async ({ page }) => {
  await signIn(page, { email: generateEmail() });
  await page.goto(`/sign-in#token=${await createSignInToken(generateEmail())}`);
  await expect(getButton(page, 'Sign in with this link')).toBeVisible();
  await captureScreen(page, 'auth-switch-account');
});
