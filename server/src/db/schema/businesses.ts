import type { NotNull } from 'drizzle-orm';
import { jsonb, pgEnum, pgTable, text, uuid, type PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';
import { REPLY_LANGUAGES } from '../../i18n/languages.ts';
import { createIdColumn, createTimestampColumn } from './columns.ts';

/** Open intervals in the business's time zone. `weekday` 0 is Sunday; times are `HH:mm`. */
export type WeeklyHours = { weekday: number; startTime: string; endTime: string }[];

export const businessType = pgEnum('business_type', ['salon', 'clinic', 'fitness', 'other']);
export const onboardingStep = pgEnum('onboarding_step', ['business', 'channel', 'tone', 'done']);

export const businesses = pgTable('businesses', {
  id: createIdColumn(),
  name: text().notNull(),
  type: businessType().notNull().default('other'),
  timezone: text().notNull().default('UTC'),
  defaultLanguage: text({ enum: REPLY_LANGUAGES }).notNull().default('en'),
  address: text(),
  openingHours: jsonb().$type<WeeklyHours>(),
  currency: text(),
  onboardingStep: onboardingStep().notNull().default('business'),
  createdAt: createTimestampColumn().notNull().defaultNow(),
});

export type Business = typeof businesses.$inferSelect;
export type BusinessType = Business['type'];

export function createBusinessIdColumn(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => businesses.id, { onDelete: 'cascade' });
}
