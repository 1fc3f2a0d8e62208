import { describe, expect } from 'vitest';
import { createFakeCustomer } from '../../../dev/fakes/messengers/driver.ts';
import { connectChannel, createChat } from '../../../test/chats.ts';
import { it } from '../../../test/fixtures.ts';
import { waitForBlockedQuery } from '../../../test/locks.ts';
import { chats } from '../../db/schema/chats.ts';
import { customers } from '../../db/schema/customers.ts';
import { lockChat } from '../delivery/chat-state.ts';
import { getOptOutNotice } from '../follow-ups/opt-out-notice.ts';
import { chooseResponse } from './choose-response.ts';

describe('receiving a message', () => {
  it('creates the chat of a new customer', async ({ server, owner, channel }) => {
    const customer = createFakeCustomer(channel.kind, { name: 'Мария Иванова' });

    await server.fakes.messengers.sendAsCustomer(channel, { customer, text: 'Hello' });

    expect((await owner.api.get('/chats')).body.items).toMatchObject([
      { unreadCount: 1, customer: { name: 'Мария Иванова' } },
    ]);
  });

  it('creates one customer for concurrent first messages', async ({ server, channel }) => {
    const customer = createFakeCustomer(channel.kind);

    await Promise.all(
      ['One', 'Two', 'Three'].map((text) =>
        server.fakes.messengers.sendAsCustomer(channel, { customer, text }),
      ),
    );

    expect(await server.database.$count(customers)).toBe(1);
  });

  it('gives one message and one reply for a repeated webhook', async ({ server, chat }) => {
    const delivery = await chat.postCustomerMessage('Are you open today?');
    await server.runPendingJobs();

    await delivery.redeliver();
    await server.runPeriodicTasks();

    expect(await chat.loadMessages()).toMatchObject([{ sender: 'customer' }, { sender: 'ai' }]);
  });

  it('answers a stop keyword only with the opt-out notice', async ({ server, chat }) => {
    await chat.postCustomerMessage('STOP');
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toEqual([getOptOutNotice('en')]);
  });

  it('ignores a repeated stop keyword after staff switched follow-ups on again', async ({
    owner,
    chat,
  }) => {
    const delivery = await chat.postCustomerMessage('STOP');
    await owner.api.patch(`/customers/${chat.customerId}`).send({ areFollowUpsEnabled: true });

    await delivery.redeliver();

    const { body } = await owner.api.get(`/customers/${chat.customerId}`);
    expect(body).toMatchObject({ areFollowUpsEnabled: true });
  });

  it('applies a stop keyword during a change that locks the customer before the chat', async ({
    server,
    chat,
  }) => {
    const { webhook } = await server.database.transaction(async (transaction) => {
      await transaction.update(customers).set({ notes: 'Prefers mornings' });
      const webhook = chat.postCustomerMessage('STOP');
      await waitForBlockedQuery(server);
      await lockChat(transaction, chat.id);
      return { webhook };
    });
    await webhook;

    expect(await server.database.select().from(customers)).toMatchObject([
      { areFollowUpsEnabled: false },
    ]);
  });

  it('answers a message that arrives while a handoff is being ended', async ({
    server,
    channel,
  }) => {
    const { database } = server;
    const chat = await createChat(server, channel, { chat: { needsHuman: true } });

    const { webhook } = await database.transaction(async (transaction) => {
      await transaction.update(chats).set({ needsHuman: false });
      const webhook = chat.postCustomerMessage('Are you open today?');
      await waitForBlockedQuery(server);
      return { webhook };
    });
    await webhook;
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toHaveLength(1);
  });

  it('stores nothing for a hidden chat', async ({ server, channel }) => {
    const chat = await createChat(server, channel, { chat: { isHidden: true } });

    await chat.postCustomerMessage('Dinner on Sunday?');

    expect(await chat.loadMessages()).toEqual([]);
  });

  it('keeps the chat when a verified phone arrives with a new platform id', async ({
    server,
    owner,
  }) => {
    const channel = await connectChannel(server, owner.businessId, 'whatsapp');
    const phone = '+14155550134';
    await server.fakes.messengers.sendAsCustomer(channel, {
      customer: createFakeCustomer('whatsapp', { phone }),
      text: 'One',
    });

    await server.fakes.messengers.sendAsCustomer(channel, {
      customer: createFakeCustomer('whatsapp', { phone }),
      text: 'Two',
    });

    expect(await server.database.$count(chats)).toBe(1);
  });
});

describe('chooseResponse', () => {
  const aiState = {
    isAssistantEnabled: true,
    aiPausedUntil: null,
    needsHuman: false,
    isHidden: false,
  };
  const textMessage = { kind: 'text', text: 'Hello' } as const;
  const now = new Date();

  it.for([
    ['text', 'Hello', 'ai_reply'],
    ['image', 'Can you do this colour?', 'ai_reply'],
    ['image', '', 'handoff'],
    ['document', '', 'handoff'],
    ['voice', 'Listen', 'handoff'],
    ['unsupported', '', 'handoff'],
    ['text', 'STOP', 'opt_out'],
    ['sticker', '👍', 'none'],
    ['story_mention', '', 'none'],
  ] as const)('maps kind %s with text "%s" to %s', ([kind, text, expectedType]) => {
    expect(chooseResponse({ kind, text }, aiState, 'connected', now).type).toBe(expectedType);
  });

  it('hands off a message that arrives during a channel error', () => {
    expect(chooseResponse(textMessage, aiState, 'error', now)).toEqual({
      type: 'handoff',
      reason: 'channel_error',
    });
  });

  it('notifies staff while the assistant is off', () => {
    expect(
      chooseResponse(textMessage, { ...aiState, isAssistantEnabled: false }, 'connected', now).type,
    ).toBe('notify_staff');
  });
});
