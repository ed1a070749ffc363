import { type ApiErrorCode, toApiError } from './errors';

export const SIGNED_OUT_MESSAGE = 'You’ve been signed out. Sign in again to carry on.';
const GENERIC_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES: Record<ApiErrorCode, string> = {
  network_error: 'We can’t connect right now. Check your connection and try again.',
  cancelled: GENERIC_MESSAGE,
  queue_full: 'Too many changes are waiting to send. Try again once they have gone.',
  unknown_error: GENERIC_MESSAGE,
  invalid_sign_in_token: 'This sign-in link has expired or was already used. Ask for a new one.',
  invalid_apple_token: 'Apple couldn’t confirm it’s you. Please try again.',
  unauthorized: SIGNED_OUT_MESSAGE,
  plan_required: 'Your plan doesn’t include this. Upgrade to use it.',
  box_limit_reached: 'Your plan has no room for another box. Upgrade to add more.',
  active_box_limit_reached: 'Your plan allows one active box. Turn the other off, or upgrade.',
  box_closed: 'This box is not accepting suggestions',
  password_required: 'Enter the box’s password to continue.',
  email_verification_required: 'Verify your email to continue.',
  wrong_password: 'That password isn’t right.',
  domain_not_allowed: 'This box doesn’t accept addresses from that domain.',
  wrong_email_code: 'That code isn’t right.',
  email_code_expired: 'That code no longer works. Ask for a new one.',
  not_found: 'We couldn’t find that. It may have been deleted.',
  method_not_allowed: GENERIC_MESSAGE,
  conflict: 'That clashes with a more recent change. Refresh and try again.',
  slug_taken: 'That link is taken. Try another.',
  channel_limit_reached: 'This box has all the channels it can hold. Remove one first.',
  api_key_limit_reached: 'You have all the keys you can hold. Revoke one first.',
  message_limit_reached: 'This conversation is full and can’t take more messages.',
  reply_token_conflict: 'An earlier version of this suggestion was already sent.',
  payload_too_large: 'That’s too large to send. Try something smaller.',
  validation_failed: 'Something there doesn’t look right. Check it and try again.',
  invalid_image: 'We couldn’t read that image. Try a JPEG or PNG.',
  rate_limited: 'Try again later',
  password_locked: 'Too many wrong passwords. Try again later.',
  internal_error: 'Something went wrong on our side. Please try again.',
  service_unavailable: 'We’re having trouble right now. Try again in a moment.',
  mail_unavailable: 'We couldn’t send the email. Try again in a moment.',
};

/** Returns user-facing text for any thrown value. */
export function getErrorMessage(error: unknown): string {
  // A newer server can send a code that this release does not know.
  return MESSAGES[toApiError(error).code] ?? GENERIC_MESSAGE;
}
