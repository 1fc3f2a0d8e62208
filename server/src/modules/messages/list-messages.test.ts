import { describe, expect } from 'vitest';
import { z } from 'zod';
import type { TestChat } from '../../../test/chats.ts';
import { it } from '../../../test/fixtures.ts';
import { createOwner, type TestMember } from '../../../test/members.ts';
import type { TestServer } from '../../../test/test-server.ts';
import { messages } from '../../db/schema/messages.ts';
import { messagePageSchema } from './schemas.ts';

const bodyPageSchema = messagePageSchema.extend({
  items: z.array(z.object({ body: z.string() }).transform(({ body }) => body)),
});

async function insertMessages(
  { database, clock }: TestServer,
  { id: chatId, businessId }: TestChat,
  bodies: string[],
): Promise<void> {
  const values = {
    businessId,
    chatId,
    sender: 'customer',
    status: 'delivered',
    createdAt: clock.now(),
  } as const;
  await database.insert(messages).values(bodies.map((body) => ({ ...values, body })));
}

async function getPage(
  member: TestMember,
  chat: TestChat,
  query: object = {},
): Promise<z.infer<typeof bodyPageSchema>> {
  const response = await member.api
    .get(`/chats/${chat.id}/messages`)
    .query({ limit: 2, ...query })
    .expect(200);
  return bodyPageSchema.parse(response.body);
}

describe('GET /chats/:id/messages', () => {
  it('starts with the newest messages', async ({ server, staff, chat }) => {
    await insertMessages(server, chat, ['1', '2', '3']);

    expect(await getPage(staff, chat)).toMatchObject({ items: ['3', '2'], previousCursor: null });
  });

  it('continues with older messages although another has arrived', async ({
    server,
    staff,
    chat,
  }) => {
    await insertMessages(server, chat, ['1', '2', '3', '4']);
    const { nextCursor } = await getPage(staff, chat);
    await insertMessages(server, chat, ['5']);

    expect(await getPage(staff, chat, { cursor: nextCursor })).toMatchObject({
      items: ['2', '1'],
      nextCursor: null,
    });
  });

  it('returns the adjacent newer messages for previousCursor', async ({ server, staff, chat }) => {
    await insertMessages(server, chat, ['1', '2', '3', '4', '5']);
    const { nextCursor } = await getPage(staff, chat, { limit: 3 });
    const { previousCursor } = await getPage(staff, chat, { cursor: nextCursor });

    const page = await getPage(staff, chat, { cursor: previousCursor, direction: 'newer' });

    expect(page.items).toEqual(['4', '3']);
  });

  it('refuses a malformed cursor', async ({ staff, chat }) => {
    expect((await staff.api.get(`/chats/${chat.id}/messages?cursor=1e99`)).status).toBe(400);
  });

  it('hides the chat from another business', async ({ server, chat }) => {
    const otherOwner = await createOwner(server);

    expect((await otherOwner.api.get(`/chats/${chat.id}/messages`)).status).toBe(404);
  });
});
