import {
  BOX_ID,
  buildAccount,
  buildBox,
  buildChannel,
  buildMessage,
  buildSuggestion,
} from '../../test/factories';
import type { Box } from '../api/generated';
import { applyWrite } from './applyWrite';
import { EMPTY_OWNER_DATA, MAX_COUNT, type OwnerData } from './ownerData';
import type { BoxChanges, SuggestionChanges, Write } from './writes';

const channel = buildChannel();

function buildData(boxOverrides: Partial<Box> = {}): OwnerData {
  const counts = { submissionCount: 8, unreadCount: 5, flaggedCount: 2 };
  return {
    ...EMPTY_OWNER_DATA,
    account: buildAccount(),
    boxes: [buildBox({ ...counts, channels: [channel], ...boxOverrides })],
    suggestions: {
      unread: buildSuggestion({ id: 'unread' }),
      read: buildSuggestion({ id: 'read', read: true }),
      flagged: buildSuggestion({ id: 'flagged', moderation: 'flagged' }),
    },
  };
}

function applyBoxUpdate(data: OwnerData, fields: BoxChanges) {
  return applyWrite(data, { type: 'updateBox', boxId: BOX_ID, fields }).boxes[0];
}

describe.each<Write>([
  { type: 'updateAccount', changes: { displayName: 'Noor' } },
  { type: 'createBox', boxId: 'new', fields: { question: 'Any ideas?' }, createdAt: '2026-03-02' },
  { type: 'updateBox', boxId: BOX_ID, fields: { status: 'inactive' } },
  { type: 'deleteBox', boxId: BOX_ID },
  { type: 'createChannel', boxId: BOX_ID, channelId: 'new', label: 'Slack' },
  { type: 'deleteChannel', boxId: BOX_ID, channelId: channel.id },
  { type: 'updateSuggestions', ids: ['unread'], changes: { read: true } },
  { type: 'deleteSuggestions', ids: ['unread'] },
  { type: 'sendReply', suggestionId: 'unread', message: { ...buildMessage(), body: 'Thanks' } },
])('$type', (write) => {
  test('returns changed data without mutating its input', () => {
    const data = buildData();
    const initialJson = JSON.stringify(data);

    expect(applyWrite(data, write)).not.toEqual(data);
    expect(JSON.stringify(data)).toBe(initialJson);
  });

  test('is idempotent', () => {
    const data = applyWrite(buildData(), write);

    expect(applyWrite(data, write)).toEqual(data);
  });
});

describe('box counts', () => {
  test.each<[string, SuggestionChanges, number, number]>([
    ['unread', { read: true }, 4, 2],
    ['unread', { starred: true }, 5, 2],
    ['unread', { moderation: 'hidden' }, 4, 2],
    ['read', { read: true }, 5, 2],
    ['read', { read: false }, 6, 2],
    ['flagged', { read: true }, 5, 2],
    ['flagged', { moderation: 'visible' }, 6, 1],
    ['missing', { read: true }, 5, 2],
  ])(
    'a %s row with %j gives %i unread and %i flagged',
    (id, changes, unreadCount, flaggedCount) => {
      const { boxes } = applyWrite(buildData(), { type: 'updateSuggestions', ids: [id], changes });

      expect(boxes[0]).toMatchObject({ unreadCount, flaggedCount });
    },
  );

  test('deleted rows are subtracted', () => {
    const ids = ['unread', 'read', 'flagged'];

    const { boxes } = applyWrite(buildData(), { type: 'deleteSuggestions', ids });

    expect(boxes[0]).toMatchObject({ unreadCount: 4, flaggedCount: 1 });
  });

  test('a capped count is not decremented', () => {
    const data = buildData({ unreadCount: MAX_COUNT });

    const { boxes } = applyWrite(data, { type: 'deleteSuggestions', ids: ['unread'] });

    expect(boxes[0]?.unreadCount).toBe(MAX_COUNT);
  });
});

describe('box writes', () => {
  test.each<[BoxChanges, string]>([
    [{ status: 'inactive' }, 'inactive'],
    [{ expiresAt: '2020-01-01T00:00:00Z' }, 'expired'],
    [{ maxSubmissions: 8 }, 'full'],
    [{ maxSubmissions: 9 }, 'active'],
  ])('%j makes the box %s', (fields, expectedState) => {
    expect(applyBoxUpdate(buildData(), fields)?.effectiveState).toBe(expectedState);
  });

  test('a box activated after the monthly limit is reached is over quota', () => {
    const account = buildAccount({ usage: { ...buildAccount().usage, level: 'reached' } });

    const box = applyBoxUpdate({ ...buildData(), account }, { status: 'active' });

    expect(box?.effectiveState).toBe('over_quota');
  });

  test('an undefined field is unchanged', () => {
    const box = applyBoxUpdate(buildData({ description: 'Weekly' }), { description: undefined });

    expect(box?.description).toBe('Weekly');
  });

  test('a requested slug is not shown before the server grants it', () => {
    expect(applyBoxUpdate(buildData({ slug: 'old' }), { slug: 'new' })?.slug).toBe('old');
  });

  test('deleting a box removes its suggestions', () => {
    expect(applyWrite(buildData(), { type: 'deleteBox', boxId: BOX_ID }).suggestions).toEqual({});
  });
});
