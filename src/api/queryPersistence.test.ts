import { dehydrate, QueryClient } from '@tanstack/react-query';

import { CURRENT_USER_QUERY_KEY } from './queryClient';
import { MAX_CACHE_SIZE_BYTES, persistOptions, serializeCache } from './queryPersistence';

// "я" takes two bytes, so two of these values exceed the limit in bytes but not in characters.
const LARGE_TEXT = 'я'.repeat(MAX_CACHE_SIZE_BYTES * 0.3);

let client: QueryClient;

beforeEach(() => {
  client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
});

function serializeClient(): string {
  const clientState = dehydrate(client, persistOptions.dehydrateOptions);
  return serializeCache({ clientState, buster: '', timestamp: 0 });
}

function isPersisted(queryKey: readonly string[]): boolean {
  return serializeClient().includes(JSON.stringify(queryKey));
}

it('drops the least recently updated query when the cache exceeds its size limit', () => {
  client.setQueryData(['older'], LARGE_TEXT, { updatedAt: 1 });
  client.setQueryData(['newer'], LARGE_TEXT, { updatedAt: 2 });

  expect([['older'], ['newer']].filter(isPersisted)).toEqual([['newer']]);
});

it('keeps the current user before any newer query', () => {
  client.setQueryData(CURRENT_USER_QUERY_KEY, LARGE_TEXT, { updatedAt: 1 });
  client.setQueryData(['newer'], LARGE_TEXT, { updatedAt: 2 });

  expect(isPersisted(CURRENT_USER_QUERY_KEY)).toBe(true);
});

it('keeps the data of a query whose refetch failed', async () => {
  client.setQueryData(['chats'], 'cached');

  await client.prefetchQuery({
    queryKey: ['chats'],
    queryFn: () => Promise.reject(new Error('offline')),
  });

  expect(isPersisted(['chats'])).toBe(true);
});

it('omits a query that opts out of persistence', async () => {
  await client.prefetchQuery({
    queryKey: ['search'],
    queryFn: () => 'result',
    meta: { isPersisted: false },
  });

  expect(isPersisted(['search'])).toBe(false);
});

it('stores only the first persistedPageCount pages of an infinite query', () => {
  client.setQueryDefaults(['chats'], { meta: { persistedPageCount: 1 } });
  client.setQueryData(['chats'], { pages: ['first', 'second'], pageParams: [0, 1] });

  expect(serializeClient()).toContain('{"pages":["first"],"pageParams":[0]}');
});
