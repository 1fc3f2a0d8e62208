import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  CHANNEL_ERROR_CODES,
  CHANNEL_KINDS,
  PLATFORMS,
} from '../../adapters/messengers/messenger.ts';
import { createBusinessIdColumn } from './businesses.ts';
import { createIdColumn, createTimestampColumn } from './columns.ts';

export const CONNECTION_STATUSES = ['disconnected', 'connecting', 'connected', 'error'] as const;
export const ACTIVE_ACCOUNT_INDEX = 'channels_active_account_index';

export const connectionStatus = pgEnum('connection_status', CONNECTION_STATUSES);
export const channelKind = pgEnum('channel_kind', CHANNEL_KINDS);

/** The encrypted credentials of channels and integrations. */
export const secrets = pgTable(
  'secrets',
  { id: createIdColumn(), businessId: createBusinessIdColumn(), ciphertext: text().notNull() },
  (table) => [index('secrets_business_index').on(table.businessId)],
);

export const channels = pgTable(
  'channels',
  {
    id: createIdColumn(),
    businessId: createBusinessIdColumn(),
    kind: channelKind().notNull(),
    platform: text({ enum: PLATFORMS }).notNull(),
    externalAccountId: text().notNull(),
    /** Instagram only: the account's id in Meta's deauthorization and data deletion callbacks. */
    appScopedUserId: text(),
    /** How customers know the account: "@username" or a phone number. */
    accountName: text().notNull(),
    /** The link that opens a chat with the account. */
    shareUrl: text(),
    /** Null while the channel is disconnected. Every connect creates a new secret. */
    secretId: uuid().references(() => secrets.id, { onDelete: 'set null' }),
    status: connectionStatus().notNull(),
    supportsDelete: boolean().notNull(),
    lastError: text({ enum: CHANNEL_ERROR_CODES }),
    lastErrorAt: createTimestampColumn(),
    nextCheckAt: createTimestampColumn(),
    /** The time of the latest connect. Null if the first release made it. */
    connectedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('channels_business_account_index').on(
      table.businessId,
      table.kind,
      table.externalAccountId,
    ),
    uniqueIndex(ACTIVE_ACCOUNT_INDEX)
      .on(table.platform, table.externalAccountId)
      .where(sql`${table.status} <> 'disconnected'`),
    index('channels_next_check_index').on(table.nextCheckAt),
  ],
);

/** Logins that were started in the system browser and have not returned yet. */
export const channelAuthorizations = pgTable('channel_authorizations', {
  stateHash: text().primaryKey(),
  businessId: createBusinessIdColumn(),
  /** The app link that the browser is sent to after the login. */
  returnUrl: text().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});

/** Edits and unsends whose message is not stored yet, since webhooks arrive in any order. */
export const pendingMessageChanges = pgTable(
  'pending_message_changes',
  {
    channelId: uuid()
      .notNull()
      .references(() => channels.id, { onDelete: 'cascade' }),
    externalChatId: text().notNull(),
    externalMessageId: text().notNull(),
    /** Null for an unsend. */
    body: text(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'pending_message_changes_pk',
      columns: [table.channelId, table.externalChatId, table.externalMessageId],
    }),
  ],
);

export type PendingMessageChange = typeof pendingMessageChanges.$inferSelect;
export type Channel = typeof channels.$inferSelect;
