const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const REPLY_TOKEN_LENGTH = 26;

const REPLY_TOKEN_PATTERN = new RegExp(`^[${CROCKFORD_ALPHABET}]{${REPLY_TOKEN_LENGTH}}$`);
/** Whitespace, dashes, and the invisible characters that messaging apps add to copied text. */
const SEPARATOR_PATTERN = /[\s\p{Dash}\p{Cf}]/gu;

/** Installed by `react-native-get-random-values`. React Native's types do not declare it. */
declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

/** Returns 130 random bits. The modulo is unbiased because 256 is a multiple of 32. */
export function generateReplyToken(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(REPLY_TOKEN_LENGTH));
  return Array.from(bytes, (byte) => CROCKFORD_ALPHABET[byte % CROCKFORD_ALPHABET.length]).join('');
}

/** Returns the canonical form of a typed or pasted reply token, or null if it is malformed. */
export function parseReplyToken(text: string): string | null {
  const replyToken = text
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return REPLY_TOKEN_PATTERN.test(replyToken) ? replyToken : null;
}

/** Returns "7K2M9 XQ4TB 0HV6R D8WN3 FJ5CZA". */
export function formatReplyToken(replyToken: string): string {
  return replyToken.replace(/.{5}(?=.{2})/g, '$& ');
}
