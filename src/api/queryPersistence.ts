import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, type DehydratedState, type InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import { APP_VERSION } from '../config/appVersion';
import { slicePages } from './cacheUpdates';
import { CACHE_MAX_AGE_MS, CURRENT_USER_QUERY_KEY } from './queryClient';

// Android cannot read an AsyncStorage entry above about 2 MB.
export const MAX_CACHE_SIZE_BYTES = 1_400_000;

type DehydratedQuery = DehydratedState['queries'][number];

/** The app cannot start offline without the current user, so that query ranks first. */
function getPersistencePriority(query: DehydratedQuery): number {
  const isCurrentUser = query.queryHash === hashKey(CURRENT_USER_QUERY_KEY);
  return isCurrentUser ? Number.MAX_SAFE_INTEGER : query.state.dataUpdatedAt;
}

/** A query whose refetch failed is stored with its last data and without the error. */
function omitError(query: DehydratedQuery): DehydratedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** An infinite query can limit its stored pages with `meta.persistedPageCount`. */
function omitLaterPages(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state;
  const pageCount = query.meta?.persistedPageCount;
  if (typeof pageCount !== 'number' || !isInfiniteData(data)) {
    return query;
  }
  return { ...query, state: { ...query.state, data: slicePages(data, 0, pageCount) } };
}

/** Serializes the most recently updated queries that fit in MAX_CACHE_SIZE_BYTES. */
export function serializeCache(persistedClient: PersistedClient): string {
  const candidates = persistedClient.clientState.queries
    .map(omitError)
    .map(omitLaterPages)
    .sort((first, second) => getPersistencePriority(second) - getPersistencePriority(first));

  const encoder = new TextEncoder();
  const queries: DehydratedQuery[] = [];
  let remainingBytes = MAX_CACHE_SIZE_BYTES;
  for (const query of candidates) {
    const sizeBytes = encoder.encode(JSON.stringify(query)).length;
    if (sizeBytes <= remainingBytes) {
      queries.push(query);
      remainingBytes -= sizeBytes;
    }
  }
  return JSON.stringify({ ...persistedClient, clientState: { queries, mutations: [] } });
}

export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'foyer.queryCache',
    serialize: serializeCache,
  }),
  maxAge: CACHE_MAX_AGE_MS,
  buster: APP_VERSION,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) =>
      query.state.data !== undefined && query.meta?.isPersisted !== false,
  },
};
