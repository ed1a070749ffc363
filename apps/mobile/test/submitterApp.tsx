import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { PublicBox, PublicThread } from '../src/api/generated';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { createFakeServices, type FakeServices } from './fakeServices';
import { advanceTime, startTestApp } from './testApp';

export const SLUG = 'k7m2q9xd';
export const REPLY_TOKEN = '7K2M9XQ4TB0HV6RD8WN3FJ5CZA';
export const SUBMIT_ROUTE = 'POST /public/boxes/:slug/suggestions';
export const THREAD_ROUTE = 'GET /public/thread';

export function buildPublicBox(overrides: Partial<PublicBox> = {}): PublicBox {
  return {
    slug: SLUG,
    question: 'What should we change?',
    description: '',
    categories: [],
    identityMode: 'anonymous',
    hasPassword: false,
    emailMode: 'off',
    allowedDomains: [],
    brandColor: null,
    logoUrl: null,
    whiteLabel: false,
    ...overrides,
  };
}

export function buildPublicThread(overrides: Partial<PublicThread> = {}): PublicThread {
  return {
    suggestionId: 'suggestion-1',
    boxSlug: SLUG,
    question: 'What should we change?',
    whiteLabel: false,
    body: 'Could stand-up be shorter?',
    category: null,
    displayName: null,
    resolutionStatus: 'open',
    createdAt: '2026-03-02T09:00:00Z',
    messages: [],
    ...overrides,
  };
}

/** Starts the stores signed out, with a server that has one open box and one thread. */
export async function startSubmitterApp(box = buildPublicBox(), services = createFakeServices()) {
  const app = await startTestApp({ signedIn: false, services });
  app.server.on('POST /public/boxes/:slug/opens', () => box);
  app.server.on(SUBMIT_ROUTE, () => ({ suggestionId: 'suggestion-1' }));
  app.server.on(THREAD_ROUTE, () => buildPublicThread());
  return app;
}

/** Renders the whole navigator, launched by a link to `path` if one is given. */
export async function renderNavigator(services: FakeServices, path?: string) {
  const initialUrl = path === undefined ? null : services.config.serverUrl + path;
  jest.mocked(services.links.getInitialUrl).mockResolvedValue(initialUrl);
  render(<RootNavigator />, { wrapper: GestureHandlerRootView });
  await advanceTime();
}

export async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}
