import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createBusinessIdColumn } from './businesses.ts';
import { connectionStatus, secrets } from './channels.ts';
import { createIdColumn, createTimestampColumn } from './columns.ts';

export const INTEGRATION_KINDS = ['booking', 'crm'] as const;
export const INTEGRATION_PROVIDERS = ['built_in_calendar', 'easy_appointments', 'espocrm'] as const;
export const INTEGRATION_ERROR_CODES = [
  'unauthorized',
  'unreachable',
  'private_address',
  'wrong_address',
  'rejected',
] as const;

export type IntegrationProvider = (typeof INTEGRATION_PROVIDERS)[number];
export type IntegrationErrorCode = (typeof INTEGRATION_ERROR_CODES)[number];

export const integrationKind = pgEnum('integration_kind', INTEGRATION_KINDS);
export const integrationProvider = pgEnum('integration_provider', INTEGRATION_PROVIDERS);

/** One row per business and provider. It outlives a disconnect, because visits refer to it. */
export const integrations = pgTable(
  'integrations',
  {
    id: createIdColumn(),
    businessId: createBusinessIdColumn(),
    kind: integrationKind().notNull(),
    provider: integrationProvider().notNull(),
    status: connectionStatus().notNull(),
    /** Null for the built-in calendar. */
    baseUrl: text(),
    /** The encrypted JSON `{ baseUrl, apiKey }`. Null while disconnected. */
    secretId: uuid().references(() => secrets.id, { onDelete: 'set null' }),
    /** Time zones of the provider's specialists, compared with the business's for a warning. */
    timezones: text().array().notNull().default([]),
    lastError: text({ enum: INTEGRATION_ERROR_CODES }),
    lastSyncAt: createTimestampColumn(),
    /** No process starts a sync before this time. */
    nextSyncAt: createTimestampColumn(),
  },
  (table) => [
    uniqueIndex('integrations_business_provider_unique').on(table.businessId, table.provider),
    uniqueIndex('integrations_active_kind_unique')
      .on(table.businessId, table.kind)
      .where(sql`${table.status} <> 'disconnected'`),
    index('integrations_next_sync_at_index').on(table.nextSyncAt),
  ],
);

export type Integration = typeof integrations.$inferSelect;
