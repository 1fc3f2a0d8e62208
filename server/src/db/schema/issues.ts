import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './auth.ts';
import { createBusinessIdColumn } from './businesses.ts';
import { createIdColumn, createTimestampColumn } from './columns.ts';
import { files } from './files.ts';

export const issueCategory = pgEnum('issue_category', ['bug', 'channel', 'ai', 'other']);

export const issueReports = pgTable(
  'issue_reports',
  {
    id: createIdColumn(),
    businessId: createBusinessIdColumn(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    category: issueCategory().notNull(),
    text: text().notNull(),
    screenshotFileId: uuid().references(() => files.id, { onDelete: 'set null' }),
    appVersion: text(),
    device: text(),
    logs: text(),
    mailedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    index('issue_reports_business_index').on(table.businessId),
    index('issue_reports_screenshot_index').on(table.screenshotFileId),
  ],
);

export type IssueReport = typeof issueReports.$inferSelect;
