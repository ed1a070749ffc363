import { renderHook } from '@testing-library/react-native';

import { BOX_ID, buildAccount, buildBox, buildChannel } from '../../test/factories';
import { buildErrorResponse } from '../../test/httpStub';
import type { OwnerFixtures } from '../../test/ownerApiStub';
import { dumpStorage, getToast, runAction, startTestApp } from '../../test/testApp';
import {
  createBox,
  createChannel,
  deleteBox,
  deleteChannel,
  deleteLogo,
  updateBox,
  uploadLogo,
  useBoxes,
  useCanCreateBox,
} from './boxes';
import { useRejectedBoxEdits } from './unsentText';

const NEW_BOX = { question: 'How was the event?', status: 'active' } as const;
const PASSWORD = 'correct horse';
const LOGO_URL = 'https://unsaid.example/logo.png';

async function renderBoxes(fixtures: OwnerFixtures = {}) {
  const app = await startTestApp(fixtures);
  const { result } = renderHook(() => ({
    ...useBoxes(),
    canCreateBox: useCanCreateBox(),
    rejectedEdits: useRejectedBoxEdits(),
  }));
  return { ...app, result };
}

async function createBoxOffline() {
  const app = await renderBoxes({ account: buildAccount({ plan: 'free' }), boxes: [] });
  await app.setConnected(false);
  const outcome = await runAction(() => createBox(BOX_ID, NEW_BOX));
  return { ...app, outcome };
}

describe('online', () => {
  test('a created box has its link when the promise resolves', async () => {
    const { result } = await renderBoxes({ boxes: [] });

    const outcome = await runAction(() => createBox(BOX_ID, NEW_BOX));

    expect(outcome).toBe('saved');
    expect(result.current.boxes).toMatchObject([{ ...NEW_BOX, url: expect.any(String) }]);
  });

  test('a created box is listed first', async () => {
    const { result } = await renderBoxes();

    await runAction(() => createBox('box-2', NEW_BOX));

    expect(result.current.boxes).toMatchObject([{ id: 'box-2' }, { id: BOX_ID }]);
  });

  test('a rejection goes to the caller alone and is rolled back', async () => {
    const { server, result } = await renderBoxes();
    server.on('PATCH /boxes/:id', () => buildErrorResponse(409, 'slug_taken'));

    const outcome = runAction(() => updateBox(BOX_ID, { slug: 'ideas', description: 'New' }));

    await expect(outcome).rejects.toMatchObject({ code: 'slug_taken' });
    expect(result.current).toMatchObject({ boxes: [{ description: '' }], rejectedEdits: [] });
    expect(getToast()).toBeNull();
  });

  test('a 5xx resolves to "queued"', async () => {
    const { server } = await renderBoxes();
    server.on('PATCH /boxes/:id', () => buildErrorResponse(500, 'internal_error'));

    expect(await runAction(() => updateBox(BOX_ID, { description: 'New' }))).toBe('queued');
  });

  test('deleting the only box on Free allows a new one', async () => {
    const { server, result } = await renderBoxes({ account: buildAccount({ plan: 'free' }) });

    await runAction(() => deleteBox(BOX_ID));

    expect(result.current).toMatchObject({ boxes: [], canCreateBox: true });
    expect(server.boxes).toEqual([]);
  });
});

describe('a box created offline', () => {
  test('is listed without a link and counts toward the plan limit', async () => {
    const { outcome, result } = await createBoxOffline();

    expect(outcome).toBe('queued');
    expect(result.current.boxes).toMatchObject([{ ...NEW_BOX, url: null }]);
    expect(result.current.canCreateBox).toBe(false);
  });

  test('gets its link and its later edits on reconnect', async () => {
    const { result, setConnected } = await createBoxOffline();
    await runAction(() => updateBox(BOX_ID, { description: 'New' }));

    await setConnected(true);

    expect(result.current.boxes).toMatchObject([{ description: 'New', url: expect.any(String) }]);
  });

  test('keeps its input and its later edits if the server rejects it', async () => {
    const { server, result, setConnected, restartApp } = await createBoxOffline();
    await runAction(() => updateBox(BOX_ID, { description: 'New' }));
    server.on('POST /boxes', () => buildErrorResponse(403, 'box_limit_reached'));

    await setConnected(true);
    await restartApp();

    const fields = { ...NEW_BOX, description: 'New' };
    expect(result.current).toMatchObject({
      boxes: [],
      rejectedEdits: [{ boxId: BOX_ID, isNewBox: true, errorCode: 'box_limit_reached', fields }],
    });
  });
});

