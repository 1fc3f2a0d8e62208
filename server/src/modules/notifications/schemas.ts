import { z } from 'zod';
import { DEVICE_PLATFORMS } from '../../adapters/push/push-gateway.ts';

export const deviceSchema = z
  .object({ token: z.string().min(1).max(512), platform: z.enum(DEVICE_PLATFORMS) })
  .meta({ id: 'DeviceToken' });

export const preferencesSchema = z
  .object({
    handoffs: z.boolean(),
    unansweredMessages: z.boolean(),
    visitChanges: z.boolean(),
    channelErrors: z.boolean(),
    messagePreviews: z.boolean(),
  })
  .meta({ id: 'NotificationPreferences' });

export const notificationSettingsSchema = z
  .object({
    isPushAvailable: z.boolean().describe('False if the server has no push gateway.'),
    preferences: preferencesSchema,
  })
  .meta({ id: 'NotificationSettings' });
