import { buildErrorResponse } from '../../test/httpStub';
import { advanceTime, startTestApp } from '../../test/testApp';
import { isOffline } from './connectivity';
import { refreshOwnerData } from './refresh';

async function startWithUnreachableServer() {
  const app = await startTestApp();
  app.server.isReachable = false;
  await refreshOwnerData();
  return app;
}

test('an unreachable server counts as offline', async () => {
  await startWithUnreachableServer();

  expect(isOffline()).toBe(true);
});

test('an error response does not count as offline', async () => {
  const { server } = await startTestApp();
  server.on('GET /:resource', () => buildErrorResponse(500, 'internal_error'));

  await refreshOwnerData();

  expect(isOffline()).toBe(false);
});

test('recovery is detected within 15 seconds after a long outage', async () => {
  const { server } = await startWithUnreachableServer();
  await advanceTime(600_000);

  server.isReachable = true;
  await advanceTime(15_000);

  expect(isOffline()).toBe(false);
});

test('probing stops after recovery', async () => {
  const { server } = await startWithUnreachableServer();

  server.isReachable = true;
  await advanceTime(60_000);

  expect(server.getRequests('GET /health')).toHaveLength(1);
});
