import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createCurrentUser, fakeServer, renderScreen, setOnline } from '../../../test';
import { createChat, createChatWithNewMessage } from '../../../test/chats';
import type { RenderedApp } from '../../../test/render';
import type { Chat } from '../../api/generated';
import * as ChatBadgesModule from '../../components/chats/ChatBadges';
import * as ChatListModule from '../../components/chats/ChatList';
import { INDEFINITE_PAUSE_END } from '../../utils/chatPause';
import { ChatListScreen } from './ChatListScreen';

function stubChats(items: Chat[]): void {
  fakeServer.stubResponse('GET /chats', { items, nextCursor: null });
}

async function renderChats(items: Chat[]): Promise<RenderedApp> {
  stubChats(items);
  const app = await renderScreen(<ChatListScreen />);
  await screen.findByText('Customer 0');
  return app;
}

function typeSearch(text: string): void {
  fireEvent.changeText(screen.getByPlaceholderText('Search name, phone or message'), text);
}

beforeEach(() => {
  fakeServer.stubResponse('GET /channels', { items: [], nextCursor: null, unavailableKinds: [] });
  fakeServer.stubResponse('GET /chat-counts', { needsHuman: 0, unread: 0, hidden: 0 });
});

describe('with 5,000 chats', () => {
  const chats = Array.from({ length: 5000 }, (_, index) => createChat(index));

  it('mounts only the rows near the viewport', async () => {
    await renderChats(chats);

    expect(screen.getAllByTestId('chat-row').length).toBeLessThan(40);
  });

  it.each([
    ['visible', 5],
    ['last', 4999],
  ])('renders only the row of the %s chat that receives a message', async (_position, index) => {
    // Every render of a row renders its badges.
    const renderBadges = jest.spyOn(ChatBadgesModule, 'ChatBadges');
    const { emitServerEvent } = await renderChats(chats);
    await screen.findByText('Customer 20');
    renderBadges.mockClear();

    emitServerEvent({
      type: 'chat.updated',
      chat: createChatWithNewMessage(index, 'Running late'),
    });
    await screen.findByText('Running late');

    expect(renderBadges.mock.calls.map(([{ chat }]) => chat.id)).toEqual([`chat-${index}`]);
  });

  it('does not render the list while the user types', async () => {
    const renderList = jest.spyOn(ChatListModule, 'ChatList');
    await renderChats(chats);
    expect(renderList).toHaveBeenCalled();
    renderList.mockClear();

    ['l', 'lu', 'luc'].forEach(typeSearch);

    expect(screen.getByDisplayValue('luc')).toBeOnTheScreen();
    expect(renderList).not.toHaveBeenCalled();
  });
});

it('shows the excerpt of a message that matches the search', async () => {
  await renderChats([createChat(0)]);
  stubChats([
    createChat(1, { searchExcerpt: { before: 'Is ', match: 'keratin', after: ' safe?' } }),
  ]);

  typeSearch('keratin');

  expect(await screen.findByText('Is keratin safe?')).toBeOnTheScreen();
});

it('searches for the trimmed text', async () => {
  await renderChats([createChat(0)]);

  typeSearch(' keratin ');

  await waitFor(() =>
    expect(fakeServer.getRequests('GET /chats').at(-1)?.query).toEqual({ search: 'keratin' }),
  );
});

it('shows how long a customer has waited for a person', async () => {
  const handedOffAt = new Date(Date.now() - 12.5 * 60_000).toISOString();

  await renderChats([createChat(0, { needsHuman: true, handedOffAt })]);

  expect(screen.getByText(/^Needs human · waiting 1\d min$/)).toBeOnTheScreen();
});

it('removes the pause badge when the server ends the pause', async () => {
  const { emitServerEvent } = await renderChats([
    createChat(0, { aiPausedUntil: INDEFINITE_PAUSE_END }),
  ]);
  const badge = within(screen.getByTestId('chat-row')).getByText('AI paused');

  emitServerEvent({ type: 'chat.updated', chat: createChat(0) });

  await waitFor(() => expect(badge).not.toBeOnTheScreen());
});

it('searches the cached chats while offline', async () => {
  await renderChats([createChat(0), createChat(1)]);
  setOnline(false);

  typeSearch('customer 1');

  await waitFor(() => expect(screen.queryByText('Customer 0')).not.toBeOnTheScreen());
  expect(await screen.findByText('Customer 1')).toBeOnTheScreen();
});

it.each(['(0151) 2345-07', 'weber  JORG'])(
  'finds a cached chat by "%s" while offline',
  async (search) => {
    const customer = { ...createChat(1).customer, name: 'Jörg Weber', phone: '+4915123450789' };
    await renderChats([createChat(0), createChat(1, { customer })]);
    setOnline(false);

    typeSearch(search);

    await waitFor(() => expect(screen.queryByText('Customer 0')).not.toBeOnTheScreen());
    expect(await screen.findByText('Jörg Weber')).toBeOnTheScreen();
  },
);

describe('pull to refresh', () => {
  function pullToRefresh(): void {
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  }

  it('shows the current chats', async () => {
    await renderChats([createChat(0)]);
    stubChats([createChat(0), createChat(1)]);

    pullToRefresh();

    expect(await screen.findByText('Customer 1')).toBeOnTheScreen();
  });

  it('works on an empty list', async () => {
    stubChats([]);
    await renderScreen(<ChatListScreen />);
    await screen.findByText('No chats yet');
    stubChats([createChat(0)]);

    pullToRefresh();

    expect(await screen.findByText('Customer 0')).toBeOnTheScreen();
  });

  it('updates the count of waiting chats', async () => {
    await renderChats([createChat(0)]);
    fakeServer.stubResponse('GET /chat-counts', { needsHuman: 7, unread: 0, hidden: 0 });

    pullToRefresh();

    expect(await screen.findByText('7')).toBeOnTheScreen();
  });

  it('shows a warning if it fails', async () => {
    await renderChats([createChat(0)]);
    fakeServer.stubTimeout('GET /chats');

    pullToRefresh();

    expect(await screen.findByText('This list may be out of date')).toBeOnTheScreen();
  });

  it('keeps the chats if it fails', async () => {
    await renderChats([createChat(0)]);
    fakeServer.stubTimeout('GET /chats');

    pullToRefresh();

    await screen.findByText('This list may be out of date');
    expect(screen.getByText('Customer 0')).toBeOnTheScreen();
  });
});

it('loads the list on Retry after a timeout', async () => {
  fakeServer.stubTimeout('GET /chats');
  await renderScreen(<ChatListScreen />);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  stubChats([createChat(0)]);

  await userEvent.press(retryButton);

  expect(await screen.findByText('Customer 0')).toBeOnTheScreen();
});

it('tells staff to ask the owner when no channel is connected', async () => {
  stubChats([]);

  await renderScreen(<ChatListScreen />, { currentUser: createCurrentUser({ role: 'staff' }) });

  expect(await screen.findByText(/^Ask the owner to connect a channel/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Connect a channel' })).not.toBeOnTheScreen();
});
