import { existsSync } from 'node:fs';
import path from 'node:path';

export const API_PORT = process.env.E2E_API_PORT ?? '8010';
const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '5183';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export const SERVER_ENVIRONMENT = {
  API_HOST: '127.0.0.1',
  API_PORT,
  PREVIEW_PORT,
  DATABASE_URL: getTestDatabaseUrl(),
};

/** Undefined selects Playwright's own browser. */
export const CHROMIUM_PATH = process.env.CHROMIUM_PATH ?? findExecutable('chromium');

function getTestDatabaseUrl() {
  return (process.env.DATABASE_URL ?? 'postgresql:///unsaid_dev').replace(/(\?|$)/, '_e2e$1');
}

function findExecutable(name: string) {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  return directories.map((directory) => path.join(directory, name)).find(existsSync);
}
