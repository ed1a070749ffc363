import type { Account, Box, Channel, Message, Suggestion } from '../api/generated';

/** The server stops counting suggestions at this value. */
export const MAX_COUNT = 1_000;

/** `token` and `url` are null until the server has created the channel. */
export interface OwnerChannel extends Omit<Channel, 'token' | 'url'> {
  token: string | null;
  url: string | null;
}

/** `slug` and `url` are null until the server has created the box. */
export interface OwnerBox extends Omit<Box, 'slug' | 'url' | 'channels'> {
  slug: string | null;
  url: string | null;
  channels: OwnerChannel[];
}

interface ThreadDetails {
  messages: Message[];
  flaggedWords: string[];
}

/** Everything that the app holds of an owner's server data. Records are keyed by suggestion id. */
export interface OwnerData {
  account: Account | null;
  boxes: OwnerBox[];
  /** Distinguishes an owner without boxes from one whose boxes were never fetched. */
  hasLoadedBoxes: boolean;
  suggestions: Record<string, Suggestion>;
  /** In order of loading, most recent last. */
  threads: Record<string, ThreadDetails>;
}

export type OwnerDataUpdate = (data: OwnerData) => OwnerData;

export const EMPTY_OWNER_DATA: OwnerData = {
  account: null,
  boxes: [],
  hasLoadedBoxes: false,
  suggestions: {},
  threads: {},
};

/** A count at `MAX_COUNT` is only a lower bound, so `delta` cannot be applied to it. */
export function adjustCount(count: number, delta: number): number {
  return count >= MAX_COUNT ? count : Math.max(0, count + delta);
}
