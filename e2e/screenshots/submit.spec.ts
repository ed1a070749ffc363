import type { BoxCreate } from '../../apps/mobile/src/api/generated/types.gen';
import { createBox, createOwner, generateEmail, sendRequest } from '../support/api';
import { getButton, getField, getText, pressDialogButton } from '../support/app';
import { openBoxDetail } from '../support/boxes';
import { captureScreen } from '../support/captureScreen';
import { blockServer, stallRequests } from '../support/network';
import { EXTREMES } from '../support/sampleData';
import {
  CLOSED_MESSAGE,
  findEmailCode,
  getBodyField,
  getReplyCode,
  openBoxLink,
  openNewBox,
  pressSend,
  submitEmail,
  submitEmailCode,
  submitSuggestion,
  submitWithLostResponse,
  submitWrongEmailCode,
  submitWrongPasswords,
  SUGGESTION_BODY,
} from '../support/submitter';
import { expect, test } from '../support/test';

const BRANDED_BOX: Partial<BoxCreate> = {
  description: 'Meetings, tools, workload: anything goes. We read every note on Fridays.',
  categories: ['Meetings', 'Tools', 'Workload', 'Culture'],
  brandColor: '#2F5FD0',
};

test('open a box', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'I have a box link or code').click();
  await captureScreen(page, 'submit-open');

  await getButton(page, 'Scan a QR code').click();
  await getButton(page, 'A code that is not a box').click();
  await captureScreen(page, 'submit-open-foreign-code');

  await getButton(page, 'Make the camera fail').click();
  await getField(page, 'Or enter a link or code').fill('menu.example/lunch');
  await getButton(page, 'Open box').click();
  await captureScreen(page, 'submit-open-no-camera');
});

test('password gate', async ({ page }) => {
  await openNewBox(page, { ...BRANDED_BOX, password: 'lighthouse' });
  await submitWrongPasswords(page, 1);
  await captureScreen(page, 'submit-password');

  await submitWrongPasswords(page, 4);
  await expect(page.getByRole('timer')).toBeVisible();
  await page.clock.setFixedTime(Date.now());
  await captureScreen(page, 'submit-password-locked');
});

test('email gate, form and reply code', async ({ page }) => {
  const email = generateEmail();
  await openNewBox(page, {
    ...BRANDED_BOX,
    emailMode: 'domains',
    allowedDomains: ['northwind.example'],
  });
  await getField(page, 'Email').fill('sam@northwind.example');
  await captureScreen(page, 'submit-email');

  await submitEmail(page, email);
  await submitWrongEmailCode(page, email);
  await captureScreen(page, 'submit-email-code');

  await submitEmailCode(page, await findEmailCode(email));
  await page.getByRole('checkbox', { name: 'Meetings' }).click();
  await getBodyField(page).fill(SUGGESTION_BODY);
  await captureScreen(page, 'submit-form');

  await pressSend(page);
  await expect(getReplyCode(page)).toBeVisible();
  await captureScreen(page, 'submit-reply-code');
});

test('form with a logo, and privacy', async ({ page }) => {
  await openBoxLink(page, { slug: 'northwind' });
  await expect(page.getByLabel('Logo of the box’s owner').first()).toBeVisible();
  await captureScreen(page, 'submit-form-logo');

  await getButton(page, 'How privacy works').click();
  await captureScreen(page, 'submit-privacy');

  await getButton(page, 'Got it').scrollIntoViewIfNeeded();
  await captureScreen(page, 'submit-privacy-end');
});

test('preview from the editor', async ({ page }) => {
  await openBoxDetail(page, { ...BRANDED_BOX, password: 'lighthouse', emailMode: 'any' });
  await getButton(page, 'Edit').click();
  await getButton(page, 'Preview').click();
  await expect(getBodyField(page)).toBeVisible();
  await captureScreen(page, 'submit-preview');
});

test('form problems', async ({ page, context }) => {
  const { owner, box } = await openNewBox(page, { identityMode: 'optional_name' });
  await submitSuggestion(page, 'Too short');
  await captureScreen(page, 'submit-form-invalid');

  await getBodyField(page).fill('The night rota is unsafe. Call me on 07700 900123.');
  await captureScreen(page, 'submit-form-contact-note');

  await getButton(page, 'Discard draft').click();
  await captureScreen(page, 'submit-form-discard');
  await pressDialogButton(page, 'Keep it');

  await context.setOffline(true);
  await submitSuggestion(page);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'submit-form-offline');

  await context.setOffline(false);
  await sendRequest('PATCH', `/boxes/${box.id}`, { owner, body: { password: 'lighthouse' } });
  await pressSend(page);
  await expect(getText(page, 'Your draft is safe')).toBeVisible();
  await captureScreen(page, 'submit-password-again');

  await sendRequest('PATCH', `/boxes/${box.id}`, { owner, body: { status: 'inactive' } });
  await openBoxLink(page, box);
  await expect(getText(page, CLOSED_MESSAGE)).toBeVisible();
  await captureScreen(page, 'submit-closed-with-draft');
});

test('edits after a lost response', async ({ page }) => {
  await openNewBox(page);
  await submitWithLostResponse(page);
  await submitSuggestion(page, 'Stand-up now takes a full hour.');
  await expect(getReplyCode(page)).toBeVisible();
  await captureScreen(page, 'submit-reply-code-edited');
});

test('white-label box with extreme text', async ({ page }) => {
  const box = await createBox(await createOwner('enterprise'), {
    question: EXTREMES.question,
    description: EXTREMES.unbrokenWord,
    categories: EXTREMES.categories,
    brandColor: '#F4C84A',
  });
  await openBoxLink(page, box);
  await expect(getBodyField(page)).toBeVisible();
  await captureScreen(page, 'submit-form-extremes');

  await getBodyField(page).fill(EXTREMES.arabicText);
  await getButton(page, 'Discard draft').scrollIntoViewIfNeeded();
  await captureScreen(page, 'submit-form-arabic');
});

test('unavailable boxes', async ({ page }) => {
  const { box } = await openNewBox(page, { expiresAt: '2020-01-01T00:00:00Z' });
  await expect(getText(page, CLOSED_MESSAGE)).toBeVisible();
  await captureScreen(page, 'submit-closed');

  await openBoxLink(page, { slug: 'no-such-box' });
  await expect(getText(page, 'We can’t find that box')).toBeVisible();
  await captureScreen(page, 'submit-not-found');

  await stallRequests(page, `/public/boxes/${box.slug}/opens`);
  await openBoxLink(page, box);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'submit-loading');

  await blockServer(page);
  await openBoxLink(page, box);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'submit-error');
});
