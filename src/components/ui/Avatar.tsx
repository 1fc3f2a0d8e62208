import { Image, type ImageProps } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AVATAR_COLORS } from '../../theme';
import { getInitials } from '../../utils/getInitials';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  /** A photo, drawn over the initials once it has loaded. */
  source?: ImageProps['source'];
  /** Drawn on the bottom right corner, such as a round ChannelIcon. */
  badge?: ReactNode;
}

function getAvatarColor(name: string): string | undefined {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

export function Avatar({ name, size = 50, source, badge }: AvatarProps): ReactElement {
  const initials = getInitials(name);
  return (
    <View style={{ width: size, height: size }}>
      <View
        aria-hidden
        className="flex-1 items-center justify-center overflow-hidden rounded-full"
        style={{ backgroundColor: getAvatarColor(name) }}
      >
        {initials === '' ? (
          <Icon name="person" size={size * 0.44} tone="onAccent" />
        ) : (
          <Text
            weight="semibold"
            tone="onAccent"
            allowFontScaling={false}
            style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
          >
            {initials}
          </Text>
        )}
        {source ? (
          <Image
            source={source}
            recyclingKey={name}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </View>
      {badge !== undefined && (
        <View className="absolute -bottom-0.5 -right-1 rounded-full bg-background p-0.5">
          {badge}
        </View>
      )}
    </View>
  );
}
