import { addHours } from 'date-fns';
import { describe, expect } from 'vitest';
import { SAMPLE_FILES } from '../../../dev/samples/index.ts';
import { connectChannel, createChat, type TestChat } from '../../../test/chats.ts';
import { it } from '../../../test/fixtures.ts';
import { createOwner } from '../../../test/members.ts';
import { sendStaffMessage, uploadFile } from '../../../test/messages.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { messages, type Message } from '../../db/schema/messages.ts';

async function getMessageId(chat: TestChat, sender: Message['sender']): Promise<string> {
  return getOnlyRow((await chat.loadMessages()).filter((message) => message.sender === sender)).id;
}

describe('DELETE /messages/:id', () => {
  it.for(['telegram_bot', 'telegram_business'] as const)(
    'deletes a staff message on %s',
    async (kind, { server, staff }) => {
      const chat = await createChat(server, await connectChannel(server, staff.businessId, kind));
      await chat.postCustomerMessage('Hello');
      await server.runPendingJobs();
      const messageId = await sendStaffMessage(server, staff, chat);

      await staff.api.delete(`/messages/${messageId}`).expect(200);

      expect(server.fakes.messengers.getSentMessages(chat.channel).at(-1)).toMatchObject({
        isDeleted: true,
      });
    },
  );

  it('erases the text of a deleted AI reply', async ({ server, staff, chat }) => {
    await chat.postCustomerMessage('Hello');
    await server.runPendingJobs();

    const response = await staff.api.delete(`/messages/${await getMessageId(chat, 'ai')}`);

    expect(response.body).toMatchObject({ status: 'deleted', body: '', sources: null });
  });

  it('removes the text from search', async ({ server, staff, chat }) => {
    const messageId = await sendStaffMessage(server, staff, chat, {
      body: 'The door code is marmalade',
    });

    await staff.api.delete(`/messages/${messageId}`).expect(200);

    expect((await staff.api.get('/chats?search=marmalade')).body).toMatchObject({ items: [] });
  });

  it('deletes the attached file', async ({ server, staff, chat }) => {
    const fileId = await uploadFile(staff, SAMPLE_FILES.image);
    const messageId = await sendStaffMessage(server, staff, chat, { fileId });

    await staff.api.delete(`/messages/${messageId}`).expect(200);

    expect((await staff.api.get(`/files/${fileId}`)).status).toBe(404);
  });

  it('succeeds when it is repeated', async ({ server, staff, chat }) => {
    const messageId = await sendStaffMessage(server, staff, chat);
    await staff.api.delete(`/messages/${messageId}`);

    expect((await staff.api.delete(`/messages/${messageId}`)).status).toBe(200);
  });

  it('keeps the message when the platform refuses', async ({ server, staff, chat }) => {
    const messageId = await sendStaffMessage(server, staff, chat, { body: 'Hello' });
    server.fakes.messengers.failNextDelete(chat.channel);

    await staff.api.delete(`/messages/${messageId}`).expect(502);

    expect(await chat.loadMessages()).toMatchObject([{ status: 'sent', body: 'Hello' }]);
  });

  it('refuses after 48 hours', async ({ server, staff, chat }) => {
    const messageId = await sendStaffMessage(server, staff, chat);
    server.clock.setTime(addHours(server.clock.now(), 48));

    const response = await staff.api.delete(`/messages/${messageId}`);

    expect(response.body).toMatchObject({ code: 'delete_window_ended' });
  });

  it('refuses a message from the customer', async ({ staff, chat }) => {
    await chat.postCustomerMessage('Hello');

    const response = await staff.api.delete(`/messages/${await getMessageId(chat, 'customer')}`);

    expect(response.body).toMatchObject({ code: 'message_not_deletable' });
  });

  it.for(['whatsapp', 'instagram'] as const)('refuses on %s', async (kind, { server, staff }) => {
    const chat = await createChat(server, await connectChannel(server, staff.businessId, kind));
    const messageId = await sendStaffMessage(server, staff, chat);

    const response = await staff.api.delete(`/messages/${messageId}`);

    expect(response.body).toMatchObject({ code: 'delete_unsupported' });
  });

  it('hides the message from another business', async ({ server, staff, chat }) => {
    const messageId = await sendStaffMessage(server, staff, chat);
    const otherOwner = await createOwner(server);

    expect((await otherOwner.api.delete(`/messages/${messageId}`)).status).toBe(404);
  });
});

describe('POST /messages/:id/discard', () => {
  it('erases a refused message on a channel without deletion', async ({ server, staff }) => {
    const channel = await connectChannel(server, staff.businessId, 'whatsapp');
    const chat = await createChat(server, channel);
    server.fakes.messengers.failNextSend(chat.channel);
    const messageId = await sendStaffMessage(server, staff, chat);

    await staff.api.post(`/messages/${messageId}/discard`).expect(200);

    expect(await chat.loadMessages()).toMatchObject([{ status: 'deleted', body: '' }]);
  });

  it('keeps a message that was sent', async ({ server, staff, chat }) => {
    const messageId = await sendStaffMessage(server, staff, chat, { body: 'Hello' });

    await staff.api.post(`/messages/${messageId}/discard`).expect(409);

    expect(await chat.loadMessages()).toMatchObject([{ status: 'sent', body: 'Hello' }]);
  });

  it('refuses a message that may have arrived', async ({ server, staff, chat }) => {
    const messageId = await sendStaffMessage(server, staff, chat);
    await server.database
      .update(messages)
      .set({ status: 'failed', failureCode: 'unknown_outcome' });

    const response = await staff.api.post(`/messages/${messageId}/discard`);

    expect(response.body).toMatchObject({ code: 'message_not_discardable' });
  });
});
