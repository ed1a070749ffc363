import type { Account, Box, Message, Suggestion } from '../api/generated';

export type AccountChanges = Partial<
  Pick<Account, 'displayName' | 'timeZone' | 'dailySummaryEnabled'>
>;

export type SuggestionChanges = Partial<
  Pick<Suggestion, 'read' | 'starred' | 'moderation' | 'resolutionStatus'>
>;

type EditableBoxField =
  | 'question'
  | 'description'
  | 'categories'
  | 'status'
  | 'identityMode'
  | 'emailMode'
  | 'allowedDomains'
  | 'maxSubmissions'
  | 'expiresAt'
  | 'slug'
  | 'brandColor'
  | 'blockedWords';

/** Writes are stored on the device, so they can remove a password but never carry one. */
export type BoxChanges = Partial<Pick<Box, EditableBoxField>> & { password?: null };

export type NewBoxFields = BoxChanges & { question: string };

/**
 * A change that can wait in the queue. Values are absolute and ids are client-made, so sending or
 * applying a write twice has the effect of doing it once. This shape is persisted.
 */
export type Write =
  | { type: 'updateAccount'; changes: AccountChanges }
  | { type: 'createBox'; boxId: string; fields: NewBoxFields; createdAt: string }
  | { type: 'updateBox'; boxId: string; fields: BoxChanges }
  | { type: 'deleteBox'; boxId: string }
  | { type: 'createChannel'; boxId: string; channelId: string; label: string }
  | { type: 'deleteChannel'; boxId: string; channelId: string }
  | { type: 'updateSuggestions'; ids: string[]; changes: SuggestionChanges }
  | { type: 'deleteSuggestions'; ids: string[] }
  | { type: 'sendReply'; suggestionId: string; message: Message & { body: string } };

export type ReplyWrite = Extract<Write, { type: 'sendReply' }>;
