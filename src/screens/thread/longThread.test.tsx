import { act, screen, waitFor } from '@testing-library/react-native';

import { fakeServer, setOnline } from '../../../test';
import {
  CHAT_ID,
  createMessage,
  pressButton,
  renderThread,
  THREAD_CHAT,
  typeMessage,
} from '../../../test/thread';
import { queryClient } from '../../api/queryClient';
import { dropDistantPages, upsertCachedMessage } from '../../api/threadCache';
import * as messageListModule from '../../components/thread/MessageList';
import * as messageContentModule from '../../components/thread/MessageContent';

const MESSAGE_COUNT = 10_000;
const MESSAGES = Array.from({ length: MESSAGE_COUNT }, (_, index) =>
  createMessage(index + 1, { sender: index % 2 === 0 ? 'customer' : 'ai' }),
);

describe('the screen of a thread with 10,000 messages', () => {
  it('renders only the row of an incoming message', async () => {
    const renderContent = jest.spyOn(messageContentModule, 'MessageContent');
    const { emitServerEvent } = await renderThread({ messages: MESSAGES });
    await screen.findByText('Text 10000');
    renderContent.mockClear();

    emitServerEvent({ type: 'message.created', message: createMessage(10_001) });
    emitServerEvent({
      type: 'chat.updated',
      chat: { ...THREAD_CHAT, lastMessageAt: new Date().toISOString() },
    });
    await screen.findByText('Text 10001');

    expect(renderContent.mock.calls.map(([{ message }]) => message.sequence)).toEqual([10_001]);
  });

  it('does not render the list while a message is typed', async () => {
    const renderList = jest.spyOn(messageListModule, 'MessageList');
    await renderThread({ messages: MESSAGES });
    expect(renderList).toHaveBeenCalled();
    renderList.mockClear();

    typeMessage('See you');
    typeMessage('See you soon');

    expect(renderList).not.toHaveBeenCalled();
  });

  it('returns from far back to show a message that is sent offline', async () => {
    await renderThread({ messages: MESSAGES });
    act(() => {
      for (let index = 1; index <= 500; index++) {
        upsertCachedMessage(createMessage(MESSAGE_COUNT + index));
      }
      dropDistantPages(CHAT_ID, 'older');
    });
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    fakeServer.stubTimeout('GET /chats/:id/messages');
    setOnline(false);

    typeMessage('On my way');
    await pressButton('Send');

    await screen.findByTestId('outbox-row');
    expect(screen.getByText('Text 10500')).toBeOnTheScreen();
  });

  it('mounts only the rows near the viewport', async () => {
    await renderThread({ messages: MESSAGES });

    expect(screen.getAllByTestId('message-row').length).toBeLessThan(30);
  });
});
