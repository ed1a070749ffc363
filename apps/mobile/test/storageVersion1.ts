/**
 * Version 1 of the owner's persisted state. These values must not change: a type error here means
 * that a stored format has changed, and that its store needs a new `version` and a `migrate`.
 */
import type { OwnerData } from '../src/offline/ownerData';
import type { ReplyWrite, Write } from '../src/offline/writes';
import type { UnsentTextState } from '../src/store/unsentText';

const createdAt = '2026-03-02T09:00:00Z';

export const cache: OwnerData = {
  account: {
    id: 'owner-1',
    email: 'owner@example.com',
    displayName: 'Maya',
    plan: 'pro',
    planRenewsAt: null,
    timeZone: 'UTC',
    dailySummaryEnabled: true,
    createdAt,
    supportEmail: 'support@unsaid.example',
    limits: { plan: 'pro', maxBoxes: null, monthlySubmissions: 1000, features: ['export'] },
    plans: [{ plan: 'pro', maxBoxes: null, monthlySubmissions: 1000, features: ['export'] }],
    usage: { submissionCount: 1, boxCount: 1, resetsAt: '2026-04-01T00:00:00Z', level: 'ok' },
  },
  boxes: [
    {
      id: 'box-1',
      slug: 'k7m2q9xd',
      url: 'https://unsaid.example/b/k7m2q9xd',
      question: 'What should we change?',
      description: '',
      categories: ['Meetings'],
      status: 'active',
      effectiveState: 'active',
      identityMode: 'anonymous',
      hasPassword: false,
      emailMode: 'off',
      allowedDomains: [],
      maxSubmissions: null,
      expiresAt: null,
      brandColor: null,
      logoUrl: null,
      blockedWords: [],
      submissionCount: 1,
      monthSubmissionCount: 1,
      unreadCount: 0,
      flaggedCount: 0,
      channels: [
        {
          id: 'channel-1',
          kind: 'qr_code',
          label: 'QR code',
          token: 'token1',
          url: 'https://unsaid.example/b/k7m2q9xd?c=token1',
          openCount: 3,
          submitCount: 0,
        },
      ],
      createdAt,
      updatedAt: createdAt,
    },
  ],
  hasLoadedBoxes: true,
  suggestions: {
    'suggestion-1': {
      id: 'suggestion-1',
      boxId: 'box-1',
      body: 'Could stand-up be shorter?',
      category: 'Meetings',
      displayName: null,
      verified: false,
      read: true,
      starred: false,
      moderation: 'visible',
      resolutionStatus: 'open',
      replied: true,
      awaitingReply: false,
      hasFollowUp: false,
      createdAt,
      lastActivityAt: createdAt,
      activitySequence: 1,
      searchExcerpt: null,
    },
  },
  threads: {
    'suggestion-1': {
      messages: [{ id: 'message-1', author: 'owner', body: 'How short?', createdAt }],
      flaggedWords: [],
    },
  },
};

const replyWrite: ReplyWrite = {
  type: 'sendReply',
  suggestionId: 'suggestion-1',
  message: { id: 'message-2', author: 'owner', body: 'Agreed.', createdAt },
};

export const writes: Write[] = [
  { type: 'updateAccount', changes: { displayName: 'Maya R' } },
  { type: 'createBox', boxId: 'box-2', fields: { question: 'Any ideas?' }, createdAt },
  { type: 'updateBox', boxId: 'box-2', fields: { status: 'active', password: null } },
  { type: 'createChannel', boxId: 'box-2', channelId: 'channel-2', label: 'Slack' },
  { type: 'deleteChannel', boxId: 'box-2', channelId: 'channel-2' },
  { type: 'deleteBox', boxId: 'box-2' },
  { type: 'updateSuggestions', ids: ['suggestion-1'], changes: { starred: true } },
  replyWrite,
  { type: 'deleteSuggestions', ids: ['suggestion-1'] },
];

export const unsentText: UnsentTextState = {
  replyDrafts: { 'suggestion-1': 'We could' },
  failedReplies: [replyWrite],
  rejectedBoxEdits: [
    {
      boxId: 'box-1',
      isNewBox: false,
      fields: { slug: 'ideas' },
      errorCode: 'slug_taken',
      errorMessage: 'That link is taken. Try another.',
    },
  ],
};
