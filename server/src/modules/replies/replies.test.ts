import { addMinutes } from 'date-fns';
import { describe, expect } from 'vitest';
import { createChat } from '../../../test/chats.ts';
import { it } from '../../../test/fixtures.ts';
import { postStaffMessage } from '../../../test/messages.ts';
import { startDraft } from '../../../test/replies.ts';

describe('an eligible message', () => {
  it('gets the reply of the model', async ({ server, chat }) => {
    server.fakes.model.enqueueOutput({ reply: 'Yes, we are open.' });

    await chat.postCustomerMessage('Are you open today?');
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toEqual(['Yes, we are open.']);
  });

  it('leaves the reply stored as sent', async ({ server, chat }) => {
    await chat.postCustomerMessage('Are you open today?');
    await server.runPendingJobs();

    expect(await chat.loadMessages()).toMatchObject([
      { sender: 'customer' },
      { sender: 'ai', status: 'sent', sendDeadline: null },
    ]);
  });

  it('gets the greeting if it is the start command', async ({ server, owner, chat }) => {
    await owner.api.patch('/assistant').send({ greeting: 'Welcome to Juniper!' });

    await chat.postCustomerMessage('/start');
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toEqual([expect.stringContaining('Welcome to Juniper!')]);
  });

  it('shows the typing indicator while the model works', async ({ server, chat }) => {
    const typingChatIds: string[] = [];
    server.dependencies.messengers.telegram_bot.showTyping = (_connection, { externalChatId }) => {
      typingChatIds.push(externalChatId);
      return Promise.resolve();
    };

    const modelCall = await startDraft(server, chat);

    await expect.poll(() => typingChatIds).toContain(chat.fakeCustomer.id);
    modelCall.release();
  });
});

describe('messages that arrive during a draft', () => {
  it('share one reply with the first message', async ({ server, chat }) => {
    server.fakes.model.enqueueOutput({ reply: 'First draft' });
    server.fakes.model.enqueueOutput({ reply: 'Second draft' });
    const modelCall = await startDraft(server, chat);

    await chat.postCustomerMessage('I need a haircut');
    await chat.postCustomerMessage('On Friday');
    modelCall.release();
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toEqual(['Second draft']);
  });

  it('are all in the prompt of that reply', async ({ server, chat }) => {
    const modelCall = await startDraft(server, chat, 'Good morning');

    await chat.postCustomerMessage('I need a haircut');
    await chat.postCustomerMessage('On Friday');
    modelCall.release();
    await server.runPendingJobs();

    expect(JSON.stringify(server.fakes.model.requests.at(-1))).toMatch(
      /Good morning.*I need a haircut.*On Friday/,
    );
  });

  it('get a reply of their own when the deadline leaves no time for a second draft', async ({
    server,
    chat,
  }) => {
    server.dependencies.settings.timing.redraftMarginMs = 60_000;
    server.fakes.model.enqueueOutput({ reply: 'First reply' });
    server.fakes.model.enqueueOutput({ reply: 'Second reply' });
    const modelCall = await startDraft(server, chat);

    await chat.postCustomerMessage('And on Friday?');
    modelCall.release();
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toEqual(['First reply', 'Second reply']);
  });
});

describe('a draft is discarded', () => {
  it('by a pause', async ({ server, owner, chat }) => {
    const modelCall = await startDraft(server, chat);

    await owner.api
      .patch(`/chats/${chat.id}`)
      .send({ aiPausedUntil: addMinutes(server.clock.now(), 30) });
    modelCall.release();
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toEqual([]);
  });

  it('by a staff reply', async ({ server, staff, chat }) => {
    const modelCall = await startDraft(server, chat);

    await postStaffMessage(staff, chat, { body: 'Yes, until 6.' });
    modelCall.release();
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toEqual(['Yes, until 6.']);
  });

  it('by switching the assistant off', async ({ server, owner, chat }) => {
    const modelCall = await startDraft(server, chat);

    await owner.api.patch('/assistant').send({ isEnabled: false });
    modelCall.release();
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toEqual([]);
  });
});

describe('the AI', () => {
  it('sends no reply while the chat is paused', async ({ server, channel }) => {
    const chat = await createChat(server, channel, {
      chat: { aiPausedUntil: addMinutes(server.clock.now(), 30) },
    });

    await chat.postCustomerMessage('Are you open today?');
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toEqual([]);
  });

  it('replies again once the pause has ended', async ({ server, channel }) => {
    const aiPausedUntil = addMinutes(server.clock.now(), 30);
    const chat = await createChat(server, channel, { chat: { aiPausedUntil } });
    server.clock.setTime(aiPausedUntil);

    await chat.postCustomerMessage('Are you open today?');
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toHaveLength(1);
  });

  it('sends no reply while the chat needs a human', async ({ server, channel }) => {
    const chat = await createChat(server, channel, { chat: { needsHuman: true } });

    await chat.postCustomerMessage('Are you open today?');
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toEqual([]);
  });

  it('answers the message that follows a staff reply', async ({ server, staff, chat }) => {
    await postStaffMessage(staff, chat, { body: 'Hello from Ines' });
    server.fakes.model.enqueueOutput({ reply: 'Hello from the AI' });

    await chat.postCustomerMessage('Are you open today?');
    await server.runPeriodicTasks();

    expect(chat.getSentTexts()).toEqual(['Hello from Ines', 'Hello from the AI']);
  });
});
