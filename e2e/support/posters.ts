import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { shareFile } from './boxes';

const A4_VIEWPORT = { width: 794, height: 1_123 };

/** Shares the poster of the box that is open in `appPage`, and lays it out in `posterPage`. */
export async function openPoster(appPage: Page, posterPage: Page) {
  const download = await shareFile(appPage, 'Poster');
  await posterPage.setViewportSize(A4_VIEWPORT);
  await posterPage.setContent(await readFile(await download.path(), 'utf8'));
}
