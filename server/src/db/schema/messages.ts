import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  MESSAGE_KINDS,
  MESSENGER_ERROR_KINDS,
  type MediaReference,
  type OutboundTemplate,
} from '../../adapters/messengers/messenger.ts';
import { users } from './auth.ts';
import { createBusinessIdColumn } from './businesses.ts';
import { chats } from './chats.ts';
import { createIdColumn, createTimestampColumn } from './columns.ts';
import { files } from './files.ts';

export const AI_ACTION_TYPES = [
  'checked_slots',
  'booked',
  'moved',
  'confirmed',
  'cancelled',
] as const;

export interface BookingOffer {
  type: 'book' | 'move' | 'cancel';
  visitId: string | null;
  slots: { serviceId: string; specialistId: string; startsAt: string }[];
}

/** What an AI reply was based on, as it was when the reply was written. */
export interface MessageSources {
  faqs: { id: string; question: string }[];
  /** `date` is the day concerned, as `yyyy-MM-dd` in the business's time zone. */
  actions: { type: (typeof AI_ACTION_TYPES)[number]; date: string | null }[];
  /** What this message asks the customer to agree to. */
  offer?: BookingOffer;
}

export const messageSender = pgEnum('message_sender', ['customer', 'ai', 'staff', 'system']);
export const messageStatus = pgEnum('message_status', [
  'pending',
  'sent',
  'delivered',
  'failed',
  'deleted',
]);
export const messageKind = pgEnum('message_kind', MESSAGE_KINDS);
/** A `failed` download can be repeated. A `refused` file is too large, unsupported or expired. */
export const mediaStatus = pgEnum('media_status', ['downloading', 'failed', 'refused']);
export const messagePurpose = pgEnum('message_purpose', [
  'start_command',
  'handoff_notice',
  'visit_notice',
  'follow_up',
]);
export const sendFailureCode = pgEnum('send_failure_code', [...MESSENGER_ERROR_KINDS, 'expired']);

/** A pending message is updated twice more, and each update would write its search keys again. */
export function isSearchable({ status }: { status: SQLWrapper }): SQL {
  return sql`${status} <> 'pending'`;
}

/** The expression of messages_search_index. migrations/0003_search_keys.sql defines the keys. */
export function getSearchKeys(table: { businessId: SQLWrapper; searchText: SQLWrapper }): SQL {
  return sql`get_search_keys(${table.businessId}, ${table.searchText})`;
}

export const messages = pgTable(
  'messages',
  {
    id: createIdColumn(),
    /** Orders a chat's messages. Assigned under the chat's row lock, so it follows commit order. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    businessId: createBusinessIdColumn(),
    chatId: uuid()
      .notNull()
      .references(() => chats.id, { onDelete: 'cascade' }),
    sender: messageSender().notNull(),
    staffUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Copied from the user, so that it outlasts the member's removal. */
    staffName: text(),
    kind: messageKind().notNull().default('text'),
    purpose: messagePurpose(),
    body: text().notNull(),
    searchText: text().generatedAlwaysAs(sql`fold_search_text(body)`),
    fileId: uuid().references(() => files.id, { onDelete: 'set null' }),
    /** Null once a customer's attachment is stored, and for a message without one. */
    mediaStatus: mediaStatus(),
    /** Set while mediaStatus is `failed`, so that the download can be repeated. */
    failedMedia: jsonb().$type<MediaReference>(),
    /** The visit that this message announces. */
    visitId: uuid(),
    template: jsonb().$type<OutboundTemplate>(),
    sources: jsonb().$type<MessageSources>(),
    /** For an AI reply: the time from receipt of the oldest message that it answers. */
    replyDurationMs: integer(),
    externalMessageId: text(),
    /** The ids of the further parts of a message that was split to fit the platform's limits. */
    externalPartIds: text().array().notNull().default([]),
    idempotencyKey: uuid(),
    status: messageStatus().notNull(),
    failureCode: sendFailureCode(),
    isFailureReported: boolean().notNull().default(false),
    /** Committed before the platform call. This and the next two columns use database time. */
    sendStartedAt: createTimestampColumn(),
    retryAt: createTimestampColumn(),
    /** An AI reply that is still pending at this time fails. */
    sendDeadline: createTimestampColumn(),
    sendAttemptCount: integer().notNull().default(0),
    editedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index('messages_thread_index').on(table.chatId, table.sequence),
    uniqueIndex('messages_external_id_index').on(table.chatId, table.externalMessageId),
    uniqueIndex('messages_idempotency_key_index')
      .on(table.chatId, table.idempotencyKey)
      .where(sql`${table.idempotencyKey} is not null`),
    index('messages_pending_index')
      .on(table.chatId, table.sequence)
      .where(sql`${table.status} = 'pending'`),
    index('messages_unreported_failure_index')
      .on(table.chatId)
      .where(sql`${table.status} = 'failed' and not ${table.isFailureReported}`),
    index('messages_statistics_index')
      .on(table.businessId, table.createdAt, table.chatId, table.sender, table.replyDurationMs)
      .where(sql`${table.sender} in ('ai', 'staff') and ${table.status} in ('sent', 'delivered')`),
    index('messages_failed_index')
      .on(table.businessId)
      .where(sql`${table.status} = 'failed'`),
    index('messages_file_index')
      .on(table.fileId)
      .where(sql`${table.fileId} is not null`),
    index('messages_staff_user_index')
      .on(table.staffUserId)
      .where(sql`${table.staffUserId} is not null`),
    index('messages_search_index').using('gin', getSearchKeys(table)).where(isSearchable(table)),
  ],
);

export type Message = typeof messages.$inferSelect;
export type SendFailureCode = NonNullable<Message['failureCode']>;
