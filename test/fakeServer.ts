import { onlineManager } from '@tanstack/react-query';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorResponse } from '../src/api/generated';

export const TEST_SERVER_URL = 'https://foyer.test';

/** A method and a path pattern, such as `GET /chats/:id`. */
type RoutePattern = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  body: unknown;
}

type ResponseBody = Record<string, unknown> | null;
type CreateResponseBody = (request: RecordedRequest) => ResponseBody | Promise<ResponseBody>;

interface Stub {
  route: RoutePattern;
  status: number | 'timeout';
  body: ResponseBody | CreateResponseBody;
}

let stubs: Stub[] = [];
let requests: RecordedRequest[] = [];

function matchesRoute(route: RoutePattern, request: RecordedRequest): boolean {
  return new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(
    `${request.method} ${request.path}`,
  );
}

function recordRequest(config: InternalAxiosRequestConfig<unknown>): RecordedRequest {
  const url = new URL(config.url ?? '', TEST_SERVER_URL);
  const request: RecordedRequest = {
    method: (config.method ?? 'get').toUpperCase(),
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: config.headers.toJSON(),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
  requests.push(request);
  return request;
}

/** The axios adapter. A request without a stub receives a 404. */
export async function handleRequest(
  config: InternalAxiosRequestConfig<unknown>,
): Promise<AxiosResponse> {
  if (!onlineManager.isOnline()) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  const request = recordRequest(config);
  const { status, body } = stubs.find((stub) => matchesRoute(stub.route, request)) ?? {
    status: 404,
    body: { code: 'not_found', message: `No stub for ${request.method} ${request.path}` },
  };
  if (status === 'timeout') {
    throw new AxiosError('Timeout exceeded', AxiosError.ETIMEDOUT, config);
  }
  const data = typeof body === 'function' ? await body(request) : body;
  const response: AxiosResponse = { status, statusText: '', data, headers: {}, config };
  if (status >= 400) {
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }
  return response;
}

/** Answers the app's HTTP requests. The latest stub of a route takes precedence. */
export const fakeServer = {
  stubResponse(route: RoutePattern, body: ResponseBody | CreateResponseBody = null): void {
    stubs.unshift({ route, status: 200, body });
  },
  stubError(route: RoutePattern, status: number, body: ErrorResponse | null = null): void {
    stubs.unshift({ route, status, body });
  },
  stubTimeout(route: RoutePattern): void {
    stubs.unshift({ route, status: 'timeout', body: null });
  },
  getRequests(route: RoutePattern): RecordedRequest[] {
    return requests.filter((request) => matchesRoute(route, request));
  },
  reset(): void {
    stubs = [];
    requests = [];
  },
};
