import { and, eq, ne } from 'drizzle-orm';
import type { ExternalMessageKey } from '../../adapters/messengers/channel-adapter.ts';
import { chats } from '../../db/schema/chats.ts';
import { messages } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishMessageEvent } from '../delivery/message-events.ts';
import { markMessageDeleted } from '../messages/delete-message.ts';
import { findChannelMessage, findMessageWithAttachments } from './find-message.ts';

export async function applyEdit(
  { database, clock, events }: Pick<Dependencies, 'database' | 'clock' | 'events'>,
  channelId: string,
  key: ExternalMessageKey,
  text: string,
): Promise<void> {
  const message = await findChannelMessage(database, channelId, key, eq(chats.isHidden, false));
  // Telegram also reports an edit when only a reaction or a link preview has changed.
  if (!message || message.body === text) return;
  await database
    .update(messages)
    .set({ body: text, editedAt: clock.now() })
    .where(and(eq(messages.id, message.id), ne(messages.status, 'deleted')));
  publishMessageEvent(events, 'message.updated', message);
}

export async function applyUnsend(
  dependencies: Pick<Dependencies, 'database' | 'fileStorage' | 'events'>,
  channelId: string,
  key: ExternalMessageKey,
): Promise<void> {
  for (const message of await findMessageWithAttachments(dependencies.database, channelId, key)) {
    await markMessageDeleted(dependencies, message);
  }
}
