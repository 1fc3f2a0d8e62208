import { expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';

it('stores a button press once, with its label, and answers it', async ({ server, chat }) => {
  const user = { id: Number(chat.fakeCustomer.id) };
  const buttons = [
    { text: 'Prices', callback_data: 'menu:1' },
    { text: 'Are you open today?', callback_data: 'menu:2' },
  ];
  const message = {
    message_id: 5,
    chat: { ...user, type: 'private' },
    reply_markup: { inline_keyboard: [buttons] },
  };
  const update = { callback_query: { id: '77', from: user, data: 'menu:2', message } };

  await server.fakes.messengers.postWebhook(chat.channel, update);
  await server.fakes.messengers.postWebhook(chat.channel, update);
  await server.runPendingJobs();

  expect(await chat.loadMessages()).toMatchObject([
    { sender: 'customer', body: 'Are you open today?' },
    { sender: 'ai' },
  ]);
});
