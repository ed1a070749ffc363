const EMAIL_PATTERN = /[^\s@]@[^\s@.]+\.[^\s@.\d]{2}/;
/** 9 to 15 digits with the separators of a phone number, or a local number such as 555-0142. */
const PHONE_NUMBER_PATTERN = /\d(?:[ ().-]{0,2}\d){8,14}|\b\d{3}-\d{4}\b/;
/** Runs of digits that would otherwise match `PHONE_NUMBER_PATTERN`. */
const OTHER_NUMBER_PATTERNS = {
  isoDate: /\b(?:19|20)\d\d-\d\d-\d\d\b/g,
  localDate: /\b\d\d?[.-]\d\d?[.-](?:19|20)\d\d\b/g,
  yearList: /\b(?:19|20)\d\d(?:[ -](?:19|20)\d\d)+\b/g,
  roundRange: /\b\d[\d.]{0,8}00-\d[\d.]{0,8}00\b/g,
};

function hasPhoneNumber(text: string): boolean {
  const remainingText = Object.values(OTHER_NUMBER_PATTERNS).reduce(
    (result, pattern) => result.replace(pattern, '#'),
    text,
  );
  return PHONE_NUMBER_PATTERN.test(remainingText);
}

/** Returns a note if `text` seems to contain an email address or a phone number, or else null. */
export function getContactDetailNote(text: string): string | null {
  const details = [
    EMAIL_PATTERN.test(text) && 'an email address',
    hasPhoneNumber(text) && 'a phone number',
  ].filter(Boolean);
  if (details.length === 0) return null;
  return `This seems to include ${details.join(' and ')}, which could show who you are. You can still send it.`;
}
