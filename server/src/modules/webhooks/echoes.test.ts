import { addHours } from 'date-fns/addHours';
import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { createChatOnNewChannel, sendStaffText } from '../../../test/channels.ts';
import { it } from '../../../test/fixtures.ts';
import { chats } from '../../db/schema/chats.ts';

it.for(['telegram_business', 'whatsapp', 'instagram'] as const)(
  'stores what the owner types on %s as one staff message',
  async (kind, { server, owner }) => {
    const chat = await createChatOnNewChannel(server, owner, kind);

    const { redeliver } = await server.fakes.messengers.sendAsOwner(chat.channel, {
      customer: chat.fakeCustomer,
      text: 'On my way',
    });
    await redeliver();
    await server.runPendingJobs();

    expect(await chat.loadMessages()).toMatchObject([
      { sender: 'staff', body: 'On my way', status: 'sent' },
    ]);
  },
);

it('stores neither side of a chat that is marked as not a customer', async ({ server, owner }) => {
  const chat = await createChatOnNewChannel(server, owner, 'telegram_business');
  await server.database.update(chats).set({ isHidden: true }).where(eq(chats.id, chat.id));

  await chat.postCustomerMessage('Dinner at 7?');
  await server.fakes.messengers.sendAsOwner(chat.channel, {
    customer: chat.fakeCustomer,
    text: 'Yes, Mum',
  });

  expect(await chat.loadMessages()).toEqual([]);
});

describe('on Instagram', () => {
  const longText = 'Мы работаем со вторника по субботу. '.repeat(40).trim();

  it('splits a long message within the byte limit', async ({ server, owner }) => {
    const chat = await createChatOnNewChannel(server, owner, 'instagram');

    await sendStaffText(server, owner, chat, longText);

    expect(chat.getSentTexts()).toHaveLength(3);
    expect(chat.getSentTexts().join(' ')).toBe(longText);
  });

  it('does not duplicate our own send when the echoes of its parts precede the responses', async ({
    server,
    owner,
  }) => {
    const chat = await createChatOnNewChannel(server, owner, 'instagram');
    server.fakes.messengers.getAccount(chat.channel).shouldEchoSends = true;

    await sendStaffText(server, owner, chat, longText);

    expect(await chat.loadMessages()).toMatchObject([{ body: longText, status: 'sent' }]);
  });

  it('marks a timed-out send as sent when its echo arrives', async ({ server, owner }) => {
    const chat = await createChatOnNewChannel(server, owner, 'instagram');
    server.fakes.messengers.failNextSend(chat.channel, 'connection_lost');
    const message = await sendStaffText(server, owner, chat);

    await server.fakes.messengers.sendAsOwner(chat.channel, {
      customer: chat.fakeCustomer,
      text: message.body,
    });

    expect(await chat.loadMessages()).toMatchObject([
      { id: message.id, status: 'sent', failureCode: null },
    ]);
  });

  it('does not take the owner’s message for a send that timed out hours earlier', async ({
    server,
    owner,
  }) => {
    const chat = await createChatOnNewChannel(server, owner, 'instagram');
    server.fakes.messengers.failNextSend(chat.channel, 'connection_lost');
    const message = await sendStaffText(server, owner, chat);
    server.clock.setTime(addHours(server.clock.now(), 2));

    await server.fakes.messengers.sendAsOwner(chat.channel, {
      customer: chat.fakeCustomer,
      text: message.body,
    });

    expect(await chat.loadMessages()).toMatchObject([{ status: 'failed' }, { status: 'sent' }]);
  });
});
