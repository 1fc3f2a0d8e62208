import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { resourceSchema, type ChangeEvent } from '../realtime/event-bus.ts';
import { getChannelView } from './channels/channel-view.ts';
import { channelSchema } from './channels/schemas.ts';
import { getChatView } from './chats/chat-view.ts';
import { chatSchema } from './chats/schemas.ts';
import { getMessageView } from './messages/message-view.ts';
import { messageSchema } from './messages/schemas.ts';

/** The frames that the WebSocket sends. */
export const serverEventSchema = z
  .union([
    z.object({ type: z.literal('message.created'), message: messageSchema }),
    z.object({ type: z.literal('message.updated'), message: messageSchema }),
    z.object({ type: z.literal('chat.updated'), chat: chatSchema }),
    z.object({ type: z.literal('channel.status'), channel: channelSchema }),
    z.object({ type: z.literal('resource.changed'), resource: resourceSchema }),
    z.object({ type: z.literal('heartbeat') }),
  ])
  .meta({ id: 'ServerEvent' });

export type ServerEvent = z.infer<typeof serverEventSchema>;

export async function loadServerEvent(
  dependencies: Dependencies,
  event: ChangeEvent,
): Promise<ServerEvent | undefined> {
  switch (event.type) {
    case 'message.created':
    case 'message.updated': {
      const message = await getMessageView(dependencies, event.id);
      return message && { type: event.type, message };
    }
    case 'chat.updated': {
      const chat = await getChatView(dependencies, event.id);
      return chat && { type: event.type, chat };
    }
    case 'channel.status': {
      const channel = await getChannelView(dependencies, event.id);
      return channel && { type: event.type, channel };
    }
    case 'resource.changed':
      return { type: event.type, resource: event.resource };
  }
}
