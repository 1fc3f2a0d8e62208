import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { addFaq, HOURS_FAQ } from '../../../test/assistant.ts';
import { it } from '../../../test/fixtures.ts';
import { createOwner } from '../../../test/members.ts';
import { HISTORY_MESSAGE_COUNT } from './reply/history.ts';

describe('POST /chats/:id/draft', () => {
  it('drafts an answer without sending it', async ({ server, owner, staff, chat }) => {
    await addFaq(owner, HOURS_FAQ);
    await owner.api.patch('/assistant').send({ isEnabled: false });
    await chat.postCustomerMessage('When are you open?');

    const response = await staff.api.post(`/chats/${chat.id}/draft`);
    await server.runPendingJobs();

    expect(response.body).toEqual({ text: HOURS_FAQ.answer });
    expect(chat.getSentTexts()).toEqual([]);
  });

  it('drafts an answer to a message that the assistant hands off', async ({
    server,
    staff,
    chat,
  }) => {
    await chat.postCustomerMessage('I want a refund');
    await server.runPendingJobs();
    server.fakes.model.enqueueOutput({ reply: 'I’m sorry to hear that.', isUncertain: true });

    const response = await staff.api.post(`/chats/${chat.id}/draft`);

    expect(response.body).toEqual({ text: 'I’m sorry to hear that.' });
  });

  it('ignores an action that would change a visit', async ({ server, staff, chat }) => {
    server.fakes.model.enqueueOutput({
      reply: 'Of course.',
      action: { type: 'cancel', visitId: 'V1' },
    });

    const response = await staff.api.post(`/chats/${chat.id}/draft`);

    expect(response.body).toEqual({ text: 'Of course.' });
  });

  it('accepts a price that staff named before the last 20 messages', async ({
    server,
    owner,
    chat,
  }) => {
    await owner.api.patch('/assistant').send({ isEnabled: false });
    await owner.api
      .post(`/chats/${chat.id}/messages`)
      .send({ body: 'For you it is $30.', idempotencyKey: randomUUID() });
    for (let index = 0; index < HISTORY_MESSAGE_COUNT; index++) {
      await chat.postCustomerMessage('Is it still $30?');
    }
    server.fakes.model.enqueueOutput({ reply: 'Yes, $30.' });

    const response = await owner.api.post(`/chats/${chat.id}/draft`);

    expect(response.body).toEqual({ text: 'Yes, $30.' });
  });

  it('keeps a time that staff can agree to', async ({ server, staff, chat }) => {
    server.fakes.model.enqueueOutput({ reply: 'Would 3 pm suit you?' });

    const response = await staff.api.post(`/chats/${chat.id}/draft`);

    expect(response.body).toEqual({ text: 'Would 3 pm suit you?' });
  });

  it('reports a model failure without handing the chat off', async ({ server, staff, chat }) => {
    server.fakes.model.mode = 'down';

    const response = await staff.api.post(`/chats/${chat.id}/draft`);

    expect(response.body).toMatchObject({ code: 'draft_unavailable' });
    expect(await chat.loadRow()).toMatchObject({ needsHuman: false });
  });

  it('returns 404 for a chat of another business', async ({ server, chat }) => {
    const otherOwner = await createOwner(server);

    const response = await otherOwner.api.post(`/chats/${chat.id}/draft`);

    expect(response.status).toBe(404);
  });
});
