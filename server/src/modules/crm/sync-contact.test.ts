import { expect } from 'vitest';
import { loadCustomers } from '../../../test/booking.ts';
import { createChat } from '../../../test/chats.ts';
import { it, KNOWN_CONTACT, PHONE } from '../../../test/crm.ts';

it('uses the one contact with the verified phone, and keeps its name', async ({
  server,
  channel,
  crm,
}) => {
  crm.site.contacts.push({ ...KNOWN_CONTACT });
  await createChat(server, channel, {
    customer: { name: 'ana 🌸', phone: PHONE, isPhoneVerified: true },
  });

  await crm.connectSiteAndRunSync();

  expect(await loadCustomers(server)).toMatchObject([{ crmId: 'known' }]);
  expect(crm.site.contacts).toEqual([KNOWN_CONTACT]);
});

it.for([
  ['a typed phone', { name: 'Mia Weber', phone: PHONE, isPhoneVerified: false }],
  ['a name', { name: 'Ana Maria Silva' }],
] as const)('never matches a contact by %s', async ([, customer], { server, channel, crm }) => {
  crm.site.contacts.push({ ...KNOWN_CONTACT });
  await createChat(server, channel, { customer });

  await crm.connectSiteAndRunSync();

  expect(crm.site.contacts).toHaveLength(2);
});

it('creates a contact when several share the verified phone', async ({ server, channel, crm }) => {
  crm.site.contacts.push({ ...KNOWN_CONTACT }, { ...KNOWN_CONTACT, id: 'sibling' });
  await createChat(server, channel, { customer: { phone: PHONE, isPhoneVerified: true } });

  await crm.connectSiteAndRunSync();

  expect(crm.site.contacts).toHaveLength(3);
});

it('writes only the field that changed in Foyer', async ({ owner, chat, crm }) => {
  await crm.connectSiteAndRunSync();
  crm.site.contacts = crm.site.contacts.map((contact) => ({
    ...contact,
    lastName: 'Edited in the CRM',
  }));

  await owner.api.patch(`/customers/${chat.customerId}`).send({ phone: PHONE }).expect(200);
  await crm.runSync();

  expect(crm.site.contacts).toMatchObject([{ lastName: 'Edited in the CRM', phoneNumber: PHONE }]);
});

it('replaces a contact that was deleted in the CRM', async ({ server, channel, crm }) => {
  await createChat(server, channel, { customer: { crmId: 'deleted' } });

  await crm.connectSiteAndRunSync();

  expect(crm.site.contacts).toMatchObject([{ lastName: 'Silva' }]);
});

it('omits a phone number without a country code', async ({ server, channel, crm }) => {
  await createChat(server, channel, { customer: { phone: '5550123' } });

  await crm.connectSiteAndRunSync();

  expect(crm.site.contacts.map(({ phoneNumber }) => phoneNumber)).toEqual([undefined]);
});

it('creates no second contact after a lost response', async ({ server, channel, crm }) => {
  await createChat(server, channel);
  crm.site.mode = 'loses_responses';
  await crm.connectSiteAndRunSync();

  crm.site.mode = 'normal';
  await crm.retrySync();

  const [customer] = await loadCustomers(server);
  expect(crm.site.contacts).toMatchObject([{ id: customer?.crmId }]);
});
