import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { getFridayTime, it } from '../../../test/booking.ts';
import { createChat, type TestChat } from '../../../test/chats.ts';
import { createOwner, type TestMember } from '../../../test/members.ts';
import type { TestServer } from '../../../test/test-server.ts';
import { visits } from '../../db/schema/booking.ts';
import { messages } from '../../db/schema/messages.ts';
import { statisticsSchema, type Statistics } from './schemas.ts';

/** By default each row is an AI reply that was sent just now. */
async function insertMessages(
  { database, clock }: TestServer,
  { id: chatId, businessId }: TestChat,
  rows: Partial<typeof messages.$inferInsert>[],
): Promise<void> {
  const defaults = {
    businessId,
    chatId,
    sender: 'ai',
    status: 'sent',
    body: 'Hello',
    createdAt: clock.now(),
  } as const;
  await database.insert(messages).values(rows.map((row) => ({ ...defaults, ...row })));
}

async function fetchStatistics({ api }: TestMember): Promise<Statistics> {
  return statisticsSchema.parse((await api.get('/statistics').expect(200)).body);
}

async function fetchActiveDays(member: TestMember): Promise<Statistics['days']> {
  return (await fetchStatistics(member)).days.filter(
    (day) => day.aiOnlyChatCount + day.staffChatCount > 0,
  );
}

it('gives a new business 7 empty days that end today', async ({ staff }) => {
  const days = ['08', '09', '10', '11', '12', '13', '14'].map((day) => ({
    date: `2027-01-${day}`,
    aiOnlyChatCount: 0,
    staffChatCount: 0,
  }));

  expect(await fetchStatistics(staff)).toEqual({
    days,
    aiVisitCount: 0,
    medianReplyDurationMs: null,
  });
});

it('counts a chat once per day', async ({ server, owner, chat }) => {
  await insertMessages(server, chat, [{}, {}, { createdAt: new Date('2027-01-13T10:00Z') }]);

  expect(await fetchActiveDays(owner)).toMatchObject([
    { date: '2027-01-13', aiOnlyChatCount: 1 },
    { date: '2027-01-14', aiOnlyChatCount: 1 },
  ]);
});

it('separates chats in which a member wrote from those of the AI alone', async ({
  server,
  owner,
  channel,
  chat,
}) => {
  await insertMessages(server, chat, [{ sender: 'ai' }, { sender: 'staff' }]);
  await insertMessages(server, await createChat(server, channel), [{ sender: 'ai' }]);

  expect(await fetchActiveDays(owner)).toMatchObject([{ aiOnlyChatCount: 1, staffChatCount: 1 }]);
});

it.for([
  ['a failed reply', { status: 'failed' }],
  ['an automatic message', { sender: 'system' }],
  ['a customer message', { sender: 'customer' }],
  ['a reply before the first day', { createdAt: new Date('2027-01-07T23:59Z') }],
] as const)('does not count %s', async ([, row], { server, owner, chat }) => {
  await insertMessages(server, chat, [row]);

  expect(await fetchActiveDays(owner)).toEqual([]);
});

it("does not count another business's chats", async ({ server, chat }) => {
  await insertMessages(server, chat, [{}]);

  expect(await fetchActiveDays(await createOwner(server))).toEqual([]);
});

it("ends each day at the business's midnight across a daylight-saving change", async ({
  server,
  owner,
  chat,
}) => {
  await owner.api.patch('/business').send({ timezone: 'America/New_York' }).expect(200);
  server.clock.setTime(new Date('2027-03-16T12:00Z'));
  await insertMessages(server, chat, [
    { createdAt: new Date('2027-03-13T23:59-05:00') },
    { createdAt: new Date('2027-03-15T00:00-04:00') },
  ]);

  expect(await fetchActiveDays(owner)).toMatchObject([
    { date: '2027-03-13' },
    { date: '2027-03-15' },
  ]);
});

it("reports the median of the AI's reply durations", async ({ server, owner, chat }) => {
  await insertMessages(server, chat, [
    { replyDurationMs: 2000 },
    { replyDurationMs: 3000 },
    { replyDurationMs: 14_000 },
    { sender: 'staff' },
  ]);

  expect(await fetchStatistics(owner)).toMatchObject({ medianReplyDurationMs: 3000 });
});

it('counts only recent visits that the AI booked and nobody cancelled', async ({
  server,
  owner,
  calendar,
}) => {
  const valuesByTime = {
    '10:00': { bookedBy: 'ai' },
    '11:00': { bookedBy: 'staff' },
    '12:00': { bookedBy: 'ai', status: 'cancelled' },
    '13:00': { bookedBy: 'ai', createdAt: new Date('2027-01-01') },
  } as const;
  for (const [time, values] of Object.entries(valuesByTime)) {
    const visitId = await calendar.bookVisit({ startsAt: getFridayTime(time) });
    await server.database.update(visits).set(values).where(eq(visits.id, visitId));
  }

  expect(await fetchStatistics(owner)).toMatchObject({ aiVisitCount: 1 });
});
