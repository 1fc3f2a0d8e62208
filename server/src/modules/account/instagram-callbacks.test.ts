import { addMilliseconds, addMinutes } from 'date-fns';
import { describe, expect } from 'vitest';
import {
  createFakeLoginCode,
  createFakeSignedRequest,
  getFakeAppScopedUserId,
} from '../../../dev/fakes/messengers/instagram-api.ts';
import { SAMPLE_FILES } from '../../../dev/samples/index.ts';
import { connectCalendar } from '../../../test/booking.ts';
import { createChatOnNewChannel, loadOnlyChannel } from '../../../test/channels.ts';
import { createChat, type TestChat } from '../../../test/chats.ts';
import { it as baseIt } from '../../../test/fixtures.ts';
import { createApiClient, createOwner } from '../../../test/members.ts';
import { TEST_START_TIME, type TestServer } from '../../../test/test-server.ts';
import { channels, secrets, type Channel } from '../../db/schema/channels.ts';
import { chats } from '../../db/schema/chats.ts';
import { customers } from '../../db/schema/customers.ts';
import { files } from '../../db/schema/files.ts';
import { messages } from '../../db/schema/messages.ts';
import { connectChannel } from '../channels/connect-channel.ts';
import { scheduleChannelChecksTask } from '../channels/health-checks.ts';
import { startInstagramLogin } from '../channels/instagram-login.ts';

const it = baseIt.extend<{ instagramChat: TestChat }>({
  instagramChat: async ({ server, owner }, use) =>
    use(await createChatOnNewChannel(server, owner, 'instagram')),
});

function signForAccount({ channel }: TestChat, appSecret?: string): string {
  return createFakeSignedRequest(
    getFakeAppScopedUserId(channel.externalAccountId),
    TEST_START_TIME,
    appSecret,
  );
}

async function reconnectAccount(
  { dependencies }: TestServer,
  businessId: string,
  { channel }: TestChat,
): Promise<Channel> {
  const { authorizationUrl } = await startInstagramLogin(dependencies, businessId, {
    returnUrl: 'foyer://instagram-login',
  });
  return connectChannel(dependencies, businessId, {
    kind: 'instagram',
    code: createFakeLoginCode(channel.externalAccountId),
    state: new URL(authorizationUrl).searchParams.get('state') ?? '',
  });
}

async function postCallback(
  server: TestServer,
  name: 'deauthorize' | 'data-deletion',
  signedRequest: string,
) {
  const response = await createApiClient(server)
    .post(`/webhooks/instagram/${name}`)
    .type('form')
    .send({ signed_request: signedRequest });
  await server.runPendingJobs();
  return response;
}

describe.for(['deauthorize', 'data-deletion'] as const)('%s', (name) => {
  it('refuses a request with another secret', async ({ server, instagramChat }) => {
    const response = await postCallback(server, name, signForAccount(instagramChat, 'other'));

    expect(response.status).toBe(401);
  });

  it('refuses a request without a body', async ({ api }) => {
    expect((await api.post(`/webhooks/instagram/${name}`)).status).toBe(401);
  });

  it('accepts an unknown account', async ({ server }) => {
    const response = await postCallback(
      server,
      name,
      createFakeSignedRequest('1', TEST_START_TIME),
    );

    expect(response.status).toBe(200);
  });
});

describe('deauthorization', () => {
  it('reports the revoked token at once', async ({ server, instagramChat }) => {
    server.fakes.messengers.setTokenRevoked(instagramChat.channel, true);

    await postCallback(server, 'deauthorize', signForAccount(instagramChat));

    expect(await loadOnlyChannel(server)).toMatchObject({ lastError: 'token_revoked' });
  });

  it('keeps a channel that has a new token', async ({ server, instagramChat }) => {
    await postCallback(server, 'deauthorize', signForAccount(instagramChat));

    expect(await loadOnlyChannel(server)).toMatchObject({ status: 'connected' });
  });
});

