import { subMinutes } from 'date-fns/subMinutes';

import type { Chat } from '../src/api/generated';
import { THREAD_CHAT } from './thread';

/** Returns the chat at `index` of a list: a higher index has an older last message. */
export function createChat(index: number, overrides: Partial<Chat> = {}): Chat {
  return {
    ...THREAD_CHAT,
    id: `chat-${index}`,
    customer: { ...THREAD_CHAT.customer, id: `customer-${index}`, name: `Customer ${index}` },
    lastMessageAt: subMinutes(THREAD_CHAT.lastMessageAt, index + 1).toISOString(),
    ...overrides,
  };
}

/** Returns the chat at `index` after its customer has sent the most recent message of the list. */
export function createChatWithNewMessage(index: number, body = 'Are you open today?'): Chat {
  return createChat(index, {
    unreadCount: 1,
    lastMessageAt: THREAD_CHAT.lastMessageAt,
    lastMessage: {
      sender: 'customer',
      staffUserId: null,
      staffName: null,
      kind: 'text',
      status: 'delivered',
      body,
    },
  });
}
