import { defineRoute } from '../../http/route.ts';
import { registerDevice } from './devices.ts';
import { getPreferences, updatePreferences } from './preferences.ts';
import { deviceSchema, notificationSettingsSchema, preferencesSchema } from './schemas.ts';
import { sendTestNotification } from './send-test-notification.ts';

export const routes = [
  defineRoute({
    method: 'post',
    path: '/device-tokens',
    operationId: 'registerDeviceToken',
    requiredRole: 'staff',
    body: deviceSchema,
    handle: ({ database }, { session, body }) => registerDevice(database, session.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/settings',
    operationId: 'getNotificationSettings',
    requiredRole: 'staff',
    response: notificationSettingsSchema,
    handle: async ({ database, pushGateway }, { session }) => ({
      isPushAvailable: Boolean(pushGateway),
      preferences: await getPreferences(database, session.userId),
    }),
  }),
  defineRoute({
    method: 'patch',
    path: '/notifications/preferences',
    operationId: 'updateNotificationPreferences',
    requiredRole: 'staff',
    body: preferencesSchema.partial(),
    response: preferencesSchema,
    handle: ({ database }, { session, body }) => updatePreferences(database, session.userId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/test',
    operationId: 'sendTestNotification',
    requiredRole: 'staff',
    handle: (dependencies, { session, language }) =>
      sendTestNotification(dependencies, session.id, language),
  }),
];
