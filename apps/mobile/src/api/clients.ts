import axios, { type AxiosInstance, type AxiosResponse, isAxiosError } from 'axios';
import { v4 as createUuid } from 'uuid';

import { ApiError, toApiError } from './errors';
import { type Client, createClient } from './generated/client';
import { client as ownerClient } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiOptions {
  serverUrl: string;
  getSessionToken: () => string | null;
  onUnauthorized: () => void;
  onReachabilityChange: (isServerReachable: boolean) => void;
}

/** Never sends the session token. Generated functions use the owner's client by default. */
export const submitterClient = createClient({ throwOnError: true });

/** For requests that start or end a session, and so are not bound to the current one. */
export const authClient = createClient({ throwOnError: true });

const connectionIdsBySlug = new Map<string, string>();

export function configureApi(options: ApiOptions): void {
  for (const client of [ownerClient, submitterClient, authClient]) {
    // React Native sends cookies by default, and a proxy's cookie would link owner and submitter.
    const instance = axios.create({ timeout: REQUEST_TIMEOUT_MS, withCredentials: false });
    if (client === ownerClient) {
      addSessionInterceptors(instance, options);
    }
    addErrorInterceptor(instance, options);
    client.setConfig({ axios: instance, baseURL: options.serverUrl });
  }
}

/** Options for a request made with `sessionToken`, whether or not it is the current session's. */
export function getSessionOptions(sessionToken: string): {
  client: Client;
  headers: { Authorization: string };
} {
  return { client: authClient, headers: { Authorization: `Bearer ${sessionToken}` } };
}

/**
 * Options for the `/public/boxes/{slug}` routes. The connection id is per box and in memory only,
 * so it cannot link a submitter across boxes or launches.
 */
export function getPublicBoxOptions(slug: string): {
  client: Client;
  path: { slug: string };
  headers: { 'X-Connection-Id': string };
} {
  const connectionId = connectionIdsBySlug.get(slug) ?? createUuid();
  connectionIdsBySlug.set(slug, connectionId);
  return { client: submitterClient, path: { slug }, headers: { 'X-Connection-Id': connectionId } };
}

/** Options for the `/public/thread` routes. */
export function getPublicThreadOptions(replyToken: string): {
  client: Client;
  headers: { 'X-Reply-Token': string };
} {
  return { client: submitterClient, headers: { 'X-Reply-Token': replyToken } };
}

function addSessionInterceptors(instance: AxiosInstance, options: ApiOptions): void {
  function getAuthorization(): string | undefined {
    const sessionToken = options.getSessionToken();
    return sessionToken === null ? undefined : `Bearer ${sessionToken}`;
  }

  // A late response must neither reach the next owner's stores nor sign that owner out.
  function assertCurrentSession(request: AxiosResponse['config']): void {
    if (request.headers.Authorization !== getAuthorization()) {
      throw new ApiError({ code: 'cancelled', message: 'The session changed during the request.' });
    }
  }

  instance.interceptors.request.use((request) => {
    request.headers.Authorization = getAuthorization();
    return request;
  });
  instance.interceptors.response.use(
    (response) => {
      assertCurrentSession(response.config);
      return response;
    },
    (error: unknown) => {
      if (isAxiosError(error) && error.config) {
        assertCurrentSession(error.config);
        if (error.response?.status === 401) {
          options.onUnauthorized();
        }
      }
      throw error;
    },
  );
}

function addErrorInterceptor(instance: AxiosInstance, options: ApiOptions): void {
  instance.interceptors.response.use(
    (response) => {
      options.onReachabilityChange(true);
      return response;
    },
    (error: unknown) => {
      const apiError = toApiError(error);
      if (apiError.code !== 'cancelled') {
        options.onReachabilityChange(apiError.code !== 'network_error');
      }
      throw apiError;
    },
  );
}
