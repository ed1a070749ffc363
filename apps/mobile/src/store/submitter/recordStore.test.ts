import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  buildPublicThread,
  REPLY_TOKEN,
  SLUG,
  startSubmitterApp,
} from '../../../test/submitterApp';
import { runAction } from '../../../test/testApp';
import { signOut } from '../session';
import { updateDraft } from './drafts';
import { createRecordStore, loadRecordStores, useRecordStoresStatus } from './recordStore';
import { generateReplyToken } from './replyToken';
import { savedReplyStore, saveReply, summarizeThread } from './savedReplies';

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;
const MAX_BYTES_PER_CODE_UNIT = 3;
const summary = summarizeThread(buildPublicThread({ body: '語'.repeat(2_000) }));

async function getMaxValueBytes() {
  const values = Object.values(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
  return MAX_BYTES_PER_CODE_UNIT * Math.max(...values.map((value) => value?.length ?? 0));
}

test('500 long saved replies persist across a restart, within the value limit', async () => {
  const { restartApp } = await startSubmitterApp();
  await Promise.all(Array.from({ length: 500 }, () => saveReply(generateReplyToken(), summary)));

  await restartApp();

  expect(savedReplyStore.getRecords()).toHaveLength(500);
  expect(await getMaxValueBytes()).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
});

test('an oversized pasted draft stays within the value limit', async () => {
  await startSubmitterApp();

  updateDraft(SLUG, 'Question', { body: 'a'.repeat(3_000_000) });

  expect(await getMaxValueBytes()).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
});

test('signing out keeps saved replies', async () => {
  const { signIn, restartApp } = await startSubmitterApp();
  await signIn();
  await saveReply(REPLY_TOKEN, summary);

  await runAction(signOut);
  await restartApp();

  expect(savedReplyStore.getRecord(REPLY_TOKEN)).toBeDefined();
});

test('a store created after the load has its persisted records', async () => {
  await AsyncStorage.setItem('unsaid.submitter.note.1', '{"version":1,"value":"Text"}');
  await startSubmitterApp();

  const store = createRecordStore<string>('note', 1);

  expect(store.getRecord('1')).toBe('Text');
});

test('a store rejects writes after a failed read', async () => {
  await startSubmitterApp();
  jest.spyOn(AsyncStorage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));

  await loadRecordStores();

  expect(useRecordStoresStatus.getState()).toBe('error');
  expect(() => updateDraft(SLUG, 'Question', { body: 'Text' })).toThrow('before loadRecordStores');
});

test('a corrupt record does not hide the others', async () => {
  const { restartApp } = await startSubmitterApp();
  await AsyncStorage.setItem('unsaid.submitter.savedReply.corrupt', '{');
  await saveReply(REPLY_TOKEN, summary);

  await restartApp();

  expect(savedReplyStore.getRecords()).toMatchObject([{ replyToken: REPLY_TOKEN }]);
});
