import type { Account, Box, Channel, Message, PlanLimits, Suggestion } from '../src/api/generated';

const CREATED_AT = '2026-03-02T09:00:00Z';

export const PLAN_LIMITS: Record<Account['plan'], PlanLimits> = {
  free: { plan: 'free', maxBoxes: 1, monthlySubmissions: 50, features: [] },
  pro: {
    plan: 'pro',
    maxBoxes: null,
    monthlySubmissions: 1000,
    features: ['custom_slug', 'branding', 'advanced_analytics', 'export'],
  },
  enterprise: {
    plan: 'enterprise',
    maxBoxes: null,
    monthlySubmissions: null,
    features: [
      'custom_slug',
      'branding',
      'advanced_analytics',
      'export',
      'api_access',
      'white_label',
    ],
  },
};

/** The id of a default box, which is also the box of a default suggestion. */
export const BOX_ID = 'box-1';

let lastSequence = 0;

export function getNextSequence() {
  lastSequence += 1;
  return lastSequence;
}

/** `limits` follows `plan`, which defaults to `pro`. */
export function buildAccount(overrides: Partial<Account> = {}): Account {
  const plan = overrides.plan ?? 'pro';
  return {
    id: 'owner-1',
    email: 'owner@example.com',
    displayName: 'Maya',
    plan,
    planRenewsAt: null,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    dailySummaryEnabled: false,
    createdAt: CREATED_AT,
    supportEmail: 'support@unsaid.example',
    limits: PLAN_LIMITS[plan],
    plans: Object.values(PLAN_LIMITS),
    usage: { submissionCount: 0, boxCount: 1, resetsAt: '2026-04-01T00:00:00Z', level: 'ok' },
    ...overrides,
  };
}

export function buildBox(overrides: Partial<Box> = {}): Box {
  const slug = overrides.slug ?? 'k7m2q9xd';
  return {
    id: BOX_ID,
    slug,
    url: `https://unsaid.example/b/${slug}`,
    question: 'What should we change?',
    description: '',
    categories: [],
    status: 'active',
    effectiveState: overrides.status ?? 'active',
    identityMode: 'anonymous',
    hasPassword: false,
    emailMode: 'off',
    allowedDomains: [],
    maxSubmissions: null,
    expiresAt: null,
    brandColor: null,
    logoUrl: null,
    blockedWords: [],
    submissionCount: 0,
    monthSubmissionCount: 0,
    unreadCount: 0,
    flaggedCount: 0,
    channels: [],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildChannel(overrides: Partial<Channel> = {}): Channel {
  const token = `token${getNextSequence()}`;
  return {
    id: `channel-${token}`,
    kind: 'custom',
    label: 'Newsletter',
    token,
    url: `https://unsaid.example/b/k7m2q9xd?c=${token}`,
    openCount: 0,
    submitCount: 0,
    ...overrides,
  };
}

/** Each suggestion is newer than those built before it. */
export function buildSuggestion(overrides: Partial<Suggestion> = {}): Suggestion {
  const activitySequence = getNextSequence();
  return {
    id: `suggestion-${activitySequence}`,
    boxId: BOX_ID,
    body: 'Could stand-up be shorter?',
    category: null,
    displayName: null,
    verified: false,
    read: false,
    starred: false,
    moderation: 'visible',
    resolutionStatus: 'open',
    replied: false,
    awaitingReply: true,
    hasFollowUp: false,
    createdAt: CREATED_AT,
    lastActivityAt: CREATED_AT,
    activitySequence,
    searchExcerpt: null,
    ...overrides,
  };
}

/** Returns the suggestions in inbox order, newest first. */
export function buildSuggestions(count: number, overrides: Partial<Suggestion> = {}) {
  return Array.from({ length: count }, () => buildSuggestion(overrides)).reverse();
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${getNextSequence()}`,
    author: 'owner',
    body: 'Thanks, we will try that.',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function getIds(items: { id: string }[]) {
  return items.map((item) => item.id);
}