describe('data deletion', () => {
  it('leaves no row of the account', async ({ server, instagramChat }) => {
    await instagramChat.postCustomerMessage({ file: SAMPLE_FILES.image });
    await server.runPendingJobs();

    await postCallback(server, 'data-deletion', signForAccount(instagramChat));

    const tables = [channels, secrets, chats, messages, customers, files];
    const rowCounts = await Promise.all(tables.map((table) => server.database.$count(table)));
    expect(rowCounts).toEqual(tables.map(() => 0));
  });

  it('deletes the chats of a disconnected channel', async ({ server, owner, instagramChat }) => {
    await owner.api.delete(`/channels/${instagramChat.channel.id}`).expect(200);

    await postCallback(server, 'data-deletion', signForAccount(instagramChat));

    expect(await server.database.$count(chats)).toBe(0);
  });

  it('also finds the account by its own id', async ({ server, instagramChat }) => {
    const signedRequest = createFakeSignedRequest(
      instagramChat.channel.externalAccountId,
      TEST_START_TIME,
    );

    await postCallback(server, 'data-deletion', signedRequest);

    expect(await server.database.$count(chats)).toBe(0);
  });

  it('finds a channel from the first release after its next health check', async ({
    server,
    instagramChat,
  }) => {
    await server.database.update(channels).set({ appScopedUserId: null, connectedAt: null });
    server.clock.setTime(addMinutes(server.clock.now(), 15));
    await server.runPeriodicTasks([scheduleChannelChecksTask]);

    await postCallback(server, 'data-deletion', signForAccount(instagramChat));

    expect(await server.database.$count(chats)).toBe(0);
  });

  it('keeps the chats of a business that connected the account after the first delivery', async ({
    server,
    instagramChat,
  }) => {
    await postCallback(server, 'data-deletion', signForAccount(instagramChat));
    server.clock.setTime(addMinutes(TEST_START_TIME, 1));
    const { businessId } = await createOwner(server);
    const { id } = await createChat(
      server,
      await reconnectAccount(server, businessId, instagramChat),
    );

    await postCallback(server, 'data-deletion', signForAccount(instagramChat));

    expect(await server.database.select().from(chats)).toMatchObject([{ id }]);
  });

  it('keeps a channel that was reconnected after the request', async ({
    server,
    owner,
    instagramChat,
  }) => {
    server.clock.setTime(addMinutes(TEST_START_TIME, 1));
    await reconnectAccount(server, owner.businessId, instagramChat);

    await postCallback(server, 'data-deletion', signForAccount(instagramChat));

    expect(await loadOnlyChannel(server)).toMatchObject({ status: 'connected' });
  });

  it('deletes a channel that was connected in the second of the request', async ({
    server,
    owner,
    instagramChat,
  }) => {
    server.clock.setTime(addMilliseconds(TEST_START_TIME, 500));
    await reconnectAccount(server, owner.businessId, instagramChat);

    await postCallback(server, 'data-deletion', signForAccount(instagramChat));

    expect(await server.database.$count(channels)).toBe(0);
  });

  it('deletes the channel for a request without issued_at', async ({ server, instagramChat }) => {
    const signedRequest = createFakeSignedRequest(
      instagramChat.channel.externalAccountId,
      undefined,
    );

    await postCallback(server, 'data-deletion', signedRequest);

    expect(await server.database.$count(channels)).toBe(0);
  });

  it('logs a warning if no channel matches', async ({ server }) => {
    await postCallback(server, 'data-deletion', createFakeSignedRequest('1', TEST_START_TIME));

    expect(server.logLines).toContainEqual(expect.stringContaining('matches no channel'));
  });

  it('keeps a customer’s chat on another channel', async ({ server, channel, instagramChat }) => {
    const { id } = await createChat(server, channel, {
      chat: { customerId: instagramChat.customerId },
    });

    await postCallback(server, 'data-deletion', signForAccount(instagramChat));

    expect(await server.database.select().from(chats)).toMatchObject([{ id }]);
  });

  it('keeps a customer’s visit', async ({ server, owner, instagramChat }) => {
    const calendar = await connectCalendar(server, owner, instagramChat, 'built_in_calendar');
    const id = await calendar.bookVisit();

    await postCallback(server, 'data-deletion', signForAccount(instagramChat));

    expect(await calendar.loadVisits()).toMatchObject([{ id }]);
  });

  it('links to a status page with the confirmation code', async ({ server, instagramChat }) => {
    const { body } = await postCallback(server, 'data-deletion', signForAccount(instagramChat));

    const response = await fetch(body.url);

    expect(body.url).toContain(body.confirmation_code);
    expect(await response.text()).toContain('your request is complete');
  });
});
