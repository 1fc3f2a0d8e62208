import { Readable } from 'node:stream';
import { addMinutes, subDays } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../src/db/queries.ts';
import { channels } from '../../src/db/schema/channels.ts';
import { chats } from '../../src/db/schema/chats.ts';
import { messages } from '../../src/db/schema/messages.ts';
import { storeFile } from '../../src/modules/files/store-file.ts';
import { transcodeOpusToMp3 } from '../../src/modules/files/transcode-opus.ts';
import { SAMPLE_FILES } from '../samples/index.ts';
import { insertChat } from './insert-chat.ts';
import type { SeedContext } from './salon.ts';

type MessageContent = Pick<typeof messages.$inferInsert, 'sender' | 'status'> &
  Partial<typeof messages.$inferInsert>;

async function createMessageContents({
  dependencies,
  business,
  staff,
}: SeedContext): Promise<MessageContent[]> {
  const { image, voice, document } = SAMPLE_FILES;
  const businessId = business.id;
  const photo = await storeFile(dependencies, {
    businessId,
    name: image.name,
    content: Readable.from(image.content),
  });
  const voiceNote = await storeFile(dependencies, {
    businessId,
    name: 'voice',
    content: transcodeOpusToMp3(Readable.from(voice.content)),
  });
  const guide = await storeFile(dependencies, {
    businessId,
    name: 'Colour aftercare.pdf',
    content: Readable.from(document.content),
  });

  const fromCustomer = { sender: 'customer', status: 'delivered' } as const;
  const fromStaff = {
    sender: 'staff',
    status: 'sent',
    staffUserId: staff.id,
    staffName: staff.name,
  } as const;
  return [
    { ...fromCustomer, kind: 'location', body: 'Alder Street car park' },
    { ...fromCustomer, kind: 'video' },
    { ...fromStaff, status: 'deleted' },
    {
      ...fromStaff,
      body: 'More shades are at juniper.example.com/colour, or call me on +1 415 555 0100.',
    },
    { ...fromCustomer, kind: 'sticker', body: '😍' },
    { ...fromCustomer, kind: 'image', fileId: photo.id, body: 'The second from the right!' },
    { ...fromCustomer, kind: 'voice', fileId: voiceNote.id },
    {
      ...fromStaff,
      kind: 'document',
      fileId: guide.id,
      status: 'failed',
      failureCode: 'transient',
    },
  ];
}

/** Adds one chat with each kind of attachment, a deleted message and a failed one. */
export async function seedThread(context: SeedContext): Promise<void> {
  const {
    dependencies: { database },
    business: { id: businessId },
    clock,
  } = context;
  const channel = getOnlyRow(
    await database
      .select()
      .from(channels)
      .where(and(eq(channels.businessId, businessId), eq(channels.kind, 'telegram_bot'))),
  );

  const contents = await createMessageContents(context);
  const createdAt = subDays(clock.now(), 3);
  const lastMessageAt = addMinutes(createdAt, contents.length - 1);
  const chat = await insertChat(context, channel, {
    customer: { name: 'Zoe Rosen', language: 'en' },
    chat: { createdAt, lastMessageAt, lastCustomerMessageAt: lastMessageAt },
  });
  const rows = await database
    .insert(messages)
    .values(
      contents.map((content, index) => ({
        businessId,
        chatId: chat.id,
        body: '',
        createdAt: addMinutes(createdAt, index),
        ...content,
      })),
    )
    .returning();
  await database
    .update(chats)
    .set({ answeredSequence: rows.at(-1)?.sequence })
    .where(eq(chats.id, chat.id));
}
