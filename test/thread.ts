import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { ActionSheetIOS, Platform } from 'react-native';

import type { Chat, Message, MessagePage } from '../src/api/generated';
import { zSendMessageRequest } from '../src/api/generated/zod.gen';
import type { LocalFile } from '../src/services/deviceFiles';
import { fakeServer, type RecordedRequest } from './fakeServer';
import { renderApp, type RenderedApp } from './render';

export const CHAT_ID = 'chat-1';

export const THREAD_CHAT: Chat = {
  id: CHAT_ID,
  customer: {
    id: 'customer-1',
    name: 'Sofia Alvarez',
    phone: null,
    language: 'en',
    avatarFileId: null,
    visitCount: 0,
    nextVisitAt: null,
  },
  channel: {
    id: 'channel-1',
    kind: 'telegram_bot',
    status: 'connected',
    supportsDelete: true,
    capabilities: {
      deleteWindowHours: 48,
      messagingWindowHours: null,
      staffMessagingWindowHours: null,
      supportsTemplates: false,
      fileLimits: [{ mimeTypes: null, maxSizeBytes: 50_000_000 }],
    },
  },
  lastMessage: null,
  lastMessageAt: '2027-01-14T12:00:00.000Z',
  unreadCount: 0,
  aiPausedUntil: null,
  needsHuman: false,
  handoffReason: null,
  handedOffAt: null,
  isHidden: false,
  messagingWindowClosesAt: null,
};

export const LOCAL_PDF: LocalFile = {
  uri: 'file:///picked/prices.pdf',
  name: 'Prices.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 2048,
  width: null,
  height: null,
};

export function createMessage(sequence: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    chatId: CHAT_ID,
    sequence,
    sender: 'customer',
    staffName: null,
    kind: 'text',
    purpose: null,
    body: `Text ${sequence}`,
    file: null,
    mediaStatus: null,
    visitId: null,
    sources: null,
    status: 'delivered',
    failureCode: null,
    idempotencyKey: null,
    editedAt: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Selects the page of `messages` (oldest first) that the server would return. */
function selectPage(messages: Message[], { query }: RecordedRequest): MessagePage {
  const limit = Number(query.limit);
  const items =
    query.direction === 'newer'
      ? messages.filter(({ sequence }) => sequence > Number(query.cursor)).slice(0, limit)
      : messages
          .filter(({ sequence }) => sequence < Number(query.cursor ?? Infinity))
          .slice(-limit);
  return {
    items: [...items].reverse(),
    nextCursor: items[0] === messages[0] ? null : String(items[0]?.sequence),
    previousCursor: items.at(-1) === messages.at(-1) ? null : String(items.at(-1)?.sequence),
  };
}

export function stubMessageList(messages: Message[]): void {
  fakeServer.stubResponse('GET /chats/:id/messages', (request) => selectPage(messages, request));
}

export function stubMessageSending(): void {
  let sequence = 100_000;
  fakeServer.stubResponse('POST /chats/:id/messages', (request) => {
    const { body, idempotencyKey } = zSendMessageRequest.parse(request.body);
    return createMessage(++sequence, {
      sender: 'staff',
      staffName: 'Nora',
      status: 'sent',
      body,
      idempotencyKey,
    });
  });
}

export function getSendRequestBodies(): unknown[] {
  return fakeServer.getRequests('POST /chats/:id/messages').map(({ body }) => body);
}

interface RenderThreadOptions extends Pick<
  NonNullable<Parameters<typeof renderApp>[0]>,
  'services'
> {
  chat?: Partial<Chat>;
  /** Oldest first. */
  messages?: Message[];
}

/** Launches the app on the chat screen and waits for its messages. */
export async function renderThread({
  chat,
  messages = [createMessage(1)],
  services,
}: RenderThreadOptions = {}): Promise<RenderedApp> {
  fakeServer.stubResponse('GET /chats/:id', { ...THREAD_CHAT, ...chat });
  stubMessageList(messages);
  stubMessageSending();
  const app = await renderApp({ path: `chats/${CHAT_ID}`, services });
  await screen.findAllByTestId('message-row');
  return app;
}

export function typeMessage(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

const showActionSheetOnIos = jest.fn<
  undefined,
  Parameters<typeof ActionSheetIOS.showActionSheetWithOptions>
>();

/** The menu is a native sheet on iOS, and a view of the app on Android. */
export async function selectMenuOption(label: string): Promise<void> {
  if (Platform.OS === 'android') {
    const option = await screen.findByText(label);
    // The menu ignores presses until its opening animation ends.
    await waitFor(() => {
      fireEvent.press(option);
      expect(option).not.toBeOnTheScreen();
    });
    return;
  }
  const [sheet, selectIndex] = showActionSheetOnIos.mock.lastCall ?? [];
  if (!sheet?.options.includes(label)) {
    throw new Error(`the menu has no option with label ${label}`);
  }
  // An asynchronous act() also covers the updates that the action makes after an await.
  await act(() => Promise.resolve(selectIndex?.(sheet.options.indexOf(label))));
}

beforeEach(() => {
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(showActionSheetOnIos.mockClear());
});
