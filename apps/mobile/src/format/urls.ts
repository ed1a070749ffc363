/** Returns `url` without its scheme, as people read and type it. */
export function formatUrl(url: string): string {
  return url.replace(/^https?:\/\//, '');
}
