import axios from 'axios';

import type { Plan } from '../src/api/generated';
import type { AppleCredential } from '../src/services';
import { devConfig } from './config';

export interface Fixtures {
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

export async function createSignInLink(email: string): Promise<string> {
  return (await client.post<{ url: string }>('/sign-in-links', { email })).data.url;
}

export async function createAppleCredential(): Promise<AppleCredential> {
  return (await client.post<AppleCredential>('/apple-credentials')).data;
}

export async function setPlan(plan: Plan, sessionToken: string | null): Promise<void> {
  await client.put('/plan', { plan }, { headers: { Authorization: `Bearer ${sessionToken}` } });
}
