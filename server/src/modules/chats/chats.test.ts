import { addMinutes } from 'date-fns';
import { describe, expect } from 'vitest';
import { listAllIds } from '../../../test/chat-list.ts';
import { createChat } from '../../../test/chats.ts';
import { it } from '../../../test/fixtures.ts';
import { createOwner } from '../../../test/members.ts';
import { registerDevice } from '../../../test/notifications.ts';
import { openSocket } from '../../../test/sockets.ts';
import { TEST_START_TIME } from '../../../test/test-server.ts';
import { expirePausesTask, remindOfHandoffsTask } from './periodic-tasks.ts';

const IN_30_MINUTES = addMinutes(TEST_START_TIME, 30);
const HANDOFF = {
  needsHuman: true,
  handoffReason: 'uncertain',
  handedOffAt: TEST_START_TIME,
} as const;

describe('pausing the AI', () => {
  it('sends no reply during the pause', async ({ server, staff, chat }) => {
    await staff.api.patch(`/chats/${chat.id}`).send({ aiPausedUntil: IN_30_MINUTES }).expect(200);

    await chat.postCustomerMessage('Are you open today?');
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toEqual([]);
  });

  it('counts aiPauseMinutes from the time of the server', async ({ staff, chat }) => {
    const response = await staff.api.patch(`/chats/${chat.id}`).send({ aiPauseMinutes: 30 });

    expect(response.body).toMatchObject({ aiPausedUntil: IN_30_MINUTES.toISOString() });
  });

  it('resumes on a null aiPausedUntil', async ({ server, staff, channel }) => {
    const chat = await createChat(server, channel, { chat: { aiPausedUntil: IN_30_MINUTES } });

    const response = await staff.api.patch(`/chats/${chat.id}`).send({ aiPausedUntil: null });

    expect(response.body).toMatchObject({ aiPausedUntil: null });
  });

  it('tells open apps when the pause expires', async ({ server, staff, channel }) => {
    const chat = await createChat(server, channel, { chat: { aiPausedUntil: IN_30_MINUTES } });
    const socket = await openSocket(server, staff.token);

    server.clock.setTime(IN_30_MINUTES);
    await server.runPeriodicTasks([expirePausesTask]);

    await expect
      .poll(() => socket.events.at(-1))
      .toMatchObject({ type: 'chat.updated', chat: { id: chat.id, aiPausedUntil: null } });
  });

  it('keeps a pause until its time', async ({ server, channel }) => {
    const chat = await createChat(server, channel, { chat: { aiPausedUntil: IN_30_MINUTES } });

    server.clock.setTime(addMinutes(TEST_START_TIME, 29));
    await server.runPeriodicTasks([expirePausesTask]);

    expect(await chat.loadRow()).toMatchObject({ aiPausedUntil: IN_30_MINUTES });
  });
});

describe('handoffs', () => {
  it('hands a chat back to the AI', async ({ server, staff, channel }) => {
    const chat = await createChat(server, channel, { chat: HANDOFF });

    const response = await staff.api.patch(`/chats/${chat.id}`).send({ needsHuman: false });

    expect(response.body).toMatchObject({ needsHuman: false, handoffReason: null });
  });

  it('sends no second push before 30 minutes', async ({ server, staff, channel }) => {
    await registerDevice(staff);
    await createChat(server, channel, { chat: HANDOFF });

    server.clock.setTime(addMinutes(TEST_START_TIME, 29));
    await server.runPeriodicTasks([remindOfHandoffsTask]);

    expect(server.fakes.pushGateway.sentMessages).toEqual([]);
  });

  it('sends the second push once, also from concurrent processes', async ({
    server,
    staff,
    channel,
  }) => {
    await registerDevice(staff);
    await createChat(server, channel, { chat: HANDOFF });

    server.clock.setTime(IN_30_MINUTES);
    await Promise.all([
      remindOfHandoffsTask.run(server.dependencies),
      remindOfHandoffsTask.run(server.dependencies),
    ]);
    await server.runPeriodicTasks([remindOfHandoffsTask]);

    expect(server.fakes.pushGateway.sentMessages).toMatchObject([
      { body: 'Still waiting for a reply after 30 minutes.' },
    ]);
  });

  it('sends no second push after a staff reply', async ({ server, staff, channel }) => {
    await registerDevice(staff);
    const chat = await createChat(server, channel, { chat: HANDOFF });
    await staff.api.post(`/chats/${chat.id}/messages`).send({ body: 'Let me check' }).expect(201);

    server.clock.setTime(IN_30_MINUTES);
    await server.runPeriodicTasks([remindOfHandoffsTask]);

    expect(server.fakes.pushGateway.sentMessages).toEqual([]);
  });
});

describe('marking a chat read', () => {
  it('clears the unread count for colleagues', async ({ server, owner, staff, channel }) => {
    const chat = await createChat(server, channel, { chat: { unreadCount: 3 } });
    const socket = await openSocket(server, owner.token);

    await staff.api.post(`/chats/${chat.id}/read`).expect(200);

    await expect
      .poll(() => socket.events.at(-1))
      .toMatchObject({ chat: { id: chat.id, unreadCount: 0 } });
  });

  it('leaves the chat of another business unread', async ({ server, channel }) => {
    const chat = await createChat(server, channel, { chat: { unreadCount: 3 } });
    const otherOwner = await createOwner(server);

    await otherOwner.api.post(`/chats/${chat.id}/read`).expect(404);

    expect(await chat.loadRow()).toMatchObject({ unreadCount: 3 });
  });
});

describe('"Not a customer"', () => {
  it('moves the chat to the hidden list', async ({ staff, chat }) => {
    await staff.api.patch(`/chats/${chat.id}`).send({ isHidden: true });

    expect(await listAllIds(staff, '/chats')).toEqual([]);
    expect(await listAllIds(staff, '/chats', { hidden: true })).toEqual([chat.id]);
  });

  it('stops storing and answering messages', async ({ server, staff, chat }) => {
    await staff.api.patch(`/chats/${chat.id}`).send({ isHidden: true });

    await chat.postCustomerMessage('Dinner on Sunday?');
    await server.runPendingJobs();

    expect(await chat.loadMessages()).toEqual([]);
  });

  it('answers again once it is undone', async ({ server, staff, channel }) => {
    const chat = await createChat(server, channel, { chat: { isHidden: true } });
    await staff.api.patch(`/chats/${chat.id}`).send({ isHidden: false });

    await chat.postCustomerMessage('Are you open today?');
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toHaveLength(1);
  });
});
