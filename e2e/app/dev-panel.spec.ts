import { randomUUID } from 'node:crypto';

import type { FrameLocator, Page } from '@playwright/test';

import { API_URL } from '../support/environment';
import { expect, test } from '../support/test';

async function chooseProLogin(app: Page | FrameLocator) {
  await app.getByRole('button', { name: 'Test logins' }).click();
  await app.getByRole('button', { name: /^Pro/ }).click();
}

test('a test login reaches the inbox in two taps in a wide window', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  const app = page.frameLocator('iframe');

  await chooseProLogin(app);

  await expect(app.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('a link in the mailbox opens inside the app', async ({ page, request }) => {
  const email = `${randomUUID()}@northwind.example`;
  await request.post(`${API_URL}/auth/link`, { data: { email } });
  await page.goto('/');

  await page.getByRole('button', { name: 'Mailbox' }).click();
  await page.getByRole('group', { name: email }).getByRole('button').click();

  await expect(page.getByText('Create your first box').first()).toBeVisible();
});

test('the offline switch closes the socket, which reconnects afterwards', async ({ page }) => {
  await page.goto('/');
  const [socket] = await Promise.all([page.waitForEvent('websocket'), chooseProLogin(page)]);
  await page.getByRole('button', { name: 'Simulate' }).click();
  const offlineSwitch = page.getByRole('switch', { name: 'No connection' });

  await offlineSwitch.click();
  await expect.poll(() => socket.isClosed()).toBe(true);
  const [newSocket] = await Promise.all([page.waitForEvent('websocket'), offlineSwitch.click()]);

  expect(newSocket.url()).toContain('/socket.io/');
});
