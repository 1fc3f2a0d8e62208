import { describe, expect } from 'vitest';
import {
  saveClient,
  type FakeClient,
  type FakeSite,
} from '../../../../dev/fakes/easy-appointments/site.ts';
import { addExternalVisit, it, loadCustomers, runNextSync } from '../../../../test/booking.ts';
import { createChat } from '../../../../test/chats.ts';
import { getOnlyRow } from '../../../db/queries.ts';
import { mergeCustomers } from '../merge-customers.ts';

const NEW_PHONE = '+14155550177';

function editOnlyClient(site: FakeSite, fields: Partial<FakeClient>): void {
  Object.assign(getOnlyRow(site.customers), fields);
}

describe('an edit of a client in the booking system', () => {
  it('is copied to the customer', async ({ server, site, externalCalendar }) => {
    await externalCalendar.bookVisit();
    editOnlyClient(site, { lastName: 'Costa', phone: '+1 (415) 555-0177' });

    await runNextSync(server);

    expect(await loadCustomers(server)).toMatchObject([{ name: 'Ana Costa', phone: NEW_PHONE }]);
  });

  it('leaves a field that was edited only in Foyer', async ({
    server,
    owner,
    site,
    chat,
    externalCalendar,
  }) => {
    await externalCalendar.bookVisit();
    await owner.api.patch(`/customers/${chat.customerId}`).send({ name: 'Anita' }).expect(200);
    editOnlyClient(site, { phone: NEW_PHONE });

    await runNextSync(server);

    expect(await loadCustomers(server)).toMatchObject([{ name: 'Anita', phone: NEW_PHONE }]);
  });

  it('is copied only once', async ({ server, owner, site, chat, externalCalendar }) => {
    await externalCalendar.bookVisit();
    editOnlyClient(site, { lastName: 'Costa' });
    await runNextSync(server);
    await owner.api.patch(`/customers/${chat.customerId}`).send({ name: 'Anita' }).expect(200);

    await runNextSync(server);

    expect(await loadCustomers(server)).toMatchObject([{ name: 'Anita' }]);
  });

  it('does not replace a verified phone', async ({ server, channel, site, externalCalendar }) => {
    const customer = { phone: '+14155550100', isPhoneVerified: true };
    const { customerId } = await createChat(server, channel, { customer });
    await externalCalendar.bookVisit({ customerId });
    editOnlyClient(site, { phone: NEW_PHONE });

    await runNextSync(server);

    expect(await loadCustomers(server)).toContainEqual(expect.objectContaining(customer));
  });

  it('links the chat customer whose verified phone the client now has', async ({
    server,
    channel,
    site,
    externalCalendar,
  }) => {
    const { customerId } = await createChat(server, channel, {
      customer: { phone: NEW_PHONE, isPhoneVerified: true },
    });
    addExternalVisit(site);
    await runNextSync(server);
    editOnlyClient(site, { phone: NEW_PHONE });

    await runNextSync(server);

    expect(await externalCalendar.loadVisits()).toMatchObject([{ customerId }]);
  });
});

describe('the import', () => {
  it('does not add a client again that staff merged into another', async ({
    server,
    site,
    chat,
    externalCalendar,
  }) => {
    await externalCalendar.bookVisit();
    saveClient(site, {
      firstName: 'Anna',
      lastName: 'Silva',
      email: 'anna@example.com',
      phone: '-',
    });
    await runNextSync(server);
    const duplicate = getOnlyRow(
      (await loadCustomers(server)).filter(({ id }) => id !== chat.customerId),
    );
    await mergeCustomers(server.database, {
      targetId: chat.customerId,
      sourceId: duplicate.id,
      now: server.clock.now(),
    });

    await runNextSync(server);

    expect(await loadCustomers(server)).toHaveLength(1);
  });

  it('imports the clients of every page', async ({ server, site, externalCalendar }) => {
    for (let index = 0; index < 2000; index++) {
      saveClient(site, {
        firstName: 'Client',
        lastName: String(index),
        email: `${index}@example.com`,
        phone: '-',
      });
    }
    addExternalVisit(site);

    await runNextSync(server);

    const lastCustomer = (await loadCustomers(server)).find(({ name }) => name === 'Mia Weber');
    expect(await externalCalendar.loadVisits()).toMatchObject([{ customerId: lastCustomer?.id }]);
  });
});
