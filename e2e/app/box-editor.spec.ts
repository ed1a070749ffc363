import type { Page } from '@playwright/test';

import { createBox, createOwner, type Owner, sendRequest } from '../support/api';
import { getButton, getField, getText, pressDialogButton } from '../support/app';
import {
  addListItems,
  generateSlug,
  getQrCodeButton,
  listBoxes,
  openBoxDetail,
  openNewBoxEditor,
  PAST_TIMESTAMP,
  pickExpiry,
  pickLogo,
} from '../support/boxes';
import { expect, test } from '../support/test';

const QUESTION = 'What would make Mondays better?';

/** Presses a save button, waits for Box detail, and returns the box as the server has it. */
async function saveBox(page: Page, owner: Owner, buttonName: string) {
  await getButton(page, buttonName).click();
  await expect(getButton(page, 'Edit')).toBeVisible();
  const [box] = await listBoxes(owner);
  return box;
}

function verifyPassword({ slug }: { slug: string }, password: string) {
  return sendRequest('POST', `/public/boxes/${slug}/password`, { body: { password } });
}

test.describe('a new box', () => {
  let owner: Owner;

  test.beforeEach(async ({ page }) => {
    owner = await openNewBoxEditor(page, 'pro');
    await getField(page, 'Question').fill(QUESTION);
  });

  test('every setting reaches the server', async ({ page }) => {
    const slug = generateSlug();
    await getField(page, 'Description').fill('We read every note.');
    await addListItems(page, 'category', 'Meetings, Tools\nmeetings');
    await page.getByRole('radio', { name: 'Name is optional' }).check();
    await page.getByRole('switch', { name: 'Password' }).check();
    await page.getByLabel('Box password').fill('open sesame');
    await page.getByRole('radio', { name: 'Domains' }).check();
    await addListItems(page, 'domain', '@Example.edu ; staff.example.edu');
    await getField(page, 'Maximum suggestions').fill('1,500');
    await pickExpiry(page, '2099-01-30T17:00');
    await getField(page, 'Custom link').fill(` ${slug.toUpperCase()}`);
    await page.getByRole('checkbox', { name: 'Blue' }).check();
    await pickLogo(page);

    const box = await saveBox(page, owner, 'Publish');

    expect(box).toMatchObject({
      status: 'active',
      question: QUESTION,
      description: 'We read every note.',
      categories: ['Meetings', 'Tools'],
      identityMode: 'optional_name',
      emailMode: 'domains',
      allowedDomains: ['example.edu', 'staff.example.edu'],
      maxSubmissions: 1_500,
      expiresAt: '2099-01-30T17:00:00Z',
      slug,
      brandColor: '#2F5FD0',
      logoUrl: expect.any(String),
    });
    expect(await verifyPassword(box, 'open sesame')).toHaveProperty('accessToken');
  });

  test('Save draft leaves the box unpublished', async ({ page }) => {
    const box = await saveBox(page, owner, 'Save draft');

    expect(box).toMatchObject({ question: QUESTION, status: 'draft' });
  });

  test('a double tap on Publish creates one box', async ({ page }) => {
    await getButton(page, 'Publish').dblclick();

    await expect(getQrCodeButton(page)).toBeVisible();
    expect(await listBoxes(owner)).toHaveLength(1);
  });

  test('a category that is typed but not added is saved too', async ({ page }) => {
    await getButton(page, 'Add a category').click();
    await getField(page, 'New category').fill('Canteen');

    const box = await saveBox(page, owner, 'Publish');

    expect(box.categories).toEqual(['Canteen']);
  });

  test('a typed color code is saved', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Another colour' }).check();
    await getField(page, 'Colour code').fill('0a7');

    const box = await saveBox(page, owner, 'Publish');

    expect(box.brandColor).toBe('#00AA77');
  });

  test('the first error is scrolled into view and nothing is sent', async ({ page }) => {
    await getField(page, 'Question').fill('Why');
    await getField(page, 'Custom link').fill('no/slashes');

    await getButton(page, 'Publish').click();

    await expect(page.getByRole('alert')).toHaveCount(2);
    await expect(getText(page, 'Ask a question of at least 5 characters.')).toBeInViewport();
    expect(await listBoxes(owner)).toEqual([]);
  });

  test('a domain that only the server rejects shows its error at the field', async ({ page }) => {
    await page.getByRole('radio', { name: 'Domains' }).check();
    await addListItems(page, 'domain', 'exa_mple.edu');

    await getButton(page, 'Publish').click();

    await expect(getText(page, 'One of these can’t be an email domain.')).toBeInViewport();
  });

  test('the availability of a link shows while typing', async ({ page }) => {
    const otherBox = await createBox(await createOwner());

    await getField(page, 'Custom link').fill(otherBox.slug);
    await expect(getText(page, 'That link is taken.')).toBeVisible();
    await getField(page, 'Custom link').fill(generateSlug());

    await expect(getText(page, 'Available.')).toBeVisible();
  });

  test('a rejected logo can be replaced without creating a second box', async ({ page }) => {
    await pickLogo(page, Buffer.from('not an image'));
    await getButton(page, 'Publish').click();
    await expect(getText(page, 'Your box is saved, but not this logo.')).toBeInViewport();

    await pickLogo(page);
    await saveBox(page, owner, 'Save changes');

    expect(await listBoxes(owner)).toMatchObject([{ logoUrl: expect.any(String) }]);
  });

  test('Preview shows the unsaved settings and saves nothing', async ({ page }) => {
    await addListItems(page, 'category', 'Canteen');

    await getButton(page, 'Preview').click();

    await expect(page.getByRole('heading', { name: QUESTION })).toBeVisible();
    await expect(getText(page, 'Canteen')).toBeVisible();
    expect(await listBoxes(owner)).toEqual([]);
  });

  test('closing asks first, and Keep editing keeps the input', async ({ page }) => {
    await getButton(page, 'Close').click();

    await pressDialogButton(page, 'Keep editing');

    await expect(getField(page, 'Question')).toHaveValue(QUESTION);
  });

  test('Discard closes the editor without saving', async ({ page }) => {
    await getButton(page, 'Close').click();

    await pressDialogButton(page, 'Discard');

    await expect(getText(page, 'Create your first box')).toBeVisible();
  });
});

