import { addMinutes } from 'date-fns/addMinutes';
import { expect } from 'vitest';
import { getQueryParameter } from '../../../dev/fakes/messengers/connect-fake-channel.ts';
import { createFakeLoginCode } from '../../../dev/fakes/messengers/instagram-api.ts';
import { it } from '../../../test/fixtures.ts';
import { createOwner, type TestMember } from '../../../test/members.ts';
import { createMessengers } from '../../adapters/messengers/index.ts';
import { listChannels } from './channel-view.ts';
import { loginSchema } from './schemas.ts';

const RETURN_URL = 'foyer://instagram-login';

async function startLogin(owner: TestMember): Promise<string> {
  const response = await owner.api
    .post('/channels/instagram-login')
    .send({ returnUrl: RETURN_URL })
    .expect(200);
  return getQueryParameter(loginSchema.parse(response.body).authorizationUrl, 'state');
}

async function finishLogin(owner: TestMember, state: string): Promise<unknown> {
  const response = await owner.api
    .post('/channels')
    .send({ kind: 'instagram', code: createFakeLoginCode('1784100'), state });
  return response.body;
}

it('returns the browser to the app with the code', async ({ api, owner }) => {
  const state = await startLogin(owner);

  const response = await api.get('/webhooks/instagram/login').query({ state, code: 'abc' });

  expect(response.get('location')).toBe(`${RETURN_URL}?state=${state}&code=abc`);
});

it('does not redirect for an unknown state', async ({ api }) => {
  const response = await api
    .get('/webhooks/instagram/login')
    .query({ state: 'unknown', code: 'abc' });

  expect(response.status).toBe(400);
});

it('refuses a return URL that is not an app link', async ({ owner }) => {
  const response = await owner.api
    .post('/channels/instagram-login')
    .send({ returnUrl: 'https://other.example/' });

  expect(response.status).toBe(400);
});

it('accepts a state only once', async ({ owner }) => {
  const state = await startLogin(owner);

  expect(await finishLogin(owner, state)).toMatchObject({ status: 'connected' });
  expect(await finishLogin(owner, state)).toMatchObject({ code: 'login_expired' });
});

it('refuses a state after 15 minutes', async ({ server, owner }) => {
  const state = await startLogin(owner);

  server.clock.setTime(addMinutes(server.clock.now(), 15));

  expect(await finishLogin(owner, state)).toMatchObject({ code: 'login_expired' });
});

it('refuses the state of another business', async ({ server, owner }) => {
  const state = await startLogin(await createOwner(server));

  expect(await finishLogin(owner, state)).toMatchObject({ code: 'login_expired' });
});

it('lists Instagram as unavailable on a server without an Instagram app', async ({
  server,
  owner,
}) => {
  const messengers = createMessengers({
    ...server.fakes.messengers.settings,
    publicUrl: server.url,
    instagramAppId: undefined,
  });

  const { unavailableKinds } = await listChannels(
    { database: server.database, messengers },
    owner.businessId,
  );

  expect(unavailableKinds).toEqual(['instagram']);
});
