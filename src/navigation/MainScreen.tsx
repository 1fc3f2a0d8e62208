import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PushManager } from '../components/notifications/PushManager';
import { useTheme } from '../theme';
import { DrawerMenu } from './DrawerMenu';
import { MainTabs } from './MainTabs';
import type { DrawerParamList } from './types';

const DRAWER_WIDTH = 280;

const Drawer = createDrawerNavigator<DrawerParamList>();

export function MainScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <>
      <PushManager />
      <Drawer.Navigator
        drawerContent={({ navigation }) => <DrawerMenu onClose={() => navigation.closeDrawer()} />}
        screenOptions={{
          headerShown: false,
          drawerType: 'front',
          overlayAccessibilityLabel: t('drawer.close'),
          drawerStyle: {
            width: DRAWER_WIDTH,
            backgroundColor: colors.elevated,
            borderTopRightRadius: 0,
            borderBottomRightRadius: 0,
          },
        }}
      >
        <Drawer.Screen name="Tabs" component={MainTabs} />
      </Drawer.Navigator>
    </>
  );
}
