import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';

import type { ApiError } from '../../api/errors';
import { createRecordStore } from './recordStore';

const MAX_ATTEMPTS = 5;
export const LOCK_DURATION_MS = minutesToMilliseconds(15);

interface PasswordLock {
  remainingAttempts: number;
  /** A Unix time, in the past while the form is unlocked. */
  lockedUntilMs: number;
}

const INITIAL_LOCK: PasswordLock = { remainingAttempts: MAX_ATTEMPTS, lockedUntilMs: 0 };

/** By slug. The server counts per connection id, which changes on restart, so the phone counts too. */
const passwordLockStore = createRecordStore<PasswordLock>('passwordLock', 1);

export function usePasswordLock(slug: string): PasswordLock {
  return passwordLockStore.useRecord(slug) ?? INITIAL_LOCK;
}

/** `error` is the server's `wrong_password` or `password_locked` response. */
export async function recordFailedAttempt(slug: string, error: ApiError): Promise<void> {
  const remainingAttempts =
    (passwordLockStore.getRecord(slug) ?? INITIAL_LOCK).remainingAttempts - 1;
  const lockDurationMs =
    remainingAttempts === 0
      ? LOCK_DURATION_MS
      : secondsToMilliseconds(error.retryAfterSeconds ?? 0);
  await passwordLockStore.saveRecord(
    slug,
    lockDurationMs > 0
      ? { ...INITIAL_LOCK, lockedUntilMs: Date.now() + lockDurationMs }
      : { ...INITIAL_LOCK, remainingAttempts },
  );
}

export async function resetFailedAttempts(slug: string): Promise<void> {
  await passwordLockStore.deleteRecord(slug);
}
