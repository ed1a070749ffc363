import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildErrorResponse } from '../../../test/httpStub';
import {
  buildPublicBox,
  buildPublicThread,
  SLUG,
  startSubmitterApp,
  SUBMIT_ROUTE,
  THREAD_ROUTE,
} from '../../../test/submitterApp';
import { dumpStorage } from '../../../test/testApp';
import { type DraftFields, draftStore, updateDraft } from './drafts';
import { savedReplyStore } from './savedReplies';
import { recoverDelivery, sendDraft } from './submission';

const box = buildPublicBox();

function writeDraft(fields: Partial<DraftFields> = {}) {
  updateDraft(SLUG, box.question, { body: 'Could stand-up be shorter?', ...fields });
  return draftStore.getRecord(SLUG)!;
}

async function startWithLostResponse(fields?: Partial<DraftFields>) {
  const app = await startSubmitterApp();
  const draft = writeDraft(fields);
  app.server.dropNextResponse(SUBMIT_ROUTE);
  await expect(sendDraft(box, draft, {})).rejects.toMatchObject({ code: 'network_error' });
  return { ...app, replyToken: draft.replyToken };
}

test('the reply token is persisted before the request is sent', async () => {
  const { server } = await startSubmitterApp();
  const draft = writeDraft();
  let storageAtRequest = '';
  server.on(SUBMIT_ROUTE, async () => {
    storageAtRequest = await dumpStorage();
    return { suggestionId: 'suggestion-1' };
  });

  await sendDraft(box, draft, {});

  expect(storageAtRequest).toContain(draft.replyToken);
});

test('a delivered draft becomes a saved reply', async () => {
  await startSubmitterApp();

  const { replyToken } = await sendDraft(box, writeDraft(), {});

  expect(savedReplyStore.getRecord(replyToken)).toMatchObject({ boxSlug: SLUG });
});

test('the draft after a delivery gets a new reply token', async () => {
  await startSubmitterApp();

  const { replyToken } = await sendDraft(box, writeDraft(), {});

  expect(writeDraft().replyToken).not.toBe(replyToken);
});

test('a name and a category that the box no longer takes are not sent', async () => {
  const { server } = await startSubmitterApp();

  await sendDraft(box, writeDraft({ displayName: 'Sam', category: 'Tools' }), {});

  expect(server.getRequests(SUBMIT_ROUTE)).toMatchObject([
    { body: { displayName: null, category: null } },
  ]);
});

test('clearing the text after a lost response keeps the reply token', async () => {
  const { replyToken } = await startWithLostResponse();

  const draft = writeDraft({ body: '' });

  expect(draft.replyToken).toBe(replyToken);
});

test('recovery keeps a draft that never reached the server', async () => {
  const { server } = await startWithLostResponse();
  server.on(THREAD_ROUTE, () => buildErrorResponse(404, 'not_found'));

  const delivery = await recoverDelivery(SLUG);

  expect(delivery).toBeNull();
  expect(draftStore.getRecord(SLUG)).toMatchObject({ isDeliveryUnknown: false });
});

test('recovery reports a delivered name that was then removed from the draft', async () => {
  const { server } = await startWithLostResponse({ displayName: 'Sam' });
  server.on(THREAD_ROUTE, () => buildPublicThread({ displayName: 'Sam' }));
  writeDraft({ displayName: '' });

  const delivery = await recoverDelivery(SLUG);

  expect(delivery).toMatchObject({ hasRemovedName: true, hasUnsentEdits: false });
});

test('the draft keeps the reply token if the reply cannot be persisted', async () => {
  const { replyToken } = await startWithLostResponse();
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  const delivery = await recoverDelivery(SLUG);

  expect(delivery).toMatchObject({ isSaved: false });
  expect(await dumpStorage()).toContain(replyToken);
});
