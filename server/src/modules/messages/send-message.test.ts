import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import type { FakeTemplate } from '../../../dev/fakes/messengers/store.ts';
import { SAMPLE_FILES } from '../../../dev/samples/index.ts';
import { connectChannel, createChat, type TestChat } from '../../../test/chats.ts';
import { it } from '../../../test/fixtures.ts';
import { createOwner } from '../../../test/members.ts';
import { padFile, sendStaffMessage, uploadFile } from '../../../test/messages.ts';
import type { TestServer } from '../../../test/test-server.ts';

describe('POST /chats/:id/messages', () => {
  it('delivers the text without its surrounding whitespace', async ({ server, staff, chat }) => {
    await sendStaffMessage(server, staff, chat, { body: '  See you <b>soon</b>\n' });

    expect(chat.getSentTexts()).toEqual(['See you <b>soon</b>']);
  });

  it('names the member who wrote the message', async ({ staff, chat }) => {
    const response = await staff.api.post(`/chats/${chat.id}/messages`).send({ body: 'Hello' });

    expect(response.body).toMatchObject({ sender: 'staff', staffName: 'Ines' });
  });

  it('sends once for concurrent requests with one idempotencyKey', async ({
    server,
    staff,
    chat,
  }) => {
    const request = { body: 'Hello', idempotencyKey: randomUUID() };

    await Promise.all(
      Array.from({ length: 5 }, () => sendStaffMessage(server, staff, chat, request)),
    );

    expect(chat.getSentTexts()).toEqual(['Hello']);
  });

  it('ends a handoff', async ({ server, staff, channel }) => {
    const chat = await createChat(server, channel, {
      chat: { needsHuman: true, handoffReason: 'uncertain' },
    });

    await sendStaffMessage(server, staff, chat);

    expect(await chat.loadRow()).toMatchObject({ needsHuman: false, handoffReason: null });
  });

  it('leaves the AI answering the next customer message', async ({ server, staff, chat }) => {
    await sendStaffMessage(server, staff, chat);

    await chat.postCustomerMessage('Thank you');
    await server.runPendingJobs();

    expect((await chat.loadMessages()).at(-1)).toMatchObject({ sender: 'ai', status: 'sent' });
  });

  it('delivers a file with its caption', async ({ server, staff, chat }) => {
    const fileId = await uploadFile(staff, SAMPLE_FILES.document);

    await sendStaffMessage(server, staff, chat, { body: 'Our guide', fileId });

    expect(server.fakes.messengers.getSentMessages(chat.channel)).toMatchObject([
      { text: 'Our guide', file: { name: 'aftercare.pdf' } },
    ]);
  });

  it.for([
    { description: 'only whitespace', body: ' \n ' },
    { description: '4,097 characters', body: 'a'.repeat(4097) },
  ])('refuses a body of $description', async ({ body }, { staff, chat }) => {
    const response = await staff.api.post(`/chats/${chat.id}/messages`).send({ body }).expect(400);

    expect(response.body).toHaveProperty('fieldErrors.body');
  });

  it('refuses the file of another business', async ({ server, staff, chat }) => {
    const fileId = await uploadFile(await createOwner(server), SAMPLE_FILES.document);

    expect((await staff.api.post(`/chats/${chat.id}/messages`).send({ fileId })).status).toBe(404);
  });

  it('names the lower size limit of the channel', async ({ server, staff }) => {
    const chat = await createChat(
      server,
      await connectChannel(server, staff.businessId, 'instagram'),
    );
    const fileId = await uploadFile(staff, padFile(SAMPLE_FILES.image, 9 * 1024 * 1024));

    const response = await staff.api
      .post(`/chats/${chat.id}/messages`)
      .send({ fileId })
      .expect(413);

    expect(response.body).toMatchObject({
      message: 'This file is too large. You can send up to 8\u00A0MB.',
    });
  });

  it('refuses a file type that the channel does not accept', async ({ server, staff }) => {
    const chat = await createChat(
      server,
      await connectChannel(server, staff.businessId, 'instagram'),
    );
    const fileId = await uploadFile(staff, { name: 'notes.txt', content: Buffer.from('notes') });

    expect((await staff.api.post(`/chats/${chat.id}/messages`).send({ fileId })).status).toBe(415);
  });
});

describe('POST /messages/:id/retry', () => {
  it('sends a failed message again', async ({ server, staff, chat }) => {
    server.fakes.messengers.failNextSend(chat.channel);
    const messageId = await sendStaffMessage(server, staff, chat);

    await staff.api.post(`/messages/${messageId}/retry`).expect(200);
    await server.runPendingJobs();

    expect(await chat.loadMessages()).toMatchObject([{ status: 'sent', failureCode: null }]);
  });

  it('does not repeat a message that was sent', async ({ server, staff, chat }) => {
    const messageId = await sendStaffMessage(server, staff, chat);

    await staff.api.post(`/messages/${messageId}/retry`).expect(200);
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toHaveLength(1);
  });
});

describe('POST /chats/:id/template-messages', () => {
  const request = { name: 'check_in', language: 'en', parameters: ['Ana'] };

  async function createClosedChat(
    server: TestServer,
    businessId: string,
    status: FakeTemplate['status'],
  ): Promise<TestChat> {
    const channel = await connectChannel(server, businessId, 'whatsapp');
    server.fakes.messengers.getAccount(channel).templates.push({
      name: 'check_in',
      language: 'en',
      status,
      body: 'Hi {{1}}, are you there?',
    });
    return createChat(server, channel, { chat: { lastCustomerMessageAt: new Date('2026-01-01') } });
  }

  it('sends an approved template after the messaging window has closed', async ({
    server,
    staff,
  }) => {
    const chat = await createClosedChat(server, staff.businessId, 'APPROVED');

    await staff.api.post(`/chats/${chat.id}/template-messages`).send(request).expect(201);
    await server.runPendingJobs();

    expect(await chat.loadMessages()).toMatchObject([
      { body: 'Hi Ana, are you there?', status: 'sent' },
    ]);
  });

  it('refuses a template that awaits approval', async ({ server, staff }) => {
    const chat = await createClosedChat(server, staff.businessId, 'PENDING');

    const response = await staff.api.post(`/chats/${chat.id}/template-messages`).send(request);

    expect(response.body).toMatchObject({ code: 'template_unavailable' });
  });

  it('refuses a missing parameter', async ({ server, staff }) => {
    const chat = await createClosedChat(server, staff.businessId, 'APPROVED');

    const response = await staff.api
      .post(`/chats/${chat.id}/template-messages`)
      .send({ ...request, parameters: [] });

    expect(response.body).toMatchObject({ code: 'template_parameters_mismatch' });
  });
});
