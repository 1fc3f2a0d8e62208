import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.ts';
import { createApiClient, TEST_PASSWORD } from '../../../test/members.ts';
import { sessions, users } from '../../db/schema/auth.ts';

const account = { email: 'nora@example.com', password: 'long-enough', businessName: 'Juniper' };

describe('sign-up', () => {
  it('signs in the owner of a new business at its first onboarding step', async ({
    server,
    api,
  }) => {
    const { body } = await api.post('/auth/signup').send(account).expect(201);

    const response = await createApiClient(server, body.token).get('/me');

    expect(response.body).toMatchObject({
      role: 'owner',
      business: { name: 'Juniper', onboardingStep: 'business' },
    });
  });

  it('refuses a password of 7 characters under its field', async ({ api }) => {
    const response = await api
      .post('/auth/signup')
      .send({ ...account, password: '1234567' })
      .expect(400);

    expect(response.body.fieldErrors).toEqual({ password: 'Use at least 8 characters.' });
  });

  it('refuses an email that differs from an existing one only in case', async ({ api }) => {
    await api.post('/auth/signup').send(account);

    const response = await api.post('/auth/signup').send({ ...account, email: 'NORA@example.com' });

    expect(response.body.code).toBe('email_taken');
  });

  it('stores the password as an Argon2id hash', async ({ server, api }) => {
    await api.post('/auth/signup').send(account);

    const [user] = await server.database.select().from(users);

    expect(user?.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('does not store the session token', async ({ server, api }) => {
    const { body } = await api.post('/auth/signup').send(account).expect(201);

    expect(JSON.stringify(await server.database.select().from(sessions))).not.toContain(body.token);
  });

  it('limits sign-ups from one address', async ({ server, api }) => {
    server.dependencies.settings.signUpsPerAddressPerHour = 1;
    await api.post('/auth/signup').send(account);

    const response = await api.post('/auth/signup').send({ ...account, email: 'ines@example.com' });

    expect(response.status).toBe(429);
  });

  it('counts the address that a trusted proxy forwards', async ({ server, api }) => {
    server.dependencies.settings.signUpsPerAddressPerHour = 1;
    await api.post('/auth/signup').set('x-forwarded-for', '203.0.113.1').send(account);

    const response = await api
      .post('/auth/signup')
      .set('x-forwarded-for', '203.0.113.2')
      .send({ ...account, email: 'ines@example.com' });

    expect(response.status).toBe(201);
  });
});

describe('sign-in', () => {
  it('ignores spaces and letter case in the email', async ({ api, owner }) => {
    const response = await api
      .post('/auth/signin')
      .send({ email: ` ${owner.email.toUpperCase()} `, password: TEST_PASSWORD });

    expect(response.body.userId).toBe(owner.userId);
  });

  it('accepts a password whose accents are encoded differently', async ({ api }) => {
    await api.post('/auth/signup').send({ ...account, password: 'contraseña'.normalize('NFC') });

    const response = await api
      .post('/auth/signin')
      .send({ email: account.email, password: 'contraseña'.normalize('NFD') });

    expect(response.status).toBe(200);
  });

  it('answers a wrong password and an unknown email alike', async ({ api, owner }) => {
    const wrongPassword = await api
      .post('/auth/signin')
      .send({ email: owner.email, password: 'wrong' })
      .expect(401);
    const unknownEmail = await api
      .post('/auth/signin')
      .send({ email: 'nobody@example.com', password: 'wrong' })
      .expect(401);

    expect(wrongPassword.body).toEqual(unknownEmail.body);
  });

  it('refuses the correct password after 10 wrong ones', async ({ api, owner }) => {
    for (let attempt = 0; attempt < 10; attempt++) {
      await api.post('/auth/signin').send({ email: owner.email, password: 'wrong' });
    }

    const response = await api
      .post('/auth/signin')
      .send({ email: owner.email, password: TEST_PASSWORD });

    expect(response.status).toBe(429);
  });

  it('does not count successful attempts toward the limit', async ({ api, owner }) => {
    const credentials = { email: owner.email, password: TEST_PASSWORD };
    for (let attempt = 0; attempt < 10; attempt++) await api.post('/auth/signin').send(credentials);

    const response = await api.post('/auth/signin').send(credentials);

    expect(response.status).toBe(200);
  });
});

describe('sign-out', () => {
  it('revokes the token', async ({ owner }) => {
    await owner.api.post('/auth/signout').expect(204);

    expect((await owner.api.get('/me')).status).toBe(401);
  });

  it('keeps the sessions on other devices', async ({ server, api, owner }) => {
    const { body } = await api
      .post('/auth/signin')
      .send({ email: owner.email, password: TEST_PASSWORD });

    await owner.api.post('/auth/signout');

    expect((await createApiClient(server, body.token).get('/me')).status).toBe(200);
  });
});
