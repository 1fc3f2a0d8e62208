import type { Service, Specialist } from '../../db/schema/booking.ts';
import type { IntegrationErrorCode } from '../../db/schema/integrations.ts';
import type { Period } from './period.ts';

/** A visit as the provider knows it. */
export interface AppointmentReference extends Period {
  /** Foyer's visit id. */
  id: string;
  externalId: string | null;
}

export interface SlotQuery {
  service: Service;
  specialists: Specialist[];
  /** Slots start within this period, which is at most one day long. */
  period: Period;
  /** A visit that is being moved. Its own time counts as free where the provider can tell. */
  movedVisit?: AppointmentReference;
}

export interface Slot {
  specialist: Specialist;
  startsAt: Date;
}

export interface AppointmentTime extends Period {
  service: Service;
  specialist: Specialist;
}

export interface AppointmentCustomer {
  id: string;
  name: string;
  phone: string | null;
  bookingClientId: string | null;
}

/** The provider's ids of an appointment and its client. The built-in calendar has none. */
export interface AppointmentIds {
  externalId: string | null;
  externalClientId: string | null;
}

/**
 * One business's calendar. The caller has committed a pending visit before each write, and the
 * write checks availability again, without a cache. Any method can throw BookingProviderError.
 */
export interface BookingProvider {
  /** Returns the free slots in chronological order. The result may come from a short cache. */
  listSlots(query: SlotQuery): Promise<Slot[]>;
  /** @throws SlotUnavailableError, having left no appointment. */
  createAppointment(
    visitId: string,
    time: AppointmentTime,
    customer: AppointmentCustomer,
  ): Promise<AppointmentIds>;
  /** @throws SlotUnavailableError, having left the appointment at its former time. */
  moveAppointment(visit: AppointmentReference, time: AppointmentTime): Promise<void>;
  /** Frees the slot. Cancelling an appointment that no longer exists succeeds. */
  cancelAppointment(visit: AppointmentReference): Promise<void>;
}

export interface ExternalService {
  externalId: string;
  name: string;
  durationMinutes: number;
  price: number | null;
  capacity: number;
  isPrivate: boolean;
}

export interface ExternalSpecialist {
  externalId: string;
  name: string;
  timezone: string;
  externalServiceIds: string[];
  isPrivate: boolean;
}

export interface ExternalCatalog {
  services: ExternalService[];
  specialists: ExternalSpecialist[];
}

export interface ExternalClient {
  externalId: string;
  name: string;
  /** In E.164 format, or null if the provider's value is not a phone number. */
  phone: string | null;
  /** The customer for whom Foyer created this client. */
  customerId: string | null;
}

export interface ExternalAppointment extends Period {
  externalId: string;
  externalClientId: string;
  externalServiceId: string;
  externalSpecialistId: string;
  status: 'booked' | 'confirmed' | 'cancelled';
  /** The visit for which Foyer created this appointment. */
  visitId: string | null;
}

/** A booking system that other people also write to, and that Foyer therefore reads back. */
export interface ExternalBookingProvider extends BookingProvider {
  getCatalog(): Promise<ExternalCatalog>;
  listClients(): Promise<ExternalClient[]>;
  /** Returns at least every appointment that starts at or after `from`. */
  listAppointments(from: Date): Promise<ExternalAppointment[]>;
  getAppointment(externalId: string): Promise<ExternalAppointment | null>;
  /** Finishes an interrupted createAppointment. Returns null if no appointment remains. */
  recoverCreation(visitId: string, time: AppointmentTime): Promise<AppointmentIds | null>;
  /** Finishes an interrupted moveAppointment. Returns whether the appointment is at `time`. */
  recoverMove(
    visit: AppointmentReference & AppointmentTime,
    time: AppointmentTime,
  ): Promise<boolean>;
}

export interface ExternalBookingConnection {
  baseUrl: string;
  apiKey: string;
  /** Converts a phone number as the provider stores it to E.164 format. */
  normalizePhone(phone: string): string | null;
}

export interface ExternalBookingSystem {
  createProvider(connection: ExternalBookingConnection): ExternalBookingProvider;
}

export type BookingProviderErrorKind = IntegrationErrorCode | 'rate_limited';

export class BookingProviderError extends Error {
  readonly kind: BookingProviderErrorKind;

  constructor(kind: BookingProviderErrorKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.kind = kind;
  }
}

/** A write was sent and may have taken effect. The pending visit must stay for its recovery. */
export class UnconfirmedWriteError extends BookingProviderError {
  constructor(cause: BookingProviderError) {
    super(cause.kind, 'the outcome of an appointment write is unknown', { cause });
  }
}

export class SlotUnavailableError extends Error {
  constructor({ specialist, startsAt }: Slot) {
    super(`startsAt ${startsAt.toISOString()} is not available for specialistId ${specialist.id}`);
  }
}
