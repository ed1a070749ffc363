import type { Page } from '@playwright/test';

import { API_URL } from './environment';

/** Fails every API request while the preview still loads. Returns a function that undoes it. */
export async function blockServer(page: Page) {
  const urlPattern = `${API_URL}/**`;
  await page.route(urlPattern, (route) => route.abort());
  return () => page.unroute(urlPattern);
}

/** Leaves requests for `pathname` pending, which holds a screen in its loading state. */
export async function stallRequests(page: Page, pathname: string) {
  await page.route(
    (url) => url.origin === API_URL && url.pathname === pathname,
    () => {},
  );
}

export async function failRequests(page: Page, pathname: string) {
  await page.route(
    (url) => url.origin === API_URL && url.pathname === pathname,
    (route) =>
      route.fulfill({
        status: 500,
        json: { code: 'internal_error', message: 'Injected failure.' },
      }),
  );
}
