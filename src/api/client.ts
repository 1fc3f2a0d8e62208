import axios, { AxiosError, isAxiosError } from 'axios';

import { getInterfaceLanguage } from '../i18n';
import { expireSession, getSessionToken } from '../stores/sessionStore';
import { writeAppLog } from '../utils/appLog';
import { ConnectionError, createApiError, type ApiError } from './errors';
import { client } from './generated/client.gen';

export const REQUEST_TIMEOUT_MS = 15_000;

/** The axios instance behind the generated client. It rejects with ApiError or ConnectionError. */
export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

export function setServerUrl(serverUrl: string): void {
  httpClient.defaults.baseURL = serverUrl;
  client.setConfig({ axios: httpClient, baseURL: serverUrl });
}

/** Returns the headers of every request, including downloads that do not go through axios. */
export function getRequestHeaders(): Record<string, string> {
  const token = getSessionToken();
  return {
    'Accept-Language': getInterfaceLanguage(),
    ...(token !== null && { Authorization: `Bearer ${token}` }),
  };
}

function convertAxiosError({ response, code }: AxiosError): ApiError | ConnectionError {
  if (!response) {
    return new ConnectionError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'network');
  }
  return createApiError(response.status, response.data);
}

/** A late 401 for an earlier session's token must not end the current session. */
export function expireSessionIfRejected(status: number | undefined, authorization: unknown): void {
  if (status === 401 && authorization === `Bearer ${getSessionToken()}`) {
    expireSession();
  }
}

httpClient.interceptors.request.use((config) => {
  // `false` keeps a header that the request sets itself.
  config.headers.set(getRequestHeaders(), false);
  return config;
});

httpClient.interceptors.response.use(undefined, (error: unknown) => {
  if (!isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) {
    throw error;
  }
  expireSessionIfRejected(error.response?.status, error.config?.headers.Authorization);
  const convertedError = convertAxiosError(error);
  // The query string can hold a search term.
  const urlWithoutQuery = error.config?.url?.split('?')[0];
  writeAppLog('warn', `${error.config?.method} ${urlWithoutQuery}: ${convertedError.message}`);
  throw convertedError;
});
