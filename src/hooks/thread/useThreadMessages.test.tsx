import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { CHAT_ID, createMessage, stubMessageList } from '../../../test/thread';
import { queryClient } from '../../api/queryClient';
import { getThreadQueryKey, upsertCachedMessage, type ThreadData } from '../../api/threadCache';
import { loadAdjacentPage, useThreadMessages, type ThreadQuery } from './useThreadMessages';

const MESSAGE_COUNT = 10_000;
const MESSAGES = Array.from({ length: MESSAGE_COUNT }, (_, index) => createMessage(index + 1));

describe('the cache of a thread with 10,000 messages', () => {
  function QueryProvider({ children }: PropsWithChildren): ReactElement {
    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  }

  async function openThread(
    olderPageCount: number,
  ): Promise<{ query: ThreadQuery; unmount: () => void }> {
    stubMessageList(MESSAGES);
    const { result, unmount } = renderHook(() => useThreadMessages(CHAT_ID), {
      wrapper: QueryProvider,
    });
    await waitFor(() => expect(result.current.isSuccess).toBe(true));
    const query = result.current;
    for (let pageIndex = 0; pageIndex < olderPageCount; pageIndex++) {
      await act(() => loadAdjacentPage(CHAT_ID, query, 'older'));
    }
    return { query, unmount };
  }

  function getCachedRange(): { newest?: number; oldest?: number; count: number } {
    const items =
      queryClient
        .getQueryData<ThreadData>(getThreadQueryKey(CHAT_ID))
        ?.pages.flatMap((page) => page.items) ?? [];
    return { newest: items[0]?.sequence, oldest: items.at(-1)?.sequence, count: items.length };
  }

  it('holds 500 messages after scrolling to the first one', async () => {
    await openThread(199);

    expect(getCachedRange()).toEqual({ oldest: 1, newest: 500, count: 500 });
  });

  it('reloads a dropped page when scrolling back', async () => {
    const { query } = await openThread(10);

    await act(() => loadAdjacentPage(CHAT_ID, query, 'newer'));

    expect(getCachedRange()).toEqual({ oldest: 9451, newest: 9950, count: 500 });
  });

  it('holds 500 messages after 1,000 more arrive', async () => {
    await openThread(0);

    for (let index = 1; index <= 1000; index++) {
      upsertCachedMessage(createMessage(MESSAGE_COUNT + index));
    }

    expect(getCachedRange()).toEqual({ oldest: 10_501, newest: 11_000, count: 500 });
  });

  it('keeps a message that arrives while an older page loads', async () => {
    const { query } = await openThread(0);

    const olderPage = loadAdjacentPage(CHAT_ID, query, 'older');
    upsertCachedMessage(createMessage(10_001));
    await act(() => olderPage);

    expect(getCachedRange()).toEqual({ oldest: 9901, newest: 10_001, count: 101 });
  });

  it('leaves no gap when a message arrives beyond the window', async () => {
    await openThread(10);

    upsertCachedMessage(createMessage(10_001));

    expect(getCachedRange().newest).toBe(9900);
  });

  it('shrinks to the newest 100 messages when the thread is closed', async () => {
    const { unmount } = await openThread(5);

    unmount();

    expect(getCachedRange()).toEqual({ oldest: 9901, newest: 10_000, count: 100 });
  });

  it('keeps the newest 100 messages when the thread is closed far back', async () => {
    const { unmount } = await openThread(12);
    upsertCachedMessage(createMessage(10_001));

    unmount();

    expect(getCachedRange()).toEqual({ oldest: 9902, newest: 10_001, count: 100 });
  });

  it('opens at the latest message although the stored window is far back', async () => {
    queryClient.setQueryData<ThreadData>(getThreadQueryKey(CHAT_ID), {
      pages: [{ items: [createMessage(70)], previousCursor: '70', nextCursor: '70' }],
      pageParams: [{ cursor: '71' }],
    });

    await openThread(0);

    await waitFor(() => expect(getCachedRange().newest).toBe(10_000));
  });
});
