import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { sessions, users } from '../../db/schema/auth.ts';
import {
  DEFAULT_NOTIFICATION_PREFERENCES,
  deviceTokens,
  notificationPreferences,
  type NotificationPreferences,
} from '../../db/schema/notifications.ts';
import type { InterfaceLanguage } from '../../i18n/languages.ts';
import type { Device } from './devices.ts';
import type { MemberNotification } from './notification.ts';
import { preferenceColumns } from './preferences.ts';

const PREFERENCE_BY_EVENT: Record<MemberNotification['event'], keyof NotificationPreferences> = {
  handoff: 'handoffs',
  handoff_reminder: 'handoffs',
  send_failed: 'handoffs',
  unanswered_message: 'unansweredMessages',
  visit_change: 'visitChanges',
  channel_error: 'channelErrors',
};

export interface Recipient {
  device: Device;
  language: InterfaceLanguage;
  preferences: NotificationPreferences;
}

/** Lists the devices of members who subscribe to `event`. Only owners can repair a channel. */
export async function listRecipients(
  database: Database,
  { businessId, event }: MemberNotification,
): Promise<Recipient[]> {
  const rows = await database
    .select({
      device: { token: deviceTokens.token, platform: deviceTokens.platform },
      role: users.role,
      language: users.language,
      preferences: preferenceColumns,
    })
    .from(deviceTokens)
    .innerJoin(sessions, eq(sessions.id, deviceTokens.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(notificationPreferences, eq(notificationPreferences.userId, users.id))
    .where(eq(users.businessId, businessId));

  return rows
    .filter(({ role }) => event !== 'channel_error' || role === 'owner')
    .map(({ device, language, preferences }) => ({
      device,
      language,
      preferences: preferences ?? DEFAULT_NOTIFICATION_PREFERENCES,
    }))
    .filter(({ preferences }) => preferences[PREFERENCE_BY_EVENT[event]]);
}
