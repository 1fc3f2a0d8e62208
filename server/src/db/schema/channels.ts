import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  CHANNEL_ERROR_CODES,
  CHANNEL_KINDS,
  PLATFORMS,
} from '../../adapters/messengers/messenger.ts';
import { businesses } from './businesses.ts';

export const CONNECTION_STATUSES = ['disconnected', 'connecting', 'connected', 'error'] as const;

export const connectionStatus = pgEnum('connection_status', CONNECTION_STATUSES);
export const channelKind = pgEnum('channel_kind', CHANNEL_KINDS);

/** The encrypted credentials of channels and integrations. */
export const secrets = pgTable(
  'secrets',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    businessId: uuid('business_id')
      .notNull()
      .references(() => businesses.id, { onDelete: 'cascade' }),
    ciphertext: text('ciphertext').notNull(),
  },
  (table) => [index('secrets_business_id_index').on(table.businessId)],
);

export const channels = pgTable(
  'channels',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    businessId: uuid('business_id')
      .notNull()
      .references(() => businesses.id, { onDelete: 'cascade' }),
    kind: channelKind('kind').notNull(),
    platform: text('platform', { enum: PLATFORMS }).notNull(),
    externalAccountId: text('external_account_id').notNull(),
    /** How customers know the account: "@username" or a phone number. */
    accountName: text('account_name').notNull(),
    /** The link that opens a chat with the account. */
    shareUrl: text('share_url'),
    /** Null while the channel is disconnected. */
    secretId: uuid('secret_id').references(() => secrets.id, { onDelete: 'set null' }),
    status: connectionStatus('status').notNull(),
    supportsDelete: boolean('supports_delete').notNull(),
    lastError: text('last_error', { enum: CHANNEL_ERROR_CODES }),
    nextCheckAt: timestamp('next_check_at', { withTimezone: true, precision: 3 }),
    createdAt: timestamp('created_at', { withTimezone: true, precision: 3 }).notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('channels_business_account_unique').on(
      table.businessId,
      table.kind,
      table.externalAccountId,
    ),
    uniqueIndex('channels_active_account_unique')
      .on(table.platform, table.externalAccountId)
      .where(sql`${table.status} <> 'disconnected'`),
  ],
);

/** Logins that were started in the system browser and have not returned yet. */
export const channelAuthorizations = pgTable('channel_authorizations', {
  stateHash: text('state_hash').primaryKey(),
  businessId: uuid('business_id')
    .notNull()
    .references(() => businesses.id, { onDelete: 'cascade' }),
  /** The app link that the browser is sent to after the login. */
  returnUrl: text('return_url').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true, precision: 3 }).notNull(),
});

export type Channel = typeof channels.$inferSelect;
