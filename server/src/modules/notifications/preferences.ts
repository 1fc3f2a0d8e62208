import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import {
  DEFAULT_NOTIFICATION_PREFERENCES,
  notificationPreferences,
  type NotificationPreferences,
} from '../../db/schema/notifications.ts';

export const preferenceColumns = {
  handoffs: notificationPreferences.handoffs,
  unansweredMessages: notificationPreferences.unansweredMessages,
  visitChanges: notificationPreferences.visitChanges,
  channelErrors: notificationPreferences.channelErrors,
  messagePreviews: notificationPreferences.messagePreviews,
};

export async function getPreferences(
  database: Database,
  userId: string,
): Promise<NotificationPreferences> {
  const [preferences] = await database
    .select(preferenceColumns)
    .from(notificationPreferences)
    .where(eq(notificationPreferences.userId, userId));
  return preferences ?? DEFAULT_NOTIFICATION_PREFERENCES;
}

export async function updatePreferences(
  database: Database,
  userId: string,
  changes: Partial<NotificationPreferences>,
): Promise<NotificationPreferences> {
  const rows = await database
    .insert(notificationPreferences)
    .values({ userId, ...DEFAULT_NOTIFICATION_PREFERENCES, ...changes })
    .onConflictDoUpdate({ target: notificationPreferences.userId, set: { userId, ...changes } })
    .returning(preferenceColumns);
  return getOnlyRow(rows);
}
