import { millisecondsInMinute } from 'date-fns/constants';
import { describe, expect, vi } from 'vitest';
import { FAKE_ESPOCRM_API_KEY } from '../../../dev/fakes/espocrm/api.ts';
import type { FakeEspoCrm } from '../../../dev/fakes/espocrm/index.ts';
import { createFakeCustomer } from '../../../dev/fakes/messengers/driver.ts';
import {
  advanceClock,
  it as bookingIt,
  getFridayTime,
  getResponseId,
  loadCustomers,
} from '../../../test/booking.ts';
import { createChat } from '../../../test/chats.ts';
import type { TestMember } from '../../../test/members.ts';
import type { TestServer } from '../../../test/test-server.ts';
import { RETRY_DELAY_MINUTES, syncCrms } from './sync-crms.ts';

const PHONE = '+14155550123';
const KNOWN_CONTACT = {
  id: 'known',
  firstName: 'Ana Maria',
  lastName: 'Silva',
  phoneNumber: PHONE,
};

const it = bookingIt.extend<{ espoCrm: FakeEspoCrm }>({
  espoCrm: ({ server }, use) => use(server.fakes.espoCrm),
});

/** Returns the integration's id. */
async function connectCrm({ fakes }: TestServer, { api }: TestMember): Promise<string> {
  const body = {
    provider: 'espocrm',
    baseUrl: fakes.espoCrm.baseUrl,
    apiKey: FAKE_ESPOCRM_API_KEY,
  };
  return getResponseId(await api.post('/integrations').send(body).expect(201));
}

async function connectAndSyncCrm(server: TestServer, owner: TestMember): Promise<void> {
  await connectCrm(server, owner);
  await syncCrms(server.dependencies);
}

describe('contacts', () => {
  it('copies an existing customer when the CRM is connected', async ({
    server,
    owner,
    channel,
    espoCrm,
  }) => {
    await createChat(server, channel, { customer: { name: 'Ana Silva', phone: PHONE } });

    await connectAndSyncCrm(server, owner);

    expect(espoCrm.contacts).toMatchObject([
      { firstName: 'Ana', lastName: 'Silva', phoneNumber: PHONE },
    ]);
  });

  it('creates a contact for a customer who writes for the first time', async ({
    server,
    owner,
    channel,
    espoCrm,
  }) => {
    await connectCrm(server, owner);

    await server.fakes.messengers.sendAsCustomer(channel, {
      customer: createFakeCustomer(channel.kind, { name: 'Mia Weber' }),
      text: 'Hello',
    });
    await server.runPeriodicTasks();

    expect(espoCrm.contacts).toMatchObject([{ lastName: 'Weber' }]);
  });

  it('uses the one contact with the verified phone, and keeps its name', async ({
    server,
    owner,
    channel,
    espoCrm,
  }) => {
    espoCrm.contacts.push({ ...KNOWN_CONTACT });
    await createChat(server, channel, {
      customer: { name: 'ana 🌸', phone: PHONE, isPhoneVerified: true },
    });

    await connectAndSyncCrm(server, owner);

    expect(await loadCustomers(server)).toMatchObject([{ crmId: 'known' }]);
    expect(espoCrm.contacts).toEqual([KNOWN_CONTACT]);
  });

  it.for([
    ['a typed phone', { name: 'Mia Weber', phone: PHONE, isPhoneVerified: false }],
    ['a name', { name: 'Ana Maria Silva' }],
  ] as const)(
    'never matches a contact by %s',
    async ([, customer], { server, owner, channel, espoCrm }) => {
      espoCrm.contacts.push({ ...KNOWN_CONTACT });
      await createChat(server, channel, { customer });

      await connectAndSyncCrm(server, owner);

      expect(espoCrm.contacts).toHaveLength(2);
    },
  );

  it('creates a contact when several share the verified phone', async ({
    server,
    owner,
    channel,
    espoCrm,
  }) => {
    espoCrm.contacts.push({ ...KNOWN_CONTACT }, { ...KNOWN_CONTACT, id: 'sibling' });
    await createChat(server, channel, { customer: { phone: PHONE, isPhoneVerified: true } });

    await connectAndSyncCrm(server, owner);

    expect(espoCrm.contacts).toHaveLength(3);
  });

  it('writes only the field that changed in Foyer', async ({ server, owner, chat, espoCrm }) => {
    await connectAndSyncCrm(server, owner);
    espoCrm.contacts = espoCrm.contacts.map((contact) => ({
      ...contact,
      lastName: 'Edited in the CRM',
    }));

    await owner.api.patch(`/customers/${chat.customerId}`).send({ phone: PHONE }).expect(200);
    await syncCrms(server.dependencies);

    expect(espoCrm.contacts).toMatchObject([{ lastName: 'Edited in the CRM', phoneNumber: PHONE }]);
  });

  it('replaces a contact that was deleted in the CRM', async ({
    server,
    owner,
    channel,
    espoCrm,
  }) => {
    await createChat(server, channel, { customer: { crmId: 'deleted' } });

    await connectAndSyncCrm(server, owner);

    expect(espoCrm.contacts).toMatchObject([{ lastName: 'Silva' }]);
  });

  it('omits a phone number without a country code', async ({ server, owner, channel, espoCrm }) => {
    await createChat(server, channel, { customer: { phone: '5550123' } });

    await connectAndSyncCrm(server, owner);

    expect(espoCrm.contacts.map(({ phoneNumber }) => phoneNumber)).toEqual([undefined]);
  });

  it('skips a person who is marked as not a customer', async ({
    server,
    owner,
    channel,
    espoCrm,
  }) => {
    await createChat(server, channel, { chat: { isHidden: true } });

    await connectAndSyncCrm(server, owner);

    expect(espoCrm.contacts).toEqual([]);
  });

  it('creates one contact when two processes sync at once', async ({
    server,
    owner,
    channel,
    espoCrm,
  }) => {
    await createChat(server, channel);
    await connectCrm(server, owner);

    await Promise.all([syncCrms(server.dependencies), syncCrms(server.dependencies)]);

    expect(espoCrm.contacts).toHaveLength(1);
  });

  it('sends a change that was made during a sync', async ({ server, owner, channel, espoCrm }) => {
    const { customerId } = await createChat(server, channel, {
      customer: { phone: PHONE, isPhoneVerified: true },
    });
    vi.spyOn(server.dependencies.crm, 'findContactIdsByPhone').mockImplementationOnce(async () => {
      await owner.api.patch(`/customers/${customerId}`).send({ name: 'Ana Costa' });
      return [];
    });
    await connectAndSyncCrm(server, owner);

    await syncCrms(server.dependencies);

    expect(espoCrm.contacts).toMatchObject([{ lastName: 'Costa' }]);
  });

  it('sends nothing after a disconnect', async ({ server, owner, channel, espoCrm }) => {
    await createChat(server, channel);
    await owner.api.delete(`/integrations/${await connectCrm(server, owner)}`).expect(204);

    await syncCrms(server.dependencies);

    expect(espoCrm.contacts).toEqual([]);
  });
});

