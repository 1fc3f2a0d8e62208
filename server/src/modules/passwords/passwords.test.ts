import { addMinutes } from 'date-fns';
import { sql } from 'drizzle-orm';
import type { Test } from 'supertest';
import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';
import { getMailedCode } from '../../../test/mail.ts';
import {
  createApiClient,
  TEST_PASSWORD,
  type ApiClient,
  type TestMember,
} from '../../../test/members.ts';
import type { TestServer } from '../../../test/test-server.ts';
import { createSession } from '../auth/sessions.ts';
import { requestResetCode } from './send-reset-code.ts';

const NEW_PASSWORD = 'new-password';

async function obtainResetCode(server: TestServer, email: string): Promise<string> {
  await createApiClient(server).post('/auth/reset-code').send({ email }).expect(204);
  await server.runPendingJobs();
  return getMailedCode(server);
}

function submitResetCode(api: ApiClient, email: string, code: string): Test {
  return api.post('/auth/reset-password').send({ email, code, password: NEW_PASSWORD });
}

function changePassword({ api }: TestMember, password = TEST_PASSWORD): Test {
  return api.put('/me/password').send({ password, newPassword: NEW_PASSWORD });
}

/** Sends `request` while a foreign key makes the deletion of any existing session fail. */
async function sendWithUndeletableSessions({ database }: TestServer, request: Test): Promise<void> {
  await database.execute(sql`create table session_references (id uuid references sessions)`);
  try {
    await database.execute(sql`insert into session_references select id from sessions`);
    await request;
  } finally {
    await database.execute(sql`drop table session_references`);
  }
}

describe('resetting a password', () => {
  it('sets the new password', async ({ server, api, owner }) => {
    const { email } = owner;
    await submitResetCode(api, email, await obtainResetCode(server, email)).expect(200);

    await api.post('/auth/signin').send({ email, password: NEW_PASSWORD }).expect(200);
  });

  it('ends the existing sessions', async ({ server, api, owner }) => {
    await submitResetCode(api, owner.email, await obtainResetCode(server, owner.email)).expect(200);

    await owner.api.get('/me').expect(401);
  });

  it('keeps the old password if the sessions cannot be ended', async ({ server, api, owner }) => {
    const { email } = owner;
    const code = await obtainResetCode(server, email);

    await sendWithUndeletableSessions(server, submitResetCode(api, email, code).expect(500));

    await api.post('/auth/signin').send({ email, password: TEST_PASSWORD }).expect(200);
  });

  it('accepts a code typed with a space', async ({ server, api, owner }) => {
    const { email } = owner;
    const code = await obtainResetCode(server, email);

    await submitResetCode(api, email, `${code.slice(0, 4)} ${code.slice(4)}`).expect(200);
  });

  it('accepts a code once', async ({ server, api, owner }) => {
    const { email } = owner;
    const code = await obtainResetCode(server, email);
    await submitResetCode(api, email, code).expect(200);

    await submitResetCode(api, email, code).expect(400);
  });

  it('refuses another user’s code', async ({ server, api, owner, staff }) => {
    const code = await obtainResetCode(server, staff.email);

    await submitResetCode(api, owner.email, code).expect(400);
  });

  it('refuses a code after 15 minutes', async ({ server, api, owner }) => {
    const { email } = owner;
    const code = await obtainResetCode(server, email);

    server.clock.setTime(addMinutes(server.clock.now(), 15));

    await submitResetCode(api, email, code).expect(400);
  });

  it('refuses the right code after 5 wrong ones', async ({ server, api, owner }) => {
    const { email } = owner;
    const code = await obtainResetCode(server, email);

    await Promise.all(Array.from({ length: 5 }, () => submitResetCode(api, email, '1')));

    await submitResetCode(api, email, code).expect(400);
  });

  it('acknowledges a request for an unknown email and mails nothing', async ({ server, api }) => {
    await api.post('/auth/reset-code').send({ email: 'unknown@example.com' }).expect(204);
    await server.runPendingJobs();

    expect(server.fakes.mailer.sentMails).toEqual([]);
  });

  it('refuses an unknown email exactly as it refuses a wrong code', async ({
    server,
    api,
    owner,
  }) => {
    const { email } = owner;
    await obtainResetCode(server, email);

    const knownResponse = await submitResetCode(api, email, '1').expect(400);
    const unknownResponse = await submitResetCode(api, 'unknown@example.com', '1').expect(400);

    expect(unknownResponse.body).toEqual(knownResponse.body);
  });

  it('refuses a sixth request for one email within an hour', async ({ api, owner }) => {
    const { email } = owner;
    await Promise.all(
      Array.from({ length: 5 }, () => api.post('/auth/reset-code').send({ email })),
    );

    await api.post('/auth/reset-code').send({ email }).expect(429);
  });

  it('reports that no mail server is configured', async ({ server, owner }) => {
    const { email } = owner;
    const request = requestResetCode(
      { ...server.dependencies, mailer: null },
      { email, language: 'en' },
      '127.0.0.1',
    );

    await expect(request).rejects.toMatchObject({ status: 503, code: 'mail_unavailable' });
  });
});

describe('changing a password', () => {
  it('sets the new password', async ({ api, staff }) => {
    await changePassword(staff).expect(204);

    await api.post('/auth/signin').send({ email: staff.email, password: NEW_PASSWORD }).expect(200);
  });

  it('refuses a wrong current password', async ({ staff }) => {
    const response = await changePassword(staff, 'wrong-password').expect(400);

    expect(response.body).toHaveProperty('fieldErrors.password');
  });

  it('ends the user’s other sessions', async ({ server, staff }) => {
    const otherSession = await createSession(server.database, staff.userId);

    await changePassword(staff).expect(204);

    await createApiClient(server, otherSession.token).get('/me').expect(401);
  });

  it('keeps the old password if the sessions cannot be ended', async ({ server, api, staff }) => {
    const { email, userId } = staff;
    await createSession(server.database, userId);

    await sendWithUndeletableSessions(server, changePassword(staff).expect(500));

    await api.post('/auth/signin').send({ email, password: TEST_PASSWORD }).expect(200);
  });

  it('keeps the current session', async ({ staff }) => {
    await changePassword(staff).expect(204);

    await staff.api.get('/me').expect(200);
  });

  it('invalidates an unused reset code', async ({ server, api, staff }) => {
    const code = await obtainResetCode(server, staff.email);

    await changePassword(staff).expect(204);

    await submitResetCode(api, staff.email, code).expect(400);
  });
});
