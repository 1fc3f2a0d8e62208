import { LRUCache } from 'lru-cache';
import type { Service, Specialist } from '../../db/schema/booking.ts';
import { toLocalDate } from '../../zoned-time.ts';
import type { PublicHttpClient } from '../public-http-client.ts';
import { createAvailabilityCache, type AvailabilityCache } from './availability-cache.ts';
import {
  BookingProviderError,
  SlotUnavailableError,
  UnconfirmedWriteError,
  type AppointmentTime,
  type ExternalBookingConnection,
  type ExternalBookingProvider,
  type ExternalBookingSystem,
  type ExternalSpecialist,
  type Slot,
} from './booking-provider.ts';
import {
  createEasyAppointmentsClient,
  type EasyAppointmentsClient,
} from './easy-appointments-client.ts';
import {
  fetchStartTimes,
  findOrCreateClientId,
  getExternalId,
  getTimezone,
  isAvailable,
  toTimeFields,
  verifyCreation,
  verifyMove,
} from './easy-appointments-operations.ts';
import {
  appointmentRecordSchema,
  customerRecordSchema,
  formatVisitNote,
  providerRecordSchema,
  serviceRecordSchema,
  toExternalAppointment,
  toExternalClient,
  toExternalService,
  toExternalSpecialist,
} from './easy-appointments-records.ts';
import { compareStarts, isWithinPeriod, listLocalDates, type Period } from './period.ts';

/** A site allows 100 requests in 120 s. The remainder is left for writes and the sync. */
const AVAILABILITY_BUDGET = { requestCount: 60, windowSeconds: 120 };
const MAX_CACHED_SITE_COUNT = 1000;

function createProvider(
  client: EasyAppointmentsClient,
  cache: AvailabilityCache,
  connection: ExternalBookingConnection,
): ExternalBookingProvider {
  let externalSpecialists: ExternalSpecialist[] | undefined;

  async function listSpecialists(): Promise<ExternalSpecialist[]> {
    externalSpecialists ??= (await client.list('providers', providerRecordSchema)).map(
      toExternalSpecialist,
    );
    return externalSpecialists;
  }

  async function listDaySlots(
    service: Service,
    specialist: Specialist,
    date: string,
  ): Promise<Slot[]> {
    const startTimes = await cache.getOrFetch(`${service.id} ${specialist.id} ${date}`, () =>
      fetchStartTimes(client, service, specialist, date),
    );
    return startTimes.map((startsAt) => ({ specialist, startsAt }));
  }

  async function assertAvailable(time: AppointmentTime, ownPeriods: Period[]): Promise<void> {
    if (await isAvailable(client, time, ownPeriods)) return;
    cache.clear();
    throw new SlotUnavailableError(time);
  }

  async function runWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    try {
      return await write();
    } catch (error) {
      throw error instanceof BookingProviderError ? new UnconfirmedWriteError(error) : error;
    } finally {
      cache.clear();
    }
  }

  return {
    async listSlots({ service, specialists, period }) {
      const requests = specialists.flatMap((specialist) =>
        listLocalDates(period, getTimezone(specialist)).map((date) =>
          listDaySlots(service, specialist, date),
        ),
      );
      const slots = (await Promise.all(requests)).flat();
      return slots.filter(({ startsAt }) => isWithinPeriod(startsAt, period)).sort(compareStarts);
    },

    async createAppointment(visitId, time, customer) {
      await assertAvailable(time, []);
      const customerId = await findOrCreateClientId(client, customer);
      const fields = {
        ...toTimeFields(time),
        serviceId: getExternalId(time.service),
        customerId,
        status: 'Booked',
        notes: formatVisitNote(visitId),
      };
      const ids = await runWrite(async () =>
        verifyCreation(
          client,
          await client.save('POST', 'appointments', appointmentRecordSchema, fields),
          time,
        ),
      );
      if (!ids) throw new SlotUnavailableError(time);
      return ids;
    },

    async moveAppointment(visit, time) {
      const path = `appointments/${getExternalId(visit)}`;
      const formerRecord = await client.find(path, appointmentRecordSchema);
      if (!formerRecord)
        throw new BookingProviderError(
          'rejected',
          `Easy!Appointments path ${path} no longer exists`,
        );
      await assertAvailable(
        time,
        formerRecord.providerId === time.specialist.externalId ? [visit] : [],
      );
      const fields = { ...toTimeFields(time), status: 'Booked' };
      const isMoved = await runWrite(async () =>
        verifyMove(
          client,
          await client.save('PUT', path, appointmentRecordSchema, fields),
          time,
          formerRecord,
        ),
      );
      if (!isMoved) throw new SlotUnavailableError(time);
    },

    // The status "Cancelled" would leave the slot occupied.
    async cancelAppointment({ externalId }) {
      if (externalId !== null) await runWrite(() => client.delete(`appointments/${externalId}`));
    },

    async getCatalog() {
      const serviceRecords = await client.list('services', serviceRecordSchema);
      return {
        services: serviceRecords.map(toExternalService),
        specialists: await listSpecialists(),
      };
    },

    async listClients() {
      const records = await client.list('customers', customerRecordSchema);
      return records.map((record) =>
        toExternalClient(record, connection.normalizePhone(record.phone)),
      );
    },

    async listAppointments(from) {
      // `from` is compared with local dates, and no zone is behind UTC-12.
      const records = await client.list('appointments', appointmentRecordSchema, {
        from: toLocalDate(from, 'Etc/GMT+12'),
      });
      const specialists = await listSpecialists();
      return records.flatMap((record) => toExternalAppointment(record, specialists) ?? []);
    },

    async getAppointment(externalId) {
      const record = await client.find(`appointments/${externalId}`, appointmentRecordSchema);
      return record && toExternalAppointment(record, await listSpecialists());
    },

    async recoverCreation(visitId, time) {
      const note = formatVisitNote(visitId);
      // `q` also searches the clients' names, so the notes are compared again.
      const records = await client.list('appointments', appointmentRecordSchema, { q: note });
      const record = records.find(({ notes }) => notes.includes(note));
      return record ? verifyCreation(client, record, time) : null;
    },

    async recoverMove(visit, time) {
      const record = await client.find(
        `appointments/${getExternalId(visit)}`,
        appointmentRecordSchema,
      );
      const { start, providerId } = toTimeFields(time);
      if (record?.start !== start || record.providerId !== providerId) return false;
      return verifyMove(client, record, time, toTimeFields(visit));
    },
  };
}

export function createEasyAppointments(httpClient: PublicHttpClient): ExternalBookingSystem {
  const caches = new LRUCache<string, AvailabilityCache>({
    max: MAX_CACHED_SITE_COUNT,
    memoMethod: () => createAvailabilityCache(AVAILABILITY_BUDGET),
  });
  return {
    createProvider: (connection) =>
      createProvider(
        createEasyAppointmentsClient(httpClient, connection),
        caches.memo(connection.baseUrl),
        connection,
      ),
  };
}
