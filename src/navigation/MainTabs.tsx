import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CountBadge, Icon, Text, type IconName } from '../components/ui';
import { useChatCounts } from '../hooks/chats/useChatCounts';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { ChatListScreen } from '../screens/chats/ChatListScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { useTheme } from '../theme';
import { mergeClassNames } from '../utils/mergeClassNames';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 62;

const Tabs = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  label: string,
  icon: IconName,
  focusedIcon: IconName,
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <View
        className={mergeClassNames(
          'h-[30px] w-[60px] items-center justify-center rounded-full',
          focused ? 'bg-accentSurface' : 'bg-background',
        )}
      >
        <Icon name={focused ? focusedIcon : icon} tone={focused ? 'accent' : 'muted'} />
        <CountBadge
          count={badgeCount}
          className="absolute -top-1 left-9 min-h-[18px] min-w-[18px] px-1"
        />
      </View>
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant="caption"
        tone={focused ? 'default' : 'muted'}
        weight={focused ? 'medium' : 'normal'}
        maxFontSizeMultiplier={1.15}
        numberOfLines={1}
      >
        {label}
      </Text>
    ),
  };
}

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const waitingCount = useChatCounts().needsHuman;

  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarButtonTestID: `tab-${route.name}`,
        tabBarLabelPosition: 'below-icon',
        tabBarIconStyle: { width: 60, height: 32 },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 2,
          backgroundColor: colors.background,
          borderTopColor: colors.border,
          elevation: 0,
        },
      })}
    >
      <Tabs.Screen
        name="Chats"
        component={ChatListScreen}
        options={{
          ...createTabOptions(t('tabs.chats'), 'chatbubbles-outline', 'chatbubbles', waitingCount),
          ...(waitingCount > 0 && {
            tabBarAccessibilityLabel: t('tabs.chatsWaiting', { waitingCount }),
          }),
        }}
      />
      <Tabs.Screen
        name="Today"
        component={TodayScreen}
        options={createTabOptions(t('tabs.today'), 'today-outline', 'today')}
      />
      <Tabs.Screen
        name="Assistant"
        component={AssistantScreen}
        options={createTabOptions(t('tabs.assistant'), 'sparkles-outline', 'sparkles')}
      />
    </Tabs.Navigator>
  );
}
