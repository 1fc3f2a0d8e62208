import { z } from 'zod';
import { messages } from '../src/db/schema/messages.ts';
import { createPageSchema } from '../src/http/schemas.ts';
import type { TestChat } from './chats.ts';
import type { TestMember } from './members.ts';
import type { TestServer } from './test-server.ts';

const idPageSchema = createPageSchema(z.object({ id: z.string() }));

/** Returns the ids of every page of a list route, in order. */
export async function listAllIds(
  { api }: TestMember,
  path: string,
  query: object = {},
): Promise<string[]> {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = idPageSchema.parse(
      (
        await api
          .get(path)
          .query({ ...query, cursor })
          .expect(200)
      ).body,
    );
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return ids;
}

/** Stores a customer message without starting a reply or changing the chat. */
export async function insertCustomerMessage(
  { database, clock }: TestServer,
  { id, businessId }: TestChat,
  body: string,
): Promise<void> {
  await database.insert(messages).values({
    businessId,
    chatId: id,
    sender: 'customer',
    status: 'delivered',
    body,
    createdAt: clock.now(),
  });
}
