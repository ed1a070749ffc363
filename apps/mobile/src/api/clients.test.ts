import { buildErrorResponse, StubResponse } from '../../test/httpStub';
import { advanceTime, runAction, startTestApp } from '../../test/testApp';
import { useSessionStore } from '../store/session';
import { getPublicBoxOptions, getPublicThreadOptions } from './clients';
import { getErrorMessage } from './errorMessages';
import { toApiError } from './errors';
import { getAccount, getPublicThread, listBoxes } from './generated';

describe('credentials', () => {
  test('an owner request carries the session token', async () => {
    const { server } = await startTestApp();

    await getAccount();

    expect(server.requests[0]?.headers.Authorization).toBe('Bearer session-1');
  });

  test('a submitter request carries no session token while an owner is signed in', async () => {
    const { server } = await startTestApp();
    server.on('GET /public/thread', () => ({}));

    await getPublicThread(getPublicThreadOptions('reply-token'));

    expect(server.requests[0]?.headers.Authorization).toBeUndefined();
    expect(server.requests[0]?.headers['X-Reply-Token']).toBe('reply-token');
  });

  test('a connection id is stable for one box and differs between boxes', () => {
    const { headers } = getPublicBoxOptions('first');

    expect(getPublicBoxOptions('first').headers).toEqual(headers);
    expect(getPublicBoxOptions('second').headers).not.toEqual(headers);
  });

  test('a late 401 from the previous session does not end the current one', async () => {
    const { server, signIn } = await startTestApp();
    const removeHandler = server.on('GET /boxes', () => buildErrorResponse(401, 'unauthorized'));
    const releaseResponse = server.delayNextResponse('GET /boxes');
    const result = listBoxes().catch(toApiError);
    await advanceTime();
    removeHandler();
    await signIn();

    await runAction(releaseResponse);

    expect(await result).toMatchObject({ code: 'cancelled' });
    expect(useSessionStore.getState().status).toBe('signedIn');
  });
});

describe('errors', () => {
  test('an error response rejects with its code and details', async () => {
    const { server } = await startTestApp();
    server.on('GET /account', () =>
      buildErrorResponse(429, 'rate_limited', { retryAfterSeconds: 30 }),
    );

    await expect(getAccount()).rejects.toMatchObject({
      code: 'rate_limited',
      status: 429,
      retryAfterSeconds: 30,
    });
  });

  test.each([
    [502, 'network_error'],
    [413, 'payload_too_large'],
    [418, 'unknown_error'],
  ])('status %i with a plain-text body rejects with %s', async (status, code) => {
    const { server } = await startTestApp();
    server.on('GET /account', () => new StubResponse(status, 'Proxy error'));

    await expect(getAccount()).rejects.toMatchObject({ code });
  });

  test('an unknown error code gets the generic message', async () => {
    const { server } = await startTestApp();
    server.on('GET /account', () => new StubResponse(403, { code: 'new_code', message: 'New.' }));

    const message = await getAccount().catch(getErrorMessage);

    expect(message).toBe('Something went wrong. Please try again.');
  });

  test('the message of an unexpected exception is not shown to the user', () => {
    expect(getErrorMessage(new TypeError('value is undefined'))).not.toContain('undefined');
  });
});
