import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { FONT_FAMILIES, HEADER_HEIGHT, useTheme } from '../../theme';
import { ConfirmProvider } from './ConfirmDialog';
import { Icon } from './Icon';
import { SheetProvider } from './SheetProvider';

/** Hosts sheets, action menus, dialogs and toasts. A sheet's content sees only the contexts above this. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ConfirmProvider>
      <ActionSheetProvider>
        <SheetProvider>{children}</SheetProvider>
      </ActionSheetProvider>
      <Toaster
        theme={colorScheme}
        position="top-center"
        // Below the header, so that a toast does not cover the back button.
        offset={insets.top + HEADER_HEIGHT}
        visibleToasts={2}
        icons={{
          success: <Icon name="checkmark-circle" size={20} tone="onInverse" />,
          error: <Icon name="alert-circle" size={20} tone="onInverse" />,
        }}
        toastOptions={{
          style: { borderRadius: 16 },
          success: { backgroundColor: colors.inverse },
          error: { backgroundColor: colors.danger },
          titleStyle: {
            color: colors.onInverse,
            fontFamily: FONT_FAMILIES.normal,
            fontWeight: 'normal',
          },
        }}
      />
    </ConfirmProvider>
  );
}
