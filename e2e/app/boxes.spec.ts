import { createBox, createOwner, createSuggestion, sendRequest } from '../support/api';
import { getButton, getField, getText, pressDialogButton, signIn } from '../support/app';
import {
  fillBox,
  getBoxCard,
  getQrCodeButton,
  listBoxes,
  openBoxDetail,
  PAST_TIMESTAMP,
  pickExpiry,
} from '../support/boxes';
import { expect, test } from '../support/test';

test.describe('the box list', () => {
  test('a new owner publishes a box, which is active with a link and a QR code', async ({
    page,
  }) => {
    const owner = await createOwner('free');
    await signIn(page, owner);
    await expect(getText(page, 'Create your first box')).toBeVisible();

    await getButton(page, 'Create a box').click();
    await getButton(page, /^School/i).click();
    await getButton(page, 'Publish').click();

    await expect(getQrCodeButton(page)).toBeVisible();
    const [box] = await listBoxes(owner);
    expect(box.categories).toEqual(['Lessons', 'Homework', 'Pace', 'Wellbeing']);
    await expect(getText(page, `/b/${box.slug}`)).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getBoxCard(page, box)).toContainText('Active');
  });

  test('at the Free cap, the add button opens Plans and creates nothing', async ({ page }) => {
    const owner = await createOwner('free');
    await createBox(owner, { status: 'draft' });
    await signIn(page, owner);
    await expect(getText(page, 'Not published yet')).toBeVisible();

    await getButton(page, 'New box').click();

    await expect(getButton(page, 'Restore purchases')).toBeVisible();
    expect(await listBoxes(owner)).toHaveLength(1);
  });

  test('a new suggestion updates the unread count and the monthly usage', async ({ page }) => {
    const owner = await createOwner('free');
    const box = await createBox(owner);
    await signIn(page, owner);
    await expect(getText(page, '0 of 50 this month')).toBeVisible();

    await createSuggestion(box);

    await expect(getBoxCard(page, box)).toContainText('1 new');
    await expect(getText(page, '1 of 50 this month')).toBeVisible();
  });

  test('the owner is warned at 80% of the monthly limit', async ({ page }) => {
    const owner = await createOwner('free');
    await fillBox(await createBox(owner), 40);

    await signIn(page, owner);

    await expect(getText(page, '10 suggestions left this month')).toBeVisible();
  });

  test('the 51st suggestion on Free is refused and the owner sees the limit', async ({ page }) => {
    const owner = await createOwner('free');
    const box = await createBox(owner);
    await fillBox(box, 50);

    await expect(createSuggestion(box)).rejects.toThrow('box_closed');
    await signIn(page, owner);

    await expect(getText(page, 'Monthly limit reached')).toBeVisible();
    await expect(getText(page, /Your box opens again on 1\s\w+\./)).toBeVisible();
    await expect(getText(page, '50 of 50 this month')).toBeVisible();
    await expect(getBoxCard(page, box)).toContainText('Limit reached');
  });
});

test.describe('box detail', () => {
  test('the switch deactivates the box', async ({ page }) => {
    const { owner } = await openBoxDetail(page);

    await page.getByRole('switch', { name: 'Accepting suggestions' }).uncheck();

    await expect.poll(() => listBoxes(owner)).toMatchObject([{ status: 'inactive' }]);
  });

  test('after a downgrade, activating a second box is refused', async ({ page }) => {
    const owner = await createOwner('pro');
    await createBox(owner);
    const secondBox = await createBox(owner, { question: 'How was the offsite?' });
    await sendRequest('PUT', '/dev/plan', { owner, body: { plan: 'free' } });
    await signIn(page, owner);
    await getBoxCard(page, secondBox).click();

    await page.getByRole('switch').click();

    await expect(getText(page, 'Your plan allows one active box.')).toBeVisible();
    await expect(page.getByRole('switch')).not.toBeChecked();
  });

  test('a draft has no QR code until it is published', async ({ page }) => {
    const { owner } = await openBoxDetail(page, { status: 'draft' });
    await expect(getText(page, 'Only you can see this box.')).toBeVisible();
    await expect(getQrCodeButton(page)).toBeHidden();

    await getButton(page, 'Publish').click();

    await expect(getQrCodeButton(page)).toBeVisible();
    await expect.poll(() => listBoxes(owner)).toMatchObject([{ effectiveState: 'active' }]);
  });

  test('an expired box reopens with a later closing time', async ({ page }) => {
    await openBoxDetail(page, { expiresAt: PAST_TIMESTAMP });

    await getButton(page, 'Extend').click();
    await expect(getButton(page, /^Closes/)).toBeInViewport();
    await pickExpiry(page, '2099-01-30T17:00');
    await getButton(page, 'Save changes').click();

    await expect(getText(page, 'Active · closes Fri 30 Jan 2099, 5:00 PM')).toBeVisible();
  });

  test('a full box reopens with a higher maximum', async ({ page }) => {
    const { box } = await openBoxDetail(page, { maxSubmissions: 1 });
    await createSuggestion(box);

    await getButton(page, 'Raise it').click();
    await expect(getText(page, '1 so far, so the box is full')).toBeInViewport();
    await getField(page, 'Maximum suggestions').fill('10');
    await getButton(page, 'Save changes').click();

    await expect(getText(page, 'Active · room for 9 more')).toBeVisible();
  });

  test('deleting says that the suggestions go too, and removes the box', async ({ page }) => {
    const { owner, box } = await openBoxDetail(page);
    await createSuggestion(box);
    await expect(getText(page, '1 new')).toBeVisible();

    await getButton(page, 'Delete box').click();
    await expect(getText(page, 'All its suggestions and replies are deleted too')).toBeVisible();
    await pressDialogButton(page, 'Delete box');

    await expect(getText(page, 'Create your first box')).toBeVisible();
    await expect.poll(() => listBoxes(owner)).toEqual([]);
  });
});

test.describe('blocked words', () => {
  test('a pasted list is added without repeats', async ({ page }) => {
    const { owner } = await openBoxDetail(page, { blockedWords: ['idiot'] });
    await getButton(page, /^Blocked words/).click();

    await getField(page, 'Add a word or phrase').fill('Idiot, stupid\n shut up ');
    await getButton(page, 'Add').click();

    await expect(getText(page, '3 words')).toBeVisible();
    await expect
      .poll(() => listBoxes(owner))
      .toMatchObject([{ blockedWords: ['idiot', 'stupid', 'shut up'] }]);
  });

  test('pressing a word removes it', async ({ page }) => {
    const { owner } = await openBoxDetail(page, { blockedWords: ['idiot', 'stupid'] });
    await getButton(page, /^Blocked words/).click();

    await getButton(page, 'Remove idiot').click();

    await expect.poll(() => listBoxes(owner)).toMatchObject([{ blockedWords: ['stupid'] }]);
  });

  test('the flagged count opens those suggestions in the inbox', async ({ page }) => {
    const { box } = await openBoxDetail(page, { blockedWords: ['idiot'] });
    const { body } = await createSuggestion(box, { body: 'A manager called me an idiot.' });
    await getButton(page, /^Blocked words/).click();

    await getButton(page, /^1 flagged suggestion/).click();

    await expect(getText(page, body)).toBeVisible();
  });
});
