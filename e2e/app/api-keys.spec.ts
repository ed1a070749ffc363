import { createOwner, sendRequest } from '../support/api';
import { getButton, getField, getText, openTab, pressDialogButton } from '../support/app';
import { expect, test } from '../support/test';

function listBoxesWithKey(key: string) {
  return sendRequest('GET', '/v1/boxes', { headers: { Authorization: `Bearer ${key}` } });
}

test('a copied key authenticates with the integrator API', async ({ page }) => {
  await openTab(page, await createOwner('enterprise'), 'Settings');
  await getButton(page, 'API keys').click();
  await getButton(page, 'Create a key').click();
  await getField(page, 'Key name').fill('Dashboard');
  await getButton(page, 'Create key').click();

  await getButton(page, 'Copy key').click();

  const key = await page.evaluate(() => navigator.clipboard.readText());
  expect(await listBoxesWithKey(key)).toMatchObject({ items: [] });
});

test('a revoked key is refused', async ({ page }) => {
  const owner = await createOwner('enterprise');
  const { key } = await sendRequest<{ key: string }>('POST', '/api-keys', {
    owner,
    body: { label: 'Dashboard' },
  });
  await openTab(page, owner, 'Settings');
  await getButton(page, 'API keys').click();
  await getButton(page, 'Revoke Dashboard').click();

  await pressDialogButton(page, 'Revoke key');

  await expect(getText(page, 'Revoked')).toBeVisible();
  await expect(listBoxesWithKey(key)).rejects.toThrow('401');
});

test('below Enterprise the screen leads to that plan', async ({ page }) => {
  await openTab(page, await createOwner(), 'Settings');
  await getButton(page, /^API keys/).click();

  await getButton(page, 'See plans').click();

  await expect(getButton(page, 'Upgrade to Enterprise')).toBeVisible();
});
