import { expect } from 'vitest';
import { createFakeWhatsAppCredentials } from '../../../dev/fakes/messengers/credentials.ts';
import type { FakeAccount } from '../../../dev/fakes/messengers/store.ts';
import { FAKE_TEMPORARY_TOKEN } from '../../../dev/fakes/messengers/whatsapp-api.ts';
import { loadOnlyChannel } from '../../../test/channels.ts';
import { it as baseIt } from '../../../test/fixtures.ts';
import type { TestServer } from '../../../test/test-server.ts';
import { createMessengers } from '../../adapters/messengers/index.ts';
import type { Channel } from '../../db/schema/channels.ts';
import { connectChannel } from './connect-channel.ts';

const REQUEST = { kind: 'whatsapp', ...createFakeWhatsAppCredentials() } as const;

const it = baseIt.extend<{ account: FakeAccount }>({
  account: ({ server }, use) =>
    use(
      server.fakes.messengers.getAccount({
        kind: 'whatsapp',
        externalAccountId: REQUEST.phoneNumberId,
      }),
    ),
});

function connectWithWrongPublicUrl(server: TestServer, businessId: string): Promise<Channel> {
  const messengers = createMessengers({
    ...server.fakes.messengers.settings,
    publicUrl: `${server.url}/wrong`,
  });
  return connectChannel({ ...server.dependencies, messengers }, businessId, REQUEST);
}

it.for([
  ['accessToken', 'expired'],
  ['accessToken', 'EAA\nтокен'],
  ['appSecret', 'wrong'],
  ['phoneNumberId', '14155550134'],
  ['businessAccountId', '../me'],
] as const)('names the field %s when its value is %j', async ([field, value], { owner }) => {
  const response = await owner.api
    .post('/channels')
    .send({ ...REQUEST, [field]: value })
    .expect(422);

  expect(response.body).toHaveProperty(['fieldErrors', field]);
});

it('refuses a token that expires', async ({ owner }) => {
  const response = await owner.api
    .post('/channels')
    .send({ ...REQUEST, accessToken: FAKE_TEMPORARY_TOKEN });

  expect(response.body).toMatchObject({ code: 'temporary_token' });
});

it('accepts an id that was copied with invisible characters', async ({ owner }) => {
  const phoneNumberId = `\u200E ${REQUEST.phoneNumberId}\u200B`;

  const response = await owner.api.post('/channels').send({ ...REQUEST, phoneNumberId });

  expect(response.body).toMatchObject({ status: 'connected' });
});

it('registers a number that was only added in the dashboard', async ({ owner, account }) => {
  account.isRegistered = false;

  await owner.api.post('/channels').send(REQUEST).expect(201);

  expect(account.isRegistered).toBe(true);
});

it('keeps the PIN of a registered number', async ({ owner, account }) => {
  account.pin = '012345';

  await owner.api.post('/channels').send(REQUEST).expect(201);

  expect(account.pin).toBe('012345');
});

it('tells the owner when an earlier PIN prevents the registration', async ({ owner, account }) => {
  account.isRegistered = false;
  account.pin = '012345';

  const response = await owner.api.post('/channels').send(REQUEST);

  expect(response.body).toMatchObject({ code: 'registration_refused' });
});

it('registers no number when Meta cannot verify the webhook', async ({
  server,
  owner,
  account,
}) => {
  account.isRegistered = false;

  await expect(connectWithWrongPublicUrl(server, owner.businessId)).rejects.toThrow();

  expect(account.isRegistered).toBe(false);
});

it('keeps no secret when Meta cannot verify the webhook', async ({ server, owner }) => {
  const connecting = connectWithWrongPublicUrl(server, owner.businessId);

  await expect(connecting).rejects.toMatchObject({ code: 'setup_refused' });
  expect(await loadOnlyChannel(server)).toMatchObject({ status: 'disconnected', secretId: null });
});
