import { buildMessage, buildSuggestion, buildSuggestions, getIds } from '../../test/factories';
import type { Suggestion } from '../api/generated';
import { EMPTY_OWNER_DATA } from './ownerData';
import { mergeSuggestions, mergeThread } from './suggestionUpdates';
import { trimCache } from './trimCache';

const THREE_BYTE_TEXT = '意'.repeat(2000);

function buildDataWithThreads(rows: Suggestion[], messages = [buildMessage()]) {
  const threads = rows.map((row) => ({ ...row, messages, flaggedWords: [] }));
  return threads.reduce(mergeThread, EMPTY_OWNER_DATA);
}

function getUtf8ByteCount(text: string) {
  return encodeURIComponent(text).replace(/%../g, '.').length;
}

test('a small cache is unchanged', () => {
  const data = buildDataWithThreads(buildSuggestions(3));

  expect(trimCache(data)).toEqual(data);
});

test('maximum-length rows and threads stay under 2 MB', () => {
  const messages = Array.from({ length: 20 }, () => buildMessage({ body: THREE_BYTE_TEXT }));
  const data = buildDataWithThreads(buildSuggestions(600, { body: THREE_BYTE_TEXT }), messages);

  expect(getUtf8ByteCount(JSON.stringify(trimCache(data)))).toBeLessThan(2_000_000);
});

test('the newest 500 rows are kept', () => {
  const rows = buildSuggestions(600);

  const { suggestions } = trimCache(mergeSuggestions(EMPTY_OWNER_DATA, [...rows].reverse()));

  expect(Object.keys(suggestions)).toEqual(getIds(rows.slice(0, 500)));
});

test('an old row is kept if its thread was opened', () => {
  const oldRow = buildSuggestion();
  const data = mergeSuggestions(buildDataWithThreads([oldRow]), buildSuggestions(600));

  expect(trimCache(data).suggestions[oldRow.id]).toEqual(oldRow);
});

test('the 50 most recently opened threads are kept in order', () => {
  const rows = buildSuggestions(60);

  const { threads } = trimCache(buildDataWithThreads(rows));

  expect(Object.keys(threads)).toEqual(getIds(rows.slice(-50)));
});
