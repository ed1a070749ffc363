import { randomInt, randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Box, BoxCreate, Plan } from '../../apps/mobile/src/api/generated/types.gen';
import { API_URL } from './environment';

const REPLY_TOKEN_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const REPLY_TOKEN_LENGTH = 26;

export interface Owner {
  email: string;
  sessionToken: string;
}

interface Mail {
  to: string;
  subject: string;
  text: string;
}

interface RequestOptions {
  owner?: Owner;
  body?: object;
  headers?: Record<string, string>;
}

/** Calls the server directly, to arrange data or to act as the other party. */
export async function sendRequest<Result = undefined>(
  method: string,
  path: string,
  { owner, body, headers }: RequestOptions = {},
) {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      // The server can close an idle keep-alive connection just as the next request reuses it.
      Connection: 'close',
      'Content-Type': 'application/json',
      ...(owner && { Authorization: `Bearer ${owner.sessionToken}` }),
      ...headers,
    },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return (response.status === 204 ? undefined : await response.json()) as Result;
}

export function generateEmail(domain = 'northwind.example') {
  return `person-${randomUUID().slice(0, 8)}@${domain}`;
}

export function generateReplyToken() {
  return Array.from(
    { length: REPLY_TOKEN_LENGTH },
    () => REPLY_TOKEN_ALPHABET[randomInt(REPLY_TOKEN_ALPHABET.length)],
  ).join('');
}

export async function createSignInToken(email: string) {
  const { url } = await sendRequest<{ url: string }>('POST', '/dev/sign-in-links', {
    body: { email },
  });
  return url.split('#token=')[1];
}

export async function createSession(email: string): Promise<Owner> {
  const { sessionToken } = await sendRequest<{ sessionToken: string }>('POST', '/auth/verify', {
    body: { token: await createSignInToken(email), timeZone: 'UTC' },
  });
  return { email, sessionToken };
}

export async function createOwner(plan: Plan = 'free') {
  const owner = await createSession(generateEmail());
  await sendRequest('PUT', '/dev/plan', { owner, body: { plan } });
  return owner;
}

export function createBox(owner: Owner, fields: Partial<BoxCreate> = {}) {
  return sendRequest<Box>('POST', '/boxes', {
    owner,
    body: { question: 'What should we change about how we work?', status: 'active', ...fields },
  });
}

export async function createSuggestion(
  box: Box,
  fields: { body?: string; category?: string; displayName?: string } = {},
) {
  const submission = {
    replyToken: generateReplyToken(),
    body: 'Stand-up has grown to 40 minutes.',
    ...fields,
  };
  const { suggestionId } = await sendRequest<{ suggestionId: string }>(
    'POST',
    `/public/boxes/${box.slug}/suggestions`,
    {
      body: submission,
      headers: { 'X-Connection-Id': randomUUID() },
    },
  );
  return { id: suggestionId, ...submission };
}

export async function sendReply(owner: Owner, suggestionId: string, body: string) {
  await sendRequest('POST', `/suggestions/${suggestionId}/messages`, {
    owner,
    body: { id: randomUUID(), body },
  });
}

export async function sendFollowUp(replyToken: string, body: string) {
  await sendRequest('POST', '/public/thread/messages', {
    body: { id: randomUUID(), body },
    headers: { 'X-Reply-Token': replyToken },
  });
}

/** Returns the mail sent to `recipient`, newest first. */
export async function listMail(recipient: string) {
  const mailbox = await sendRequest<Mail[]>('GET', '/dev/mailbox');
  return mailbox.filter((mail) => mail.to === recipient);
}

/** Waits for a mail to `recipient` and returns the match of `pattern` in the newest one. */
export async function findInMail(recipient: string, pattern: RegExp) {
  await expect.poll(() => listMail(recipient)).not.toHaveLength(0);
  const [mail] = await listMail(recipient);
  const match = pattern.exec(mail.text);
  if (!match) throw new Error(`The newest mail to ${recipient} does not match ${pattern}.`);
  return match[0];
}
