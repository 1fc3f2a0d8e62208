import {
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { REPLY_LANGUAGES } from '../../i18n/languages.ts';
import { createBusinessIdColumn } from './businesses.ts';
import { createIdColumn, createTimestampColumn } from './columns.ts';

export const assistantTone = pgEnum('assistant_tone', ['friendly', 'formal', 'concise']);

export const assistantConfigs = pgTable('assistant_configs', {
  businessId: createBusinessIdColumn().primaryKey(),
  isEnabled: boolean().notNull().default(true),
  tone: assistantTone().notNull().default('friendly'),
  greeting: text().notNull().default(''),
  instructions: text().notNull().default(''),
  allowedLanguages: text({ enum: REPLY_LANGUAGES })
    .array()
    .notNull()
    .default([...REPLY_LANGUAGES]),
  mayBook: boolean().notNull().default(true),
  /** Null until the owner edits the list: the defaults of the business's language then apply. */
  handoffKeywords: text().array(),
  /** True once the assistant has answered in the Test sandbox. */
  isTested: boolean().notNull().default(false),
  isChecklistHidden: boolean().notNull().default(false),
});

export const faqs = pgTable(
  'faqs',
  {
    id: createIdColumn(),
    businessId: createBusinessIdColumn(),
    question: text().notNull(),
    answer: text().notNull(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    updatedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index('faqs_business_index').on(table.businessId, table.createdAt)],
);

/** The number of AI replies that used an FAQ on one UTC day, so that no count reads messages. */
export const faqDailyUses = pgTable(
  'faq_daily_uses',
  {
    faqId: uuid()
      .notNull()
      .references(() => faqs.id, { onDelete: 'cascade' }),
    day: date({ mode: 'date' }).notNull(),
    useCount: integer().notNull(),
  },
  (table) => [primaryKey({ name: 'faq_daily_uses_key', columns: [table.faqId, table.day] })],
);

/** FAQs proposed from staff answers. The model never sees them: approval moves one to `faqs`. */
export const faqSuggestions = pgTable(
  'faq_suggestions',
  {
    id: createIdColumn(),
    businessId: createBusinessIdColumn(),
    /** The staff message. It only deduplicates job retries, so it has no foreign key. */
    sourceMessageId: uuid().notNull(),
    question: text().notNull(),
    answer: text().notNull(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('faq_suggestions_source_index').on(table.businessId, table.sourceMessageId),
  ],
);

export type AssistantConfig = typeof assistantConfigs.$inferSelect;
export type AssistantTone = AssistantConfig['tone'];
export type Faq = typeof faqs.$inferSelect;
