import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import type { Box, ChannelKind } from '../../apps/mobile/src/api/generated/types.gen';
import { sendRequest } from '../support/api';
import { getButton, getField, getText, pressDialogButton } from '../support/app';
import {
  generateSlug,
  getBoxCard,
  getQrCodeButton,
  listBoxes,
  openBoxDetail,
  shareFile,
} from '../support/boxes';
import { openPoster } from '../support/posters';
import { EXTREMES } from '../support/sampleData';
import { expect, test } from '../support/test';

function decodeQrCode(pngBytes: Buffer) {
  const { data, width, height } = PNG.sync.read(pngBytes);
  return jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' })
    ?.data;
}

function getChannelToken(box: Box, kind: ChannelKind) {
  return box.channels.find((channel) => channel.kind === kind)?.token;
}

function getChannelUrl(box: Box, kind: ChannelKind) {
  return `${box.url}?c=${getChannelToken(box, kind)}`;
}

function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

test.describe('the QR code', () => {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`decodes to the link from a screenshot in the ${colorScheme} theme`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });

      const { box } = await openBoxDetail(page);

      await expect
        .poll(async () => decodeQrCode(await page.screenshot()))
        .toBe(getChannelUrl(box, 'qr_code'));
    });
  }

  test('opens full screen on a press', async ({ page }) => {
    const { box } = await openBoxDetail(page);

    await getQrCodeButton(page).click();

    const screenshot = await page.getByRole('img', { name: 'QR code for this box' }).screenshot();
    expect(decodeQrCode(screenshot)).toBe(getChannelUrl(box, 'qr_code'));
  });

  test('is shared as a 1,024 px PNG', async ({ page }) => {
    const { box } = await openBoxDetail(page);
    await getButton(page, 'Share').click();

    const download = await shareFile(page, 'Share QR code image');

    const pngBytes = await readFile(await download.path());
    expect(PNG.sync.read(pngBytes)).toMatchObject({ width: 1_024, height: 1_024 });
    expect(decodeQrCode(pngBytes)).toBe(getChannelUrl(box, 'qr_code'));
  });
});

test.describe('the share sheet', () => {
  const shareOptions = [
    { name: 'WhatsApp', kind: 'whatsapp', dialogName: 'Share to WhatsApp' },
    { name: 'Email', kind: 'email', dialogName: 'Share by email' },
    { name: 'More', kind: 'copied_link', dialogName: 'Share with another app' },
  ] as const;

  for (const { name, kind, dialogName } of shareOptions) {
    test(`${name} shares the link of the ${kind} channel`, async ({ page }) => {
      const { box } = await openBoxDetail(page);
      await getButton(page, 'Share').click();

      await pressDialogButton(page, name);

      await expect(page.getByRole('dialog', { name: dialogName })).toContainText(
        getChannelUrl(box, kind),
      );
    });
  }

  test('Copy link puts the link on the clipboard', async ({ page }) => {
    const { box } = await openBoxDetail(page);
    await getButton(page, 'Share').click();

    await pressDialogButton(page, 'Copy link');

    await expect.poll(() => readClipboard(page)).toBe(getChannelUrl(box, 'copied_link'));
  });
});

test.describe('the poster', () => {
  test('has the question and a QR code of the link', async ({ page, secondPage }) => {
    const { box } = await openBoxDetail(page);

    await openPoster(page, secondPage);

    await expect(secondPage.getByRole('heading')).toHaveText(box.question);
    expect(decodeQrCode(await secondPage.screenshot())).toBe(getChannelUrl(box, 'qr_code'));
  });

  test('stays on one page and scannable with the longest content', async ({ page, secondPage }) => {
    const { box } = await openBoxDetail(page, {
      question: EXTREMES.question,
      slug: generateSlug().padEnd(40, 'w'),
      password: 'open sesame',
      emailMode: 'any',
    });

    await openPoster(page, secondPage);

    const pdfBytes = await secondPage.pdf({ preferCSSPageSize: true });
    expect(pdfBytes.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
    expect(decodeQrCode(await secondPage.screenshot())).toBe(getChannelUrl(box, 'qr_code'));
  });

  test('does not name the app on Enterprise', async ({ page, secondPage }) => {
    await openBoxDetail(page, {}, 'enterprise');

    await openPoster(page, secondPage);

    await expect(secondPage.getByRole('main')).not.toContainText(/unsaid/i);
  });
});

test.describe('channel links', () => {
  test('an open is counted for its channel', async ({ page }) => {
    const { box } = await openBoxDetail(page);
    await sendRequest('POST', `/public/boxes/${box.slug}/opens`, {
      body: { channelToken: getChannelToken(box, 'email') },
    });

    await page.reload();
    await getBoxCard(page, box).click();
    await getButton(page, /^Channel links/).click();

    await expect(getText(page, '1 open · under 5 sent')).toBeVisible();
    await expect(page.getByRole('progressbar').first()).toHaveAccessibleName('Opens from Email');
  });

  test('a new channel has its own link to copy', async ({ page }) => {
    const { owner } = await openBoxDetail(page);
    await getButton(page, /^Channel links/).click();

    await getButton(page, 'Add a channel').click();
    await getField(page, 'Channel name').fill(' Intranet ');
    await pressDialogButton(page, 'Create link');
    await getButton(page, 'Copy the link for Intranet').click();

    const [box] = await listBoxes(owner);
    await expect.poll(() => readClipboard(page)).toBe(getChannelUrl(box, 'custom'));
  });

  test('a custom channel is removed after a confirmation', async ({ page }) => {
    const { owner } = await openBoxDetail(page);
    await getButton(page, /^Channel links/).click();
    await getButton(page, 'Add a channel').click();
    await getField(page, 'Channel name').fill('Intranet');
    await pressDialogButton(page, 'Create link');

    await getButton(page, 'Remove Intranet').click();
    await pressDialogButton(page, 'Remove channel');

    await expect.poll(async () => (await listBoxes(owner))[0].channels).toHaveLength(4);
  });
});
