import { expect, vi } from 'vitest';
import { saveClient } from '../../../dev/fakes/easy-appointments/site.ts';
import { createFakeCustomer } from '../../../dev/fakes/messengers/driver.ts';
import { connectCalendar, runNextSync } from '../../../test/booking.ts';
import { connectChannel, createChat } from '../../../test/chats.ts';
import { it, KNOWN_CONTACT, PHONE } from '../../../test/crm.ts';
import { enqueueProfileFetchesTask } from '../inbound/enqueue-profile-fetches.ts';

it('copies an existing customer when the CRM is connected', async ({ server, channel, crm }) => {
  await createChat(server, channel, { customer: { name: 'Ana Silva', phone: PHONE } });

  await crm.connectSiteAndRunSync();

  expect(crm.site.contacts).toMatchObject([
    { firstName: 'Ana', lastName: 'Silva', phoneNumber: PHONE },
  ]);
});

it('creates a contact for a customer who writes for the first time', async ({
  server,
  channel,
  crm,
}) => {
  await crm.connectSite();

  await server.fakes.messengers.sendAsCustomer(channel, {
    customer: createFakeCustomer(channel.kind, { name: 'Mia Weber' }),
    text: 'Hello',
  });
  await server.runPeriodicTasks([enqueueProfileFetchesTask]);
  await crm.runSync();

  expect(crm.site.contacts).toMatchObject([{ lastName: 'Weber' }]);
});

it('renames a contact that was created before the profile arrived', async ({
  server,
  channel,
  crm,
}) => {
  const instagramChannel = await connectChannel(server, channel.businessId, 'instagram');
  await server.fakes.messengers.sendAsCustomer(instagramChannel, {
    customer: createFakeCustomer('instagram', { name: 'Mia Weber' }),
    text: 'Hello',
  });
  await enqueueProfileFetchesTask.run(server.dependencies);
  await crm.connectSiteAndRunSync();

  await server.runPendingJobs();
  await crm.runSync();

  expect(crm.site.contacts).toMatchObject([{ firstName: 'Mia', lastName: 'Weber' }]);
});

it('skips a person who is marked as not a customer', async ({ server, channel, crm }) => {
  await createChat(server, channel, { chat: { isHidden: true } });

  await crm.connectSiteAndRunSync();

  expect(crm.site.contacts).toEqual([]);
});

it("skips a person who has only written to the owner's own Telegram account", async ({
  server,
  channel,
  crm,
}) => {
  await createChat(server, await connectChannel(server, channel.businessId, 'telegram_business'));

  await crm.connectSiteAndRunSync();

  expect(crm.site.contacts).toEqual([]);
});

it("copies a person from the owner's own Telegram account at her first visit", async ({
  server,
  channel,
  calendar,
  crm,
}) => {
  const personalChannel = await connectChannel(server, channel.businessId, 'telegram_business');
  const { customerId } = await createChat(server, personalChannel, {
    customer: { name: 'Mia Weber' },
  });
  await crm.connectSiteAndRunSync();

  await calendar.bookVisit({ customerId });
  await crm.runSync();

  expect(crm.site.contacts.map(({ lastName }) => lastName)).toContain('Weber');
});

it('sends a change that was made during a sync', async ({ server, owner, channel, crm }) => {
  const { customerId } = await createChat(server, channel, {
    customer: { phone: PHONE, isPhoneVerified: true },
  });
  vi.spyOn(server.dependencies.crm, 'findContactIdsByPhone').mockImplementationOnce(async () => {
    await owner.api.patch(`/customers/${customerId}`).send({ name: 'Ana Costa' });
    return [];
  });
  await crm.connectSiteAndRunSync();

  await crm.runSync();

  expect(crm.site.contacts).toMatchObject([{ lastName: 'Costa' }]);
});

it('syncs the other customers when the CRM refuses one', async ({ server, channel, crm }) => {
  crm.site.contacts.push({ ...KNOWN_CONTACT, errorStatusCode: 403 });
  await createChat(server, channel, { customer: { crmId: 'known' } });
  await createChat(server, channel, { customer: { name: 'Mia Weber' } });

  await crm.connectSiteAndRunSync();

  expect(crm.site.contacts).toMatchObject([{ id: 'known' }, { lastName: 'Weber' }]);
});

it('syncs the other customers when one always causes a server error', async ({
  server,
  channel,
  crm,
}) => {
  crm.site.contacts.push({ ...KNOWN_CONTACT, errorStatusCode: 500 });
  await createChat(server, channel, { customer: { crmId: 'known' } });
  await createChat(server, channel, { customer: { name: 'Mia Weber' } });
  await crm.connectSiteAndRunSync();

  await crm.retrySync();

  expect(crm.site.contacts).toMatchObject([{ id: 'known' }, { lastName: 'Weber' }]);
});

it('sends no further customer after a disconnect during a sync', async ({
  server,
  owner,
  channel,
  crm,
}) => {
  await createChat(server, channel);
  await createChat(server, channel);
  const integrationId = await crm.connectSite();
  const createContact = vi.spyOn(server.dependencies.crm, 'createContact');
  createContact.mockImplementationOnce(async () => {
    await owner.api.delete(`/integrations/${integrationId}`).expect(204);
    return 'first';
  });

  await crm.runSync();

  expect(createContact).toHaveBeenCalledOnce();
});

it('copies a client that the booking system adds later', async ({
  server,
  owner,
  chat,
  site,
  crm,
}) => {
  await connectCalendar(server, owner, chat, 'easy_appointments');
  await crm.connectSiteAndRunSync();
  saveClient(site, { firstName: 'Mia', lastName: 'Weber', email: 'mia@example.com', phone: '' });
  await runNextSync(server);

  await crm.runSync();

  expect(crm.site.contacts).toContainEqual(expect.objectContaining({ lastName: 'Weber' }));
});
