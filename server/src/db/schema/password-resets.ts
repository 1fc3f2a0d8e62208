import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './auth.ts';
import { createTimestampColumn } from './columns.ts';

/** A user has at most one reset code. Requesting another replaces it. */
export const passwordResets = pgTable('password_resets', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** Encrypted, because the hash of a short numeric code is reversible by enumeration. */
  codeCiphertext: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});
