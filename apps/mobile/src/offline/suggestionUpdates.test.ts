import { buildMessage, buildSuggestion } from '../../test/factories';
import { EMPTY_OWNER_DATA } from './ownerData';
import { mergeSuggestions, mergeThread } from './suggestionUpdates';

test('a late response does not replace a row that has later activity', () => {
  const staleRow = buildSuggestion({ read: true });
  const currentRow = buildSuggestion({ id: staleRow.id, hasFollowUp: true });

  const data = mergeSuggestions(mergeSuggestions(EMPTY_OWNER_DATA, [currentRow]), [staleRow]);

  expect(data.suggestions[staleRow.id]).toEqual(currentRow);
});

test('a late response does not remove a newer message', () => {
  const messages = [buildMessage(), buildMessage()];
  const thread = { ...buildSuggestion(), messages, flaggedWords: [] };
  const staleThread = { ...thread, messages: messages.slice(0, 1) };

  const data = mergeThread(mergeThread(EMPTY_OWNER_DATA, thread), staleThread);

  expect(data.threads[thread.id]?.messages).toEqual(messages);
});
