import { getPublicBoxOptions } from '../../api/clients';
import { hasErrorCode, toApiError } from '../../api/errors';
import * as api from '../../api/generated';
import { recordFailedAttempt, resetFailedAttempts } from './passwordLocks';

/** Counts as an open of the share channel. */
export async function openBox(slug: string, channelToken?: string): Promise<api.PublicBox> {
  const { data } = await api.openBox({ ...getPublicBoxOptions(slug), body: { channelToken } });
  return data;
}

/** Does not count as an open. */
export async function fetchBox(slug: string): Promise<api.PublicBox> {
  const { data } = await api.getPublicBox(getPublicBoxOptions(slug));
  return data;
}

/** Resolves to an access token. A wrong password counts towards the phone's lock. */
export async function verifyPassword(slug: string, password: string): Promise<string> {
  try {
    const options = { ...getPublicBoxOptions(slug), body: { password } };
    const { data } = await api.verifyBoxPassword(options);
    await resetFailedAttempts(slug);
    return data.accessToken;
  } catch (error) {
    if (hasErrorCode(error, 'wrong_password', 'password_locked')) {
      await recordFailedAttempt(slug, toApiError(error));
    }
    throw error;
  }
}

/** Resolves to the id of the verification attempt. */
export async function requestEmailCode(
  slug: string,
  body: { email: string; accessToken?: string },
): Promise<string> {
  const { data } = await api.requestEmailCode({ ...getPublicBoxOptions(slug), body });
  return data.attemptId;
}

/** Resolves to an access token for all of the box's gates. */
export async function verifyEmailCode(
  slug: string,
  body: { attemptId: string; code: string; accessToken?: string },
): Promise<string> {
  const { data } = await api.verifyEmailCode({ ...getPublicBoxOptions(slug), body });
  return data.accessToken;
}
