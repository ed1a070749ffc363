import type { Page } from '@playwright/test';

import { createBox, createOwner, type Owner, sendRequest } from '../support/api';
import { getButton, getText, openTab, pressDialogButton } from '../support/app';
import { stallRequests } from '../support/network';
import { expect, test } from '../support/test';

async function openPlans(page: Page, owner: Owner) {
  await openTab(page, owner, 'Settings');
  await getButton(page, /^Plan/).click();
}

async function setPurchaseOutcome(page: Page, outcome: 'Fail' | 'Cancel') {
  await getButton(page, 'Simulate').click();
  await page.getByRole('dialog').getByRole('radio', { name: outcome }).click();
  await page.keyboard.press('Escape');
}

test('a purchase upgrades the plan', async ({ page }) => {
  await openPlans(page, await createOwner());

  await getButton(page, 'Upgrade to Pro').click();

  await expect(getButton(page, /^Plan Pro/)).toBeVisible();
});

test('a pending purchase marks the button busy', async ({ page }) => {
  await openPlans(page, await createOwner());
  await stallRequests(page, '/dev/plan');

  await getButton(page, 'Upgrade to Pro').click();

  await expect(getButton(page, 'Upgrade to Pro')).toHaveAttribute('aria-busy', 'true');
});

for (const outcome of ['Fail', 'Cancel'] as const) {
  test(`the purchase outcome ${outcome} leaves the plan unchanged`, async ({ page }) => {
    const owner = await createOwner();
    await openPlans(page, owner);
    await setPurchaseOutcome(page, outcome);

    await getButton(page, 'Upgrade to Pro').click();

    await expect(getText(page, 'plan is unchanged')).toBeVisible();
    expect(await sendRequest('GET', '/account', { owner })).toMatchObject({ plan: 'free' });
  });
}

test('a downgrade states its consequences before it applies', async ({ page }) => {
  const owner = await createOwner('pro');
  await createBox(owner);
  await createBox(owner);
  await openPlans(page, owner);
  await page.getByRole('radio', { name: /^Free/ }).click();

  await getButton(page, 'Downgrade to Free').click();

  await expect(page.getByRole('dialog')).toContainText('Every box except your oldest stops');
  await pressDialogButton(page, 'Downgrade');
  await expect(getButton(page, 'Plan Free')).toBeVisible();
});

test('restoring purchases finds a plan granted elsewhere', async ({ page }) => {
  const owner = await createOwner();
  await openPlans(page, owner);
  await sendRequest('PUT', '/dev/plan', { owner, body: { plan: 'enterprise' } });

  await getButton(page, 'Restore purchases').click();

  await expect(page.getByRole('radio', { name: /^Enterprise/ })).toContainText('Current');
});
