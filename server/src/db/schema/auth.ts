import { bigint, index, integer, pgEnum, pgTable, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { INTERFACE_LANGUAGES } from '../../i18n/languages.ts';
import { createBusinessIdColumn } from './businesses.ts';
import { createIdColumn, createTimestampColumn } from './columns.ts';

export const role = pgEnum('role', ['owner', 'staff']);

/** A user is an active member of exactly one business. */
export const users = pgTable(
  'users',
  {
    id: createIdColumn(),
    businessId: createBusinessIdColumn(),
    role: role().notNull(),
    /** Stored trimmed and in lower case. */
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    name: text().notNull(),
    language: text({ enum: INTERFACE_LANGUAGES }).notNull().default('en'),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index('users_business_index').on(table.businessId)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    /** Updated at most once a day. */
    lastUsedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

/** rate-limiter-flexible dictates these columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export type User = typeof users.$inferSelect;
export type Role = User['role'];