test.describe('a published box', () => {
  test('every optional setting can be removed', async ({ page }) => {
    const { owner } = await openBoxDetail(page, {
      description: 'We read every note.',
      categories: ['Tools'],
      password: 'open sesame',
      emailMode: 'any',
      maxSubmissions: 10,
      expiresAt: '2099-01-30T17:00:00Z',
      brandColor: '#2F5FD0',
    });
    await getButton(page, 'Edit').click();

    await getField(page, 'Description').clear();
    await getButton(page, 'Remove Tools').click();
    await page.getByRole('switch', { name: 'Password' }).uncheck();
    await page.getByRole('radio', { name: 'Off' }).check();
    await getField(page, 'Maximum suggestions').clear();
    await getButton(page, 'Remove the closing time').click();
    await page.getByRole('checkbox', { name: 'Blue' }).uncheck();

    expect(await saveBox(page, owner, 'Save changes')).toMatchObject({
      status: 'active',
      description: '',
      categories: [],
      hasPassword: false,
      emailMode: 'off',
      maxSubmissions: null,
      expiresAt: null,
      brandColor: null,
    });
  });

  test('a saved logo can be removed', async ({ page }) => {
    const { owner } = await openBoxDetail(page);
    await getButton(page, 'Edit').click();
    await pickLogo(page);
    await saveBox(page, owner, 'Save changes');
    await getButton(page, 'Edit').click();

    await getButton(page, 'Remove logo').click();

    expect(await saveBox(page, owner, 'Save changes')).toMatchObject({ logoUrl: null });
  });

  test('the password can be changed', async ({ page }) => {
    const { owner, box } = await openBoxDetail(page, { password: 'open sesame' });
    await getButton(page, 'Edit').click();

    await getButton(page, 'Change password').click();
    await page.getByLabel('Box password').fill('new password');
    await saveBox(page, owner, 'Save changes');

    expect(await verifyPassword(box, 'new password')).toHaveProperty('accessToken');
  });

  test('editing the question keeps the password, the status and a past expiry', async ({
    page,
  }) => {
    const settings = { status: 'inactive', expiresAt: PAST_TIMESTAMP } as const;
    const { owner } = await openBoxDetail(page, { ...settings, password: 'open sesame' });
    await getButton(page, 'Edit').click();

    await getField(page, 'Question').fill(QUESTION);
    const box = await saveBox(page, owner, 'Save changes');

    expect(box).toMatchObject({ ...settings, question: QUESTION, hasPassword: true });
  });
});

test('on Free, the link, color and logo are locked and lead to Plans', async ({ page }) => {
  await openNewBoxEditor(page, 'free');
  await expect(getField(page, 'Custom link')).not.toBeEditable();
  await expect(page.getByRole('checkbox', { name: 'Blue' })).toBeDisabled();
  await expect(getButton(page, 'Add a logo')).toBeDisabled();

  await getButton(page, 'See plans').click();

  await expect(getButton(page, 'Restore purchases')).toBeVisible();
});
