/** The items of a list field, and the text that is typed but not yet added to them. */
export interface ListInput {
  items: string[];
  text: string;
}

/** Line breaks, tabs, and the commas and semicolons of Latin, Arabic and CJK text. */
const LIST_SEPARATOR_PATTERN = /[\r\n\t,;،؛、，；]/;
/** A bullet or number that was copied with a line of a document. */
const LIST_MARKER_PATTERN = /^\s*(?:[-*•]|\d+[.)])[ \t]+/gm;
/** Whatever precedes the domain in an email address or a web address. */
const DOMAIN_PREFIX_PATTERN = /^.*@|^https?:\/\/(?:www\.)?/;

/** Skips empty and repeated entries, ignoring case. */
function appendUnique(items: string[], entries: string[]): string[] {
  const itemsByKey = new Map<string, string>();
  for (const item of [...items, ...entries]) {
    const key = item.toLowerCase();
    if (item && !itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}

function splitList(text: string): string[] {
  return text
    .replace(LIST_MARKER_PATTERN, '')
    .split(LIST_SEPARATOR_PATTERN)
    .map((entry) => entry.trim().replace(/\s+/g, ' '));
}

/** Returns `items` followed by the words or phrases that `text` lists. */
export function mergePhrases({ items, text }: ListInput): string[] {
  return appendUnique(items, splitList(text));
}

/** Returns `items` followed by the domains that `text` lists. */
export function mergeDomains({ items, text }: ListInput): string[] {
  const domains = splitList(text.toLowerCase())
    .flatMap((entry) => entry.split(' '))
    .map((entry) => entry.replace(DOMAIN_PREFIX_PATTERN, '').replace(/[./]$/, ''));
  return appendUnique(items, domains);
}
