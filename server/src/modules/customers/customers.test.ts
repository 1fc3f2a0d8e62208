import { describe, expect } from 'vitest';
import { getFridayTime, getResponseId, it } from '../../../test/booking.ts';
import { listAllIds } from '../../../test/chat-list.ts';
import { connectChannel, createChat } from '../../../test/chats.ts';
import { createOwner, type TestMember } from '../../../test/members.ts';
import { openSocket } from '../../../test/sockets.ts';

const VERIFIED_PHONE = { phone: '+14155550134', isPhoneVerified: true };

async function createCustomer({ api }: TestMember, name: string): Promise<string> {
  return getResponseId(await api.post('/customers').send({ name }));
}

describe('GET /customers', () => {
  it('pages by name, ignoring case and accents', async ({ staff }) => {
    const zoeId = await createCustomer(staff, 'Zoe');
    const emileId = await createCustomer(staff, 'Émile');
    const benId = await createCustomer(staff, 'ben');

    expect(await listAllIds(staff, '/customers', { limit: 2 })).toEqual([benId, emileId, zoeId]);
  });

  it('searches only the customers of the business', async ({ server, staff }) => {
    const expectedId = await createCustomer(staff, 'Émile');
    await createCustomer(staff, 'Zoe');
    await createCustomer(await createOwner(server), 'Emile');

    expect(await listAllIds(staff, '/customers', { search: 'emi' })).toEqual([expectedId]);
  });

  it('omits a person whose only chat is hidden', async ({ server, staff, channel, chat }) => {
    await createChat(server, channel, { chat: { isHidden: true } });

    expect(await listAllIds(staff, '/customers')).toEqual([chat.customerId]);
  });

  it('lists a customer with a hidden and a visible chat', async ({
    server,
    staff,
    channel,
    chat,
  }) => {
    await createChat(server, channel, { chat: { isHidden: true, customerId: chat.customerId } });

    expect(await listAllIds(staff, '/customers')).toContain(chat.customerId);
  });
});

describe('POST /customers', () => {
  it('reads a national number in the country of the business', async ({ server }) => {
    const owner = await createOwner(server, { timezone: 'Europe/Berlin' });

    const response = await owner.api
      .post('/customers')
      .send({ name: ' Jörg ', phone: '0151 23456789' });

    expect(response.body).toMatchObject({
      name: 'Jörg',
      phone: '+4915123456789',
      isPhoneVerified: false,
    });
  });
});

describe('PATCH /customers/:id', () => {
  it('keeps the fields that the request omits', async ({ server, staff, channel }) => {
    const { customerId } = await createChat(server, channel, {
      customer: { ...VERIFIED_PHONE, tags: ['VIP'] },
    });

    const response = await staff.api.patch(`/customers/${customerId}`).send({ notes: 'Oat milk' });

    expect(response.body).toMatchObject({ ...VERIFIED_PHONE, tags: ['VIP'], notes: 'Oat milk' });
  });

  it('saves nothing if the phone is incomplete', async ({ staff, chat }) => {
    const path = `/customers/${chat.customerId}`;

    await staff.api
      .patch(path)
      .send({ name: 'Ana S.', phone: '555' })
      .expect(400, /invalid_phone/);

    expect((await staff.api.get(path)).body).toMatchObject({ name: 'Ana Silva' });
  });

  it.for([
    { phone: '+1 (415) 555-0134', isPhoneVerified: true },
    { phone: '+1 415 555 0199', isPhoneVerified: false },
    { phone: '', isPhoneVerified: false },
  ])(
    'sets isPhoneVerified $isPhoneVerified for the phone $phone',
    async ({ phone, isPhoneVerified }, { server, staff, channel }) => {
      const { customerId } = await createChat(server, channel, { customer: VERIFIED_PHONE });

      const response = await staff.api.patch(`/customers/${customerId}`).send({ phone });

      expect(response.body).toMatchObject({ isPhoneVerified });
    },
  );

  it('stores a tag once, whatever its case and spacing', async ({ staff, chat }) => {
    const response = await staff.api
      .patch(`/customers/${chat.customerId}`)
      .send({ tags: ['VIP', ' vip ', 'Colour'] });

    expect(response.body).toMatchObject({ tags: ['VIP', 'Colour'] });
  });

  it('updates the chat row in open apps', async ({ server, owner, staff, chat }) => {
    const socket = await openSocket(server, owner.token);

    await staff.api.patch(`/customers/${chat.customerId}`).send({ name: 'Ana Costa' });

    await expect
      .poll(() => socket.events.at(-1))
      .toMatchObject({ chat: { id: chat.id, customer: { name: 'Ana Costa' } } });
  });
});

describe('POST /customers/:id/link', () => {
  it('keeps the chats, notes and tags of both customers', async ({ server, staff, channel }) => {
    const whatsApp = await connectChannel(server, staff.businessId, 'whatsapp');
    const target = await createChat(server, channel, {
      customer: { notes: 'Oat milk', tags: ['VIP'] },
    });
    const source = await createChat(server, whatsApp, {
      customer: { notes: 'Latex allergy', tags: ['VIP', 'Colour'] },
    });

    const response = await staff.api
      .post(`/customers/${source.customerId}/link`)
      .send({ targetCustomerId: target.customerId });

    expect(response.body).toMatchObject({
      id: target.customerId,
      notes: 'Oat milk\n\nLatex allergy',
      tags: ['VIP', 'Colour'],
      chats: [{ id: target.id }, { id: source.id }],
    });
  });

  it('moves the visits', async ({ staff, chat, calendar }) => {
    await calendar.bookVisit();
    const targetCustomerId = await createCustomer(staff, 'Ana Costa');

    const response = await staff.api
      .post(`/customers/${chat.customerId}/link`)
      .send({ targetCustomerId });

    expect(response.body).toMatchObject({ visitCount: 1, nextVisitAt: getFridayTime('10:00') });
  });

  it('keeps one customer with the chat after two opposite links at once', async ({
    staff,
    chat,
  }) => {
    const otherId = await createCustomer(staff, 'Ana Costa');

    const responses = await Promise.all([
      staff.api.post(`/customers/${chat.customerId}/link`).send({ targetCustomerId: otherId }),
      staff.api.post(`/customers/${otherId}/link`).send({ targetCustomerId: chat.customerId }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
    expect(await listAllIds(staff, '/customers')).toEqual([(await chat.loadRow()).customerId]);
  });

  it('refuses a target in another business', async ({ server, staff, chat }) => {
    const targetCustomerId = await createCustomer(await createOwner(server), 'Ana Costa');

    const response = await staff.api
      .post(`/customers/${chat.customerId}/link`)
      .send({ targetCustomerId });

    expect(response.status).toBe(404);
  });

  it('refuses to link a customer to herself', async ({ staff, chat }) => {
    const response = await staff.api
      .post(`/customers/${chat.customerId}/link`)
      .send({ targetCustomerId: chat.customerId });

    expect(response.body).toMatchObject({ code: 'same_customer' });
  });
});
