import { describe, expect } from 'vitest';
import { addFaq, getFaqSuggestions } from '../../../../test/assistant.ts';
import type { TestChat } from '../../../../test/chats.ts';
import { it } from '../../../../test/fixtures.ts';
import type { TestMember } from '../../../../test/members.ts';
import { sendStaffMessage } from '../../../../test/messages.ts';
import type { TestServer } from '../../../../test/test-server.ts';
import { getOnlyRow } from '../../../db/queries.ts';

const GIFT_CARDS = { question: 'Do you sell gift cards?', answer: 'Yes, from $25.' };

async function causeHandoff(
  server: TestServer,
  chat: TestChat,
  question = GIFT_CARDS.question,
): Promise<void> {
  server.fakes.model.enqueueOutput({ isUncertain: true });
  await chat.postCustomerMessage(question);
  await server.runPendingJobs();
}

async function sendStaffAnswer(
  server: TestServer,
  member: TestMember,
  chat: TestChat,
  body = GIFT_CARDS.answer,
): Promise<void> {
  await sendStaffMessage(server, member, chat, { body });
}

/** Returns the suggestion's id. */
async function createSuggestion(
  server: TestServer,
  owner: TestMember,
  chat: TestChat,
): Promise<string> {
  await causeHandoff(server, chat);
  await sendStaffAnswer(server, owner, chat);
  return getOnlyRow(await getFaqSuggestions(owner)).id;
}

describe('FAQ suggestions', () => {
  it('proposes an FAQ from a staff answer to a handoff, without personal details', async ({
    server,
    owner,
    staff,
    chat,
  }) => {
    await causeHandoff(server, chat, 'Do you sell gift cards? ana@example.com');

    await sendStaffAnswer(server, staff, chat, 'Yes, Ana, from $25.');

    expect(await getFaqSuggestions(owner)).toMatchObject([GIFT_CARDS]);
  });

  it('proposes nothing when the model finds the answer specific to the customer', async ({
    server,
    owner,
    chat,
  }) => {
    await causeHandoff(server, chat);
    server.fakes.model.enqueueOutput({ ...GIFT_CARDS, isReusable: false });

    await sendStaffAnswer(server, owner, chat);

    expect(await getFaqSuggestions(owner)).toEqual([]);
  });

  it('proposes nothing for a question that has an FAQ', async ({ server, owner, chat }) => {
    await addFaq(owner, GIFT_CARDS);
    await causeHandoff(server, chat);

    await sendStaffAnswer(server, owner, chat);

    expect(await getFaqSuggestions(owner)).toEqual([]);
  });

  it('proposes the FAQ once the model is available again', async ({ server, owner, chat }) => {
    await causeHandoff(server, chat);
    server.fakes.model.mode = 'down';
    await sendStaffAnswer(server, owner, chat);

    server.fakes.model.mode = 'normal';
    await server.retryFailedJobs();

    expect(await getFaqSuggestions(owner)).toMatchObject([GIFT_CARDS]);
  });

  it('keeps a suggestion from the model until it is approved', async ({ server, owner, chat }) => {
    await createSuggestion(server, owner, chat);

    await owner.api
      .post('/assistant/test')
      .send({ messages: [{ sender: 'customer', body: GIFT_CARDS.question }] })
      .expect(200);

    expect(JSON.stringify(server.fakes.model.requests.at(-1))).not.toContain('$25');
  });

  it('replaces an approved suggestion with an FAQ that has the owner’s edits', async ({
    server,
    owner,
    chat,
  }) => {
    const suggestionId = await createSuggestion(server, owner, chat);
    const editedContent = { ...GIFT_CARDS, answer: 'Yes, from $30.' };

    await owner.api.post(`/faq-suggestions/${suggestionId}/approve`).send(editedContent);

    expect((await owner.api.get('/faqs')).body).toMatchObject({ items: [editedContent] });
    expect(await getFaqSuggestions(owner)).toEqual([]);
  });

  it('creates one FAQ when a suggestion is approved twice', async ({ server, owner, chat }) => {
    const suggestionId = await createSuggestion(server, owner, chat);

    await Promise.all(
      [1, 2].map(() => owner.api.post(`/faq-suggestions/${suggestionId}/approve`).send(GIFT_CARDS)),
    );

    expect((await owner.api.get('/faqs')).body).toMatchObject({ items: [GIFT_CARDS] });
  });

  it('removes a dismissed suggestion', async ({ server, owner, chat }) => {
    const suggestionId = await createSuggestion(server, owner, chat);

    await owner.api.delete(`/faq-suggestions/${suggestionId}`);

    expect(await getFaqSuggestions(owner)).toEqual([]);
  });
});
