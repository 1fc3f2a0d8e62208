import { millisecondsInDay } from 'date-fns/constants';
import { eq, sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';
import type { TestMember } from '../../../test/members.ts';
import { registerDevice } from '../../../test/notifications.ts';
import { openSocket } from '../../../test/sockets.ts';
import type { TestServer } from '../../../test/test-server.ts';
import { sessions } from '../../db/schema/auth.ts';
import { deviceTokens } from '../../db/schema/notifications.ts';
import { SESSION_ENDED_CLOSE_CODE } from '../../realtime/socket-hub.ts';
import { deleteExpiredSessionsTask } from './sessions.ts';

/** Expiry uses database time, which the test clock does not move. */
async function addIdleDays({ database }: TestServer, { userId }: TestMember, dayCount: number) {
  const idleMs = dayCount * millisecondsInDay;
  await database
    .update(sessions)
    .set({ lastUsedAt: sql`${sessions.lastUsedAt} - ${idleMs} * interval '1 millisecond'` })
    .where(eq(sessions.userId, userId));
}

it.for([
  { dayCount: 89, expectedStatus: 200 },
  { dayCount: 91, expectedStatus: 401 },
])(
  'answers $expectedStatus after $dayCount days without use',
  async ({ dayCount, expectedStatus }, { server, owner }) => {
    await addIdleDays(server, owner, dayCount);

    expect((await owner.api.get('/me')).status).toBe(expectedStatus);
  },
);

it('counts the 90 days from the last request', async ({ server, owner }) => {
  await addIdleDays(server, owner, 89);
  await owner.api.get('/me');

  await addIdleDays(server, owner, 89);

  expect((await owner.api.get('/me')).status).toBe(200);
});

it('writes nothing for a second request on one day', async ({ server, owner }) => {
  await addIdleDays(server, owner, 0.5);
  const expectedRows = await server.database.select().from(sessions);

  await owner.api.get('/me');

  expect(await server.database.select().from(sessions)).toEqual(expectedRows);
});

it('deletes the device tokens of expired sessions only', async ({ server, owner, staff }) => {
  await registerDevice(owner);
  const token = await registerDevice(staff);
  await addIdleDays(server, owner, 91);

  await server.runPeriodicTasks([deleteExpiredSessionsTask]);

  expect(await server.database.select().from(deviceTokens)).toMatchObject([{ token }]);
});

it('closes the socket of an expired session', async ({ server, owner }) => {
  const socket = await openSocket(server, owner.token);
  await addIdleDays(server, owner, 91);

  await server.runPeriodicTasks([deleteExpiredSessionsTask]);

  expect(await socket.closeCode).toBe(SESSION_ENDED_CLOSE_CODE);
});