describe('passwords', () => {
  test('a password is not written to the device while it is being sent', async () => {
    const { server } = await renderBoxes();
    server.delayNextResponse('PATCH /boxes/:id');

    await runAction(() => void updateBox(BOX_ID, { password: PASSWORD }));

    expect(server.boxes[0]?.hasPassword).toBe(true);
    expect(await dumpStorage()).not.toContain(PASSWORD);
  });

  test('creating a box with a password rejects while offline', async () => {
    const { result, setConnected } = await renderBoxes({ boxes: [] });
    await setConnected(false);

    const outcome = runAction(() => createBox(BOX_ID, { ...NEW_BOX, password: PASSWORD }));

    await expect(outcome).rejects.toMatchObject({ code: 'network_error' });
    expect(result.current.boxes).toEqual([]);
  });

  test('a new password is sent after a queued removal', async () => {
    const { server, result } = await renderBoxes({ boxes: [buildBox({ hasPassword: true })] });
    const releaseResponse = server.delayNextResponse('PATCH /boxes/:id');
    await runAction(() => void updateBox(BOX_ID, { description: 'New' }));
    await runAction(() => void updateBox(BOX_ID, { password: null }));

    await runAction(() => void updateBox(BOX_ID, { password: PASSWORD }));
    await runAction(releaseResponse);

    expect(result.current.boxes[0]?.hasPassword).toBe(true);
  });
});

describe('channels', () => {
  test('a channel created offline has no link', async () => {
    const { result, setConnected } = await renderBoxes();
    await setConnected(false);

    await runAction(() => createChannel(BOX_ID, ' Slack '));

    expect(result.current.boxes[0]?.channels).toMatchObject([{ label: 'Slack', url: null }]);
  });

  test('a saved channel has its link', async () => {
    const { result } = await renderBoxes();

    await runAction(() => createChannel(BOX_ID, 'Slack'));

    expect(result.current.boxes[0]?.channels).toMatchObject([{ url: expect.any(String) }]);
  });

  test('a deleted channel is removed on the server', async () => {
    const channel = buildChannel();
    const { server } = await renderBoxes({ boxes: [buildBox({ channels: [channel] })] });

    await runAction(() => deleteChannel(BOX_ID, channel.id));

    expect(server.boxes[0]?.channels).toEqual([]);
  });
});

describe('logos', () => {
  test('an upload sets logoUrl', async () => {
    const { server, result } = await renderBoxes();
    server.on('PUT /boxes/:id/logo', () => buildBox({ logoUrl: LOGO_URL }));

    await runAction(() => uploadLogo(BOX_ID, { uri: 'file:///logo', formDataPart: new Blob() }));

    expect(result.current.boxes[0]?.logoUrl).toBe(LOGO_URL);
  });

  test('a React Native file descriptor is appended to the form data unchanged', async () => {
    const { server } = await renderBoxes();
    server.on('PUT /boxes/:id/logo', () => buildBox());
    const descriptor = { uri: 'file:///logo', type: 'image/png', name: 'image' };
    const append = jest.spyOn(FormData.prototype, 'append');

    await runAction(() =>
      uploadLogo(BOX_ID, { uri: descriptor.uri, formDataPart: descriptor as unknown as Blob }),
    );

    expect(append).toHaveBeenLastCalledWith('file', descriptor);
  });

  test('a deletion clears logoUrl', async () => {
    const { server, result } = await renderBoxes({ boxes: [buildBox({ logoUrl: LOGO_URL })] });
    server.on('DELETE /boxes/:id/logo', () => undefined);

    await runAction(() => deleteLogo(BOX_ID));

    expect(result.current.boxes[0]?.logoUrl).toBeNull();
  });
});

test('a cached active box is expired once its expiresAt has passed', async () => {
  const box = buildBox({ effectiveState: 'active', expiresAt: '2020-01-31T17:00:00Z' });

  const { result } = await renderBoxes({ boxes: [box] });

  expect(result.current.boxes).toMatchObject([{ effectiveState: 'expired' }]);
});
