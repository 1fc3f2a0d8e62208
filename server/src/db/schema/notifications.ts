import { boolean, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { DEVICE_PLATFORMS } from '../../adapters/push/push-gateway.ts';
import { sessions, users } from './auth.ts';

export const devicePlatform = pgEnum('device_platform', DEVICE_PLATFORMS);

/** A token belongs to the session that registered it last, and is deleted with that session. */
export const deviceTokens = pgTable(
  'device_tokens',
  {
    token: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    platform: devicePlatform().notNull(),
  },
  (table) => [index('device_tokens_session_index').on(table.sessionId)],
);

/** The preferences of a user who has no row. Previews are off because lock screens show them. */
export const DEFAULT_NOTIFICATION_PREFERENCES = {
  handoffs: true,
  unansweredMessages: true,
  visitChanges: true,
  channelErrors: true,
  messagePreviews: false,
};

export type NotificationPreferences = typeof DEFAULT_NOTIFICATION_PREFERENCES;

export const notificationPreferences = pgTable('notification_preferences', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  handoffs: boolean().notNull(),
  unansweredMessages: boolean().notNull(),
  visitChanges: boolean().notNull(),
  channelErrors: boolean().notNull(),
  messagePreviews: boolean().notNull(),
});
