import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createBusinessIdColumn } from './businesses.ts';
import { createIdColumn, createTimestampColumn } from './columns.ts';
import { files } from './files.ts';

export const customers = pgTable(
  'customers',
  {
    id: createIdColumn(),
    businessId: createBusinessIdColumn(),
    name: text().notNull(),
    /** In E.164 format. */
    phone: text(),
    /** True if a messaging platform reported `phone` as this customer's own number. */
    isPhoneVerified: boolean().notNull().default(false),
    /** An ISO 639-1 code, which need not be one of the reply languages. */
    language: text(),
    notes: text().notNull().default(''),
    tags: text().array().notNull().default([]),
    avatarFileId: uuid().references(() => files.id, { onDelete: 'set null' }),
    bookingClientId: text(),
    crmId: text(),
    areFollowUpsEnabled: boolean().notNull().default(true),
    /** The folded name, a line break and the digits of the phone number. */
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        sql`fold_search_text(name) || chr(10) || regexp_replace(coalesce(phone, ''), '[^0-9]', '', 'g')`,
      ),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    index('customers_list_index').on(table.businessId, table.searchText, table.id),
    index('customers_search_index').using(
      'gin',
      table.businessId,
      table.searchText.op('gin_trgm_ops'),
    ),
    index('customers_phone_index')
      .on(table.businessId, table.phone)
      .where(sql`${table.phone} is not null`),
    index('customers_booking_client_index')
      .on(table.businessId, table.bookingClientId)
      .where(sql`${table.bookingClientId} is not null`),
    index('customers_avatar_index')
      .on(table.avatarFileId)
      .where(sql`${table.avatarFileId} is not null`),
  ],
);

export type Customer = typeof customers.$inferSelect;
