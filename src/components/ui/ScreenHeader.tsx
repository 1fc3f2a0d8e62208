import { DrawerActions, useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HEADER_HEIGHT } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

function MenuButton(): ReactElement {
  const { t } = useTranslation('ui');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="menu-outline"
      accessibilityLabel={t('menu')}
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}

interface ScreenHeaderProps extends PropsWithChildren {
  /** Centered text. Pass children instead for other content, such as the Wordmark. */
  title?: string;
  leading?: 'back' | 'close' | 'menu' | 'none';
  /** Replaces the navigation of the back or close button. */
  onLeadingPress?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = 'back',
  onLeadingPress,
  trailing,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation('ui');
  const navigation = useNavigation();
  // The leading side takes the width of the trailing side, which keeps the title centered.
  const [trailingWidth, setTrailingWidth] = useState(0);
  return (
    <View className="flex-row items-center gap-1 px-1.5" style={{ minHeight: HEADER_HEIGHT }}>
      <View className="min-w-11" style={{ width: trailingWidth }}>
        {leading === 'menu' && <MenuButton />}
        {(leading === 'back' || leading === 'close') && (
          <IconButton
            icon={leading === 'back' ? 'chevron-back' : 'close'}
            accessibilityLabel={t(leading)}
            onPress={onLeadingPress ?? ((): void => navigation.goBack())}
          />
        )}
      </View>
      <View className="flex-1 items-center">
        {title !== undefined && (
          <Text accessibilityRole="header" variant="title" numberOfLines={1}>
            {title}
          </Text>
        )}
        {children}
      </View>
      <View
        onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
        className="min-w-11 flex-row items-center justify-end"
      >
        {trailing}
      </View>
    </View>
  );
}
