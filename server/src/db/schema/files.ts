import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createBusinessIdColumn } from './businesses.ts';
import { createIdColumn, createTimestampColumn } from './columns.ts';

export const files = pgTable(
  'files',
  {
    id: createIdColumn(),
    businessId: createBusinessIdColumn(),
    /** Locates the content in `FileStorage`. */
    path: text().notNull(),
    name: text().notNull(),
    /** Detected from the content, never taken from the sender. */
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    /** The pixel dimensions of an image as it is displayed. */
    width: integer(),
    height: integer(),
    durationMs: integer(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index('files_business_index').on(table.businessId)],
);

export type StoredFile = typeof files.$inferSelect;
