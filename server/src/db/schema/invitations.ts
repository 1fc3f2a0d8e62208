import { pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { role } from './auth.ts';
import { createBusinessIdColumn } from './businesses.ts';
import { createIdColumn, createTimestampColumn } from './columns.ts';

/** An invited member. Accepting replaces the row with a user. */
export const invitations = pgTable(
  'invitations',
  {
    id: createIdColumn(),
    businessId: createBusinessIdColumn(),
    email: text().notNull(),
    role: role().notNull(),
    /** Finds the invitation from a typed code. */
    codeHash: text().notNull().unique('invitations_code_hash_unique'),
    /** Lets an owner share the code again. */
    codeCiphertext: text().notNull(),
    expiresAt: createTimestampColumn().notNull(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [uniqueIndex('invitations_business_email_index').on(table.businessId, table.email)],
);

export type Invitation = typeof invitations.$inferSelect;
