import { type AppLink, parseLink } from '../../../navigation/parseLink';
import { parseReplyToken } from '../../../store/submitter/replyToken';

const SLUG_PATTERN = /^[a-z0-9-]{3,40}$/;
/** A random reply token has about five digits followed by a letter. Words rarely have two. */
const MAX_DIGIT_LETTER_PAIRS = 1;
/** Text this long may be a reply token with a few characters missing. */
const MIN_MISTYPED_TOKEN_LENGTH = 22;

export type Entry =
  | Extract<AppLink, { kind: 'box' | 'replies' }>
  /** `fallbackSlug` is set if the text is as plausibly a custom slug as a reply token. */
  | { kind: 'replyToken'; replyToken: string; fallbackSlug: string | null };

/** A slug travels in a URL, so text that resembles a reply token is never used as a slug. */
function parseSlug(text: string): string | null {
  const slug = text.trim().toLowerCase();
  const digitLetterPairCount = slug.match(/\d[a-z]/g)?.length ?? 0;
  const resemblesReplyToken =
    slug.length >= MIN_MISTYPED_TOKEN_LENGTH && digitLetterPairCount > MAX_DIGIT_LETTER_PAIRS;
  return SLUG_PATTERN.test(slug) && !resemblesReplyToken ? slug : null;
}

/** Interprets the text of Open a box as a link, a reply token or a slug. */
export function parseEntry(text: string, serverUrl: string): Entry | null {
  const link = parseLink(text, serverUrl);
  if (link?.kind === 'box' || link?.kind === 'replies') return link;
  const slug = parseSlug(text);
  const replyToken = parseReplyToken(text);
  if (replyToken) return { kind: 'replyToken', replyToken, fallbackSlug: slug };
  return slug === null ? null : { kind: 'box', slug };
}
