import { expect } from 'vitest';
import { createInstagramPayload } from '../../../dev/fakes/messengers/instagram-webhooks.ts';
import { createChatOnNewChannel } from '../../../test/channels.ts';
import { createChat, type TestChat } from '../../../test/chats.ts';
import { it } from '../../../test/fixtures.ts';
import type { TestServer } from '../../../test/test-server.ts';

async function postInstagramItem(
  server: TestServer,
  { channel, fakeCustomer }: TestChat,
  fields: object,
): Promise<void> {
  const item = {
    sender: { id: fakeCustomer.id },
    recipient: { id: channel.externalAccountId },
    ...fields,
  };
  await server.fakes.messengers.postWebhook(
    channel,
    createInstagramPayload(channel.externalAccountId, [item]),
  );
  await server.runPendingJobs();
}

it('applies an edit without another AI reply', async ({ server, owner }) => {
  const chat = await createChatOnNewChannel(server, owner, 'instagram');
  await postInstagramItem(server, chat, { message: { mid: 'm1', text: 'Open on Friday?' } });

  await postInstagramItem(server, chat, { message_edit: { mid: 'm1', text: 'Open on Saturday?' } });

  expect(await chat.loadMessages()).toMatchObject([
    { body: 'Open on Saturday?', editedAt: server.clock.now() },
    { sender: 'ai' },
  ]);
});

it('applies an edit only in its own chat', async ({ server, owner }) => {
  const chat = await createChatOnNewChannel(server, owner, 'instagram');
  await postInstagramItem(server, chat, { message: { mid: 'm1', text: 'Open on Friday?' } });

  await postInstagramItem(server, await createChat(server, chat.channel), {
    message_edit: { mid: 'm1', text: 'Changed' },
  });

  expect(await chat.loadMessages()).toMatchObject([{ body: 'Open on Friday?' }, { sender: 'ai' }]);
});

it('keeps an unsent message erased when its edit arrives late', async ({ server, owner }) => {
  const chat = await createChatOnNewChannel(server, owner, 'instagram');
  await postInstagramItem(server, chat, { message: { mid: 'm1', text: 'Open on Friday?' } });

  await postInstagramItem(server, chat, { message: { mid: 'm1', is_deleted: true } });
  await postInstagramItem(server, chat, { message_edit: { mid: 'm1', text: 'Open on Saturday?' } });

  expect(await chat.loadMessages()).toMatchObject([
    { status: 'deleted', body: '' },
    { sender: 'ai' },
  ]);
});

it('erases every attachment of an unsent message', async ({ server, owner }) => {
  const chat = await createChatOnNewChannel(server, owner, 'instagram');
  await postInstagramItem(server, chat, {
    message: { mid: 'm1', attachments: [{ type: 'sticker' }, { type: 'sticker' }] },
  });

  await postInstagramItem(server, chat, { message: { mid: 'm1', is_deleted: true } });

  expect(await chat.loadMessages()).toMatchObject([{ status: 'deleted' }, { status: 'deleted' }]);
});
