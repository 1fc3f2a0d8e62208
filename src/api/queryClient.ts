import { onlineManager, QueryClient } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

import { ConnectionError, isTransientError } from './errors';

export const CACHE_MAX_AGE_MS = 14 * millisecondsInDay;

export const CURRENT_USER_QUERY_KEY = ['me'] as const;

/** Retries a quick transient failure once. After a timeout the user has waited long enough. */
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isTimeout = error instanceof ConnectionError && error.reason === 'timeout';
  return failureCount < 1 && onlineManager.isOnline() && isTransientError(error) && !isTimeout;
}

// The default network mode pauses requests while offline, which leaves a skeleton or a busy button
// on screen indefinitely. With these modes the request fails and the screen shows the reason.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: CACHE_MAX_AGE_MS,
      networkMode: 'offlineFirst',
      retry: shouldRetryQuery,
      retryDelay: 300,
    },
    mutations: { networkMode: 'always' },
  },
});
