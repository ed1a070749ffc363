import { type AppLink, parseLink } from '../../../navigation/parseLink';
import { parseReplyToken } from '../../../store/submitter/replyToken';

const SLUG_PATTERN = /^[a-z0-9-]{3,40}$/;
/** A random reply token has about six runs of digits. A slug that a person chose has fewer. */
const MAX_CHOSEN_SLUG_DIGIT_RUNS = 2;
/** Text this long may be a reply token with a few characters missing. */
const MIN_MISTYPED_TOKEN_LENGTH = 22;

export type Entry =
  | Extract<AppLink, { kind: 'box' | 'replies' }>
  /** `fallbackSlug` is set if the text is as plausibly a custom slug as a reply token. */
  | { kind: 'replyToken'; replyToken: string; fallbackSlug: string | null };

/** A slug travels in a URL, so text that resembles a reply token is not treated as one. */
function parseSlug(text: string): string | null {
  const slug = text.trim().toLowerCase();
  const digitRunCount = slug.match(/\d+/g)?.length ?? 0;
  const resemblesReplyToken =
    slug.length >= MIN_MISTYPED_TOKEN_LENGTH &&
    digitRunCount > MAX_CHOSEN_SLUG_DIGIT_RUNS &&
    /[a-z]\d+[a-z]/.test(slug);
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
