import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createBusinessIdColumn } from './businesses.ts';
import { channels } from './channels.ts';
import { createIdColumn, createTimestampColumn } from './columns.ts';
import { customers } from './customers.ts';

export const handoffReason = pgEnum('handoff_reason', [
  'keyword',
  'uncertain',
  'unverified_content',
  'reply_limit',
  'timeout',
  'model_error',
  'send_failed',
  'channel_error',
  'attachment',
  'booking_unavailable',
  'booking_cutoff',
  'visit_not_found',
  'staff_request',
]);

export const chats = pgTable(
  'chats',
  {
    id: createIdColumn(),
    businessId: createBusinessIdColumn(),
    channelId: uuid()
      .notNull()
      .references(() => channels.id, { onDelete: 'cascade' }),
    customerId: uuid()
      .notNull()
      .references(() => customers.id, { onDelete: 'cascade' }),
    externalChatId: text().notNull(),
    /** The customer's username on this chat's platform. */
    handle: text(),
    lastMessageAt: createTimestampColumn().notNull(),
    /** The start of the platform's messaging window. */
    lastCustomerMessageAt: createTimestampColumn(),
    unreadCount: integer().notNull().default(0),
    /** Set by "Not a customer": the chat is not listed, and its messages are not stored. */
    isHidden: boolean().notNull().default(false),
    /** True for a new chat until its profile fetch and CRM sync are enqueued. */
    isProfilePending: boolean().notNull().default(false),
    aiPausedUntil: createTimestampColumn(),
    needsHuman: boolean().notNull().default(false),
    handoffReason: handoffReason(),
    handedOffAt: createTimestampColumn(),
    /** When the second push for the current handoff was sent. */
    handoffRemindedAt: createTimestampColumn(),
    /** Customer messages with a higher `sequence` have had no reply from the AI or staff. */
    answeredSequence: bigint({ mode: 'number' }).notNull().default(0),
    /** Set while the AI owes a reply. This and the next three columns use database time. */
    replyDeadline: createTimestampColumn(),
    /** The deadline of the oldest message that arrived after the current draft was started. */
    nextReplyDeadline: createTimestampColumn(),
    leaseToken: uuid(),
    leaseUntil: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('chats_external_id_index').on(table.channelId, table.externalChatId),
    index('chats_list_index').on(table.businessId, table.lastMessageAt, table.id),
    index('chats_channel_index').on(table.channelId, table.lastMessageAt, table.id),
    index('chats_profile_pending_index')
      .on(table.createdAt)
      .where(sql`${table.isProfilePending}`),
    index('chats_customer_index').on(table.customerId),
    index('chats_reply_deadline_index')
      .on(table.replyDeadline)
      .where(sql`${table.replyDeadline} is not null`),
    index('chats_paused_index')
      .on(table.businessId, table.lastMessageAt, table.id, table.aiPausedUntil)
      .where(sql`${table.aiPausedUntil} is not null`),
    index('chats_hidden_index')
      .on(table.businessId, table.lastMessageAt, table.id)
      .where(sql`${table.isHidden}`),
    index('chats_unread_index')
      .on(table.businessId, table.lastMessageAt, table.id)
      .where(sql`${table.unreadCount} > 0`),
    index('chats_needs_human_index')
      .on(table.businessId, table.lastMessageAt, table.id)
      .where(sql`${table.needsHuman}`),
  ],
);

export type Chat = typeof chats.$inferSelect;
export type HandoffReason = NonNullable<Chat['handoffReason']>;
