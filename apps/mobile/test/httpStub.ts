import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode, ErrorResponse } from '../src/api/generated';

export interface StubRequest<Body = unknown> {
  /** Method and path, such as `GET /boxes`. */
  target: string;
  /** The values of the route's `:name` segments. */
  params: Record<string, string>;
  query: Record<string, string>;
  headers: InternalAxiosRequestConfig['headers'];
  body: Body;
}

/** Returns the response body, or a `StubResponse` to set the status. May be async. */
type Handler<Body> = (request: StubRequest<Body>) => unknown;

export class StubResponse {
  constructor(
    readonly status: number,
    readonly data: unknown,
  ) {}
}

export function buildErrorResponse(
  status: number,
  code: ErrorCode,
  details?: Partial<ErrorResponse>,
) {
  return new StubResponse(status, { code, message: code, ...details });
}

function matchRoute(route: string, request: StubRequest) {
  return new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(request.target);
}

function parseRequest(config: InternalAxiosRequestConfig): StubRequest {
  const url = new URL(config.url ?? '');
  return {
    target: `${config.method?.toUpperCase()} ${url.pathname}`,
    params: {},
    query: Object.fromEntries(url.searchParams),
    headers: config.headers,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

/** An axios adapter that answers from registered handlers. Routes read `GET /boxes/:boxId`. */
export class HttpStub {
  /** While false, every request fails without a response. */
  isReachable = true;
  requests: StubRequest[] = [];
  private handlers: { route: string; handler: Handler<never> }[] = [];
  private responseHooks: { route: string; runHook: () => Promise<void> }[] = [];

  /** Overrides earlier handlers of `route`. Returns a function that removes the handler. */
  on<Body>(route: string, handler: Handler<Body>) {
    const entry = { route, handler };
    this.handlers.unshift(entry);
    return () => {
      this.handlers = this.handlers.filter((other) => other !== entry);
    };
  }

  getRequests(route: string) {
    return this.requests.filter((request) => matchRoute(route, request));
  }

  /** Handles the next request at once, but responds only when the returned function is called. */
  delayNextResponse(route: string) {
    let releaseResponse = () => {};
    const released = new Promise<void>((resolve) => {
      releaseResponse = resolve;
    });
    this.responseHooks.push({ route, runHook: () => released });
    return releaseResponse;
  }

  /** Handles the next request, then fails it as a dropped connection does. */
  dropNextResponse(route: string) {
    this.responseHooks.push({ route, runHook: () => Promise.reject(createNetworkError()) });
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) {
      throw createNetworkError(config);
    }
    const request = parseRequest(config);
    this.requests.push(request);
    const hook = this.responseHooks.find(({ route }) => matchRoute(route, request));
    this.responseHooks = this.responseHooks.filter((other) => other !== hook);

    const { status, data } = await this.handleRequest(request);
    const response = { status, data: JSON.stringify(data), statusText: '', headers: {}, config };
    await hook?.runHook();
    if (status >= 400) {
      throw new AxiosError(`Status ${status}`, undefined, config, undefined, response);
    }
    return response;
  };

  private async handleRequest(request: StubRequest) {
    for (const { route, handler } of this.handlers) {
      const match = matchRoute(route, request);
      if (match) {
        request.params = { ...match.groups };
        const result = await handler(request as StubRequest<never>);
        return result instanceof StubResponse ? result : new StubResponse(200, result);
      }
    }
    throw new Error(`HttpStub has no handler for ${request.target}.`);
  }
}

function createNetworkError(config?: InternalAxiosRequestConfig) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}
