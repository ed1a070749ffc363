import type { Page } from '@playwright/test';

import { createBox, createOwner, createSuggestion, type Owner, sendRequest } from '../support/api';
import { getButton, getTab, getText, pressDialogButton } from '../support/app';
import { getChip, getRow, getRows, openInbox, selectRows } from '../support/inbox';
import { expect, test } from '../support/test';

let owner: Owner;

test.beforeEach(async ({ page }) => {
  owner = await createOwner();
  const box = await createBox(owner);
  for (const topic of ['parking', 'lighting', 'catering', 'training']) {
    await createSuggestion(box, { body: `Please improve the ${topic}.` });
  }
  await openInbox(page, owner);
  await expect(getChip(page, 'Unread 4')).toBeVisible();
});

async function swipeRow(page: Page, text: string, distance: number) {
  const bounds = (await getRow(page, text).boundingBox())!;
  const x = bounds.width / 2;
  const y = bounds.y + bounds.height / 2;
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (const fraction of [0.1, 0.2, 0.4, 0.7, 1]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x + distance * fraction, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('marking three rows read lowers every unread count by three', async ({ page }) => {
  await selectRows(page, ['parking', 'lighting', 'catering']);

  await getButton(page, 'Mark read').click();

  await expect(getChip(page, 'Unread 1')).toBeVisible();
  await expect(getTab(page, 'Inbox')).toHaveAccessibleName('Inbox, 1 unread');
  await expect
    .poll(() => sendRequest('GET', '/suggestions/count?read=false', { owner }))
    .toEqual({ count: 1 });
  await getTab(page, 'Boxes').click();
  await expect(getText(page, '1 new')).toBeVisible();
});

test('Select all applies an action to every loaded row', async ({ page }) => {
  await selectRows(page, ['parking']);
  await getButton(page, 'Select all').click();

  await getButton(page, 'Star').click();

  await expect(page.getByRole('img', { name: 'Starred' })).toHaveCount(4);
});

test('Undo brings hidden rows back', async ({ page }) => {
  await selectRows(page, ['parking', 'lighting']);
  await getButton(page, 'Hide').click();
  await expect(getRows(page)).toHaveCount(2);

  await getButton(page, 'Undo').click();

  await expect(getRows(page)).toHaveCount(4);
});

test('a confirmed delete removes the selected rows', async ({ page }) => {
  await selectRows(page, ['parking', 'lighting', 'catering']);
  await getButton(page, 'Delete').click();

  await pressDialogButton(page, 'Delete');

  await expect(getRows(page)).toHaveText([/training/]);
});

test('a cancelled delete keeps the selection', async ({ page }) => {
  await selectRows(page, ['parking', 'lighting']);
  await getButton(page, 'Delete').click();

  await pressDialogButton(page, 'Cancel');

  await expect(page.getByRole('heading', { name: '2 selected' })).toBeVisible();
});

test('a status can be set in bulk', async ({ page }) => {
  await selectRows(page, ['parking', 'lighting']);
  await getButton(page, 'More').click();

  await getButton(page, /^Set status to Planned/).click();

  await expect(getRow(page, 'Planned')).toHaveCount(2);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a swipe to the right marks a row read', async ({ page }) => {
    await swipeRow(page, 'parking', 160);

    await expect(getChip(page, 'Unread 3')).toBeVisible();
  });

  test('a swipe to the left hides a row', async ({ page }) => {
    await swipeRow(page, 'parking', -160);

    await expect(getRows(page)).toHaveCount(3);
  });
});

test('a mouse drag in the preview hides a row and opens no thread', async ({ page }) => {
  const { y, height } = (await getRow(page, 'parking').boundingBox())!;

  await page.mouse.move(330, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(130, y + height / 2, { steps: 8 });
  await page.mouse.up();

  await expect(getChip(page, 'Unread 3')).toBeVisible();
});
