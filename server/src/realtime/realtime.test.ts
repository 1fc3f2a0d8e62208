import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { it } from '../../test/fixtures.ts';
import { createOwner } from '../../test/members.ts';
import { openSocket } from '../../test/sockets.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';
import { LISTENER_APPLICATION_NAME } from './event-listener.ts';
import { SESSION_ENDED_CLOSE_CODE } from './socket-hub.ts';

const BUSINESS_CHANGED = { type: 'resource.changed', resource: 'business' };

async function dropListenerConnection({ database }: TestServer) {
  await database.execute(
    sql`select pg_terminate_backend(pid) from pg_stat_activity where application_name = ${LISTENER_APPLICATION_NAME} and datname = current_database()`,
  );
}

it('refuses a handshake without a valid token', async ({ server }) => {
  await expect(openSocket(server, 'unknown')).rejects.toThrow('401');
});

it('sends a customer message as message.created', async ({ server, staff, chat }) => {
  const { events } = await openSocket(server, staff.token);

  await chat.postCustomerMessage('Hello there');

  await expect
    .poll(() => events)
    .toContainEqual({
      type: 'message.created',
      message: expect.objectContaining({ body: 'Hello there' }),
    });
});

it('sends the status of a sent reply as message.updated', async ({ server, staff, chat }) => {
  const { events } = await openSocket(server, staff.token);

  await chat.postCustomerMessage('Hello there');

  await expect
    .poll(() => events)
    .toContainEqual({
      type: 'message.updated',
      message: expect.objectContaining({ sender: 'ai', status: 'sent' }),
    });
});

it('sends the new unread count as chat.updated', async ({ server, staff, chat }) => {
  const { events } = await openSocket(server, staff.token);

  await chat.postCustomerMessage('Hello there');

  await expect
    .poll(() => events)
    .toContainEqual({
      type: 'chat.updated',
      chat: expect.objectContaining({ id: chat.id, unreadCount: 1 }),
    });
});

it('sends nothing of another business', async ({ server, chat }) => {
  const otherOwner = await createOwner(server);
  const { events } = await openSocket(server, otherOwner.token);

  await chat.postCustomerMessage('Hello there');
  await server.runPendingJobs();
  await otherOwner.api.patch('/business').send({ name: 'Other' });

  await expect.poll(() => events).toEqual([BUSINESS_CHANGED]);
});

it('reaches a socket on another server', async ({ databaseUrl, owner, onTestFinished }) => {
  const otherServer = await startTestServer(databaseUrl);
  onTestFinished(() => otherServer.stop());
  const { events } = await openSocket(otherServer, owner.token);

  await owner.api.patch('/business').send({ name: 'Renamed' });

  await expect.poll(() => events).toContainEqual(BUSINESS_CHANGED);
});

it('resumes after the LISTEN connection drops', async ({ server, owner }) => {
  const firstSocket = await openSocket(server, owner.token);
  await dropListenerConnection(server);
  await firstSocket.closeCode;
  const { events } = await openSocket(server, owner.token);

  await owner.api.patch('/business').send({ name: 'Renamed' });

  await expect.poll(() => events).toContainEqual(BUSINESS_CHANGED);
});

it('closes the socket of a session that ends', async ({ server, owner }) => {
  const { closeCode } = await openSocket(server, owner.token);

  await owner.api.post('/auth/signout');

  expect(await closeCode).toBe(SESSION_ENDED_CLOSE_CODE);
});
