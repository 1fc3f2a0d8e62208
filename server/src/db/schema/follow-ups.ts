import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { TEMPLATE_STATUSES } from '../../adapters/messengers/channel-adapter.ts';
import type { ReplyLanguage } from '../../i18n/languages.ts';
import { businesses, createBusinessIdColumn } from './businesses.ts';
import { visits } from './booking.ts';
import { channels } from './channels.ts';
import { chats } from './chats.ts';
import { createIdColumn, createTimestampColumn } from './columns.ts';
import { messages, sendFailureCode } from './messages.ts';

export interface RuleText {
  language: ReplyLanguage;
  template: string;
}

export const followUpTrigger = pgEnum('follow_up_trigger', ['no_reply', 'reminder', 'post_visit']);
export const followUpState = pgEnum('follow_up_state', [
  'scheduled',
  'sent',
  'cancelled',
  'failed',
]);
export const followUpReason = pgEnum('follow_up_reason', [
  'customer_replied',
  'chat_hidden',
  'upcoming_visit',
  'needs_human',
  'opted_out',
  'rule_disabled',
  'rule_changed',
  'rule_deleted',
  'visit_cancelled',
  'visit_started',
  'visit_not_completed',
  'calendar_disconnected',
  'booked_too_late',
  'quiet_hours',
  'overdue',
  'already_sent',
  'no_chat',
  ...sendFailureCode.enumValues,
]);

/** A business without a row uses DEFAULT_QUIET_HOURS. Times are `HH:mm` in its time zone. */
export const followUpQuietHours = pgTable('follow_up_quiet_hours', {
  businessId: uuid()
    .primaryKey()
    .references(() => businesses.id, { onDelete: 'cascade' }),
  startTime: text().notNull(),
  endTime: text().notNull(),
});

export const followUpRules = pgTable(
  'follow_up_rules',
  {
    id: createIdColumn(),
    businessId: createBusinessIdColumn(),
    trigger: followUpTrigger().notNull(),
    hours: integer().notNull(),
    /** The text for every language that has no entry in `translations`. */
    template: text().notNull(),
    translations: jsonb().$type<RuleText[]>().notNull().default([]),
    enabled: boolean().notNull().default(true),
    /** The business's time zone when the rule's jobs were last planned. */
    plannedTimezone: text(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index('follow_up_rules_business_index').on(table.businessId)],
);

export const followUpJobs = pgTable(
  'follow_up_jobs',
  {
    id: createIdColumn(),
    businessId: createBusinessIdColumn(),
    /** Null once the rule is deleted. */
    ruleId: uuid().references(() => followUpRules.id, { onDelete: 'set null' }),
    trigger: followUpTrigger().notNull(),
    /** A visit's job has no chat until it falls due. */
    chatId: uuid().references(() => chats.id, { onDelete: 'cascade' }),
    visitId: uuid().references(() => visits.id, { onDelete: 'cascade' }),
    /** The time of the last message (no_reply), the booking (reminder) or the visit's end. */
    triggeredAt: createTimestampColumn().notNull(),
    /** The start of the visit when this job was planned. */
    visitStartsAt: createTimestampColumn(),
    dueAt: createTimestampColumn().notNull(),
    /** `sent` means that the message was queued. The API reports `failed` if its delivery fails. */
    state: followUpState().notNull(),
    reason: followUpReason(),
    /** When the send job was enqueued, in database time. */
    enqueuedAt: createTimestampColumn(),
    messageId: uuid().references(() => messages.id, { onDelete: 'set null' }),
  },
  (table) => [
    uniqueIndex('follow_up_jobs_no_reply_unique')
      .on(table.chatId, table.ruleId)
      .where(sql`${table.state} = 'scheduled'`),
    index('follow_up_jobs_due_index')
      .on(table.dueAt)
      .where(sql`${table.state} = 'scheduled'`),
    index('follow_up_jobs_list_index').on(table.businessId, table.dueAt, table.id),
    index('follow_up_jobs_state_index').on(table.businessId, table.state, table.dueAt, table.id),
    index('follow_up_jobs_rule_index').on(table.ruleId, table.state),
    index('follow_up_jobs_chat_index').on(table.chatId),
    index('follow_up_jobs_visit_index')
      .on(table.visitId)
      .where(sql`${table.visitId} is not null`),
    index('follow_up_jobs_message_index')
      .on(table.messageId)
      .where(sql`${table.messageId} is not null`),
  ],
);

/** The last known review status of each text that was submitted to a platform as a template. */
export const followUpTemplates = pgTable(
  'follow_up_templates',
  {
    channelId: uuid()
      .notNull()
      .references(() => channels.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    /** The platform's language code, such as `pt_BR`. */
    language: text().notNull(),
    status: text({ enum: TEMPLATE_STATUSES }).notNull(),
  },
  (table) => [
    primaryKey({ name: 'follow_up_templates_key', columns: [table.channelId, table.name] }),
  ],
);

export type FollowUpTemplate = typeof followUpTemplates.$inferSelect;
export type FollowUpRule = typeof followUpRules.$inferSelect;
export type FollowUpJob = typeof followUpJobs.$inferSelect;
export type FollowUpTrigger = FollowUpRule['trigger'];
export type FollowUpState = FollowUpJob['state'];
export type FollowUpReason = NonNullable<FollowUpJob['reason']>;