describe('visit notes', () => {
  it('logs a booking, a move and a cancellation', async ({ server, owner, calendar, espoCrm }) => {
    await connectCrm(server, owner);

    const visitId = await calendar.bookVisit();
    await syncCrms(server.dependencies);
    await calendar.postMove(visitId, getFridayTime('15:00'));
    await syncCrms(server.dependencies);
    await owner.api.post(`/visits/${visitId}/cancel`).send({}).expect(200);
    await syncCrms(server.dependencies);

    expect(espoCrm.notes.map(({ post }) => post.replace(/\s/g, ' '))).toEqual([
      'Visit booked: Haircut and style · Nora · Jan 15, 2027, 10:00 AM',
      'Visit moved: Haircut and style · Nora · Jan 15, 2027, 3:00 PM',
      'Visit cancelled: Haircut and style · Nora · Jan 15, 2027, 3:00 PM',
    ]);
  });

  it('does not log a visit again after a reconnect', async ({
    server,
    owner,
    calendar,
    espoCrm,
  }) => {
    await calendar.bookVisit();
    await connectAndSyncCrm(server, owner);

    await connectAndSyncCrm(server, owner);

    expect(espoCrm.notes).toHaveLength(1);
  });
});

describe('failures', () => {
  it.for([
    ['down', 'unreachable'],
    ['refuses_key', 'unauthorized'],
    ['read_only', 'unauthorized'],
  ] as const)(
    'shows a CRM in mode %s as %s on its card',
    async ([mode, lastError], { server, owner, channel, espoCrm }) => {
      await createChat(server, channel);
      await connectCrm(server, owner);
      espoCrm.mode = mode;

      await syncCrms(server.dependencies);

      expect((await owner.api.get('/integrations')).body).toMatchObject({
        items: [{ status: 'error', lastError }],
      });
    },
  );

  it('catches up and clears the error once the CRM is back', async ({
    server,
    owner,
    channel,
    espoCrm,
  }) => {
    await createChat(server, channel);
    await connectCrm(server, owner);
    espoCrm.mode = 'down';
    await syncCrms(server.dependencies);

    espoCrm.mode = 'normal';
    advanceClock(server, RETRY_DELAY_MINUTES * millisecondsInMinute);
    await syncCrms(server.dependencies);

    expect(espoCrm.contacts).toHaveLength(1);
    expect((await owner.api.get('/integrations')).body).toMatchObject({
      items: [
        { status: 'connected', lastError: null, lastSyncAt: server.clock.now().toISOString() },
      ],
    });
  });

  it('syncs the other customers when the CRM refuses one', async ({
    server,
    owner,
    channel,
    espoCrm,
  }) => {
    espoCrm.contacts.push({ ...KNOWN_CONTACT, isRestricted: true });
    await createChat(server, channel, { customer: { crmId: 'known' } });
    await createChat(server, channel, { customer: { name: 'Mia Weber' } });

    await connectAndSyncCrm(server, owner);

    expect(espoCrm.contacts).toMatchObject([{ id: 'known' }, { lastName: 'Weber' }]);
  });

  it('answers a customer while a CRM request is in progress', async ({ server, owner, chat }) => {
    let sentTextsDuringRequest: string[] = [];
    vi.spyOn(server.dependencies.crm, 'createContact').mockImplementationOnce(async () => {
      await chat.postCustomerMessage('Hello');
      await server.runPendingJobs();
      sentTextsDuringRequest = chat.getSentTexts();
      return 'slow';
    });

    await connectAndSyncCrm(server, owner);

    expect(sentTextsDuringRequest).toHaveLength(1);
  });
});
