import { expect, vi } from 'vitest';
import { createChat } from '../../../test/chats.ts';
import { it } from '../../../test/crm.ts';

it('creates one contact when two processes sync at once', async ({ server, channel, crm }) => {
  await createChat(server, channel);
  await crm.connectSite();

  await Promise.all([crm.runSync(), crm.runSync()]);

  expect(crm.site.contacts).toHaveLength(1);
});

it('sends nothing after a disconnect', async ({ server, owner, channel, crm }) => {
  await createChat(server, channel);
  await owner.api.delete(`/integrations/${await crm.connectSite()}`).expect(204);

  await crm.runSync();

  expect(crm.site.contacts).toEqual([]);
});

it.for([
  ['down', 'unreachable'],
  ['refuses_key', 'unauthorized'],
  ['read_only', 'unauthorized'],
] as const)(
  'shows a CRM in mode %s as %s on its card',
  async ([mode, lastError], { server, owner, channel, crm }) => {
    await createChat(server, channel);
    await crm.connectSite();
    crm.site.mode = mode;

    await crm.runSync();

    expect((await owner.api.get('/integrations')).body).toMatchObject({
      items: [{ status: 'error', lastError }],
    });
  },
);

it('copies the pending customers once the CRM is back', async ({ server, channel, crm }) => {
  await createChat(server, channel);
  await crm.connectSite();
  crm.site.mode = 'down';
  await crm.runSync();

  crm.site.mode = 'normal';
  await crm.retrySync();

  expect(crm.site.contacts).toHaveLength(1);
});

it('clears the error once the CRM is back', async ({ server, owner, channel, crm }) => {
  await createChat(server, channel);
  await crm.connectSite();
  crm.site.mode = 'down';
  await crm.runSync();

  crm.site.mode = 'normal';
  await crm.retrySync();

  expect((await owner.api.get('/integrations')).body).toMatchObject({
    items: [{ status: 'connected', lastError: null, lastSyncAt: server.clock.now().toISOString() }],
  });
});

it('answers a customer while a CRM request is in progress', async ({ server, chat, crm }) => {
  let sentTextsDuringRequest: string[] = [];
  vi.spyOn(server.dependencies.crm, 'createContact').mockImplementationOnce(async () => {
    await chat.postCustomerMessage('Hello');
    await server.runPendingJobs();
    sentTextsDuringRequest = chat.getSentTexts();
    return 'slow';
  });

  await crm.connectSiteAndRunSync();

  expect(sentTextsDuringRequest).toHaveLength(1);
});
