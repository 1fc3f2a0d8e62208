import { describe, expect } from 'vitest';
import {
  FAKE_EASY_APPOINTMENTS_API_KEY,
  type FakeSite,
} from '../../../dev/fakes/easy-appointments/site.ts';
import { FRIDAY, it, loadCustomers, runNextSync } from '../../../test/booking.ts';
import { createEasyAppointments } from '../../adapters/booking/easy-appointments.ts';
import { createPublicHttpClient } from '../../adapters/public-http-client.ts';
import { secrets } from '../../db/schema/channels.ts';
import { followUpJobs } from '../../db/schema/follow-ups.ts';
import { normalizeBaseUrl } from './base-url.ts';
import type { ConnectIntegrationRequest } from './schemas.ts';

function createConnectRequest({ baseUrl }: FakeSite): ConnectIntegrationRequest {
  return { provider: 'easy_appointments', baseUrl, apiKey: FAKE_EASY_APPOINTMENTS_API_KEY };
}

describe('normalizeBaseUrl', () => {
  it.for([
    ['Book.Example.com', 'https://book.example.com'],
    ['https://example.com/salon/', 'https://example.com/salon'],
    ['https://example.com/salon/index.php/calendar?view=day', 'https://example.com/salon'],
    ['https://crm.example.com/#Contact', 'https://crm.example.com'],
    ['http://admin:secret@example.com:8080/api/v1/', 'http://example.com:8080'],
    ['ftp://example.com', null],
    ['my salon', null],
  ] as const)('converts %s to %s', ([text, expected]) => {
    expect(normalizeBaseUrl(text)).toBe(expected);
  });
});

describe('connecting', () => {
  it('stores the key encrypted', async ({ server, owner, site }) => {
    await owner.api.post('/integrations').send(createConnectRequest(site)).expect(201);

    const storedSecrets = await server.database.select().from(secrets);
    expect(storedSecrets).toHaveLength(1);
    expect(JSON.stringify(storedSecrets)).not.toContain(FAKE_EASY_APPOINTMENTS_API_KEY);
  });

  it('does not return the key', async ({ owner, site }) => {
    const response = await owner.api
      .post('/integrations')
      .send(createConnectRequest(site))
      .expect(201);

    expect(response.text).not.toContain(FAKE_EASY_APPOINTMENTS_API_KEY);
  });

  it('does not request the specialists’ calendar credentials', async ({ owner, site }) => {
    await owner.api.post('/integrations').send(createConnectRequest(site));

    expect(site.requests.find(({ url }) => url.startsWith('/providers'))?.url).toMatch(
      /fields=(?!.*settings)/,
    );
  });

  it('reports a refused key under its field', async ({ owner, site }) => {
    const response = await owner.api
      .post('/integrations')
      .send({ ...createConnectRequest(site), apiKey: 'wrong' });

    expect(response.body).toHaveProperty('fieldErrors.apiKey');
  });

  it('reports an address without the API under its field', async ({ owner, site }) => {
    const response = await owner.api
      .post('/integrations')
      .send({ ...createConnectRequest(site), baseUrl: `${site.baseUrl}/blog` });

    expect(response.body).toMatchObject({ code: 'integration_wrong_address' });
  });

  it('sends nothing to a loopback address that the operator has not listed', async ({
    server,
    owner,
    site,
  }) => {
    server.dependencies.easyAppointments = createEasyAppointments(createPublicHttpClient([]));

    const response = await owner.api.post('/integrations').send(createConnectRequest(site));

    expect(response.body).toMatchObject({ code: 'integration_private_address' });
    expect(site.requests).toEqual([]);
  });

  it('warns of a specialist in another time zone', async ({ owner, site }) => {
    await owner.api.patch('/business').send({ timezone: 'Europe/Berlin' });

    const response = await owner.api.post('/integrations').send(createConnectRequest(site));

    expect(response.body).toMatchObject({ mismatchedTimezone: 'UTC' });
  });

  it('refuses a second booking provider', async ({ owner, site }) => {
    await owner.api.post('/integrations').send({ provider: 'built_in_calendar' }).expect(201);

    const response = await owner.api.post('/integrations').send(createConnectRequest(site));

    expect(response).toMatchObject({ status: 409, body: { code: 'other_provider_connected' } });
  });

  it('drops the client ids of a former site', async ({ server, owner, externalCalendar }) => {
    await externalCalendar.bookVisit();

    await owner.api
      .post('/integrations')
      .send(createConnectRequest(server.fakes.easyAppointments.getSite('other')))
      .expect(201);

    expect(await loadCustomers(server)).toMatchObject([{ bookingClientId: null }]);
  });
});

describe('the status', () => {
  it.for([
    ['refuses_key', 'unauthorized'],
    ['down', 'unreachable'],
  ] as const)(
    'is error for a site in mode %s',
    async ([mode, lastError], { owner, site, externalCalendar }) => {
      site.mode = mode;

      await owner.api
        .get('/slots')
        .query({ serviceId: externalCalendar.serviceId, date: FRIDAY })
        .expect(424);

      expect((await owner.api.get('/integrations')).body).toMatchObject({
        items: [{ status: 'error', lastError }],
      });
    },
  );

  it('stays connected after a taken slot', async ({ owner, site, externalCalendar }) => {
    site.nextWriteFault = 'slot_taken';

    await externalCalendar.postVisit();

    expect((await owner.api.get('/integrations')).body).toMatchObject({
      items: [{ status: 'connected' }],
    });
  });

  it('returns to connected with the next successful sync', async ({
    server,
    owner,
    site,
    externalCalendar,
  }) => {
    site.mode = 'down';
    await externalCalendar.postVisit();
    site.mode = 'normal';

    await runNextSync(server);

    expect((await owner.api.get('/integrations')).body).toMatchObject({
      items: [{ status: 'connected', lastError: null }],
    });
  });
});

describe('disconnecting', () => {
  it('keeps the visits, which can no longer be changed', async ({ owner, externalCalendar }) => {
    const visitId = await externalCalendar.bookVisit();

    await owner.api.delete(`/integrations/${externalCalendar.integrationId}`).expect(204);

    expect((await owner.api.get(`/visits/${visitId}`)).body).toMatchObject({
      status: 'booked',
      isEditable: false,
    });
  });

  it('cancels the provider’s reminders', async ({ server, owner, calendar }) => {
    await owner.api
      .post('/follow-up-rules')
      .send({ trigger: 'reminder', hours: 1, template: 'See you soon!', enabled: true })
      .expect(201);
    await calendar.bookVisit();

    await owner.api.delete(`/integrations/${calendar.integrationId}`);

    expect(await server.database.select().from(followUpJobs)).toMatchObject([
      { state: 'cancelled', reason: 'calendar_disconnected' },
    ]);
  });

  it('ends the sync', async ({ server, owner, site, externalCalendar }) => {
    await owner.api.delete(`/integrations/${externalCalendar.integrationId}`);
    site.requests = [];

    await runNextSync(server);

    expect(site.requests).toEqual([]);
  });

  it('duplicates no visit after a reconnect', async ({ server, owner, site, externalCalendar }) => {
    const id = await externalCalendar.bookVisit();
    await owner.api.delete(`/integrations/${externalCalendar.integrationId}`);

    await owner.api.post('/integrations').send(createConnectRequest(site)).expect(201);
    await runNextSync(server);

    expect(await externalCalendar.loadVisits()).toMatchObject([{ id, status: 'booked' }]);
  });
});
