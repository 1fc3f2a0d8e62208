import { pino } from 'pino';
import { beforeEach, describe, expect, it } from 'vitest';
import { createFakeModel } from '../../../../dev/fakes/model/fake-model.ts';
import { buildFaq, buildKnowledge } from '../../../../test/assistant-knowledge.ts';
import { ModelError } from '../../../adapters/model/language-model.ts';
import { composeReply } from './compose-reply.ts';
import { buildHistory } from './history.ts';
import { buildReplyContext } from './reply-context.ts';
import type { ReplyOutcome, ReplyRequest } from './reply-types.ts';

const PRICE_FAQ = buildFaq('How much is a haircut?', 'A haircut is $55.');
const VALID_JSON = JSON.stringify({ reply: 'Yes.', isUncertain: false, faqIds: [], action: null });

const model = createFakeModel();
beforeEach(() => {
  model.reset();
});

type RequestOverrides = Partial<ReplyRequest> & {
  earlierMessages?: Parameters<typeof buildHistory>[0];
};

function answerMessage(
  body: string,
  { earlierMessages = [], ...overrides }: RequestOverrides = {},
): Promise<ReplyOutcome> {
  const request: ReplyRequest = {
    knowledge: buildKnowledge({ faqs: [PRICE_FAQ] }),
    customer: { id: null, name: 'Ana', phone: null, language: null },
    history: buildHistory([...earlierMessages, { sender: 'customer', body }]),
    isFirstReply: true,
    signal: new AbortController().signal,
    ...overrides,
  };
  return composeReply(
    { languageModel: model, logger: pino({ enabled: false }) },
    buildReplyContext(request, null, new Date(0)),
  );
}

describe('model output', () => {
  it.for([
    { form: 'plain JSON', text: VALID_JSON },
    { form: 'a code fence', text: `\`\`\`json\n${VALID_JSON}\n\`\`\`` },
    { form: 'a reasoning block', text: `<think>Maybe {"reply": "No."}</think>\n${VALID_JSON}` },
    { form: 'reasoning without an opening tag', text: `Let me see.</think>${VALID_JSON}` },
  ])('takes only the reply from $form', async ({ text }) => {
    model.enqueueCompletion({ text });

    expect(await answerMessage('Are you open?')).toEqual({
      type: 'reply',
      text: 'Yes.',
      sources: { faqs: [], actions: [] },
    });
  });

  it.for([
    { defect: 'plain text', completion: { text: 'Yes, we are open.' } },
    { defect: 'truncated output', completion: { text: VALID_JSON, isTruncated: true } },
    { defect: 'an unclosed reasoning block', completion: { text: `<think>${VALID_JSON}` } },
    { defect: 'an empty reply', completion: { text: VALID_JSON.replace('Yes.', ' ') } },
    {
      defect: 'reasoning inside the reply',
      completion: { text: VALID_JSON.replace('Yes.', '<think>Hm') },
    },
    {
      defect: 'tool markup inside the reply',
      completion: { text: VALID_JSON.replace('Yes.', '<tool_call>book') },
    },
  ])('hands off after two attempts with $defect', async ({ completion }) => {
    model.enqueueCompletion(completion);
    model.enqueueCompletion(completion);

    expect(await answerMessage('Are you open?')).toEqual({
      type: 'handoff',
      reason: 'model_error',
    });
  });

  it('lists as sources only FAQs that exist', async () => {
    model.enqueueOutput({ reply: 'It is $55.', faqIds: ['F1', 'F7'] });

    expect(await answerMessage('How much?')).toMatchObject({
      sources: { faqs: [{ id: PRICE_FAQ.id, question: PRICE_FAQ.question }] },
    });
  });
});

describe('model failures', () => {
  it('answers on the second attempt after a transient failure', async () => {
    model.enqueueError(new ModelError('unavailable', 'statusCode 503'));
    model.enqueueOutput({ reply: 'Yes.' });

    expect(await answerMessage('Are you open?')).toMatchObject({ type: 'reply', text: 'Yes.' });
  });

  it('does not repeat a request that the model server rejected', async () => {
    model.enqueueError(new ModelError('rejected', 'statusCode 400'));

    expect(await answerMessage('Are you open?')).toEqual({
      type: 'handoff',
      reason: 'model_error',
    });
    expect(model.requests).toHaveLength(1);
  });

  it('hands off when the deadline passes during generation', async () => {
    const controller = new AbortController();
    const call = model.holdNextCall();
    const outcome = answerMessage('Are you open?', { signal: controller.signal });

    await call.started;
    controller.abort();

    expect(await outcome).toEqual({ type: 'handoff', reason: 'timeout' });
  });
});

