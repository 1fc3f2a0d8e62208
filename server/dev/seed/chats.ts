import { createReadStream } from 'node:fs';
import { addMinutes, subMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../src/db/queries.ts';
import { faqs } from '../../src/db/schema/assistant.ts';
import { channels, type Channel } from '../../src/db/schema/channels.ts';
import { chats, type Chat } from '../../src/db/schema/chats.ts';
import { messages, type Message, type MessageSources } from '../../src/db/schema/messages.ts';
import { storeFile } from '../../src/modules/files/store-file.ts';
import { createNumericId } from '../fakes/messengers/store.ts';
import type {
  SeedAuthor,
  SeedConversation,
  SeedMessage,
  SeedMessageDetails,
} from './conversation.ts';
import { EARLIER_CONVERSATIONS } from './earlier-conversations.ts';
import { insertChat } from './insert-chat.ts';
import { RECENT_CONVERSATIONS } from './recent-conversations.ts';
import type { SeedContext } from './salon.ts';

interface ChatSeedContext extends SeedContext {
  now: Date;
  channel: Channel;
  salonFaqs: MessageSources['faqs'];
}

function getAuthorColumns(
  context: SeedContext,
  author: SeedAuthor,
): Pick<Message, 'sender'> & Partial<Pick<Message, 'staffUserId' | 'staffName' | 'purpose'>> {
  if (author === 'customer' || author === 'ai') return { sender: author };
  if (author === 'handoff_notice' || author === 'follow_up') {
    return { sender: 'system', purpose: author };
  }
  return { sender: 'staff', staffUserId: context[author].id, staffName: context[author].name };
}

function createSources(
  { salonFaqs }: ChatSeedContext,
  { faqKeyword, action }: SeedMessageDetails,
): MessageSources {
  return {
    faqs: salonFaqs
      .filter(({ question }) => faqKeyword && question.includes(faqKeyword))
      .slice(0, 1),
    actions: action ? [{ type: action, date: null }] : [],
  };
}

async function storeSampleImage(
  { dependencies, business }: SeedContext,
  name: string,
): Promise<Pick<Message, 'kind' | 'fileId'>> {
  const content = createReadStream(new URL(`../samples/${name}`, import.meta.url));
  const { id } = await storeFile(dependencies, { businessId: business.id, name, content });
  return { kind: 'image', fileId: id };
}

/** Also records the message on the fake platform, whose messaging window and delete depend on it. */
async function seedMessage(
  context: ChatSeedContext,
  chat: Chat,
  [minutesAgo, author, body, details = {}]: SeedMessage,
): Promise<Message> {
  const { dependencies, fakes, channel, now } = context;
  const createdAt = subMinutes(now, minutesAgo);
  const externalMessageId = createNumericId();
  fakes.messengers.getAccount(channel).messages.push({
    externalChatId: chat.externalChatId,
    externalMessageId,
    sender: author === 'customer' ? 'customer' : 'server',
    text: body,
    sentAt: createdAt.toISOString(),
    isDeleted: false,
  });

  const rows = await dependencies.database
    .insert(messages)
    .values({
      ...getAuthorColumns(context, author),
      ...(author === 'ai' && {
        sources: createSources(context, details),
        replyDurationMs: 2000 + 25 * body.length,
      }),
      ...(details.imageName && (await storeSampleImage(context, details.imageName))),
      businessId: chat.businessId,
      chatId: chat.id,
      body,
      externalMessageId,
      status: author !== 'customer' && channel.platform === 'telegram' ? 'sent' : 'delivered',
      createdAt,
    })
    .returning();
  return getOnlyRow(rows);
}

async function seedConversation(
  context: ChatSeedContext,
  conversation: SeedConversation,
): Promise<void> {
  const {
    dependencies: { database },
    channel,
    now,
  } = context;
  const { handle, unreadCount, handoff, remainingPauseMinutes } = conversation;

  const chat = await insertChat(context, channel, {
    customer: { ...conversation.customer, isPhoneVerified: channel.kind === 'whatsapp' },
    chat: { handle, unreadCount, lastMessageAt: now },
  });

  const rows: Message[] = [];
  for (const message of conversation.messages) rows.push(await seedMessage(context, chat, message));

  await database
    .update(chats)
    .set({
      createdAt: rows[0]?.createdAt,
      lastMessageAt: rows.at(-1)?.createdAt,
      lastCustomerMessageAt: rows.findLast(({ sender }) => sender === 'customer')?.createdAt,
      answeredSequence: rows.findLast(({ sender }) => sender === 'ai' || sender === 'staff')
        ?.sequence,
      ...(handoff && {
        needsHuman: true,
        handoffReason: handoff.reason,
        handedOffAt: subMinutes(now, handoff.minutesAgo),
      }),
      ...(remainingPauseMinutes && { aiPausedUntil: addMinutes(now, remainingPauseMinutes) }),
    })
    .where(eq(chats.id, chat.id));
}

export async function seedChats(context: SeedContext): Promise<void> {
  const {
    dependencies: { database },
    business,
    clock,
  } = context;
  const salonChannels = await database
    .select()
    .from(channels)
    .where(eq(channels.businessId, business.id));
  const salonFaqs = await database
    .select({ id: faqs.id, question: faqs.question })
    .from(faqs)
    .where(eq(faqs.businessId, business.id));

  for (const conversation of [...EARLIER_CONVERSATIONS, ...RECENT_CONVERSATIONS]) {
    const channel = getOnlyRow(
      salonChannels.filter(({ kind }) => kind === conversation.channelKind),
    );
    await seedConversation({ ...context, now: clock.now(), channel, salonFaqs }, conversation);
  }
  context.fakes.messengers.saveState();
}
