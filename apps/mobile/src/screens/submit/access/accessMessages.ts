import { getErrorMessage } from '../../../api/errorMessages';
import type { ApiError } from '../../../api/errors';
import type { PublicBox } from '../../../api/generated';
import { formatQuantity } from '../../../format/numbers';

const MAX_LISTED_DOMAINS = 3;

/** Returns "a.edu", "a.edu or b.edu", or "a.edu, b.edu, c.edu or 2 other domains". */
export function formatDomains(domains: string[]): string {
  const names = domains.slice(0, MAX_LISTED_DOMAINS);
  if (domains.length > names.length) {
    names.push(formatQuantity(domains.length - names.length, 'other domain'));
  }
  return [names.slice(0, -1).join(', '), ...names.slice(-1)].filter(Boolean).join(' or ');
}

export function getExampleEmail({ emailMode, allowedDomains }: PublicBox): string {
  const domain = emailMode === 'domains' ? allowedDomains[0] : undefined;
  return `you@${domain ?? 'example.com'}`;
}

/** Returns the message for a refused password or code, with the number of attempts that remain. */
export function getAttemptErrorMessage(
  error: ApiError,
  remainingAttempts = error.remainingAttempts,
): string {
  const message = getErrorMessage(error);
  const isWrongSecret = error.code === 'wrong_password' || error.code === 'wrong_email_code';
  if (!isWrongSecret || remainingAttempts === null) return message;
  return remainingAttempts === 0
    ? `${message} Ask for a new one.`
    : `${message} ${formatQuantity(remainingAttempts, 'try', 'tries')} left.`;
}
