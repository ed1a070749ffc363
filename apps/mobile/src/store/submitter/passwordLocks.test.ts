import { renderHook } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../test/httpStub';
import { SLUG, startSubmitterApp } from '../../../test/submitterApp';
import { dumpStorage } from '../../../test/testApp';
import { verifyPassword } from './access';
import { LOCK_DURATION_MS, usePasswordLock } from './passwordLocks';

const PASSWORD_ROUTE = 'POST /public/boxes/:slug/password';

async function startWithPassword() {
  const app = await startSubmitterApp();
  app.server.on<{ password: string }>(PASSWORD_ROUTE, ({ body }) =>
    body.password === 'lighthouse'
      ? { accessToken: 'access-token' }
      : buildErrorResponse(403, 'wrong_password', { remainingAttempts: 4 }),
  );
  return app;
}

async function failAttempts(attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) {
    await expect(verifyPassword(SLUG, 'incorrect')).rejects.toBeDefined();
  }
}

function getLock(slug = SLUG) {
  return renderHook(() => usePasswordLock(slug)).result.current;
}

test('a restart between wrong passwords does not reset the count', async () => {
  const { restartApp } = await startWithPassword();
  await failAttempts(4);
  await restartApp();

  await failAttempts(1);

  expect(getLock().lockedUntilMs).toBe(Date.now() + LOCK_DURATION_MS);
});

test('a lock applies to one box only', async () => {
  await startWithPassword();

  await failAttempts(5);

  expect(getLock('another-box').lockedUntilMs).toBe(0);
});

test('the correct password resets the count', async () => {
  await startWithPassword();
  await failAttempts(4);

  await verifyPassword(SLUG, 'lighthouse');

  expect(getLock().remainingAttempts).toBe(5);
});

test('neither the password nor the access token is persisted', async () => {
  await startWithPassword();

  await verifyPassword(SLUG, 'lighthouse');

  expect(await dumpStorage()).not.toMatch(/lighthouse|access-token/);
});

test('a lock set by the server lasts for its retryAfterSeconds', async () => {
  const { server } = await startWithPassword();
  server.on(PASSWORD_ROUTE, () =>
    buildErrorResponse(429, 'password_locked', { retryAfterSeconds: 60 }),
  );

  await failAttempts(1);

  expect(getLock().lockedUntilMs).toBe(Date.now() + 60_000);
});
