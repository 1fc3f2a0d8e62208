import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';
import { postStaffMessage } from '../../../test/messages.ts';
import { startDraft } from '../../../test/replies.ts';
import { chats } from '../../db/schema/chats.ts';
import { getHandoffNotice } from '../handoffs/handoff-notice.ts';
import { reportFailedSendsTask } from '../handoffs/report-failed-sends.ts';
import { handOffOverdueChatsTask, recoverRepliesTask } from './recover-replies.ts';

const NOTICE = getHandoffNotice('other', 'en');

describe('a model failure', () => {
  it.for([
    ['down', 'model_error'],
    ['invalid', 'model_error'],
    ['uncertain', 'uncertain'],
  ] as const)(
    'in mode %s hands the chat off with reason %s',
    async ([mode, handoffReason], { server, chat }) => {
      server.fakes.model.mode = mode;

      await chat.postCustomerMessage('Are you open today?');
      await server.runPendingJobs();

      expect(await chat.loadRow()).toMatchObject({ needsHuman: true, handoffReason });
    },
  );

  it('to answer in time hands the chat off', async ({ server, chat }) => {
    const { timing } = server.dependencies.settings;
    timing.sendReserveMs = timing.replyDeadlineMs - 50;
    server.fakes.model.mode = 'slow';

    await chat.postCustomerMessage('Are you open today?');
    await server.runPendingJobs();

    expect(await chat.loadRow()).toMatchObject({ needsHuman: true, handoffReason: 'timeout' });
  });
});

describe('a handoff', () => {
  it('tells the customer once, instead of sending the guess', async ({ server, chat }) => {
    server.fakes.model.mode = 'uncertain';
    await chat.postCustomerMessage('Is keratin safe for me?');
    await server.runPendingJobs();

    await chat.postCustomerMessage('Are you still there?');
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toEqual([NOTICE]);
  });

  it('tells the customer in her language', async ({ server, chat }) => {
    server.fakes.model.mode = 'uncertain';

    await chat.postCustomerMessage('Здравствуйте, сколько стоит окрашивание волос?');
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toEqual([getHandoffNotice('other', 'ru')]);
  });

  it('at a clinic mentions emergency services', async ({ server, owner, chat }) => {
    await owner.api.patch('/business').send({ type: 'clinic' });
    server.fakes.model.mode = 'uncertain';

    await chat.postCustomerMessage('I have a pain in my chest');
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toEqual([expect.stringContaining('emergency services')]);
  });

  it('ends with a staff reply', async ({ server, staff, chat }) => {
    server.fakes.model.mode = 'uncertain';
    await chat.postCustomerMessage('Is keratin safe for me?');
    await server.runPendingJobs();

    await postStaffMessage(staff, chat, { body: 'Let me check.' });

    expect(await chat.loadRow()).toMatchObject({ needsHuman: false, handoffReason: null });
  });

  it('does not happen if staff replied during the draft', async ({ server, staff, chat }) => {
    server.fakes.model.mode = 'uncertain';
    const modelCall = await startDraft(server, chat);

    await postStaffMessage(staff, chat, { body: 'Yes, until 6.' });
    modelCall.release();
    await server.runPendingJobs();

    expect((await chat.loadRow()).needsHuman).toBe(false);
  });

  it('that is handed back gets a reply to the waiting message', async ({ server, staff, chat }) => {
    await chat.postCustomerMessage('I want to talk to a human');
    await server.runPendingJobs();
    server.fakes.model.enqueueOutput({ reply: 'How can I help?' });

    await staff.api.patch(`/chats/${chat.id}`).send({ needsHuman: false });
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toEqual([NOTICE, 'How can I help?']);
  });

  it('stops an auto-responder after 20 replies in 10 minutes', async ({ server, chat }) => {
    for (let index = 0; index < 22; index++) {
      await chat.postCustomerMessage('I am out of the office');
      await server.runPendingJobs();
    }

    expect(chat.getSentTexts().slice(20)).toEqual([NOTICE]);
  });
});

describe('recovery', () => {
  it('sends no late reply after the deadline', async ({ server, chat }) => {
    const modelCall = await startDraft(server, chat);
    await server.database
      .update(chats)
      .set({ replyDeadline: new Date(0) })
      .where(eq(chats.id, chat.id));

    await handOffOverdueChatsTask.run(server.dependencies);
    modelCall.release();
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toEqual([NOTICE]);
  });

  it('answers once when it takes over an expired lease', async ({ server, chat }) => {
    server.dependencies.settings.timing.leaseMs = 60_000;
    server.fakes.model.enqueueOutput({ reply: 'From the stalled task' });
    server.fakes.model.enqueueOutput({ reply: 'From the recovered task' });
    const stalledCall = await startDraft(server, chat);
    await server.database
      .update(chats)
      .set({ leaseUntil: new Date(0) })
      .where(eq(chats.id, chat.id));

    await recoverRepliesTask.run(server.dependencies);
    await expect.poll(() => server.fakes.model.requests).toHaveLength(2);
    stalledCall.release();
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toEqual(['From the recovered task']);
  });

  it('hands off a chat whose reply the platform refused', async ({ server, channel, chat }) => {
    server.fakes.messengers.failNextSend(channel, 'rejected');
    await chat.postCustomerMessage('Are you open today?');
    await server.runPendingJobs();

    await server.runPeriodicTasks([reportFailedSendsTask]);

    expect(await chat.loadRow()).toMatchObject({ needsHuman: true, handoffReason: 'send_failed' });
  });

  it('answers again when a chat whose reply failed is handed back', async ({
    server,
    staff,
    channel,
    chat,
  }) => {
    server.fakes.messengers.failNextSend(channel, 'rejected');
    await chat.postCustomerMessage('Are you open today?');
    await server.runPendingJobs();
    await server.runPeriodicTasks([reportFailedSendsTask]);

    await staff.api.patch(`/chats/${chat.id}`).send({ needsHuman: false });
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toHaveLength(1);
  });

  it('clears an overdue deadline of a chat that already needs a human', async ({
    server,
    chat,
  }) => {
    await server.database.update(chats).set({ needsHuman: true, replyDeadline: new Date(0) });

    await server.runPeriodicTasks([handOffOverdueChatsTask]);

    expect((await chat.loadRow()).replyDeadline).toBeNull();
  });
});
