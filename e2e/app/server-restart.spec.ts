import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { createBox, createOwner, createSuggestion } from '../support/api';
import { getText } from '../support/app';
import { API_PORT, CHROMIUM_PATH, SERVER_ENVIRONMENT } from '../support/environment';
import { getRow, openInbox, writeReply } from '../support/inbox';
import { openBoxLink, openThread, submitSuggestion } from '../support/submitter';
import { expect, test } from '../support/test';

// These tests restart a second server on the same database, so that other tests are unaffected.
const SECOND_API_PORT = String(Number(API_PORT) + 50);

test.describe.configure({ mode: 'default' });
test.use({
  launchOptions: {
    executablePath: CHROMIUM_PATH,
    args: [`--host-resolver-rules=MAP 127.0.0.1:${API_PORT} 127.0.0.1:${SECOND_API_PORT}`],
  },
});

let serverProcess: ChildProcess;

async function startServer() {
  serverProcess = spawn('poetry', ['run', 'python', '-m', 'dev'], {
    cwd: path.join(__dirname, '../../apps/api'),
    env: { ...process.env, ...SERVER_ENVIRONMENT, API_PORT: SECOND_API_PORT },
    stdio: 'ignore',
  });
  await expect(() => fetch(`http://127.0.0.1:${SECOND_API_PORT}/health`)).toPass();
}

async function killServer() {
  serverProcess.kill('SIGKILL');
  await once(serverProcess, 'exit');
}

test.beforeEach(startServer);
test.afterEach(killServer);

test('a suggestion appears in an open inbox after a server restart', async ({
  page: ownerPage,
  secondPage: submitterPage,
}) => {
  const owner = await createOwner();
  const box = await createBox(owner);
  await openInbox(ownerPage, owner);
  await expect(getText(ownerPage, 'No suggestions yet')).toBeVisible();

  await killServer();
  await startServer();
  await openBoxLink(submitterPage, box);
  await submitSuggestion(submitterPage, 'Sent after the restart.');

  await expect(getRow(ownerPage, 'Sent after the restart.')).toBeVisible();
});

test('a reply appears in an open thread after a server restart', async ({
  page: ownerPage,
  secondPage: submitterPage,
}) => {
  const owner = await createOwner();
  const suggestion = await createSuggestion(await createBox(owner));
  await openThread(submitterPage, suggestion.replyToken);
  await openInbox(ownerPage, owner);
  await getRow(ownerPage, suggestion.body).click();

  await killServer();
  await startServer();
  await writeReply(ownerPage, 'Answered after the restart.');

  await expect(getText(submitterPage, 'Answered after the restart.')).toBeVisible({
    timeout: 45_000,
  });
});
