import { useDrawerStatus } from '@react-navigation/drawer';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar, Badge, Icon, Text, Touchable, Wordmark } from '../components/ui';
import { APP_VERSION } from '../config/appVersion';
import { useIntegrationIssueCount } from '../hooks/integrations/useIntegrationIssueCount';
import { useCurrentUser } from '../hooks/useCurrentUser';

const MENU_ITEMS = [
  { routeName: 'FollowUps', labelKey: 'followUps', icon: 'alarm-outline', isOwnerOnly: true },
  { routeName: 'Integrations', labelKey: 'integrations', icon: 'link-outline', isOwnerOnly: true },
  { routeName: 'Team', labelKey: 'team', icon: 'people-outline', isOwnerOnly: true },
  { routeName: 'Settings', labelKey: 'settings', icon: 'settings-outline', isOwnerOnly: false },
  {
    routeName: 'ReportIssue',
    labelKey: 'reportIssue',
    icon: 'help-buoy-outline',
    isOwnerOnly: false,
  },
] as const;

function IntegrationIssueBadge(): ReactElement | null {
  const { t } = useTranslation();
  const count = useIntegrationIssueCount();
  return count > 0 ? <Badge variant="danger" label={t('drawer.issueCount', { count })} /> : null;
}

export function DrawerMenu({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const { name, role, business } = useCurrentUser();
  const menuItems = MENU_ITEMS.filter((item) => role === 'owner' || !item.isOwnerOnly);

  return (
    <View
      aria-hidden={!isOpen}
      className="flex-1"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView contentContainerClassName="grow pb-3 pt-5">
        <View className="mx-5 mb-3.5 gap-4 border-b border-border pb-5">
          <Wordmark />
          <View className="flex-row items-center gap-3">
            <Avatar name={business.name} size={44} />
            <View className="flex-1">
              <Text variant="bodyStrong" numberOfLines={2}>
                {business.name}
              </Text>
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {name} · {t(`roles.${role}`)}
              </Text>
            </View>
          </View>
        </View>

        {menuItems.map(({ routeName, labelKey, icon }) => (
          <Touchable
            key={routeName}
            testID={`drawer-${routeName}`}
            disabled={!isOpen}
            className="min-h-[54px] flex-row items-center gap-4 px-5"
            onPress={() => {
              onClose();
              navigation.navigate(routeName);
            }}
          >
            <Icon name={icon} />
            <Text weight="normal" className="flex-1">
              {t(`drawer.${labelKey}`)}
            </Text>
            {routeName === 'Integrations' && <IntegrationIssueBadge />}
          </Touchable>
        ))}

        <Text variant="caption" tone="muted" className="mt-auto px-5 pt-4">
          {t('drawer.version', { version: APP_VERSION })}
        </Text>
      </ScrollView>
    </View>
  );
}