describe('handoffs', () => {
  it('hands off on a keyword without calling the model', async () => {
    expect(await answerMessage('I want a REFUND.')).toEqual({ type: 'handoff', reason: 'keyword' });
    expect(model.requests).toEqual([]);
  });

  it('ignores a keyword in a message that staff have answered', async () => {
    const outcome = await answerMessage('Thanks', {
      earlierMessages: [
        { sender: 'customer', body: 'I want a refund.' },
        { sender: 'staff', body: 'Done!' },
      ],
    });

    expect(outcome).toMatchObject({ type: 'reply' });
  });

  it('does not treat the question whether it is a human as a keyword', async () => {
    expect(await answerMessage('Are you a human or a real person?')).toMatchObject({
      type: 'reply',
    });
  });

  it('discards an uncertain guess', async () => {
    model.enqueueOutput({ reply: 'Probably about $80.', isUncertain: true });

    expect(await answerMessage('How much is a perm?')).toEqual({
      type: 'handoff',
      reason: 'uncertain',
    });
  });

  it('discards a reply that comes with an action while booking is unavailable', async () => {
    model.enqueueOutput({ reply: 'You are booked!', action: { type: 'book', slotId: 'T1' } });

    expect(await answerMessage('Book me in')).toEqual({
      type: 'handoff',
      reason: 'booking_unavailable',
    });
  });
});

describe('prices and links', () => {
  it('regenerates a reply with an invented price', async () => {
    model.enqueueOutput({ reply: 'Two haircuts are $110.' });
    model.enqueueOutput({ reply: 'Each haircut is $55.' });

    expect(await answerMessage('How much for two?')).toMatchObject({
      text: 'Each haircut is $55.',
    });
  });

  it('tells the model which price it invented', async () => {
    model.enqueueOutput({ reply: 'Two haircuts are $110.' });
    model.enqueueOutput({ reply: 'Each haircut is $55.' });

    await answerMessage('How much for two?');

    expect(model.requests[1]?.userPrompt).toContain('$110');
  });

  it('hands off when the regenerated reply is also unverified', async () => {
    model.enqueueOutput({ reply: 'It is $20.' });
    model.enqueueOutput({ reply: 'Pay at https://example.net/pay' });

    expect(await answerMessage('How much?')).toEqual({
      type: 'handoff',
      reason: 'unverified_content',
    });
  });

  it('accepts a price from the owner’s instructions', async () => {
    const knowledge = buildKnowledge({ config: { instructions: 'A fringe trim is $10.' } });
    model.enqueueOutput({ reply: 'It is $10.' });

    expect(await answerMessage('How much?', { knowledge })).toMatchObject({ text: 'It is $10.' });
  });

  it.for([
    { sender: 'staff', outcomeType: 'reply' },
    { sender: 'customer', outcomeType: 'handoff' },
    { sender: 'ai', outcomeType: 'handoff' },
  ] as const)(
    'gives a $outcomeType for a price that only sender $sender has named',
    async ({ sender, outcomeType }) => {
      const earlierMessages = [{ sender, body: 'The special price is $30.' }];
      model.enqueueOutput({ reply: 'It is $30.' });
      model.enqueueOutput({ reply: 'It is $30.' });

      expect(await answerMessage('How much?', { earlierMessages })).toMatchObject({
        type: outcomeType,
      });
    },
  );
});

describe('times without a calendar', () => {
  it('hands off a reply that agrees to a time', async () => {
    model.enqueueOutput({ reply: 'See you at 3 pm!' });
    model.enqueueOutput({ reply: 'You are booked for 15:00.' });

    expect(await answerMessage('Book me for 3 pm')).toEqual({
      type: 'handoff',
      reason: 'unverified_content',
    });
  });

  it('accepts the saved opening hours', async () => {
    const openingHours = [{ weekday: 1, startTime: '09:00', endTime: '18:00' }];
    const knowledge = buildKnowledge({ business: { openingHours } });
    model.enqueueOutput({ reply: 'From 9 am to 6 pm.' });

    expect(await answerMessage('When are you open?', { knowledge })).toMatchObject({
      text: 'From 9 am to 6 pm.',
    });
  });
});

describe('greeting', () => {
  const knowledge = buildKnowledge({ config: { greeting: 'Welcome to Juniper!' } });

  it('opens the first reply', async () => {
    model.enqueueOutput({ reply: 'Yes.' });

    expect(await answerMessage('Are you open today?', { knowledge })).toMatchObject({
      text: 'Welcome to Juniper!\n\nYes.',
    });
  });

  it('does not open a later reply', async () => {
    model.enqueueOutput({ reply: 'Yes.' });

    expect(
      await answerMessage('Are you open today?', { knowledge, isFirstReply: false }),
    ).toMatchObject({ text: 'Yes.' });
  });

  it('is translated by the model for a reply in another language', async () => {
    model.enqueueOutput({ reply: 'Ja.', translatedGreeting: 'Willkommen bei Juniper!' });

    const outcome = await answerMessage('Haben Sie heute geöffnet?', { knowledge });

    expect(model.requests[0]?.userPrompt).toContain('<greeting>"Welcome to Juniper!"</greeting>');
    expect(outcome).toMatchObject({ text: 'Willkommen bei Juniper!\n\nJa.' });
  });

  it.for([
    { defect: 'is empty', translatedGreeting: '' },
    { defect: 'adds a discount', translatedGreeting: 'Willkommen! Heute 20% Rabatt.' },
    { defect: 'has model markup', translatedGreeting: '<think>Hm' },
  ])('is the standard one when the translation $defect', async ({ translatedGreeting }) => {
    model.enqueueOutput({ reply: 'Ja.', translatedGreeting });

    expect(await answerMessage('Haben Sie heute geöffnet?', { knowledge })).toMatchObject({
      text: 'Hallo! Willkommen bei Juniper Hair Studio.\n\nJa.',
    });
  });
});
