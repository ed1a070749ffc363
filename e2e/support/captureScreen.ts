import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
/** Leaves out axe's best-practice rules, which concern web page landmarks that a phone lacks. */
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export function getScreenshotPath(fileName: string) {
  return path.join(OUTPUT_DIRECTORY, fileName);
}

/** Overwrites `fileName` until two screenshots in a row are equal, so that motion has ended. */
async function saveStableScreenshot(page: Page, fileName: string) {
  const options = { path: getScreenshotPath(fileName), animations: 'disabled' } as const;
  await expect(async () => {
    const previousImage = await page.screenshot(options);
    expect(previousImage.equals(await page.screenshot(options))).toBe(true);
  }).toPass({ intervals: [100], timeout: 30_000 });
}

/** Saves the current screen in both color schemes at both widths, and checks it with axe. */
export async function captureScreen(page: Page, name: string) {
  await page
    .getByTestId('dev-bar')
    .evaluateAll((bars) => bars.forEach((bar) => (bar.style.display = 'none')));
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await saveStableScreenshot(page, `${name}.${colorScheme}.${viewport.width}.png`);
    }
    const { violations } = await new AxeBuilder({ page })
      .withTags(WCAG_TAGS)
      .setLegacyMode()
      .analyze();
    const findings = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html}`),
    );
    expect.soft(findings, `axe findings on ${name} (${colorScheme})`).toEqual([]);
  }
}
