import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { visits, visitStatus } from './booking.ts';
import { createTimestampColumn } from './columns.ts';
import { customers } from './customers.ts';
import { integrations } from './integrations.ts';

/** What the CRM knows of a customer, and whether Foyer has newer data. */
export const crmContactSyncs = pgTable(
  'crm_contact_syncs',
  {
    customerId: uuid()
      .primaryKey()
      .references(() => customers.id, { onDelete: 'cascade' }),
    integrationId: uuid()
      .notNull()
      .references(() => integrations.id, { onDelete: 'cascade' }),
    /** A count, not a flag, so that a change made during a sync is still pending after it. */
    pendingChangeCount: integer().notNull().default(1),
    lastAttemptAt: createTimestampColumn(),
    /** The values at the last sync. Only a difference is written, so edits in the CRM stay. */
    syncedName: text(),
    syncedPhone: text(),
  },
  (table) => [
    index('crm_contact_syncs_pending_index')
      .on(table.integrationId, table.lastAttemptAt.nullsFirst())
      .where(sql`${table.pendingChangeCount} > 0`),
  ],
);

/** The state of a visit that the latest note in the CRM describes. */
export const crmVisitLogs = pgTable('crm_visit_logs', {
  visitId: uuid()
    .primaryKey()
    .references(() => visits.id, { onDelete: 'cascade' }),
  contactId: text().notNull(),
  status: visitStatus().notNull(),
  startsAt: createTimestampColumn().notNull(),
});

export type CrmContactSync = typeof crmContactSyncs.$inferSelect;
export type CrmVisitLog = typeof crmVisitLogs.$inferSelect;
