import type { Test } from 'supertest';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';
import { getMailedCode } from '../../../test/mail.ts';
import { TEST_PASSWORD, type TestMember } from '../../../test/members.ts';
import { sendStaffMessage } from '../../../test/messages.ts';
import { openSocket } from '../../../test/sockets.ts';
import { channels } from '../../db/schema/channels.ts';
import { followUpJobs } from '../../db/schema/follow-ups.ts';
import { integrations } from '../../db/schema/integrations.ts';
import { SESSION_ENDED_CLOSE_CODE } from '../../realtime/socket-hub.ts';

function deleteAccount({ api }: TestMember, password = TEST_PASSWORD): Test {
  return api.delete('/account').send({ password });
}

describe('DELETE /account, before its job runs', () => {
  it('keeps the account when the password is wrong', async ({ owner }) => {
    await deleteAccount(owner, 'wrong-password').expect(400);

    await owner.api.get('/me').expect(200);
  });

  it('ends every member’s session', async ({ owner, staff }) => {
    await deleteAccount(owner).expect(204);

    await owner.api.get('/me').expect(401);
    await staff.api.get('/me').expect(401);
  });

  it('closes a member’s socket', async ({ server, owner, staff }) => {
    const socket = await openSocket(server, staff.token);

    await deleteAccount(owner).expect(204);

    expect(await socket.closeCode).toBe(SESSION_ENDED_CLOSE_CODE);
  });

  it('refuses a new sign-in', async ({ api, owner }) => {
    await deleteAccount(owner).expect(204);

    await api
      .post('/auth/signin')
      .send({ email: owner.email, password: TEST_PASSWORD })
      .expect(401);
  });

  it('invalidates open invitations', async ({ server, api, owner }) => {
    await owner.api
      .post('/invitations')
      .send({ email: 'leo@example.com', role: 'owner' })
      .expect(201);

    await deleteAccount(owner).expect(204);

    await api
      .post('/auth/invitation/preview')
      .send({ code: getMailedCode(server) })
      .expect(404);
  });

  it('disconnects channels', async ({ server, owner, channel }) => {
    await deleteAccount(owner).expect(204);

    expect(await server.database.select().from(channels)).toMatchObject([
      { id: channel.id, status: 'disconnected', secretId: null },
    ]);
  });

  it('disconnects integrations', async ({ server, owner }) => {
    await owner.api.post('/integrations').send({ provider: 'built_in_calendar' }).expect(201);

    await deleteAccount(owner).expect(204);

    expect(await server.database.select().from(integrations)).toMatchObject([
      { status: 'disconnected' },
    ]);
  });

  it('removes scheduled follow-ups', async ({ server, owner, chat }) => {
    await owner.api
      .post('/follow-up-rules')
      .send({ trigger: 'no_reply', hours: 1, template: 'Still there?', enabled: true })
      .expect(201);
    await sendStaffMessage(server, owner, chat);
    expect(await server.database.$count(followUpJobs)).toBe(1);

    await deleteAccount(owner).expect(204);

    expect(await server.database.$count(followUpJobs)).toBe(0);
  });
});
