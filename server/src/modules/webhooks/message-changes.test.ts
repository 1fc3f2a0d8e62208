import { addHours } from 'date-fns/addHours';
import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { createInstagramPayload } from '../../../dev/fakes/messengers/instagram-webhooks.ts';
import { createChatOnNewChannel } from '../../../test/channels.ts';
import { createChat, type TestChat } from '../../../test/chats.ts';
import { it } from '../../../test/fixtures.ts';
import type { TestServer } from '../../../test/test-server.ts';
import { pendingMessageChanges } from '../../db/schema/channels.ts';
import { chats } from '../../db/schema/chats.ts';
import { applyPendingChangesTask } from './message-changes.ts';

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

describe('a change that arrives before its message', () => {
  const original = { message: { mid: 'm1', text: 'Open on Friday?' } };
  const edit = { message_edit: { mid: 'm1', text: 'Open on Saturday?' } };
  const unsend = { message: { mid: 'm1', is_deleted: true } };

  it.for([
    ['an edit', [edit], { body: 'Open on Saturday?' }],
    ['an unsend', [unsend], { status: 'deleted', body: '' }],
    ['an unsend followed by an edit', [unsend, edit], { status: 'deleted', body: '' }],
  ] as const)('is applied if it is %s', async ([, changes, expectedMessage], { server, owner }) => {
    const chat = await createChatOnNewChannel(server, owner, 'instagram');
    for (const change of changes) await postInstagramItem(server, chat, change);

    await postInstagramItem(server, chat, original);
    await server.runPeriodicTasks([applyPendingChangesTask]);

    expect(await chat.loadMessages()).toMatchObject([expectedMessage, { sender: 'ai' }]);
  });

  it('is discarded after a day', async ({ server, owner }) => {
    const chat = await createChatOnNewChannel(server, owner, 'instagram');
    await postInstagramItem(server, chat, edit);

    server.clock.setTime(addHours(server.clock.now(), 24));
    await server.runPeriodicTasks([applyPendingChangesTask]);

    expect(await server.database.$count(pendingMessageChanges)).toBe(0);
  });

  it('is not stored for a chat that is marked as not a customer', async ({ server, owner }) => {
    const chat = await createChatOnNewChannel(server, owner, 'instagram');
    await server.database.update(chats).set({ isHidden: true }).where(eq(chats.id, chat.id));

    await postInstagramItem(server, chat, edit);

    expect(await server.database.$count(pendingMessageChanges)).toBe(0);
  });
});
