import { CHAT_ID, createMessage } from '../../test/thread';
import type { Message, MessagePage } from './generated';
import { queryClient } from './queryClient';
import {
  getThreadQueryKey,
  insertCachedMessageIfAbsent,
  upsertCachedMessage,
  type ThreadData,
} from './threadCache';

const QUERY_KEY = getThreadQueryKey(CHAT_ID);

async function fetchThread(items: Message[]): Promise<void> {
  await queryClient.fetchInfiniteQuery({
    queryKey: QUERY_KEY,
    initialPageParam: {},
    getNextPageParam: () => null,
    queryFn: (): MessagePage => ({ items, nextCursor: null, previousCursor: null }),
  });
}

function getCachedMessages(): Message[] | undefined {
  return queryClient.getQueryData<ThreadData>(QUERY_KEY)?.pages.flatMap((page) => page.items);
}

it('keeps a message that arrived during a request for the thread', async () => {
  const staleRequest = fetchThread([createMessage(1)]);

  upsertCachedMessage(createMessage(2));
  await staleRequest;

  expect(getCachedMessages()).toMatchObject([{ sequence: 2 }, { sequence: 1 }]);
});

it('keeps the later of two updates that arrived during a request', async () => {
  const staleRequest = fetchThread([]);

  upsertCachedMessage(createMessage(1, { status: 'pending' }));
  upsertCachedMessage(createMessage(1, { status: 'sent' }));
  await staleRequest;

  expect(getCachedMessages()).toMatchObject([{ status: 'sent' }]);
});

it('keeps the status of an event that overtook the response to a send', async () => {
  await fetchThread([createMessage(1, { status: 'sent' })]);

  insertCachedMessageIfAbsent(createMessage(1, { status: 'pending' }));

  expect(getCachedMessages()).toMatchObject([{ status: 'sent' }]);
});
