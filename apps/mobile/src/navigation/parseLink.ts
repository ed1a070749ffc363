export type AppLink =
  | { kind: 'box'; slug: string; channelToken?: string }
  | { kind: 'signIn'; token: string }
  | { kind: 'replies' }
  | { kind: 'inbox' };

const APP_SCHEME_PREFIX = 'unsaid://';
const WEB_SCHEME_PATTERN = /^https?:\/\//i;
/** The brackets, quotes and sentence punctuation that surround a link in a pasted message. */
const PUNCTUATION_PATTERN = /^[<("'“]+|[>)"'”.,!?]+$/g;

/** Returns what follows the origin, or null if `url` belongs neither to the app nor its server. */
function getRelativeUrl(url: string, serverUrl: string): string | null {
  const schemelessUrl = url.replace(WEB_SCHEME_PATTERN, '');
  const serverPrefix = `${serverUrl.replace(WEB_SCHEME_PATTERN, '').toLowerCase()}/`;
  const prefix = [APP_SCHEME_PREFIX, serverPrefix].find((candidate) =>
    schemelessUrl.toLowerCase().startsWith(candidate),
  );
  return prefix ? schemelessUrl.slice(prefix.length) : null;
}

function parseRelativeUrl(relativeUrl: string): AppLink | null {
  const slug = /^b\/([a-z0-9-]+)\/?(?:[?#]|$)/i.exec(relativeUrl)?.[1];
  if (slug) {
    const channelToken = /[?&]c=([\w-]+)/.exec(relativeUrl)?.[1];
    return { kind: 'box', slug: slug.toLowerCase(), channelToken };
  }
  const token = /^sign-in\/?(?:\?[^#]*)?#token=([\w-]+)/i.exec(relativeUrl)?.[1];
  if (token) return { kind: 'signIn', token };
  if (/^replies\/?(?:[?#]|$)/i.test(relativeUrl)) return { kind: 'replies' };
  if (/^inbox\/?(?:[?#]|$)/i.test(relativeUrl)) return { kind: 'inbox' };
  return null;
}

/**
 * Returns the first link in `text` that the app handles, or null. `text` may be a bare link, with
 * or without its scheme, or a whole pasted message. Links to other hosts are ignored.
 */
export function parseLink(text: string, serverUrl: string): AppLink | null {
  for (const word of text.split(/\s+/)) {
    const relativeUrl = getRelativeUrl(word.replace(PUNCTUATION_PATTERN, ''), serverUrl);
    const link = relativeUrl && parseRelativeUrl(relativeUrl);
    if (link) return link;
  }
  return null;
}
