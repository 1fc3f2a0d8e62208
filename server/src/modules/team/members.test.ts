import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';
import { getMailedCode } from '../../../test/mail.ts';
import { createMember } from '../../../test/members.ts';
import { sendStaffMessage } from '../../../test/messages.ts';
import { registerDevice } from '../../../test/notifications.ts';
import { openSocket } from '../../../test/sockets.ts';
import { users } from '../../db/schema/auth.ts';
import { deviceTokens } from '../../db/schema/notifications.ts';
import { SESSION_ENDED_CLOSE_CODE } from '../../realtime/socket-hub.ts';

describe('changing a role', () => {
  it('applies a promotion to the member’s open session', async ({ owner, staff }) => {
    await owner.api.patch(`/members/${staff.userId}`).send({ role: 'owner' }).expect(200);

    await staff.api.get('/team').expect(200);
  });

  it('applies a demotion to the member’s open session', async ({ server, owner }) => {
    const otherOwner = await createMember(server, owner.businessId, 'owner');

    await owner.api.patch(`/members/${otherOwner.userId}`).send({ role: 'staff' }).expect(200);

    await otherOwner.api.get('/team').expect(403);
  });

  it('refuses to demote the last owner', async ({ owner }) => {
    const response = await owner.api
      .patch(`/members/${owner.userId}`)
      .send({ role: 'staff' })
      .expect(409);

    expect(response.body).toMatchObject({ code: 'last_owner' });
  });

  it('keeps one owner when two demote each other concurrently', async ({ server, owner }) => {
    const otherOwner = await createMember(server, owner.businessId, 'owner');

    await Promise.all([
      owner.api.patch(`/members/${otherOwner.userId}`).send({ role: 'staff' }),
      otherOwner.api.patch(`/members/${owner.userId}`).send({ role: 'staff' }),
    ]);

    expect(await server.database.$count(users, eq(users.role, 'owner'))).toBe(1);
  });
});

describe('removing a member', () => {
  it('refuses to remove the last owner', async ({ owner }) => {
    const response = await owner.api.delete(`/members/${owner.userId}`).expect(409);

    expect(response.body).toMatchObject({ code: 'last_owner' });
  });

  it('ends their session', async ({ owner, staff }) => {
    await owner.api.delete(`/members/${staff.userId}`).expect(204);

    await staff.api.get('/me').expect(401);
  });

  it('closes their socket', async ({ server, owner, staff }) => {
    const socket = await openSocket(server, staff.token);

    await owner.api.delete(`/members/${staff.userId}`).expect(204);

    expect(await socket.closeCode).toBe(SESSION_ENDED_CLOSE_CODE);
  });

  it('deletes their push token', async ({ server, owner, staff }) => {
    await registerDevice(staff);

    await owner.api.delete(`/members/${staff.userId}`).expect(204);

    expect(await server.database.$count(deviceTokens)).toBe(0);
  });

  it('keeps their name on their messages', async ({ server, owner, staff, chat }) => {
    await sendStaffMessage(server, staff, chat);

    await owner.api.delete(`/members/${staff.userId}`).expect(204);

    const response = await owner.api.get(`/chats/${chat.id}/messages`);
    expect(response.body).toMatchObject({ items: [{ staffName: 'Ines' }] });
  });

  it('expires the invitation codes that a removed owner could read', async ({
    server,
    api,
    owner,
  }) => {
    const otherOwner = await createMember(server, owner.businessId, 'owner');
    await otherOwner.api
      .post('/invitations')
      .send({ email: 'leo@example.com', role: 'owner' })
      .expect(201);

    await owner.api.delete(`/members/${otherOwner.userId}`).expect(204);

    await api
      .post('/auth/invitation/preview')
      .send({ code: getMailedCode(server) })
      .expect(410);
  });
});
