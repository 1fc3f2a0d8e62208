import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { businesses, createBusinessIdColumn, type WeeklyHours } from './businesses.ts';
import { createIdColumn, createTimestampColumn } from './columns.ts';
import { customers } from './customers.ts';
import { integrations } from './integrations.ts';

/** The statuses that members and customers see. */
export const VISIT_STATUSES = ['booked', 'confirmed', 'completed', 'cancelled', 'no_show'] as const;
/** The statuses of a visit that is still expected to take place. */
export const ACTIVE_VISIT_STATUSES = ['booked', 'confirmed'] as const;
const VISIT_CHANGES = ['booked', 'moved', 'confirmed', 'cancelled'] as const;
export const VISIT_SOURCES = ['ai', 'staff', 'provider'] as const;

export type VisitStatus = (typeof VISIT_STATUSES)[number];
export type VisitSource = (typeof VISIT_SOURCES)[number];

/** A `pending` row only reserves a slot while the provider is written to. It is never shown. */
export const visitStatus = pgEnum('visit_status', ['pending', ...VISIT_STATUSES]);
export const visitSource = pgEnum('visit_source', VISIT_SOURCES);

/** A business without a row uses the defaults of the booking module. */
export const bookingPolicies = pgTable('booking_policies', {
  businessId: uuid()
    .primaryKey()
    .references(() => businesses.id, { onDelete: 'cascade' }),
  minimumNoticeMinutes: integer().notNull(),
  cancellationCutoffMinutes: integer().notNull(),
});

/** Entered by the owner for the built-in calendar, or copied from an external provider. */
export const services = pgTable(
  'services',
  {
    id: createIdColumn(),
    integrationId: uuid()
      .notNull()
      .references(() => integrations.id, { onDelete: 'cascade' }),
    externalId: text(),
    name: text().notNull(),
    durationMinutes: integer().notNull(),
    /** In the major unit of the business's currency. */
    price: numeric({ precision: 12, scale: 2, mode: 'number' }),
    /** The number of customers who can share one slot, as in a class. */
    capacity: integer().notNull().default(1),
    isArchived: boolean().notNull().default(false),
    sortOrder: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
  },
  (table) => [uniqueIndex('services_external_id_unique').on(table.integrationId, table.externalId)],
);

export const specialists = pgTable(
  'specialists',
  {
    id: createIdColumn(),
    integrationId: uuid()
      .notNull()
      .references(() => integrations.id, { onDelete: 'cascade' }),
    externalId: text(),
    name: text().notNull(),
    /** Null if an external provider keeps the working hours. */
    workingHours: jsonb().$type<WeeklyHours>(),
    /** The zone of an external provider's local times. Null means the business's zone. */
    timezone: text(),
    isArchived: boolean().notNull().default(false),
    sortOrder: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
  },
  (table) => [
    uniqueIndex('specialists_external_id_unique').on(table.integrationId, table.externalId),
  ],
);

export const specialistServices = pgTable(
  'specialist_services',
  {
    specialistId: uuid()
      .notNull()
      .references(() => specialists.id, { onDelete: 'cascade' }),
    serviceId: uuid()
      .notNull()
      .references(() => services.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.specialistId, table.serviceId] }),
    index('specialist_services_service_id_index').on(table.serviceId),
  ],
);

export const timeOff = pgTable(
  'time_off',
  {
    id: createIdColumn(),
    integrationId: uuid()
      .notNull()
      .references(() => integrations.id, { onDelete: 'cascade' }),
    /** Null blocks the time for every specialist. */
    specialistId: uuid().references(() => specialists.id, { onDelete: 'cascade' }),
    startsAt: createTimestampColumn().notNull(),
    endsAt: createTimestampColumn().notNull(),
    note: text().notNull().default(''),
  },
  (table) => [index('time_off_ends_at_index').on(table.integrationId, table.endsAt)],
);

