import { describe, expect } from 'vitest';
import { addFaq, HOURS_FAQ } from '../../../test/assistant.ts';
import { it } from '../../../test/fixtures.ts';
import type { TestMember } from '../../../test/members.ts';
import { registerDevice } from '../../../test/notifications.ts';
import { visits } from '../../db/schema/booking.ts';
import { messages } from '../../db/schema/messages.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getHandoffNotice } from '../handoffs/handoff-notice.ts';
import { sandboxReplySchema, type SandboxReply } from './schemas.ts';

const FIND_SLOTS_ACTION = { type: 'find_slots', serviceId: 'S1' };
const BOOK_ACTION = {
  type: 'book',
  slotId: 'T1',
  customerName: 'Ana Silva',
  customerPhone: '+12025550143',
};

async function requestSandboxReply(
  member: TestMember,
  body: string,
  state?: SandboxReply['state'],
): Promise<SandboxReply> {
  const response = await member.api
    .post('/assistant/test')
    .send({ messages: [{ sender: 'customer', body }], state })
    .expect(200);
  return sandboxReplySchema.parse(response.body);
}

async function setUpCalendar({ api }: TestMember): Promise<void> {
  await api.patch('/business').send({
    currency: 'EUR',
    openingHours: [{ weekday: 5, startTime: '09:00', endTime: '18:00' }],
  });
  await api.post('/integrations').send({ provider: 'built_in_calendar' });
  const response = await api
    .post('/services')
    .send({ name: 'Haircut', durationMinutes: 60, price: 45 });
  await api
    .post('/specialists')
    .send({ name: 'Nora', serviceIds: [idParamsSchema.parse(response.body).id] });
}

describe('POST /assistant/test', () => {
  it('answers from an FAQ and names it as the source', async ({ owner, staff }) => {
    const faqId = await addFaq(owner, HOURS_FAQ);

    const reply = await requestSandboxReply(staff, 'When are you open?');

    expect(reply).toMatchObject({
      text: HOURS_FAQ.answer,
      sources: { faqs: [{ id: faqId }] },
      handoffReason: null,
    });
  });

  it('shows the handoff notice and reason in place of an uncertain guess', async ({
    server,
    owner,
  }) => {
    server.fakes.model.enqueueOutput({ reply: 'Probably.', isUncertain: true });

    const reply = await requestSandboxReply(owner, 'Is keratin safe while pregnant?');

    expect(reply).toMatchObject({
      text: getHandoffNotice('other', 'en'),
      handoffReason: 'uncertain',
    });
  });

  it('stores no message', async ({ server, owner }) => {
    await requestSandboxReply(owner, 'I want a refund');
    await server.runPendingJobs();

    expect(await server.database.$count(messages)).toBe(0);
  });

  it('notifies nobody of a handoff', async ({ server, owner }) => {
    await registerDevice(owner);

    await requestSandboxReply(owner, 'I want a refund');
    await server.runPendingJobs();

    expect(server.fakes.pushGateway.sentMessages).toEqual([]);
  });

  it('works while the assistant is switched off for customers', async ({ server, owner }) => {
    await owner.api.patch('/assistant').send({ isEnabled: false });
    server.fakes.model.enqueueOutput({ reply: 'Hi!' });

    expect(await requestSandboxReply(owner, 'Hello')).toMatchObject({ text: 'Hi!' });
  });

  it('carries the customer’s language to the next message', async ({ owner }) => {
    const { state } = await requestSandboxReply(owner, 'Haben Sie morgen noch einen Termin frei?');

    const reply = await requestSandboxReply(owner, 'manager', state);

    expect(reply.text).toBe(getHandoffNotice('other', 'de'));
  });

  it('accepts a price from the calendar’s services', async ({ server, owner }) => {
    await setUpCalendar(owner);
    server.fakes.model.enqueueOutput({ reply: 'It is 45,00 €.' });

    expect(await requestSandboxReply(owner, 'How much is it?')).toMatchObject({
      text: 'It is 45,00 €.',
    });
  });

  it('walks through a booking without creating a visit', async ({ server, owner }) => {
    await setUpCalendar(owner);
    server.fakes.model.enqueueOutput({ action: FIND_SLOTS_ACTION });
    server.fakes.model.enqueueOutput({ action: BOOK_ACTION });
    const offer = await requestSandboxReply(owner, 'Can I book a haircut tomorrow?');

    const confirmation = await requestSandboxReply(
      owner,
      '9:00. Ana Silva, +12025550143',
      offer.state,
    );

    expect(confirmation).toMatchObject({
      isActionSimulated: true,
      sources: { actions: [{ type: 'booked' }] },
    });
    expect(await server.database.$count(visits)).toBe(0);
  });

  it('names the FAQ that answers a question beside a booking', async ({ server, owner }) => {
    await setUpCalendar(owner);
    const faqId = await addFaq(owner, { question: 'Where can I park?', answer: 'Outside.' });
    server.fakes.model.enqueueOutput({ action: FIND_SLOTS_ACTION });
    server.fakes.model.enqueueOutput({ action: BOOK_ACTION, reply: 'Outside.', faqIds: ['F1'] });
    const offer = await requestSandboxReply(owner, 'Can I book a haircut tomorrow?');

    const confirmation = await requestSandboxReply(
      owner,
      '9:00. Ana Silva, +12025550143. Parking?',
      offer.state,
    );

    expect(confirmation.sources).toMatchObject({
      faqs: [{ id: faqId }],
      actions: [{ type: 'booked' }],
    });
  });

  it('gives the model no calendar while mayBook is off', async ({ server, owner }) => {
    await setUpCalendar(owner);
    await owner.api.patch('/assistant').send({ mayBook: false });

    await requestSandboxReply(owner, 'Can I book a haircut tomorrow?');

    expect(server.fakes.model.requests[0]?.userPrompt).not.toContain('<booking>');
  });
});
