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
  type BookingProviderErrorKind,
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
  isTimeAvailable,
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
const REFUSAL_KINDS = new Set<BookingProviderErrorKind>([
  'unauthorized',
  'rate_limited',
  'rejected',
]);

function createProvider(
  client: EasyAppointmentsClient,
  cache: AvailabilityCache,
  connection: ExternalBookingConnection,
): ExternalBookingProvider {
  let externalSpecialists: ExternalSpecialist[] | undefined;

  async function listSpecialists(): Promise<ExternalSpecialist[]> {
    externalSpecialists ??= (await client.listRecords('providers', providerRecordSchema)).map(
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

  async function assertTimeAvailable(time: AppointmentTime, ownPeriods: Period[]): Promise<void> {
    if (await isTimeAvailable(client, time, ownPeriods)) return;
    cache.clear();
    throw new SlotUnavailableError(time);
  }

  /** Only the site's refusal proves that a write had no effect. */
  async function sendWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    try {
      return await write();
    } catch (error) {
      const isUnconfirmed = error instanceof BookingProviderError && !REFUSAL_KINDS.has(error.kind);
      throw isUnconfirmed ? new UnconfirmedWriteError(error) : error;
    } finally {
      cache.clear();
    }
  }

  /** The write has taken effect, so any failure leaves its verification to the recovery. */
  async function verifyWrite<Result>(verify: () => Promise<Result>): Promise<Result> {
    try {
      return await verify();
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
      await assertTimeAvailable(time, []);
      const customerId = await findOrCreateClientId(client, customer);
      const fields = {
        ...toTimeFields(time),
        serviceId: getExternalId(time.service),
        customerId,
        status: 'Booked',
        notes: formatVisitNote(visitId),
      };
      const record = await sendWrite(() =>
        client.saveRecord('POST', 'appointments', appointmentRecordSchema, fields),
      );
      const ids = await verifyWrite(() => verifyCreation(client, record, time));
      if (!ids) throw new SlotUnavailableError(time);
      return ids;
    },

    async moveAppointment(visit, time) {
      const path = `appointments/${getExternalId(visit)}`;
      const formerRecord = await client.findRecord(path, appointmentRecordSchema);
      if (!formerRecord) {
        throw new BookingProviderError(
          'rejected',
          `Easy!Appointments path ${path} no longer exists`,
        );
      }
      await assertTimeAvailable(
        time,
        formerRecord.providerId === time.specialist.externalId ? [visit] : [],
      );
      const fields = { ...toTimeFields(time), status: 'Booked' };
      const record = await sendWrite(() =>
        client.saveRecord('PUT', path, appointmentRecordSchema, fields),
      );
      const isMoved = await verifyWrite(() => verifyMove(client, record, time, formerRecord));
      if (!isMoved) throw new SlotUnavailableError(time);
    },

    // The status "Cancelled" would leave the slot occupied.
    async cancelAppointment({ externalId }) {
      if (externalId !== null) {
        await sendWrite(() => client.deleteRecord(`appointments/${externalId}`));
      }
    },

    async getCatalog() {
      const serviceRecords = await client.listRecords('services', serviceRecordSchema);
      return {
        services: serviceRecords.map(toExternalService),
        specialists: await listSpecialists(),
      };
    },

    async listClients() {
      const records = await client.listRecords('customers', customerRecordSchema);
      return records.map((record) =>
        toExternalClient(record, connection.normalizePhone(record.phone)),
      );
    },

    async listAppointments(from) {
      // `from` is compared with local dates, and no zone is behind UTC-12.
      const records = await client.listRecords('appointments', appointmentRecordSchema, {
        from: toLocalDate(from, 'Etc/GMT+12'),
      });
      const specialists = await listSpecialists();
      return records.flatMap((record) => toExternalAppointment(record, specialists) ?? []);
    },

    async getAppointment(externalId) {
      const record = await client.findRecord(`appointments/${externalId}`, appointmentRecordSchema);
      return record && toExternalAppointment(record, await listSpecialists());
    },

    async recoverCreation(visitId, time) {
      const note = formatVisitNote(visitId);
      // `q` also searches the clients' names, so the notes are compared again.
      const records = await client.listRecords('appointments', appointmentRecordSchema, {
        q: note,
      });
      const record = records.find(({ notes }) => notes.includes(note));
      return record ? verifyCreation(client, record, time) : null;
    },

    async recoverMove(visit, time) {
      const record = await client.findRecord(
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
