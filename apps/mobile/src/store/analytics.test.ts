import { BOX_ID } from '../../test/factories';
import { buildErrorResponse } from '../../test/httpStub';
import { runAction, startTestApp } from '../../test/testApp';
import { loadAnalytics, updateAnalyticsQuery, useAnalyticsStore } from './analytics';
import { signOut } from './session';

const ROUTE = 'GET /analytics';

/** The stubbed response is the request's query, which identifies the request that was stored. */
async function startAnalyticsApp() {
  const app = await startTestApp();
  app.server.on(ROUTE, ({ query }) => query);
  return app;
}

function getAnalytics() {
  return useAnalyticsStore.getState().result?.analytics;
}

test('a changed query is loaded with its box, dates and interval', async () => {
  await startAnalyticsApp();
  const period = { startDate: '2026-03-01', endDate: '2026-03-31' };

  await runAction(() => updateAnalyticsQuery({ boxId: BOX_ID, period }));

  expect(getAnalytics()).toEqual({ boxId: BOX_ID, interval: 'day', ...period });
});

test('a late response does not replace that of a newer query', async () => {
  const { server } = await startAnalyticsApp();
  const releaseResponse = server.delayNextResponse(ROUTE);
  await runAction(() => void loadAnalytics());

  await runAction(() => updateAnalyticsQuery({ interval: 'week' }));
  await runAction(releaseResponse);

  expect(getAnalytics()?.interval).toBe('week');
});

test('a failed reload keeps the previous result', async () => {
  const { server } = await startAnalyticsApp();
  await runAction(loadAnalytics);
  server.on(ROUTE, () => buildErrorResponse(500, 'internal_error'));

  await runAction(loadAnalytics);

  expect(getAnalytics()).toBeDefined();
  expect(useAnalyticsStore.getState().error?.code).toBe('internal_error');
});

test('a query for a deleted box falls back to all boxes', async () => {
  const { server } = await startTestApp();
  server.on(ROUTE, ({ query }) => (query.boxId ? buildErrorResponse(404, 'not_found') : query));

  await runAction(() => updateAnalyticsQuery({ boxId: BOX_ID }));

  expect(useAnalyticsStore.getState()).toMatchObject({
    result: { query: { boxId: undefined } },
    error: null,
  });
});

test('a response after sign-out leaves the store in its initial state', async () => {
  const { server } = await startAnalyticsApp();
  const releaseResponse = server.delayNextResponse(ROUTE);
  await runAction(() => void loadAnalytics());

  await runAction(signOut);
  await runAction(releaseResponse);

  expect(useAnalyticsStore.getState()).toEqual(useAnalyticsStore.getInitialState());
});
