import { describe, expect } from 'vitest';
import { createFakeCustomer } from '../../../dev/fakes/messengers/driver.ts';
import { addExternalVisit, it, loadCustomers, runNextSync } from '../../../test/booking.ts';
import { connectChannel, createChat } from '../../../test/chats.ts';
import type { TestMember } from '../../../test/members.ts';
import type { TestServer } from '../../../test/test-server.ts';

const PHONE = '+14155550100';

async function postFirstWhatsAppMessage(
  server: TestServer,
  { businessId }: TestMember,
): Promise<void> {
  const channel = await connectChannel(server, businessId, 'whatsapp');
  await server.fakes.messengers.sendAsCustomer(channel, {
    customer: createFakeCustomer('whatsapp', { name: 'mimi', phone: PHONE }),
    text: 'Hello',
  });
  await server.runPendingJobs();
}

describe('a new chat customer with a verified phone', () => {
  it('is linked to the one booking client with that phone', async ({
    server,
    owner,
    site,
    externalCalendar,
  }) => {
    addExternalVisit(site, {}, { phone: '+1 (415) 555-0100' });
    await runNextSync(server);

    await postFirstWhatsAppMessage(server, owner);

    const matches = (await loadCustomers(server)).filter(({ phone }) => phone === PHONE);
    expect(matches).toMatchObject([{ name: 'Mia Weber', isPhoneVerified: true }]);
    expect(await externalCalendar.loadVisits()).toMatchObject([{ customerId: matches[0]?.id }]);
  });

  it('is linked to a manually added customer', async ({ server, owner }) => {
    await owner.api.post('/customers').send({ name: 'Mia Weber', phone: PHONE }).expect(201);

    await postFirstWhatsAppMessage(server, owner);

    expect(await loadCustomers(server)).toMatchObject([
      { name: 'Mia Weber', isPhoneVerified: true },
    ]);
  });

  it('is not linked to a chat customer who typed that number and booked', async ({
    server,
    owner,
    channel,
    externalCalendar,
  }) => {
    const { customerId } = await createChat(server, channel, { customer: { phone: PHONE } });
    await externalCalendar.bookVisit({ customerId });

    await postFirstWhatsAppMessage(server, owner);

    expect(await externalCalendar.loadVisits()).toMatchObject([{ customerId }]);
  });
});

describe('an imported booking client', () => {
  it('is linked to the chat customer whose verified phone it has', async ({
    server,
    channel,
    site,
    externalCalendar,
  }) => {
    const { customerId } = await createChat(server, channel, {
      customer: { phone: PHONE, isPhoneVerified: true },
    });
    addExternalVisit(site, {}, { phone: PHONE });

    await runNextSync(server);

    expect(await externalCalendar.loadVisits()).toMatchObject([{ customerId }]);
  });

  it('is not linked by a name and a typed number', async ({
    server,
    channel,
    site,
    externalCalendar,
  }) => {
    const { customerId } = await createChat(server, channel, {
      customer: { name: 'Mia Weber', phone: PHONE },
    });
    addExternalVisit(site, {}, { phone: PHONE });

    await runNextSync(server);

    expect(await externalCalendar.loadVisits()).toEqual([
      expect.not.objectContaining({ customerId }),
    ]);
  });

  it('is not linked if another client has the same phone', async ({
    server,
    channel,
    site,
    externalCalendar,
  }) => {
    const { customerId } = await createChat(server, channel, {
      customer: { phone: PHONE, isPhoneVerified: true },
    });
    addExternalVisit(site, {}, { phone: PHONE });
    addExternalVisit(site, {}, { phone: PHONE, firstName: 'Lena', email: 'lena@example.com' });

    await runNextSync(server);

    expect(await externalCalendar.loadVisits()).toEqual([
      expect.not.objectContaining({ customerId }),
      expect.not.objectContaining({ customerId }),
    ]);
  });
});
