import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { NotificationSettingsSection } from '../../components/notifications/NotificationSettingsSection';
import { BUSINESS_TYPE_ICONS } from '../../components/settings/BusinessFields';
import { PreferencesSection } from '../../components/settings/PreferencesSection';
import {
  Avatar,
  IconTile,
  ListGroup,
  ListRow,
  OfflineBanner,
  Screen,
  ScreenHeader,
  Section,
  Text,
} from '../../components/ui';
import { APP_VERSION } from '../../config/appVersion';
import { useSignOut } from '../../hooks/settings/useSignOut';
import { useCurrentUser, useIsOwner } from '../../hooks/useCurrentUser';
import type { RootScreenProps } from '../../navigation/types';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'assistant', 'common']);
  const { name, email, business } = useCurrentUser();
  const isOwner = useIsOwner();
  const confirmSignOut = useSignOut();

  return (
    <Screen header={<ScreenHeader title={t('common:drawer.settings')} />}>
      <OfflineBanner />
      <ScrollView contentContainerClassName="gap-6 px-4 pb-6 pt-4">
        <ListGroup>
          <ListRow
            hasChevron
            leading={<Avatar name={name} size={44} />}
            title={name}
            subtitle={email}
            numberOfLines={1}
            onPress={() => navigation.navigate('Profile')}
            className="py-3"
          />
          {isOwner && (
            <ListRow
              hasChevron
              leading={
                <IconTile icon={BUSINESS_TYPE_ICONS[business.type]} variant="accent" size={44} />
              }
              title={business.name}
              subtitle={t('business.summary')}
              onPress={() => navigation.navigate('BusinessSettings')}
              className="py-3"
            />
          )}
          {isOwner && (
            <ListRow
              hasChevron
              leading={<IconTile icon="time-outline" variant="success" size={44} />}
              title={t('assistant:facts.title')}
              subtitle={business.address ?? t('assistant:facts.summary')}
              numberOfLines={1}
              onPress={() => navigation.navigate('BusinessFacts')}
              className="py-3"
            />
          )}
        </ListGroup>
        <NotificationSettingsSection />
        <PreferencesSection />
        <Section label={t('account')}>
          <ListGroup>
            <ListRow
              hasChevron
              icon="key-outline"
              title={t('password.title')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
            <ListRow icon="log-out-outline" title={t('signOut.action')} onPress={confirmSignOut} />
            {isOwner && (
              <ListRow
                hasChevron
                icon="trash-outline"
                tone="danger"
                title={t('deleteAccount.title')}
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            )}
          </ListGroup>
        </Section>
        <Text variant="caption" tone="muted" className="text-center">
          {t('common:drawer.version', { version: APP_VERSION })}
        </Text>
      </ScrollView>
    </Screen>
  );
}
