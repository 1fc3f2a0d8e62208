import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { NotificationPreferences } from '../../api/generated';
import {
  useNotificationSettings,
  useSendTestNotification,
  useUpdateNotificationPreference,
} from '../../hooks/notifications/useNotificationSettings';
import { usePushPermission } from '../../hooks/notifications/usePushPermission';
import { useIsOwner } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  Button,
  ListGroup,
  Notice,
  QueryContent,
  Section,
  showErrorToast,
  showToast,
  SwitchRow,
} from '../ui';
import { PreferencesSkeleton } from './PreferencesSkeleton';

type PreferenceName = keyof NotificationPreferences;

const PREFERENCE_NAMES: PreferenceName[] = [
  'handoffs',
  'unansweredMessages',
  'visitChanges',
  'channelErrors',
  'messagePreviews',
];

function PreferenceRow({ name, value }: { name: PreferenceName; value: boolean }): ReactElement {
  const { t } = useTranslation('push');
  const isOnline = useIsOnline();
  const update = useUpdateNotificationPreference(name);
  return (
    <SwitchRow
      title={t(`preferences.${name}.title`)}
      subtitle={t(`preferences.${name}.hint`)}
      value={update.isPending ? update.variables : value}
      disabled={!isOnline}
      onValueChange={(isEnabled) => update.mutate(isEnabled, { onError: showErrorToast })}
    />
  );
}

function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation('push');
  const { permission, requestPermission } = usePushPermission();
  if (permission === 'requestable') {
    return (
      <Notice
        icon="notifications-off-outline"
        title={t('permission.title')}
        message={t('permission.reason')}
        action={{ label: t('permission.allow'), onPress: requestPermission }}
      />
    );
  }
  if (permission !== 'denied') return null;
  return (
    <Notice
      icon="notifications-off-outline"
      title={t('permission.title')}
      message={t(Platform.OS === 'android' ? 'permission.stepsAndroid' : 'permission.stepsIos')}
      action={{
        label: t('permission.openSettings'),
        onPress: () => openSettings().catch(showErrorToast),
      }}
    />
  );
}

function TestNotificationButton(): ReactElement {
  const { t } = useTranslation('push');
  const isOnline = useIsOnline();
  const { permission } = usePushPermission();
  const sendTest = useSendTestNotification();
  return (
    <Button
      variant="secondary"
      icon="notifications-outline"
      label={t('test.send')}
      isLoading={sendTest.isPending}
      disabled={!isOnline || permission !== 'granted'}
      onPress={() =>
        sendTest.mutate(undefined, {
          onSuccess: () => showToast(t('test.sent')),
          onError: showErrorToast,
        })
      }
    />
  );
}

export function NotificationSettingsSection(): ReactElement {
  const { t } = useTranslation('push');
  const isOwner = useIsOwner();
  const query = useNotificationSettings();
  const preferenceNames = PREFERENCE_NAMES.filter((name) => isOwner || name !== 'channelErrors');
  const skeleton = <PreferencesSkeleton rowCount={preferenceNames.length} />;

  return (
    <Section label={t('title')}>
      <PermissionNotice />
      <QueryContent query={query} skeleton={skeleton} isCompact>
        {({ isPushAvailable, preferences }) => (
          <>
            {!isPushAvailable && (
              <Notice
                variant="neutral"
                icon="information-circle-outline"
                title={t('unavailable.title')}
                message={t('unavailable.message')}
              />
            )}
            <ListGroup>
              {preferenceNames.map((name) => (
                <PreferenceRow key={name} name={name} value={preferences[name]} />
              ))}
            </ListGroup>
            {isPushAvailable && <TestNotificationButton />}
          </>
        )}
      </QueryContent>
    </Section>
  );
}
