export const EMAIL_CODE_LENGTH = 6;

const WHOLE_CODE_PATTERN = new RegExp(`\\b\\d{${EMAIL_CODE_LENGTH}}\\b`);

/** Returns the digits of a partly typed code, or the code within a pasted sentence. */
export function parseEmailCode(text: string): string {
  return WHOLE_CODE_PATTERN.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
}
