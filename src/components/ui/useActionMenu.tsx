import { useActionSheet } from '@expo/react-native-action-sheet';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FONT_FAMILIES, SHEET_RADIUS, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  isDestructive?: boolean;
}

interface ActionMenuOptions {
  title?: string;
  message?: string;
  actions: MenuAction[];
}

/** Returns a function that shows `actions` and Cancel in the platform's action sheet. */
export function useActionMenu(): (options: ActionMenuOptions) => void {
  const { t } = useTranslation();
  const { showActionSheetWithOptions } = useActionSheet();
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();

  return useCallback(
    ({ title, message, actions }) => {
      const items: Omit<MenuAction, 'onPress'>[] = [
        ...actions,
        { label: t('actions.cancel'), icon: 'close' },
      ];
      Keyboard.dismiss();
      showActionSheetWithOptions(
        {
          title,
          message,
          options: items.map((item) => item.label),
          icons: items.map((item) => (
            <Icon
              key={item.label}
              name={item.icon}
              tone={item.isDestructive ? 'danger' : 'muted'}
            />
          )),
          cancelButtonIndex: actions.length,
          destructiveButtonIndex: actions.flatMap((action, index) =>
            action.isDestructive ? index : [],
          ),
          userInterfaceStyle: colorScheme,
          destructiveColor: colors.danger,
          textStyle: { color: colors.text, fontFamily: FONT_FAMILIES.normal, marginLeft: -20 },
          titleTextStyle: { color: colors.text, fontFamily: FONT_FAMILIES.semibold, fontSize: 20 },
          messageTextStyle: {
            color: colors.textMuted,
            fontFamily: FONT_FAMILIES.light,
            marginTop: 4,
          },
          containerStyle: {
            backgroundColor: colors.elevated,
            borderTopLeftRadius: SHEET_RADIUS,
            borderTopRightRadius: SHEET_RADIUS,
            paddingHorizontal: 4,
            paddingTop: title === undefined && message === undefined ? 12 : 0,
            paddingBottom: insets.bottom + 8,
          },
        },
        (selectedIndex) => {
          if (selectedIndex !== undefined) actions[selectedIndex]?.onPress();
        },
      );
    },
    [colors, colorScheme, insets.bottom, showActionSheetWithOptions, t],
  );
}