/** An external provider's client as it was last read. A merged customer can have several. */
export const bookingClients = pgTable(
  'booking_clients',
  {
    integrationId: uuid()
      .notNull()
      .references(() => integrations.id, { onDelete: 'cascade' }),
    externalId: text().notNull(),
    customerId: uuid()
      .notNull()
      .references(() => customers.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    phone: text(),
  },
  (table) => [
    primaryKey({ columns: [table.integrationId, table.externalId] }),
    index('booking_clients_customer_id_index').on(table.customerId),
  ],
);

/**
 * The exclusion constraint `visits_no_overlap`, which Drizzle cannot express, is in the constraints
 * migration. It refuses two overlapping rows with the same specialistId and seatIndex.
 */
export const visits = pgTable(
  'visits',
  {
    id: createIdColumn(),
    businessId: createBusinessIdColumn(),
    integrationId: uuid()
      .notNull()
      .references(() => integrations.id, { onDelete: 'cascade' }),
    customerId: uuid()
      .notNull()
      .references(() => customers.id, { onDelete: 'cascade' }),
    serviceId: uuid()
      .notNull()
      .references(() => services.id, { onDelete: 'cascade' }),
    specialistId: uuid()
      .notNull()
      .references(() => specialists.id, { onDelete: 'cascade' }),
    /** The names and the price as they were at the booking. */
    serviceName: text().notNull(),
    specialistName: text().notNull(),
    price: numeric({ precision: 12, scale: 2, mode: 'number' }),
    startsAt: createTimestampColumn().notNull(),
    endsAt: createTimestampColumn().notNull(),
    status: visitStatus().notNull(),
    bookedBy: visitSource().notNull(),
    /** True for a visit that had already ended when it was first read from the provider. */
    isImportedHistory: boolean().notNull().default(false),
    externalId: text(),
    /** Below the service's capacity. Null exempts a time that the provider set, which may overlap. */
    seatIndex: integer(),
    /** Set on a pending row that reserves the new time of the visit being moved. */
    movedVisitId: uuid().references((): AnyPgColumn => visits.id, { onDelete: 'cascade' }),
    /** Whether the recovery of this pending row tells the customer. */
    notifiesCustomer: boolean().notNull().default(true),
    /** A change by the AI, kept until its message to the customer is known to be stored. */
    unannouncedChange: text({ enum: VISIT_CHANGES }),
    unannouncedSince: createTimestampColumn(),
    idempotencyKey: uuid(),
    /** Incremented by each change, so that a sync never overwrites a change newer than its data. */
    revision: integer().notNull().default(0),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    updatedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    index('visits_business_starts_at_index').on(table.businessId, table.startsAt),
    index('visits_business_created_at_index').on(table.businessId, table.createdAt),
    index('visits_customer_starts_at_index').on(table.customerId, table.startsAt),
    index('visits_service_id_index').on(table.serviceId),
    index('visits_specialist_id_index').on(table.specialistId),
    index('visits_period_index').using(
      'gist',
      table.businessId,
      sql`tstzrange(${table.startsAt}, ${table.endsAt})`,
    ),
    index('visits_active_ends_at_index')
      .on(table.businessId, table.endsAt)
      .where(sql`${table.status} in ('booked', 'confirmed')`),
    index('visits_pending_index')
      .on(table.updatedAt)
      .where(sql`${table.status} = 'pending'`),
    index('visits_unannounced_index')
      .on(table.unannouncedSince)
      .where(sql`${table.unannouncedSince} is not null`),
    uniqueIndex('visits_external_id_unique').on(table.integrationId, table.externalId),
    uniqueIndex('visits_idempotency_key_unique').on(table.businessId, table.idempotencyKey),
    uniqueIndex('visits_moved_visit_id_unique').on(table.movedVisitId),
  ],
);

export type Service = typeof services.$inferSelect;
export type Specialist = typeof specialists.$inferSelect;
export type BookingClient = typeof bookingClients.$inferSelect;
export type Visit = typeof visits.$inferSelect;
