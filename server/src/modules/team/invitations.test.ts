import { addDays } from 'date-fns';
import type { Test } from 'supertest';
import { describe, expect } from 'vitest';
import { z } from 'zod';
import { it } from '../../../test/fixtures.ts';
import { getMailedCode } from '../../../test/mail.ts';
import { createOwner, type ApiClient, type TestMember } from '../../../test/members.ts';
import { invitations } from '../../db/schema/invitations.ts';
import { invitationSchema } from './schemas.ts';

const EMAIL = 'leo@example.com';
const PASSWORD = 'new-password';

const responseSchema = z.object({
  invitation: invitationSchema.pick({ id: true, code: true, url: true }),
});

async function inviteMember({
  api,
}: TestMember): Promise<z.infer<typeof responseSchema>['invitation']> {
  const response = await api.post('/invitations').send({ email: EMAIL, role: 'staff' }).expect(201);
  return responseSchema.parse(response.body).invitation;
}

function acceptCode(api: ApiClient, code: string): Test {
  return api.post('/auth/invitation/accept').send({ code, name: 'Leo', password: PASSWORD });
}

describe('inviting', () => {
  it('mails the link to the normalized address', async ({ server, owner }) => {
    await owner.api
      .post('/invitations')
      .send({ email: ' Leo@Example.com ', role: 'staff' })
      .expect(201);

    const [mail] = server.fakes.mailer.sentMails;
    expect(mail?.to).toBe(EMAIL);
    expect(mail?.text).toContain(`${server.url}/join?code=${getMailedCode(server)}`);
  });

  it('writes the mail in the language of the request', async ({ server, owner }) => {
    await owner.api
      .post('/invitations')
      .set('Accept-Language', 'de')
      .send({ email: EMAIL, role: 'staff' });

    expect(server.fakes.mailer.sentMails).toMatchObject([
      { subject: 'Tritt deinem Team bei Foyer bei' },
    ]);
  });

  it('escapes the business name in the HTML mail', async ({ server }) => {
    await inviteMember(await createOwner(server, { name: '<b>Cut & Go</b>' }));

    expect(server.fakes.mailer.sentMails[0]?.html).toContain('&lt;b&gt;Cut &amp; Go&lt;/b&gt;');
  });

  it('reports a failed mail and keeps the invitation', async ({ server, owner }) => {
    server.fakes.mailer.isReachable = false;

    const response = await owner.api
      .post('/invitations')
      .send({ email: EMAIL, role: 'staff' })
      .expect(201);

    expect(response.body).toMatchObject({ isMailSent: false, invitation: { isExpired: false } });
  });

  it('refuses the email of a current member', async ({ owner, staff }) => {
    const response = await owner.api
      .post('/invitations')
      .send({ email: staff.email, role: 'staff' })
      .expect(409);

    expect(response.body).toMatchObject({ code: 'already_member' });
  });

  it('refuses the email of another business’s member', async ({ server, owner }) => {
    const { email } = await createOwner(server);

    const response = await owner.api
      .post('/invitations')
      .send({ email, role: 'staff' })
      .expect(409);

    expect(response.body).toMatchObject({ code: 'email_taken' });
  });

  it('keeps the code out of the database and the log', async ({ server, api, owner }) => {
    const { code } = await inviteMember(owner);
    await api.get('/join').query({ code });

    const rows = await server.database.select().from(invitations);
    expect(JSON.stringify([rows, server.logLines])).not.toContain(code);
  });

  it('serves a page that links into the app', async ({ server, api, owner }) => {
    const { code } = await inviteMember(owner);

    const response = await api.get('/join').query({ code }).expect(200);

    expect(response.text).toContain(
      `href="${server.dependencies.settings.appUrl}invitation?code=${code}"`,
    );
  });
});

describe('accepting', () => {
  it('replaces the invitation with a member', async ({ server, api, owner }) => {
    await inviteMember(owner);

    await acceptCode(api, getMailedCode(server)).expect(201);

    const response = await owner.api.get('/team');
    expect(response.body).toMatchObject({
      members: [{ id: owner.userId }, { name: 'Leo', email: EMAIL, role: 'staff' }],
      invitations: [],
    });
  });

  it('sets the password for later sign-ins', async ({ api, owner }) => {
    await acceptCode(api, (await inviteMember(owner)).code);

    await api.post('/auth/signin').send({ email: EMAIL, password: PASSWORD }).expect(200);
  });

  it('accepts a code typed in lower case with spaces', async ({ api, owner }) => {
    const { code } = await inviteMember(owner);

    await acceptCode(api, ` ${code.toLowerCase().replace('-', ' ')} `).expect(201);
  });

  it('accepts a pasted link as the code', async ({ api, owner }) => {
    await acceptCode(api, (await inviteMember(owner)).url).expect(201);
  });

  it('admits one of several concurrent requests with the same code', async ({ api, owner }) => {
    const { code } = await inviteMember(owner);

    const responses = await Promise.all([1, 2, 3].map(() => acceptCode(api, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 404, 404]);
  });

  it('refuses a code after 7 days', async ({ server, api, owner }) => {
    const { code } = await inviteMember(owner);

    server.clock.setTime(addDays(server.clock.now(), 7));

    await acceptCode(api, code).expect(410);
  });

  it('refuses a revoked code', async ({ api, owner }) => {
    const { id, code } = await inviteMember(owner);

    await owner.api.delete(`/invitations/${id}`).expect(204);

    await acceptCode(api, code).expect(404);
  });

  it('refuses the earlier code after a resend', async ({ api, owner }) => {
    const { id, code } = await inviteMember(owner);

    await owner.api.post(`/invitations/${id}/resend`).expect(200);

    await acceptCode(api, code).expect(404);
  });

  it('accepts the new code of an expired invitation that was resent', async ({
    server,
    api,
    owner,
  }) => {
    const { id } = await inviteMember(owner);
    server.clock.setTime(addDays(server.clock.now(), 8));

    await owner.api.post(`/invitations/${id}/resend`).expect(200);

    await acceptCode(api, getMailedCode(server)).expect(201);
  });

  it('refuses further attempts after 20 wrong codes', async ({ api, owner }) => {
    const { code } = await inviteMember(owner);

    await Promise.all(Array.from({ length: 20 }, () => acceptCode(api, 'WRONG-CODE')));

    await acceptCode(api, code).expect(429);
  });
});
