import axios from 'axios';

import type { Plan } from '../src/api/generated';
import type { AppleCredential } from '../src/services';
import { useSessionStore } from '../src/store/session';
import { devConfig } from './config';

interface Fixtures {
  logins: { label: string; description: string; email: string }[];
  boxes: {
    question: string;
    slug: string;
    url: string;
    description: string;
    password: string | null;
  }[];
  replyCodes: { description: string; replyToken: string }[];
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

const client = axios.create({ baseURL: `${devConfig.serverUrl}/dev`, timeout: 10_000 });

export async function fetchFixtures(): Promise<Fixtures> {
  return (await client.get<Fixtures>('/fixtures')).data;
}

export async function fetchMailbox(): Promise<Mail[]> {
  return (await client.get<Mail[]>('/mailbox')).data;
}

export async function createSignInToken(email: string): Promise<string> {
  const { data } = await client.post<{ url: string }>('/sign-in-links', { email });
  return data.url.replace(/^.*#token=/, '');
}

export async function createAppleCredential(): Promise<AppleCredential> {
  return (await client.post<AppleCredential>('/apple-credentials')).data;
}

export async function setPlan(plan: Plan): Promise<void> {
  const sessionToken = useSessionStore.getState().session?.sessionToken;
  await client.put('/plan', { plan }, { headers: { Authorization: `Bearer ${sessionToken}` } });
}
