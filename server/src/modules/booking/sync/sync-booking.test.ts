import { describe, expect, vi } from 'vitest';
import {
  addExternalVisit,
  advanceClock,
  FRIDAY,
  getFridayTime,
  it,
  runNextSync,
} from '../../../../test/booking.ts';
import { refreshVisit } from '../refresh-visit.ts';

describe('visits', () => {
  it('imports a visit made in the booking system once', async ({
    server,
    site,
    externalCalendar,
  }) => {
    addExternalVisit(site);

    await runNextSync(server);
    await runNextSync(server);

    expect(await externalCalendar.loadVisits()).toMatchObject([
      {
        startsAt: new Date(getFridayTime('14:00')),
        specialistName: 'Nora',
        status: 'booked',
        bookedBy: 'provider',
        revision: 0,
      },
    ]);
  });

  it('imports a past visit as completed history', async ({ server, site, externalCalendar }) => {
    addExternalVisit(site, { start: '2026-11-20 11:00:00' });

    await runNextSync(server);

    expect(await externalCalendar.loadVisits()).toMatchObject([
      { status: 'completed', isImportedHistory: true },
    ]);
  });

  it('imports a double booking', async ({ server, site, externalCalendar }) => {
    await externalCalendar.bookVisit();
    addExternalVisit(site, { start: `${FRIDAY} 10:00:00` });

    await runNextSync(server);

    expect(await externalCalendar.loadVisits()).toHaveLength(2);
  });

  it('moves a visit that was moved there', async ({ server, site, externalCalendar }) => {
    const id = await externalCalendar.bookVisit();
    site.appointments = site.appointments.map((appointment) => ({
      ...appointment,
      providerId: 2,
      start: `${FRIDAY} 16:00:00`,
      end: `${FRIDAY} 16:45:00`,
    }));

    await runNextSync(server);

    expect(await externalCalendar.loadVisits()).toMatchObject([
      { id, specialistName: 'Ines', startsAt: new Date(getFridayTime('16:00')) },
    ]);
  });

  it('reopens a past visit that was rescheduled there', async ({
    server,
    site,
    externalCalendar,
  }) => {
    const appointment = addExternalVisit(site, { start: '2026-11-20 11:00:00' });
    await runNextSync(server);
    Object.assign(appointment, { start: `${FRIDAY} 16:00:00`, end: `${FRIDAY} 16:45:00` });

    await runNextSync(server);

    expect(await externalCalendar.loadVisits()).toMatchObject([
      { status: 'booked', isImportedHistory: false },
    ]);
  });

  it('cancels a visit that was deleted there', async ({ server, site, externalCalendar }) => {
    await externalCalendar.bookVisit();
    site.appointments = [];

    await runNextSync(server);

    expect(await externalCalendar.loadVisits()).toMatchObject([{ status: 'cancelled' }]);
  });

  it('cancels a visit whose status there is Cancelled', async ({
    server,
    site,
    externalCalendar,
  }) => {
    await externalCalendar.bookVisit();
    for (const appointment of site.appointments) appointment.status = 'Cancelled';

    await runNextSync(server);

    expect(await externalCalendar.loadVisits()).toMatchObject([{ status: 'cancelled' }]);
  });

  it.for(['confirmed', 'completed', 'no_show'])(
    'keeps the status %s that staff set',
    async (status, { server, owner, externalCalendar }) => {
      await owner.api.patch(`/visits/${await externalCalendar.bookVisit()}`).send({ status });

      await runNextSync(server);

      expect(await externalCalendar.loadVisits()).toMatchObject([{ status }]);
    },
  );

  it('cancels nothing while the provider is down', async ({ server, site, externalCalendar }) => {
    await externalCalendar.bookVisit();
    site.mode = 'down';

    await runNextSync(server);

    expect(await externalCalendar.loadVisits()).toMatchObject([{ status: 'booked' }]);
  });

  it('keeps a move that staff made after the appointments were read', async ({
    server,
    externalCalendar,
  }) => {
    const visitId = await externalCalendar.bookVisit();
    const realSystem = { ...server.dependencies.easyAppointments };
    vi.spyOn(server.dependencies.easyAppointments, 'createProvider').mockImplementationOnce(
      (connection) => {
        const provider = realSystem.createProvider(connection);
        return {
          ...provider,
          async listAppointments(from) {
            const appointments = await provider.listAppointments(from);
            await externalCalendar.postMove(visitId, getFridayTime('15:00'));
            return appointments;
          },
        };
      },
    );

    await runNextSync(server);

    expect(await externalCalendar.loadVisits()).toMatchObject([
      { startsAt: new Date(getFridayTime('15:00')) },
    ]);
  });

  it('refreshes a visit between two syncs', async ({ server, site, externalCalendar }) => {
    const visitId = await externalCalendar.bookVisit();
    await runNextSync(server);
    site.appointments = [];
    advanceClock(server, 60_000);

    await refreshVisit(server.dependencies, visitId);

    expect(await externalCalendar.loadVisits()).toMatchObject([{ status: 'cancelled' }]);
  });

  it('shares one sync between concurrent refreshes', async ({ server, site, externalCalendar }) => {
    const visitId = await externalCalendar.bookVisit();
    site.requests = [];

    await Promise.all(Array.from({ length: 4 }, () => refreshVisit(server.dependencies, visitId)));

    expect(site.requests.filter(({ url }) => url.startsWith('/services'))).toHaveLength(1);
  });
});

describe('the catalog', () => {
  it('hides private services', async ({ server, owner, site, externalCalendar }) => {
    for (const service of site.services.slice(1)) service.isPrivate = true;

    await runNextSync(server);

    expect((await owner.api.get('/services')).body).toMatchObject({
      items: [{ id: externalCalendar.serviceId }],
    });
  });

  it('hides a specialist who was deleted there', async ({
    server,
    owner,
    site,
    externalCalendar,
  }) => {
    site.providers.pop();

    await runNextSync(server);

    expect((await owner.api.get('/specialists')).body).toMatchObject({
      items: [{ id: externalCalendar.noraId }],
    });
  });
});
