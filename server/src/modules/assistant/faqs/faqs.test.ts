import { addDays, subDays } from 'date-fns';
import { describe, expect } from 'vitest';
import { addFaq, HOURS_FAQ } from '../../../../test/assistant.ts';
import { it } from '../../../../test/fixtures.ts';
import { createOwner } from '../../../../test/members.ts';
import { faqDailyUses, faqs } from '../../../db/schema/assistant.ts';
import { deleteExpiredFaqUsesTask } from './faq-usage.ts';
import { MAX_FAQ_COUNT, MAX_TOTAL_FAQ_LENGTH } from './faqs.ts';

const LONG_FAQ = { question: 'Q', answer: 'a'.repeat(1999) };
const MAX_LONG_FAQ_COUNT = MAX_TOTAL_FAQ_LENGTH / 2000;

describe('FAQs', () => {
  it('lists an edited FAQ with its new answer', async ({ owner, staff }) => {
    const faqId = await addFaq(owner, HOURS_FAQ);

    await owner.api.patch(`/faqs/${faqId}`).send({ answer: ' 10 to 7. ' });

    expect((await staff.api.get('/faqs')).body).toMatchObject({
      items: [{ id: faqId, question: HOURS_FAQ.question, answer: '10 to 7.' }],
    });
  });

  it('deletes an FAQ', async ({ owner }) => {
    const faqId = await addFaq(owner);

    await owner.api.delete(`/faqs/${faqId}`);

    expect((await owner.api.get('/faqs')).body).toMatchObject({ items: [] });
  });

  it.for(['patch', 'delete'] as const)(
    'returns 404 for a %s of another business’s FAQ',
    async (method, { server, owner }) => {
      const faqId = await addFaq(await createOwner(server));

      const response = await owner.api[method](`/faqs/${faqId}`).send({ answer: 'Changed' });

      expect(response.status).toBe(404);
    },
  );

  it('admits only one of several concurrent FAQs when one fits the total length', async ({
    server,
    owner,
  }) => {
    await server.database.insert(faqs).values(
      Array.from({ length: MAX_LONG_FAQ_COUNT - 1 }, () => ({
        ...LONG_FAQ,
        businessId: owner.businessId,
      })),
    );

    const responses = await Promise.all(
      [1, 2, 3].map(() => owner.api.post('/faqs').send(LONG_FAQ)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422, 422]);
  });

  it('refuses an FAQ beyond the maximum count', async ({ server, owner }) => {
    await server.database.insert(faqs).values(
      Array.from({ length: MAX_FAQ_COUNT }, () => ({
        ...HOURS_FAQ,
        businessId: owner.businessId,
      })),
    );

    const response = await owner.api.post('/faqs').send(HOURS_FAQ);

    expect(response.body).toMatchObject({ code: 'faq_count_limit' });
  });
});

describe('FAQ use counts', () => {
  it('counts each reply to a customer that used the FAQ', async ({ server, owner, chat }) => {
    await addFaq(owner, HOURS_FAQ);

    for (const text of ['When are you open?', 'Sorry, which hours?']) {
      await chat.postCustomerMessage(text);
      await server.runPendingJobs();
    }

    expect((await owner.api.get('/faqs')).body).toMatchObject({ items: [{ useCount: 2 }] });
  });

  it('does not count a use after 30 days', async ({ server, owner, chat }) => {
    await addFaq(owner, HOURS_FAQ);
    await chat.postCustomerMessage('When are you open?');
    await server.runPendingJobs();

    server.clock.setTime(addDays(server.clock.now(), 30));

    expect((await owner.api.get('/faqs')).body).toMatchObject({ items: [{ useCount: 0 }] });
  });

  it('lists the most used FAQ first', async ({ server, owner }) => {
    const faqId = await addFaq(owner);
    await addFaq(owner);
    await server.database
      .insert(faqDailyUses)
      .values({ faqId, day: server.clock.now(), useCount: 4 });

    const response = await owner.api.get('/faqs');

    expect(response.body).toMatchObject({ items: [{ id: faqId, useCount: 4 }, { useCount: 0 }] });
  });

  it('deletes only the counters that no longer count', async ({ server, owner }) => {
    const faqId = await addFaq(owner);
    await server.database.insert(faqDailyUses).values([
      { faqId, day: subDays(server.clock.now(), 29), useCount: 1 },
      { faqId, day: subDays(server.clock.now(), 30), useCount: 2 },
    ]);

    await server.runPeriodicTasks([deleteExpiredFaqUsesTask]);

    expect(await server.database.select().from(faqDailyUses)).toMatchObject([{ useCount: 1 }]);
  });

  it('does not count a reply in Test', async ({ owner }) => {
    await addFaq(owner, HOURS_FAQ);

    await owner.api
      .post('/assistant/test')
      .send({ messages: [{ sender: 'customer', body: 'When are you open?' }] })
      .expect(200);

    expect((await owner.api.get('/faqs')).body).toMatchObject({ items: [{ useCount: 0 }] });
  });
});

describe('starter questions', () => {
  it('fit the business type and the member’s language', async ({ server }) => {
    const owner = await createOwner(server, { type: 'clinic' });

    const response = await owner.api.get('/starter-questions').set('accept-language', 'es');

    expect(response.text).toContain('¿Qué seguros aceptan?');
  });

  it('omit a question that has an FAQ', async ({ owner }) => {
    await addFaq(owner, { question: 'where can i park', answer: 'Behind the building.' });

    const response = await owner.api.get('/starter-questions').expect(200);

    expect(response.text).not.toContain('park');
  });
});
