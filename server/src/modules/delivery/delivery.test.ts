import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import type { TestChat } from '../../../test/chats.ts';
import { it } from '../../../test/fixtures.ts';
import { waitForBlockedQuery } from '../../../test/locks.ts';
import { postStaffMessage } from '../../../test/messages.ts';
import { startDraft } from '../../../test/replies.ts';
import type { TestServer } from '../../../test/test-server.ts';
import { messages } from '../../db/schema/messages.ts';
import { queueMessage } from './queue-message.ts';
import { failOverdueSendsTask, recoverDeliveriesTask } from './recover-deliveries.ts';

const PAST_TIME = new Date(0);

/** Stores a pending message as a process that was then killed would have left it. */
async function insertPendingMessage(
  server: TestServer,
  chat: TestChat,
  values: Partial<typeof messages.$inferInsert>,
) {
  await server.database.insert(messages).values({
    businessId: chat.businessId,
    chatId: chat.id,
    sender: 'staff',
    body: 'Hello',
    status: 'pending',
    createdAt: server.clock.now(),
    ...values,
  });
}

async function runRetries(server: TestServer, chat: TestChat) {
  await server.runPendingJobs();
  await server.database
    .update(messages)
    .set({ retryAt: PAST_TIME })
    .where(eq(messages.chatId, chat.id));
  await server.runPeriodicTasks([recoverDeliveriesTask]);
}

it('retries a rate-limited send', async ({ server, staff, channel, chat }) => {
  server.fakes.messengers.failNextSend(channel, 'rate_limited');
  await postStaffMessage(staff, chat, { body: 'Hello' });

  await runRetries(server, chat);

  expect(chat.getSentTexts()).toEqual(['Hello']);
});

it('keeps later messages behind one that waits for a retry', async ({
  server,
  staff,
  channel,
  chat,
}) => {
  server.fakes.messengers.failNextSend(channel, 'rate_limited');
  await postStaffMessage(staff, chat, { body: 'First' });
  await postStaffMessage(staff, chat, { body: 'Second' });

  await runRetries(server, chat);

  expect(chat.getSentTexts()).toEqual(['First', 'Second']);
});

it('keeps an AI reply behind a message that waits for a retry', async ({
  server,
  staff,
  channel,
  chat,
}) => {
  server.fakes.messengers.failNextSend(channel, 'rate_limited');
  await postStaffMessage(staff, chat, { body: 'First' });
  await chat.postCustomerMessage('Are you open today?');

  await runRetries(server, chat);

  expect(chat.getSentTexts()).toEqual(['First', expect.any(String)]);
});

it('keeps an AI reply behind a notice that is committed while it is stored', async ({
  server,
  chat,
}) => {
  const draft = await startDraft(server, chat);

  await server.database.transaction(async (transaction) => {
    await queueMessage(transaction, {
      businessId: chat.businessId,
      chatId: chat.id,
      sender: 'system',
      body: 'Your visit has moved.',
      createdAt: server.clock.now(),
    });
    draft.release();
    await waitForBlockedQuery(server);
  });
  await server.runPendingJobs();

  expect(chat.getSentTexts()).toEqual(['Your visit has moved.', expect.any(String)]);
});

it('fails a message after its sixth rate-limited attempt', async ({ server, channel, chat }) => {
  server.fakes.messengers.failNextSend(channel, 'rate_limited');
  await insertPendingMessage(server, chat, { sendAttemptCount: 5 });

  await runRetries(server, chat);

  expect(await chat.loadMessages()).toMatchObject([{ status: 'failed', failureCode: 'transient' }]);
});

it('does not repeat a send whose outcome is unknown', async ({ server, staff, channel, chat }) => {
  server.fakes.messengers.failNextSend(channel, 'connection_lost');
  await postStaffMessage(staff, chat, { body: 'Hello' });

  await runRetries(server, chat);

  expect(chat.getSentTexts()).toEqual(['Hello']);
});

it('sends a message that a killed process had not started', async ({ server, chat }) => {
  await insertPendingMessage(server, chat, {});

  await server.runPeriodicTasks([recoverDeliveriesTask]);

  expect(chat.getSentTexts()).toEqual(['Hello']);
});

it('fails a send that a killed process had started', async ({ server, chat }) => {
  await insertPendingMessage(server, chat, { sendStartedAt: PAST_TIME });

  await server.runPeriodicTasks([failOverdueSendsTask]);

  expect(await chat.loadMessages()).toMatchObject([
    { status: 'failed', failureCode: 'unknown_outcome' },
  ]);
});

it('expires an AI reply that is still pending at its deadline', async ({ server, chat }) => {
  await insertPendingMessage(server, chat, { sender: 'ai', sendDeadline: PAST_TIME });

  await server.runPeriodicTasks([failOverdueSendsTask]);

  expect(await chat.loadMessages()).toMatchObject([{ status: 'failed', failureCode: 'expired' }]);
});
