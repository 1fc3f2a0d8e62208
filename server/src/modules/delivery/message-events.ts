import type { Message } from '../../db/schema/messages.ts';
import type { EventPublisher } from '../../realtime/event-bus.ts';

export type MessageReference = Pick<Message, 'id' | 'chatId' | 'businessId'>;

/** Also publishes chat.updated, because the chat's row shows its last message. */
export function publishMessageEvent(
  events: EventPublisher,
  type: 'message.created' | 'message.updated',
  { id, chatId, businessId }: MessageReference,
): void {
  events.publish({ type, businessId, id });
  events.publish({ type: 'chat.updated', businessId, id: chatId });
}
